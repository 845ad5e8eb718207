import * as z from "zod";
import { LIMITS } from "../limits";
import {
  countSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  quantitySchema,
  timestampSchema,
} from "./common";
import { deviationReasonSchema, stopFailureReasonSchema } from "./stops";

export const failureReasonSchema = z.enum([
  "invalid_report",
  "feature_not_licensed",
  "transport_not_accepted",
  "transport_already_accepted",
  "transport_rejected",
  "transport_completed",
  "transport_cancelled",
  "stop_not_found",
  "stop_finished",
  "stop_not_started",
  "stop_kind_mismatch",
  "stop_order_unconfirmed",
  "line_not_found",
  "driver_not_assigned",
  "permission_denied",
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

/** `dispatcher` marks a report entered on the driver's behalf. */
export const channelSchema = z.enum(["app", "dispatcher", "link", "gateway", "integration"]);
export type Channel = z.infer<typeof channelSchema>;

/** Fields shared by events, incidents and proofs. `id` equals `client_id`; null coordinates mean "no position". */
export const reportDocumentSchema = z.object({
  id: idSchema,
  client_id: idSchema,
  report_id: idSchema,
  client_seq: countSchema,
  transport_id: idSchema,
  stop_id: idSchema.nullable(),
  user_id: idSchema,
  channel: channelSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  accuracy_m: z.number().min(0).nullable(),
  occurred_at: timestampSchema,
  /** These three are null when a client writes the document; the server sets them. */
  received_at: timestampSchema.nullable(),
  failure_reason: failureReasonSchema.nullable(),
  author_name: z.string().nullable(),
});
export type ReportDocument = z.infer<typeof reportDocumentSchema>;

export const quantityChangeSchema = z
  .object({
    line_id: idSchema,
    ordered_qty: quantitySchema,
    actual_qty: quantitySchema,
    /** Null for a correction back to the ordered quantity. */
    reason: deviationReasonSchema.nullable(),
  })
  .refine((change) => change.reason !== null || change.actual_qty === change.ordered_qty, {
    path: ["reason"],
    message: "reason is required when actual_qty differs from ordered_qty",
  });
export type QuantityChange = z.infer<typeof quantityChangeSchema>;

/** The event types of the Report Event form. Each needs a stop and the `events` flag. */
export const stopEventTypeSchema = z.enum(["arrived", "loaded", "pickup", "delivery", "departed"]);
export type StopEventType = z.infer<typeof stopEventTypeSchema>;

/** The event types that a client may write. */
export const clientEventTypeSchema = z.enum([
  "accepted",
  "rejected",
  ...stopEventTypeSchema.options,
  "deviation",
  "position",
]);

export const eventTypeSchema = z.enum([...clientEventTypeSchema.options, "stop_reopened", "cancelled"]);
export type EventType = z.infer<typeof eventTypeSchema>;

export const eventSchema = reportDocumentSchema.extend({
  type: eventTypeSchema,
  note: z.string().max(LIMITS.maxStoredNoteLength).nullable(),
  /** Empty unless `type` is `deviation`. */
  qty_changes: z.array(quantityChangeSchema).max(LIMITS.maxLinesPerStop),
  is_out_of_order: z.boolean(),
  /** `occurred_at` came from arrival or departure detection and the driver confirmed it. */
  is_detected: z.boolean(),
  /** Always `sent` in Firestore; the other values describe the phone's copy. */
  sync_state: z.enum(["queued", "sent", "failed"]),
});
export type TransportEvent = z.infer<typeof eventSchema>;

export const incidentTypeSchema = z.enum(["damage", "delay", "refused", "other"]);
export type IncidentType = z.infer<typeof incidentTypeSchema>;

export const incidentDescriptionSchema = z
  .string()
  .trim()
  .min(LIMITS.minIncidentDescriptionLength)
  .max(LIMITS.maxIncidentDescriptionLength);

export const incidentSchema = reportDocumentSchema
  .extend({
    type: incidentTypeSchema,
    description: incidentDescriptionSchema,
    line_ids: z.array(idSchema).max(LIMITS.maxLinesPerStop),
    new_eta: timestampSchema.nullable(),
    /** Set when the incident fails its stop. */
    stop_failure_reason: stopFailureReasonSchema.nullable(),
  })
  .refine(
    ({ type, new_eta, occurred_at }) => type !== "delay" || (new_eta !== null && new_eta > occurred_at),
    {
      path: ["new_eta"],
      message: "new_eta of a delay must be later than occurred_at",
    },
  );
export type Incident = z.infer<typeof incidentSchema>;

export const deviationSchema = z.object({
  id: idSchema,
  transport_id: idSchema,
  stop_id: idSchema,
  line_id: idSchema,
  event_id: idSchema,
  ordered_qty: quantitySchema,
  actual_qty: quantitySchema,
  reason: deviationReasonSchema,
});
export type Deviation = z.infer<typeof deviationSchema>;

export const signerNameSchema = z
  .string()
  .trim()
  .min(LIMITS.minSignerNameLength)
  .max(LIMITS.maxSignerNameLength);
export const signaturePointCountSchema = z.int().min(LIMITS.minSignaturePoints);

export const signerRoleSchema = z.enum(["site", "driver", "dispatcher"]);
export type SignerRole = z.infer<typeof signerRoleSchema>;

export const proofSchema = reportDocumentSchema.extend({
  stop_id: idSchema,
  kind: z.enum(["pop", "pod"]),
  signer_name: signerNameSchema,
  signer_role: signerRoleSchema,
  remarks: z.string().max(LIMITS.maxNoteLength).nullable(),
  /** Id of the attachment of kind `signature`. */
  signature_file_id: idSchema,
  signature_point_count: signaturePointCountSchema,
  signed_at: timestampSchema,
  status: z.enum(["draft", "signed", "uploaded"]),
});
export type Proof = z.infer<typeof proofSchema>;

export const mediaTypeSchema = z.enum(["image/jpeg", "image/png", "application/pdf"]);
export type MediaType = z.infer<typeof mediaTypeSchema>;

/** `{author id}/{sha256 of the bytes}`. */
export const remoteKeySchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}\/[0-9a-f]{64}$/);

export const attachmentSchema = z.object({
  id: idSchema,
  client_id: idSchema,
  report_id: idSchema,
  transport_id: idSchema,
  user_id: idSchema,
  owner_type: z.enum(["transport", "event", "incident", "proof"]),
  owner_id: idSchema,
  kind: z.enum(["photo", "scan", "signature", "document"]),
  /** Marks the generated proof summary among the attachments of kind `document`. */
  is_summary: z.boolean(),
  /** Zero-based position within the report. */
  seq: countSchema,
  remote_key: remoteKeySchema.nullable(),
  /** Path relative to the author's media directory; empty when the server received the file directly. */
  local_uri: z.string().max(LIMITS.maxAddressLength),
  mime: mediaTypeSchema,
  size_bytes: z.int().min(1).max(LIMITS.maxFileBytes),
  upload_state: z.enum(["pending", "uploaded", "failed"]),
  created_at: timestampSchema,
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** One user action and all of its documents, which are stored in one commit. */
export const reportSchema = z.object({
  id: idSchema,
  transport_id: idSchema,
  user_id: idSchema,
  /** At most a deviation event followed by the pickup or delivery event. */
  events: z.array(eventSchema).max(2),
  incidents: z.array(incidentSchema).max(1),
  proofs: z.array(proofSchema).max(1),
  /** The user's files, plus a signature and a summary. */
  attachments: z.array(attachmentSchema).max(LIMITS.maxPhotosPerReport + 2),
});
export type Report = z.infer<typeof reportSchema>;
