import { tzOffset } from "@date-fns/tz/tzOffset";
import type { StopRow } from "@tallyway/domain/exports/buildStopRows";
import { unitSchema } from "@tallyway/domain/model/stops";
import { getExcessWaitingMinutes } from "@tallyway/domain/transports/waitingTime";
import { i18n } from "../../i18n/i18n";

const MINUTE_MS = 60_000;

type GetValue<Value> = (row: StopRow) => Value | null | undefined;

interface WorkbookColumn {
  header: string;
  width: number;
  numberFormat: string;
  getValue: GetValue<string | number | boolean | Date>;
}

/** The format `@` keeps a value such as `=1+1` or `007` text even after the cell is edited. */
function defineText(header: string, getValue: GetValue<string>, width = 18): WorkbookColumn {
  return { header, width, numberFormat: "@", getValue };
}

function defineValue(header: string, getValue: GetValue<number | boolean>): WorkbookColumn {
  return { header, width: 17, numberFormat: "General", getValue };
}

/** A date cell has no zone and the library writes UTC, so the time is shifted to the stop's wall clock. */
function defineTime(header: string, getTime: GetValue<string>): WorkbookColumn {
  const getValue: GetValue<Date> = (row) => {
    const time = getTime(row);
    return time
      ? new Date(Date.parse(time) + tzOffset(row.stop.time_zone, new Date(time)) * MINUTE_MS)
      : null;
  };
  return { header, width: 17, numberFormat: "yyyy-mm-dd hh:mm", getValue };
}

export function listWorkbookColumns(): WorkbookColumn[] {
  const t = i18n.getFixedT(null, "exports", "columns");
  const getLabel = i18n.getFixedT(null, "common");
  return [
    defineText(t("reference"), ({ transport }) => transport.reference),
    defineValue(t("seq"), ({ stop }) => stop.seq),
    defineText(t("kind"), ({ stop }) => getLabel(`stopKind.${stop.kind}`)),
    defineText(t("company"), ({ stop }) => stop.company_name, 26),
    defineText(t("address"), ({ stop }) => stop.address, 42),
    defineText(t("customerReference"), ({ stop }) => stop.customer_reference),
    defineText(t("stopStatus"), ({ stop }) => getLabel(`stopStatus.${stop.status}`)),
    defineText(
      t("failureReason"),
      ({ stop }) => stop.failure_reason && getLabel(`stopFailureReason.${stop.failure_reason}`),
    ),
    defineText(t("timeZone"), ({ stop }) => stop.time_zone),
    defineTime(t("windowFrom"), ({ stop }) => stop.window_from),
    defineTime(t("windowTo"), ({ stop }) => stop.window_to),
    defineTime(t("arrived"), ({ stop }) => stop.arrived_at),
    defineTime(t("finished"), ({ stop }) => stop.finished_at),
    defineTime(t("departed"), ({ stop }) => stop.departed_at),
    defineValue(t("waiting"), ({ waiting_time }) => waiting_time?.minutes),
    defineValue(
      t("excessWaiting"),
      ({ waiting_time, transport }) =>
        waiting_time && Math.max(0, getExcessWaitingMinutes(waiting_time, transport.free_waiting_minutes)),
    ),
    defineValue(t("lateArrival"), ({ waiting_time }) => waiting_time?.is_late_arrival),
    defineValue(t("enteredByDispatcher"), ({ waiting_time }) => waiting_time?.is_entered_by_dispatcher),
    ...unitSchema.options.flatMap((unit) =>
      (["ordered", "actual"] as const).map((field) =>
        defineValue(t(field, { unit: getLabel(`unit.${unit}`) }), ({ totals }) => totals[unit]?.[field]),
      ),
    ),
    defineText(
      t("deviationReasons"),
      ({ deviation_reasons }) =>
        deviation_reasons.map((reason) => getLabel(`deviationReason.${reason}`)).join(", ") || null,
      22,
    ),
    defineValue(t("hasProof"), ({ stop }) => stop.proof_id !== null),
    defineText(t("status"), ({ transport }) => getLabel(`transportStatus.${transport.status}`)),
    defineText(
      t("outcome"),
      ({ transport }) => transport.outcome && getLabel(`outcome.${transport.outcome}`),
    ),
    defineValue(t("hasIncidents"), ({ transport }) => transport.incident_count > 0),
    defineText(t("principal"), ({ transport }) => transport.principal_name, 26),
    defineText(t("carrier"), ({ transport }) => transport.carrier_name, 26),
    defineText(t("driver"), ({ transport }) => transport.driver_name, 22),
    defineText(t("vehicle"), ({ transport }) => transport.vehicle_plate),
  ];
}
