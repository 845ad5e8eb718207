import type { Report } from "@tallyway/domain/model/reports";
import type { ServerContext } from "../context";
import { applyPendingReports, readPendingReports } from "../reports/pendingReports";
import { createNotFoundError, getCollection, getStopCollection, requireDocument } from "../store/collections";
import { retryOnConflict } from "../store/retryOnConflict";
import { TransportChange } from "./TransportChange";

/** Uses a read-only transaction: queries inside a locking one would abort the drivers' commits. */
function readTransport(
  context: ServerContext,
  transportId: string,
): Promise<{ change: TransportChange; pendingReports: Report[] }> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const snapshot = await transaction.get(getCollection(context, "transports").doc(transportId));
      const transport = snapshot.data();
      if (!transport || !snapshot.updateTime) throw createNotFoundError("transports", transportId);
      const [principal, stopSnapshots, pendingReports] = await Promise.all([
        requireDocument(context, "principals", transport.principal_id),
        transaction.get(getStopCollection(context, transportId)),
        readPendingReports(context, transaction, transportId),
      ]);
      const stops = stopSnapshots.docs.map((stop) => stop.data()).sort((left, right) => left.seq - right.seq);
      return {
        change: new TransportChange(context, principal, { transport, stops, lines: [] }, snapshot.updateTime),
        pendingReports,
      };
    },
    { readOnly: true },
  );
}

/**
 * The only way to change a stored transport. Reports that are already stored apply first, so a cancellation
 * cannot overtake a proof. `applyChange` runs again after a conflict and must write only through `change`.
 */
export function changeTransport<Result>(
  context: ServerContext,
  transportId: string,
  applyChange: (change: TransportChange) => Result | Promise<Result>,
): Promise<Result> {
  return retryOnConflict(async () => {
    let { change, pendingReports } = await readTransport(context, transportId);
    while (pendingReports.length > 0) {
      await applyPendingReports(change, pendingReports);
      ({ change, pendingReports } = await readTransport(context, transportId));
    }
    const result = await applyChange(change);
    await change.commitWrites();
    return result;
  });
}

/** Applies the transport's stored reports that have no `received_at`. Safe to repeat and to run concurrently. */
export function processPendingReports(context: ServerContext, transportId: string): Promise<void> {
  return retryOnConflict(async () => {
    const { change, pendingReports } = await readTransport(context, transportId);
    await applyPendingReports(change, pendingReports);
  });
}
