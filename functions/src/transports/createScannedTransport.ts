import type { UserProfile } from "@tallyway/domain/model/users";
import {
  createScannedTransportState,
  type ScannedTransport,
} from "@tallyway/domain/transports/scannedTransport";
import { HttpsError } from "firebase-functions/https";
import { requireFeature, requireLinkedCompanies } from "../calls/authorization";
import type { ServerContext } from "../context";
import { findDocument } from "../store/collections";
import { retryOnConflict } from "../store/retryOnConflict";
import { applyLearnedCoordinates } from "./learnedCoordinates";
import { findSameReferenceTransports, markDuplicate } from "./sameReference";
import { writeNewTransport } from "./writeTransportState";

/** Idempotent, and always keeps the client's ids, because queued reports already refer to them. */
export function createScannedTransport(
  context: ServerContext,
  user: UserProfile,
  scan: ScannedTransport,
): Promise<void> {
  return retryOnConflict(async () => {
    const { carrier, principal } = await requireLinkedCompanies(context, user, scan.principal_id);
    const storedTransport = await findDocument(context, "transports", scan.id);
    if (storedTransport?.source === "scan" && storedTransport.carrier_id === carrier.id) return;
    if (storedTransport) throw new HttpsError("permission-denied", `Transport id ${scan.id} is in use`);
    requireFeature(principal, "scan_intake");

    const driver = user.role === "driver" ? user : null;
    const state = createScannedTransportState(scan, { principal, carrier, driver }, context.getNow());
    const [matches = []] = await findSameReferenceTransports(context, principal.id, [state.transport]);
    const markedState = markDuplicate(
      state,
      matches.find((transport) => transport.is_open),
    );
    const batch = context.firestore.batch();
    for (const newState of await applyLearnedCoordinates(context, principal, [markedState]))
      writeNewTransport(context, batch, newState);
    await batch.commit();
  });
}
