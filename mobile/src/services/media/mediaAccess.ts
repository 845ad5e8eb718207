import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { getDependencies } from "../../dependencies";
import { requireUserId } from "../auth/requireUserId";
import { readFileBytes } from "../files/readFileBytes";
import { createFunctionEndpoint } from "../firebase/currentUser";
import { parseFileName } from "./fileNames";
import { createHttpMediaStore } from "./httpMediaStore";
import { localFiles } from "./localFiles";
import type { MediaStore } from "./mediaStore";

/** Well within a signed URL's validity. Reusing the URL lets the HTTP cache serve the image. */
const URL_REUSE_MS = 5 * 60_000;
const DOWNLOAD_TIMEOUT_MS = 30_000;

export interface MediaSource {
  local_uri?: string | null;
  remote_key?: string | null;
}

const signedUrls = new Map<string, { url: Promise<string>; requestedAt: number }>();

/** Returns the store of the signed-in user. It stops working when their session ends. */
export function getMediaStore(): MediaStore {
  return createHttpMediaStore({
    endpoint: createFunctionEndpoint(getDependencies().firebase, requireUserId()),
    readBytes: localFiles.readBytes,
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  });
}

/** Returns null unless `localUri` names a file of the signed-in user on this device. */
export async function resolveLocalFileUrl(localUri: string): Promise<string | null> {
  return parseFileName(localUri)?.userId === requireUserId() ? localFiles.getUrl(localUri) : null;
}

function getSignedUrl(remoteKey: string): Promise<string> {
  for (const [key, { requestedAt }] of signedUrls) {
    if (Math.abs(Date.now() - requestedAt) > URL_REUSE_MS) signedUrls.delete(key);
  }
  const key = `${requireUserId()}:${remoteKey}`;
  const entry = signedUrls.get(key) ?? { url: getMediaStore().get(remoteKey), requestedAt: Date.now() };
  signedUrls.set(key, entry);
  entry.url.catch(() => signedUrls.delete(key));
  return entry.url;
}

/** Prefers the copy on this device. Returns null for a file that is neither here nor uploaded. */
export async function resolveMediaUrl({ local_uri, remote_key }: MediaSource): Promise<string | null> {
  const localUrl = local_uri ? await resolveLocalFileUrl(local_uri) : null;
  return localUrl ?? (remote_key ? getSignedUrl(remote_key) : null);
}

/** Returns the file as a `data:` URL, for a self-contained document. Rejects when it cannot be read. */
export async function readMediaDataUrl(file: MediaSource & { mime: string }): Promise<string> {
  const url = await resolveMediaUrl(file);
  if (url === null) throw new Error(`File ${file.local_uri} is neither on this device nor uploaded`);
  const response = url.startsWith("http")
    ? await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) })
    : null;
  if (response?.ok === false)
    throw new Error(`Download of ${file.remote_key} failed with status ${response.status}`);
  const bytes = new Uint8Array(await (response?.arrayBuffer() ?? readFileBytes(url)));
  return `data:${file.mime};base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""))}`;
}
