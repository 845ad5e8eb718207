import { getLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import { LIMITS } from "@tallyway/domain/limits";
import { MEDIA_CHUNK_BYTES } from "@tallyway/domain/media/mediaProtocol";
import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import { getManifestReference, removeFile } from "@tallyway/functions/media/manifests";
import { readMedia, storeMedia } from "@tallyway/functions/media/mediaFiles";
import { sweepMedia } from "@tallyway/functions/media/sweepMedia";
import { beforeEach, expect, test } from "vitest";
import {
  addMinutes,
  buildEventInput,
  buildFile,
  buildReport,
  buildStopRequest,
  NOW,
} from "../support/domainFixtures";
import { buildJpegBytes, createMediaClient } from "../support/mediaRequests";
import { createTestServer } from "../support/testServer";

const RETENTION_DAYS = LIMITS.unreferencedMediaRetentionDays;

let server;
let bundle;

beforeEach(async () => {
  server = createTestServer();
  setDay(0);
  await server.seedCompanies();
  bundle = await server.createTransport();
});

function setDay(dayIndex) {
  server.context.getNow = () => addMinutes(NOW, dayIndex * 24 * 60);
}

function sweepOnDay(dayIndex) {
  setDay(dayIndex);
  return sweepMedia(server.context);
}

function storeFile(bytes = buildJpegBytes()) {
  return storeMedia(server.context, "driver-1", bytes);
}

async function isStored(file) {
  return (await readMedia(server.context, file.remote_key))?.bytes.length === file.size_bytes;
}

function buildPhotoReport(file) {
  return buildReport(bundle, buildEventInput("accepted", null, { photos: [file] }));
}

function sendImage(channelId, { remote_key }) {
  return addChatMessage(server.context, channelId, {
    user_id: "driver-1",
    author_name: "Test driver",
    author_role: "driver",
    text: "",
    remote_key,
  });
}

const REPORT_HOLDERS = [
  ["an attachment", (file) => server.storeReport(buildPhotoReport(file))],
  [
    "a failed report",
    (file) => server.callAs("driver-1", "createFailedReport", { report: buildPhotoReport(file) }),
  ],
];

test("removes an unreferenced file and an abandoned upload after the retention period, not before", async () => {
  await server.context.auth.createUser({ uid: "driver-1" });
  await createMediaClient(server, "driver-1").putChunk(buildJpegBytes(MEDIA_CHUNK_BYTES + 1));
  await storeFile();

  await sweepOnDay(RETENTION_DAYS);
  expect(await server.listDocuments("mediaBlobs")).toHaveLength(2);
  await sweepOnDay(RETENTION_DAYS + 1);

  expect(await server.listDocuments("mediaBlobs")).toEqual([]);
  expect(await server.listDocuments("mediaManifests")).toEqual([]);
});

test.each([...REPORT_HOLDERS, ["a chat message", (file) => sendImage(bundle.transport.id, file)]])(
  "keeps a file that %s holds, and does not review it again",
  async (_holder, storeHolder) => {
    const file = await storeFile();
    await storeHolder(file);

    await sweepOnDay(365);

    expect(await isStored(file)).toBe(true);
    expect(await server.listDocuments("mediaManifests")).toMatchObject([{ review_on: null }]);
  },
);

test.each(REPORT_HOLDERS)(
  "keeps an uploaded file for as long as %s of its owner waits for a key",
  async (_holder, storeHolder) => {
    await storeHolder(buildFile());
    const file = await storeFile();

    await sweepOnDay(365);
    await sweepOnDay(730);
    expect(await isStored(file)).toBe(true);

    await server.callAs("driver-1", "deleteAccount", {});
    await sweepOnDay(730 + RETENTION_DAYS + 1);
    expect(await isStored(file)).toBe(false);
  },
);

test("keeps the upload of a link's holder until the link expires", async () => {
  const stops = [
    buildStopRequest("pickup"),
    buildStopRequest("delivery", { window_to: addMinutes(NOW, 40 * 24 * 60) }),
  ];
  const { transport } = await server.createTransport({ stops, reference: "TR-2" });
  const link = await server.callAs("dispatcher-1", "createDriverLink", {
    transport_id: transport.id,
    driver_name: "Link Driver",
    vehicle_plate: "",
  });
  const file = await storeMedia(server.context, getLinkDriverId(link), buildJpegBytes());

  await sweepOnDay(RETENTION_DAYS + 1);
  expect(await isStored(file)).toBe(true);
  await sweepOnDay(2 * RETENTION_DAYS + 2);
  expect(await isStored(file)).toBe(false);
});

test("uploading a file again restarts its retention period and defeats a removal in progress", async () => {
  const bytes = buildJpegBytes();
  const file = await storeFile(bytes);
  const reviewedSnapshot = await getManifestReference(server.context, file.remote_key).get();

  setDay(RETENTION_DAYS + 1);
  await storeFile(bytes);

  await expect(removeFile(server.context, reviewedSnapshot)).rejects.toThrow("FAILED_PRECONDITION");
  await sweepOnDay(2 * RETENTION_DAYS);
  expect(await isStored(file)).toBe(true);
});

test("after an account is deleted, its support images are removed and its report photos stay", async () => {
  const [image, photo] = await Promise.all([storeFile(), storeFile()]);
  await sendImage("support_driver-1", image);
  await server.storeReport(buildPhotoReport(photo));
  await sweepOnDay(100);

  await server.callAs("driver-1", "deleteAccount", {});
  await sweepOnDay(100 + RETENTION_DAYS + 1);

  expect([await isStored(image), await isStored(photo)]).toEqual([false, true]);
});
