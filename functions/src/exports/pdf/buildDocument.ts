import type { Content, TDocumentDefinitions } from "pdfmake/interfaces";
import { listScanPages } from "../reportFiles";
import { buildIncident } from "./buildIncident";
import { buildStop } from "./buildStop";
import { buildSummary } from "./buildSummary";
import { buildTimelineRows } from "./buildTimelineRows";
import { buildSection, buildText, joinParts, type Block } from "./elements";
import { buildGalleryRows, listGalleryItems, type GalleryItem } from "./gallery";
import type { ReportModel } from "./reportModel";
import { COLORS, CONTENT_WIDTH, GAP, PAGE_MARGIN } from "./theme";

const PAGE_NUMBER_WIDTH = 90;

function groupRows(rows: Content[]): Block[] {
  return rows.length > 0 ? [{ head: rows.slice(0, 1), body: rows.slice(1) }] : [];
}

/** Lists the files that belong to no stop and no incident. */
function listOtherFiles(report: ReportModel): GalleryItem[] {
  const { t, formatTimeWithZone, bundle, principal, timeline } = report;
  return [
    ...listScanPages(bundle).map((attachment, index) => ({
      attachment,
      title: t("file.scan", { number: index + 1 }),
      time: formatTimeWithZone(attachment.created_at, principal.time_zone),
    })),
    ...timeline
      .filter(({ kind, stop }) => kind !== "incident" && stop === null)
      .flatMap((entry) => listGalleryItems(report, entry)),
  ];
}

function buildFooter(
  { t, formatTimeWithZone, bundle, principal, now }: ReportModel,
  page: number,
  pageCount: number,
): Content {
  const creation = t("report.created", { time: formatTimeWithZone(now, principal.time_zone) });
  return {
    columns: [
      {
        ...buildText(joinParts([bundle.transport.reference, creation]), "caption"),
        width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH,
      },
      buildText(t("report.page", { page, pageCount }), "caption", { alignment: "right" }),
    ],
    margin: [PAGE_MARGIN, 2 * GAP, PAGE_MARGIN, 0],
  };
}

export function buildDocument(report: ReportModel): TDocumentDefinitions {
  const { t, formatDuration, bundle, timeline, language } = report;
  const { reference, carrier_name: carrierName, free_waiting_minutes: freeMinutes } = bundle.transport;
  const stops = bundle.stops.map((stop) => buildStop(report, stop));
  const incidents = timeline
    .filter((entry) => entry.kind === "incident")
    .map((entry) => buildIncident(report, entry));
  const timelineRows = timeline.flatMap((entry) => buildTimelineRows(report, entry));
  return {
    info: { title: `${t("report.title")} ${reference}`, author: carrierName, creator: "Tallyway" },
    language,
    pageSize: "A4",
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN + 2 * GAP],
    defaultStyle: { color: COLORS.text, fontSize: 9.5, lineHeight: 1.1 },
    footer: (page, pageCount) => buildFooter(report, page, pageCount),
    content: [
      ...buildSummary(report),
      ...buildSection(t("report.stops"), stops),
      ...buildSection(t("report.incidents"), incidents),
      ...buildSection(t("report.otherFiles"), groupRows(buildGalleryRows(report, listOtherFiles(report)))),
      ...buildSection(t("report.timeline"), groupRows(timelineRows)),
      buildText(t("waiting.definition", { duration: formatDuration(freeMinutes) }), "caption", {
        marginTop: 2 * GAP,
      }),
    ],
  };
}
