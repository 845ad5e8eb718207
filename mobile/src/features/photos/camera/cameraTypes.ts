import type { Ref } from "react";

export type CameraStatus =
  { state: "starting" | "denied" | "unavailable" } | { state: "ready"; hasTorch: boolean };

export interface CameraHandle {
  /** Resolves to the URI of a temporary image. */
  takePicture: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Both callbacks must keep their identity between renders. */
  onStatusChange: (status: CameraStatus) => void;
  /** Enables live barcode detection. Called repeatedly while a barcode is in view. */
  onBarcode?: (text: string) => void;
}
