import type { LatestPosition, PositionPing } from "@tallyway/domain/model/positions";
import type { Transport } from "@tallyway/domain/model/transports";
import { collection, doc, limit, orderBy, query, where } from "firebase/firestore";
import { watchDocument, watchQuery, type WatchListener } from "../../services/firebase/watch";

/** About 100 km of driving. */
const BREADCRUMB_PING_COUNT = 200;

/** A dispatcher's carrier or a stakeholder's principal. */
export interface FleetOwner {
  kind: "carrier" | "principal";
  id: string;
}

export function watchLatestPosition(
  transportId: string,
  driverId: string,
  listener: WatchListener<LatestPosition | null>,
): () => void {
  return watchDocument(
    (firestore) => doc(firestore, "latestPositions", `${transportId}_${driverId}`),
    listener,
  );
}

/** Newest first. */
export function watchRecentPings(transportId: string, listener: WatchListener<PositionPing[]>): () => void {
  return watchQuery(
    (firestore) =>
      query(
        collection(firestore, "positionPings"),
        where("transport_id", "==", transportId),
        orderBy("recorded_at", "desc"),
        limit(BREADCRUMB_PING_COUNT),
      ),
    listener,
  );
}

export function watchRunningTransports(owner: FleetOwner, listener: WatchListener<Transport[]>): () => void {
  return watchQuery(
    (firestore) =>
      owner.kind === "carrier"
        ? query(
            collection(firestore, "transports"),
            where("carrier_id", "==", owner.id),
            where("status", "==", "in_progress"),
          )
        : query(
            collection(firestore, "transports"),
            where("principal_id", "==", owner.id),
            where("status", "==", "in_progress"),
          ),
    listener,
  );
}

export function watchFleetPositions(
  owner: FleetOwner,
  listener: WatchListener<LatestPosition[]>,
): () => void {
  return watchQuery(
    (firestore) =>
      owner.kind === "carrier"
        ? query(collection(firestore, "latestPositions"), where("carrier_id", "==", owner.id))
        : query(collection(firestore, "latestPositions"), where("principal_id", "==", owner.id)),
    listener,
  );
}
