import { LIMITS } from "@tallyway/domain/limits";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { getPhotoSize, JPEG_QUALITIES } from "./photoEncoding";

async function encodeJpeg(image: ImageRef): Promise<string> {
  for (const compress of JPEG_QUALITIES) {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
    const file = new File(uri);
    if (file.size <= LIMITS.maxPhotoBytes) return uri;
    file.delete();
  }
  throw new Error(`JPEG exceeds ${LIMITS.maxPhotoBytes} bytes at the lowest quality`);
}

/**
 * Returns the URI of a temporary JPEG within the photo limits.
 * Decoding applies the EXIF orientation, and encoding copies none of the source's metadata.
 */
export async function compressPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  const images: ImageRef[] = [];
  try {
    const sourceImage = await context.renderAsync();
    images.push(sourceImage);
    const resizedImage = await context.resize(getPhotoSize(sourceImage)).renderAsync();
    images.push(resizedImage);
    return await encodeJpeg(resizedImage);
  } finally {
    // Bitmaps are native memory, which the JavaScript garbage collector would release too late.
    for (const sharedObject of [...images, context]) sharedObject.release();
  }
}
