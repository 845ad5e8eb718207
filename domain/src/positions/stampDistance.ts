import { getCoordinates, getDistanceMeters, type OptionalCoordinates } from "./coordinates";

/** Larger than a big site plus the error of a stamp. */
const FAR_STAMP_DISTANCE_M = 1000;

/** Returns the metres between a report's position stamp and its stop, or null unless that is far. */
export function getStampDistance(
  document: OptionalCoordinates,
  stop: OptionalCoordinates | null | undefined,
): number | null {
  const stamp = getCoordinates(document);
  const target = stop && getCoordinates(stop);
  if (!stamp || !target) return null;
  const distance = getDistanceMeters(stamp, target);
  return distance > FAR_STAMP_DISTANCE_M ? distance : null;
}
