import type { Transport } from "@tallyway/domain/model/transports";
import type { WebhookPayload } from "@tallyway/domain/webhooks/webhookPayloads";
import { FieldValue, type WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "../context";

/** Adds one message per payload to `batch`, numbered after `transport.last_sequence_number`. */
export function appendWebhookMessages(
  context: ServerContext,
  batch: WriteBatch,
  transport: Transport,
  payloads: readonly WebhookPayload[],
): void {
  payloads.forEach((payload, index) => {
    const sequenceNumber = transport.last_sequence_number + index + 1;
    batch.create(context.firestore.doc(`webhookMessages/${transport.id}_${sequenceNumber}`), {
      transport_id: transport.id,
      principal_id: transport.principal_id,
      sequence_number: sequenceNumber,
      payload: { ...payload, sequence_number: sequenceNumber },
      created_at: FieldValue.serverTimestamp(),
    });
  });
}
