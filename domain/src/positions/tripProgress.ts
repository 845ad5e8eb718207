import type { PositionFix } from "../model/positions";
import { getDistanceMeters } from "./coordinates";
import { applyDriving, applyPause, NO_DRIVING_TIME, type DrivingTime } from "./drivingTime";
import { STALE_POSITION_AGE_S } from "./staleness";
import { getElapsedSeconds } from "./time";

const KMH = 1 / 3.6;
/** Below walking pace the vehicle is standing. */
const MIN_DRIVING_SPEED = 5 * KMH;
/** Above this a displacement is a position error. */
const MAX_PLAUSIBLE_SPEED = 200 * KMH;

/** A truck's cruising speed on a trunk road. */
const PRIOR_SPEED = 80 * KMH;
/** The priors hold until the trip has shown its own values; each weighs as much as this much driving. */
const PRIOR_DURATION_S = 10 * 60;
const PRIOR_DISTANCE_M = PRIOR_SPEED * PRIOR_DURATION_S;
/** Road distance over straight-line distance. */
const PRIOR_CIRCUITY = 1.3;
/** Circuity is measured over sections of this road length, so that a tour's turning points do not inflate it. */
const SECTION_LENGTH_M = 20_000;
/** Observed speed loses half its weight in this much driving. */
const SPEED_HALF_LIFE_S = 30 * 60;
/** The end of a leg runs on local streets, whatever came before. */
const APPROACH_DISTANCE_M = 2000;
const APPROACH_SPEED = 30 * KMH;

/** A constant-size summary of the positions so far. */
export interface TripProgress {
  position: PositionFix;
  standing_since: string | null;
  /** Driving time before the current standstill. */
  driving_time: DrivingTime;
  /** Decayed sums over the segments driven at cruising speed. */
  speed_sample: { distance_m: number; duration_s: number };
  /** Sums over the finished sections. */
  circuity_sample: { road_m: number; straight_m: number };
  section: { start: PositionFix; road_m: number };
}

function createTripProgress(position: PositionFix): TripProgress {
  return {
    position,
    standing_since: null,
    driving_time: NO_DRIVING_TIME,
    speed_sample: { distance_m: PRIOR_DISTANCE_M, duration_s: PRIOR_DURATION_S },
    circuity_sample: { road_m: PRIOR_DISTANCE_M * PRIOR_CIRCUITY, straight_m: PRIOR_DISTANCE_M },
    section: { start: position, road_m: 0 },
  };
}

/** Driving time for `straightMeters` of straight-line distance at the trip's own speed and circuity. */
export function estimateDrivingSeconds(progress: TripProgress, straightMeters: number): number {
  const speed = progress.speed_sample.distance_m / progress.speed_sample.duration_s;
  const circuity = progress.circuity_sample.road_m / progress.circuity_sample.straight_m;
  const roadMeters = straightMeters * circuity;
  const approachMeters = Math.min(roadMeters, APPROACH_DISTANCE_M);
  return (roadMeters - approachMeters) / speed + approachMeters / Math.min(speed, APPROACH_SPEED);
}

/** Driving time at the last position, with the current standstill counted as a pause. */
export function getDrivingTime(progress: TripProgress): DrivingTime {
  const { driving_time: drivingTime, standing_since: standingSince, position } = progress;
  return applyPause(
    drivingTime,
    getElapsedSeconds(standingSince ?? position.recorded_at, position.recorded_at),
  );
}

function sampleSegment(
  progress: TripProgress,
  position: PositionFix,
  meters: number,
  seconds: number,
): Partial<TripProgress> {
  const { speed_sample: speedSample, circuity_sample: circuitySample, section } = progress;
  const decay = 0.5 ** (seconds / SPEED_HALF_LIFE_S);
  const roadMeters = section.road_m + meters;
  // Yards, local streets and queues say nothing about the speed on the open road ahead.
  const isCruising = meters / seconds > APPROACH_SPEED;
  return {
    speed_sample: isCruising
      ? {
          distance_m: speedSample.distance_m * decay + meters,
          duration_s: speedSample.duration_s * decay + seconds,
        }
      : speedSample,
    ...(roadMeters < SECTION_LENGTH_M
      ? { section: { start: section.start, road_m: roadMeters } }
      : {
          section: { start: position, road_m: 0 },
          circuity_sample: {
            road_m: circuitySample.road_m + roadMeters,
            // A section that doubles back is a turning point, not a winding road.
            straight_m:
              circuitySample.straight_m +
              Math.max(getDistanceMeters(section.start, position), roadMeters / 2),
          },
        }),
  };
}

/** Adds `position` to the summary. A position that is not newer than the last one changes nothing. */
export function advanceTripProgress(progress: TripProgress | null, position: PositionFix): TripProgress {
  if (progress === null) return createTripProgress(position);
  const previous = progress.position;
  const seconds = getElapsedSeconds(previous.recorded_at, position.recorded_at);
  if (seconds <= 0) return progress;
  const meters = getDistanceMeters(previous, position);
  if (meters / seconds < MIN_DRIVING_SPEED || meters <= Math.max(previous.accuracy_m, position.accuracy_m))
    return { ...progress, position, standing_since: progress.standing_since ?? previous.recorded_at };

  // A gap can hide a pause, so it says nothing about speed.
  const isMeasured = seconds <= STALE_POSITION_AGE_S && meters / seconds <= MAX_PLAUSIBLE_SPEED;
  const drivenSeconds = isMeasured ? seconds : Math.min(seconds, estimateDrivingSeconds(progress, meters));
  const drivingTime = applyPause(getDrivingTime(progress), seconds - drivenSeconds);
  return {
    ...progress,
    ...(isMeasured
      ? sampleSegment(progress, position, meters, seconds)
      : { section: { start: position, road_m: 0 } }),
    position,
    standing_since: null,
    driving_time: applyDriving(drivingTime, drivenSeconds),
  };
}
