import type { EstimateGrade } from "@tallyway/domain/model/estimates";
import type { PositionFix } from "@tallyway/domain/model/positions";
import type { Transport } from "@tallyway/domain/model/transports";
import { getCurrentEstimate } from "@tallyway/domain/positions/currentEstimate";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import DetailLine from "../../../components/ui/DetailLine";
import { useFormat } from "../../../i18n/useFormat";
import type { Tone } from "../../../theme/theme";

const GRADE_TONES: Record<EstimateGrade, Tone> = { on_time: "success", at_risk: "warning", late: "danger" };

type Props = {
  transport: Transport;
  position: PositionFix | null | undefined;
  now: string;
  stopId?: string;
  timeZone?: string;
  /** One pill, for a list row. */
  isCompact?: boolean;
};

export default function EstimateLine({
  transport,
  position,
  now,
  stopId,
  timeZone,
  isCompact,
}: Props): ReactElement | null {
  const { t } = useTranslation(["location", "common"]);
  const { formatAge, formatDate, formatDateTime, formatTime } = useFormat();
  const estimate = getCurrentEstimate(transport, position, now, stopId);
  if (!estimate) return null;

  const zone = timeZone ?? transport.next_stop_time_zone;
  const isToday = formatDate(estimate.arrival_at, zone) === formatDate(now, zone);
  const time = (isToday ? formatTime : formatDateTime)(estimate.arrival_at, zone);
  const grade = estimate.grade && t(`common:estimateGrade.${estimate.grade}`);
  const tone = estimate.grade ? GRADE_TONES[estimate.grade] : "neutral";
  // While the truck is at a stop, the screen shows that stop and the first estimate is for the one after it.
  const isFollowingStop = stopId === undefined && estimate.stop_id !== transport.next_stop_id;
  const addStopLabel = (text: string): string =>
    isFollowingStop ? t("estimate.followingStop", { estimate: text }) : text;
  if (isCompact) {
    const label = grade ? t("estimate.compactWithGrade", { time, grade }) : t("estimate.compact", { time });
    return <Badge icon="time-outline" tone={tone} label={addStopLabel(label)} />;
  }
  return (
    <DetailLine
      icon="speedometer-outline"
      color="text"
      isStrong
      text={addStopLabel(t(`estimate.${estimate.source}`, { time }))}
    >
      {grade && <Badge tone={tone} label={grade} />}
      {estimate.source === "position" && position && (
        <AppText variant="caption" color="secondaryText">
          {t("estimate.age", { age: formatAge(position.recorded_at, now) })}
        </AppText>
      )}
    </DetailLine>
  );
}
