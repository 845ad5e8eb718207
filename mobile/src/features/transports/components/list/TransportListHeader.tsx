import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Counter from "../../../../components/ui/Counter";
import HeroCard from "../../../../components/ui/HeroCard";
import Notice from "../../../../components/ui/Notice";
import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../../theme/createStyleHook";
import LocationNotice from "../../../location/components/LocationNotice";
import { CHANGE_APPEARANCE } from "../../changeAppearance";
import type { TransportOverview } from "../../hooks/useTransportOverview";
import NextStopCard from "./NextStopCard";

const MAX_NOTICE_COUNT = 2;

type Props = { overview: TransportOverview };

export default function TransportListHeader({ overview }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { currentBundle, changedTransports, requestedCount } = overview;
  // These two change where the driver must go, so they come before the next stop.
  const urgentChanges = changedTransports.flatMap(({ id, reference, last_change: type }) =>
    type === "cancelled" || type === "stops_changed" ? { id, reference, type } : [],
  );

  return (
    <View style={styles.header}>
      {urgentChanges.slice(0, MAX_NOTICE_COUNT).map(({ id, reference, type }) => (
        <Notice
          key={id}
          {...CHANGE_APPEARANCE[type]}
          message={t(`change.${type}.summary`, { reference })}
          actionLabel={t("actions.openTransport")}
          onAction={() => navigation.navigate("TransportDetail", { transportId: id })}
        />
      ))}
      {currentBundle ? (
        <NextStopCard bundle={currentBundle} />
      ) : (
        <HeroCard icon="checkmark-done" title={t("hero.allDoneTitle")} subtitle={t("hero.allDone")} />
      )}
      <LocationNotice />
      <View style={styles.counters}>
        <Counter value={overview.remainingStopCount} label={t("counters.remainingStops")} />
        <Counter
          value={requestedCount}
          label={t("counters.requested")}
          tone={requestedCount > 0 ? "warning" : undefined}
        />
        <Counter value={overview.completedTodayCount} label={t("counters.completed")} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  header: { gap: spacing.md },
  counters: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
