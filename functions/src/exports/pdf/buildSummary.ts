import type { Outcome, TransportStatus } from "@tallyway/domain/model/transports";
import { getWaitingTime } from "@tallyway/domain/transports/waitingTime";
import type { Content } from "pdfmake/interfaces";
import { buildField, buildTable, buildText } from "./elements";
import type { ReportModel } from "./reportModel";
import { BRAND_MARK_SVG, COLORS, GAP, TONES, type Tone } from "./theme";

const STATUS_TONES: Record<TransportStatus | Outcome, Tone> = {
  requested: "neutral",
  accepted: "accent",
  in_progress: "accent",
  completed: "success",
  rejected: "danger",
  cancelled: "danger",
  full: "success",
  partial: "warning",
  failed: "danger",
};

export function buildSummary({
  t,
  formatDuration,
  formatTimeWithZone,
  bundle,
  principal,
  now,
}: ReportModel): Content[] {
  const { transport, stops } = bundle;
  const status = transport.outcome ?? transport.status;
  const tone = STATUS_TONES[status];
  const { color } = TONES[tone];
  const statusTime = transport.closed_at ?? now;
  // Unlike `transport.waiting_minutes`, this includes unfinished stops, so that it equals the sum of the stops' lines.
  const waitingTimes = stops.flatMap((stop) => getWaitingTime(stop, statusTime) ?? []);
  const waitingMinutes = waitingTimes.reduce((total, { minutes }) => total + minutes, 0);
  const stopProgress = `${transport.finished_stop_count} / ${transport.stop_count}`;

  return [
    {
      columns: [
        { svg: BRAND_MARK_SVG, width: 26 },
        buildText("Tallyway", "heading", { marginTop: 5 }),
        buildText(t("report.title"), "rowTitle", {
          alignment: "right",
          marginTop: 7,
          color: COLORS.secondaryText,
        }),
      ],
      columnGap: 8,
    },
    buildText(transport.reference, "title", { marginTop: 2 * GAP }),
    buildText([transport.origin, transport.destination].filter(Boolean).join(" — "), "body", {
      color: COLORS.secondaryText,
      marginBottom: GAP,
    }),
    buildTable(
      [2, 1],
      [
        [
          buildText(t(`status.${status}`), "rowTitle", { color }),
          buildText(formatTimeWithZone(statusTime, principal.time_zone), "body", {
            color,
            alignment: "right",
            marginTop: 1,
          }),
        ],
      ],
      { tone },
    ),
    buildTable(
      [1, 1, 1, 1],
      [
        [
          buildField(t("report.principal"), transport.principal_name),
          buildField(t("report.carrier"), transport.carrier_name),
          buildField(t("signerRole.driver"), transport.driver_name),
          buildField(t("report.vehicle"), transport.vehicle_plate),
        ],
        [
          buildField(t("report.finishedStops"), stopProgress, "heading"),
          buildField(
            t("waiting.title"),
            waitingTimes.length > 0 ? formatDuration(waitingMinutes) : null,
            "heading",
          ),
          buildField(t("report.deviations"), String(transport.deviation_count), "heading"),
          buildField(t("report.incidents"), String(bundle.incidents.length), "heading"),
        ],
      ],
    ),
  ];
}
