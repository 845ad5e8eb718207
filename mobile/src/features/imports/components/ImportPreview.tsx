import type { RowError } from "@tallyway/domain/spreadsheets/importErrors";
import { normalizeStops, type OrderStop } from "@tallyway/domain/transports/normalizeStops";
import type { TransportRequest } from "@tallyway/domain/transports/transportRequest";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/useFormat";
import EntryList from "./EntryList";

type Props = { requests: TransportRequest[]; errors: RowError[]; timeZone: string };

export default function ImportPreview({ requests, errors, timeZone }: Props): ReactElement {
  const { t } = useTranslation(["imports", "common"]);
  const { formatWindow, formatQuantity } = useFormat();
  const describeStop = (stop: OrderStop): string =>
    [
      t(`common:stopKind.${stop.kind}`),
      stop.address,
      (stop.window_from ?? stop.window_to) && formatWindow(stop.window_from, stop.window_to, stop.time_zone),
      ...stop.lines.map((line) => `${line.description} (${formatQuantity(line.ordered_qty, line.unit)})`),
    ]
      .filter(Boolean)
      .join(" · ");

  return (
    <>
      <EntryList
        title={t("preview.errors", { count: errors.length })}
        tone="danger"
        entries={errors}
        describeEntry={({ row, column, value, code }) => ({
          heading: t(value ? "preview.cellWithValue" : "preview.cell", {
            row,
            column,
            value: value.slice(0, 80),
          }),
          details: [t(`errors.${code}`)],
        })}
      />
      <EntryList
        title={t("preview.ready", { count: requests.length })}
        tone="success"
        entries={requests}
        describeEntry={({ reference, stops }) => ({
          heading: reference,
          details: normalizeStops(stops, timeZone).stops.map(describeStop),
        })}
      />
    </>
  );
}
