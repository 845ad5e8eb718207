import * as z from "zod";
import { countSchema, idSchema, referenceSchema, timestampSchema } from "./common";
import { arrivalEstimateSchema } from "./estimates";
import type { Attachment, Incident, Proof, TransportEvent } from "./reports";
import type { Line, Stop } from "./stops";

export const transportStatusSchema = z.enum([
  "requested",
  "accepted",
  "rejected",
  "in_progress",
  "completed",
  "cancelled",
]);
export type TransportStatus = z.infer<typeof transportStatusSchema>;

export const outcomeSchema = z.enum(["full", "partial", "failed"]);
export type Outcome = z.infer<typeof outcomeSchema>;

export const figureKeySchema = z.enum(["late", "not_in_full", "incidents", "waiting"]);
export type FigureKey = z.infer<typeof figureKeySchema>;

/** Fields that `summarizeTransport` derives, so that a list row or an aggregate needs no other document. */
const transportSummarySchema = z.object({
  is_open: z.boolean(),
  reference_key: z.string(),
  search_keys: z.array(z.string()),
  stop_ids: z.array(idSchema),
  origin: z.string(),
  destination: z.string(),
  /** The first window, or `created_at` when no stop has one. Lists sort and filter by it. */
  scheduled_at: timestampSchema,
  next_stop_id: idSchema.nullable(),
  next_stop_window_from: timestampSchema.nullable(),
  next_stop_window_to: timestampSchema.nullable(),
  next_stop_time_zone: z.string().nullable(),
  /** Earliest `window_to` among the stops that the driver has not reached. */
  overdue_at: timestampSchema.nullable(),
  /** End of the free waiting time at the stop where the driver is waiting. */
  free_waiting_ends_at: timestampSchema.nullable(),
  stop_count: countSchema,
  finished_stop_count: countSchema,
  deviation_count: countSchema,
  proof_missing_count: countSchema,
  /** The first stop whose proof is missing. */
  proof_missing_stop_id: idSchema.nullable(),
  /** Reached stops that have a `window_to`, and those of them reached by then. */
  timed_stop_count: countSchema,
  on_time_stop_count: countSchema,
  /** Finished stops with a known arrival, and their total waiting time. */
  waited_stop_count: countSchema,
  waiting_minutes: countSchema,
  /** The kinds of the unhandled attention items, due or not. */
  attention_kinds: z.array(z.string()),
  /** The overview figures whose drill-down lists this transport. */
  figure_keys: z.array(figureKeySchema),
});

export const transportCoreSchema = z.object({
  id: idSchema,
  reference: referenceSchema,
  external_id: z.string().nullable(),
  principal_id: idSchema,
  principal_name: z.string(),
  carrier_id: idSchema,
  carrier_name: z.string(),
  /** A user's uid, or `link_{id}` for the holder of a driver link. */
  driver_id: idSchema.nullable(),
  driver_name: z.string().nullable(),
  vehicle_plate: z.string().nullable(),
  source: z.enum(["scan", "digital"]),
  /** Who may change the order: the principal's system, or the carrier's dispatchers. */
  managed_by: z.enum(["principal", "carrier"]),
  status: transportStatusSchema,
  outcome: outcomeSchema.nullable(),
  /** The arrival time from the latest delay report. Predictions are in `estimate`. */
  eta: timestampSchema.nullable(),
  /** The stop that `eta` was reported for. */
  eta_stop_id: idSchema.nullable(),
  estimate: arrivalEstimateSchema.nullable(),
  free_waiting_minutes: countSchema,
  duplicate_of: idSchema.nullable(),
  /** Rises with each change that the driver must notice; the change is unseen while above `seen_revision`. */
  revision: countSchema,
  seen_revision: countSchema,
  last_change: z.enum(["assigned", "stops_changed", "cancelled"]).nullable(),
  incident_count: countSchema,
  open_incident_count: countSchema,
  /** Open documents in `failedReports`. */
  failed_report_count: countSchema,
  /** Attention kind to the fingerprint that it had when a dispatcher marked it handled. */
  handled_attention: z.record(z.string(), z.string()),
  /** `sequence_number` of the latest webhook message. */
  last_sequence_number: countSchema,
  created_at: timestampSchema,
  updated_at: timestampSchema,
  /** When the transport became rejected, completed or cancelled. */
  closed_at: timestampSchema.nullable(),
});
export type TransportCore = z.infer<typeof transportCoreSchema>;

export const transportSchema = transportCoreSchema.extend(transportSummarySchema.shape);
export type Transport = z.infer<typeof transportSchema>;

/** What `applyReport` reads and writes. `stops` is complete and in `seq` order. */
export interface TransportState {
  transport: Transport;
  stops: Stop[];
  lines: Line[];
}

/** A transport with its report documents: what a detail screen shows and the phone caches. */
export interface TransportBundle extends TransportState {
  events: TransportEvent[];
  incidents: Incident[];
  proofs: Proof[];
  attachments: Attachment[];
}
