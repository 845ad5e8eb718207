import type { Attachment, Incident, Proof, TransportEvent } from "@tallyway/domain/model/reports";
import type { Line, Stop } from "@tallyway/domain/model/stops";
import type { Transport, TransportBundle } from "@tallyway/domain/model/transports";
import {
  collection,
  doc,
  limit,
  onSnapshot,
  onSnapshotsInSync,
  orderBy,
  query,
  where,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type Query,
  type SnapshotMetadata,
  type Unsubscribe,
} from "firebase/firestore";

const CLOSED_TRANSPORT_COUNT = 20;
const SNAPSHOT_OPTIONS = { includeMetadataChanges: true };

/** After `denied` or `error` the listeners have ended; `unavailable` ends by itself. */
export type SnapshotResult<Data> =
  { status: "ready"; data: Data } | { status: "unavailable" | "denied" | "error" };

type ReadItems<Name> = <Item>(name: Name) => Item[];

/**
 * Reports `sources` together, as the server held them at one instant. One commit reaches their listeners
 * one after another, so the result is taken only when all are in sync and none is answered from the SDK's cache.
 */
function watchConsistently<Name extends string, Data>(
  firestore: Firestore,
  sources: Record<Name, Query | DocumentReference>,
  buildData: (readItems: ReadItems<Name>) => Data,
  listener: (result: SnapshotResult<Data>) => void,
): Unsubscribe {
  const entries = Object.entries<Query | DocumentReference>(sources);
  const results = new Map<string, { snapshots: DocumentSnapshot[]; metadata: SnapshotMetadata }>();
  let hasChanged = false;

  const stopListeners = (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());
  const handleError = (error: FirestoreError): void => {
    stopListeners();
    listener({ status: error.code === "permission-denied" ? "denied" : "error" });
  };
  const storeResult = (name: string, snapshots: DocumentSnapshot[], metadata: SnapshotMetadata): void => {
    results.set(name, { snapshots, metadata });
    hasChanged = true;
  };
  const readItems = <Item>(name: Name): Item[] =>
    (results.get(name)?.snapshots ?? []).flatMap((snapshot) => (snapshot.data() as Item | undefined) ?? []);

  const unsubscribers = [
    ...entries.map(([name, source]) =>
      source.type === "document"
        ? onSnapshot(
            source,
            SNAPSHOT_OPTIONS,
            (snapshot) => storeResult(name, [snapshot], snapshot.metadata),
            handleError,
          )
        : onSnapshot(
            source,
            SNAPSHOT_OPTIONS,
            ({ docs, metadata }) => storeResult(name, docs, metadata),
            handleError,
          ),
    ),
    onSnapshotsInSync(firestore, () => {
      if (!hasChanged || results.size < entries.length) return;
      hasChanged = false;
      const isFromCache = [...results.values()].some(({ metadata }) => metadata.fromCache);
      listener(isFromCache ? { status: "unavailable" } : { status: "ready", data: buildData(readItems) });
    }),
  ];
  return stopListeners;
}

/** Reports the open and the recently closed transports that are assigned to `driverId`. */
export function watchAssignedTransports(
  firestore: Firestore,
  carrierId: string,
  driverId: string,
  listener: (result: SnapshotResult<Transport[]>) => void,
): Unsubscribe {
  const sources = {
    open: query(
      collection(firestore, "transports"),
      where("carrier_id", "==", carrierId),
      where("driver_id", "==", driverId),
      where("is_open", "==", true),
    ),
    closed: query(
      collection(firestore, "transports"),
      where("carrier_id", "==", carrierId),
      where("driver_id", "==", driverId),
      where("is_open", "==", false),
      orderBy("closed_at", "desc"),
      limit(CLOSED_TRANSPORT_COUNT),
    ),
  };
  return watchConsistently(
    firestore,
    sources,
    (readItems) => [...readItems<Transport>("open"), ...readItems<Transport>("closed")],
    listener,
  );
}

/** `data` is null when the transport does not exist. */
export function watchBundle(
  firestore: Firestore,
  transportId: string,
  listener: (result: SnapshotResult<TransportBundle | null>) => void,
): Unsubscribe {
  const sources = {
    transport: doc(firestore, "transports", transportId),
    stops: collection(firestore, "transports", transportId, "stops"),
    lines: collection(firestore, "transports", transportId, "lines"),
    events: query(collection(firestore, "events"), where("transport_id", "==", transportId)),
    incidents: query(collection(firestore, "incidents"), where("transport_id", "==", transportId)),
    proofs: query(collection(firestore, "proofs"), where("transport_id", "==", transportId)),
    attachments: query(collection(firestore, "attachments"), where("transport_id", "==", transportId)),
  };
  const buildBundle = (readItems: ReadItems<keyof typeof sources>): TransportBundle | null => {
    const [transport] = readItems<Transport>("transport");
    if (!transport) return null;
    return {
      transport,
      stops: readItems<Stop>("stops").sort((left, right) => left.seq - right.seq),
      lines: readItems<Line>("lines").sort((left, right) => left.seq - right.seq),
      events: readItems<TransportEvent>("events"),
      incidents: readItems<Incident>("incidents"),
      proofs: readItems<Proof>("proofs"),
      attachments: readItems<Attachment>("attachments"),
    };
  };
  return watchConsistently(firestore, sources, buildBundle, listener);
}
