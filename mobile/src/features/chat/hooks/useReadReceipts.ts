import { useIsFocused } from "@react-navigation/native";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useChatStore } from "../../../store/chatStore";
import { useIsOnline } from "../../../store/networkStore";
import { useProfile } from "../../../store/sessionStore";
import { markMessagesRead, type StoredMessage } from "../api";

const RETRY_INTERVAL_MS = 30_000;

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Marks `messages` as read while the channel is on screen and the app is in the foreground. */
export function useReadReceipts(channelId: string, messages: readonly StoredMessage[]): void {
  const userId = useProfile().id;
  const isOnline = useIsOnline();
  const isAppActive = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === "active");
  const isVisible = useIsFocused() && isAppActive;
  const newestUnreadId = messages.find(
    (message) => message.user_id !== userId && !message.readBy.includes(userId),
  )?.id;

  useEffect(() => {
    if (!isVisible) return;
    useChatStore.setState({ openChannelId: channelId });
    return () => useChatStore.setState({ openChannelId: null });
  }, [channelId, isVisible]);

  useEffect(() => {
    if (!isVisible || !isOnline || !newestUnreadId) return;
    const sendReceipt = (): void => void markMessagesRead(channelId).catch(() => undefined);
    sendReceipt();
    const timer = setInterval(sendReceipt, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [channelId, isVisible, isOnline, newestUnreadId]);
}
