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

export function buildLatestPosition({ id, driver_id, carrier_id, principal_id }, fix) {
  return { ...fix, id: `${id}_${driver_id}`, transport_id: id, user_id: driver_id, carrier_id, principal_id };
}
