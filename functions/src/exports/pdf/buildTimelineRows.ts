import type { TimelineEntry, TimelineQuantityChange } from "@tallyway/domain/transports/timeline";
import type { Content } from "pdfmake/interfaces";
import { describeMarks, formatEntryTime, formatQuantity, getEntryHeading } from "./describeEntry";
import { buildStack, buildTable, buildText, joinParts } from "./elements";
import type { ReportModel } from "./reportModel";

const COLUMN_SHARES = [1.3, 2, 1];
/** A row cannot span pages, so further corrections get rows of their own. */
const MAX_CHANGES_PER_ROW = 1;

function buildChange(
  report: ReportModel,
  { line, actual_qty, ordered_qty, reason }: TimelineQuantityChange,
): Content {
  const { t, formatNumber } = report;
  const formatValue = (quantity: number): string =>
    line ? formatQuantity(report, quantity, line) : formatNumber(quantity);
  return buildText(
    joinParts([
      line?.description,
      t("goods.change", { actual: formatValue(actual_qty), ordered: formatValue(ordered_qty) }),
      reason && t(`deviationReason.${reason}`),
    ]),
  );
}

export function buildTimelineRows(report: ReportModel, entry: TimelineEntry): Content[] {
  const marks = describeMarks(report, entry);
  const changes =
    entry.kind === "event" ? entry.quantityChanges.map((change) => buildChange(report, change)) : [];
  const details = buildStack([
    buildText(getEntryHeading(report, entry), "strong"),
    entry.kind === "event" && entry.note && buildText(entry.note),
    ...changes.slice(0, MAX_CHANGES_PER_ROW),
    marks && buildText(marks, "caption"),
  ]);
  return [
    [buildText(formatEntryTime(report, entry)), details, buildText(entry.document.author_name)],
    ...changes.slice(MAX_CHANGES_PER_ROW).map((change) => ["", change, ""]),
  ].map((row) => buildTable(COLUMN_SHARES, [row]));
}
