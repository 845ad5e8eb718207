import type { Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import { isProofMissing } from "@tallyway/domain/transports/stopProgress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import StopStatusBadge from "../../../../components/StopStatusBadge";
import AppText from "../../../../components/ui/AppText";
import DetailLine from "../../../../components/ui/DetailLine";
import Icon from "../../../../components/ui/Icon";
import { createStyleHook } from "../../../../theme/createStyleHook";
import EstimateBadge from "../../../location/components/EstimateBadge";
import WaitingTimeLine from "../../../location/components/WaitingTimeLine";
import { useStopLabels } from "../../hooks/useStopLabels";
import StopWindowLine from "../StopWindowLine";

type Props = { transport: Transport; stop: Stop; hasChevron?: boolean };

export default function StopSummary({ transport, stop, hasChevron }: Props): ReactNode {
  const { t } = useTranslation(["transports", "common"]);
  const { getStopTitle, getStopName } = useStopLabels();
  const styles = useStyles();
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <AppText variant="label" color="secondaryText" style={styles.title}>
          {getStopTitle(stop)}
        </AppText>
        <StopStatusBadge status={stop.status} isProofMissing={isProofMissing(stop)} />
      </View>
      <View style={styles.site}>
        <View style={styles.address}>
          <AppText variant="rowTitle">{getStopName(stop)}</AppText>
          {stop.company_name !== null && stop.address !== "" && (
            <AppText color="secondaryText">{stop.address}</AppText>
          )}
        </View>
        {hasChevron && <Icon name="chevron-forward" color="secondaryText" />}
      </View>
      <StopWindowLine stop={stop} />
      <EstimateBadge transport={transport} stopId={stop.id} timeZone={stop.time_zone} />
      <WaitingTimeLine
        stop={stop}
        freeWaitingMinutes={transport.free_waiting_minutes}
        closedAt={transport.closed_at}
      />
      {stop.failure_reason !== null && (
        <DetailLine
          icon="close-circle-outline"
          color="danger"
          text={t("stop.failure", { reason: t(`common:stopFailureReason.${stop.failure_reason}`) })}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  summary: { gap: spacing.sm },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  site: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  address: { flex: 1 },
}));
