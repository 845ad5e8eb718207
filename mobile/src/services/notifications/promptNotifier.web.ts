import type { PromptNotifier } from "./promptNotifierTypes";

/** A browser detects stops only while the page is visible, where the next-stop card shows the prompt. */
export const promptNotifier: PromptNotifier | null = null;
