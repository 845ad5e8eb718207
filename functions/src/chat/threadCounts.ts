import type { ChatThread } from "@tallyway/domain/model/chat";
import type { UserProfile } from "@tallyway/domain/model/users";
import type { ServerContext } from "../context";
import { getCollection, getSnapshots } from "../store/collections";
import { retryOnConflict } from "../store/retryOnConflict";
import { findChannel, getMessageCollection, type Channel, type StoredMessage } from "./chatChannels";

type Reader = Pick<UserProfile, "id" | "role">;

const EMPTY_THREAD: Omit<ChatThread, keyof Channel> = {
  message_count: 0,
  read_counts: {},
  last_message_at: new Date(0).toISOString(),
  last_message_text: "",
  last_author_name: "",
  is_unread_by_dispatch: false,
};

export function isUnreadBy(message: StoredMessage, userId: string): boolean {
  return message.user_id !== userId && !message.readBy.includes(userId);
}

function isLatestMessage(thread: ChatThread, message: StoredMessage): boolean {
  return message.sent_at.toDate().toISOString() >= thread.last_message_at;
}

function countRead(thread: ChatThread, message: StoredMessage, reader: Reader): ChatThread {
  const isReadByDispatch = reader.role === "dispatcher" && isLatestMessage(thread, message);
  return {
    ...thread,
    read_counts: { ...thread.read_counts, [reader.id]: (thread.read_counts[reader.id] ?? 0) + 1 },
    is_unread_by_dispatch: thread.is_unread_by_dispatch && !isReadByDispatch,
  };
}

function countMessage(thread: ChatThread, message: StoredMessage): ChatThread {
  const preview = isLatestMessage(thread, message) && {
    last_message_at: message.sent_at.toDate().toISOString(),
    last_message_text: message.text,
    last_author_name: message.author_name,
    is_unread_by_dispatch: true,
  };
  const author = { id: message.user_id, role: message.author_role };
  return countRead({ ...thread, ...preview, message_count: thread.message_count + 1 }, message, author);
}

/**
 * Adds those of `messageIds` to the thread that it does not include yet, and marks them as read by `reader`.
 * Safe to repeat, in any order: a reader can get here before the message's own trigger.
 */
export async function updateThreadCounts(
  context: ServerContext,
  channelId: string,
  messageIds: readonly string[],
  reader?: Reader,
): Promise<void> {
  const channel = await findChannel(context, channelId);
  if (!channel) return;
  const threadReference = getCollection(context, "chats").doc(channelId);
  const messageReferences = messageIds.map((id) => getMessageCollection(context, channelId).doc(id));

  await retryOnConflict(async () => {
    // Every change of a message also changes its thread, so the thread, read first, guards both.
    const threadSnapshot = await threadReference.get();
    const storedThread = { ...EMPTY_THREAD, ...threadSnapshot.data(), ...channel };
    const batch = context.firestore.batch();
    let thread = storedThread;
    for (const snapshot of await getSnapshots(context, messageReferences)) {
      const message = snapshot.data();
      if (!message) continue;
      const isNewlyRead = reader !== undefined && isUnreadBy(message, reader.id);
      if (message.is_counted && !isNewlyRead) continue;
      if (!message.is_counted) thread = countMessage(thread, message);
      if (isNewlyRead) thread = countRead(thread, message, reader);
      batch.update(snapshot.ref, {
        is_counted: true,
        ...(isNewlyRead && { readBy: [...message.readBy, reader.id] }),
      });
    }
    if (thread === storedThread) return;
    const lastUpdateTime = threadSnapshot.updateTime;
    if (lastUpdateTime) batch.update(threadReference, thread, { lastUpdateTime });
    else batch.create(threadReference, thread);
    await batch.commit();
  });
}
