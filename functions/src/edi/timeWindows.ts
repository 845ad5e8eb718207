import type { StopRequest } from "@tallyway/domain/transports/transportRequest";
import * as z from "zod";
import { SegmentError, type Segment } from "./segments";

/** The ends of a window that a date or time sets. */
export type WindowBound = "from" | "to" | "both";

export interface Period {
  bound: WindowBound;
  from: string;
  to: string;
}

const dateTimeSchema = z.iso.datetime({ offset: true, local: true });

/** Converts CCYYMMDD, optionally followed by HHMM or HHMMSS, to ISO 8601. A date alone covers the whole day. */
export function parseDigits(segment: Segment, digits: string, offset: string): Omit<Period, "bound"> {
  const formatDigits = (defaultTime: string): string => {
    const dateTime = (digits.length === 8 ? digits + defaultTime : digits).replace(
      /^(\d{4})(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)?$/,
      (
        _,
        year: string,
        month: string,
        day: string,
        hour: string,
        minute: string,
        second: string | undefined,
      ) => `${year}-${month}-${day}T${hour}:${minute}:${second ?? "00"}${offset}`,
    );
    if (/^\d+$/.test(digits) && dateTimeSchema.safeParse(dateTime).success) return dateTime;
    throw new SegmentError(
      segment,
      `"${digits.slice(0, 30)}" is not a valid CCYYMMDD date with an optional HHMM time`,
    );
  };
  return { from: formatDigits("0000"), to: formatDigits("2359") };
}

/** An explicit earliest or latest time wins over a requested one; several of one kind span the window. */
export function buildWindow(periods: readonly Period[]): Pick<StopRequest, "window_from" | "window_to"> {
  const listTimes = (end: "from" | "to"): string[] => {
    const bound = periods.some((period) => period.bound === end) ? end : "both";
    return periods.flatMap((period) => (period.bound === bound ? period[end] : [])).sort();
  };
  return { window_from: listTimes("from").at(0), window_to: listTimes("to").at(-1) };
}
