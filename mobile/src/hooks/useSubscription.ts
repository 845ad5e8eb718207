import { useCallback, useEffect, useMemo, useState } from "react";
import type { WatchListener, WatchState } from "../services/firebase/watch";

type Subscribe<Data> = (listener: WatchListener<Data>) => () => void;

const LOADING_STATE = { status: "loading", data: undefined, isFromCache: false } as const;

/** Subscribes again whenever `subscribe` changes, so memoize it. With null the status stays `loading`. */
export function useSubscription<Data>(
  subscribe: Subscribe<Data> | null,
): WatchState<Data> & { retryLoading: () => void } {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ subscribe: Subscribe<Data>; state: WatchState<Data> } | null>(null);

  useEffect(() => subscribe?.((state) => setResult({ subscribe, state })), [subscribe, attemptCount]);

  const retryLoading = useCallback(() => {
    setResult(null);
    setAttemptCount((count) => count + 1);
  }, []);
  const state = result?.subscribe === subscribe ? result.state : LOADING_STATE;
  return useMemo(() => ({ ...state, retryLoading }), [state, retryLoading]);
}
