import { buildJpegBytes, createMediaClient } from "../../support/mediaRequests";
import { grantActive, grantReporters, grantViewers } from "./cases";
import { MEDIA_KEYS, USERS } from "./dataset";

const UPLOADER = grantActive(["formerDriver"]);

/** Who gets a URL for a key, by the document that holds it. */
const URL_GRANTS = {
  attachment: [...UPLOADER, ...grantViewers()],
  transportChat: [...UPLOADER, ...grantViewers("chat")],
  supportChat: grantReporters(),
  failedReport: [...UPLOADER, ...grantActive(["dispatcher"])],
  unlinked: grantActive(["driver"]),
};

function buildMediaRow(route, grants, sendMediaRequest, { description = "", isGranted = () => true } = {}) {
  return {
    name: `${route} ${description}`,
    route,
    grants,
    sendRequest: async (environment, identity) => {
      const response = await sendMediaRequest(
        createMediaClient(environment, identity.isSignedOut ? null : identity.id),
      );
      if (response.ok && (await isGranted(response))) return;
      const code = [200, 401, 403].includes(response.status) ? "permission-denied" : "unknown";
      throw Object.assign(new Error(`${route} answered ${response.status}`), { code });
    },
  };
}

export const MEDIA_ROWS = [
  buildMediaRow("PUT /upload", grantActive(Object.keys(USERS)), (client) =>
    client.putChunk(buildJpegBytes()),
  ),
  buildMediaRow("GET /upload", grantActive(Object.keys(USERS)), (client) =>
    client.getUploadStatus(buildJpegBytes()),
  ),
  buildMediaRow("DELETE /files/:ownerId/:sha256", grantActive(["driver"]), (client) =>
    client.removeFile(MEDIA_KEYS.unlinked),
  ),
  buildMediaRow(
    "GET /files/:ownerId/:sha256",
    [],
    (client) => client.downloadFile(`/files/${MEDIA_KEYS.attachment}`),
    {
      description: "without a signature",
    },
  ),
  ...Object.entries(URL_GRANTS).map(([holder, grants]) =>
    buildMediaRow("POST /urls", grants, (client) => client.requestUrls([MEDIA_KEYS[holder]]), {
      description: `for the key ${holder}`,
      isGranted: async (response) => MEDIA_KEYS[holder] in (await response.json()).urls,
    }),
  ),
];
