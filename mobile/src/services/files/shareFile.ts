import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands `content` to the user: the share sheet on phones, a download on the web. */
export async function shareFile(
  fileName: string,
  content: string | Uint8Array<ArrayBuffer>,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
