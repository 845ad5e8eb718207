import { getLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import { listNumberedChoices } from "@tallyway/domain/conversation/choices";
import {
  type ChatPost,
  type ConversationResult,
  type ConversationState,
  type Prompt,
} from "@tallyway/domain/conversation/conversationState";
import { buildUnsentDraft } from "@tallyway/domain/conversation/drafts";
import { getPrompt } from "@tallyway/domain/conversation/getPrompt";
import { handleMessage } from "@tallyway/domain/conversation/handleMessage";
import type { Message, MessageContent } from "@tallyway/domain/conversation/messages";
import { createText, describeValue, type Text } from "@tallyway/domain/conversation/texts";
import type { Language } from "@tallyway/domain/model/languages";
import { getUnseenChange } from "@tallyway/domain/transports/transportGroups";
import type { Timestamp } from "firebase-admin/firestore";
import { addChatMessage } from "../chat/addChatMessage";
import type { ServerContext } from "../context";
import { getTypedCollection } from "../store/collections";
import { hashKey } from "../store/hashKey";
import { changeTransport } from "../transports/changeTransport";
import type { TransportChange } from "../transports/TransportChange";
import { buildConversationState, getConversation, readChatReplies } from "./conversations";
import {
  getLinkCollection,
  isLinkValid,
  isLinkWithdrawn,
  type AccessLink,
  type Conversation,
} from "./linkStore";
import { fileUnsentDraft, storeLinkReport } from "./storeLinkReport";

const MAX_TURN_COUNT = 40;

export interface IncomingMessage {
  /** Chosen by the sender. A repeated `id` returns the first result and records nothing. */
  id: string;
  channel: "link" | "gateway";
  language: Language;
  message: Message;
}

/** Stored at `linkReceipts/{hash of link, channel and message id}` and closed to clients. */
export type Receipt = {
  replies: Text[];
  /** Stored for the gateway only; the page always loads the current prompt. */
  prompt: Prompt | null;
  chat_posts: ChatPost[];
  is_file_declined: boolean;
  expires_at: Timestamp;
};

/** A signature that was requested before a reassignment is the one message that its link may still deliver. */
export function isAwaitedSignature(link: AccessLink, content: MessageContent): boolean {
  const { step } = getConversation(link).dialog;
  return (
    content.kind === "signature" && step.name === "signature" && step.quantities.stop_id === content.stop_id
  );
}

function describeAnswer(message: Message): Text {
  if (message.kind === "text") return message.text;
  if (message.kind === "choice") return message.label;
  const label = createText(`driverPage.${message.kind}`);
  return message.kind === "signature" ? describeValue(label, message.signer_name) : label;
}

/** Only the steps around quantities read lines, of which a transport can have thousands. */
function needsLines({ dialog }: Pick<Conversation, "dialog">): boolean {
  return "quantities" in dialog.step;
}

/** Any answer confirms the assignment. Only the request lists every stop, so a later change stays unseen. */
function markAssignmentSeen(change: TransportChange): void {
  const { transport } = change.state;
  const unseenChange = getUnseenChange(transport);
  if (unseenChange === "assigned" || (unseenChange && transport.status === "requested"))
    change.updateTransport({ seen_revision: transport.revision });
}

async function runEngine(
  change: TransportChange,
  link: AccessLink,
  { channel, language, message }: IncomingMessage,
): Promise<{ result: ConversationResult; question: Text; prompt: Prompt }> {
  const conversation = getConversation(link);
  const getState = (dialog = conversation.dialog): ConversationState => ({
    ...buildConversationState(link, change.state, change.principal.licence_flags, change.now, language),
    dialog,
    numberedChoices: channel === "gateway" ? conversation.numbered_choices : null,
  });
  // The engine is pure, so a first run without lines tells whether the message leads to such a step.
  if (needsLines(conversation) || needsLines(handleMessage(getState(), message))) await change.loadLines();
  const { question } = getPrompt(getState());
  const result = handleMessage(getState(), message);
  if (result.report) await storeLinkReport(change, link, channel, result.report);
  if (result.unsentDraft)
    await fileUnsentDraft(change, link, result.unsentDraft, message.sent_at, "feature_not_licensed");
  return { result, question, prompt: getPrompt(getState(result.dialog)) };
}

async function applyMessage(
  change: TransportChange,
  link: AccessLink,
  incoming: IncomingMessage,
): Promise<{ conversation: Conversation; receipt: Receipt }> {
  const stored = getConversation(link);
  const earliestTime = stored.turns.at(-1)?.sent_at ?? link.created_at;
  const sent_at = incoming.message.sent_at < earliestTime ? earliestTime : incoming.message.sent_at;
  const message = { ...incoming.message, sent_at };
  markAssignmentSeen(change);
  const { result, question, prompt } = await runEngine(change, link, { ...incoming, message });

  const { dialog, replies } = result;
  const turn = { received_at: change.now, sent_at, question, answer: describeAnswer(message), replies };
  const isTurn = turn.answer !== "" && !(message.file && result.isFileDeclined);
  const conversation = {
    ...stored,
    dialog,
    turns: [...stored.turns, ...(isTurn ? [turn] : [])].slice(-MAX_TURN_COUNT),
  };
  const receipt: Receipt = {
    replies,
    prompt: null,
    chat_posts: result.chatPosts ?? [],
    is_file_declined: Boolean(message.file && result.isFileDeclined),
    expires_at: link.expires_at,
  };
  if (incoming.channel === "link") return { conversation, receipt };

  const chatReplies = change.principal.licence_flags.chat
    ? await readChatReplies(change.context, link, stored.chat_delivered_until)
    : [];
  const chatTexts = chatReplies.map(({ author_name, text }) =>
    describeValue(author_name, text || createText("driverPage.photo")),
  );
  return {
    conversation: {
      ...conversation,
      numbered_choices: listNumberedChoices(prompt),
      chat_delivered_until: chatReplies.at(-1)?.sent_at ?? stored.chat_delivered_until,
    },
    receipt: { ...receipt, prompt, replies: [...replies, ...chatTexts] },
  };
}

/**
 * Runs one message through the engine. Its report, the conversation and its receipt are one commit.
 * Returns null when the link is no longer valid.
 */
export async function processMessage(
  context: ServerContext,
  { id: linkId, transport_id: transportId, driver_name: driverName }: AccessLink,
  incoming: IncomingMessage,
): Promise<Receipt | null> {
  const linkReference = getLinkCollection(context).doc(linkId);
  const receiptId = hashKey(linkId, incoming.channel, incoming.id);
  const receiptReference = getTypedCollection<Receipt>(context, "linkReceipts").doc(receiptId);

  const receipt = await changeTransport(context, transportId, async (change) => {
    // Every write to these two also writes the transport, so its precondition guards them.
    const [linkSnapshot, receiptSnapshot] = await Promise.all([linkReference.get(), receiptReference.get()]);
    const link = linkSnapshot.data();
    if (!link || isLinkWithdrawn(link, change.now)) return null;
    const access = { link, transport: change.state.transport, flags: change.principal.licence_flags };
    if (!isLinkValid(access, change.now) && !isAwaitedSignature(link, incoming.message)) return null;
    const storedReceipt = receiptSnapshot.data();
    if (storedReceipt) return storedReceipt;

    const applied = await applyMessage(change, link, incoming);
    const hasUnsentDraft = buildUnsentDraft(applied.conversation.dialog.step) !== undefined;
    change.batch.update(
      linkReference,
      "conversation",
      applied.conversation,
      "has_unsent_draft",
      hasUnsentDraft,
    );
    change.batch.create(receiptReference, applied.receipt);
    return applied.receipt;
  });

  // Also on a repeat, which completes a request that failed after its commit.
  for (const [index, post] of receipt?.chat_posts.entries() ?? []) {
    await addChatMessage(context, transportId, {
      ...post,
      id: `${receiptId}_${index}`,
      user_id: getLinkDriverId({ id: linkId }),
      author_name: driverName ?? "",
      author_role: "driver",
    });
  }
  return receipt;
}
