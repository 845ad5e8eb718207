import type { StopEstimate } from "../model/estimates";
import type { PositionFix } from "../model/positions";
import type { Transport } from "../model/transports";
import { isPositionStale } from "./staleness";

/**
 * Returns the estimate that may be shown for `stopId`, by default for the next unreached stop. Every position
 * either confirms or replaces the stored prediction, so it is as old as `latestPosition` and expires with it.
 */
export function getCurrentEstimate(
  transport: Pick<Transport, "estimate">,
  latestPosition: Pick<PositionFix, "recorded_at"> | null | undefined,
  now: string,
  stopId?: string,
): StopEstimate | null {
  const estimate = transport.estimate?.stops.find((stop) => stopId === undefined || stop.stop_id === stopId);
  if (!estimate) return null;
  if (estimate.source === "reported_delay") return estimate.arrival_at >= now ? estimate : null;
  return latestPosition && !isPositionStale(latestPosition, now) ? estimate : null;
}

const DELAY_ROUNDING_MS = 5 * 60_000;

export interface DelaySuggestion {
  stopId: string;
  newEta: string;
}

/** Returns a delay report for the next stop when it is predicted to be late and no report covers it. */
export function suggestDelayReport(
  transport: Pick<Transport, "estimate">,
  latestPosition: Pick<PositionFix, "recorded_at"> | null | undefined,
  now: string,
): DelaySuggestion | null {
  const estimate = getCurrentEstimate(transport, latestPosition, now);
  if (estimate?.source !== "position" || estimate.grade !== "late") return null;
  const arrivalTime = Date.parse(estimate.arrival_at);
  // `new_eta` must still be in the future when the driver saves.
  if (arrivalTime - Date.parse(now) < DELAY_ROUNDING_MS) return null;
  const newEta = new Date(Math.ceil(arrivalTime / DELAY_ROUNDING_MS) * DELAY_ROUNDING_MS).toISOString();
  return { stopId: estimate.stop_id, newEta };
}
