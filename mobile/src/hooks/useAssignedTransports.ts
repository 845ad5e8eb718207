import type { TransportBundle } from "@tallyway/domain/model/transports";
import { useCallback, useState } from "react";
import { refreshTransports } from "../services/sync/startSync";
import { useIsOnline } from "../store/networkStore";
import { useSyncStore } from "../store/syncStore";

interface AssignedTransports {
  /** `unavailable`: nothing is cached and the server has not answered. */
  status: "loading" | "ready" | "unavailable";
  bundles: TransportBundle[];
  refreshList: () => Promise<void>;
  isRefreshing: boolean;
}

/** The user's open and recently closed transports, with their queued reports applied. */
export function useAssignedTransports(): AssignedTransports {
  const isOnline = useIsOnline();
  const bundles = useSyncStore((state) => state.assignedBundles);
  const status = useSyncStore(({ isLoaded, listStatus, hasLoadedList, assignedBundles }) => {
    if (assignedBundles.length > 0 || hasLoadedList) return "ready";
    return !isLoaded || (listStatus === "loading" && isOnline) ? "loading" : "unavailable";
  });
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshList = useCallback(() => {
    setIsRefreshing(true);
    return refreshTransports().finally(() => setIsRefreshing(false));
  }, []);
  return { status, bundles, refreshList, isRefreshing };
}
