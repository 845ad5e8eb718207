import { getStorageKey, listStoredIds, type KeyValueStorage } from "../storage/keyValueStorage";
import { parseFileName } from "./fileNames";
import type { LocalFiles } from "./mediaStore";

/**
 * Removes the files of `userId` from before `createdBefore` that no queue item or draft names.
 * It searches the stored text, so a corrupt item keeps its files too.
 */
export async function removeUnusedFiles(
  storage: KeyValueStorage,
  files: Pick<LocalFiles, "listFiles" | "removeFile">,
  userId: string,
  createdBefore: number,
): Promise<void> {
  const candidates = (await files.listFiles()).filter((localUri) => {
    const file = parseFileName(localUri);
    return file?.userId === userId && file.createdAt < createdBefore;
  });
  if (candidates.length === 0) return;
  let storedText = "";
  // A file moves from a draft to the queue, so in this order a concurrent save cannot hide it from both reads.
  for (const area of ["drafts", "queue"] as const) {
    const ids = await listStoredIds(storage, userId, area);
    storedText += (
      await Promise.all(ids.map((id) => storage.getItem(getStorageKey(userId, area, id))))
    ).join();
  }
  for (const localUri of candidates) {
    if (!storedText.includes(localUri)) await files.removeFile(localUri);
  }
}
