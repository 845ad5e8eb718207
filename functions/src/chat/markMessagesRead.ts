import type { UserProfile } from "@tallyway/domain/model/users";
import type { Query } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getMessageCollection, type StoredMessage } from "./chatChannels";
import { isUnreadBy, updateThreadCounts } from "./threadCounts";

const PAGE_SIZE = 25;

/** Marks the whole channel as read by `reader`, whose access the caller has checked. */
export async function markMessagesRead(
  context: ServerContext,
  channelId: string,
  reader: Pick<UserProfile, "id" | "role">,
): Promise<void> {
  const newestPage = getMessageCollection(context, channelId).orderBy("sent_at", "desc").limit(PAGE_SIZE);
  // Older pages are marked first, so all messages before a read one are read too, even after an interruption.
  const markPages = async (page: Query<StoredMessage>): Promise<void> => {
    const { docs } = await page.get();
    const hasReadMessage = docs.some((message) => message.data().readBy.includes(reader.id));
    if (docs.length === PAGE_SIZE && !hasReadMessage) await markPages(newestPage.startAfter(docs.at(-1)));
    const unreadIds = docs.filter((message) => isUnreadBy(message.data(), reader.id)).map(({ id }) => id);
    if (unreadIds.length > 0) await updateThreadCounts(context, channelId, unreadIds.reverse(), reader);
  };
  await markPages(newestPage);
}
