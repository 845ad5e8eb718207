import type { Attachment, Incident, Proof, TransportEvent } from "@tallyway/domain/model/reports";
import type { Line, Stop } from "@tallyway/domain/model/stops";
import type { Transport, TransportBundle } from "@tallyway/domain/model/transports";
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Unsubscribe,
} from "firebase/firestore";
import { watchConsistently, type ReadItems, type SnapshotResult } from "../firebase/watchConsistently";

const CLOSED_TRANSPORT_COUNT = 20;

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
      stops: [...readItems<Stop>("stops")].sort((left, right) => left.seq - right.seq),
      lines: [...readItems<Line>("lines")].sort((left, right) => left.seq - right.seq),
      events: readItems<TransportEvent>("events"),
      incidents: readItems<Incident>("incidents"),
      proofs: readItems<Proof>("proofs"),
      attachments: readItems<Attachment>("attachments"),
    };
  };
  return watchConsistently(firestore, sources, buildBundle, listener);
}
