import { canViewTransport } from "@tallyway/domain/access/visibility";
import { buildStopRows, type StopRow } from "@tallyway/domain/exports/buildStopRows";
import type { StopRowsResponse } from "@tallyway/domain/exports/exportProtocol";
import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import type { DocumentData, DocumentReference, Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getCollection, getLineCollection, getStopCollection } from "../store/collections";

/** Bounds the lines that are in memory at once. */
const STOPS_PER_READ = 100;

async function findDocuments<T extends DocumentData>(
  transaction: Transaction,
  references: DocumentReference<T>[],
): Promise<T[]> {
  if (references.length === 0) return [];
  return (await transaction.getAll(...references)).flatMap((snapshot) => snapshot.data() ?? []);
}

/** Reads by id, which takes two round trips for many transports instead of two queries for each. */
async function readRows(
  context: ServerContext,
  transaction: Transaction,
  transports: Transport[],
): Promise<StopRow[]> {
  const now = context.getNow();
  const stopReferences = transports.flatMap(({ id, stop_ids }) =>
    stop_ids.map((stopId) => getStopCollection(context, id).doc(stopId)),
  );
  const rows: StopRow[] = [];
  for (let index = 0; index < stopReferences.length; index += STOPS_PER_READ) {
    const stops = await findDocuments(transaction, stopReferences.slice(index, index + STOPS_PER_READ));
    const lineReferences = stops.flatMap(({ transport_id, line_ids }) =>
      line_ids.map((lineId) => getLineCollection(context, transport_id).doc(lineId)),
    );
    const lines = await findDocuments(transaction, lineReferences);
    for (const transport of transports) {
      const ownStops = stops.filter((stop) => stop.transport_id === transport.id);
      rows.push(...buildStopRows({ transport, stops: ownStops, lines }, now));
    }
  }
  return rows;
}

/** Reads one snapshot, so that an order that is edited meanwhile loses no stop or line. */
export function readStopRows(
  context: ServerContext,
  user: UserProfile,
  transportIds: string[],
): Promise<StopRowsResponse> {
  return context.firestore.runTransaction(
    async (transaction) => {
      const transports = await findDocuments(
        transaction,
        [...new Set(transportIds)].map((id) => getCollection(context, "transports").doc(id)),
      );
      const principalIds = new Set(transports.map((transport) => transport.principal_id));
      const principals = await findDocuments(
        transaction,
        [...principalIds].map((id) => getCollection(context, "principals").doc(id)),
      );
      const visibleTransports = transports.filter((transport) => {
        const principal = principals.find(({ id }) => id === transport.principal_id);
        return principal && canViewTransport(user, transport, principal.licence_flags);
      });
      const visibleIds = new Set(visibleTransports.map(({ id }) => id));
      return {
        rows: await readRows(context, transaction, visibleTransports),
        missing_transport_ids: transportIds.filter((id) => !visibleIds.has(id)),
      };
    },
    { readOnly: true },
  );
}
