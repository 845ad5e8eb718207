import { hasGoogleMapsKey } from "@tallyway/mobile/src/features/map/canvas/googleMapsSettings";
import { createGeoDependencies } from "@tallyway/mobile/src/features/map/createGeoDependencies";
import type { GeoDependencies } from "@tallyway/mobile/src/features/map/geoDependencies";
import { loadKeylessMap } from "./map/loadKeylessMap";
import { createTruckLocationSource } from "./truck/createTruckLocationSource";
import { registerTruckShortcut } from "./truck/registerTruckShortcut";
import TruckPanelHost from "./truck/TruckPanelHost";

export function createDevGeoDependencies(): GeoDependencies {
  const production = createGeoDependencies();
  registerTruckShortcut();
  return {
    loadMapCanvas: hasGoogleMapsKey() ? production.loadMapCanvas : loadKeylessMap,
    loadLocationSource: async () => createTruckLocationSource(await production.loadLocationSource()),
    LocationSourceControls: TruckPanelHost,
  };
}
