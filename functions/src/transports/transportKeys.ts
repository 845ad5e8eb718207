import type { DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getTypedCollection } from "../store/collections";
import { hashKey } from "../store/hashKey";

/** The namespace of an `external_id`. */
export interface OrderScope {
  principalId: string;
  /** Set for a carrier's own entries and imports; null for orders of the principal's system. */
  carrierId: string | null;
}

/** Points from an `external_id` to its current transport, so that an upsert needs no query. */
export type TransportKey = { transport_id: string; request_hash: string; is_test: boolean };

export function getTransportKeyReference(
  context: ServerContext,
  scope: OrderScope,
  externalId: string,
): DocumentReference<TransportKey> {
  return getTypedCollection<TransportKey>(context, "transportKeys").doc(
    hashKey(scope.principalId, scope.carrierId, externalId),
  );
}

/** Resolves an `external_id` of the principal's system. */
export async function findTransportId(
  context: ServerContext,
  principalId: string,
  externalId: string,
): Promise<string | undefined> {
  const snapshot = await getTransportKeyReference(
    context,
    { principalId, carrierId: null },
    externalId,
  ).get();
  return snapshot.data()?.transport_id;
}
