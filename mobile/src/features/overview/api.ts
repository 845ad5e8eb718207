import { getAggregateFromServer, sum } from "firebase/firestore";
import { countTransports, loadFirestoreQuery } from "../dispatch/api/transportQueries";
import { buildListQuery, type StaffScope } from "../dispatch/boardQuery";
import type { DayRange } from "../dispatch/days";
import { SUMMED_FIELDS, type Totals } from "./figures";
import { splitDayRange, type OverviewFilters } from "./overviewFilters";

export interface Bucket {
  range: DayRange;
  totals: Totals;
}

/** Aggregates on the server over the board's own queries, so that a figure and its list agree. */
export async function loadTotals(scope: StaffScope, filters: OverviewFilters): Promise<Totals> {
  const boardFilters = { ...filters, view: "all" } as const;
  const transportsQuery = await loadFirestoreQuery(buildListQuery(scope, boardFilters));
  const [sums, completedCount, notInFullCount] = await Promise.all([
    getAggregateFromServer(transportsQuery, {
      incidentCount: sum(SUMMED_FIELDS.incidentCount),
      onTimeStopCount: sum(SUMMED_FIELDS.onTimeStopCount),
      timedStopCount: sum(SUMMED_FIELDS.timedStopCount),
      waitedStopCount: sum(SUMMED_FIELDS.waitedStopCount),
      waitingMinutes: sum(SUMMED_FIELDS.waitingMinutes),
    }),
    countTransports(buildListQuery(scope, { ...boardFilters, status: "completed" })),
    countTransports(buildListQuery(scope, { ...boardFilters, figure: "not_in_full" })),
  ]);
  return { ...sums.data(), completedCount, notInFullCount };
}

export function loadBuckets(scope: StaffScope, filters: OverviewFilters): Promise<Bucket[]> {
  return Promise.all(
    splitDayRange(filters).map(async (range) => ({
      range,
      totals: await loadTotals(scope, { ...filters, ...range }),
    })),
  );
}
