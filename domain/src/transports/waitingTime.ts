import type { Stop } from "../model/stops";

const MINUTE_MS = 60_000;

export interface WaitingTime {
  /** The later of the arrival and the window start. */
  started_at: string;
  minutes: number;
  is_running: boolean;
  is_late_arrival: boolean;
  is_entered_by_dispatcher: boolean;
}

/** Returns null when the stop has no reported arrival. `now` ends the interval of an unfinished stop. */
export function getWaitingTime(stop: Stop, now: string): WaitingTime | null {
  if (stop.arrived_at === null) return null;
  const startedAt =
    stop.window_from !== null && stop.window_from > stop.arrived_at ? stop.window_from : stop.arrived_at;
  // A proof added after the truck has left must not extend the waiting time.
  const [endedAt] = [stop.finished_at, stop.departed_at].filter((time) => time !== null).sort();
  return {
    started_at: startedAt,
    minutes: Math.max(0, Math.floor((Date.parse(endedAt ?? now) - Date.parse(startedAt)) / MINUTE_MS)),
    is_running: endedAt === undefined,
    is_late_arrival: stop.window_to !== null && stop.arrived_at > stop.window_to,
    is_entered_by_dispatcher: stop.arrival_source === "dispatcher" || stop.finish_source === "dispatcher",
  };
}

export function getFreeWaitingEnd(waitingTime: WaitingTime, freeWaitingMinutes: number): string {
  return new Date(Date.parse(waitingTime.started_at) + freeWaitingMinutes * MINUTE_MS).toISOString();
}

/** Returns the minutes beyond `freeWaitingMinutes`; negative while free time remains. */
export function getExcessWaitingMinutes(waitingTime: WaitingTime, freeWaitingMinutes: number): number {
  return waitingTime.minutes - freeWaitingMinutes;
}
