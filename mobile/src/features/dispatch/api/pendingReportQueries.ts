import type { Incident, Proof, Report, TransportEvent } from "@tallyway/domain/model/reports";
import type { Stop } from "@tallyway/domain/model/stops";
import { groupReportDocuments } from "@tallyway/domain/reports/pendingReports";
import { collection, query, where } from "firebase/firestore";
import { subscribeToFirestore, watchQuery, type WatchListener } from "../../../services/firebase/watch";
import { watchConsistently } from "../../../services/firebase/watchConsistently";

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
          events: query(
            collection(firestore, "events"),
            where("carrier_id", "==", carrierId),
            where("received_at", "==", null),
          ),
          incidents: query(
            collection(firestore, "incidents"),
            where("carrier_id", "==", carrierId),
            where("received_at", "==", null),
          ),
          proofs: query(
            collection(firestore, "proofs"),
            where("carrier_id", "==", carrierId),
            where("received_at", "==", null),
          ),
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
