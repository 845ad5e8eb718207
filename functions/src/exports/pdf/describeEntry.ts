import type { Line } from "@tallyway/domain/model/stops";
import { getStampDistance } from "@tallyway/domain/positions/stampDistance";
import type { TimelineEntry } from "@tallyway/domain/transports/timeline";
import { joinParts } from "./elements";
import type { ReportModel } from "./reportModel";

export function formatQuantity(
  { t, formatNumber }: ReportModel,
  quantity: number,
  { unit }: Pick<Line, "unit">,
): string {
  return `${formatNumber(quantity)}\u00A0${t(`unit.${unit}`)}`;
}

export function getEntryTitle({ t }: ReportModel, { kind, document }: TimelineEntry): string {
  if (kind === "proof") return t(`proofKind.${document.kind}`);
  return kind === "event" ? t(`eventType.${document.type}`) : t(`incidentType.${document.type}`);
}

export function getEntryHeading(report: ReportModel, entry: TimelineEntry): string {
  return joinParts([
    getEntryTitle(report, entry),
    entry.stop && report.t("stop.number", { number: entry.stop.seq }),
  ]);
}

export function formatEntryTime(
  report: ReportModel,
  { stop, document }: TimelineEntry,
  time = document.occurred_at,
): string {
  return report.formatTimeWithZone(time, (stop ?? report.principal).time_zone);
}

/** Describes what qualifies the entry as evidence. Positions appear only while the `gps` flag is on. */
export function describeMarks(
  { t, formatNumber, principal }: ReportModel,
  { marks, document, stop }: TimelineEntry,
): string {
  const hasGps = principal.licence_flags.gps;
  const distanceMeters = hasGps ? getStampDistance(document, stop) : null;
  return joinParts([
    ...marks.map((mark) => mark !== "queued" && (hasGps || mark !== "no_position") && t(`mark.${mark}`)),
    distanceMeters !== null &&
      t("mark.far", { kilometers: formatNumber(distanceMeters / 1000, { maximumFractionDigits: 1 }) }),
  ]);
}
