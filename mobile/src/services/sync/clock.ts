export interface Clock {
  /** The device time in epoch milliseconds. It can be wrong and can jump, so no delay is derived from it. */
  getTime: () => number;
  /** Returns a function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export const SYSTEM_CLOCK: Clock = {
  getTime: () => Date.now(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTime()).toISOString();
}
