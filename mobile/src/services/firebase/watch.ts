import {
  onSnapshot,
  type DocumentReference,
  type Firestore,
  type Query,
  type Unsubscribe,
} from "firebase/firestore";
import { getDependencies } from "../../dependencies";
import { createQueryReader } from "./createQueryReader";
import { getErrorCode } from "./serverError";

/** `unavailable` ends by itself when the server answers. After `denied` or `error` the listener has ended. */
export type WatchState<Data> =
  | { status: "ready"; data: Data; isFromCache: boolean }
  | { status: "loading" | "unavailable" | "denied" | "error"; data: undefined; isFromCache: boolean };

export type WatchListener<Data> = (state: WatchState<Data>) => void;

type SnapshotHandler<Data> = (data: Data, isEmpty: boolean, isFromCache: boolean) => void;

const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };

/** Calls `subscribe` once the SDK has loaded, unless the returned function was called before. */
export function subscribeToFirestore(
  subscribe: (firestore: Firestore) => Unsubscribe,
  handleError: (error: unknown) => void,
): Unsubscribe {
  let unsubscribe: Unsubscribe | undefined;
  let isStopped = false;
  getDependencies()
    .firebase.loadFirestore()
    .then((firestore) => {
      if (!isStopped) unsubscribe = subscribe(firestore);
    })
    .catch((error: unknown) => {
      if (!isStopped) handleError(error);
    });
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}

function watchSnapshots<Data>(
  listener: WatchListener<Data>,
  subscribe: (
    firestore: Firestore,
    handleSnapshot: SnapshotHandler<Data>,
    handleError: (error: unknown) => void,
  ) => Unsubscribe,
): Unsubscribe {
  let hasServerResult = false;

  const handleSnapshot: SnapshotHandler<Data> = (data, isEmpty, isFromCache) => {
    hasServerResult ||= !isFromCache;
    // Offline, the SDK answers from its empty memory cache, which says nothing about the server.
    if (isEmpty && !hasServerResult) listener({ status: "unavailable", data: undefined, isFromCache });
    else listener({ status: "ready", data, isFromCache });
  };
  const handleError = (error: unknown): void => {
    const status = getErrorCode(error) === "permission-denied" ? "denied" : "error";
    listener({ status, data: undefined, isFromCache: false });
  };
  return subscribeToFirestore((firestore) => subscribe(firestore, handleSnapshot, handleError), handleError);
}

export function watchQuery<Item>(
  buildQuery: (firestore: Firestore) => Query,
  listener: WatchListener<Item[]>,
): Unsubscribe {
  const readQuery = createQueryReader<Item>();
  return watchSnapshots(listener, (firestore, handleSnapshot, handleError) =>
    onSnapshot(
      buildQuery(firestore),
      SNAPSHOT_OPTIONS,
      (snapshot) => handleSnapshot(readQuery(snapshot), snapshot.empty, snapshot.metadata.fromCache),
      handleError,
    ),
  );
}

/** `data` is null when the server says that the document does not exist. */
export function watchDocument<Item>(
  buildReference: (firestore: Firestore) => DocumentReference,
  listener: WatchListener<Item | null>,
): Unsubscribe {
  return watchSnapshots(listener, (firestore, handleSnapshot, handleError) =>
    onSnapshot(
      buildReference(firestore),
      SNAPSHOT_OPTIONS,
      (snapshot) =>
        handleSnapshot(
          (snapshot.data() as Item | undefined) ?? null,
          !snapshot.exists(),
          snapshot.metadata.fromCache,
        ),
      handleError,
    ),
  );
}
