import { addSeconds } from "@tallyway/domain/positions/time";
import * as z from "zod";
import type { ServerContext } from "../context";
import { createNotFoundError } from "../store/collections";
import { getDeliveryCollection, getExpiry, type WebhookDelivery } from "./webhookStore";

export const DELIVERY_FUNCTION_NAME = "deliverWebhooks";
const LOG_RETENTION_DAYS = 30;
const SWEEP_GRACE_SECONDS = 60;

/** A task sends the queue of one transport and endpoint. */
export const deliveryTaskSchema = z.object({
  endpoint_id: z.string(),
  transport_id: z.string(),
  not_before: z.string().nullable(),
});
export type DeliveryTask = z.infer<typeof deliveryTaskSchema>;
export type QueueKey = Omit<DeliveryTask, "not_before">;

type Schedule = Pick<WebhookDelivery, "next_attempt_at" | "sweep_at">;

export function buildSchedule(now: string, delaySeconds: number): Schedule {
  return {
    next_attempt_at: addSeconds(now, delaySeconds),
    sweep_at: addSeconds(now, delaySeconds + SWEEP_GRACE_SECONDS),
  };
}

/** The fields that start a delivery's retry period. */
export function buildPendingFields(
  context: ServerContext,
): Schedule & Pick<WebhookDelivery, "status" | "queued_at" | "attempt_count" | "expires_at"> {
  const now = context.getNow();
  return {
    status: "pending",
    queued_at: now,
    attempt_count: 0,
    next_attempt_at: null,
    sweep_at: addSeconds(now, SWEEP_GRACE_SECONDS),
    expires_at: getExpiry(context, LOG_RETENTION_DAYS),
  };
}

export function enqueueDeliveryTask(
  context: ServerContext,
  { endpoint_id, transport_id }: QueueKey,
  delaySeconds = 0,
): Promise<void> {
  const not_before = delaySeconds > 0 ? addSeconds(context.getNow(), delaySeconds) : null;
  const task: DeliveryTask = { endpoint_id, transport_id, not_before };
  return context.enqueueTask(DELIVERY_FUNCTION_NAME, task, delaySeconds > 0 ? { delaySeconds } : {});
}

/** Enqueues one task for each queue that `deliveries` belong to. */
export async function enqueueDeliveryTasks(context: ServerContext, deliveries: QueueKey[]): Promise<void> {
  const queues = new Map(deliveries.map((key) => [`${key.endpoint_id}/${key.transport_id}`, key]));
  await Promise.all([...queues.values()].map((key) => enqueueDeliveryTask(context, key)));
}

/** Sends a delivery again under its message id, with a new retry period. */
export async function replayDelivery(
  context: ServerContext,
  endpointId: string,
  deliveryId: string,
): Promise<WebhookDelivery> {
  const reference = getDeliveryCollection(context).doc(deliveryId);
  const delivery = (await reference.get()).data();
  if (delivery?.endpoint_id !== endpointId) throw createNotFoundError("deliveries", deliveryId);
  const pendingFields = buildPendingFields(context);
  await reference.update(pendingFields);
  await enqueueDeliveryTask(context, delivery);
  return { ...delivery, ...pendingFields };
}
