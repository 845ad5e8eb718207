import type { ComponentType } from "react";
import type { LocationSource } from "../../services/location/locationSource";
import type { MapCanvasProps } from "./canvas/canvasTypes";

export interface GeoDependencies {
  /** Rejects when no map can be shown. */
  loadMapCanvas: () => Promise<{ default: ComponentType<MapCanvasProps> }>;
  loadLocationSource: () => Promise<LocationSource>;
  /** Rendered above every signed-in screen, for a location source that has controls of its own. */
  LocationSourceControls?: ComponentType;
}
