import { createHash } from "node:crypto";
import { LIMITS } from "@tallyway/domain/limits";
import {
  buildRemoteKey,
  getMediaOwnerId,
  listChunkIndexes,
  MEDIA_CHUNK_BYTES,
  sliceChunk,
  type UploadStatus,
} from "@tallyway/domain/media/mediaProtocol";
import { mediaTypeSchema, type MediaType } from "@tallyway/domain/model/reports";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { FieldValue } from "firebase-admin/firestore";
import { HTTPException } from "hono/http-exception";
import type { ServerContext } from "../context";
import { retryOnConflict } from "../store/retryOnConflict";
import { getBlobStore } from "./blobStore";
import { getManifestReference, getReviewDate, removeFile, type Manifest } from "./manifests";

export type Upload = Pick<Manifest, "remote_key" | "size_bytes">;

function computeRemoteKey(ownerId: string, bytes: Uint8Array): string {
  return buildRemoteKey(ownerId, createHash("sha256").update(bytes).digest("hex"));
}

function requireAllowedSize(sizeBytes: number): void {
  if (sizeBytes > LIMITS.maxFileBytes)
    throw new HTTPException(413, {
      message: `The file has ${sizeBytes} bytes; the limit is ${LIMITS.maxFileBytes}`,
    });
}

async function detectMediaType(bytes: Uint8Array): Promise<MediaType> {
  const { fileTypeFromBuffer } = await import("file-type");
  const result = mediaTypeSchema.safeParse((await fileTypeFromBuffer(bytes))?.mime);
  if (result.success) return result.data;
  throw new HTTPException(415, { message: `The file is none of ${mediaTypeSchema.options.join(", ")}` });
}

function buildUploadStatus({ remote_key, size_bytes }: Upload, manifest: Manifest | undefined): UploadStatus {
  if (manifest?.mime) return { remote_key, missing_chunks: [] };
  const chunkIndexes = listChunkIndexes(size_bytes);
  const missingChunks = chunkIndexes.filter((chunkIndex) => !manifest?.received_chunks.includes(chunkIndex));
  // With all chunks stored, verification was interrupted; receiving any chunk again repeats it.
  return {
    remote_key: null,
    missing_chunks: missingChunks.length > 0 ? missingChunks : chunkIndexes.slice(-1),
  };
}

/** Restarts the period after which the sweep removes `remoteKey` if it is unused. Returns its manifest, if any. */
export function scheduleMediaReview(
  context: ServerContext,
  remoteKey: string,
): Promise<Manifest | undefined> {
  const reference = getManifestReference(context, remoteKey);
  return context.firestore.runTransaction(async (transaction) => {
    const manifest = (await transaction.get(reference)).data();
    if (manifest) transaction.update(reference, { review_on: getReviewDate(context) });
    return manifest;
  });
}

/** Returns the manifest of `upload`, which the sweep then keeps for a full retention period. */
function openUpload(context: ServerContext, upload: Upload): Promise<Manifest> {
  const reference = getManifestReference(context, upload.remote_key);
  const reviewDate = getReviewDate(context);
  return retryOnConflict(async () => {
    let manifest = (await reference.get()).data();
    if (manifest && manifest.review_on !== reviewDate)
      manifest = await scheduleMediaReview(context, upload.remote_key);
    if (manifest) return manifest;
    manifest = {
      ...upload,
      blob_id: context.createId(),
      received_chunks: [],
      mime: null,
      review_on: reviewDate,
    };
    await reference.create(manifest);
    return manifest;
  });
}

async function discardUpload(context: ServerContext, remoteKey: string): Promise<never> {
  await retryOnConflict(async () => {
    const snapshot = await getManifestReference(context, remoteKey).get();
    if (snapshot.data()?.mime === null) await removeFile(context, snapshot);
  });
  throw new HTTPException(422, {
    message: "The chunks do not match the declared SHA-256 and size; restart at chunk 0",
  });
}

/** Checks the stored bytes against the key, then makes the file readable. */
async function verifyUpload(context: ServerContext, manifest: Manifest): Promise<MediaType> {
  const { remote_key: remoteKey, blob_id: blobId } = manifest;
  const bytes = await getBlobStore(context).getBytes(manifest);
  if (
    bytes.length !== manifest.size_bytes ||
    computeRemoteKey(getMediaOwnerId(remoteKey), bytes) !== remoteKey
  )
    return discardUpload(context, remoteKey);
  const mime = await detectMediaType(bytes);
  await retryOnConflict(async () => {
    const snapshot = await getManifestReference(context, remoteKey).get();
    if (snapshot.data()?.blob_id !== blobId) return discardUpload(context, remoteKey);
    return snapshot.ref.update({ mime }, { lastUpdateTime: snapshot.updateTime });
  });
  return mime;
}

export async function getUploadStatus(context: ServerContext, upload: Upload): Promise<UploadStatus> {
  requireAllowedSize(upload.size_bytes);
  return buildUploadStatus(upload, await scheduleMediaReview(context, upload.remote_key));
}

/** Stores one chunk, and completes the file with its last one. Chunks may repeat and arrive in any order. */
export async function receiveChunk(
  context: ServerContext,
  upload: Upload,
  chunkIndex: number,
  bytes: Uint8Array,
): Promise<UploadStatus> {
  requireAllowedSize(upload.size_bytes);
  const expectedBytes = Math.min(MEDIA_CHUNK_BYTES, upload.size_bytes - chunkIndex * MEDIA_CHUNK_BYTES);
  if (bytes.length === 0 || bytes.length !== expectedBytes) {
    throw new HTTPException(400, {
      message: `A file of ${upload.size_bytes} bytes has no chunk ${chunkIndex} of ${bytes.length} bytes`,
    });
  }
  if (chunkIndex === 0) await detectMediaType(bytes);

  const openedManifest = await openUpload(context, upload);
  if (openedManifest.mime) return buildUploadStatus(upload, openedManifest);
  if (openedManifest.size_bytes !== upload.size_bytes) return discardUpload(context, upload.remote_key);
  await getBlobStore(context).putChunk(openedManifest, chunkIndex, bytes);

  const reference = getManifestReference(context, upload.remote_key);
  await reference.update({ received_chunks: FieldValue.arrayUnion(chunkIndex) });
  const manifest = (await reference.get()).data();
  return manifest?.received_chunks.length === listChunkIndexes(upload.size_bytes).length
    ? buildUploadStatus(upload, { ...manifest, mime: await verifyUpload(context, manifest) })
    : buildUploadStatus(upload, manifest);
}

/** Stores a file that the server holds whole. Throws an HTTPException: 413 for its size, 415 for its type. */
export async function storeMedia(
  context: ServerContext,
  ownerId: string,
  bytes: Uint8Array,
): Promise<Required<ReportFile>> {
  requireAllowedSize(bytes.length);
  const mime = await detectMediaType(bytes);
  const upload = { remote_key: computeRemoteKey(ownerId, bytes), size_bytes: bytes.length };
  const manifest = await openUpload(context, upload);
  if (!manifest.mime) {
    const { putChunk } = getBlobStore(context);
    await Promise.all(
      listChunkIndexes(bytes.length).map((index) => putChunk(manifest, index, sliceChunk(bytes, index))),
    );
    await verifyUpload(context, manifest);
  }
  return { ...upload, mime, local_uri: "" };
}

/** Returns null unless the file is complete. The caller has checked the reader's access. */
export async function readMedia(
  context: ServerContext,
  remoteKey: string,
): Promise<{ bytes: Buffer<ArrayBuffer>; mime: MediaType } | null> {
  const manifest = (await getManifestReference(context, remoteKey).get()).data();
  return manifest?.mime
    ? { bytes: await getBlobStore(context).getBytes(manifest), mime: manifest.mime }
    : null;
}
