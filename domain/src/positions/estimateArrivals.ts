import type * as z from "zod";
import type { StopEstimate } from "../model/estimates";
import { stopSchema } from "../model/stops";
import { getCoordinates, getDistanceMeters, type Coordinates } from "./coordinates";
import { ARRIVAL_RADIUS_M, DEPARTURE_RADIUS_M } from "./detectStopTransition";
import { applyPause, NO_DRIVING_TIME, scheduleLeg, type DrivingTime } from "./drivingTime";
import { buildStopEstimate } from "./estimateGrade";
import { getReportedArrival, type ReportedDelay } from "./reconcileEstimate";
import { isPositionStale } from "./staleness";
import { addSeconds, getElapsedSeconds, getLaterTime } from "./time";
import { estimateDrivingSeconds, getDrivingTime, type TripProgress } from "./tripProgress";

const PRIOR_SERVICE_S = 30 * 60;

/** The fields of a stop that an estimate depends on. */
export const routeStopSchema = stopSchema.pick({
  id: true,
  status: true,
  lat: true,
  lng: true,
  window_from: true,
  window_to: true,
  arrived_at: true,
  handover_at: true,
  departed_at: true,
});
export type RouteStop = z.infer<typeof routeStopSchema>;

interface EstimateInput {
  /** All stops, in `seq` order. */
  stops: readonly RouteStop[];
  progress: TripProgress;
  delay: ReportedDelay;
  now: string;
}

interface VehicleState {
  coordinates: Coordinates;
  time: string;
  drivingTime: DrivingTime;
}

/** The median of the prior and this trip's own service times. */
function estimateServiceSeconds(stops: readonly RouteStop[]): number {
  const observed = stops.flatMap(
    ({ arrived_at: arrivedAt, handover_at: handoverAt, window_from: windowFrom }) =>
      arrivedAt !== null && handoverAt !== null
        ? Math.max(0, getElapsedSeconds(getLaterTime(arrivedAt, windowFrom), handoverAt))
        : [],
  );
  const durations = [PRIOR_SERVICE_S, ...observed].sort((left, right) => left - right);
  const middle = durations.slice(
    Math.floor((durations.length - 1) / 2),
    Math.floor(durations.length / 2) + 1,
  );
  return middle.reduce((total, duration) => total + duration, 0) / middle.length;
}

function serveStop(vehicle: VehicleState, stop: RouteStop, serviceSeconds: number): VehicleState {
  const arrivedAt = stop.arrived_at ?? vehicle.time;
  const time = getLaterTime(
    vehicle.time,
    addSeconds(getLaterTime(arrivedAt, stop.window_from), serviceSeconds),
  );
  return {
    ...vehicle,
    time,
    drivingTime: applyPause(vehicle.drivingTime, getElapsedSeconds(arrivedAt, time)),
  };
}

function driveLeg(vehicle: VehicleState, target: Coordinates, progress: TripProgress): VehicleState {
  const meters = getDistanceMeters(vehicle.coordinates, target);
  const drivingSeconds = meters <= ARRIVAL_RADIUS_M ? 0 : estimateDrivingSeconds(progress, meters);
  const { durationSeconds, drivingTime } = scheduleLeg(vehicle.drivingTime, drivingSeconds);
  return { coordinates: target, time: addSeconds(vehicle.time, durationSeconds), drivingTime };
}

function isBeingServed(stop: RouteStop, position: Coordinates): boolean {
  if (stop.status !== "arrived" || stop.handover_at !== null || stop.departed_at !== null) return false;
  return getDistanceMeters(position, getCoordinates(stop) ?? position) <= DEPARTURE_RADIUS_M;
}

/**
 * Predicts the arrival at each unreached stop. A stale position yields no prediction, nor does a stop without
 * coordinates or any stop after it. A reported delay is always included.
 */
export function estimateArrivals({ stops, progress, delay, now }: EstimateInput): StopEstimate[] {
  const { position } = progress;
  const isStale = isPositionStale(position, now);
  const serviceSeconds = estimateServiceSeconds(stops);
  // A device clock that runs ahead must not postpone the estimate.
  const time = position.recorded_at < now ? position.recorded_at : now;
  const start = { coordinates: position, time, drivingTime: getDrivingTime(progress) };
  const currentStop = stops.find((stop) => isBeingServed(stop, position));
  let vehicle: VehicleState | null = currentStop ? serveStop(start, currentStop, serviceSeconds) : start;

  const estimates: StopEstimate[] = [];
  for (const stop of stops.filter(({ status }) => status === "open")) {
    const target = getCoordinates(stop);
    let arrival: VehicleState | null = vehicle && target && driveLeg(vehicle, target, progress);
    const reportedAt = getReportedArrival(delay, stop.id, now);
    if (reportedAt !== null) {
      estimates.push(buildStopEstimate(stop, reportedAt, "reported_delay", now));
      const drivingTime: DrivingTime = arrival?.drivingTime ?? NO_DRIVING_TIME;
      arrival = target && { coordinates: target, time: reportedAt, drivingTime };
    } else if (arrival && !isStale) {
      estimates.push(buildStopEstimate(stop, getLaterTime(arrival.time, now), "position", now));
    }
    vehicle = arrival && serveStop(arrival, stop, serviceSeconds);
  }
  return estimates;
}
