import type { Transport } from "@tallyway/domain/model/transports";
import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { watchQuery, type WatchListener } from "../../services/firebase/watch";

export const MAX_RESULT_COUNT = 20;

type Listener = WatchListener<Transport[]>;

export function watchTransportsByReference(
  principalId: string,
  referenceKey: string,
  listener: Listener,
): () => void {
  return watchQuery<Transport>(
    (firestore) =>
      query(
        collection(firestore, "transports"),
        where("principal_id", "==", principalId),
        where("reference_key", "==", referenceKey),
        orderBy("scheduled_at", "desc"),
        limit(MAX_RESULT_COUNT),
      ),
    listener,
  );
}

/** Matches the start of a transport's reference or of one of its customer references. */
export function watchTransportsByPrefix(
  principalId: string,
  prefixKey: string,
  listener: Listener,
): () => void {
  return watchQuery<Transport>(
    (firestore) =>
      query(
        collection(firestore, "transports"),
        where("principal_id", "==", principalId),
        where("search_keys", "array-contains", prefixKey),
        orderBy("scheduled_at", "desc"),
        limit(MAX_RESULT_COUNT),
      ),
    listener,
  );
}

export function watchRunningTransports(principalId: string, listener: Listener): () => void {
  return watchQuery<Transport>(
    (firestore) =>
      query(
        collection(firestore, "transports"),
        where("principal_id", "==", principalId),
        where("status", "==", "in_progress"),
        orderBy("scheduled_at", "desc"),
        limit(MAX_RESULT_COUNT),
      ),
    listener,
  );
}
