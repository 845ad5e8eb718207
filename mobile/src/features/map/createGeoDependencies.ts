import { GOOGLE_MAPS_API_KEY } from "./canvas/googleMapsSettings";
import type { GeoDependencies } from "./geoDependencies";

export function createGeoDependencies(): GeoDependencies {
  return {
    // The native Google Maps SDKs crash the app when they start without a key.
    loadMapCanvas: () =>
      GOOGLE_MAPS_API_KEY
        ? import("./canvas/GoogleMapCanvas")
        : Promise.reject(new Error("EXPO_PUBLIC_GOOGLE_MAPS_API_KEY is not set")),
    loadLocationSource: async () =>
      (await import("../../services/location/deviceLocationSource")).deviceLocationSource,
  };
}
