const STEP_MS = 5 * 60_000;

/**
 * Returns a time 5 to 10 minutes after `now` that changes every 5 minutes. A listener bounded by it
 * already holds the items that become due meanwhile, and need not be replaced at each tick of the clock.
 */
export function getQueryHorizon(now: string): string {
  return new Date((Math.floor(Date.parse(now) / STEP_MS) + 2) * STEP_MS).toISOString();
}
