import { FieldValue, Timestamp, type DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getTypedCollection } from "../store/collections";
import { hashKey } from "../store/hashKey";

/** At most `maxCount` attempts per subject in each fixed window. */
export interface RateLimitPolicy {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

export interface RateLimitResult {
  isAllowed: boolean;
  /** Time until the window ends, for `Retry-After`. */
  retryAfterSeconds: number;
  /** Decrements the attempt count. A policy against guessing calls it on success, so that only failures count. */
  refundAttempt: () => Promise<void>;
}

type Counter = { count: number; expires_at: Timestamp };

function getWindow(
  context: ServerContext,
  policy: RateLimitPolicy,
  subject: string,
): { reference: DocumentReference<Counter>; endMs: number; retryAfterSeconds: number } {
  const nowMs = Date.parse(context.getNow());
  const windowMs = policy.windowSeconds * 1000;
  const endMs = (Math.floor(nowMs / windowMs) + 1) * windowMs;
  const reference = getTypedCollection<Counter>(context, "rateLimits").doc(
    hashKey(policy.name, subject, endMs),
  );
  return { reference, endMs, retryAfterSeconds: Math.ceil((endMs - nowMs) / 1000) };
}

/** Counts one attempt of `subject`. It increments before it reads, so concurrent attempts cannot exceed the limit. */
export async function consumeRateLimit(
  context: ServerContext,
  policy: RateLimitPolicy,
  subject: string,
): Promise<RateLimitResult> {
  const { reference, endMs, retryAfterSeconds } = getWindow(context, policy, subject);
  const addCount = async (difference: number): Promise<void> => {
    await reference.set(
      { count: FieldValue.increment(difference), expires_at: Timestamp.fromMillis(endMs) },
      { merge: true },
    );
  };
  await addCount(1);
  const count = (await reference.get()).data()?.count ?? 1;
  return { isAllowed: count <= policy.maxCount, retryAfterSeconds, refundAttempt: () => addCount(-1) };
}
