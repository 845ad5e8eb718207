import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema } from "../model/common";
import { positionFixSchema } from "../model/positions";
import {
  incidentTypeSchema,
  quantityChangeSchema,
  signaturePointCountSchema,
  signerNameSchema,
  signerRoleSchema,
} from "../model/reports";
import { deviationReasonSchema, stopFailureReasonSchema } from "../model/stops";
import type { ReportFile } from "../reports/reportInput";

export const delayMinutesSchema = z
  .int()
  .min(1)
  .max(7 * 24 * 60);
export const messageTextSchema = z.string().trim().max(LIMITS.maxChatMessageLength);

/** What a signer is shown. It returns with the signature, so the proof holds exactly these quantities. */
const signedContentSchema = z.object({
  stop_id: idSchema,
  qty_changes: z.array(quantityChangeSchema).max(LIMITS.maxLinesPerStop),
});
export type SignedContent = z.infer<typeof signedContentSchema>;

/**
 * What a choice does. An action names its stop, so an answer that was queued offline keeps its meaning after the
 * order changes. The page performs the `capture_` actions itself and sends their result.
 */
export const actionSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.enum([
      "accept",
      "reject",
      "confirm",
      "forward_text",
      "back",
      "send_incident",
      "confirm_quantities",
      "edit_quantities",
      "finish_paper",
      "capture_photo",
      "capture_position",
    ]),
  }),
  z.object({ type: z.literal("open"), step: z.enum(["menu", "reject", "delay", "problem", "stop"]) }),
  z.object({
    type: z.enum(["arrive", "choose_stop", "start_handover", "start_correction", "start_failure"]),
    stop_id: idSchema,
  }),
  z.object({ type: z.literal("delay"), minutes: delayMinutesSchema }),
  z.object({ type: z.literal("start_incident"), incident_type: incidentTypeSchema.exclude(["delay"]) }),
  z.object({ type: z.literal("choose_failure"), stop_id: idSchema, reason: stopFailureReasonSchema }),
  z.object({ type: z.literal("choose_line"), line_id: idSchema }),
  z.object({ type: z.literal("choose_reason"), reason: deviationReasonSchema }),
  signedContentSchema.extend({ type: z.literal("capture_signature") }),
]);
export type Action = z.infer<typeof actionSchema>;

export const messageContentSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("text"), text: messageTextSchema }),
  z.object({ kind: z.literal("choice"), action: actionSchema, label: messageTextSchema }),
  positionFixSchema.omit({ recorded_at: true }).extend({ kind: z.literal("position") }),
  z.object({ kind: z.literal("photo") }),
  signedContentSchema.extend({
    kind: z.literal("signature"),
    signer_name: signerNameSchema,
    signer_role: signerRoleSchema.exclude(["dispatcher"]),
    remarks: z.string().max(LIMITS.maxNoteLength),
    point_count: signaturePointCountSchema,
  }),
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

export type Message = MessageContent & {
  /** When the driver gave the answer, which can be long before it arrives. */
  sent_at: string;
  /** The image of a photo or a signature. */
  file?: ReportFile;
};
