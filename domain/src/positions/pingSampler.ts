import type { PositionFix } from "../model/positions";
import { getDistanceMeters } from "./coordinates";
import { getElapsedSeconds } from "./time";

export const PING_INTERVAL_S = 5 * 60;
const PING_DISTANCE_M = 500;

/** Applies 5 min / 500 m to raw fixes, because platforms treat a requested interval as a hint. */
export function isPingDue(lastPing: PositionFix | null, fix: PositionFix): boolean {
  if (lastPing === null) return true;
  const elapsedSeconds = getElapsedSeconds(lastPing.recorded_at, fix.recorded_at);
  if (elapsedSeconds <= 0) return false;
  // A displacement within the fix's own error is no evidence of movement.
  const minDistance = Math.max(PING_DISTANCE_M, fix.accuracy_m);
  return elapsedSeconds >= PING_INTERVAL_S || getDistanceMeters(lastPing, fix) >= minDistance;
}
