import type { Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import { isProofMissing } from "@tallyway/domain/transports/stopProgress";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import StopStatusBadge from "../../../components/StopStatusBadge";
import AppText from "../../../components/ui/AppText";
import DetailLine from "../../../components/ui/DetailLine";
import Icon from "../../../components/ui/Icon";
import Touchable from "../../../components/ui/Touchable";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import EstimateBadge from "../../location/components/EstimateBadge";
import { useStopTitle } from "../hooks/useStopTitle";
import StopNumber from "./StopNumber";
import { useListRowStyles } from "./useListRowStyles";

type Props = { transport: Transport; stop: Stop; number: number };

export default function MapStopRow({ transport, stop, number }: Props): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const styles = useListRowStyles();
  const { formatWindow } = useFormat();
  const { navigate } = useAppNavigation();
  const getStopTitle = useStopTitle();
  return (
    <View style={styles.divider}>
      <Touchable
        style={styles.row}
        onPress={() => navigate("StopDetail", { transportId: transport.id, stopId: stop.id })}
      >
        <View style={styles.number}>
          <StopNumber number={number} status={stop.status} isCurrent={stop.id === transport.next_stop_id} />
        </View>
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <AppText variant="bodyStrong" style={styles.title}>
              {getStopTitle(stop)}
            </AppText>
            {stop.status !== "open" && (
              <StopStatusBadge status={stop.status} isProofMissing={isProofMissing(stop)} />
            )}
          </View>
          {stop.company_name && stop.address ? (
            <AppText variant="small" color="secondaryText">
              {stop.address}
            </AppText>
          ) : null}
          <AppText variant="small" color="secondaryText">
            {t("stop.schedule", {
              kind: t(`common:stopKind.${stop.kind}`),
              window: formatWindow(stop.window_from, stop.window_to, stop.time_zone),
            })}
          </AppText>
          <EstimateBadge isCompact transport={transport} stopId={stop.id} timeZone={stop.time_zone} />
          {stop.lat === null && <DetailLine icon="help-circle-outline" text={t("stop.notOnMap")} />}
          {stop.coordinates_source === "learned" && (
            <DetailLine icon="bulb-outline" text={t("stop.learned")} />
          )}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </View>
  );
}
