import type { Transport } from "@tallyway/domain/model/transports";
import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from "firebase/firestore";
import { getDependencies } from "../../../dependencies";
import { watchQuery, type WatchListener } from "../../../services/firebase/watch";
import type { TransportQuery } from "../boardQuery";

function buildFirestoreQuery(firestore: Firestore, { conditions, order }: TransportQuery): Query {
  return query(
    collection(firestore, "transports"),
    ...conditions.map((condition) => where(...condition)),
    orderBy(...order),
  );
}

export async function loadFirestoreQuery(transportQuery: TransportQuery): Promise<Query> {
  return buildFirestoreQuery(await getDependencies().firebase.loadFirestore(), transportQuery);
}

/** Skips cached results until the server has answered: they hold only what other listeners have loaded. */
export function watchTransports(
  transportQuery: TransportQuery,
  rowLimit: number,
  listener: WatchListener<Transport[]>,
): () => void {
  let hasServerResult = false;
  return watchQuery<Transport>(
    (firestore) => query(buildFirestoreQuery(firestore, transportQuery), limit(rowLimit)),
    (state) => {
      hasServerResult ||= state.status === "ready" && !state.isFromCache;
      if (hasServerResult || state.status !== "ready") listener(state);
    },
  );
}

/** Counts on the server. With a `maxCount` of up to 1,000 it costs one read. */
export async function countTransports(transportQuery: TransportQuery, maxCount?: number): Promise<number> {
  const firestoreQuery = await loadFirestoreQuery(transportQuery);
  const snapshot = await getCountFromServer(
    maxCount ? query(firestoreQuery, limit(maxCount)) : firestoreQuery,
  );
  return snapshot.data().count;
}

/**
 * Returns the matches in the board's order, at most `maxCount`. Rejects when offline.
 * It is one query, because paging would skip or repeat a transport that is rescheduled between two pages.
 */
export async function loadTransports(transportQuery: TransportQuery, maxCount: number): Promise<Transport[]> {
  const snapshot = await getDocsFromServer(query(await loadFirestoreQuery(transportQuery), limit(maxCount)));
  return snapshot.docs.map((document) => document.data() as Transport);
}
