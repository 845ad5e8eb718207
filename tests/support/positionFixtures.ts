import { buildLatestPosition as buildDriverPosition } from "@tallyway/domain/positions/buildLatestPosition";
import { moveCoordinates } from "@tallyway/domain/positions/coordinates";
import { addSeconds } from "@tallyway/domain/positions/time";
import { NOW } from "./domainFixtures";

/** A fix `meters` north of `origin` (south when negative), `seconds` after `NOW`. */
export function buildFix(origin, meters, seconds, overrides = {}) {
  const coordinates = moveCoordinates(
    { lat: origin.lat, lng: origin.lng },
    Math.abs(meters),
    meters < 0 ? 180 : 0,
  );
  return { ...coordinates, accuracy_m: 10, recorded_at: addSeconds(NOW, seconds), ...overrides };
}

export function buildLatestPosition(transport, fix) {
  return buildDriverPosition(transport, transport.driver_id, fix);
}
