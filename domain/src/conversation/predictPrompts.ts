import { dequal } from "dequal";
import type { ReportFile } from "../reports/reportInput";
import type { Choice, ConversationState, Prompt } from "./conversationState";
import { getPrompt } from "./getPrompt";
import { handleMessage } from "./handleMessage";
import type { Action, Message } from "./messages";
import { previewReport } from "./recordReport";

export interface PromptTree extends Prompt {
  /** `next` is the prompt that follows the choice, where it is predicted. */
  choices: (Choice & { next?: PromptTree })[];
}

/** None of these returns to an earlier step, so the tree is finite. */
const PREDICTED_ACTION_TYPES: Action["type"][] = [
  "accept",
  "arrive",
  "start_handover",
  "confirm_quantities",
  "finish_paper",
];
const PLACEHOLDER_PHOTO: ReportFile = { local_uri: "", mime: "image/jpeg", size_bytes: 0 };

function buildPredictedMessage({ dialog: { step }, now }: ConversationState, action: Action): Message | null {
  if (action.type === "capture_photo" && step.name === "paper" && step.quantities.documents.length === 0)
    return { kind: "photo", file: PLACEHOLDER_PHOTO, sent_at: now };
  const isPredicted =
    action.type === "open" ? action.step === "delay" : PREDICTED_ACTION_TYPES.includes(action.type);
  return isPredicted ? { kind: "choice", action, label: "", sent_at: now } : null;
}

function predictNextPrompt(state: ConversationState, action: Action): PromptTree | undefined {
  const message = buildPredictedMessage(state, action);
  if (!message) return undefined;
  const { dialog, report } = handleMessage(state, message);
  if (!report) return dequal(dialog, state.dialog) ? undefined : predictPrompts({ ...state, dialog });
  // A stop must not look finished while its handover is unsent, or the driver would close the page.
  const preview = report.input.kind === "event" ? previewReport(state, report) : null;
  return preview?.ok ? predictPrompts({ ...state, ...preview.state, dialog }) : undefined;
}

/** Returns the current prompt with those that lead from it to a stop's signature, for use without a connection. */
export function predictPrompts(state: ConversationState): PromptTree {
  const prompt = getPrompt(state);
  const choices = prompt.choices.map((choice) => ({
    ...choice,
    next: predictNextPrompt(state, choice.action),
  }));
  return { ...prompt, choices };
}
