import type { LocalNotifier } from "./localNotifierTypes";

/** A browser detects stops only while the page is visible, where the next-stop card shows the prompt. */
export const localNotifier: LocalNotifier | null = null;
