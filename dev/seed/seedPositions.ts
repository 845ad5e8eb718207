import type { PositionPing } from "@tallyway/domain/model/positions";
import { buildLatestPosition } from "@tallyway/domain/positions/buildLatestPosition";
import type { ServerContext } from "@tallyway/functions/context";
import { getCollection, requireDocument } from "@tallyway/functions/store/collections";
import type { Site } from "./sites";

const PING_COUNT = 10;
const PING_INTERVAL_MS = 5 * 60_000;
const DRIVEN_FRACTION = 0.6;

/** Stores a breadcrumb that ends now, part of the way from `origin` to `destination`. */
export async function seedPositions(
  context: ServerContext,
  transportId: string,
  origin: Site,
  destination: Site,
): Promise<void> {
  const transport = await requireDocument(context, "transports", transportId);
  const batch = context.firestore.batch();
  for (let index = 0; index <= PING_COUNT; index++) {
    const fraction = (DRIVEN_FRACTION * index) / PING_COUNT;
    const ping: PositionPing = {
      id: context.createId(),
      transport_id: transportId,
      user_id: transport.driver_id ?? "",
      lat: origin.lat + (destination.lat - origin.lat) * fraction - 0.03 * Math.sin(fraction * 7),
      lng: origin.lng + (destination.lng - origin.lng) * fraction,
      accuracy_m: 15,
      recorded_at: new Date(Date.now() - (PING_COUNT - index) * PING_INTERVAL_MS).toISOString(),
    };
    batch.set(getCollection(context, "positionPings").doc(ping.id), ping);
    const latestPosition = buildLatestPosition(transport, ping.user_id, ping);
    if (index === PING_COUNT)
      batch.set(getCollection(context, "latestPositions").doc(latestPosition.id), latestPosition);
  }
  await batch.commit();
}
