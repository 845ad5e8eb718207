import { isCarrierMember } from "@tallyway/domain/access/visibility";
import type { UserProfile } from "@tallyway/domain/model/users";
import { HttpsError } from "firebase-functions/https";
import pLimit from "p-limit";
import { requireCarrierDispatcher } from "../calls/authorization";
import type { ServerContext } from "../context";
import { findDocument, getCollection, getSnapshots } from "../store/collections";
import { changeTransport } from "./changeTransport";
import type { TransportChange } from "./TransportChange";

const ASSIGNMENT_CONCURRENCY = 10;

interface Assignment {
  transport_ids: string[];
  driver_id: string | null;
  vehicle_plate?: string | null;
}

/** `assignerId` is the acting dispatcher, who needs no notice of an assignment to themselves. */
export function setDriver(
  change: TransportChange,
  driver: Pick<UserProfile, "id" | "display_name"> | null,
  vehiclePlate: string | null,
  assignerId: string,
): void {
  const { transport } = change.state;
  const driverId = driver?.id ?? null;
  const revision = transport.revision + 1;
  change.updateTransport({
    driver_id: driverId,
    driver_name: driver?.display_name ?? null,
    vehicle_plate: vehiclePlate,
    ...(driverId !== transport.driver_id && {
      revision,
      seen_revision: driverId === assignerId ? revision : transport.seen_revision,
      last_change: "assigned",
      estimate: null,
    }),
  });
}

/** Returns the ids of the transports that were skipped because they are closed. */
export async function assignDriver(
  context: ServerContext,
  user: UserProfile,
  assignment: Assignment,
): Promise<string[]> {
  const transportIds = [...new Set(assignment.transport_ids)];
  const carrierId = user.carrier_id;
  requireCarrierDispatcher(user, carrierId);
  const [driver, transportSnapshots] = await Promise.all([
    assignment.driver_id === null ? null : findDocument(context, "users", assignment.driver_id),
    getSnapshots(
      context,
      transportIds.map((id) => getCollection(context, "transports").doc(id)),
    ),
  ]);
  for (const snapshot of transportSnapshots)
    requireCarrierDispatcher(user, snapshot.data()?.carrier_id ?? null);
  if (driver === undefined || (driver !== null && !isCarrierMember(driver, carrierId))) {
    throw new HttpsError(
      "failed-precondition",
      `driver_id ${assignment.driver_id} is not an active user of the carrier`,
    );
  }

  const skippedIds = await pLimit(ASSIGNMENT_CONCURRENCY).map(transportIds, (transportId) =>
    changeTransport(context, transportId, (change) => {
      if (!change.state.transport.is_open) return [transportId];
      setDriver(change, driver, assignment.vehicle_plate || null, user.id);
      return [];
    }),
  );
  return skippedIds.flat();
}
