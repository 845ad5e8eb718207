import type { FailedReport } from "@tallyway/domain/model/failedReports";
import type { LatestPosition } from "@tallyway/domain/model/positions";
import { SHARDS } from "@tallyway/domain/model/shards";
import type { Transport } from "@tallyway/domain/model/transports";
import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { combineWatches } from "../../../services/firebase/combineWatches";
import { watchQuery, type WatchListener } from "../../../services/firebase/watch";

/** Firestore's limit on the values of an `in` condition. */
const MAX_IN_VALUE_COUNT = 30;

/** Attention counts stop here and are shown as "99+". */
export const MAX_ATTENTION_COUNT = 100;

export function watchOpenFailedReports(
  carrierId: string | null,
  listener: WatchListener<FailedReport[]>,
): () => void {
  return watchQuery<FailedReport>(
    (firestore) =>
      query(
        collection(firestore, "failedReports"),
        where("carrier_id", "==", carrierId),
        where("status", "==", "open"),
        limit(MAX_ATTENTION_COUNT),
      ),
    listener,
  );
}

export function watchTransportFailedReports(
  carrierId: string | null,
  transportId: string,
  listener: WatchListener<FailedReport[]>,
): () => void {
  return watchQuery<FailedReport>(
    (firestore) =>
      query(
        collection(firestore, "failedReports"),
        where("carrier_id", "==", carrierId),
        where("transport_id", "==", transportId),
      ),
    listener,
  );
}

export function watchPositionsBefore(
  carrierId: string | null,
  recordedBefore: string,
  listener: WatchListener<LatestPosition[]>,
): () => void {
  return watchQuery<LatestPosition>(
    (firestore) =>
      query(
        collection(firestore, "latestPositions"),
        where("carrier_id", "==", carrierId),
        where("shard", "in", SHARDS),
        where("recorded_at", "<", recordedBefore),
        orderBy("recorded_at", "desc"),
        limit(MAX_ATTENTION_COUNT),
      ),
    listener,
  );
}

/** Watches those of `transportIds` that are in progress. `transportIds` must not be empty. */
export function watchRunningTransportsById(
  carrierId: string | null,
  transportIds: readonly string[],
  listener: WatchListener<Transport[]>,
): () => void {
  const idGroups = Array.from({ length: Math.ceil(transportIds.length / MAX_IN_VALUE_COUNT) }, (_, index) =>
    transportIds.slice(index * MAX_IN_VALUE_COUNT, (index + 1) * MAX_IN_VALUE_COUNT),
  );
  return combineWatches<string[], Transport[]>(
    idGroups,
    (ids, groupListener) =>
      watchQuery(
        (firestore) =>
          query(
            collection(firestore, "transports"),
            where("carrier_id", "==", carrierId),
            where("status", "==", "in_progress"),
            where("id", "in", ids),
          ),
        groupListener,
      ),
    (state) => listener(state.status === "ready" ? { ...state, data: state.data.flat() } : state),
  );
}
