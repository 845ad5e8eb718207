import type * as z from "zod";
import { stopSchema, type DeviationReason, type Line, type Stop, type Unit } from "../model/stops";
import { transportSchema, type TransportState } from "../model/transports";
import { getReportedQuantity, getStopLines, sumQuantities } from "../reports/quantities";
import { getWaitingTime, type WaitingTime } from "../transports/waitingTime";

const transportFieldsSchema = transportSchema.pick({
  reference: true,
  principal_name: true,
  carrier_name: true,
  driver_name: true,
  vehicle_plate: true,
  status: true,
  outcome: true,
  incident_count: true,
  free_waiting_minutes: true,
});

const stopFieldsSchema = stopSchema.pick({
  seq: true,
  kind: true,
  company_name: true,
  address: true,
  customer_reference: true,
  status: true,
  failure_reason: true,
  time_zone: true,
  window_from: true,
  window_to: true,
  arrived_at: true,
  finished_at: true,
  departed_at: true,
  proof_id: true,
});

export interface QuantityTotal {
  ordered: number;
  /** Null until every line in the unit has a reported quantity. */
  actual: number | null;
}

/** One row of the spreadsheet export, independent of the reader's language. */
export interface StopRow {
  transport: z.infer<typeof transportFieldsSchema>;
  stop: z.infer<typeof stopFieldsSchema>;
  waiting_time: WaitingTime | null;
  totals: Partial<Record<Unit, QuantityTotal>>;
  deviation_reasons: DeviationReason[];
}

function sumByUnit(stopLines: readonly Line[], stop: Stop): StopRow["totals"] {
  const totals: StopRow["totals"] = {};
  for (const unit of new Set(stopLines.map((line) => line.unit))) {
    const lines = stopLines.filter((line) => line.unit === unit);
    const quantities = lines.map((line) => getReportedQuantity(line, stop));
    totals[unit] = {
      ordered: sumQuantities(lines.map((line) => line.ordered_qty)),
      actual: quantities.every((quantity) => quantity !== null) ? sumQuantities(quantities) : null,
    };
  }
  return totals;
}

export function buildStopRows({ transport, stops, lines }: TransportState, now: string): StopRow[] {
  const transportFields = transportFieldsSchema.parse(transport);
  return stops.map((stop) => {
    const stopLines = getStopLines(lines, stop.id);
    return {
      transport: transportFields,
      stop: stopFieldsSchema.parse(stop),
      waiting_time: getWaitingTime(stop, transport.closed_at ?? now),
      totals: sumByUnit(stopLines, stop),
      deviation_reasons: [...new Set(stopLines.flatMap((line) => line.deviation_reason ?? []))],
    };
  });
}
