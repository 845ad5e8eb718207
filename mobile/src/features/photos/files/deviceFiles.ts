import { File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Linking } from "react-native";

/** Reads the size and at most `byteCount` leading bytes, without loading the whole file. */
export async function readFileHeader(
  uri: string,
  byteCount: number,
): Promise<{ sizeBytes: number; header: Uint8Array }> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { sizeBytes: file.size, header: handle.readBytes(Math.min(byteCount, file.size)) };
  } finally {
    handle.close();
  }
}

/** Deletes a copy that the camera, a picker or an encoder left in the cache. Any other URI is ignored. */
export function removeTemporaryFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // The system evicts the cache directory, so a failure here must not fail the import.
  }
}

/** Opens a remote PDF in the browser and a local one through the share sheet. */
export async function openPdf(url: string): Promise<void> {
  if (url.startsWith("file:")) await shareAsync(url, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  else await Linking.openURL(url);
}
