import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import type { ReactElement } from "react";

/** `zoom` is the Web Mercator level: the world is 256 × 2^zoom dp wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** The accessible name. */
  label: string;
  content: ReactElement;
  /** Changes whenever `content` looks different, because phones draw it once into a bitmap. */
  contentKey: string;
  /** The point of `content` that lies on `position`. */
  anchor: "bottom" | "center";
  zIndex: number;
  onPress?: () => void;
}

/** What every map implementation draws. It fills its parent. */
export interface MapCanvasProps {
  /** The map moves whenever this is a new object; in between, the user moves it freely. */
  camera: MapCamera;
  markers: readonly MapMarker[];
  path: readonly Coordinates[];
  /** False leaves gestures to the page that scrolls around the map. Markers stay pressable. */
  isMovable: boolean;
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (coordinates: Coordinates) => void;
  onError: () => void;
}

export const PATH_WIDTH = 6;
