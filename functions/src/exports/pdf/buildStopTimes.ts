import type { Stop, TimeSource } from "@tallyway/domain/model/stops";
import { getExcessWaitingMinutes, getWaitingTime } from "@tallyway/domain/transports/waitingTime";
import type { Content } from "pdfmake/interfaces";
import { buildField, buildStack, buildTable, buildText, joinParts } from "./elements";
import type { ReportModel } from "./reportModel";
import { TONES } from "./theme";

function describeWindow(
  { t, formatTime }: ReportModel,
  { window_from: from, window_to: to, time_zone: timeZone }: Stop,
): string | null {
  if (from && to) return formatTime(from, timeZone, to);
  if (from) return t("stop.windowFrom", { time: formatTime(from, timeZone) });
  return to && t("stop.windowUntil", { time: formatTime(to, timeZone) });
}

/** `endTime` ends the waiting time of an unfinished attempt; with null, such an attempt has none. */
function buildWaitingLine(
  { t, formatDuration, bundle: { transport } }: ReportModel,
  stop: Stop,
  endTime: string | null,
): Content[] {
  const waitingTime = getWaitingTime(stop, endTime ?? transport.updated_at);
  if (!waitingTime || (waitingTime.is_running && endTime === null)) return [];
  const excessMinutes = getExcessWaitingMinutes(waitingTime, transport.free_waiting_minutes);
  const marks = joinParts([
    waitingTime.is_running && transport.is_open && t("waiting.running"),
    excessMinutes > 0 && t("waiting.excess", { duration: formatDuration(excessMinutes) }),
    waitingTime.is_late_arrival && t("waiting.lateArrival"),
    waitingTime.is_entered_by_dispatcher && t("mark.dispatcher"),
  ]);
  return [
    buildTable(
      [1, 2],
      [
        [
          buildText(
            t("report.labelledValue", {
              label: t("waiting.title"),
              value: formatDuration(waitingTime.minutes),
            }),
            "strong",
          ),
          marks && buildText(marks, "body", { color: TONES.warning.color, alignment: "right" }),
        ],
      ],
    ),
  ];
}

export function buildStopTimes(report: ReportModel, stop: Stop, endTime: string | null): Content[] {
  const { t, formatTime } = report;
  const buildTime = (label: string, time: string | null, source: TimeSource | null = null): Content =>
    buildStack([
      buildField(label, time && formatTime(time, stop.time_zone)),
      source && source !== "driver" && buildText(t(`mark.${source}`), "caption"),
    ]);
  return [
    buildTable(
      [1.3, 1, 1, 1],
      [
        [
          buildStack([
            buildField(t("stop.window"), describeWindow(report, stop)),
            buildText(stop.time_zone, "caption"),
          ]),
          buildTime(t("stop.arrived"), stop.arrived_at, stop.arrival_source),
          buildTime(t("stop.finished"), stop.finished_at, stop.finish_source),
          buildTime(t("stop.departed"), stop.departed_at),
        ],
      ],
    ),
    ...buildWaitingLine(report, stop, endTime),
  ];
}
