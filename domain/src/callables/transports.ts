import * as z from "zod";
import { LIMITS } from "../limits";
import { countSchema, idSchema, latitudeSchema, longitudeSchema } from "../model/common";
import { attentionKindSchema } from "../transports/attention";
import { scannedTransportSchema } from "../transports/scannedTransport";
import { transportRequestSchema, type UpsertResult } from "../transports/transportRequest";
import { defineCallable } from "./defineCallable";

/** A null `driver_id` unassigns. Closed transports are skipped and listed in the result. */
export const assignDriverCallable = defineCallable<{ skipped_transport_ids: string[] }>()(
  "assignDriver",
  z.object({
    transport_ids: z.array(idSchema).min(1).max(LIMITS.maxTransportsPerAssignment),
    driver_id: idSchema.nullable(),
    vehicle_plate: z.string().trim().max(LIMITS.maxVehiclePlateLength).nullish(),
  }),
);

/** Idempotent. A driver is assigned to their scan; a dispatcher's stays unassigned. The pages follow as a report. */
export const createScannedTransportCallable = defineCallable()(
  "createScannedTransport",
  scannedTransportSchema,
);

/** A dispatcher's own entries and imports, matched by `external_id` within the carrier. One result per request. */
export const upsertTransportsCallable = defineCallable<{ results: UpsertResult[] }>()(
  "upsertTransports",
  z.object({
    principal_id: idSchema,
    requests: z.array(transportRequestSchema).min(1).max(LIMITS.maxTransportsPerRequest),
  }),
);

/**
 * Edits a transport that the carrier manages, a scanned one included. To keep a stop or line, send its
 * `external_id ?? id` as `external_id`. A `revision` older than the stored one is refused with `aborted`.
 */
export const editTransportCallable = defineCallable()(
  "editTransport",
  transportRequestSchema
    .pick({ reference: true, stops: true })
    .extend({ transport_id: idSchema, revision: countSchema }),
);

/** Cancels an open transport that the carrier manages. Idempotent. */
export const cancelTransportCallable = defineCallable()(
  "cancelTransport",
  z.object({ transport_id: idSchema, reason: z.string().trim().min(1).max(LIMITS.maxNoteLength) }),
);

export const setStopCoordinatesCallable = defineCallable()(
  "setStopCoordinates",
  z.object({ transport_id: idSchema, stop_id: idSchema, lat: latitudeSchema, lng: longitudeSchema }),
);

/** The assigned driver has opened the transport at `revision`. */
export const markTransportSeenCallable = defineCallable()(
  "markTransportSeen",
  z.object({ transport_id: idSchema, revision: countSchema }),
);

export const markAttentionHandledCallable = defineCallable()(
  "markAttentionHandled",
  z.object({
    transport_id: idSchema,
    kind: attentionKindSchema,
    fingerprint: z.string().max(LIMITS.maxIdLength),
  }),
);
