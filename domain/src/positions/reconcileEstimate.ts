import type { ArrivalEstimate, StopEstimate } from "../model/estimates";
import type { Stop } from "../model/stops";
import type { TransportCore } from "../model/transports";
import { buildStopEstimate } from "./estimateGrade";

export type ReportedDelay = Pick<TransportCore, "eta" | "eta_stop_id">;

/** A reported arrival time wins over a predicted one until it has passed. */
export function getReportedArrival(delay: ReportedDelay, stopId: string, now: string): string | null {
  return delay.eta !== null && delay.eta_stop_id === stopId && delay.eta >= now ? delay.eta : null;
}

/**
 * Brings the stored estimate in line with reports, without a position: reached stops lose their estimate, and
 * a new delay report replaces its stop's. The stops after that one wait for the next position.
 */
export function reconcileEstimate(
  transport: ReportedDelay & Pick<TransportCore, "estimate">,
  stops: readonly Stop[],
  now: string,
): ArrivalEstimate | null {
  const storedEstimates = new Map(transport.estimate?.stops.map((estimate) => [estimate.stop_id, estimate]));
  const estimates: StopEstimate[] = [];
  for (const stop of stops.filter(({ status }) => status === "open")) {
    const stored = storedEstimates.get(stop.id);
    const reportedAt = getReportedArrival(transport, stop.id, now);
    if (reportedAt !== null) {
      estimates.push(buildStopEstimate(stop, reportedAt, "reported_delay", now));
      if (stored?.arrival_at !== reportedAt) return { computed_at: now, stops: estimates };
    } else if (stored?.source === "position" && stop.lat !== null) {
      estimates.push(stored);
    }
  }
  return estimates.length > 0
    ? { computed_at: transport.estimate?.computed_at ?? now, stops: estimates }
    : null;
}
