// The basic limits of the EU's driving time rules for one driver.
const MAX_DRIVING_BEFORE_BREAK_S = 4.5 * 3600;
const BREAK_S = 45 * 60;
const MAX_DRIVING_BEFORE_REST_S = 9 * 3600;
const REST_S = 11 * 3600;
const REDUCED_REST_S = 9 * 3600;
/** A pause that begins this much driving before a limit counts towards the break or rest that is due. */
const EARLY_PAUSE_S = 3600;

export interface DrivingTime {
  since_break_s: number;
  since_rest_s: number;
  /** Duration of the pause in progress. */
  pause_s: number;
}

export const NO_DRIVING_TIME: DrivingTime = { since_break_s: 0, since_rest_s: 0, pause_s: 0 };

export function applyPause(drivingTime: DrivingTime, pauseSeconds: number): DrivingTime {
  if (pauseSeconds >= REDUCED_REST_S) return NO_DRIVING_TIME;
  const sinceBreak = pauseSeconds >= BREAK_S ? 0 : drivingTime.since_break_s;
  return { ...drivingTime, since_break_s: sinceBreak, pause_s: pauseSeconds };
}

export function applyDriving(drivingTime: DrivingTime, seconds: number): DrivingTime {
  return {
    since_break_s: drivingTime.since_break_s + seconds,
    since_rest_s: drivingTime.since_rest_s + seconds,
    pause_s: 0,
  };
}

/** Returns the duration of a leg of `drivingSeconds` with the breaks and daily rests that fall due on it. */
export function scheduleLeg(
  initialDrivingTime: DrivingTime,
  drivingSeconds: number,
): { durationSeconds: number; drivingTime: DrivingTime } {
  let drivingTime = initialDrivingTime;
  let durationSeconds = drivingSeconds;
  let remainingSeconds = drivingSeconds;
  for (;;) {
    const untilBreak = MAX_DRIVING_BEFORE_BREAK_S - drivingTime.since_break_s;
    const untilRest = MAX_DRIVING_BEFORE_REST_S - drivingTime.since_rest_s;
    // Driving on past a limit shows that it does not bind: a van, a second driver or a split break.
    const segmentSeconds = Math.min(
      remainingSeconds,
      ...[untilBreak, untilRest].filter((limit) => limit >= 0),
    );
    const elapsedPauseSeconds = segmentSeconds <= EARLY_PAUSE_S ? drivingTime.pause_s : 0;
    drivingTime = applyDriving(drivingTime, segmentSeconds);
    remainingSeconds -= segmentSeconds;
    if (remainingSeconds <= 0) return { durationSeconds, drivingTime };
    const pauseSeconds = Math.abs(untilRest - segmentSeconds) < 1 ? REST_S : BREAK_S;
    durationSeconds += Math.max(0, pauseSeconds - elapsedPauseSeconds);
    drivingTime = applyPause(drivingTime, pauseSeconds);
  }
}
