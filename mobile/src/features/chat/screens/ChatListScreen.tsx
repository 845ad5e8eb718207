import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import Screen from "../../../components/Screen";
import Button from "../../../components/ui/Button";
import EmptyState from "../../../components/ui/EmptyState";
import LoadingState from "../../../components/ui/LoadingState";
import { useNow } from "../../../components/useNow";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { THREAD_PAGE_SIZE, useChatStore } from "../../../store/chatStore";
import { useProfile, useLicenceFlags } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import ThreadRow from "../components/ThreadRow";

const AGE_INTERVAL_MS = 30_000;

export default function ChatListScreen(): ReactElement {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const profile = useProfile();
  const flags = useLicenceFlags(profile.principal_id);
  const now = useNow(AGE_INTERVAL_MS);
  const { status, threads, threadLimit, hasOlderThreads } = useChatStore();

  function renderEmptyState(): ReactElement {
    if (flags?.chat === false) return <EmptyState icon="lock-closed-outline" message={t("notLicensed")} />;
    if (status === "loading") return <LoadingState />;
    if (status === "unavailable")
      return <EmptyState icon="cloud-offline-outline" message={t("unavailable")} />;
    return <EmptyState icon="chatbubbles-outline" message={t("list.empty")} />;
  }

  return (
    <Screen
      variant="tab"
      title={t("list.title")}
      isScrollable={false}
      headerContent={
        profile.role === "driver" && (
          <Button
            variant="secondary"
            icon="headset-outline"
            label={t("contactDispatch")}
            onPress={() => navigate("Chat", { channelId: getSupportChannelId(profile.id) })}
          />
        )
      }
    >
      <FlatList
        data={threads}
        keyExtractor={(thread) => thread.channel_id}
        renderItem={({ item }) => <ThreadRow thread={item} userId={profile.id} now={now} />}
        contentContainerStyle={styles.list}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          hasOlderThreads ? (
            <Button
              variant="text"
              label={t("list.showOlder")}
              onPress={() => useChatStore.setState({ threadLimit: threadLimit + THREAD_PAGE_SIZE })}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  list: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
}));
