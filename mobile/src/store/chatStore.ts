import { getUnreadCount } from "@tallyway/domain/access/chatAccess";
import type { ChatThread } from "@tallyway/domain/model/chat";
import { create } from "zustand";
import { useProfile } from "./sessionStore";

export const THREAD_PAGE_SIZE = 50;

interface ChatState {
  status: "loading" | "ready" | "unavailable";
  /** The threads that the user may open, newest first. */
  threads: ChatThread[];
  /** How many threads a dispatcher's or stakeholder's query requests. */
  threadLimit: number;
  hasOlderThreads: boolean;
  /** The channel on screen, whose new messages need no notice. */
  openChannelId: string | null;
}

export const useChatStore = create<ChatState>(() => ({
  status: "loading",
  threads: [],
  threadLimit: THREAD_PAGE_SIZE,
  hasOlderThreads: false,
  openChannelId: null,
}));

export function useChatThreads(): ChatThread[] {
  return useChatStore((state) => state.threads);
}

/** Without `channelId`, returns the total over all threads. */
export function useUnreadCount(channelId?: string): number {
  const userId = useProfile().id;
  return useChatStore(({ threads }) =>
    threads
      .filter((thread) => channelId === undefined || thread.channel_id === channelId)
      .reduce((total, thread) => total + getUnreadCount(thread, userId), 0),
  );
}
