import { LIMITS } from "@tallyway/domain/limits";
import type { Transport } from "@tallyway/domain/model/transports";
import type { WebhookPayload } from "@tallyway/domain/webhooks/webhookPayloads";
import { FieldValue, type WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getExpiry, getMessageCollection, getMessageDocumentId } from "./webhookStore";

/** Adds one message per payload to `batch`, numbered after `transport.last_sequence_number`. */
export function appendWebhookMessages(
  context: ServerContext,
  batch: WriteBatch,
  transport: Transport,
  payloads: readonly WebhookPayload[],
): void {
  payloads.forEach((payload, index) => {
    const sequenceNumber = transport.last_sequence_number + index + 1;
    batch.create(getMessageCollection(context).doc(getMessageDocumentId(transport.id, sequenceNumber)), {
      transport_id: transport.id,
      principal_id: transport.principal_id,
      stop_id: payload.stop_id,
      sequence_number: sequenceNumber,
      payload: { ...payload, sequence_number: sequenceNumber },
      is_dispatched: false,
      stream_position: null,
      created_at: FieldValue.serverTimestamp(),
      // A payload holds a position, so it expires when positions do.
      expires_at: getExpiry(context, LIMITS.positionRetentionDays),
    });
  });
}
