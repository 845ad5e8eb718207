import type { PositionFix } from "../model/positions";

export const MAX_STAMP_ACCURACY_M = 100;
export const MAX_STAMP_AGE_MS = 2 * 60_000;

/** Returns `fix` if it is accurate and recent enough to stamp a report that occurred at `occurredAt`. */
export function selectPositionStamp(fix: PositionFix | null, occurredAt: string): PositionFix | null {
  if (fix === null || fix.accuracy_m > MAX_STAMP_ACCURACY_M) return null;
  return Math.abs(Date.parse(occurredAt) - Date.parse(fix.recorded_at)) <= MAX_STAMP_AGE_MS ? fix : null;
}
