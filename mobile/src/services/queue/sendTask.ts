import { getErrorCode } from "../firebase/serverError";
import type { MediaStore } from "../media/mediaStore";
import type { Clock } from "../sync/clock";
import type { CommitWindow } from "./CommitWindow";
import type { PingStore } from "./PingStore";
import type { QueueBackend } from "./queueBackend";
import type { QueueItem } from "./queueItem";
import type { QueueStore } from "./QueueStore";

export interface SendContext {
  queue: QueueStore;
  pings: PingStore;
  backend: QueueBackend;
  mediaStore: Pick<MediaStore, "put">;
  clock: Clock;
  commitWindow: CommitWindow;
}

/** Holds options of `runRequest`. `signal` aborts when the sender restarts or stops the task. */
export type TaskContext = SendContext & {
  signal: AbortSignal;
  getConcurrentByteCount?: () => number;
  /** Makes the sender select further tasks before this one ends. */
  resumeSender: () => void;
};

/** One step of the sender. A task that resolves must have made progress, or it would be selected again at once. */
export interface SendTask {
  /** A failure delays every task that has one of these keys. Tasks that share a key never overlap. */
  backoffKeys: string[];
  /** The items whose attempt is counted on a failure. */
  items: QueueItem[];
  /**
   * An urgent task starts beside the active ones; any other waits for them. Aborting an upload would free no
   * bandwidth, because the system still sends the bytes that it has buffered.
   */
  isUrgent?: boolean;
  sendRequests: (context: TaskContext) => Promise<void>;
}

/** Returns the next task of one kind. `isDue` is false for a backoff key that is waiting. */
export type TaskSelector = (context: SendContext, isDue: (backoffKey: string) => boolean) => SendTask | null;

/** A request that is invalid stays so, and repeating it would block all that is queued behind it. */
const REFUSAL_CODES = ["permission-denied", "already-exists", "invalid-argument"];

/** Resolves with false when `request` is denied, repeated or invalid; any other failure propagates. */
export async function isPermitted(request: Promise<unknown>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (REFUSAL_CODES.includes(getErrorCode(error))) return false;
    throw error;
  }
}
