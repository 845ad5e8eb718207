import type { ChatThread } from "../model/chat";
import type { LicenceFlags } from "../model/companies";
import type { Transport } from "../model/transports";
import { canViewTransport, isCarrierDispatcher, isCarrierMember, type Viewer } from "./visibility";

const SUPPORT_CHANNEL_PREFIX = "support_";

export function getSupportChannelId(userId: string): string {
  return SUPPORT_CHANNEL_PREFIX + userId;
}

/** Returns null when `channelId` is a transport id. */
export function getSupportUserId(channelId: string): string | null {
  if (!channelId.startsWith(SUPPORT_CHANNEL_PREFIX)) return null;
  return channelId.slice(SUPPORT_CHANNEL_PREFIX.length) || null;
}

export function canUseTransportChat(viewer: Viewer, transport: Transport, flags: LicenceFlags): boolean {
  return flags.chat && canViewTransport(viewer, transport, flags);
}

/** `owner` is the user whose id the support channel carries. */
export function canUseSupportChat(viewer: Viewer, owner: Pick<Viewer, "id" | "carrier_id">): boolean {
  if (owner.carrier_id === null) return false;
  return viewer.id === owner.id
    ? isCarrierMember(viewer, owner.carrier_id)
    : isCarrierDispatcher(viewer, owner.carrier_id);
}

export function getUnreadCount(thread: ChatThread, userId: string): number {
  return thread.message_count - (thread.read_counts[userId] ?? 0);
}
