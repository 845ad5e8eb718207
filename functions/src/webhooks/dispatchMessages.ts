import { getShard } from "@tallyway/domain/model/shards";
import type { ServerContext } from "../context";
import { hashKey } from "../store/hashKey";
import { retryOnConflict } from "../store/retryOnConflict";
import { buildPendingFields, enqueueDeliveryTasks } from "./deliveryQueue";
import { MESSAGE_FORMATS } from "./messageFormats";
import { listWebhookEndpoints, type WebhookEndpoint } from "./webhookEndpoints";
import {
  getDeliveryCollection,
  getMessageCollection,
  type WebhookDelivery,
  type WebhookMessage,
} from "./webhookStore";

const DISPATCH_PAGE_SIZE = 50;

function isLoadingMessage({ payload }: WebhookMessage): boolean {
  return payload.type === "loaded" || payload.type === "pickup";
}

/** X12 has one status, CP, for both `loaded` and `pickup`. Only the first in each attempt at a stop sends it. */
async function isRepeatedLoading(context: ServerContext, message: WebhookMessage): Promise<boolean> {
  if (!isLoadingMessage(message)) return false;
  const { docs } = await getMessageCollection(context)
    .where("transport_id", "==", message.transport_id)
    .where("stop_id", "==", message.stop_id)
    .get();
  const previousMessage = docs
    .map((snapshot) => snapshot.data())
    .filter((other) => other.sequence_number < message.sequence_number)
    .sort((left, right) => left.sequence_number - right.sequence_number)
    .findLast((other) => isLoadingMessage(other) || other.payload.type === "stop_reopened");
  return previousMessage !== undefined && isLoadingMessage(previousMessage);
}

async function listRecipients(
  context: ServerContext,
  message: WebhookMessage,
  endpoints: WebhookEndpoint[],
): Promise<WebhookEndpoint[]> {
  const subscribers = endpoints.filter(
    ({ event_types, format }) =>
      (event_types?.some((type) => type === message.payload.type) ?? true) &&
      MESSAGE_FORMATS[format].canWrite(message.payload),
  );
  const mergingEndpoints = subscribers.filter(
    ({ event_types: types, format }) =>
      format === "x12" && (!types || (types.includes("loaded") && types.includes("pickup"))),
  );
  return mergingEndpoints.length > 0 && (await isRepeatedLoading(context, message))
    ? subscribers.filter((endpoint) => !mergingEndpoints.includes(endpoint))
    : subscribers;
}

function buildDelivery(context: ServerContext, message: WebhookMessage, endpointId: string): WebhookDelivery {
  const { principal_id, transport_id, sequence_number, payload } = message;
  return {
    ...buildPendingFields(context),
    id: hashKey(endpointId, transport_id, sequence_number),
    endpoint_id: endpointId,
    principal_id,
    transport_id,
    sequence_number,
    message_id: payload.id,
    type: payload.type,
    control_number: null,
    shard: getShard(transport_id),
    created_at: context.getNow(),
    last_attempt_at: null,
    last_response_status: null,
    last_error: null,
  };
}

/** Returns the number of dispatched messages. */
async function dispatchPage(context: ServerContext, transportId: string): Promise<number> {
  const { docs } = await getMessageCollection(context)
    .where("transport_id", "==", transportId)
    .where("is_dispatched", "==", false)
    .orderBy("sequence_number")
    .limit(DISPATCH_PAGE_SIZE)
    .get();
  if (!docs[0]) return 0;

  const endpoints = await listWebhookEndpoints(context, docs[0].data().principal_id);
  const batch = context.firestore.batch();
  const deliveries: WebhookDelivery[] = [];
  for (const snapshot of docs) {
    const message = snapshot.data();
    const recipients = await listRecipients(context, message, endpoints);
    deliveries.push(...recipients.map((endpoint) => buildDelivery(context, message, endpoint.id)));
    batch.update(snapshot.ref, { is_dispatched: true }, { lastUpdateTime: snapshot.updateTime });
  }
  for (const delivery of deliveries) batch.create(getDeliveryCollection(context).doc(delivery.id), delivery);
  await batch.commit();
  await enqueueDeliveryTasks(context, deliveries);
  return docs.length;
}

/**
 * Creates the deliveries of all undispatched messages of a transport, oldest first, so that a delivery never
 * exists before those that precede it. Safe to repeat, reorder and run concurrently, as triggers are.
 */
export async function dispatchMessages(context: ServerContext, transportId: string): Promise<void> {
  let messageCount: number;
  do {
    messageCount = await retryOnConflict(() => dispatchPage(context, transportId));
  } while (messageCount === DISPATCH_PAGE_SIZE);
}
