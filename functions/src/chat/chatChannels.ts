import { canUseSupportChat, canUseTransportChat, getSupportUserId } from "@tallyway/domain/access/chatAccess";
import type { ChatMessage, ChatThread } from "@tallyway/domain/model/chat";
import type { UserProfile } from "@tallyway/domain/model/users";
import type { CollectionReference, Timestamp } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { findDocument, getTypedCollection, requireDocument } from "../store/collections";

export type StoredMessage = Omit<ChatMessage, "sent_at"> & {
  sent_at: Timestamp;
  /** Set together with the thread's counts, which makes counting idempotent. */
  is_counted?: true;
};

export type Channel = Pick<
  ChatThread,
  "channel_id" | "transport_id" | "carrier_id" | "principal_id" | "title"
>;

export function getMessageCollection(
  context: ServerContext,
  channelId: string,
): CollectionReference<StoredMessage> {
  return getTypedCollection(context, `chats/${channelId}/messages`);
}

/** Returns null when the channel's transport or user does not exist. */
export async function findChannel(context: ServerContext, channelId: string): Promise<Channel | null> {
  const ownerId = getSupportUserId(channelId);
  if (ownerId !== null) {
    const owner = await findDocument(context, "users", ownerId);
    if (!owner?.carrier_id) return null;
    const { carrier_id, display_name: title } = owner;
    return { channel_id: channelId, transport_id: null, carrier_id, principal_id: null, title };
  }
  const transport = await findDocument(context, "transports", channelId);
  if (!transport) return null;
  const { carrier_id, principal_id, reference: title } = transport;
  return { channel_id: channelId, transport_id: channelId, carrier_id, principal_id, title };
}

export async function canUseChannel(
  context: ServerContext,
  user: UserProfile,
  channelId: string,
): Promise<boolean> {
  const ownerId = getSupportUserId(channelId);
  if (ownerId !== null) {
    const owner = await findDocument(context, "users", ownerId);
    return owner !== undefined && canUseSupportChat(user, owner);
  }
  const transport = await findDocument(context, "transports", channelId);
  if (!transport) return false;
  const principal = await requireDocument(context, "principals", transport.principal_id);
  return canUseTransportChat(user, transport, principal.licence_flags);
}
