import type { Coordinates } from "@tallyway/domain/positions/coordinates";

const POINT_PATTERN = /^(-?\d+\.\d+)(?:\s*[,;]\s*|\s+)(-?\d+\.\d+)$/;
const COMMA_PATTERN = /^(-?\d+,\d+)(?:\s*[,;]\s*|\s+)(-?\d+,\d+)$/;

/** Five decimals are about one metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Reads "latitude, longitude". Both need decimals, so that "51,26" is not taken for a pair. */
export function parseCoordinates(text: string): Coordinates | null {
  const match = POINT_PATTERN.exec(text.trim()) ?? COMMA_PATTERN.exec(text.trim());
  const [lat = NaN, lng = NaN] = match?.slice(1).map((part) => Number(part.replace(",", "."))) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
