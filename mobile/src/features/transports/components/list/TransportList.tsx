import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, SectionList, View } from "react-native";
import AppText from "../../../../components/ui/AppText";
import { useNow } from "../../../../components/useNow";
import { createStyleHook } from "../../../../theme/createStyleHook";
import { useTheme } from "../../../../theme/useTheme";
import { useTransportOverview } from "../../hooks/useTransportOverview";
import TransportCard from "../TransportCard";
import TransportListHeader from "./TransportListHeader";

const CLOCK_INTERVAL_MS = 60_000;

type Props = {
  bundles: readonly TransportBundle[];
  isRefreshing: boolean;
  onRefresh: () => void;
  emptyState: ReactNode;
};

export default function TransportList({ bundles, isRefreshing, onRefresh, emptyState }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { colors } = useTheme();
  const styles = useStyles();
  const now = useNow(CLOCK_INTERVAL_MS);
  const overview = useTransportOverview(bundles, now);

  return (
    <SectionList
      sections={overview.sections}
      keyExtractor={(transport) => transport.id}
      contentContainerStyle={styles.content}
      stickySectionHeadersEnabled={false}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
        />
      }
      ListHeaderComponent={bundles.length > 0 ? <TransportListHeader overview={overview} /> : null}
      ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
      renderSectionHeader={({ section }) => (
        <AppText
          variant="label"
          color="secondaryText"
          role="heading"
          aria-level={2}
          style={styles.sectionTitle}
        >
          {t(`groups.${section.key}`)}
        </AppText>
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TransportCard transport={item} isOverdue={item.overdue_at !== null && item.overdue_at < now} />
        </View>
      )}
    />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.xs },
  empty: { flexGrow: 1, justifyContent: "center" },
  sectionTitle: { paddingTop: spacing.xl },
  row: { paddingTop: spacing.sm },
}));
