import type { Choice, Prompt } from "./conversationState";
import type { Action } from "./messages";
import { createText, type Text } from "./texts";

export function createChoice(labelKey: string, action: Action): Choice {
  return { label: createText(labelKey), action };
}

export const BACK_CHOICE = createChoice("choice.back", { type: "back" });

/** Omits the `choices` that are false and the `details` that are null or empty. */
export function createPrompt(
  expects: Prompt["expects"],
  question: Text,
  choices: (Choice | false)[],
  details: (Text | null)[] = [],
): Prompt {
  return {
    expects,
    question,
    choices: choices.filter((choice) => choice !== false),
    details: details.flatMap((detail) => detail || []),
  };
}

/** True for the actions that need the camera, the position or the touch screen, and therefore the page. */
export function isCaptureAction(action: Action): boolean {
  return action.type.startsWith("capture_");
}

/** Returns the choices that a text channel offers by number. */
export function listNumberedChoices({ expects, choices }: Prompt): Choice[] {
  return expects === "number" ? [] : choices.filter(({ action }) => !isCaptureAction(action));
}
