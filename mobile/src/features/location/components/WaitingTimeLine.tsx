import type { Stop } from "@tallyway/domain/model/stops";
import { getLaterTime } from "@tallyway/domain/positions/time";
import { getExcessWaitingMinutes, getWaitingTime } from "@tallyway/domain/transports/waitingTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Badge from "../../../components/ui/Badge";
import DetailLine from "../../../components/ui/DetailLine";
import { useNow } from "../../../components/useNow";
import { useFormat } from "../../../i18n/useFormat";
import { AGE_REFRESH_INTERVAL_MS } from "../ageRefreshInterval";

type Props = {
  stop: Stop;
  freeWaitingMinutes: number;
  /** The transport's `closed_at`, which ends the timer of a stop that was never finished. */
  closedAt?: string | null;
};

export default function WaitingTimeLine({ stop, freeWaitingMinutes, closedAt }: Props): ReactElement | null {
  const { t } = useTranslation("location");
  const { formatDuration, formatTime } = useFormat();
  // The last tick can precede an arrival that was reported a moment ago.
  const now = getLaterTime(useNow(AGE_REFRESH_INTERVAL_MS), stop.arrived_at);
  const waitingTime = getWaitingTime(stop, closedAt ?? now);
  if (!waitingTime) return null;

  const isRunning = waitingTime.is_running && !closedAt;
  const excessMinutes = getExcessWaitingMinutes(waitingTime, freeWaitingMinutes);
  const text =
    isRunning && waitingTime.started_at > now
      ? t("waiting.startsAt", { time: formatTime(waitingTime.started_at, stop.time_zone) })
      : t(isRunning ? "waiting.running" : "waiting.ended", { duration: formatDuration(waitingTime.minutes) });
  return (
    <DetailLine
      icon="hourglass-outline"
      text={text}
      color={isRunning ? "text" : "secondaryText"}
      isStrong={isRunning}
    >
      {excessMinutes > 0 && (
        <Badge tone="danger" label={t("waiting.excess", { duration: formatDuration(excessMinutes) })} />
      )}
      {isRunning && excessMinutes < 0 && (
        <Badge label={t("waiting.remaining", { duration: formatDuration(-excessMinutes) })} />
      )}
      {waitingTime.is_late_arrival && <Badge tone="warning" label={t("waiting.lateArrival")} />}
      {waitingTime.is_entered_by_dispatcher && <Badge tone="info" label={t("waiting.enteredByDispatcher")} />}
    </DetailLine>
  );
}
