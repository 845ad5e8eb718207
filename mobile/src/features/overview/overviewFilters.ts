import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import * as z from "zod";
import type { TabParams } from "../../navigation/routeTypes";
import { idParamSchema } from "../dispatch/boardFilters";
import { dayParamSchema, getDayStart, shiftDay, type DayRange } from "../dispatch/days";

export const PRESET_DAY_COUNTS = [7, 30, 90] as const;
const MAX_BUCKET_COUNT = 7;

export interface OverviewFilters extends DayRange {
  principal?: string;
  carrier?: string;
}

const paramsSchema = z.object({
  from: dayParamSchema,
  to: dayParamSchema,
  principal: idParamSchema,
  carrier: idParamSchema,
});

export function getTrailingRange(lastDay: string, dayCount: number): DayRange {
  return { from: shiftDay(lastDay, 1 - dayCount), to: lastDay };
}

/** A missing, malformed or reversed range becomes the last 7 days. */
export function parseOverviewFilters(params: TabParams["Overview"], today: string): OverviewFilters {
  const { from, to, ...companies } = paramsSchema.parse(params ?? {});
  return {
    ...companies,
    ...(from && to && from <= to ? { from, to } : getTrailingRange(today, PRESET_DAY_COUNTS[0])),
  };
}

/** Splits `range` into at most 7 consecutive buckets of equal length; the last can be shorter. */
export function splitDayRange({ from, to }: DayRange): DayRange[] {
  const dayCount = differenceInCalendarDays(getDayStart(to), getDayStart(from)) + 1;
  const bucketDayCount = Math.ceil(dayCount / MAX_BUCKET_COUNT);
  return Array.from({ length: Math.ceil(dayCount / bucketDayCount) }, (_, index) => ({
    from: shiftDay(from, index * bucketDayCount),
    to: shiftDay(from, Math.min(dayCount, (index + 1) * bucketDayCount) - 1),
  }));
}
