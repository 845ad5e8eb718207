import type { WebhookBody } from "@tallyway/domain/webhooks/webhookSchemas";
import { Webhook } from "standardwebhooks";
import type { ServerContext } from "../context";
import { MAX_CONTROL_NUMBER, type Envelope } from "../edi/envelope";
import { MESSAGE_FORMATS } from "./messageFormats";
import type { WebhookClient } from "./webhookClient";
import { getEndpointCollection, type WebhookEndpoint } from "./webhookEndpoints";

export interface SendResult {
  response_status: number | null;
  /** Null when the receiver answered 2xx. */
  error: string | null;
}

/** EDI receivers refuse a repeated interchange control number, so each endpoint counts its own. JSON needs none. */
export async function reserveControlNumber(
  context: ServerContext,
  endpoint: WebhookEndpoint,
): Promise<number | null> {
  if (endpoint.format === "json") return null;
  const reference = getEndpointCollection(context).doc(endpoint.id);
  return context.firestore.runTransaction(async (transaction) => {
    const lastControlNumber = (await transaction.get(reference)).data()?.last_control_number ?? 0;
    const controlNumber = (lastControlNumber % MAX_CONTROL_NUMBER) + 1;
    transaction.update(reference, { last_control_number: controlNumber });
    return controlNumber;
  });
}

/** Sends `message` once, signed to the Standard Webhooks specification. Never rejects. */
export async function sendMessage(
  context: ServerContext,
  client: WebhookClient,
  endpoint: WebhookEndpoint,
  message: WebhookBody,
  interchange: { controlNumber: number | null; createdAt: string },
): Promise<SendResult> {
  const { contentType, writeBody } = MESSAGE_FORMATS[endpoint.format];
  const envelope: Envelope = {
    senderId: endpoint.edi.sender_id,
    receiverId: endpoint.edi.receiver_id,
    carrierCode: endpoint.edi.carrier_codes[message.carrier_id] ?? null,
    controlNumber: interchange.controlNumber ?? 0,
    createdAt: interchange.createdAt,
  };
  const sentAt = new Date(context.getNow());
  try {
    const body = writeBody(message, envelope);
    const headers = {
      "content-type": contentType,
      "user-agent": "Tallyway-Webhooks/1",
      "webhook-id": message.id,
      "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
      "webhook-signature": new Webhook(endpoint.secret).sign(message.id, sentAt, body),
    };
    const status = await client.postMessage(endpoint.url, headers, body);
    const isSuccess = status >= 200 && status < 300;
    return { response_status: status, error: isSuccess ? null : `The receiver answered ${status}` };
  } catch (error) {
    return { response_status: null, error: String(error) };
  }
}

export async function sendTestMessage(
  context: ServerContext,
  client: WebhookClient,
  endpoint: WebhookEndpoint,
): Promise<SendResult> {
  const createdAt = context.getNow();
  const message: WebhookBody = {
    id: context.createId(),
    type: "test",
    sequence_number: 0,
    reference: "TEST",
    external_id: null,
    transport_id: "test",
    carrier_id: "test",
    status: "in_progress",
    outcome: null,
    occurred_at: createdAt,
    lat: null,
    lng: null,
    stop_id: null,
    stop_seq: null,
    stop_external_id: null,
    stop_kind: null,
    qty_changes: [],
  };
  const controlNumber = await reserveControlNumber(context, endpoint);
  return sendMessage(context, client, endpoint, message, { controlNumber, createdAt });
}
