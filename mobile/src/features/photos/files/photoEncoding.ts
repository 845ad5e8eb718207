import { LIMITS } from "@tallyway/domain/limits";

interface PixelSize {
  width: number;
  height: number;
}

/** Tried in order until the JPEG fits `LIMITS.maxPhotoBytes`. The first suffices unless the image is noise. */
export const JPEG_QUALITIES = [0.7, 0.5, 0.3];

/** Scales a size down, never up, so that its long edge fits `LIMITS.maxPhotoEdgePixels`. */
export function getPhotoSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LIMITS.maxPhotoEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
