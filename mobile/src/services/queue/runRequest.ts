import { ServerError } from "../firebase/serverError";
import type { Clock } from "../sync/clock";

const BASE_TIMEOUT_MS = 15_000;
/** 32 kbit/s: the slowest link on which a request still finishes within its timeout. */
const MIN_BYTES_PER_MS = 4;

export function getTimeoutMs(byteCount: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

/** Firestore's wire format wraps each value in a typed object, which about doubles the JSON. */
export function estimateByteCount(payload: unknown): number {
  return 2 * JSON.stringify(payload).length;
}

interface RequestOptions {
  clock: Clock;
  byteCount?: number;
  /** Bytes of the other requests that have shared the link with this one so far. They extend the timeout. */
  getConcurrentByteCount?: () => number;
  signal?: AbortSignal;
}

/**
 * Rejects with `deadline-exceeded` after a timeout that grows with `byteCount`, and with `cancelled` when
 * `signal` aborts. A request that ignores its own signal can still take effect later, so it must be idempotent.
 */
export function runRequest<Result>(
  { clock, byteCount = 0, getConcurrentByteCount = () => 0, signal }: RequestOptions,
  sendRequest: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    let timeoutMs = getTimeoutMs(byteCount);
    let cancelTimer = clock.startTimer(handleTimeout, timeoutMs);
    const cancelRequest = (): void => abortRequest("cancelled", "The request was cancelled");
    function handleTimeout(): void {
      const extensionMs = getTimeoutMs(byteCount + getConcurrentByteCount()) - timeoutMs;
      if (extensionMs <= 0)
        return abortRequest("deadline-exceeded", `The request exceeded timeoutMs ${timeoutMs}`);
      timeoutMs += extensionMs;
      cancelTimer = clock.startTimer(handleTimeout, extensionMs);
    }
    function releaseResources(): void {
      cancelTimer();
      signal?.removeEventListener("abort", cancelRequest);
    }
    function abortRequest(code: string, message: string): void {
      releaseResources();
      reject(new ServerError(code, message));
      controller.abort();
    }

    if (signal?.aborted) return cancelRequest();
    signal?.addEventListener("abort", cancelRequest);
    sendRequest(controller.signal).finally(releaseResources).then(resolve, reject);
  });
}
