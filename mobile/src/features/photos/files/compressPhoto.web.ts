import { LIMITS } from "@tallyway/domain/limits";
import { drawOnCanvas, encodeCanvas } from "./canvas";
import { getPhotoSize, JPEG_QUALITIES } from "./photoEncoding";

/**
 * Returns the object URL of a JPEG within the photo limits.
 * `createImageBitmap` applies the EXIF orientation, and a canvas holds no metadata.
 */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const { canvas } = drawOnCanvas(bitmap, getPhotoSize(bitmap));
  bitmap.close();
  for (const quality of JPEG_QUALITIES) {
    const blob = await encodeCanvas(canvas, quality);
    if (blob.size <= LIMITS.maxPhotoBytes) return URL.createObjectURL(blob);
  }
  throw new Error(`JPEG exceeds ${LIMITS.maxPhotoBytes} bytes at the lowest quality`);
}
