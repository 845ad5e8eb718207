import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import type { MapCamera } from "./canvasTypes";

const WORLD_SIZE = 256;
const MAX_MERCATOR_LATITUDE = 85;
/** Room at each edge for a marker, and at the sides also for its caption and the zoom buttons. */
const EDGE_PADDING = { horizontal: 80, vertical: 52 };
const MAX_FIT_ZOOM = 13;
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;

const EUROPE_CAMERA: MapCamera = { center: { lat: 50, lng: 10 }, zoom: 4 };

/** Web Mercator y as a fraction of the world's height, zero at the equator. */
function projectLatitude(latitude: number): number {
  const clamped = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, latitude));
  return Math.asinh(Math.tan((clamped * Math.PI) / 180)) / (2 * Math.PI);
}

/** Returns the closest camera that shows all of `points` in a viewport of `size`. */
export function fitCamera(
  points: readonly Coordinates[],
  size: { width: number; height: number },
): MapCamera {
  if (points.length === 0) return { ...EUROPE_CAMERA };
  const longitudes = points.map((point) => point.lng);
  const projectedLatitudes = points.map((point) => projectLatitude(point.lat));
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  const [south, north] = [Math.min(...projectedLatitudes), Math.max(...projectedLatitudes)];
  const getFittingZoom = (length: number, worldFraction: number): number =>
    Math.log2(Math.max(1, length) / (WORLD_SIZE * worldFraction));
  const zoom = Math.min(
    getFittingZoom(size.width - 2 * EDGE_PADDING.horizontal, (east - west) / 360),
    getFittingZoom(size.height - 2 * EDGE_PADDING.vertical, north - south),
  );
  return {
    center: {
      lat: (Math.atan(Math.sinh((south + north) * Math.PI)) * 180) / Math.PI,
      lng: (west + east) / 2,
    },
    zoom: Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.floor(zoom * 4) / 4)),
  };
}
