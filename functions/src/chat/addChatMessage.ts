import { chatMessageSchema, type ChatMessage } from "@tallyway/domain/model/chat";
import { Timestamp } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { createIfMissing } from "../store/createIfMissing";
import { getMessageCollection } from "./chatChannels";
import { updateThreadCounts } from "./threadCounts";

type NewMessage = Pick<ChatMessage, "user_id" | "author_name" | "author_role" | "text"> &
  Partial<Pick<ChatMessage, "id" | "remote_key">>;

/**
 * Stores and counts a message whose author has no Firestore client, and returns its id. A repeat with the same
 * `id` adds nothing. The caller has checked the author's access and the `chat` flag.
 */
export async function addChatMessage(
  context: ServerContext,
  channelId: string,
  { id = context.createId(), remote_key = null, ...fields }: NewMessage,
): Promise<string> {
  const message = chatMessageSchema.parse({
    ...fields,
    id,
    remote_key,
    sent_at: context.getNow(),
    readBy: [],
  });
  await createIfMissing(getMessageCollection(context, channelId).doc(id), {
    ...message,
    sent_at: Timestamp.fromDate(new Date(message.sent_at)),
  });
  await updateThreadCounts(context, channelId, [id]);
  return id;
}
