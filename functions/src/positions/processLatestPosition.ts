import { LIMITS } from "@tallyway/domain/limits";
import { positionFixSchema, type LatestPosition } from "@tallyway/domain/model/positions";
import type { Transport } from "@tallyway/domain/model/transports";
import {
  estimateArrivals,
  routeStopSchema,
  type RouteStop,
} from "@tallyway/domain/positions/estimateArrivals";
import { getEstimateUpdate, type EstimateUpdate } from "@tallyway/domain/positions/estimateUpdate";
import { advanceTripProgress, type TripProgress } from "@tallyway/domain/positions/tripProgress";
import { buildPayload } from "@tallyway/domain/webhooks/webhookPayloads";
import { Timestamp, type DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { findDocument, getCollection, getStopCollection, getTypedCollection } from "../store/collections";
import { retryOnConflict } from "../store/retryOnConflict";
import { changeTransport } from "../transports/changeTransport";

/** Stored at `tripProgress/{transport_id}_{user_id}` and closed to clients. */
type TripDocument = {
  transport_id: string;
  user_id: string;
  progress: TripProgress;
  /** A copy of the stops as of `transport_update_time`, so that a position costs no read per stop. */
  stops: RouteStop[];
  transport_update_time: Timestamp;
  expires_at: Timestamp;
};

function getTripId(position: LatestPosition): string {
  return `${position.transport_id}_${position.user_id}`;
}

function getTripReference(context: ServerContext, position: LatestPosition): DocumentReference<TripDocument> {
  return getTypedCollection<TripDocument>(context, "tripProgress").doc(getTripId(position));
}

function isDrivenBy(transport: Transport, userId: string): boolean {
  return transport.is_open && transport.driver_id === userId;
}

async function readRouteStops(context: ServerContext, transportId: string): Promise<RouteStop[]> {
  const { docs } = await getStopCollection(context, transportId).get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((left, right) => left.seq - right.seq)
    .map((stop) => routeStopSchema.parse(stop));
}

/** The retention period counts from the oldest position in `progress`, which is the start of its section. */
function getTripExpiry(progress: TripProgress, now: string): Timestamp {
  const oldestTime = Math.min(Date.parse(progress.section.start.recorded_at), Date.parse(now));
  return Timestamp.fromMillis(oldestTime + LIMITS.positionRetentionDays * 24 * 3600_000);
}

/** Adds `position` to the stored trip. Returns null when the trip already holds a newer position. */
function recordProgress(
  context: ServerContext,
  position: LatestPosition,
  transportUpdateTime: Timestamp,
): Promise<TripDocument | null> {
  return retryOnConflict(async () => {
    const snapshot = await getTripReference(context, position).get();
    const stored = snapshot.data();
    if (stored && stored.progress.position.recorded_at > position.recorded_at) return null;
    const progress = advanceTripProgress(stored?.progress ?? null, positionFixSchema.parse(position));
    const trip: TripDocument = {
      transport_id: position.transport_id,
      user_id: position.user_id,
      progress,
      stops: stored?.transport_update_time.isEqual(transportUpdateTime)
        ? stored.stops
        : await readRouteStops(context, position.transport_id),
      transport_update_time: transportUpdateTime,
      expires_at: getTripExpiry(progress, context.getNow()),
    };
    await (snapshot.updateTime
      ? snapshot.ref.update(trip, { lastUpdateTime: snapshot.updateTime })
      : snapshot.ref.create(trip));
    return trip;
  });
}

function computeUpdate(
  transport: Transport,
  stops: readonly RouteStop[],
  progress: TripProgress,
  now: string,
): EstimateUpdate | null {
  return getEstimateUpdate(
    transport.estimate,
    estimateArrivals({ stops, progress, delay: transport, now }),
    now,
  );
}

function publishEstimate(context: ServerContext, position: LatestPosition): Promise<void> {
  return changeTransport(context, position.transport_id, async (change) => {
    // Read again, so that of two overlapping calls the slower one cannot publish the older position.
    const trip = (await getTripReference(context, position).get()).data();
    const { transport, stops } = change.state;
    if (!trip || !change.principal.licence_flags.gps || !isDrivenBy(transport, position.user_id)) return;
    const update = computeUpdate(transport, stops, trip.progress, change.now);
    if (!update) return;
    change.updateTransport({ estimate: update.estimate });
    change.addWebhookPayloads(
      update.changedStops.map(({ stop_id, arrival_at, grade }) => ({
        ...buildPayload(change.state, "eta_changed", {
          id: context.createId(),
          occurred_at: change.now,
          stop_id,
        }),
        estimated_arrival: arrival_at,
        grade,
      })),
    );
  });
}

/**
 * Updates the transport's arrival estimate from its driver's newest position. Safe to repeat and to run out of
 * order. A position that changes no estimate costs three reads and one write, and does not write the transport.
 */
export async function processLatestPosition(context: ServerContext, position: LatestPosition): Promise<void> {
  const snapshot = await getCollection(context, "transports").doc(position.transport_id).get();
  const transport = snapshot.data();
  if (!transport || !snapshot.updateTime || !isDrivenBy(transport, position.user_id)) {
    // A queued position can arrive after the trip has ended; the fleet's queries must not find it.
    await getCollection(context, "latestPositions").doc(getTripId(position)).delete();
    return;
  }
  const principal = await findDocument(context, "principals", transport.principal_id);
  if (!principal?.licence_flags.gps) return;

  const trip = await recordProgress(context, position, snapshot.updateTime);
  if (trip && computeUpdate(transport, trip.stops, trip.progress, context.getNow()))
    await publishEstimate(context, position);
}
