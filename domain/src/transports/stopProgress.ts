import type { Stop, StopProgress } from "../model/stops";
import type { Outcome, TransportStatus } from "../model/transports";

export const INITIAL_STOP_PROGRESS: StopProgress = {
  status: "open",
  arrived_at: null,
  arrival_source: null,
  handover_at: null,
  finished_at: null,
  finish_source: null,
  departed_at: null,
  proof_id: null,
  failure_reason: null,
};

export function isOpenStatus(status: TransportStatus): status is "requested" | "accepted" | "in_progress" {
  return status === "requested" || status === "accepted" || status === "in_progress";
}

export function isStopFinished(stop: Pick<Stop, "status">): boolean {
  return stop.status === "done" || stop.status === "failed";
}

export function isProofMissing(stop: Stop): boolean {
  return stop.handover_at !== null && !isStopFinished(stop);
}

/** Returns the stop where the driver is, else the first stop not yet worked, else one whose proof is missing. */
export function getNextStop(stops: readonly Stop[]): Stop | null {
  const hasLeft = (stop: Stop): boolean =>
    stop.departed_at !== null ||
    stops.some((other) => (other.arrived_at ?? "") > (stop.handover_at ?? stop.arrived_at ?? ""));
  return (
    stops.find((stop) => stop.status === "arrived" && !hasLeft(stop)) ??
    stops.find((stop) => !isStopFinished(stop) && !isProofMissing(stop)) ??
    stops.find(isProofMissing) ??
    null
  );
}

/** Returns the earlier stop that starting work at `stopId` would skip, or null when the order is kept. */
export function findSkippedStop(stops: readonly Stop[], stopId: string): Stop | null {
  const stop = stops.find((candidate) => candidate.id === stopId);
  if (stop?.status !== "open") return null;
  return (
    stops.find((other) => other.seq < stop.seq && !isStopFinished(other) && !isProofMissing(other)) ?? null
  );
}

/** Outcome of a transport whose `stops` are all finished. */
export function getOutcome(stops: readonly Stop[]): Outcome {
  const deliveries = stops.filter((stop) => stop.kind === "delivery");
  if ((deliveries.length > 0 ? deliveries : stops).every((stop) => stop.status === "failed")) return "failed";
  return stops.some((stop) => stop.status === "failed" || stop.shortage_count > 0) ? "partial" : "full";
}
