import { canViewTransport } from "@tallyway/domain/access/visibility";
import { buildStopRows } from "@tallyway/domain/exports/buildStopRows";
import type { StopRowsResponse } from "@tallyway/domain/exports/exportProtocol";
import type { UserProfile } from "@tallyway/domain/model/users";
import type { CollectionReference, DocumentData } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getCollection, getSnapshots } from "../store/collections";
import { readTransportState } from "./readTransport";

async function findDocuments<T extends DocumentData>(
  context: ServerContext,
  collection: CollectionReference<T>,
  ids: string[],
): Promise<T[]> {
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  return (await getSnapshots(context, references)).flatMap((snapshot) => snapshot.data() ?? []);
}

export async function readStopRows(
  context: ServerContext,
  user: UserProfile,
  transportIds: string[],
): Promise<StopRowsResponse> {
  const transports = await findDocuments(context, getCollection(context, "transports"), transportIds);
  const principalIds = transports.map((transport) => transport.principal_id);
  const principals = await findDocuments(context, getCollection(context, "principals"), principalIds);
  const visibleTransports = transports.filter((transport) => {
    const principal = principals.find(({ id }) => id === transport.principal_id);
    return principal && canViewTransport(user, transport, principal.licence_flags);
  });
  const states = await Promise.all(
    visibleTransports.map((transport) => readTransportState(context, transport)),
  );
  const now = context.getNow();
  return {
    rows: states.flatMap((state) => buildStopRows(state, now)),
    missing_transport_ids: transportIds.filter(
      (id) => !visibleTransports.some((transport) => transport.id === id),
    ),
  };
}
