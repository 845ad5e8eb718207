import { isAssignedDriver } from "@tallyway/domain/access/visibility";
import {
  assignDriverCallable,
  createScannedTransportCallable,
  markAttentionHandledCallable,
  markTransportSeenCallable,
  setStopCoordinatesCallable,
  upsertTransportsCallable,
} from "@tallyway/domain/callables/transports";
import type { Stop } from "@tallyway/domain/model/stops";
import { HttpsError } from "firebase-functions/https";
import { requireCarrierDispatcher, requireFeature, requireLinkedCompanies } from "../calls/authorization";
import { defineCallHandler, type CallHandler } from "../calls/defineCallHandler";
import { createNotFoundError } from "../store/collections";
import { assignDriver } from "./assignDriver";
import { carrierOrderCalls } from "./carrierOrderCalls";
import { changeTransport } from "./changeTransport";
import { createScannedTransport } from "./createScannedTransport";
import { upsertTransports } from "./upsertTransports";

export const transportCalls: CallHandler[] = [
  defineCallHandler(assignDriverCallable, async (context, user, assignment) => ({
    skipped_transport_ids: await assignDriver(context, user, assignment),
  })),

  defineCallHandler(createScannedTransportCallable, (context, user, scan) => {
    if (user.role === "stakeholder")
      throw new HttpsError("permission-denied", `User ${user.id} is not a driver or dispatcher`);
    return createScannedTransport(context, user, scan);
  }),

  defineCallHandler(upsertTransportsCallable, async (context, user, { principal_id, requests }) => {
    requireCarrierDispatcher(user, user.carrier_id);
    const { carrier, principal } = await requireLinkedCompanies(context, user, principal_id);
    return { results: await upsertTransports(context, { principal, carrierId: carrier.id }, requests) };
  }),

  ...carrierOrderCalls,

  defineCallHandler(setStopCoordinatesCallable, (context, user, { transport_id, stop_id, lat, lng }) =>
    changeTransport(context, transport_id, (change) => {
      const { transport, stops } = change.state;
      requireCarrierDispatcher(user, transport.carrier_id);
      requireFeature(change.principal, "map");
      if (!transport.stop_ids.includes(stop_id)) throw createNotFoundError("stops", stop_id);
      const setPin = (stop: Stop): Stop =>
        stop.id === stop_id ? { ...stop, lat, lng, coordinates_source: "pin" } : stop;
      change.setState({ ...change.state, stops: stops.map(setPin) });
    }),
  ),

  defineCallHandler(markTransportSeenCallable, (context, user, { transport_id, revision }) =>
    changeTransport(context, transport_id, (change) => {
      const { transport } = change.state;
      if (!isAssignedDriver(user, transport))
        throw new HttpsError("permission-denied", `User ${user.id} is not the assigned driver`);
      const seenRevision = Math.min(revision, transport.revision);
      if (seenRevision > transport.seen_revision) change.updateTransport({ seen_revision: seenRevision });
    }),
  ),

  defineCallHandler(markAttentionHandledCallable, (context, user, { transport_id, kind, fingerprint }) =>
    changeTransport(context, transport_id, (change) => {
      const { carrier_id, handled_attention, incident_count } = change.state.transport;
      requireCarrierDispatcher(user, carrier_id);
      change.updateTransport({
        handled_attention: { ...handled_attention, [kind]: fingerprint },
        ...(kind === "open_incidents" &&
          fingerprint === String(incident_count) && { open_incident_count: 0 }),
      });
    }),
  ),
];
