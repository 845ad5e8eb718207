import { useCallback, useEffect, useState, type ComponentType } from "react";
import { getDependencies } from "../../../dependencies";
import type { MapCanvasProps } from "../canvas/canvasTypes";

interface MapCanvasLoader {
  /** Null while loading and after a failure. */
  Canvas: ComponentType<MapCanvasProps> | null;
  hasFailed: boolean;
  reportFailure: () => void;
  retryLoading: () => void;
}

export function useMapCanvas(): MapCanvasLoader {
  const [Canvas, setCanvas] = useState<ComponentType<MapCanvasProps> | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const reportFailure = useCallback(() => setHasFailed(true), []);
  useEffect(() => {
    if (hasFailed) return;
    getDependencies()
      .geo.loadMapCanvas()
      .then((module) => setCanvas(() => module.default), reportFailure);
  }, [hasFailed, reportFailure]);
  return {
    Canvas: hasFailed ? null : Canvas,
    hasFailed,
    reportFailure,
    retryLoading: () => setHasFailed(false),
  };
}
