import { mergeOrder } from "@tallyway/domain/transports/mergeOrder";
import type { UpsertResult } from "@tallyway/domain/transports/transportRequest";
import type { ServerContext } from "../context";
import { applyOrder } from "./applyOrder";
import { cancelTransport } from "./cancelTransport";
import { changeTransport } from "./changeTransport";
import { applyLearnedCoordinates } from "./learnedCoordinates";
import {
  buildFailure,
  buildOrderState,
  buildSuccess,
  buildTransportKey,
  type PreparedOrder,
} from "./preparedOrder";
import type { TransportChange } from "./TransportChange";
import type { TransportKey } from "./transportKeys";
import { writeNewTransport } from "./writeTransportState";

/** Offers the load again as a new transport, so that no history crosses to another carrier or attempt. */
async function replaceTransport(change: TransportChange, order: PreparedOrder): Promise<UpsertResult> {
  const { context } = change;
  await cancelTransport(change, null);
  const newState = buildOrderState(context, order);
  for (const state of await applyLearnedCoordinates(context, order.principal, [newState]))
    writeNewTransport(context, change.batch, state);
  change.batch.set(order.keyReference, buildTransportKey(order, newState.transport.id));
  return buildSuccess(order, newState.transport.id, "created");
}

/** Detects a repeat that has another `request_hash`, such as one that includes the learned coordinates. */
async function isSameOrder(change: TransportChange, order: PreparedOrder): Promise<boolean> {
  await change.loadLines();
  const result = mergeOrder(change.state, order, change.now, change.context.createId);
  return result.ok && result.state === change.state;
}

async function applyRequest(
  change: TransportChange,
  order: PreparedOrder,
  key: TransportKey,
): Promise<UpsertResult> {
  const { id, status, carrier_id: carrierId } = change.state.transport;
  const isOtherCarrier = carrierId !== order.carrier_id;
  if (order.isTest && !key.is_test) {
    return buildFailure(order, "conflict", [
      { field: "external_id", message: "A test interchange cannot change a production order" },
    ]);
  }
  if (key.is_test && !order.isTest && !order.isCancellation) return replaceTransport(change, order);
  if (status === "completed" && (order.isCancellation || isOtherCarrier)) {
    return buildFailure(order, "conflict", [
      { field: order.isCancellation ? "status" : "carrier_id", message: "The transport is completed" },
    ]);
  }
  if (order.isCancellation) {
    // A late cancellation of the previous carrier's offer must not cancel the current one.
    const isCancelled = !isOtherCarrier && (await cancelTransport(change, null));
    return buildSuccess(order, id, isCancelled ? "cancelled" : "unchanged");
  }
  // Importing the same spreadsheet again must not undo a dispatcher's cancellation.
  if ((status !== "cancelled" || order.managed_by === "carrier") && key.request_hash === order.requestHash)
    return buildSuccess(order, id, "unchanged");
  if (status === "rejected" && !isOtherCarrier && (await isSameOrder(change, order)))
    return buildSuccess(order, id, "unchanged");
  if (status === "cancelled" || status === "rejected" || isOtherCarrier)
    return replaceTransport(change, order);

  const { isChanged, errors } = await applyOrder(change, order);
  if (errors.length > 0) return buildFailure(order, "conflict", errors);
  change.batch.set(order.keyReference, buildTransportKey(order, id));
  return buildSuccess(order, id, isChanged ? "updated" : "unchanged");
}

/** Applies `order` to the transport that its `external_id` points to, starting from `transportId`. */
export async function updateOrder(
  context: ServerContext,
  order: PreparedOrder,
  transportId: string,
): Promise<UpsertResult> {
  const result = await changeTransport(context, transportId, async (change) => {
    // The key only changes together with the transport it points to, so this read is covered by the precondition.
    const key = (await order.keyReference.get()).data();
    if (!key) throw new Error(`The key of transport ${transportId} does not exist`);
    return key.transport_id === transportId ? applyRequest(change, order, key) : key.transport_id;
  });
  return typeof result === "string" ? updateOrder(context, order, result) : result;
}
