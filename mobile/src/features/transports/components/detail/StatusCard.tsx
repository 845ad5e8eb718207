import type { TransportBundle } from "@tallyway/domain/model/transports";
import { isStopFinished } from "@tallyway/domain/transports/stopProgress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import TransportStatusBadge from "../../../../components/TransportStatusBadge";
import AppText from "../../../../components/ui/AppText";
import Card from "../../../../components/ui/Card";
import DetailLine from "../../../../components/ui/DetailLine";
import ProgressBar from "../../../../components/ui/ProgressBar";
import { useFormat } from "../../../../i18n/useFormat";
import { useProfile } from "../../../../store/sessionStore";
import { createStyleHook } from "../../../../theme/createStyleHook";
import { getTransportTone } from "../../../../theme/statusTones";
import EstimateBadge from "../../../location/components/EstimateBadge";
import LastPositionLine from "../../../location/components/LastPositionLine";

type Props = { bundle: TransportBundle; isReferenceHidden?: boolean };

export default function StatusCard({ bundle: { transport, stops }, isReferenceHidden }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { formatDateTime, formatWindow } = useFormat();
  const profile = useProfile();
  const styles = useStyles();
  const tone = getTransportTone(transport);
  const { finished_stop_count: finishedCount, stop_count: stopCount } = transport;
  const progressText = t("detail.progress", { finished: finishedCount, count: stopCount });
  const etaStop = stops.find((stop) => stop.id === transport.eta_stop_id);
  const lastStop = stops.at(-1);
  const hasPlannedArrival =
    transport.is_open && lastStop && (lastStop.window_from ?? lastStop.window_to) !== null;
  const isEstimateReportedEta = transport.estimate?.stops[0]?.source === "reported_delay";
  const isEtaPending = transport.is_open && !(etaStop && isStopFinished(etaStop));
  const etaTime =
    isEtaPending && transport.eta !== null ? formatDateTime(transport.eta, etaStop?.time_zone) : null;

  return (
    <Card edgeTone={tone}>
      <View style={styles.heading}>
        <AppText variant="heading" role="heading" aria-level={2} selectable style={styles.title}>
          {isReferenceHidden ? transport.principal_name : transport.reference}
        </AppText>
        <TransportStatusBadge status={transport.status} outcome={transport.outcome} />
      </View>
      {profile.role === "stakeholder" ? (
        <DetailLine icon="business-outline" text={transport.carrier_name} />
      ) : (
        !isReferenceHidden && <DetailLine icon="business-outline" text={transport.principal_name} />
      )}
      {transport.driver_id !== profile.id && (
        <DetailLine icon="person-outline" text={transport.driver_name ?? t("detail.noDriver")} />
      )}
      {transport.vehicle_plate !== null && <DetailLine icon="bus-outline" text={transport.vehicle_plate} />}
      {transport.duplicate_of !== null && transport.is_open && (
        <DetailLine icon="copy-outline" color="warning" text={t("detail.duplicate")} />
      )}
      {hasPlannedArrival && profile.role === "stakeholder" && (
        <DetailLine
          icon="calendar-outline"
          text={t("detail.plannedArrival", {
            window: formatWindow(lastStop.window_from, lastStop.window_to, lastStop.time_zone),
          })}
        />
      )}
      {etaTime !== null && (
        <DetailLine
          icon="time-outline"
          color="warning"
          text={
            etaStop
              ? t("detail.etaAtStop", { time: etaTime, seq: etaStop.seq })
              : t("detail.eta", { time: etaTime })
          }
        />
      )}
      {!isEstimateReportedEta && <EstimateBadge transport={transport} />}
      <LastPositionLine transport={transport} />
      <DetailLine icon="flag-outline" text={progressText} />
      <ProgressBar
        progress={stopCount === 0 ? 0 : finishedCount / stopCount}
        label={progressText}
        tone={tone}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
