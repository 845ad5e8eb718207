import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import * as z from "zod";

/** The end of a later day can have a five-digit year, which does not sort as a string. */
const MAX_DAY = "9998-12-31";

/** A calendar day in the device's time zone, as `yyyy-MM-dd`. A malformed URL parameter is ignored. */
export const dayParamSchema = z.iso
  .date()
  .refine((day) => day <= MAX_DAY)
  .optional()
  .catch(undefined);

/** Both days are included. */
export interface DayRange {
  from: string;
  to: string;
}

export function getDay(timestamp: string): string {
  return lightFormat(new Date(timestamp), "yyyy-MM-dd");
}

export function getDayStart(day: string): string {
  return parseISO(day).toISOString();
}

export function shiftDay(day: string, dayCount: number): string {
  return getDay(addDays(parseISO(day), dayCount).toISOString());
}
