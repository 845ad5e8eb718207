import {
  onSnapshot,
  onSnapshotsInSync,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Query,
  type SnapshotMetadata,
  type Unsubscribe,
} from "firebase/firestore";
import { createQueryReader } from "./createQueryReader";

const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };

/** After `denied` or `error` the listeners have ended; `unavailable` ends by itself. */
export type SnapshotResult<Data> =
  { status: "ready"; data: Data } | { status: "unavailable" | "denied" | "error" };

export type ReadItems<Name> = <Item>(name: Name) => Item[];

/**
 * Reports `sources` together, as the server held them at one instant. One commit reaches their listeners
 * one after another, so the result is taken only when all are in sync and none is answered from the SDK's cache.
 */
export function watchConsistently<Name extends string, Data>(
  firestore: Firestore,
  sources: Record<Name, Query | DocumentReference>,
  buildData: (readItems: ReadItems<Name>) => Data,
  listener: (result: SnapshotResult<Data>) => void,
): Unsubscribe {
  const entries = Object.entries<Query | DocumentReference>(sources);
  const results = new Map<string, { items: unknown[]; metadata: SnapshotMetadata }>();
  let hasChanged = false;

  const stopListeners = (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());
  const handleError = (error: FirestoreError): void => {
    stopListeners();
    listener({ status: error.code === "permission-denied" ? "denied" : "error" });
  };
  const storeResult = (name: string, items: unknown[], metadata: SnapshotMetadata): void => {
    results.set(name, { items, metadata });
    hasChanged = true;
  };
  const readItems = <Item>(name: Name): Item[] => (results.get(name)?.items ?? []) as Item[];
  const watchSource = (name: string, source: Query | DocumentReference): Unsubscribe => {
    const readQuery = createQueryReader();
    return source.type === "document"
      ? onSnapshot(
          source,
          SNAPSHOT_OPTIONS,
          (snapshot) => storeResult(name, snapshot.exists() ? [snapshot.data()] : [], snapshot.metadata),
          handleError,
        )
      : onSnapshot(
          source,
          SNAPSHOT_OPTIONS,
          (snapshot) => storeResult(name, readQuery(snapshot), snapshot.metadata),
          handleError,
        );
  };

  const unsubscribers = [
    ...entries.map(([name, source]) => watchSource(name, source)),
    onSnapshotsInSync(firestore, () => {
      if (!hasChanged || results.size < entries.length) return;
      hasChanged = false;
      const isFromCache = [...results.values()].some(({ metadata }) => metadata.fromCache);
      listener(isFromCache ? { status: "unavailable" } : { status: "ready", data: buildData(readItems) });
    }),
  ];
  return stopListeners;
}
