import type { PositionFix } from "../model/positions";
import type { Stop } from "../model/stops";
import type { TransportState } from "../model/transports";
import { getCoordinates, getDistanceMeters, type OptionalCoordinates } from "./coordinates";
import { DEPARTURE_RADIUS_M } from "./detectStopTransition";
import { addSeconds, getLaterTime } from "./time";

/** The first stop is due from this long before its window until this long after it. */
const DUE_MARGIN_S = 3 * 3600;

export type DetectionSource = Pick<TransportState, "transport" | "stops">;

/** Infinite when either point has no coordinates. */
function getSeparationMeters(from: OptionalCoordinates, to: OptionalCoordinates): number {
  const [start, end] = [getCoordinates(from), getCoordinates(to)];
  return start && end ? getDistanceMeters(start, end) : Infinity;
}

/**
 * Whether an accepted transport's first stop can be detected and is due at `now`. The time of the transport's
 * last change, usually its acceptance, stands in for a missing window and extends one that had already ended.
 */
export function isFirstStopDue({ transport, stops: [stop] }: DetectionSource, now: string): boolean {
  if (transport.status !== "accepted" || !stop || stop.lat === null) return false;
  const start = stop.window_from ?? stop.window_to ?? transport.updated_at;
  const end = getLaterTime(stop.window_to ?? start, transport.updated_at);
  return now >= addSeconds(start, -DUE_MARGIN_S) && now <= addSeconds(end, DUE_MARGIN_S);
}

/**
 * Whether standing at `fix` can be an arrival at `stop` although no approach was seen, because the app was
 * closed on the way or `previousStop`, the stop reached last, is nearby.
 */
export function isArrivalExpected(
  source: DetectionSource,
  stop: Stop,
  previousStop: Stop | undefined,
  fix: PositionFix,
): boolean {
  if (!previousStop) {
    const isRoundTripStart = source.stops.some(
      (other) => other.kind !== stop.kind && getSeparationMeters(stop, other) <= DEPARTURE_RADIUS_M,
    );
    return stop.kind === "pickup" && !isRoundTripStart && isFirstStopDue(source, fix.recorded_at);
  }
  const previousDistance = getSeparationMeters(fix, previousStop);
  const workEndedAt = previousStop.departed_at ?? previousStop.handover_at ?? previousStop.finished_at;
  const hasWorkEnded =
    workEndedAt === null
      ? previousStop.lat !== null && previousDistance > DEPARTURE_RADIUS_M
      : fix.recorded_at >= workEndedAt;
  // The fix's error can add to one distance what it takes from the other.
  return hasWorkEnded && previousDistance - getSeparationMeters(fix, stop) > 2 * fix.accuracy_m;
}
