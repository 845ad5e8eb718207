import type { TransportBundle } from "@tallyway/domain/model/transports";
import { getNextAction } from "@tallyway/domain/transports/nextAction";
import { getNextStop } from "@tallyway/domain/transports/stopProgress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../../components/ui/Button";
import DetailLine from "../../../../components/ui/DetailLine";
import HeroCard from "../../../../components/ui/HeroCard";
import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { useLicenceFlags } from "../../../../store/sessionStore";
import { createStyleHook } from "../../../../theme/createStyleHook";
import EstimateBadge from "../../../location/components/EstimateBadge";
import WaitingTimeLine from "../../../location/components/WaitingTimeLine";
import StopContactActions from "../../../map/components/StopContactActions";
import { useStopLabels } from "../../hooks/useStopLabels";
import { EVENT_APPEARANCE } from "../../reportAppearance";
import DelayOffer from "../DelayOffer";
import NextActionBar from "../NextActionBar";
import StopWindowLine from "../StopWindowLine";

type Props = { bundle: TransportBundle };

export default function NextStopCard({ bundle }: Props): ReactNode {
  const { transport, stops } = bundle;
  const { t } = useTranslation(["transports", "common"]);
  const { getStopName } = useStopLabels();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const flags = useLicenceFlags(transport.principal_id);
  const stop = getNextStop(stops);
  if (!stop || !flags) return null;
  const action = getNextAction(bundle, flags);
  const isRequested = transport.status === "requested";
  const params = { transportId: transport.id };

  return (
    <HeroCard
      icon={EVENT_APPEARANCE[stop.kind].icon}
      eyebrow={t("hero.eyebrow", {
        kind: t(`common:stopKind.${stop.kind}`),
        position: stops.indexOf(stop) + 1,
        total: stops.length,
      })}
      title={getStopName(stop)}
      subtitle={stop.company_name !== null && stop.address !== "" ? stop.address : undefined}
    >
      <View style={styles.facts}>
        <DetailLine
          icon="document-text-outline"
          text={t("hero.transport", { reference: transport.reference, principal: transport.principal_name })}
        />
        <StopWindowLine stop={stop} />
        {isRequested && stops.length > 1 && transport.destination !== "" && (
          <DetailLine
            icon="flag-outline"
            color="text"
            text={t("hero.destination", { address: transport.destination })}
          />
        )}
        {!isRequested && stop.instructions !== null && (
          <DetailLine icon="information-circle-outline" numberOfLines={2} text={stop.instructions} />
        )}
        <EstimateBadge transport={transport} stopId={stop.id} timeZone={stop.time_zone} />
        <WaitingTimeLine stop={stop} freeWaitingMinutes={transport.free_waiting_minutes} />
      </View>
      {action && <NextActionBar bundle={bundle} action={action} />}
      {flags.incidents && <DelayOffer bundle={bundle} />}
      {!isRequested && stop.status === "open" && <StopContactActions stop={stop} />}
      <Button
        variant="text"
        label={t(isRequested ? "hero.viewRequest" : "hero.viewStop")}
        onPress={() =>
          isRequested
            ? navigation.navigate("TransportDetail", params)
            : navigation.navigate("StopDetail", { ...params, stopId: stop.id })
        }
        style={styles.link}
      />
    </HeroCard>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  facts: { gap: spacing.xs },
  link: { marginVertical: -spacing.sm },
}));
