import type { PositionFix } from "../model/positions";
import type { Stop } from "../model/stops";
import { MAX_STAMP_ACCURACY_M } from "../reports/positionStamp";
import { getCoordinates, getDistanceMeters, type Coordinates } from "./coordinates";
import { STALE_POSITION_AGE_S } from "./staleness";
import { getElapsedSeconds } from "./time";

export const ARRIVAL_RADIUS_M = 200;
/** Exceeds the arrival radius by twice the worst accepted accuracy, so jitter cannot cross both. */
export const DEPARTURE_RADIUS_M = ARRIVAL_RADIUS_M + 2 * MAX_STAMP_ACCURACY_M;
/** Longer than a red light. */
export const ARRIVAL_DWELL_S = 120;
const DEPARTURE_DWELL_S = 30;
/** Anything faster than walking leaves this radius around its mean position within the arrival dwell. */
const STANDSTILL_RADIUS_M = 75;

/** The mean position of consecutive fixes that stayed together. */
interface Standstill extends Coordinates {
  started_at: string;
  fix_count: number;
}

export interface DetectorState {
  /** `unarmed` lasts until the vehicle was seen away from the stop, so a round trip's start is no arrival. */
  phase: "unarmed" | "approaching" | "on_site";
  last_fix_at: string | null;
  entered_at: string | null;
  /** Time of the last fix within the departure radius. */
  last_near_at: string | null;
  away_since: string | null;
  standstill: Standstill | null;
}

export interface StopTransition {
  type: "arrived" | "departed";
  /** When the vehicle crossed the radius, which is before the dwell confirmed it. */
  occurred_at: string;
}

interface DetectionResult {
  state: DetectorState;
  transition: StopTransition | null;
}

export const INITIAL_DETECTOR_STATE: DetectorState = {
  phase: "unarmed",
  last_fix_at: null,
  entered_at: null,
  last_near_at: null,
  away_since: null,
  standstill: null,
};

function updateStandstill(standstill: Standstill | null, fix: PositionFix): Standstill {
  if (standstill === null || getDistanceMeters(standstill, fix) > STANDSTILL_RADIUS_M + fix.accuracy_m)
    return { lat: fix.lat, lng: fix.lng, started_at: fix.recorded_at, fix_count: 1 };
  const fixCount = standstill.fix_count + 1;
  return {
    lat: standstill.lat + (fix.lat - standstill.lat) / fixCount,
    lng: standstill.lng + (fix.lng - standstill.lng) / fixCount,
    started_at: standstill.started_at,
    fix_count: fixCount,
  };
}

function processAwayFix(state: DetectorState, time: string, isReached: boolean): DetectionResult {
  const awaySince = state.away_since ?? time;
  if (getElapsedSeconds(awaySince, time) < DEPARTURE_DWELL_S)
    return { state: { ...state, away_since: awaySince }, transition: null };
  const { last_near_at: lastNearAt } = state;
  // After a long gap in the fixes the time of departure is unknown.
  const isDeparture =
    isReached &&
    state.phase === "on_site" &&
    lastNearAt !== null &&
    getElapsedSeconds(lastNearAt, awaySince) <= STALE_POSITION_AGE_S;
  return {
    state: { ...INITIAL_DETECTOR_STATE, phase: "approaching", last_fix_at: time, away_since: awaySince },
    transition: isDeparture ? { type: "departed", occurred_at: lastNearAt } : null,
  };
}

function processNearFix(
  previous: DetectorState,
  fix: PositionFix,
  { isInside, isReached, isArrivalExpected }: Record<"isInside" | "isReached" | "isArrivalExpected", boolean>,
): DetectionResult {
  const time = fix.recorded_at;
  const wasAway =
    previous.away_since !== null && getElapsedSeconds(previous.away_since, time) >= DEPARTURE_DWELL_S;
  const isArming = previous.phase === "unarmed" && wasAway;
  const phase = isArming ? "approaching" : previous.phase;
  const standstill = updateStandstill(wasAway ? null : previous.standstill, fix);
  const enteredAt = (wasAway ? null : previous.entered_at) ?? (isInside ? time : null);
  const state = {
    ...previous,
    phase,
    standstill,
    entered_at: enteredAt,
    last_near_at: time,
    away_since: null,
  };
  if (isReached) return { state: { ...state, phase: "on_site" }, transition: null };
  if (phase === "unarmed" && !isArrivalExpected)
    return { state: { ...state, standstill: null, entered_at: null }, transition: null };

  const hasDwelled = getElapsedSeconds(standstill.started_at, time) >= ARRIVAL_DWELL_S;
  if (phase === "on_site" || !isInside || !hasDwelled) return { state, transition: null };
  return {
    state: { ...state, phase: "on_site" },
    transition: { type: "arrived", occurred_at: enteredAt ?? time },
  };
}

/**
 * Advances the detector of one stop by one raw fix. Coarse, repeated and out-of-order fixes change nothing.
 * An `unarmed` detector reports an arrival only if `isArrivalExpected` holds for every fix of the dwell.
 */
export function detectStopTransition(
  state: DetectorState,
  fix: PositionFix,
  stop: Pick<Stop, "lat" | "lng" | "status">,
  isArrivalExpected = false,
): DetectionResult {
  const target = getCoordinates(stop);
  const isOutdated = state.last_fix_at !== null && fix.recorded_at <= state.last_fix_at;
  if (target === null || isOutdated || fix.accuracy_m > MAX_STAMP_ACCURACY_M)
    return { state, transition: null };

  const distance = getDistanceMeters(fix, target);
  const nextState = { ...state, last_fix_at: fix.recorded_at };
  const isReached = stop.status !== "open";
  return distance > DEPARTURE_RADIUS_M
    ? processAwayFix(nextState, fix.recorded_at, isReached)
    : processNearFix(nextState, fix, {
        isInside: distance <= ARRIVAL_RADIUS_M,
        isReached,
        isArrivalExpected,
      });
}
