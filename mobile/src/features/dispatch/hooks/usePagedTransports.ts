import type { Transport } from "@tallyway/domain/model/transports";
import { dequal } from "dequal";
import { useCallback, useState } from "react";
import { useDebounce } from "use-debounce";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { watchTransports } from "../api/transportQueries";
import type { TransportQuery } from "../boardQuery";

const FIRST_PAGE_SIZE = 25;
/** The SDK also reports `fromCache` for a moment while it resolves a changed result. */
const DISCONNECT_DEBOUNCE_MS = 3000;
const NO_TRANSPORTS: Transport[] = [];

export interface PagedTransports {
  status: "loading" | "ready" | "failed";
  transports: Transport[];
  /** The rows are no longer live. */
  isDisconnected: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  retry: () => void;
}

/**
 * Watches the first rows of `transportQuery` with one listener, so that no row falls between two pages.
 * `loadMore` doubles its limit, which keeps the total reads proportional to the rows shown.
 * While `listKey` stays the same, a changed query keeps the limit and shows the previous rows until it answers.
 */
export function usePagedTransports(listKey: string, transportQuery: TransportQuery | null): PagedTransports {
  const [list, setList] = useState<{
    key: string;
    query: TransportQuery | null;
    limit: number;
    rows?: Transport[];
  }>({
    key: listKey,
    query: transportQuery,
    limit: FIRST_PAGE_SIZE,
  });
  const { query, limit } = list;
  const subscribe = useCallback(
    (listener: WatchListener<Transport[]>) =>
      query ? watchTransports(query, limit, listener) : () => undefined,
    [query, limit],
  );
  const { data, status, isFromCache, retry } = useSubscription(subscribe);
  const [isDisconnected] = useDebounce(isFromCache && data !== undefined, DISCONNECT_DEBOUNCE_MS);
  const isLoading = query !== null && status === "loading";
  const rows = query === null ? NO_TRANSPORTS : isLoading ? list.rows : data;

  if (list.key !== listKey) setList({ key: listKey, query: transportQuery, limit: FIRST_PAGE_SIZE });
  else if (!dequal(query, transportQuery)) setList({ ...list, query: transportQuery, rows });

  const hasMore = rows?.length === limit;
  return {
    status: rows ? "ready" : isLoading ? "loading" : "failed",
    transports: rows ?? NO_TRANSPORTS,
    isDisconnected,
    hasMore,
    isLoadingMore: isLoading && rows?.length === limit / 2,
    loadMore: () => {
      if (hasMore) setList({ ...list, limit: limit * 2, rows });
    },
    retry,
  };
}
