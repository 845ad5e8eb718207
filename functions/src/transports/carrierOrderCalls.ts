import { cancelTransportCallable, editTransportCallable } from "@tallyway/domain/callables/transports";
import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { normalizeStops } from "@tallyway/domain/transports/normalizeStops";
import { HttpsError } from "firebase-functions/https";
import { createRefusalError, requireCarrierDispatcher, requireFeature } from "../calls/authorization";
import { defineCallHandler, type CallHandler } from "../calls/defineCallHandler";
import type { ServerContext } from "../context";
import { submitReport } from "../reports/submitReport";
import { applyOrder } from "./applyOrder";
import { changeTransport } from "./changeTransport";
import { findSameReferenceTransports } from "./sameReference";

function requireOrderManager(user: UserProfile, transport: Transport): void {
  requireCarrierDispatcher(user, transport.carrier_id);
  if (transport.managed_by !== "carrier")
    throw new HttpsError("permission-denied", "Only the principal's system can change this order");
}

/** Clears each `duplicate_of` that points to `original`, which is the transport before its change. */
async function clearDuplicateMarks(context: ServerContext, original: Transport): Promise<void> {
  const [matches = []] = await findSameReferenceTransports(context, original.principal_id, [original]);
  for (const { id } of matches.filter((transport) => transport.duplicate_of === original.id))
    await changeTransport(context, id, (change) => change.updateTransport({ duplicate_of: null }));
}

/** Changes to the transports that a carrier typed, imported or scanned. */
export const carrierOrderCalls: CallHandler[] = [
  defineCallHandler(editTransportCallable, async (context, user, input) => {
    const renamedTransport = await changeTransport(context, input.transport_id, async (change) => {
      const { transport } = change.state;
      requireOrderManager(user, transport);
      requireFeature(change.principal, `${transport.source}_intake`);
      if (transport.revision !== input.revision)
        throw new HttpsError(
          "aborted",
          `Expected revision ${transport.revision}, received ${input.revision}`,
        );
      const { stops, errors } = normalizeStops(input.stops, change.principal.time_zone);
      if (errors.length > 0) throw new HttpsError("invalid-argument", "Invalid stops", { errors });
      const { errors: conflicts } = await applyOrder(change, { reference: input.reference, stops });
      if (conflicts.length > 0)
        throw new HttpsError("failed-precondition", "The edit conflicts with reports", { errors: conflicts });
      if (change.state.transport.reference_key === transport.reference_key) return null;
      change.updateTransport({ duplicate_of: null });
      return transport;
    });
    if (renamedTransport) await clearDuplicateMarks(context, renamedTransport);
  }),

  defineCallHandler(cancelTransportCallable, async (context, user, { transport_id, reason }) => {
    const cancelledTransport = await changeTransport(context, transport_id, async (change) => {
      const { transport } = change.state;
      requireOrderManager(user, transport);
      const result = await submitReport(
        change,
        { kind: "event", type: "cancelled", note: reason },
        { id: user.id, name: user.display_name, channel: "dispatcher" },
      );
      if (!result.ok && result.reason !== "transport_cancelled") throw createRefusalError(result.reason);
      return transport;
    });
    await clearDuplicateMarks(context, cancelledTransport);
  }),
];
