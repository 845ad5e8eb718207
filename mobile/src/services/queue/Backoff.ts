import type { Clock } from "../sync/clock";

export const MIN_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 30 * 60_000;

/** Exponential backoff per key. A jump of the device clock can shorten a delay, but never lengthen it. */
export class Backoff {
  private readonly failureCounts = new Map<string, number>();
  private readonly waitingKeys = new Map<string, { dueTime: number; cancelTimer: () => void }>();

  constructor(
    private readonly clock: Clock,
    private readonly onDue: () => void,
  ) {}

  /** Also reads the clock, because timers stand still while the app is in the background. */
  isDue(key: string): boolean {
    const delay = this.waitingKeys.get(key);
    return !delay || this.clock.getTime() >= delay.dueTime;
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
    this.waitingKeys.set(key, { dueTime: this.clock.getTime() + delayMs, cancelTimer });
  }

  recordSuccess(key: string): void {
    this.failureCounts.delete(key);
    this.skipDelay(key);
  }

  skipDelay(key: string): void {
    this.waitingKeys.get(key)?.cancelTimer();
    this.waitingKeys.delete(key);
  }

  skipAllDelays(): void {
    for (const key of this.waitingKeys.keys()) this.skipDelay(key);
  }
}
