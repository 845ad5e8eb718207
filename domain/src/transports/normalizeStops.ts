import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";
import type { Line, Stop } from "../model/stops";
import type { FieldError, StopRequest } from "./transportRequest";

export type OrderLine = Pick<Line, "external_id" | "description" | "ordered_qty" | "unit">;

/** The part of a stop that the order defines, with defaults applied and times in UTC. */
export type OrderStop = Pick<
  Stop,
  | "external_id"
  | "seq"
  | "kind"
  | "address"
  | "company_name"
  | "contact_phone"
  | "instructions"
  | "customer_reference"
  | "lat"
  | "lng"
  | "window_from"
  | "window_to"
  | "time_zone"
> & { lines: OrderLine[] };

/** Converts an ISO 8601 `dateTime` to a stored timestamp. Without an offset it is local time in `timeZone`. */
export function convertToTimestamp(dateTime: string, timeZone: string): string {
  const hasOffset = /(Z|[+-]\d\d:\d\d)$/.test(dateTime);
  return new Date(hasOffset ? dateTime : parseISO(dateTime, { in: tz(timeZone) }).getTime()).toISOString();
}

function normalizeStop(stop: StopRequest, index: number, defaultTimeZone: string): OrderStop {
  const timeZone = stop.time_zone ?? defaultTimeZone;
  return {
    external_id: stop.external_id ?? null,
    seq: stop.seq ?? index + 1,
    kind: stop.kind,
    address: stop.address,
    company_name: stop.company_name || null,
    contact_phone: stop.contact_phone || null,
    instructions: stop.instructions || null,
    customer_reference: stop.customer_reference || null,
    lat: stop.lat ?? null,
    lng: stop.lng ?? null,
    window_from: stop.window_from ? convertToTimestamp(stop.window_from, timeZone) : null,
    window_to: stop.window_to ? convertToTimestamp(stop.window_to, timeZone) : null,
    time_zone: timeZone,
    lines: stop.lines.map(({ external_id, description, ordered_qty, unit }) => ({
      external_id: external_id ?? null,
      description,
      ordered_qty,
      unit,
    })),
  };
}

/** Excludes the placeholder 9999-12-31, which leaves the four-digit years in UTC or when a period is added to it. */
const STORABLE_TIME_PATTERN = /^[0-2]\d{3}-/;

function listWindowErrors(stop: OrderStop, index: number): FieldError[] {
  const { window_from, window_to } = stop;
  const rangeErrors = (["window_from", "window_to"] as const).flatMap((field) =>
    stop[field] === null || STORABLE_TIME_PATTERN.test(stop[field])
      ? []
      : {
          field: `stops[${index}].${field}`,
          message: `Expected a year from 0 to 2999; omit ${field} for an open window`,
        },
  );
  if (rangeErrors.length > 0 || window_from === null || window_to === null || window_from <= window_to)
    return rangeErrors;
  return [
    {
      field: `stops[${index}].window_to`,
      message: `window_to ${window_to} is before window_from ${window_from}`,
    },
  ];
}

/** Returns the stops in `seq` order, and the errors that only show once the times are in UTC. */
export function normalizeStops(
  requestStops: readonly StopRequest[],
  defaultTimeZone: string,
): { stops: OrderStop[]; errors: FieldError[] } {
  const stops = requestStops.map((stop, index) => normalizeStop(stop, index, defaultTimeZone));
  const errors = stops.flatMap(listWindowErrors);
  return { stops: stops.sort((left, right) => left.seq - right.seq), errors };
}
