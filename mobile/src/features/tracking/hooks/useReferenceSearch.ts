import type { Transport } from "@tallyway/domain/model/transports";
import { normalizeReference } from "@tallyway/domain/transports/searchKeys";
import { useCallback } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import { watchTransportsByPrefix, watchTransportsByReference } from "../api";
import { getSearchResult, type SearchResult } from "../searchResult";

export function useReferenceSearch(
  principalId: string,
  reference: string,
): { result: SearchResult; retryLoading: () => void } {
  const key = normalizeReference(reference);
  const exact = useSubscription<Transport[]>(
    useCallback((listener) => watchTransportsByReference(principalId, key, listener), [principalId, key]),
  );
  const prefixed = useSubscription<Transport[]>(
    useCallback((listener) => watchTransportsByPrefix(principalId, key, listener), [principalId, key]),
  );
  return {
    result: getSearchResult(key, exact, prefixed),
    retryLoading: () => {
      exact.retryLoading();
      prefixed.retryLoading();
    },
  };
}
