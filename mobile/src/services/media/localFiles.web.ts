import { createStore, del, get, keys, set } from "idb-keyval";
import type { LocalFiles } from "./mediaStore";

const store = createStore("tallyway-media", "files");
const objectUrls = new Map<string, string>();

export const localFiles: LocalFiles = {
  copyFile: async (sourceUri, localUri, mime) => {
    const blob = new Blob([await (await fetch(sourceUri)).arrayBuffer()], { type: mime });
    await set(localUri, blob, store);
    // Asks the browser not to evict this origin's storage. The API exists only in secure contexts.
    void navigator.storage?.persist();
    return blob.size;
  },
  readBytes: async (localUri) => {
    const blob = await get<Blob>(localUri, store);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  getUrl: async (localUri) => {
    const blob = await get<Blob>(localUri, store);
    if (!blob) return null;
    const url = objectUrls.get(localUri) ?? URL.createObjectURL(blob);
    objectUrls.set(localUri, url);
    return url;
  },
  listFiles: () => keys<string>(store),
  removeFile: async (localUri) => {
    await del(localUri, store);
    URL.revokeObjectURL(objectUrls.get(localUri) ?? "");
    objectUrls.delete(localUri);
  },
};
