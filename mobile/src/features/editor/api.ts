import {
  editTransportCallable,
  setStopCoordinatesCallable,
  upsertTransportsCallable,
} from "@tallyway/domain/callables/transports";
import type { TransportState } from "@tallyway/domain/model/transports";
import { callServer } from "../../services/firebase/callServer";
import type { Order } from "./orderForm";

/** Returns the transport's id. A repeat with the same `externalId` updates it, so a retry creates no second one. */
export async function createOrder(carrierId: string, externalId: string, order: Order): Promise<string> {
  const { principal_id, reference, stops } = order;
  const {
    results: [result],
  } = await callServer(upsertTransportsCallable, {
    principal_id,
    requests: [{ external_id: externalId, carrier_id: carrierId, reference, stops }],
  });
  if (!result?.ok) throw new Error(`upsertTransports failed with code ${result?.code}`);
  return result.transport_id;
}

export async function editOrder(
  { transport, stops: storedStops }: TransportState,
  { reference, stops }: Order,
): Promise<void> {
  await callServer(editTransportCallable, {
    transport_id: transport.id,
    revision: transport.revision,
    reference,
    stops,
  });
  // A stored pin outranks an order's coordinates, so only a new pin moves it.
  for (const stored of storedStops.filter((stop) => stop.coordinates_source === "pin")) {
    const { lat, lng } = stops.find((stop) => stop.external_id === (stored.external_id ?? stored.id)) ?? {};
    if (lat === undefined || lng === undefined || (lat === stored.lat && lng === stored.lng)) continue;
    await callServer(setStopCoordinatesCallable, {
      transport_id: transport.id,
      stop_id: stored.id,
      lat,
      lng,
    });
  }
}
