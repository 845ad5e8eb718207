import { useCallback, useState } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener, WatchState } from "../../../services/firebase/watch";
import { watchMessages, type StoredMessage } from "../api";

const PAGE_SIZE = 30;

interface Messages {
  status: WatchState<StoredMessage[]>["status"];
  /** Newest first. */
  messages: StoredMessage[];
  isServerUnreachable: boolean;
  loadOlderMessages: () => void;
  retryLoading: () => void;
}

export function useMessages(channelId: string): Messages {
  const [messageLimit, setMessageLimit] = useState(PAGE_SIZE);
  const subscribe = useCallback(
    (listener: WatchListener<StoredMessage[]>) => watchMessages(channelId, messageLimit, listener),
    [channelId, messageLimit],
  );
  const { status, data, isFromCache, retryLoading } = useSubscription(subscribe);
  // The previous result stays on screen while a larger one loads.
  const [messages, setMessages] = useState<StoredMessage[]>([]);
  if (data && data !== messages) setMessages(data);

  return {
    status,
    messages,
    isServerUnreachable: isFromCache,
    retryLoading,
    loadOlderMessages: () => {
      // Doubling keeps the total number of document reads linear in the messages shown.
      if (data?.length === messageLimit && !isFromCache) setMessageLimit(messageLimit * 2);
    },
  };
}
