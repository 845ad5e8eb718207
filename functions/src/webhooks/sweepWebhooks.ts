import { addSeconds } from "@tallyway/domain/positions/time";
import { SHARDS } from "@tallyway/domain/model/shards";
import { error as logError } from "firebase-functions/logger";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { enqueueDeliveryTasks } from "./deliveryQueue";
import { dispatchMessages } from "./dispatchMessages";
import { getDeliveryCollection, getMessageCollection } from "./webhookStore";

const SWEEP_PAGE_SIZE = 1000;
const SWEEP_CONCURRENCY = 10;
/** A delivery behind a failing one stays overdue. Postponing it keeps an unreachable endpoint from filling every page. */
const RECHECK_SECONDS = 1800;

/** Does the work of message triggers and delivery tasks that never ran. */
export async function sweepWebhooks(context: ServerContext): Promise<void> {
  const messages = await getMessageCollection(context)
    .where("is_dispatched", "==", false)
    .limit(SWEEP_PAGE_SIZE)
    .get();
  const transportIds = new Set(messages.docs.map((snapshot) => snapshot.data().transport_id));
  await pLimit(SWEEP_CONCURRENCY).map([...transportIds], (transportId) =>
    dispatchMessages(context, transportId).catch((error: unknown) =>
      logError("Webhook sweep failed", { transportId, error: String(error) }),
    ),
  );

  const now = context.getNow();
  const deliveries = await getDeliveryCollection(context)
    .where("status", "==", "pending")
    .where("shard", "in", SHARDS)
    .where("sweep_at", "<=", now)
    .orderBy("sweep_at")
    .limit(SWEEP_PAGE_SIZE)
    .get();
  const batch = context.firestore.batch();
  for (const snapshot of deliveries.docs)
    batch.update(snapshot.ref, { sweep_at: addSeconds(now, RECHECK_SECONDS) });
  await batch.commit();
  await enqueueDeliveryTasks(
    context,
    deliveries.docs.map((snapshot) => snapshot.data()),
  );
}
