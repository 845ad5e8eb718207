import type { EstimateGrade, StopEstimate } from "../model/estimates";
import type { Stop } from "../model/stops";
import { getElapsedSeconds } from "./time";

const MIN_RISK_MARGIN_S = 15 * 60;
/** The error of an estimate grows with its horizon. */
const RISK_MARGIN_SHARE = 0.15;

function gradeArrival(arrivalAt: string, windowTo: string | null, now: string): EstimateGrade | null {
  if (windowTo === null) return null;
  const slackSeconds = getElapsedSeconds(arrivalAt, windowTo);
  if (slackSeconds < 0) return "late";
  const marginSeconds = Math.max(MIN_RISK_MARGIN_S, getElapsedSeconds(now, arrivalAt) * RISK_MARGIN_SHARE);
  return slackSeconds < marginSeconds ? "at_risk" : "on_time";
}

export function buildStopEstimate(
  stop: Pick<Stop, "id" | "window_to">,
  arrivalAt: string,
  source: StopEstimate["source"],
  now: string,
): StopEstimate {
  return {
    stop_id: stop.id,
    arrival_at: arrivalAt,
    grade: gradeArrival(arrivalAt, stop.window_to, now),
    source,
  };
}
