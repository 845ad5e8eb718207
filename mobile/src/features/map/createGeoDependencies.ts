import { hasGoogleMapsKey } from "./canvas/googleMapsSettings";
import type { GeoDependencies } from "./geoDependencies";

export function createGeoDependencies(): GeoDependencies {
  return {
    // The native Google Maps SDKs crash the app when they start without a key.
    loadMapCanvas: () =>
      hasGoogleMapsKey()
        ? import("./canvas/GoogleMapCanvas")
        : Promise.reject(new Error("This build has no Google Maps API key")),
    loadLocationSource: async () =>
      (await import("../../services/location/deviceLocationSource")).deviceLocationSource,
  };
}
