import { randomBytes } from "node:crypto";
import { getLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import type { LinkKind, LinkSummary } from "@tallyway/domain/callables/links";
import type { Choice, Dialog } from "@tallyway/domain/conversation/conversationState";
import type { Text } from "@tallyway/domain/conversation/texts";
import { LIMITS } from "@tallyway/domain/limits";
import { FEATURES, type LicenceFlags } from "@tallyway/domain/model/companies";
import type { Transport } from "@tallyway/domain/model/transports";
import { addSeconds } from "@tallyway/domain/positions/time";
import type { CollectionReference, Timestamp } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getCollection, getTypedCollection, requireDocument } from "../store/collections";
import { hashKey } from "../store/hashKey";

export const LINK_FUNCTION_NAME = "link";
const TOKEN_BYTES = 16;

export interface Turn {
  received_at: string;
  sent_at: string;
  question: Text;
  answer: Text;
  replies: Text[];
}

export interface Conversation {
  dialog: Dialog;
  /** The most recent turns, oldest first. */
  turns: Turn[];
  /** What the gateway received last: its numbered choices and the time of the newest chat message. */
  numbered_choices: Choice[];
  chat_delivered_until: string;
}

/** Stored at `accessLinks/{hash of the token}` and closed to clients. */
export type AccessLink = Omit<LinkSummary, "expires_at"> & {
  transport_id: string;
  expires_at: Timestamp;
  revoked_at: string | null;
  /** Null until a driver link's first message. */
  conversation: Conversation | null;
  /** True while the conversation holds a description or photos that the dispatchers do not have. */
  has_unsent_draft?: boolean;
};

export interface LinkAccess {
  link: AccessLink;
  transport: Transport;
  flags: LicenceFlags;
  /** Changes with every write to the transport, its stops, its lines or the link's conversation. */
  updateTime: Timestamp | undefined;
}

/** Returns a value that changes with the transport and its flags. */
export function getAccessVersion({ updateTime, flags }: LinkAccess): unknown {
  return [updateTime, FEATURES.map((feature) => flags[feature])];
}

export function getLinkCollection(context: ServerContext): CollectionReference<AccessLink> {
  return getTypedCollection(context, "accessLinks");
}

/** Hexadecimal, because messengers cut a trailing `-` or `_` off a URL. */
export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString("hex");
}

/** 160 bits of the SHA-256, which keeps the ids that include it within `LIMITS.maxIdLength`. */
export function getLinkId(token: string): string {
  return hashKey(token).slice(0, 40);
}

export function buildLinkUrl(context: ServerContext, kind: LinkKind, token: string): string {
  return `${context.config.functionsBaseUrl}/${LINK_FUNCTION_NAME}/${kind}/${token}`;
}

export function isLinkWithdrawn(link: AccessLink, now: string): boolean {
  return link.revoked_at !== null || link.expires_at.toMillis() <= Date.parse(now);
}

/** A driver link also ends with its assignment, and once its closed transport takes no more incidents. */
export function isLinkValid(
  { link, transport, flags }: Omit<LinkAccess, "updateTime">,
  now: string,
): boolean {
  if (isLinkWithdrawn(link, now)) return false;
  if (link.kind === "tracking")
    return flags.tracking && (link.stop_id === null || transport.stop_ids.includes(link.stop_id));
  const endsAt = addSeconds(transport.closed_at ?? now, LIMITS.incidentHoursAfterCompletion * 3600);
  return transport.driver_id === getLinkDriverId(link) && now <= endsAt;
}

/** Returns null for a token that is unknown, of another kind, revoked or expired. Callers check `isLinkValid`. */
export async function findLinkAccess(
  context: ServerContext,
  kind: LinkKind,
  token: string,
): Promise<LinkAccess | null> {
  const link = (await getLinkCollection(context).doc(getLinkId(token)).get()).data();
  if (link?.kind !== kind || isLinkWithdrawn(link, context.getNow())) return null;
  const snapshot = await getCollection(context, "transports").doc(link.transport_id).get();
  const transport = snapshot.data();
  if (!transport) return null;
  const principal = await requireDocument(context, "principals", transport.principal_id);
  return { link, transport, flags: principal.licence_flags, updateTime: snapshot.updateTime };
}
