import type { ChatThread } from "@tallyway/domain/model/chat";
import type { FailedReport } from "@tallyway/domain/model/failedReports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { listDueAttentionItems } from "@tallyway/domain/transports/attention";
import { useCallback } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { useChatThreads } from "../../../store/chatStore";
import { useProfile } from "../../../store/sessionStore";
import { watchPendingUsers } from "../../team/api";
import { watchOpenFailedReports } from "../api/attentionQueries";
import type { AttentionTopic } from "../boardFilters";
import { useAttentionCounts } from "./useAttentionCounts";
import { useStalePositions, type StalePosition } from "./useStalePositions";

export interface Attention {
  /** Undefined until the first counts arrive. */
  counts: Partial<Record<AttentionTopic, number>> | undefined;
  hasFailed: boolean;
  stalePositions: StalePosition[];
  pendingUsers: UserProfile[];
  unreadChats: ChatThread[];
  /** One failed report for each refused scan. These have no transport that could list them. */
  failedScans: FailedReport[];
}

function useCarrierDocuments<T>(
  watchDocuments: (carrierId: string | null, listener: WatchListener<T[]>) => () => void,
  isEnabled: boolean,
): T[] {
  const carrierId = useProfile().carrier_id;
  const subscribe = useCallback(
    (listener: WatchListener<T[]>) => watchDocuments(carrierId, listener),
    [carrierId, watchDocuments],
  );
  return useSubscription(isEnabled ? subscribe : null).data ?? [];
}

/** Everything that needs a dispatcher's attention. It reads nothing until `isEnabled`. */
export function useAttention(now: string, isEnabled: boolean): Attention {
  const { counts, hasFailed } = useAttentionCounts(isEnabled);
  const stalePositions = useStalePositions(now, isEnabled);
  const pendingUsers = useCarrierDocuments(watchPendingUsers, isEnabled);
  const unreadChats = useChatThreads().filter((thread) => thread.is_unread_by_dispatch);
  const scanReports = useCarrierDocuments(watchOpenFailedReports, isEnabled).filter(
    ({ scan }) => scan !== null,
  );
  const failedScans = [...new Map(scanReports.map((report) => [report.transport_id, report])).values()];
  const staleCount = stalePositions.filter(({ transport, recordedAt }) =>
    listDueAttentionItems(transport, now, recordedAt).some((item) => item.kind === "position_stale"),
  ).length;

  return {
    counts: counts && {
      ...counts,
      failed_reports: (counts.failed_reports ?? 0) + failedScans.length,
      position_stale: staleCount,
      unread_chats: unreadChats.length,
      pending_users: pendingUsers.length,
    },
    hasFailed,
    stalePositions,
    pendingUsers,
    unreadChats,
    failedScans,
  };
}
