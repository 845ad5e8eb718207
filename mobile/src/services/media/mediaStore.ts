import type { MediaType } from "@tallyway/domain/model/reports";

/** Error code of `MediaStore.put` when `localUri` names no file. */
export const MISSING_FILE_CODE = "file-missing";
/** Error code of `MediaStore.put` for a file that the server will never take. */
export const REFUSED_FILE_CODE = "file-refused";

export interface MediaStore {
  /** Returns the `remote_key`. A repeat is harmless, and resumes an interrupted upload. */
  put: (localUri: string, mime: MediaType, signal?: AbortSignal) => Promise<string>;
  /** Returns a short-lived URL. */
  get: (remoteKey: string) => Promise<string>;
  remove: (remoteKey: string) => Promise<void>;
}

/** Durable files on the device. A `localUri` is a file name, because the directory can move with an app update. */
export interface LocalFiles {
  /** Copies `sourceUri` and returns its size in bytes. */
  copyFile: (sourceUri: string, localUri: string, mime: MediaType) => Promise<number>;
  /** Both return null for a missing file. */
  readBytes: (localUri: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  getUrl: (localUri: string) => Promise<string | null>;
  listFiles: () => Promise<string[]>;
  removeFile: (localUri: string) => Promise<void>;
}
