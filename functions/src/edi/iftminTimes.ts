import type { StopKind } from "@tallyway/domain/model/stops";
import { filterSegments, getValue, mapCode, SegmentError, type Segment } from "./segments";
import { parseDigits, type Period, type WindowBound } from "./timeWindows";

/** Code list 2005. */
export const BOUND_BY_QUALIFIER: Record<StopKind, Record<string, WindowBound>> = {
  pickup: { 200: "both", 10: "both", 234: "from", 37: "from", 235: "to", 38: "to" },
  delivery: { 2: "both", 64: "from", 63: "to" },
};

/** Code list 2379. Formats 205 and 719 are from later directories. */
const PATTERN_BY_FORMAT = {
  101: /^(?<from>\d{6})$/,
  102: /^(?<from>\d{8})$/,
  201: /^(?<from>\d{10})$/,
  203: /^(?<from>\d{12})$/,
  204: /^(?<from>\d{14})$/,
  205: /^(?<from>\d{12})(?<zone>[+-]\d{4})$/,
  303: /^(?<from>\d{12})(?<zone>\D.{0,3})$/,
  304: /^(?<from>\d{14})(?<zone>\D.{0,3})$/,
  711: /^(?<from>\d{8})-?(?<to>\d{8})$/,
  713: /^(?<from>\d{10})-?(?<to>\d{10})$/,
  718: /^(?<from>\d{8})-?(?<to>\d{8})$/,
  719: /^(?<from>\d{12})-?(?<to>\d{12})$/,
};
const TWO_DIGIT_YEAR_FORMATS = ["101", "201", "713"];
const OFFSET_BY_ZONE = { "": "", Z: "Z", UTC: "Z", GMT: "Z", CET: "+01:00", EET: "+02:00" };

function parseOffset(segment: Segment, zone: string): string {
  if (/^[+-]\d\d(\d\d)?$/.test(zone)) return `${zone.slice(0, 3)}:${zone.slice(3) || "00"}`;
  return mapCode(segment, "time zone", zone, OFFSET_BY_ZONE);
}

function readPeriod(segment: Segment, bound: WindowBound): Period {
  const value = getValue(segment, 1, 2);
  const format = getValue(segment, 1, 3);
  const {
    from,
    to,
    zone = "",
  } = mapCode(segment, "date format", format, PATTERN_BY_FORMAT).exec(value)?.groups ?? {};
  if (!from) throw new SegmentError(segment, `"${value.slice(0, 35)}" does not match date format ${format}`);
  const century = TWO_DIGIT_YEAR_FORMATS.includes(format) ? "20" : "";
  const offset = parseOffset(segment, zone);
  return {
    bound,
    from: parseDigits(segment, century + from, offset).from,
    to: parseDigits(segment, century + (to ?? from), offset).to,
  };
}

/** Reads the DTM segments that concern a stop of `kind`. */
export function readPeriods(segments: readonly Segment[], kind: StopKind): Period[] {
  const dates = filterSegments(segments, "DTM");
  const hasPickupTime = dates.some((segment) => getValue(segment, 1) === "200");
  return Object.entries(BOUND_BY_QUALIFIER[kind]).flatMap(([qualifier, bound]) => {
    const [segment, ...repeats] = dates.filter((date) => getValue(date, 1) === qualifier);
    const conflict = repeats.find((repeat) => getValue(repeat, 1, 2) !== getValue(segment, 1, 2));
    if (conflict)
      throw new SegmentError(
        conflict,
        `A second date with qualifier ${qualifier}; put each stop's date under the goods item's NAD`,
      );
    // The requested shipment date is less specific than the pickup time.
    return segment && !(qualifier === "10" && hasPickupTime) ? readPeriod(segment, bound) : [];
  });
}
