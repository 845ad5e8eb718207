import type { Transport } from "@tallyway/domain/model/transports";
import { dequal } from "dequal";
import { useCallback, useMemo, useState } from "react";
import { useDebounce } from "use-debounce";
import { useSubscription } from "../../../hooks/useSubscription";
import { combineWatches } from "../../../services/firebase/combineWatches";
import type { WatchListener } from "../../../services/firebase/watch";
import { watchTransports } from "../api/transportQueries";
import type { TransportQuery } from "../boardQuery";
import { joinResults, type Page } from "../joinResults";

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
  retryLoading: () => void;
}

interface ListState {
  key: string;
  queries: TransportQuery[];
  limit: number;
  /** Shown until the listeners answer. */
  previousPage?: Page<Transport>;
}

/**
 * Watches the first rows of each of `transportQueries` with one listener, so that no row falls between two pages.
 * `loadMore` doubles the limit, which keeps the total reads proportional to the rows shown.
 * While `listKey` stays the same, changed queries keep the limit and the previous rows.
 */
export function usePagedTransports(listKey: string, transportQueries: TransportQuery[]): PagedTransports {
  const initialList = { key: listKey, queries: transportQueries, limit: FIRST_PAGE_SIZE };
  const [list, setList] = useState<ListState>(initialList);
  const { queries, limit } = list;
  const subscribe = useCallback(
    (listener: WatchListener<Transport[][]>) =>
      combineWatches(
        queries,
        (query, queryListener) => watchTransports(query, limit, queryListener),
        listener,
      ),
    [queries, limit],
  );
  const { data, status, isFromCache, retryLoading } = useSubscription(subscribe);
  const currentPage = useMemo(
    () => (data || queries.length === 0 ? joinResults(data ?? [], limit) : undefined),
    [data, limit, queries],
  );
  const page =
    currentPage ?? (status === "loading" || status === "unavailable" ? list.previousPage : undefined);
  const [isDisconnected] = useDebounce(isFromCache && page !== undefined, DISCONNECT_DEBOUNCE_MS);

  if (list.key !== listKey) setList(initialList);
  else if (!dequal(queries, transportQueries))
    setList({ ...list, queries: transportQueries, previousPage: page });

  const isLoadingMore = page !== undefined && page.limit < limit;
  const hasMore = page !== undefined && page.hasMore && !isLoadingMore;
  return {
    status: page ? "ready" : status === "loading" ? "loading" : "failed",
    transports: page?.items ?? NO_TRANSPORTS,
    isDisconnected,
    hasMore,
    isLoadingMore,
    loadMore: () => {
      if (hasMore) setList({ ...list, limit: limit * 2, previousPage: page });
    },
    retryLoading,
  };
}
