import * as z from "zod";
import { idSchema, timestampSchema } from "../model/common";
import { estimateGradeSchema } from "../model/estimates";
import {
  attachmentSchema,
  channelSchema,
  eventTypeSchema,
  incidentTypeSchema,
  proofSchema,
  signerRoleSchema,
} from "../model/reports";
import { deviationReasonSchema, stopFailureReasonSchema, stopKindSchema, unitSchema } from "../model/stops";
import { outcomeSchema, transportStatusSchema } from "../model/transports";

const basePayloadSchema = z.object({
  id: idSchema.describe("Stable across retries, replays and polling. Deduplicate by it."),
  sequence_number: z.int().describe("Counts the messages of one transport_id from 1."),
  reference: z.string(),
  external_id: z.string().nullable().describe("Null for a transport that the carrier scanned or entered."),
  transport_id: idSchema,
  carrier_id: idSchema,
  status: transportStatusSchema.describe("The transport's status after the report."),
  outcome: outcomeSchema.nullable(),
  occurred_at: timestampSchema,
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  stop_id: idSchema.nullable(),
  stop_seq: z.int().nullable(),
  stop_external_id: z.string().nullable(),
  stop_kind: stopKindSchema.nullable(),
  qty_changes: z.array(
    z.object({
      line: z.string().describe("The line's external_id, or L and its one-based index in the stop."),
      ordered: z.number(),
      actual: z.number(),
    }),
  ),
});
export type BasePayload = Omit<z.infer<typeof basePayloadSchema>, "sequence_number">;

const payloadLineSchema = z.object({
  line: z.string(),
  description: z.string(),
  unit: unitSchema,
  deviation_reason: deviationReasonSchema.nullable(),
});
export type PayloadLine = z.infer<typeof payloadLineSchema>;

const filesSchema = z.array(attachmentSchema.pick({ id: true, kind: true, mime: true }));
export type PayloadFiles = z.infer<typeof filesSchema>;

const reportPayloadSchema = basePayloadSchema.extend({
  channel: channelSchema,
  lines: z.array(payloadLineSchema).describe("The lines that the report concerns."),
  files: filesSchema.describe("The report's photos, which may still be uploading."),
});

export const webhookBodySchema = z
  .discriminatedUnion("type", [
    reportPayloadSchema.extend({ type: eventTypeSchema, note: z.string().nullable() }),
    reportPayloadSchema.extend({
      type: z.literal("incident"),
      incident_type: incidentTypeSchema,
      description: z.string(),
      new_eta: timestampSchema.nullable(),
      stop_failure_reason: stopFailureReasonSchema.nullable(),
    }),
    basePayloadSchema.extend({
      type: z.literal("proof_uploaded"),
      proof_kind: proofSchema.shape.kind,
      signer_name: z.string(),
      signer_role: signerRoleSchema,
      remarks: z.string().nullable(),
      files: filesSchema,
    }),
    basePayloadSchema.extend({
      type: z.literal("eta_changed"),
      estimated_arrival: timestampSchema,
      grade: estimateGradeSchema.nullable(),
    }),
    basePayloadSchema.extend({ type: z.enum(["completed", "test"]) }),
  ])
  .meta({ id: "WebhookMessage" });
export type WebhookBody = z.infer<typeof webhookBodySchema>;

export const messageTypeSchema = z.enum([
  ...eventTypeSchema.options,
  "incident",
  "proof_uploaded",
  "eta_changed",
  "completed",
]);
