import { addSeconds } from "@tallyway/domain/positions/time";
import { GrpcStatus, type DocumentReference, type Timestamp } from "firebase-admin/firestore";
import { warn as logWarning } from "firebase-functions/logger";
import type { ServerContext } from "../context";
import { retryOnConflict } from "../store/retryOnConflict";
import { buildSchedule, enqueueDeliveryTask, type DeliveryTask, type QueueKey } from "./deliveryQueue";
import { reserveControlNumber, sendMessage, type SendResult } from "./sendMessage";
import type { WebhookClient } from "./webhookClient";
import { getEndpointCollection } from "./webhookEndpoints";
import {
  getDeliveryCollection,
  getMessageCollection,
  getMessageDocumentId,
  type WebhookDelivery,
} from "./webhookStore";

const RETRY_PERIOD_SECONDS = 72 * 3600;
const MAX_BACKOFF_SECONDS = 1800;
/** Longer than a request's timeout. */
const LEASE_SECONDS = 60;
/** A task hands over to a new one after this time, well within the function's timeout. */
const TASK_BUDGET_SECONDS = 120;

interface Lease {
  delivery: WebhookDelivery;
  reference: DocumentReference<WebhookDelivery>;
  writeTime: Timestamp;
}

/**
 * The first pending delivery is the queue's cursor, and moving its `next_attempt_at` ahead is the lease.
 * Returns null when the queue is empty, leased or backing off: another task then continues it.
 */
async function leaseNextDelivery(context: ServerContext, queue: QueueKey): Promise<Lease | null> {
  const { docs } = await getDeliveryCollection(context)
    .where("endpoint_id", "==", queue.endpoint_id)
    .where("transport_id", "==", queue.transport_id)
    .where("status", "==", "pending")
    .orderBy("sequence_number")
    .limit(1)
    .get();
  const [snapshot] = docs;
  const now = context.getNow();
  if (!snapshot || (snapshot.data().next_attempt_at ?? now) > now) return null;
  const { writeTime } = await snapshot.ref.update(buildSchedule(now, LEASE_SECONDS), {
    lastUpdateTime: snapshot.updateTime,
  });
  return { delivery: snapshot.data(), reference: snapshot.ref, writeTime };
}

async function updateLeasedDelivery(lease: Lease, fields: Partial<WebhookDelivery>): Promise<void> {
  ({ writeTime: lease.writeTime } = await lease.reference.update(fields, {
    lastUpdateTime: lease.writeTime,
  }));
}

/** Returns null when the endpoint was deleted or the message has expired. */
async function sendDelivery(
  context: ServerContext,
  client: WebhookClient,
  lease: Lease,
): Promise<SendResult | null> {
  const { delivery } = lease;
  const [endpointSnapshot, messageSnapshot] = await Promise.all([
    getEndpointCollection(context).doc(delivery.endpoint_id).get(),
    getMessageCollection(context)
      .doc(getMessageDocumentId(delivery.transport_id, delivery.sequence_number))
      .get(),
  ]);
  const endpoint = endpointSnapshot.data();
  const message = messageSnapshot.data();
  if (!endpoint || !message) return null;
  const controlNumber = delivery.control_number ?? (await reserveControlNumber(context, endpoint));
  if (controlNumber !== delivery.control_number)
    await updateLeasedDelivery(lease, { control_number: controlNumber });
  return sendMessage(context, client, endpoint, message.payload, {
    controlNumber,
    createdAt: delivery.created_at,
  });
}

async function attemptDelivery(context: ServerContext, client: WebhookClient, lease: Lease): Promise<void> {
  const { delivery } = lease;
  const result = await sendDelivery(context, client, lease);
  if (!result) {
    const last_error = "The endpoint or the message no longer exists";
    return updateLeasedDelivery(lease, { status: "failed", next_attempt_at: null, last_error });
  }

  const now = context.getNow();
  const attempt = {
    attempt_count: delivery.attempt_count + 1,
    last_attempt_at: now,
    last_response_status: result.response_status,
    last_error: result.error,
    next_attempt_at: null,
  };
  if (result.error === null) return updateLeasedDelivery(lease, { ...attempt, status: "delivered" });

  const isFinalAttempt = now >= addSeconds(delivery.queued_at, RETRY_PERIOD_SECONDS);
  logWarning("Webhook attempt failed", {
    deliveryId: delivery.id,
    endpointId: delivery.endpoint_id,
    responseStatus: result.response_status,
    attemptCount: attempt.attempt_count,
    isFinalAttempt,
  });
  if (isFinalAttempt) return updateLeasedDelivery(lease, { ...attempt, status: "failed" });
  const backoffSeconds = Math.min(2 ** delivery.attempt_count, MAX_BACKOFF_SECONDS);
  await updateLeasedDelivery(lease, { ...attempt, ...buildSchedule(now, backoffSeconds) });
  await enqueueDeliveryTask(context, delivery, backoffSeconds);
}

/** A replay, the sweep, or a task that found the lease expired has written the delivery. */
function isLostLease(error: unknown): boolean {
  return error instanceof Error && "code" in error && error.code === GrpcStatus.FAILED_PRECONDITION;
}

/** Sends one queue in `sequence_number` order until it is empty or an attempt fails. Safe to run concurrently. */
export async function deliverMessages(
  context: ServerContext,
  client: WebhookClient,
  task: DeliveryTask,
): Promise<void> {
  const startedAt = context.getNow();
  // Ending successfully would drop the only task of a queue that is backing off.
  if (task.not_before !== null && startedAt < task.not_before)
    throw new Error(`The task was dispatched before not_before ${task.not_before}; the queue will retry it`);

  while (context.getNow() < addSeconds(startedAt, TASK_BUDGET_SECONDS)) {
    const lease = await retryOnConflict(() => leaseNextDelivery(context, task));
    if (!lease) return;
    await attemptDelivery(context, client, lease).catch((error: unknown) => {
      if (!isLostLease(error)) throw error;
      return enqueueDeliveryTask(context, task, LEASE_SECONDS);
    });
  }
  await enqueueDeliveryTask(context, task);
}
