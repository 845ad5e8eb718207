import type { PositionFix } from "@tallyway/domain/model/positions";

/** Too coarse for a stamp or a detection. */
const UNKNOWN_ACCURACY_M = 5000;

interface PlatformLocation {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export function convertLocation({ coords, timestamp }: PlatformLocation): PositionFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown accuracy as a negative number.
    accuracy_m: coords.accuracy === null || coords.accuracy < 0 ? UNKNOWN_ACCURACY_M : coords.accuracy,
    recorded_at: new Date(timestamp).toISOString(),
  };
}
