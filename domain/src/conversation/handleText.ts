import { LIMITS } from "../limits";
import { isCaptureAction } from "./choices";
import {
  keepDialog,
  requestConfirmation,
  type Choice,
  type ConversationResult,
  type ConversationState,
  type Prompt,
} from "./conversationState";
import { canReportDelay, getDelayedArrival } from "./delayFlow";
import { getIdlePrompt, getPrompt } from "./getPrompt";
import { appendDescription, canReportIncident } from "./incidentFlow";
import type { Action } from "./messages";
import { findIntent, parseDelayMinutes, type Intent } from "./parseText";
import { enterQuantity } from "./quantityFlow";
import { forwardText, runAction } from "./runAction";
import { createText, describeValue } from "./texts";

const ACTION_TYPE_BY_INTENT: Partial<Record<Intent, Action["type"]>> = {
  accept: "accept",
  arrived: "arrive",
  done: "start_handover",
};

/** Returns the action of "yes", "no" or "back" within a step. Its question is already a confirmation. */
function findStepAnswer({ dialog }: ConversationState, prompt: Prompt, intent?: Intent): Action | undefined {
  if (dialog.step.name === "idle" && !dialog.confirmation) return undefined;
  if (intent === "back") return { type: "back" };
  if (prompt.expects !== "affirmation") return undefined;
  const [firstAction, ...otherActions] = prompt.choices.map((choice) => choice.action);
  if (intent === "yes") return firstAction;
  return intent === "no" ? otherActions.find((action) => !isCaptureAction(action)) : undefined;
}

/** Returns the action of a keyword that only opens a further question. */
function findShortcut(state: ConversationState, intent?: Intent): Action | undefined {
  if (intent === "late" && canReportDelay(state)) return { type: "open", step: "delay" };
  if (intent === "problem" && canReportIncident(state)) return { type: "open", step: "problem" };
  if (intent === "reject" && state.transport.status === "requested") return { type: "open", step: "reject" };
  return undefined;
}

function findProgressChoice(state: ConversationState, intent?: Intent): Choice | undefined {
  const { expects, choices } = getIdlePrompt(state);
  if (intent === "yes") return expects === "affirmation" ? choices[0] : undefined;
  return choices.find(({ action }) => intent && action.type === ACTION_TYPE_BY_INTENT[intent]);
}

interface TypedAnswer {
  text: string;
  sentAt: string;
  intent: Intent | undefined;
}

function confirmChoice(state: ConversationState, answer: TypedAnswer, choice: Choice): ConversationResult {
  return requestConfirmation(state, {
    question: createText("ask.confirm", { answer: choice.label }),
    action: choice.action,
    typed_text: answer.text,
    occurred_at: answer.sentAt,
  });
}

/** Returns null unless `answer` selects one of the prompt's choices by number or keyword. */
function answerPrompt(state: ConversationState, answer: TypedAnswer): ConversationResult | null {
  const { numberedChoices, dialog } = state;
  const prompt = getPrompt(state);
  if (prompt.expects !== "number" && /^\d+[.)]?$/.test(answer.text)) {
    const choice = (numberedChoices ?? prompt.choices)[Number.parseInt(answer.text, 10) - 1];
    if (!choice) return null;
    // In a text channel a number is the quick reply itself. On the page it is free text.
    return numberedChoices || dialog.confirmation
      ? runAction(state, choice.action, answer.sentAt)
      : confirmChoice(state, answer, choice);
  }
  const action = findStepAnswer(state, prompt, answer.intent);
  return action ? runAction(state, action, answer.sentAt) : null;
}

function interpretFreeText(state: ConversationState, answer: TypedAnswer): ConversationResult {
  const { step } = state.dialog;
  const { text, sentAt, intent } = answer;
  if (step.name === "quantity") return enterQuantity(state, step, text);
  if (step.name === "incident") return appendDescription(state, step.incident, text);
  // Acting on a keyword here would discard the entered quantities.
  if ("quantities" in step) return forwardText(state, text);
  if (step.name === "reject") {
    if (text.length > LIMITS.maxNoteLength)
      return keepDialog(state, createText("notice.invalidLength", { min: 1, max: LIMITS.maxNoteLength }));
    const label = describeValue(createText("choice.reject"), text);
    return confirmChoice(state, answer, { label, action: { type: "reject" } });
  }

  const progressChoice = findProgressChoice(state, intent);
  const shortcut = intent === "done" ? progressChoice?.action : findShortcut(state, intent);
  if (shortcut) return runAction(state, shortcut, sentAt);
  if (progressChoice) return confirmChoice(state, answer, progressChoice);

  const minutes = canReportDelay(state) && parseDelayMinutes(text, state.vocabulary, step.name === "delay");
  if (!minutes) return forwardText(state, text);
  const time = getDelayedArrival(state, minutes, sentAt);
  const label = createText("choice.late", { duration: { minutes }, time });
  return confirmChoice(state, answer, { label, action: { type: "delay", minutes } });
}

/** Answers that were queued offline arrive in a row. A text whose confirmation `result` replaces goes to the chat. */
export function forwardUnconfirmedText(
  state: ConversationState,
  result: ConversationResult,
): ConversationResult {
  const { confirmation } = state.dialog;
  if (!confirmation?.typed_text || !state.flags.chat || result.dialog.confirmation === confirmation)
    return result;
  const post = { text: confirmation.typed_text, remote_key: null };
  return { ...result, chatPosts: [post, ...(result.chatPosts ?? [])] };
}

export function handleText(state: ConversationState, text: string, sentAt: string): ConversationResult {
  const answer = { text, sentAt, intent: findIntent(text, state.vocabulary) };
  if (text === "" || answer.intent === "repeat") return keepDialog(state);
  return answerPrompt(state, answer) ?? forwardUnconfirmedText(state, interpretFreeText(state, answer));
}
