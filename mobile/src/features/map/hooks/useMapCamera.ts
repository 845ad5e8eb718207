import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import { useCallback, useMemo, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";
import type { MapCamera } from "../canvas/canvasTypes";
import { fitCamera, MAX_ZOOM, MIN_ZOOM } from "../canvas/fitCamera";

export interface MapCameraController {
  /** Null until the map has a size. */
  camera: MapCamera | null;
  /** The whole zoom level that is on screen. */
  zoomLevel: number;
  /** Null returns to following the points. */
  moveCamera: (camera: MapCamera | null) => void;
  changeZoom: (levels: number) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleCameraChange: (camera: MapCamera) => void;
}

/** Maps report a requested camera back with rounding, so a few pixels of difference are no gesture. */
function isSameView(left: MapCamera, right: MapCamera): boolean {
  const toleranceDegrees = 5 / 2 ** left.zoom;
  return (
    Math.abs(left.zoom - right.zoom) < 0.2 &&
    Math.abs(left.center.lat - right.center.lat) < toleranceDegrees &&
    Math.abs(left.center.lng - right.center.lng) < toleranceDegrees
  );
}

/** Keeps `points` in view until the user moves the map. */
export function useMapCamera(points: readonly Coordinates[]): MapCameraController {
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [fixedCamera, setFixedCamera] = useState<MapCamera | null>(null);
  const [fitCount, setFitCount] = useState(0);
  const [visibleZoomLevel, setVisibleZoomLevel] = useState<number | null>(null);
  const visibleCameraRef = useRef<MapCamera | null>(null);

  // A canvas moves whenever the camera is a new object, so its identity follows its value and each request to fit.
  const fittedCameraKey = JSON.stringify([size && fitCamera(points, size), fitCount]);
  const fittedCamera = useMemo((): MapCamera | null => JSON.parse(fittedCameraKey)[0], [fittedCameraKey]);
  const camera = fixedCamera ?? fittedCamera;

  const moveCamera = useCallback((target: MapCamera | null): void => {
    visibleCameraRef.current = target;
    setFixedCamera(target);
    setFitCount((count) => count + 1);
  }, []);

  return {
    camera,
    zoomLevel: visibleZoomLevel ?? Math.floor(camera?.zoom ?? MIN_ZOOM),
    moveCamera,
    changeZoom: (levels) => {
      const current = visibleCameraRef.current ?? camera;
      if (current)
        moveCamera({ ...current, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, current.zoom + levels)) });
    },
    handleLayout: ({ nativeEvent: { layout } }) => {
      // A screen below the top of the stack measures as empty.
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
    handleCameraChange: (visibleCamera) => {
      // A resized map reports its previous view once more before it applies the new camera.
      const knownCameras = [camera, visibleCameraRef.current];
      const isGesture = !knownCameras.some((known) => known && isSameView(known, visibleCamera));
      visibleCameraRef.current = visibleCamera;
      setVisibleZoomLevel(Math.floor(visibleCamera.zoom + 0.01));
      if (isGesture) setFixedCamera((fixed) => fixed ?? camera);
    },
  };
}
