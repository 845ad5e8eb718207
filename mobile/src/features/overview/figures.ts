import type { FigureKey, Transport } from "@tallyway/domain/model/transports";

/** Sums over a set of transports. */
export interface Totals {
  timedStopCount: number;
  onTimeStopCount: number;
  completedCount: number;
  notInFullCount: number;
  incidentCount: number;
  waitedStopCount: number;
  waitingMinutes: number;
}

/** Five, which is Firestore's limit on the aggregates of one query. */
export const SUMMED_FIELDS = {
  incidentCount: "incident_count",
  onTimeStopCount: "on_time_stop_count",
  timedStopCount: "timed_stop_count",
  waitedStopCount: "waited_stop_count",
  waitingMinutes: "waiting_minutes",
} satisfies Record<string, keyof Transport>;

/** Each is also the name of its Help topic. */
export const FIGURE_NAMES = ["on_time", "in_full", "incidents", "waiting_time"] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

/** The board filter that lists the transports which worsen each figure. */
export const DRILL_DOWN_KEYS: Record<FigureName, FigureKey> = {
  on_time: "late",
  in_full: "not_in_full",
  incidents: "incidents",
  waiting_time: "waiting",
};

export function sumTotals(parts: readonly Totals[]): Totals {
  const sumField = (field: keyof Totals): number => parts.reduce((total, part) => total + part[field], 0);
  return {
    timedStopCount: sumField("timedStopCount"),
    onTimeStopCount: sumField("onTimeStopCount"),
    completedCount: sumField("completedCount"),
    notInFullCount: sumField("notInFullCount"),
    incidentCount: sumField("incidentCount"),
    waitedStopCount: sumField("waitedStopCount"),
    waitingMinutes: sumField("waitingMinutes"),
  };
}

function getQuotient(dividend: number, divisor: number): number | null {
  return divisor === 0 ? null : dividend / divisor;
}

/** Returns a percentage, a count or minutes per stop; null when nothing was measured. */
export function getFigureValue(name: FigureName, totals: Totals): number | null {
  switch (name) {
    case "on_time":
      return getQuotient(totals.onTimeStopCount * 100, totals.timedStopCount);
    case "in_full":
      return getQuotient((totals.completedCount - totals.notInFullCount) * 100, totals.completedCount);
    case "incidents":
      return totals.incidentCount;
    case "waiting_time":
      return getQuotient(totals.waitingMinutes, totals.waitedStopCount);
  }
}
