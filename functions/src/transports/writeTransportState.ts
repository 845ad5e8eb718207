import { isDeepStrictEqual } from "node:util";
import type { TransportState } from "@tallyway/domain/model/transports";
import { isActiveStatus } from "@tallyway/domain/transports/nextAction";
import type { CollectionReference, Timestamp, WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getCollection, getLineCollection, getStopCollection } from "../store/collections";

function writeDifferences(
  batch: WriteBatch,
  collection: CollectionReference,
  storedItems: readonly { id: string }[],
  items: readonly { id: string }[],
): void {
  const remainingItems = new Map(storedItems.map((item) => [item.id, item]));
  for (const item of items) {
    if (!isDeepStrictEqual(remainingItems.get(item.id), item)) batch.set(collection.doc(item.id), item);
    remainingItems.delete(item.id);
  }
  for (const id of remainingItems.keys()) batch.delete(collection.doc(id));
}

function writeChildren(
  context: ServerContext,
  batch: WriteBatch,
  storedState: Omit<TransportState, "transport">,
  state: TransportState,
): void {
  writeDifferences(batch, getStopCollection(context, state.transport.id), storedState.stops, state.stops);
  writeDifferences(batch, getLineCollection(context, state.transport.id), storedState.lines, state.lines);
}

export function writeNewTransport(context: ServerContext, batch: WriteBatch, state: TransportState): void {
  batch.create(getCollection(context, "transports").doc(state.transport.id), state.transport);
  writeChildren(context, batch, { stops: [], lines: [] }, state);
}

/**
 * Every change of a stop or line also changes the transport document, so its `lastUpdateTime` guards all three.
 * Firestore keeps the update time of a write that changes nothing; a new `write_id` rules that out.
 */
export function writeChangedTransport(
  context: ServerContext,
  batch: WriteBatch,
  storedState: TransportState,
  state: TransportState,
  lastUpdateTime: Timestamp,
): void {
  const fields = { ...state.transport, write_id: context.createId() };
  batch.update(getCollection(context, "transports").doc(state.transport.id), fields, { lastUpdateTime });
  writeChildren(context, batch, storedState, state);

  // A position that outlived its trip would stay in the board's query for stale positions.
  const { id, status, driver_id: driverId } = storedState.transport;
  const hasTripEnded = !state.transport.is_open || state.transport.driver_id !== driverId;
  if (isActiveStatus(status) && driverId !== null && hasTripEnded) {
    batch.delete(getCollection(context, "latestPositions").doc(`${id}_${driverId}`));
  }
}
