import type { PositionFix } from "@tallyway/domain/model/positions";
import { convertLocation } from "./convertLocation";
import type { LocationPermission, LocationSource } from "./locationSource";

const PERMISSION_BY_STATE: Record<PermissionState, LocationPermission> = {
  granted: "granted",
  prompt: "undetermined",
  denied: "blocked",
};

/** Some browsers keep reporting `prompt` after the user has answered for this visit. */
let answeredPermission: LocationPermission | null = null;

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return (state === "prompt" && answeredPermission) || PERMISSION_BY_STATE[state];
}

function getCurrentFix(): Promise<PositionFix> {
  return new Promise<GeolocationPosition>((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, { enableHighAccuracy: true, timeout: 20_000 });
  }).then(convertLocation);
}

/** Uses the Geolocation API directly: expo-location's web watch does not request high accuracy. */
export const deviceLocationSource: LocationSource = {
  getPermission,
  getCurrentFix,
  requestPermission: async () => {
    answeredPermission = await new Promise<LocationPermission>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve("granted"),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? "blocked" : "granted"),
        // The timeout starts once the user has answered.
        { maximumAge: Infinity, timeout: 1000 },
      );
    });
    return answeredPermission;
  },
  watchFixes: (onFix) => {
    const watchId = navigator.geolocation.watchPosition(
      (position) => onFix(convertLocation(position)),
      null,
      {
        enableHighAccuracy: true,
      },
    );
    return Promise.resolve(() => navigator.geolocation.clearWatch(watchId));
  },
};
