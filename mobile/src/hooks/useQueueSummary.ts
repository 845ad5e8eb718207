import { useShallow } from "zustand/react/shallow";
import { useIsOnline } from "../store/networkStore";
import { useSyncStore } from "../store/syncStore";

interface QueueSummary {
  /** Reports that the server does not have yet, or whose files it does not have. */
  queuedCount: number;
  failedCount: number;
  isSending: boolean;
}

export function useQueueSummary(): QueueSummary {
  return useSyncStore(
    useShallow(({ queuedCount, failedCount, sendingIds }) => ({
      queuedCount,
      failedCount,
      isSending: sendingIds.size > 0,
    })),
  );
}

/** A report that is sent at once shows no banner, which would shift the layout during a tap. */
export function useIsSyncBannerVisible(): boolean {
  const isOnline = useIsOnline();
  return useSyncStore(({ isDelayed, failedCount }) => isDelayed || failedCount > 0) || !isOnline;
}
