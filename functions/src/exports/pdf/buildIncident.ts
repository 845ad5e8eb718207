import type { TimelineEntry } from "@tallyway/domain/transports/timeline";
import { describeMarks, formatEntryTime, getEntryHeading } from "./describeEntry";
import { buildStack, buildTable, buildText, joinParts, type Block } from "./elements";
import { buildGalleryRows, listGalleryItems } from "./gallery";
import type { ReportModel } from "./reportModel";
import { CELL_PADDING } from "./theme";

export function buildIncident(
  report: ReportModel,
  entry: Extract<TimelineEntry, { kind: "incident" }>,
): Block {
  const { t } = report;
  const {
    description,
    author_name: authorName,
    new_eta: newEta,
    stop_failure_reason: failureReason,
  } = entry.document;
  const goods = entry.lines.map((line) => line.description).join(", ");
  const source = joinParts([authorName, describeMarks(report, entry)]);
  const heading = [
    buildText(getEntryHeading(report, entry), "rowTitle"),
    buildText(formatEntryTime(report, entry), "body", { alignment: "right", marginTop: 1 }),
  ];
  const details = buildStack([
    newEta && buildText(t("incident.newEta", { time: formatEntryTime(report, entry, newEta) }), "strong"),
    failureReason &&
      buildText(t("incident.stopFailed", { reason: t(`stopFailureReason.${failureReason}`) }), "strong"),
    goods && buildText(t("incident.goods", { goods }), "strong"),
    source && buildText(source, "caption"),
  ]);
  return {
    head: [
      buildTable([2, 1], [heading], { tone: "warning" }),
      buildText(description, "body", { margin: [CELL_PADDING, 6, CELL_PADDING, 2] }),
    ],
    body: [
      { ...details, margin: [CELL_PADDING, 0] },
      ...buildGalleryRows(report, listGalleryItems(report, entry)),
    ],
  };
}
