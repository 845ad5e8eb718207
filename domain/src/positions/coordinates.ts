import { computeDestinationPoint, getDistance } from "geolib";

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface OptionalCoordinates {
  lat: number | null;
  lng: number | null;
}

export function getCoordinates({ lat, lng }: OptionalCoordinates): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Great-circle distance, rounded to whole metres. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}

export function moveCoordinates(from: Coordinates, meters: number, bearingDegrees: number): Coordinates {
  const { latitude, longitude } = computeDestinationPoint(from, meters, bearingDegrees);
  return { lat: latitude, lng: longitude };
}
