import { getLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import { IDLE_DIALOG, type ConversationState } from "@tallyway/domain/conversation/conversationState";
import type { ChatMessage } from "@tallyway/domain/model/chat";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Language } from "@tallyway/domain/model/languages";
import type { TransportState } from "@tallyway/domain/model/transports";
import { getMessageCollection } from "../chat/chatChannels";
import type { ServerContext } from "../context";
import { type AccessLink, type Conversation } from "./linkStore";
import { getVocabulary } from "./translations";

const MAX_CHAT_MESSAGE_COUNT = 40;

export function getConversation(link: AccessLink): Conversation {
  const emptyConversation = { dialog: IDLE_DIALOG, turns: [], numbered_choices: [] };
  return link.conversation ?? { ...emptyConversation, chat_delivered_until: link.created_at };
}

export function buildConversationState(
  link: AccessLink,
  state: TransportState,
  flags: LicenceFlags,
  now: string,
  language: Language,
): ConversationState {
  return {
    ...state,
    flags,
    now,
    dialog: getConversation(link).dialog,
    driverId: getLinkDriverId(link),
    vocabulary: getVocabulary(language),
    numberedChoices: null,
  };
}

/** Returns what others wrote in the transport's chat after `sinceTime`, oldest first. */
export async function readChatReplies(
  context: ServerContext,
  link: AccessLink,
  sinceTime: string,
): Promise<ChatMessage[]> {
  const { docs } = await getMessageCollection(context, link.transport_id)
    .orderBy("sent_at", "desc")
    .limit(MAX_CHAT_MESSAGE_COUNT)
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .map((message) => ({ ...message, sent_at: message.sent_at.toDate().toISOString() }))
    .filter(({ sent_at, user_id }) => sent_at > sinceTime && user_id !== getLinkDriverId(link))
    .reverse();
}
