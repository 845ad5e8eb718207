import type { Transport, TransportState } from "@tallyway/domain/model/transports";
import { normalizeReference } from "@tallyway/domain/transports/searchKeys";
import { summarizeTransport } from "@tallyway/domain/transports/summarizeTransport";
import type { ServerContext } from "../context";
import { getCollection } from "../store/collections";

/** Returns, for each of at most 30 `orders`, the transports with its principal, carrier and reference. */
export async function findSameReferenceTransports(
  context: ServerContext,
  principalId: string,
  orders: readonly Pick<Transport, "carrier_id" | "reference">[],
): Promise<Transport[][]> {
  if (orders.length === 0) return [];
  const referenceKeys = orders.map((order) => normalizeReference(order.reference));
  const { docs } = await getCollection(context, "transports")
    .where("principal_id", "==", principalId)
    .where("reference_key", "in", [...new Set(referenceKeys)])
    .get();
  const transports = docs.map((snapshot) => snapshot.data());
  return orders.map((order, index) =>
    transports.filter(
      (transport) =>
        transport.carrier_id === order.carrier_id && transport.reference_key === referenceKeys[index],
    ),
  );
}

export function markDuplicate(state: TransportState, original: Transport | undefined): TransportState {
  return original
    ? {
        ...state,
        transport: summarizeTransport({ ...state.transport, duplicate_of: original.id }, state.stops),
      }
    : state;
}
