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
