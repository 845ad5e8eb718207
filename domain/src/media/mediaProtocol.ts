/**
 * The HTTP protocol of the media function. Every route except a signed download takes
 * `Authorization: Bearer <ID token>` of an active user. Errors are `application/problem+json`.
 *
 * | Request                      | Body                  | Response                                    |
 * | ---------------------------- | --------------------- | ------------------------------------------- |
 * | `PUT /upload`                | one chunk             | `UploadStatus`                              |
 * | `GET /upload`                |                       | `UploadStatus`, to resume an upload         |
 * | `POST /urls`                 | `{ remote_keys }`     | `MediaUrls`                                 |
 * | `GET /files/{remote_key}?…`  |                       | the file, for a URL from `POST /urls`       |
 * | `DELETE /files/{remote_key}` |                       | 204, or 409 while a document holds the key  |
 *
 * An upload is identified by headers, because browsers cache a CORS preflight per URL.
 * 413 (size) and 415 (file type) are final. After 422 (hash mismatch) the upload restarts at chunk 0.
 */
export const MEDIA_FUNCTION_NAME = "handleMediaRequest";

export const MEDIA_ROUTES = { upload: "/upload", urls: "/urls", files: "/files" } as const;

export const UPLOAD_HEADERS = {
  /** Lowercase hex SHA-256 of the whole file. */
  sha256: "x-media-sha256",
  /** Size of the whole file in bytes. */
  sizeBytes: "x-media-size",
  /** Zero-based index of the chunk in the body. Only on `PUT`. */
  chunkIndex: "x-media-chunk",
} as const;

/** About 5 s at 400 kbit/s, which bounds what a dropped connection must send again. */
export const MEDIA_CHUNK_BYTES = 256 * 1024;

export interface UploadStatus {
  /** Set once the file is complete and verified. */
  remote_key: string | null;
  missing_chunks: number[];
}

export interface MediaUrls {
  /** Signed URLs by `remote_key`. A key that the caller may not see is absent. */
  urls: Record<string, string>;
  expires_at: string;
}

export function listChunkIndexes(sizeBytes: number): number[] {
  return Array.from({ length: Math.ceil(sizeBytes / MEDIA_CHUNK_BYTES) }, (_, index) => index);
}

export function sliceChunk(bytes: Uint8Array, chunkIndex: number): Uint8Array<ArrayBuffer> {
  return bytes.slice(chunkIndex * MEDIA_CHUNK_BYTES, (chunkIndex + 1) * MEDIA_CHUNK_BYTES);
}

export function buildRemoteKey(ownerId: string, sha256: string): string {
  return `${ownerId}/${sha256}`;
}

export function getMediaOwnerId(remoteKey: string): string {
  return remoteKey.slice(0, remoteKey.indexOf("/"));
}
