import { createHash, randomBytes } from "node:crypto";
import { MEDIA_ROUTES, sliceChunk, UPLOAD_HEADERS } from "@tallyway/domain/media/mediaProtocol";
import { createMediaApp } from "@tallyway/functions/media/createMediaApp";

/** Returns random bytes behind a JPEG signature. */
export function buildJpegBytes(sizeBytes = 100) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff, 0xe0]), randomBytes(sizeBytes - 4)]);
}

export function computeSha256(bytes) {
  return createHash("sha256").update(bytes).digest("hex");
}

/** The Admin SDK accepts an unsigned token from the Auth emulator, provided that its user exists there. */
export function buildIdToken(projectId, uid) {
  const iat = Math.floor(Date.now() / 1000);
  const claims = {
    iss: `https://securetoken.google.com/${projectId}`,
    aud: projectId,
    sub: uid,
    iat,
    exp: iat + 3600,
  };
  const parts = [
    { alg: "none", typ: "JWT" },
    { ...claims, auth_time: iat },
  ];
  return `${parts.map((part) => Buffer.from(JSON.stringify(part)).toString("base64url")).join(".")}.`;
}

/** Sends media requests as `uid` to the real handler, in this process. A null `uid` is signed out. */
export function createMediaClient({ context, projectId }, uid) {
  const app = createMediaApp(context);
  const authorization = uid ? { authorization: `Bearer ${buildIdToken(projectId, uid)}` } : {};
  const sendRequest = (method, path, { headers, body } = {}) =>
    app.request(path, { method, body, headers: { ...authorization, ...headers } });
  const buildUploadHeaders = (bytes) => ({
    [UPLOAD_HEADERS.sha256]: computeSha256(bytes),
    [UPLOAD_HEADERS.sizeBytes]: String(bytes.length),
  });
  return {
    sendRequest,
    getUploadStatus: (bytes) =>
      sendRequest("GET", MEDIA_ROUTES.upload, { headers: buildUploadHeaders(bytes) }),
    putChunk: (bytes, chunkIndex = 0, { headers, body = sliceChunk(bytes, chunkIndex) } = {}) =>
      sendRequest("PUT", MEDIA_ROUTES.upload, {
        headers: {
          ...buildUploadHeaders(bytes),
          [UPLOAD_HEADERS.chunkIndex]: String(chunkIndex),
          ...headers,
        },
        body,
      }),
    requestUrls: (remoteKeys) =>
      sendRequest("POST", MEDIA_ROUTES.urls, { body: JSON.stringify({ remote_keys: remoteKeys }) }),
    downloadFile: (url) => sendRequest("GET", url.slice(url.indexOf(MEDIA_ROUTES.files))),
    removeFile: (remoteKey) => sendRequest("DELETE", `${MEDIA_ROUTES.files}/${remoteKey}`),
  };
}
