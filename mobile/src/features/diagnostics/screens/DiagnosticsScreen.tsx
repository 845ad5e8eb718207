import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Screen from "../../../components/Screen";
import LoadingState from "../../../components/ui/LoadingState";
import { getItemState } from "../../../services/queue/queueItem";
import { useSyncStore } from "../../../store/syncStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import CorruptItemCard from "../components/CorruptItemCard";
import QueueItemCard from "../components/QueueItemCard";
import QueueStatusCard from "../components/QueueStatusCard";

export default function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation("sync");
  const styles = useStyles();
  const isLoaded = useSyncStore((state) => state.isLoaded);
  const items = useSyncStore((state) => state.items);
  const corruptIds = useSyncStore((state) => state.corruptIds);
  const rows = [
    ...corruptIds.map((id) => ({ id, item: null })),
    ...["failed", "queued"]
      .flatMap((state) => items.filter((item) => getItemState(item) === state))
      .map((item) => ({ id: item.report.id, item })),
  ];

  return (
    <Screen title={t("title")} isScrollable={false}>
      {isLoaded ? (
        <FlatList
          data={rows}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={QueueStatusCard}
          renderItem={({ item: { id, item } }) =>
            item ? <QueueItemCard item={item} /> : <CorruptItemCard itemId={id} />
          }
          contentContainerStyle={styles.list}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({ list: { gap: spacing.md, padding: spacing.lg } }));
