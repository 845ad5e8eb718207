import type { Transport, TransportState } from "@tallyway/domain/model/transports";
import { canAdoptScannedStops } from "@tallyway/domain/transports/scannedTransport";
import type { UpsertResult } from "@tallyway/domain/transports/transportRequest";
import { differenceInDays } from "date-fns/differenceInDays";
import type { ServerContext } from "../context";
import { applyOrder } from "./applyOrder";
import { changeTransport } from "./changeTransport";
import { applyLearnedCoordinates } from "./learnedCoordinates";
import {
  buildFailure,
  buildOrderState,
  buildSuccess,
  buildTransportKey,
  type PreparedOrder,
} from "./preparedOrder";
import { findSameReferenceTransports, markDuplicate } from "./sameReference";
import { writeNewTransport } from "./writeTransportState";

/** An order that arrives later than this after a scan was completed reuses the reference for another load. */
const MAX_ADOPTION_DELAY_DAYS = 7;

function isUnclaimedScan(transport: Transport, now: string): boolean {
  const isRecent =
    transport.status === "completed" &&
    differenceInDays(now, transport.closed_at ?? now) < MAX_ADOPTION_DELAY_DAYS;
  return transport.source === "scan" && transport.external_id === null && (transport.is_open || isRecent);
}

function adoptScan(context: ServerContext, order: PreparedOrder, transportId: string): Promise<boolean> {
  return changeTransport(context, transportId, async (change) => {
    const { transport, stops } = change.state;
    if (!isUnclaimedScan(transport, change.now) || !canAdoptScannedStops(stops, order.stops)) return false;
    if ((await order.keyReference.get()).exists) return false;
    if ((await applyOrder(change, { ...order, isMatchedByIndex: true })).errors.length > 0) return false;
    change.updateTransport({ external_id: order.external_id, managed_by: order.managed_by });
    change.batch.create(order.keyReference, buildTransportKey(order, transportId));
    return true;
  });
}

/** Creates the transports of at most 30 new `orders` of one principal in one commit, adopting matching scans. */
export async function createOrders(
  context: ServerContext,
  orders: readonly PreparedOrder[],
  results: Map<PreparedOrder, UpsertResult>,
): Promise<void> {
  const principal = orders[0]?.principal;
  if (!principal) return;
  const matches = await findSameReferenceTransports(context, principal.id, orders);
  const newStates = new Map<PreparedOrder, TransportState>();
  for (const [index, order] of orders.entries()) {
    if (order.isCancellation) {
      results.set(
        order,
        buildFailure(order, "not_found", [
          { field: "external_id", message: "There is no transport to cancel" },
        ]),
      );
      continue;
    }
    const candidates = matches[index] ?? [];
    const [scan, ...otherScans] = candidates.filter((transport) =>
      isUnclaimedScan(transport, context.getNow()),
    );
    if (scan && otherScans.length === 0 && (await adoptScan(context, order, scan.id))) {
      results.set(order, buildSuccess(order, scan.id, "created"));
      continue;
    }
    const original =
      scan ?? candidates.find((transport) => transport.is_open && transport.managed_by !== order.managed_by);
    newStates.set(order, markDuplicate(buildOrderState(context, order), original));
  }

  const batch = context.firestore.batch();
  for (const state of await applyLearnedCoordinates(context, principal, [...newStates.values()]))
    writeNewTransport(context, batch, state);
  for (const [order, { transport }] of newStates)
    batch.create(order.keyReference, buildTransportKey(order, transport.id));
  await batch.commit();
  for (const [order, { transport }] of newStates)
    results.set(order, buildSuccess(order, transport.id, "created"));
}
