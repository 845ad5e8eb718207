import type { PositionFix } from "../model/positions";
import type { Stop } from "../model/stops";
import { isActiveStatus } from "../transports/nextAction";
import {
  detectStopTransition,
  INITIAL_DETECTOR_STATE,
  type DetectorState,
  type StopTransition,
} from "./detectStopTransition";
import { isArrivalExpected, type DetectionSource } from "./expectedArrival";

export interface StopPrompt extends StopTransition {
  stop_id: string;
}

export interface DetectionState {
  /** By stop id. */
  detectors: Record<string, DetectorState>;
  /** Detections that the driver has neither confirmed nor dismissed, oldest first. */
  prompts: StopPrompt[];
}

export const INITIAL_DETECTION_STATE: DetectionState = { detectors: {}, prompts: [] };

function getLastActivityTime(stop: Stop): number {
  return Date.parse(stop.handover_at ?? stop.finished_at ?? stop.arrived_at ?? "");
}

function findLastReachedStop(stops: readonly Stop[]): Stop | undefined {
  return stops
    .filter((stop) => stop.status !== "open")
    .sort((left, right) => getLastActivityTime(left) - getLastActivityTime(right))
    .at(-1);
}

/** The stop reached last, for its departure, and the first unreached one, for its arrival. */
function listMonitoredStops(stops: readonly Stop[], lastReached: Stop | undefined): Stop[] {
  const nextUnreached = stops.find((stop) => stop.status === "open");
  return [lastReached?.departed_at === null ? lastReached : undefined, nextUnreached].filter(
    (stop) => stop !== undefined,
  );
}

/** False once a report has answered the prompt or the transport has closed. */
export function isPromptPending(prompt: StopPrompt, source: DetectionSource): boolean {
  const stop = source.stops.find((candidate) => candidate.id === prompt.stop_id);
  if (!stop || !isActiveStatus(source.transport.status)) return false;
  return prompt.type === "arrived"
    ? stop.status === "open"
    : stop.status !== "open" && stop.departed_at === null;
}

/** Runs `detectStopTransition` for the stops of a transport where a transition can come next. */
export function advanceDetection(
  state: DetectionState,
  fix: PositionFix,
  source: DetectionSource,
): DetectionState {
  const detectors: DetectionState["detectors"] = {};
  let prompts = state.prompts.filter((prompt) => isPromptPending(prompt, source));
  const lastReached = findLastReachedStop(source.stops);
  for (const stop of isActiveStatus(source.transport.status)
    ? listMonitoredStops(source.stops, lastReached)
    : []) {
    const detector = state.detectors[stop.id] ?? INITIAL_DETECTOR_STATE;
    const isExpected = detector.phase === "unarmed" && isArrivalExpected(source, stop, lastReached, fix);
    const result = detectStopTransition(detector, fix, stop, isExpected);
    detectors[stop.id] = result.state;
    const hasReturned = stop.status !== "open" && result.state.phase === "on_site";
    if (result.transition || hasReturned) prompts = prompts.filter((prompt) => prompt.stop_id !== stop.id);
    if (result.transition) prompts.push({ ...result.transition, stop_id: stop.id });
  }
  return { detectors, prompts };
}
