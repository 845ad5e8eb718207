import type { Coordinates } from "@tallyway/domain/positions/coordinates";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline, type Camera, type LatLng, type Provider } from "react-native-maps";
import { useTheme } from "../../../theme/useTheme";
import { PATH_WIDTH, type MapCamera, type MapCanvasProps, type MapMarker } from "./canvasTypes";

const VIEW_TRACKING_MS = 500;
/** Apple Maps takes a camera altitude where Google Maps takes a zoom level. */
const ALTITUDE_AT_ZOOM_0_M = 120_000_000;

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

function toNativeCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, altitude: ALTITUDE_AT_ZOOM_0_M / 2 ** zoom, heading: 0, pitch: 0 };
}

function NativeMarker({ marker, appearanceKey }: { marker: MapMarker; appearanceKey: string }): ReactElement {
  // A tracked marker is redrawn on every frame, which stalls a map with many of them.
  const [drawnKey, setDrawnKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(appearanceKey), VIEW_TRACKING_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);
  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      anchor={{ x: 0.5, y: marker.anchor === "bottom" ? 1 : 0.5 }}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnKey !== appearanceKey}
      accessible
      accessibilityRole={marker.onPress ? "button" : "image"}
      accessibilityLabel={marker.label}
      // Google Maps draws markers itself and gives screen readers only their title.
      title={marker.label}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}

export default function NativeMapCanvas({
  provider,
  camera,
  markers,
  path,
  isMovable,
  onCameraChange,
  onPress,
}: MapCanvasProps & { provider?: Provider }): ReactElement {
  const { colors, isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current?.animateCamera(toNativeCamera(camera), { duration: 300 });
  }, [camera, isReady]);

  const reportCamera = async (): Promise<void> => {
    // getCamera rejects when the view is detached before it answers.
    const current = await mapRef.current?.getCamera().catch(() => undefined);
    if (!current) return;
    const zoom = current.zoom || Math.log2(ALTITUDE_AT_ZOOM_0_M / (current.altitude ?? ALTITUDE_AT_ZOOM_0_M));
    onCameraChange({ center: toCoordinates(current.center), zoom });
  };

  return (
    <MapView
      // Android reads `userInterfaceStyle` only when the map is created.
      key={String(isDark)}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={provider}
      initialCamera={toNativeCamera(camera)}
      userInterfaceStyle={isDark ? "dark" : "light"}
      scrollEnabled={isMovable}
      zoomEnabled={isMovable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={() => void reportCamera()}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") onPress?.(toCoordinates(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress?.(toCoordinates(nativeEvent.coordinate))}
    >
      {path.length > 1 && (
        <Polyline coordinates={path.map(toLatLng)} strokeColor={colors.info} strokeWidth={PATH_WIDTH} />
      )}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} appearanceKey={`${marker.contentKey}:${isDark}`} />
      ))}
    </MapView>
  );
}
