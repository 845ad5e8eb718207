import type { Principal } from "@tallyway/domain/model/companies";
import type { Proof } from "@tallyway/domain/model/reports";
import type { Stop } from "@tallyway/domain/model/stops";
import type { TransportState } from "@tallyway/domain/model/transports";
import { normalizeAddress } from "@tallyway/domain/transports/matchStops";
import type { DocumentReference, WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getSnapshots, getTypedCollection } from "../store/collections";
import { hashKey } from "../store/hashKey";

type LearnedLocation = { lat: number; lng: number };

function getLocationReference(
  context: ServerContext,
  carrierId: string,
  stop: Stop,
): DocumentReference<LearnedLocation> {
  return getTypedCollection<LearnedLocation>(context, "learnedLocations").doc(
    hashKey(carrierId, normalizeAddress(stop.address)),
  );
}

/** Stores the position of `proof` as the carrier's location of the stop's address. `state` is the state before it. */
export function recordLearnedCoordinates(
  context: ServerContext,
  batch: WriteBatch,
  state: TransportState,
  proof: Proof,
): void {
  const stop = state.stops.find((candidate) => candidate.id === proof.stop_id);
  const { lat, lng } = proof;
  if (!stop?.address || lat === null || lng === null) return;
  // A proof added after the truck left, or signed later by the driver alone, was not made at the address.
  if (stop.departed_at !== null || (stop.handover_at !== null && proof.signer_role !== "site")) return;
  batch.set(getLocationReference(context, state.transport.carrier_id, stop), { lat, lng });
}

/** Fills the unworked stops of `states` that have no coordinates, in one read. */
export async function applyLearnedCoordinates(
  context: ServerContext,
  principal: Principal,
  states: TransportState[],
): Promise<TransportState[]> {
  if (!principal.licence_flags.gps) return states;
  const lookups = states.flatMap(({ transport, stops }) =>
    stops
      .filter((stop) => stop.lat === null && stop.address !== "" && stop.status === "open")
      .map((stop) => ({ stop, reference: getLocationReference(context, transport.carrier_id, stop) })),
  );
  const snapshots = await getSnapshots(
    context,
    lookups.map(({ reference }) => reference),
  );
  const locations = new Map(lookups.map(({ stop }, index) => [stop, snapshots[index]?.data()]));
  return states.map((state) => ({
    ...state,
    stops: state.stops.map((stop): Stop => {
      const location = locations.get(stop);
      return location ? { ...stop, ...location, coordinates_source: "learned" } : stop;
    }),
  }));
}
