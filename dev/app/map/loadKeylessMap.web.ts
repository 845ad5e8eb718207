import type { GeoDependencies } from "@tallyway/mobile/src/features/map/geoDependencies";

export const loadKeylessMap: GeoDependencies["loadMapCanvas"] = () => import("./LeafletMapCanvas");
