import { AdvancedMarker, APIProvider, Map as GoogleMap, Polyline, useMap } from "@vis.gl/react-google-maps";
import { useEffect, type ReactElement } from "react";
import { create } from "zustand";
import { useTheme } from "../../../theme/useTheme";
import { PATH_WIDTH, type MapCamera, type MapCanvasProps } from "./canvasTypes";
import { GOOGLE_MAPS_WEB_API_KEY, GOOGLE_MAPS_MAP_ID } from "./googleMapsSettings";

// Google reports a refused key only through this global, once per page load.
const useIsKeyRefused = create<boolean>(() => false);
Object.assign(globalThis, { gm_authFailure: () => useIsKeyRefused.setState(true) });

function CameraController({ camera }: { camera: MapCamera }): null {
  const map = useMap();
  useEffect(() => {
    map?.moveCamera(camera);
  }, [map, camera]);
  return null;
}

export default function GoogleMapCanvas({
  camera,
  markers,
  path,
  isMovable,
  onCameraChange,
  onPress,
  onError,
}: MapCanvasProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isKeyRefused = useIsKeyRefused();
  useEffect(() => {
    if (isKeyRefused) onError();
  }, [isKeyRefused, onError]);

  return (
    <APIProvider apiKey={GOOGLE_MAPS_WEB_API_KEY} onError={onError}>
      <GoogleMap
        style={{ position: "absolute", inset: 0 }}
        mapId={GOOGLE_MAPS_MAP_ID}
        colorScheme={isDark ? "DARK" : "LIGHT"}
        defaultCenter={camera.center}
        defaultZoom={camera.zoom}
        gestureHandling={isMovable ? "greedy" : "none"}
        keyboardShortcuts={isMovable}
        clickableIcons={false}
        isFractionalZoomEnabled
        disableDefaultUI
        reuseMaps
        onCameraChanged={({ detail }) => onCameraChange({ center: detail.center, zoom: detail.zoom })}
        onClick={({ detail }) => detail.latLng && onPress?.(detail.latLng)}
      >
        <CameraController camera={camera} />
        {path.length > 1 && (
          <Polyline path={[...path]} strokeColor={colors.info} strokeWeight={PATH_WIDTH} clickable={false} />
        )}
        {markers.map((marker) => (
          <AdvancedMarker
            key={marker.id}
            position={{ lat: marker.position.lat, lng: marker.position.lng }}
            title={marker.label}
            zIndex={marker.zIndex}
            anchorLeft="-50%"
            anchorTop={marker.anchor === "bottom" ? "-100%" : "-50%"}
            onClick={marker.onPress}
          >
            {marker.content}
          </AdvancedMarker>
        ))}
      </GoogleMap>
    </APIProvider>
  );
}
