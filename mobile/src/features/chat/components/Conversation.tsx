import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import Screen from "../../../components/Screen";
import AppText from "../../../components/ui/AppText";
import EmptyState from "../../../components/ui/EmptyState";
import ErrorState from "../../../components/ui/ErrorState";
import Icon from "../../../components/ui/Icon";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import { useIsOnline } from "../../../store/networkStore";
import { useProfile } from "../../../store/sessionStore";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useMessages } from "../hooks/useMessages";
import { useReadReceipts } from "../hooks/useReadReceipts";
import Composer from "./Composer";
import MessageBubble from "./MessageBubble";

type Props = {
  channelId: string;
  title: string;
  /** A sentence that names who can read the thread. */
  audience: string;
  allowsPhotos: boolean;
  headerRight?: ReactNode;
};

export default function Conversation({
  channelId,
  title,
  audience,
  allowsPhotos,
  headerRight,
}: Props): ReactElement {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const userId = useProfile().id;
  const isOnline = useIsOnline();
  const { status, messages, isServerUnreachable, loadOlderMessages, retryLoading } = useMessages(channelId);
  useReadReceipts(channelId, messages);
  const isDisconnected = !isOnline || isServerUnreachable;

  if (status === "denied" || status === "error") {
    return (
      <Screen title={title}>
        <ErrorState message={status === "denied" ? t("notFound") : undefined} onRetry={retryLoading} />
      </Screen>
    );
  }

  function renderEmptyState(): ReactElement {
    if (status === "ready") return <EmptyState icon="chatbubble-outline" message={t("empty")} />;
    return isDisconnected ? (
      <EmptyState icon="cloud-offline-outline" message={t("unavailable")} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Screen
      title={title}
      isScrollable={false}
      headerRight={headerRight}
      headerContent={
        <View style={styles.audience}>
          <Icon name="eye-outline" size={16} />
          <AppText variant="caption" color="secondaryText" style={styles.audienceText}>
            {audience}
          </AppText>
        </View>
      }
      footer={
        <>
          {isDisconnected && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={t(isOnline ? "composer.unreachable" : "composer.offline")}
            />
          )}
          <Composer channelId={channelId} allowsPhotos={allowsPhotos} isDisabled={isDisconnected} />
        </>
      }
    >
      {messages.length === 0 ? (
        renderEmptyState()
      ) : (
        <FlatList
          inverted
          role="log"
          aria-label={t("messages")}
          tabIndex={0}
          data={messages}
          renderItem={({ item, index }) => (
            <MessageBubble
              message={item}
              previousMessage={messages[index + 1]}
              isOwn={item.user_id === userId}
            />
          )}
          onEndReached={loadOlderMessages}
          onEndReachedThreshold={0.5}
          ListFooterComponent={status === "loading" ? <LoadingState /> : null}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  audience: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  audienceText: { flexShrink: 1 },
  list: { padding: spacing.lg },
}));
