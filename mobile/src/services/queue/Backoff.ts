import type { Clock } from "../sync/clock";

export const MIN_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 30 * 60_000;

/** Exponential backoff per key. It uses timers, not deadlines, so a jump of the device clock has no effect. */
export class Backoff {
  private readonly failureCounts = new Map<string, number>();
  private readonly waitingKeys = new Map<string, () => void>();

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  isDue(key: string): boolean {
    return !this.waitingKeys.has(key);
  }

  recordFailure(key: string): void {
    const failureCount = this.failureCounts.get(key) ?? 0;
    const delayMs = Math.min(MIN_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
    this.failureCounts.set(key, failureCount + 1);
    this.skipDelay(key);
    const cancelTimer = this.clock.startTimer(() => {
      this.waitingKeys.delete(key);
      this.onDue();
    }, delayMs);
    this.waitingKeys.set(key, cancelTimer);
  }

  recordSuccess(key: string): void {
    this.failureCounts.delete(key);
    this.skipDelay(key);
  }

  skipDelay(key: string): void {
    this.waitingKeys.get(key)?.();
    this.waitingKeys.delete(key);
  }

  skipAllDelays(): void {
    for (const key of this.waitingKeys.keys()) this.skipDelay(key);
  }
}
