import {
  MEDIA_CHUNK_BYTES,
  MEDIA_FUNCTION_NAME,
  MEDIA_ROUTES,
  sliceChunk,
  UPLOAD_HEADERS,
  type MediaUrls,
  type UploadStatus,
} from "@tallyway/domain/media/mediaProtocol";
import { sendAuthorizedRequest, type Endpoint, type AuthorizedRequest } from "../firebase/authorizedRequest";
import { ServerError } from "../firebase/serverError";
import { getTimeoutMs } from "../queue/runRequest";
import { MISSING_FILE_CODE, REFUSED_FILE_CODE, type LocalFiles, type MediaStore } from "./mediaStore";

/** The file is too large or of a forbidden type. Any other failure can be transient. */
const FINAL_HTTP_STATUSES: unknown[] = [413, 415];

interface MediaStoreOptions extends Pick<LocalFiles, "readBytes"> {
  endpoint: Endpoint;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;
}

function toHex(buffer: ArrayBuffer): string {
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** The client of the media function. */
export function createHttpMediaStore({ endpoint, readBytes, computeSha256 }: MediaStoreOptions): MediaStore {
  const interruptedUris = new Set<string>();

  async function requestJson<Result>(route: string, init: AuthorizedRequest): Promise<Result> {
    return (await sendAuthorizedRequest(endpoint, MEDIA_FUNCTION_NAME + route, init)).json();
  }

  async function uploadFile(localUri: string, signal?: AbortSignal): Promise<string> {
    const bytes = await readBytes(localUri);
    if (!bytes?.length) throw new ServerError(MISSING_FILE_CODE, `File ${localUri} is missing or empty`);
    const headers = {
      [UPLOAD_HEADERS.sha256]: toHex(await computeSha256(bytes)),
      [UPLOAD_HEADERS.sizeBytes]: String(bytes.length),
    };
    // A first attempt saves this round trip: the answer to chunk 0 also lists what is missing.
    let status: UploadStatus =
      interruptedUris.has(localUri) && bytes.length > MEDIA_CHUNK_BYTES
        ? await requestJson(MEDIA_ROUTES.upload, { headers, signal })
        : { remote_key: null, missing_chunks: [0] };
    interruptedUris.add(localUri);
    while (status.remote_key === null) {
      const [chunkIndex = 0] = status.missing_chunks;
      const body = sliceChunk(bytes, chunkIndex);
      status = await requestJson(MEDIA_ROUTES.upload, {
        method: "PUT",
        headers: {
          ...headers,
          [UPLOAD_HEADERS.chunkIndex]: String(chunkIndex),
          "Content-Type": "application/octet-stream",
        },
        body,
        signal,
        timeoutMs: getTimeoutMs(body.length),
      });
    }
    interruptedUris.delete(localUri);
    return status.remote_key;
  }

  return {
    put: (localUri, _mime, signal) =>
      uploadFile(localUri, signal).catch((error: unknown) => {
        const isFinal = error instanceof ServerError && FINAL_HTTP_STATUSES.includes(error.details.status);
        throw isFinal ? new ServerError(REFUSED_FILE_CODE, error.message) : error;
      }),
    get: async (remoteKey) => {
      const { urls } = await requestJson<MediaUrls>(MEDIA_ROUTES.urls, {
        method: "POST",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ remote_keys: [remoteKey] }),
      });
      const url = urls[remoteKey];
      if (!url) throw new ServerError("not-found", `No visible document holds remote_key ${remoteKey}`);
      return url;
    },
    remove: async (remoteKey) => {
      await sendAuthorizedRequest(endpoint, `${MEDIA_FUNCTION_NAME}${MEDIA_ROUTES.files}/${remoteKey}`, {
        method: "DELETE",
      });
    },
  };
}
