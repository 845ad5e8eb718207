import type { Incident, Proof, Report, TransportEvent } from "@tallyway/domain/model/reports";
import type { Stop } from "@tallyway/domain/model/stops";
import { groupReportDocuments } from "@tallyway/domain/reports/pendingReports";
import { collection, query, where, type Firestore, type Query } from "firebase/firestore";
import { subscribeToFirestore, watchQuery, type WatchListener } from "../../../services/firebase/watch";
import { watchConsistently } from "../../../services/firebase/watchConsistently";

function buildPendingQuery(
  firestore: Firestore,
  collectionName: "events" | "incidents" | "proofs",
  carrierId: string | null,
): Query {
  return query(
    collection(firestore, collectionName),
    where("carrier_id", "==", carrierId),
    where("received_at", "==", null),
  );
}

/** Watches the carrier's reports that are stored but not yet processed. Without a connection there are none. */
export function watchPendingReports(
  carrierId: string | null,
  listener: (reports: Report[]) => void,
): () => void {
  return subscribeToFirestore(
    (firestore) =>
      watchConsistently(
        firestore,
        {
          events: buildPendingQuery(firestore, "events", carrierId),
          incidents: buildPendingQuery(firestore, "incidents", carrierId),
          proofs: buildPendingQuery(firestore, "proofs", carrierId),
        },
        (readItems) =>
          groupReportDocuments({
            events: readItems<TransportEvent>("events"),
            incidents: readItems<Incident>("incidents"),
            proofs: readItems<Proof>("proofs"),
          }),
        (result) => listener(result.status === "ready" ? result.data : []),
      ),
    () => listener([]),
  );
}

export function watchStops(transportId: string, listener: WatchListener<Stop[]>): () => void {
  return watchQuery<Stop>((firestore) => collection(firestore, "transports", transportId, "stops"), listener);
}
