import { getUnreadCount } from "@tallyway/domain/access/chatAccess";
import type { UserProfile } from "@tallyway/domain/model/users";
import { showToast } from "../../components/feedback/toast";
import { i18n } from "../../i18n/i18n";
import { appNavigation } from "../../navigation/useAppNavigation";
import { useChatStore } from "../../store/chatStore";
import { getThreadPreview, getThreadTitle } from "./threadText";

/** Shows a toast for each message that arrives from now on, until the returned function is called. */
export function startChatNotices({ id: userId }: UserProfile): () => void {
  const startedAt = new Date().toISOString();
  const noticedTimes = new Map<string, string>();
  return useChatStore.subscribe(({ threads, openChannelId }) => {
    for (const thread of threads) {
      const channelId = thread.channel_id;
      if (thread.last_message_at <= (noticedTimes.get(channelId) ?? startedAt)) continue;
      noticedTimes.set(channelId, thread.last_message_at);
      if (channelId === openChannelId || getUnreadCount(thread, userId) === 0) continue;
      showToast({
        tone: "info",
        message: i18n.t("chat:newMessage", { title: getThreadTitle(thread, userId) }),
        description: getThreadPreview(thread),
        onPress: () => appNavigation.navigate("Chat", { channelId }),
      });
    }
  });
}
