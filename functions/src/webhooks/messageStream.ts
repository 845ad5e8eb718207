import type { WebhookBody } from "@tallyway/domain/webhooks/webhookSchemas";
import type { ServerContext } from "../context";
import { getTypedCollection } from "../store/collections";
import { retryOnConflict } from "../store/retryOnConflict";
import { getMessageCollection } from "./webhookStore";

/**
 * Numbers messages only after they have committed. A cursor over `created_at` would skip a message whose commit
 * became visible after a later one, and a counter in the writers' batches would serialize all of a principal's reports.
 */
async function assignStreamPositions(
  context: ServerContext,
  principalId: string,
  limit: number,
): Promise<void> {
  const counter = await getTypedCollection<{ last_position: number }>(context, "webhookStreams")
    .doc(principalId)
    .get();
  const { docs } = await getMessageCollection(context)
    .where("principal_id", "==", principalId)
    .where("stream_position", "==", null)
    .orderBy("created_at")
    .orderBy("sequence_number")
    .limit(limit)
    .get();
  if (docs.length === 0) return;

  const lastPosition = counter.data()?.last_position ?? 0;
  const counterFields = { last_position: lastPosition + docs.length };
  const batch = context.firestore.batch();
  if (counter.updateTime) batch.update(counter.ref, counterFields, { lastUpdateTime: counter.updateTime });
  else batch.create(counter.ref, counterFields);
  docs.forEach((snapshot, index) =>
    batch.update(snapshot.ref, { stream_position: lastPosition + index + 1 }),
  );
  await batch.commit();
}

/** Returns up to `limit` of the principal's messages after `afterPosition`. */
export async function readMessageStream(
  context: ServerContext,
  principalId: string,
  afterPosition: number,
  limit: number,
): Promise<{ messages: WebhookBody[]; lastPosition: number; hasMore: boolean }> {
  await retryOnConflict(() => assignStreamPositions(context, principalId, limit + 1));
  const { docs } = await getMessageCollection(context)
    .where("principal_id", "==", principalId)
    .where("stream_position", ">", afterPosition)
    .orderBy("stream_position")
    .limit(limit + 1)
    .get();
  const page = docs.slice(0, limit).map((snapshot) => snapshot.data());
  return {
    messages: page.map((message) => message.payload),
    lastPosition: page.at(-1)?.stream_position ?? afterPosition,
    hasMore: docs.length > limit,
  };
}
