import type { Carrier, Principal } from "@tallyway/domain/model/companies";
import { normalizeStops } from "@tallyway/domain/transports/normalizeStops";
import type {
  TransportRequest,
  UpsertFailure,
  UpsertResult,
} from "@tallyway/domain/transports/transportRequest";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";
import { requireFeature } from "../calls/authorization";
import type { ServerContext } from "../context";
import { getCollection, getSnapshots } from "../store/collections";
import { hashKey } from "../store/hashKey";
import { retryOnConflict } from "../store/retryOnConflict";
import { createOrders } from "./createOrders";
import { buildFailure, buildSuccess, type PreparedOrder } from "./preparedOrder";
import { getTransportKeyReference } from "./transportKeys";
import { updateOrder } from "./updateOrder";

const MAX_GROUP_ORDER_COUNT = 25;
const MAX_GROUP_DOCUMENT_COUNT = 1000;
const GROUP_CONCURRENCY = 4;

export interface OrderSender {
  principal: Principal;
  /** The dispatcher's carrier for own entries and imports; null for the principal's system. */
  carrierId: string | null;
}

export interface OrderRequest extends TransportRequest {
  /** The sender flagged the order as test data. */
  isTest?: boolean;
}

function prepareOrder(
  context: ServerContext,
  sender: OrderSender,
  request: OrderRequest,
  carrier: Carrier | undefined,
): PreparedOrder | UpsertFailure {
  const { principal, carrierId } = sender;
  const { external_id, carrier_id, reference } = request;
  const { stops, errors } = normalizeStops(request.stops, principal.time_zone);
  if (!carrier?.principal_ids.includes(principal.id) || (carrierId !== null && carrierId !== carrier_id)) {
    return buildFailure(request, "invalid", [
      { field: "carrier_id", message: `No linked carrier has the id ${carrier_id}` },
      ...errors,
    ]);
  }
  if (errors.length > 0) return buildFailure(request, "invalid", errors);
  return {
    external_id,
    carrier_id,
    reference,
    stops,
    principal,
    carrier,
    managed_by: carrierId === null ? "principal" : "carrier",
    isCancellation: carrierId === null && request.status === "cancelled",
    isTest: request.isTest ?? false,
    keyReference: getTransportKeyReference(context, { principalId: principal.id, carrierId }, external_id),
    requestHash: hashKey(carrier_id, reference, stops),
  };
}

/** Splits `orders` into groups that each fit one `in` query and one commit. */
function groupOrders(orders: readonly PreparedOrder[]): PreparedOrder[][] {
  const groups: { orders: PreparedOrder[]; documentCount: number }[] = [];
  for (const order of orders) {
    const documentCount = order.stops.reduce((total, stop) => total + 1 + stop.lines.length, 2);
    const group = groups.at(-1);
    if (
      group &&
      group.orders.length < MAX_GROUP_ORDER_COUNT &&
      group.documentCount + documentCount <= MAX_GROUP_DOCUMENT_COUNT
    ) {
      group.orders.push(order);
      group.documentCount += documentCount;
    } else {
      groups.push({ orders: [order], documentCount });
    }
  }
  return groups.map((group) => group.orders);
}

/** Adds a result for each order of `group` that has none yet, so a retry continues where the last attempt ended. */
async function upsertGroup(
  context: ServerContext,
  group: readonly PreparedOrder[],
  results: Map<PreparedOrder, UpsertResult>,
): Promise<void> {
  const orders = group.filter((order) => !results.has(order));
  const keySnapshots = await getSnapshots(
    context,
    orders.map((order) => order.keyReference),
  );
  const knownOrders = orders.flatMap((order, index) => {
    const key = keySnapshots[index]?.data();
    return key ? { order, key } : [];
  });
  await createOrders(
    context,
    orders.filter((_, index) => !keySnapshots[index]?.exists),
    results,
  );

  const transports = getCollection(context, "transports");
  const transportSnapshots = await getSnapshots(
    context,
    knownOrders.map(({ key }) => transports.doc(key.transport_id)),
  );
  await Promise.all(
    knownOrders.map(async ({ order, key }, index) => {
      const isRepeat =
        key.request_hash === order.requestHash &&
        !order.isCancellation &&
        transportSnapshots[index]?.data()?.status !== "cancelled";
      results.set(
        order,
        isRepeat
          ? buildSuccess(order, key.transport_id, "unchanged")
          : await updateOrder(context, order, key.transport_id),
      );
    }),
  );
}

/** Creates or updates transports by `external_id`. Every order source ends here. Returns one result per request. */
export async function upsertTransports(
  context: ServerContext,
  sender: OrderSender,
  requests: readonly OrderRequest[],
): Promise<UpsertResult[]> {
  requireFeature(sender.principal, "digital_intake");
  const carrierIds = [...new Set(requests.map((request) => request.carrier_id))];
  const carrierSnapshots = await getSnapshots(
    context,
    carrierIds.map((id) => getCollection(context, "carriers").doc(id)),
  );
  const carriers = new Map(carrierSnapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
  const items = requests.map((request) =>
    prepareOrder(context, sender, request, carriers.get(request.carrier_id)),
  );

  // Requests that repeat an external_id, such as an original and its update, apply in successive rounds.
  const rounds: PreparedOrder[][] = [];
  const occurrenceCounts = new Map<string, number>();
  for (const item of items) {
    if ("ok" in item) continue;
    const roundIndex = occurrenceCounts.get(item.external_id) ?? 0;
    occurrenceCounts.set(item.external_id, roundIndex + 1);
    (rounds[roundIndex] ??= []).push(item);
  }

  const results = new Map<PreparedOrder, UpsertResult>();
  for (const round of rounds) {
    await pLimit(GROUP_CONCURRENCY).map(groupOrders(round), (group) =>
      retryOnConflict(() => upsertGroup(context, group, results)).catch((error: unknown) =>
        logError("Transport upsert failed", { principalId: sender.principal.id, error: String(error) }),
      ),
    );
    // A failed request is sent again, and would then overwrite a later one that had been applied.
    if (round.some((order) => !results.has(order))) break;
  }
  const storageError = { field: "", message: "The order could not be stored; send it again" };
  return items.map((item) =>
    "ok" in item ? item : (results.get(item) ?? buildFailure(item, "unavailable", [storageError])),
  );
}

export async function upsertTransport(
  context: ServerContext,
  sender: OrderSender,
  request: TransportRequest,
): Promise<UpsertResult> {
  const [result] = await upsertTransports(context, sender, [request]);
  if (!result) throw new Error(`upsertTransports returned no result for external_id ${request.external_id}`);
  return result;
}
