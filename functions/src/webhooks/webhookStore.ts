import { addSeconds } from "@tallyway/domain/positions/time";
import type { WebhookBody } from "@tallyway/domain/webhooks/webhookSchemas";
import { Timestamp, type CollectionReference } from "firebase-admin/firestore";
import * as z from "zod";
import type { ServerContext } from "../context";
import { getTypedCollection } from "../store/collections";

const DAY_SECONDS = 86_400;

/** Stored at `webhookMessages/{transport_id}_{sequence_number}`. */
export type WebhookMessage = {
  transport_id: string;
  principal_id: string;
  stop_id: string | null;
  sequence_number: number;
  payload: WebhookBody;
  /** True once each subscribed endpoint has its delivery. */
  is_dispatched: boolean;
  /** Position in the principal's polling stream; null until a poll assigns it. */
  stream_position: number | null;
  created_at: Timestamp;
  expires_at: Timestamp;
};

export const deliveryLogEntrySchema = z.object({
  id: z.string(),
  endpoint_id: z.string(),
  message_id: z.string(),
  type: z.string(),
  transport_id: z.string(),
  sequence_number: z.int(),
  status: z.enum(["pending", "delivered", "failed"]),
  queued_at: z.iso.datetime().describe("Start of the retry period. A replay resets it."),
  attempt_count: z.int(),
  next_attempt_at: z.iso.datetime().nullable(),
  last_attempt_at: z.iso.datetime().nullable(),
  last_response_status: z.int().nullable(),
  last_error: z.string().nullable(),
});

/** One message for one endpoint. */
export type WebhookDelivery = z.infer<typeof deliveryLogEntrySchema> & {
  principal_id: string;
  /** EDI interchange control number, assigned before the first attempt. */
  control_number: number | null;
  created_at: string;
  /** When the sweep assumes that the task of this pending delivery is lost. */
  sweep_at: string;
  shard: number;
  expires_at: Timestamp;
};

export function getMessageCollection(context: ServerContext): CollectionReference<WebhookMessage> {
  return getTypedCollection(context, "webhookMessages");
}

export function getDeliveryCollection(context: ServerContext): CollectionReference<WebhookDelivery> {
  return getTypedCollection(context, "webhookDeliveries");
}

export function getMessageDocumentId(transportId: string, sequenceNumber: number): string {
  return `${transportId}_${sequenceNumber}`;
}

/** Returns the value of a TTL field. */
export function getExpiry(context: ServerContext, retentionDays: number): Timestamp {
  return Timestamp.fromDate(new Date(addSeconds(context.getNow(), retentionDays * DAY_SECONDS)));
}
