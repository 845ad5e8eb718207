import type { PositionFix } from "../model/positions";
import { PING_INTERVAL_S } from "./pingSampler";
import { getElapsedSeconds } from "./time";

/** Three missed pings. */
export const STALE_POSITION_AGE_S = 3 * PING_INTERVAL_S;

export function isPositionStale(position: Pick<PositionFix, "recorded_at">, now: string): boolean {
  return getElapsedSeconds(position.recorded_at, now) > STALE_POSITION_AGE_S;
}
