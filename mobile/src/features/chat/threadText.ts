import { getSupportChannelId } from "@tallyway/domain/access/chatAccess";
import type { ChatThread } from "@tallyway/domain/model/chat";
import { i18n } from "../../i18n/i18n";

export function getThreadTitle(thread: ChatThread, userId: string): string {
  return thread.channel_id === getSupportChannelId(userId) ? i18n.t("chat:dispatch") : thread.title;
}

export function getThreadPreview({ last_author_name: name, last_message_text: text }: ChatThread): string {
  return text ? i18n.t("chat:preview.text", { name, text }) : i18n.t("chat:preview.photo", { name });
}
