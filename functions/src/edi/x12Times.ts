import type { StopRequest } from "@tallyway/domain/transports/transportRequest";
import { filterSegments, getValue, mapCode, SegmentError, type Segment } from "./segments";
import { buildWindow, parseDigits, type WindowBound } from "./timeWindows";

/** Element 432. */
const BOUND_BY_DATE_QUALIFIER: Record<string, WindowBound> = {
  "02": "both",
  10: "both",
  17: "both",
  68: "both",
  69: "both",
  70: "both",
  37: "from",
  53: "from",
  EP: "from",
  38: "to",
  54: "to",
  LP: "to",
};
/** Element 176: earliest and latest requested pickup and delivery. */
const BOUND_BY_TIME_QUALIFIER = new Map<string, WindowBound>([
  ["I", "from"],
  ["G", "from"],
  ["K", "to"],
  ["L", "to"],
]);

interface Zone {
  /** Empty for local time in `timeZone`. */
  offset: string;
  timeZone?: string;
}

function buildRegionCodes(
  letter: string,
  timeZone: string,
  standardOffset: string,
  daylightOffset: string,
): Record<string, Zone> {
  return {
    [`${letter}T`]: { timeZone, offset: "" },
    [`${letter}S`]: { timeZone, offset: standardOffset },
    [`${letter}D`]: { timeZone, offset: daylightOffset },
  };
}

/** Element 623. */
const ZONE_BY_TIME_CODE: Record<string, Zone> = {
  "": { offset: "" },
  LT: { offset: "" },
  UT: { offset: "Z" },
  GM: { offset: "Z" },
  ...buildRegionCodes("N", "America/St_Johns", "-03:30", "-02:30"),
  ...buildRegionCodes("T", "America/Halifax", "-04:00", "-03:00"),
  ...buildRegionCodes("E", "America/New_York", "-05:00", "-04:00"),
  ...buildRegionCodes("C", "America/Chicago", "-06:00", "-05:00"),
  ...buildRegionCodes("M", "America/Denver", "-07:00", "-06:00"),
  ...buildRegionCodes("P", "America/Los_Angeles", "-08:00", "-07:00"),
  ...buildRegionCodes("A", "America/Anchorage", "-09:00", "-08:00"),
  ...buildRegionCodes("H", "Pacific/Honolulu", "-10:00", "-09:00"),
};

/** Reads the G62 segments of a stop. */
export function readStopWindow(
  segments: readonly Segment[],
): Pick<StopRequest, "window_from" | "window_to" | "time_zone"> {
  const periods = filterSegments(segments, "G62").map((segment) => {
    const dateBound = mapCode(segment, "date qualifier", getValue(segment, 1), BOUND_BY_DATE_QUALIFIER);
    const { offset, timeZone } = mapCode(segment, "time code", getValue(segment, 5), ZONE_BY_TIME_CODE);
    if (getValue(segment, 2).length !== 8)
      throw new SegmentError(segment, "Expected a CCYYMMDD date in G6202");
    const digits = getValue(segment, 2) + getValue(segment, 4).slice(0, 6);
    const bound = BOUND_BY_TIME_QUALIFIER.get(getValue(segment, 3)) ?? dateBound;
    return { ...parseDigits(segment, digits, offset), bound, timeZone };
  });
  return { ...buildWindow(periods), time_zone: periods.find((period) => period.timeZone)?.timeZone };
}
