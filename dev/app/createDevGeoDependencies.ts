import { GOOGLE_MAPS_API_KEY } from "@tallyway/mobile/src/features/map/canvas/googleMapsSettings";
import { createGeoDependencies } from "@tallyway/mobile/src/features/map/createGeoDependencies";
import type { GeoDependencies } from "@tallyway/mobile/src/features/map/geoDependencies";
import { loadKeylessMap } from "./map/loadKeylessMap";

export function createDevGeoDependencies(): GeoDependencies {
  const production = createGeoDependencies();
  return { ...production, loadMapCanvas: GOOGLE_MAPS_API_KEY ? production.loadMapCanvas : loadKeylessMap };
}
