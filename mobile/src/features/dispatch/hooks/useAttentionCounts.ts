import { useEffect } from "react";
import useSWR from "swr";
import { useDebouncedCallback } from "use-debounce";
import { MAX_ATTENTION_COUNT } from "../api/attentionQueries";
import { countTransports, watchTransports } from "../api/transportQueries";
import {
  buildAttentionQuery,
  buildLatestChangeQuery,
  STORED_ATTENTION_KINDS,
  type StaffScope,
  type StoredAttentionKind,
} from "../boardQuery";
import { useStaffScope } from "./useStaffScope";

const REFRESH_INTERVAL_MS = 60_000;
/** Lets the changed row render before the requests start. */
const CHANGE_DEBOUNCE_MS = 1000;
const MAX_CHANGE_DELAY_MS = 2000;

type AttentionCounts = Partial<Record<StoredAttentionKind, number>>;

async function loadAttentionCounts(scope: StaffScope): Promise<AttentionCounts> {
  const now = new Date().toISOString();
  const entries = STORED_ATTENTION_KINDS.map(
    async (kind) =>
      [kind, await countTransports(buildAttentionQuery(scope, kind, now), MAX_ATTENTION_COUNT)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

/** Aggregates have no listener, so the counts reload when any of the carrier's transports changes, and each minute. */
export function useAttentionCounts(isEnabled: boolean): {
  counts: AttentionCounts | undefined;
  hasFailed: boolean;
} {
  const scope = useStaffScope();
  const { data, error, mutate } = useSWR<AttentionCounts, unknown>(
    isEnabled ? ["attentionCounts", scope] : null,
    () => loadAttentionCounts(scope),
    { refreshInterval: REFRESH_INTERVAL_MS, keepPreviousData: true },
  );
  const reloadCounts = useDebouncedCallback(() => void mutate(), CHANGE_DEBOUNCE_MS, {
    maxWait: MAX_CHANGE_DELAY_MS,
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    let snapshotCount = 0;
    return watchTransports(buildLatestChangeQuery(scope), 1, ({ status, isFromCache }) => {
      // The first snapshot from the server is the state that the initial load counts.
      if (status === "ready" && !isFromCache && snapshotCount++ > 0) reloadCounts();
    });
  }, [isEnabled, reloadCounts, scope]);

  return { counts: data, hasFailed: error !== undefined };
}
