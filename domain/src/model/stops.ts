import * as z from "zod";
import {
  countSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  quantitySchema,
  timestampSchema,
} from "./common";

export const stopKindSchema = z.enum(["pickup", "delivery"]);
export type StopKind = z.infer<typeof stopKindSchema>;

export const stopStatusSchema = z.enum(["open", "arrived", "done", "failed"]);
export type StopStatus = z.infer<typeof stopStatusSchema>;

export const stopFailureReasonSchema = z.enum([
  "closed",
  "refused",
  "address_not_found",
  "goods_not_ready",
  "other",
]);
export type StopFailureReason = z.infer<typeof stopFailureReasonSchema>;

/** Origin of a stop time: the driver's tap, a detection that the driver confirmed, or a dispatcher's entry. */
export const timeSourceSchema = z.enum(["driver", "detected", "dispatcher"]);
export type TimeSource = z.infer<typeof timeSourceSchema>;

/** The part of a stop that reports write. Reopening a stop archives it in `previous_attempts`. */
export const stopProgressSchema = z.object({
  status: stopStatusSchema,
  arrived_at: timestampSchema.nullable(),
  arrival_source: timeSourceSchema.nullable(),
  /** Time of the pickup or delivery event. Set on an unfinished stop, it means that the proof is missing. */
  handover_at: timestampSchema.nullable(),
  finished_at: timestampSchema.nullable(),
  finish_source: timeSourceSchema.nullable(),
  departed_at: timestampSchema.nullable(),
  proof_id: idSchema.nullable(),
  failure_reason: stopFailureReasonSchema.nullable(),
});
export type StopProgress = z.infer<typeof stopProgressSchema>;

/** Stored at `transports/{transport_id}/stops/{id}`. */
export const stopSchema = stopProgressSchema.extend({
  id: idSchema,
  transport_id: idSchema,
  external_id: z.string().nullable(),
  seq: countSchema,
  kind: stopKindSchema,
  /** Empty on a scanned transport until a dispatcher completes it. */
  address: z.string(),
  company_name: z.string().nullable(),
  contact_phone: z.string().nullable(),
  instructions: z.string().nullable(),
  customer_reference: z.string().nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  coordinates_source: z.enum(["order", "pin", "learned"]).nullable(),
  window_from: timestampSchema.nullable(),
  window_to: timestampSchema.nullable(),
  time_zone: z.string(),
  line_ids: z.array(idSchema),
  /** Lines whose actual quantity differs from the ordered one, and those of them that are below it. */
  deviation_count: countSchema,
  shortage_count: countSchema,
  previous_attempts: z.array(stopProgressSchema),
});
export type Stop = z.infer<typeof stopSchema>;

export const unitSchema = z.enum(["pcs", "pallets", "kg", "m3"]);
export type Unit = z.infer<typeof unitSchema>;

export const deviationReasonSchema = z.enum(["short", "over", "damaged", "refused"]);
export type DeviationReason = z.infer<typeof deviationReasonSchema>;

/** Stored at `transports/{transport_id}/lines/{id}`. */
export const lineSchema = z.object({
  id: idSchema,
  transport_id: idSchema,
  stop_id: idSchema,
  external_id: z.string().nullable(),
  /** One-based position within the stop. */
  seq: countSchema,
  description: z.string(),
  ordered_qty: quantitySchema,
  /** Null until corrected; the final quantity is then `ordered_qty`. */
  actual_qty: quantitySchema.nullable(),
  deviation_reason: deviationReasonSchema.nullable(),
  unit: unitSchema,
});
export type Line = z.infer<typeof lineSchema>;
