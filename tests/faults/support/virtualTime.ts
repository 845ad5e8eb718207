import { setImmediate as flushMicrotasks } from "node:timers/promises";

const START_TIME = Date.parse("2027-01-07T06:00:00.000Z");
const MAX_TIMER_COUNT = 500_000;

export function waitForTimeout(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Runs `main` with `setTimeout`, `Date.now` and `Math.random` replaced. Time jumps to the next timer whenever
 * nothing else can run, so hours take milliseconds and a seed always gives the same interleaving.
 */
export async function runInVirtualTime(random, main) {
  const originals = { setTimeout, clearTimeout, now: Date.now, random: Math.random };
  const timers = new Set();
  let time = START_TIME;
  let isSettled = false;
  Object.assign(globalThis, {
    setTimeout: (callback, delayMs = 0) => {
      const timer = { callback, dueTime: time + Math.ceil(delayMs) };
      timers.add(timer);
      return timer;
    },
    clearTimeout: (timer) => timers.delete(timer) || originals.clearTimeout(timer),
  });
  Date.now = () => time;
  Math.random = random.getFraction;
  try {
    const result = main();
    result.catch(() => undefined).finally(() => (isSettled = true));
    for (let timerCount = 0; timerCount < MAX_TIMER_COUNT; timerCount++) {
      await flushMicrotasks();
      if (isSettled) return await result;
      if (timers.size === 0) throw new Error("Deadlock: main is pending and no timer is set");
      const timer = [...timers].reduce((first, other) => (other.dueTime < first.dueTime ? other : first));
      timers.delete(timer);
      time = timer.dueTime;
      timer.callback();
    }
    throw new Error(`Livelock: main is pending after ${MAX_TIMER_COUNT} timers`);
  } finally {
    Object.assign(globalThis, { setTimeout: originals.setTimeout, clearTimeout: originals.clearTimeout });
    Date.now = originals.now;
    Math.random = originals.random;
  }
}
