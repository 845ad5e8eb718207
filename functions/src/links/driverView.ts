import { findStop, type ConversationState } from "@tallyway/domain/conversation/conversationState";
import { getPrompt } from "@tallyway/domain/conversation/getPrompt";
import { predictPrompts, type PromptTree } from "@tallyway/domain/conversation/predictPrompts";
import { createText } from "@tallyway/domain/conversation/texts";
import type { Language } from "@tallyway/domain/model/languages";
import type { ServerContext } from "../context";
import { findDocument } from "../store/collections";
import { buildConversationState, getConversation, readChatReplies } from "./conversations";
import { getAccessVersion, type LinkAccess } from "./linkStore";
import { readStopLines, readStops } from "./readStops";
import { createTranslator, type Translate } from "./translations";
import type { ChatEntry, ConversationView, PromptView } from "./views";

/** A prediction reads all lines of the transport for every view. */
const MAX_PREDICTION_LINE_COUNT = 200;

export async function readConversationVersion(context: ServerContext, access: LinkAccess): Promise<unknown> {
  const chat = await findDocument(context, "chats", access.transport.id);
  return [getAccessVersion(access), chat?.message_count];
}

async function readEntries(
  context: ServerContext,
  { link, flags }: LinkAccess,
  translate: Translate,
): Promise<ChatEntry[]> {
  // A link can be forwarded, so it does not open what was written before it existed.
  const chatReplies = flags.chat ? await readChatReplies(context, link, link.created_at) : [];
  const chatGroups = chatReplies.map(
    ({ id, sent_at, text, author_name, remote_key }): [string, ChatEntry[]] => [
      sent_at,
      [{ author: "staff", text, caption: author_name, photoPath: remote_key ? `photos/${id}` : undefined }],
    ],
  );
  const turnGroups = getConversation(link).turns.map((turn): [string, ChatEntry[]] => [
    turn.received_at,
    [
      { author: "assistant", text: translate(turn.question) },
      { author: "driver", text: translate(turn.answer) },
      ...turn.replies.map((reply): ChatEntry => ({ author: "assistant", text: translate(reply) })),
    ],
  ]);
  return [...turnGroups, ...chatGroups]
    .sort(([leftTime], [rightTime]) => leftTime.localeCompare(rightTime))
    .flatMap(([, entries]) => entries);
}

async function readPrompt(context: ServerContext, state: ConversationState): Promise<PromptTree> {
  const { step } = state.dialog;
  const lineCount = state.stops.flatMap((stop) => stop.line_ids).length;
  if (state.transport.is_open && lineCount <= MAX_PREDICTION_LINE_COUNT) {
    const lines = await Promise.all(state.stops.map((stop) => readStopLines(context, stop)));
    return predictPrompts({ ...state, lines: lines.flat() });
  }
  const countedStop = "quantities" in step ? findStop(state, step.quantities.stop_id) : undefined;
  return getPrompt({ ...state, lines: countedStop ? await readStopLines(context, countedStop) : [] });
}

function translatePrompt(
  { question, details, choices, expects }: PromptTree,
  translate: Translate,
): PromptView {
  return {
    question: translate(question),
    details: details.map(translate),
    choices: choices.map(({ label, action, next }) => ({
      label: translate(label),
      action,
      next: next && translatePrompt(next, translate),
    })),
    expects,
  };
}

export async function readConversationView(
  context: ServerContext,
  access: LinkAccess,
  language: Language,
): Promise<ConversationView> {
  const { link, transport, flags } = access;
  const translate = createTranslator(language);
  const [stops, entries] = await Promise.all([
    readStops(context, transport.id),
    readEntries(context, access, translate),
  ]);
  const state = buildConversationState(
    link,
    { transport, stops, lines: [] },
    flags,
    context.getNow(),
    language,
  );
  return {
    reference: transport.reference,
    progress: translate(
      createText("detail.progress", { finished: transport.finished_stop_count, total: stops.length }),
    ),
    entries,
    ...translatePrompt(await readPrompt(context, state), translate),
    canSendPhotos: flags.photos,
  };
}
