import { CAPTURE_COLORS } from "../../../theme/captureColors";

/** Draws `source` on an opaque canvas, since JPEG would turn transparent pixels black. Browser only. */
export function drawOnCanvas(
  source: CanvasImageSource,
  { width, height }: { width: number; height: number },
): CanvasRenderingContext2D {
  const context = Object.assign(document.createElement("canvas"), { width, height }).getContext("2d");
  if (!context) throw new Error(`No 2D context for a ${width}x${height} canvas`);
  context.fillStyle = CAPTURE_COLORS.paper;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(source, 0, 0, width, height);
  return context;
}

export async function encodeCanvas(canvas: HTMLCanvasElement, quality: number): Promise<Blob> {
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
  if (!blob) throw new Error(`Cannot encode a ${canvas.width}x${canvas.height} canvas`);
  return blob;
}
