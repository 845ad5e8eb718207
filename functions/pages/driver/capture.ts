import { LIMITS } from "@tallyway/domain/limits";
import type { Answer } from "./Outbox";

const JPEG_QUALITY = 0.7;
const POSITION_TIMEOUT_MS = 20_000;

export async function encodeCanvas(canvas: HTMLCanvasElement, type: string): Promise<Answer["image"]> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, type, JPEG_QUALITY));
  if (!blob) throw new Error(`The canvas cannot be encoded as ${type}`);
  return { bytes: await blob.arrayBuffer(), type };
}

/** Re-encoding also removes the camera's metadata, including its position. */
export async function resizePhoto(file: File): Promise<Answer["image"]> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, LIMITS.maxPhotoEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement("canvas");
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2d context");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return encodeCanvas(canvas, "image/jpeg");
}

export async function readPosition(): Promise<Answer["content"]> {
  const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: POSITION_TIMEOUT_MS,
    }),
  );
  return { kind: "position", lat: coords.latitude, lng: coords.longitude, accuracy_m: coords.accuracy };
}
