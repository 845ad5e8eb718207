import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import { AppState, Platform, StyleSheet } from "react-native";
import type { CameraPreviewProps } from "./cameraTypes";
import { BARCODE_TYPES } from "./readBarcodes";

/**
 * Just above the stored size, because decoding a full-sensor image exhausts low-memory Android phones.
 * CameraX selects the closest supported size. iOS accepts only named presets, so it keeps its default.
 */
const PICTURE_SIZE = Platform.select({ android: "2560x1920" });

export default function CameraPreview({
  ref,
  isTorchOn,
  onStatusChange,
  onBarcode,
}: CameraPreviewProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null);
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const isDenied = permission !== null && !permission.granted;

  useEffect(() => onStatusChange({ state: isDenied ? "denied" : "starting" }), [isDenied, onStatusChange]);

  useEffect(() => {
    if (!isDenied) return;
    // The user can grant the permission in the system settings and return.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [isDenied, refreshPermission]);

  useImperativeHandle(ref, () => ({
    async takePicture(): Promise<string> {
      if (!cameraRef.current) throw new Error("takePicture requires a mounted CameraView");
      return (await cameraRef.current.takePictureAsync({ quality: 0.9, exif: false })).uri;
    },
  }));

  if (!permission?.granted) return null;
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      pictureSize={PICTURE_SIZE}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={onBarcode && { barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={onBarcode && ((barcode) => onBarcode(barcode.data))}
      onCameraReady={() => onStatusChange({ state: "ready", hasTorch: true })}
      onMountError={() => onStatusChange({ state: "unavailable" })}
    />
  );
}
