import { markMessagesReadCallable } from "@tallyway/domain/callables/chat";
import type { ChatMessage } from "@tallyway/domain/model/chat";
import type { UserProfile } from "@tallyway/domain/model/users";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  type Timestamp,
  type Unsubscribe,
} from "firebase/firestore";
import { getDependencies } from "../../dependencies";
import { callServer } from "../../services/firebase/callServer";
import { getErrorCode } from "../../services/firebase/serverError";
import { watchDocument, watchQuery, type WatchListener } from "../../services/firebase/watch";
import { getMediaStore } from "../../services/media/mediaAccess";
import { runRequest } from "../../services/queue/runRequest";
import { SYSTEM_CLOCK } from "../../services/sync/clock";

export type StoredMessage = Omit<ChatMessage, "sent_at"> & { sent_at: Timestamp };

/** Watches the newest `messageLimit` messages, newest first. */
export function watchMessages(
  channelId: string,
  messageLimit: number,
  listener: WatchListener<StoredMessage[]>,
): Unsubscribe {
  return watchQuery(
    (firestore) =>
      query(
        collection(firestore, "chats", channelId, "messages"),
        orderBy("sent_at", "desc"),
        limit(messageLimit),
      ),
    listener,
  );
}

export function watchUser(userId: string, listener: WatchListener<UserProfile | null>): Unsubscribe {
  return watchDocument((firestore) => doc(firestore, "users", userId), listener);
}

export function markMessagesRead(channelId: string): Promise<void> {
  return callServer(markMessagesReadCallable, { channel_id: channelId });
}

/** Rejects when the server is unreachable. A repeat with the same `id` stores one message. */
export async function sendMessage(
  channelId: string,
  author: UserProfile,
  { id, text, photo }: { id: string; text: string; photo: ReportFile | null },
): Promise<void> {
  const firestore = await getDependencies().firebase.loadFirestore();
  const reference = doc(firestore, "chats", channelId, "messages", id);
  const message = {
    id,
    user_id: author.id,
    author_name: author.display_name,
    author_role: author.role,
    text: text.trim(),
    remote_key: photo && (await getMediaStore().put(photo.local_uri, photo.mime)),
    sent_at: serverTimestamp(),
    readBy: [],
  };
  await runRequest({ clock: SYSTEM_CLOCK }, async () => {
    try {
      // Unlike setDoc, a transaction fails instead of staying pending.
      await runTransaction(firestore, async (transaction) => void transaction.set(reference, message), {
        maxAttempts: 1,
      });
    } catch (error) {
      // Messages are create-only, so a denial can mean that an earlier attempt arrived.
      const isStored =
        getErrorCode(error) === "permission-denied" && (await getDocFromServer(reference)).exists();
      if (!isStored) throw error;
    }
  });
}
