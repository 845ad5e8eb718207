import type { MessageContent } from "@tallyway/domain/conversation/messages";
import type { PromptView } from "../../src/links/views";

function findNextPrompt({ choices }: PromptView, content: MessageContent): PromptView | undefined {
  if (content.kind === "photo") return choices.find(({ action }) => action.type === "capture_photo")?.next;
  if (content.kind !== "choice") return undefined;
  return choices.find(({ action }) => JSON.stringify(action) === JSON.stringify(content.action))?.next;
}

/** Returns the prompt that is open after `pendingContents`, or null when only the server can tell. */
export function findOpenPrompt(prompt: PromptView, pendingContents: MessageContent[]): PromptView | null {
  const [content, ...laterContents] = pendingContents;
  if (!content) return prompt;
  // A queued text replaces an open confirmation, after which "Yes" would confirm something else.
  const isConfirming = prompt.choices.some(({ action }) => action.type === "confirm");
  const keepsPrompt = !isConfirming && ["text", "photo"].includes(content.kind);
  const nextPrompt = findNextPrompt(prompt, content) ?? (keepsPrompt ? prompt : null);
  return nextPrompt && findOpenPrompt(nextPrompt, laterContents);
}
