import { TZDate } from "@date-fns/tz";
import { convertToTimestamp } from "@tallyway/domain/transports/normalizeStops";
import { lightFormat } from "date-fns/lightFormat";
import type { OrderForm } from "./orderForm";

/** One zone for each set of offset rules in European road freight. */
const COMMON_TIME_ZONES = [
  "Europe/London",
  "Europe/Berlin",
  "Europe/Bucharest",
  "Europe/Istanbul",
  "Africa/Casablanca",
];

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function listTimeZones(preferredTimeZones: readonly string[]): string[] {
  return [...new Set([...preferredTimeZones, getDeviceTimeZone(), ...COMMON_TIME_ZONES])];
}

/** Moves a stop to `timeZone`. Its window keeps the clock times that were typed. */
export function setStopTimeZone(
  form: Pick<OrderForm, "getValues" | "setValue">,
  stopIndex: number,
  timeZone: string,
): void {
  const stop = form.getValues(`stops.${stopIndex}`);
  for (const field of ["window_from", "window_to"] as const) {
    const timestamp = stop[field];
    if (timestamp === null) continue;
    const localTime = lightFormat(new TZDate(timestamp, stop.time_zone), "yyyy-MM-dd'T'HH:mm:ss");
    form.setValue(`stops.${stopIndex}.${field}`, convertToTimestamp(localTime, timeZone));
  }
  form.setValue(`stops.${stopIndex}.time_zone`, timeZone);
}
