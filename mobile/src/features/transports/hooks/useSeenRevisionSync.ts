import { markTransportSeenCallable } from "@tallyway/domain/callables/transports";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { useEffect, useRef } from "react";
import { useNow } from "../../../components/useNow";
import { callServer } from "../../../services/firebase/callServer";
import { useIsOnline } from "../../../store/networkStore";
import { removeSeenRevisions, useSeenRevisions } from "../seenRevisionStore";

const RETRY_INTERVAL_MS = 30_000;

/** Sends locally opened revisions until `bundles` confirm them. `bundles` is null while it is loading. */
export function useSeenRevisionSync(userId: string, bundles: readonly TransportBundle[] | null): void {
  const seenRevisions = useSeenRevisions(userId);
  const isOnline = useIsOnline();
  const retryTime = useNow(RETRY_INTERVAL_MS);
  const sentKeys = useRef(new Set<string>());

  useEffect(() => {
    if (!bundles || !isOnline) return;
    const confirmedIds: string[] = [];
    for (const [transportId, revision] of Object.entries(seenRevisions)) {
      const transport = bundles.find((bundle) => bundle.transport.id === transportId)?.transport;
      const key = `${transportId}:${revision}`;
      if (transport && transport.seen_revision >= revision) confirmedIds.push(transportId);
      else if (transport && !sentKeys.current.has(key)) {
        sentKeys.current.add(key);
        callServer(markTransportSeenCallable, { transport_id: transportId, revision }).catch(() =>
          sentKeys.current.delete(key),
        );
      }
    }
    if (confirmedIds.length > 0) removeSeenRevisions(userId, confirmedIds);
  }, [userId, bundles, seenRevisions, isOnline, retryTime]);
}
