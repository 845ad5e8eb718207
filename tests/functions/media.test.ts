import { LIMITS } from "@tallyway/domain/limits";
import { MEDIA_CHUNK_BYTES, UPLOAD_HEADERS } from "@tallyway/domain/media/mediaProtocol";
import { readMedia, storeMedia } from "@tallyway/functions/media/mediaFiles";
import { createMediaUrl } from "@tallyway/functions/media/mediaUrls";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { addMinutes, buildEventInput, NOW } from "../support/domainFixtures";
import { buildJpegBytes, computeSha256, createMediaClient } from "../support/mediaRequests";
import { createTestServer } from "../support/testServer";

let server;
let client;

beforeEach(async () => {
  server = createTestServer();
  server.context.getNow = () => NOW;
  await Promise.all([server.seedCompanies(), server.context.auth.createUser({ uid: "driver-1" })]);
  client = createMediaClient(server, "driver-1");
});

async function readJson(request) {
  return (await request).json();
}

async function expectStoredFile(bytes) {
  const file = await readMedia(server.context, `driver-1/${computeSha256(bytes)}`);
  expect(file.bytes.equals(bytes)).toBe(true);
}

describe("upload", () => {
  test("a small file takes one request, and a repeat stores nothing more", async () => {
    const bytes = buildJpegBytes(MEDIA_CHUNK_BYTES);
    const expectedStatus = { remote_key: `driver-1/${computeSha256(bytes)}`, missing_chunks: [] };

    expect(await readJson(client.putChunk(bytes))).toEqual(expectedStatus);
    expect(await readJson(client.putChunk(bytes))).toEqual(expectedStatus);
    expect(await server.listDocuments("mediaBlobs")).toHaveLength(1);
  });

  test("resumes with the missing chunks, and is unreadable until complete", async () => {
    const bytes = buildJpegBytes(2 * MEDIA_CHUNK_BYTES + 1);

    await client.putChunk(bytes, 1);
    expect(await readJson(client.getUploadStatus(bytes))).toEqual({
      remote_key: null,
      missing_chunks: [0, 2],
    });
    expect(await readMedia(server.context, `driver-1/${computeSha256(bytes)}`)).toBeNull();
    await Promise.all([2, 0, 2].map((chunkIndex) => client.putChunk(bytes, chunkIndex)));

    await expectStoredFile(bytes);
  });

  test("a file at the size limit is stored, and a larger one is refused with the limit", async () => {
    const bytes = buildJpegBytes(LIMITS.maxFileBytes);

    expect(await storeMedia(server.context, "driver-1", bytes)).toMatchObject({
      mime: "image/jpeg",
      size_bytes: bytes.length,
    });
    await expectStoredFile(bytes);
    expect(await readJson(client.putChunk(buildJpegBytes(LIMITS.maxFileBytes + 1)))).toMatchObject({
      status: 413,
      detail: expect.stringContaining(String(LIMITS.maxFileBytes)),
    });
  });

  test("a corrupted upload is discarded, and sending it again succeeds", async () => {
    const bytes = buildJpegBytes();

    expect((await client.putChunk(bytes, 0, { body: buildJpegBytes() })).status).toBe(422);
    expect(await server.listDocuments("mediaBlobs")).toEqual([]);
    await client.putChunk(bytes);

    await expectStoredFile(bytes);
  });

  test("the owner cannot replace the bytes of a stored file", async () => {
    const bytes = buildJpegBytes();
    await client.putChunk(bytes);

    await client.putChunk(bytes, 0, { body: buildJpegBytes() });
    await client.putChunk(bytes, 0, {
      body: buildJpegBytes(50),
      headers: { [UPLOAD_HEADERS.sizeBytes]: "50" },
    });

    await expectStoredFile(bytes);
  });

  test("HTML, SVG and ZIP files are refused whatever type they declare", async () => {
    for (const text of ["<!doctype html><script>run()</script>", '<svg onload="run()"/>', "PK\x03\x04"]) {
      const response = await client.putChunk(Buffer.from(text), 0, {
        headers: { "content-type": "image/png" },
      });
      expect(response.status, text).toBe(415);
    }
    expect(await server.listDocuments("mediaManifests")).toEqual([]);
  });

  test("malformed headers and bodies get a 4xx answer", async () => {
    const headerValue = fc.oneof(fc.string({ unit: "grapheme-ascii" }), fc.integer().map(String));
    const headerName = fc.constantFrom(...Object.values(UPLOAD_HEADERS));
    const property = fc.asyncProperty(
      headerName,
      headerValue,
      fc.oneof(fc.json(), fc.string()),
      async (name, value, body) => {
        const responses = await Promise.all([
          client.putChunk(buildJpegBytes(), 0, { headers: { [name]: value }, body: buildJpegBytes() }),
          client.sendRequest("POST", "/urls", { body }),
        ]);
        for (const response of responses) expect([400, 413, 422]).toContain(response.status);
      },
    );

    await fc.assert(property, { numRuns: 25 });
  });
});

describe("download", () => {
  test("a file that is also valid HTML is served as an image that cannot run, to any origin", async () => {
    const bytes = Buffer.concat([buildJpegBytes(4), Buffer.from("<script>run()</script>")]);
    const { remote_key: remoteKey } = await readJson(
      client.putChunk(bytes, 0, { headers: { "content-type": "text/html" } }),
    );
    const { urls } = await readJson(client.requestUrls([remoteKey]));

    const response = await createMediaClient(server, null).downloadFile(urls[remoteKey]);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(bytes);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": "image/jpeg",
      "x-content-type-options": "nosniff",
      "content-security-policy": "default-src 'none'; sandbox",
      "access-control-allow-origin": "*",
      "cache-control": "private, max-age=900, immutable",
    });
  });

  test("a PDF is an attachment", async () => {
    const file = await storeMedia(server.context, "driver-1", Buffer.from("%PDF-1.7\n%%EOF\n"));

    const response = await client.downloadFile(createMediaUrl(server.context, file.remote_key));

    expect(response.headers.get("content-disposition")).toMatch(/^attachment; filename="\w+\.pdf"$/);
  });

  test("a URL works only for its own key and until its own expiry", async () => {
    const [file, otherFile] = await Promise.all(
      [1, 2].map(() => storeMedia(server.context, "driver-1", buildJpegBytes())),
    );
    const url = createMediaUrl(server.context, file.remote_key);

    expect((await client.downloadFile(url.replace(file.remote_key, otherFile.remote_key))).status).toBe(403);
    expect((await client.downloadFile(url.replace("expires=", "expires=9"))).status).toBe(403);
    server.context.getNow = () => addMinutes(NOW, 14);
    expect((await client.downloadFile(url)).status).toBe(200);
    server.context.getNow = () => addMinutes(NOW, 15);
    expect((await client.downloadFile(url)).status).toBe(403);
  });
});

test("a preflight needs no token and can be cached", async () => {
  const headers = { origin: "https://app.example.test", "access-control-request-method": "PUT" };

  const response = await createMediaClient(server, null).sendRequest("OPTIONS", "/upload", { headers });

  expect(response.status).toBe(204);
  expect(response.headers.get("access-control-max-age")).toBe("86400");
  expect(response.headers.get("access-control-allow-headers")).toContain(UPLOAD_HEADERS.chunkIndex);
});

test("the owner can remove a file only while no document holds its key", async () => {
  const [usedFile, unusedFile] = await Promise.all(
    [1, 2].map(() => storeMedia(server.context, "driver-1", buildJpegBytes())),
  );
  const { transport } = await server.createTransport();
  await server.sendReports(transport.id, [buildEventInput("accepted", null, { photos: [usedFile] })]);

  expect((await client.removeFile(usedFile.remote_key)).status).toBe(409);
  expect((await client.removeFile(unusedFile.remote_key)).status).toBe(204);
  expect(await server.listDocuments("mediaManifests")).toMatchObject([{ remote_key: usedFile.remote_key }]);
  expect(await server.listDocuments("mediaBlobs")).toHaveLength(1);
});
