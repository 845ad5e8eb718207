import type { ArrivalEstimate, StopEstimate } from "../model/estimates";
import { getElapsedSeconds } from "./time";

const MAX_UNPUBLISHED_SHIFT_S = 10 * 60;

export interface EstimateUpdate {
  estimate: ArrivalEstimate | null;
  /** The entries to forward. */
  changedStops: StopEstimate[];
}

function isEquivalent(published: StopEstimate, current: StopEstimate): boolean {
  return (
    published.grade === current.grade &&
    published.source === current.source &&
    Math.abs(getElapsedSeconds(published.arrival_at, current.arrival_at)) <= MAX_UNPUBLISHED_SHIFT_S
  );
}

/**
 * Returns null unless a stop gained or lost its estimate, changed grade or moved by more than 10 minutes.
 * Other stops keep their published value, so that a slow drift is measured against what was last forwarded.
 */
export function getEstimateUpdate(
  published: ArrivalEstimate | null,
  currentStops: readonly StopEstimate[],
  now: string,
): EstimateUpdate | null {
  const publishedStops = new Map(published?.stops.map((stop) => [stop.stop_id, stop]));
  const stops = currentStops.map((current) => {
    const previous = publishedStops.get(current.stop_id);
    return previous && isEquivalent(previous, current) ? previous : current;
  });
  const changedStops = stops.filter((stop) => stop !== publishedStops.get(stop.stop_id));
  if (changedStops.length === 0 && stops.length === publishedStops.size) return null;
  return { estimate: stops.length > 0 ? { computed_at: now, stops } : null, changedStops };
}
