import type { Line, Stop, StopProgress, StopStatus } from "@tallyway/domain/model/stops";
import { getReportedQuantity, getStopLines, subtractQuantities } from "@tallyway/domain/reports/quantities";
import { isProofMissing } from "@tallyway/domain/transports/stopProgress";
import type { Content } from "pdfmake/interfaces";
import { buildProof } from "./buildProof";
import { buildStopTimes } from "./buildStopTimes";
import { formatQuantity } from "./describeEntry";
import { buildStack, buildTable, buildText, joinParts, type Block } from "./elements";
import { buildGalleryRows, listGalleryItems } from "./gallery";
import type { ReportModel } from "./reportModel";
import { GAP, TONES, type Tone } from "./theme";

const STATUS_TONES: Record<StopStatus, Tone> = {
  open: "neutral",
  arrived: "accent",
  done: "success",
  failed: "danger",
};
const RIGHT_ALIGNED = { alignment: "right" } as const;

function describeProgress({ t }: ReportModel, { status, failure_reason: reason }: StopProgress): string {
  return joinParts([t(`stopStatus.${status}`), reason && t(`stopFailureReason.${reason}`)]);
}

function buildHeading(report: ReportModel, stop: Stop): Content {
  const { t } = report;
  const site = buildStack([
    buildText(
      joinParts([t("stop.number", { number: stop.seq }), t(`stopKind.${stop.kind}`), stop.company_name]),
      "rowTitle",
    ),
    stop.address && buildText(stop.address),
    stop.customer_reference && buildText(t("stop.customerReference", { reference: stop.customer_reference })),
  ]);
  const status = buildStack([
    buildText(describeProgress(report, stop), "strong", {
      color: TONES[STATUS_TONES[stop.status]].color,
      marginTop: 1,
    }),
    isProofMissing(stop) && buildText(t("proof.missing"), "strong", { color: TONES.warning.color }),
  ]);
  return buildTable([5, 2], [[site, { ...status, ...RIGHT_ALIGNED }]], { tone: "accent" });
}

function buildLineRow(report: ReportModel, line: Line, stop: Stop): Content[] {
  const quantity = getReportedQuantity(line, stop);
  const difference = subtractQuantities(quantity ?? line.ordered_qty, line.ordered_qty);
  const differenceText = report.formatNumber(difference, { signDisplay: "always" }).replace("-", "−");
  const reason = stop.failure_reason
    ? report.t(`stopFailureReason.${stop.failure_reason}`)
    : line.deviation_reason && report.t(`deviationReason.${line.deviation_reason}`);
  const { color } = TONES.danger;
  return [
    buildText(line.description),
    buildText(formatQuantity(report, line.ordered_qty, line), "body", RIGHT_ALIGNED),
    buildText(quantity === null ? null : formatQuantity(report, quantity, line), "strong", RIGHT_ALIGNED),
    difference === 0 ? "" : buildText(differenceText, "strong", { ...RIGHT_ALIGNED, color }),
    reason ? buildText(reason, "body", { color }) : "",
  ];
}

function buildGoods(report: ReportModel, stop: Stop): Content[] {
  const { t, bundle } = report;
  const rows = getStopLines(bundle.lines, stop.id).map((line) => buildLineRow(report, line, stop));
  const header = [
    buildText(t("goods.description"), "caption"),
    ...(["ordered", "actual", "difference"] as const).map((key) =>
      buildText(t(`goods.${key}`), "caption", RIGHT_ALIGNED),
    ),
    buildText(t("goods.reason"), "caption"),
  ];
  return rows.length > 0 ? [buildTable([1.3, 0.7, 0.7, 0.6, 1], [header, ...rows], { hasHeader: true })] : [];
}

function buildPreviousAttempt(
  report: ReportModel,
  stop: Stop,
  attempt: StopProgress,
  index: number,
): Content {
  const title = joinParts([
    report.t("stop.previousAttempt", { number: index + 1 }),
    describeProgress(report, attempt),
  ]);
  return {
    stack: [
      buildTable([1], [[buildText(title, "strong")]], { tone: "neutral" }),
      ...buildStopTimes(report, { ...stop, ...attempt }, null),
    ],
    unbreakable: true,
    marginTop: GAP,
  };
}

export function buildStop(report: ReportModel, stop: Stop): Block {
  const entries = report.timeline.filter((entry) => entry.stop?.id === stop.id && entry.kind !== "incident");
  return {
    head: [
      buildHeading(report, stop),
      ...buildStopTimes(report, stop, report.bundle.transport.closed_at ?? report.now),
    ],
    body: [
      ...buildGoods(report, stop),
      ...entries.filter((entry) => entry.kind === "proof").map((entry) => buildProof(report, entry)),
      ...stop.previous_attempts.map((attempt, index) => buildPreviousAttempt(report, stop, attempt, index)),
      ...buildGalleryRows(
        report,
        entries.flatMap((entry) => listGalleryItems(report, entry)),
      ),
    ],
  };
}
