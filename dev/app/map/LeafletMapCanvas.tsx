import "leaflet/dist/leaflet.css";
import { PATH_WIDTH, type MapCanvasProps } from "@tallyway/mobile/src/features/map/canvas/canvasTypes";
import { MAX_ZOOM, MIN_ZOOM } from "@tallyway/mobile/src/features/map/canvas/fitCamera";
import { useTheme } from "@tallyway/mobile/src/theme/useTheme";
import * as Leaflet from "leaflet";
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from "react";
import LeafletMarker from "./LeafletMarker";

/** A map that needs no key and no network: coasts, borders and cities, but no roads. */
export default function LeafletMapCanvas({
  camera,
  markers,
  path,
  isMovable,
  onCameraChange,
  onPress,
}: MapCanvasProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [initialCamera] = useState(camera);
  const [map, setMap] = useState<Leaflet.Map | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      const createdMap = Leaflet.map(container, {
        ...initialCamera,
        minZoom: MIN_ZOOM,
        maxZoom: MAX_ZOOM,
        zoomSnap: 0.25,
        zoomControl: false,
        attributionControl: false,
        // An animation that outlives the map throws when it ends.
        zoomAnimation: false,
        fadeAnimation: false,
        dragging: isMovable,
        touchZoom: isMovable,
        scrollWheelZoom: isMovable,
        doubleClickZoom: isMovable,
        keyboard: isMovable,
      });
      if (isMovable) Leaflet.control.scale({ imperial: false }).addTo(createdMap);
      const observer = new ResizeObserver(() => container.clientWidth > 0 && createdMap.invalidateSize());
      observer.observe(container);
      setMap(createdMap);
      return () => {
        observer.disconnect();
        createdMap.remove();
      };
    },
    [initialCamera, isMovable],
  );

  const reportCamera = useEffectEvent(onCameraChange);
  const reportPress = useEffectEvent(({ lat, lng }: Leaflet.LatLng) => onPress?.({ lat, lng }));
  useEffect(() => {
    if (!map) return;
    const handlers: Leaflet.LeafletEventHandlerFnMap = {
      moveend: () => reportCamera({ center: map.getCenter(), zoom: map.getZoom() }),
      click: (event) => reportPress(event.latlng.wrap()),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => {
    map?.setView(camera.center, camera.zoom, { animate: false });
  }, [map, camera]);

  useEffect(() => {
    if (!map) return;
    const group = Leaflet.layerGroup().addTo(map);
    // The markers work without the basemap, whose data takes longer to load.
    import("./BasemapLayer").then(
      ({ BasemapLayer }) => group.addLayer(new BasemapLayer(isDark)),
      () => undefined,
    );
    return () => void group.remove();
  }, [map, isDark]);

  useEffect(() => {
    if (!map || path.length < 2) return;
    const line = Leaflet.polyline([...path], { color: colors.info, weight: PATH_WIDTH, interactive: false });
    line.addTo(map);
    return () => void line.remove();
  }, [map, path, colors.info]);

  return (
    <>
      <div
        ref={attachMap}
        style={{ position: "absolute", inset: 0, zIndex: 0, background: colors.neutralTint }}
      />
      {map && markers.map((marker) => <LeafletMarker key={marker.id} map={map} marker={marker} />)}
    </>
  );
}
