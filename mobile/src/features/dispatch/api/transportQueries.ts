import type { Transport } from "@tallyway/domain/model/transports";
import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
  type Query,
} from "firebase/firestore";
import { getDependencies } from "../../../dependencies";
import { watchQuery, type WatchListener } from "../../../services/firebase/watch";
import type { TransportQuery } from "../boardQuery";

const ID_PAGE_SIZE = 500;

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

/** Returns the ids of the matches in the board's order, at most `maxCount`. Rejects when offline. */
export async function loadTransportIds(
  transportQuery: TransportQuery,
  maxCount = Infinity,
): Promise<string[]> {
  const firestoreQuery = await loadFirestoreQuery(transportQuery);
  const ids: string[] = [];
  let pageQuery = firestoreQuery;
  while (ids.length < maxCount) {
    const pageSize = Math.min(ID_PAGE_SIZE, maxCount - ids.length);
    const { docs: documents } = await getDocsFromServer(query(pageQuery, limit(pageSize)));
    ids.push(...documents.map((document) => document.id));
    if (documents.length < pageSize) break;
    pageQuery = query(firestoreQuery, startAfter(documents.at(-1)));
  }
  return ids;
}
