import { MEDIA_CHUNK_BYTES, UPLOAD_HEADERS } from "@tallyway/domain/media/mediaProtocol";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { buildEventInput } from "../support/domainFixtures";
import { startDriver } from "./support/driverFixture";
import { createEmulatorWorld } from "./support/emulatorWorld";
import { createRandom } from "./support/random";
import { runScenario } from "./support/runScenario";
import { createScenarioArbitrary } from "./support/scenario";

// In Node the full SDK uses gRPC. The lite build sends the same REST requests as a phone's transactions.
vi.mock("firebase/firestore", () => import("firebase/firestore/lite"));
vi.mock("firebase-functions/logger", () => ({ warn: () => undefined, error: () => undefined }));

const RUN_COUNT = Number(process.env.FAULT_EMULATOR_RUN_COUNT ?? 2);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const DAY_MS = 86_400_000;

async function startOfflineDriver(requests) {
  const driver = await startDriver(await createEmulatorWorld(createRandom(1)), requests);
  driver.device.network = "offline";
  return driver;
}

test(
  `no report is lost or duplicated in ${RUN_COUNT} working days on the emulator`,
  { timeout: RUN_COUNT * 120_000 },
  async () => {
    const totals = { accepted: 0, filed: 0, unreadable: 0 };
    const property = fc.asyncProperty(createScenarioArbitrary({ minLength: 40 }), async (scenario) => {
      const counts = await runScenario(await createEmulatorWorld(createRandom(scenario.seed)), scenario);
      for (const [outcome, count] of Object.entries(counts)) totals[outcome] += count;
    });
    await fc.assert(property, {
      numRuns: RUN_COUNT,
      seed: SEED,
      endOnFailure: true,
      includeErrorInReport: true,
    });

    console.info(`Saved reports by outcome, seed ${SEED}:`, totals);
    expect(totals.accepted).toBeGreaterThan(0);
  },
);

test("an interrupted upload resumes at the missing chunk", async () => {
  const { world, server, device, stops, saveReport, goOnline } = await startOfflineDriver();
  const photo = device.createFile(3 * MEDIA_CHUNK_BYTES + 10);
  await saveReport(buildEventInput("arrived", stops[0], { photos: [photo] }));
  device.chooseOutcome = ({ headers }) =>
    headers[UPLOAD_HEADERS.chunkIndex] === "2" ? "no_response" : "success";
  await goOnline();
  device.chooseOutcome = () => "success";

  await goOnline();

  expect(world.requestLog.flatMap(({ headers }) => headers[UPLOAD_HEADERS.chunkIndex] ?? [])).toEqual([
    "0",
    "1",
    "2",
    "2",
    "3",
  ]);
  const [attachment] = await server.listDocuments("attachments");
  expect((await world.readMedia(attachment.remote_key)).equals(device.files.get(photo.local_uri))).toBe(true);
});

test("a file that the server refuses fails alone", async () => {
  const { server, device, app, transportId, stops, saveProof, goOnline } = await startOfflineDriver();
  const { attachments } = await saveProof(stops[0], { photoCount: 2 });
  device.files.set(attachments[1].local_uri, Buffer.from("Not an image"));

  await goOnline();

  const bundle = await server.readBundle(transportId);
  expect(bundle.attachments.map((file) => file.upload_state)).toEqual(["uploaded", "failed", "uploaded"]);
  expect(app.engine.queue.listItems()).toMatchObject([
    { file_errors: { [attachments[1].id]: "file_refused" } },
  ]);
});

test.each([-400, 400])(
  "a clock that is %i days off neither refuses a ping nor changes its expiry",
  async (dayCount) => {
    const { server, device, app, transportId, goOnline } = await startOfflineDriver();
    device.clockOffsetMs = dayCount * DAY_MS;
    await app.engine.enqueuePing(transportId, device.createFix());

    await goOnline();

    for (const name of ["positionPings", "latestPositions"]) {
      const [position] = await server.listDocuments(name);
      expect(Math.round((position.expires_at.toMillis() - Date.now()) / DAY_MS)).toBe(90);
    }
  },
);

test("a report is resent without position and photos when their flags went off", async () => {
  const { server, transportId, stops, saveProof, goOnline } = await startOfflineDriver();
  await saveProof(stops[0], { photoCount: 2 });
  await server.setLicenceFlags("principal-1", { gps: false, photos: false });

  await goOnline();

  expect(await server.readBundle(transportId)).toMatchObject({
    proofs: [{ lat: null }],
    attachments: [{ kind: "signature", upload_state: "uploaded" }],
  });
  expect(await server.listDocuments("failedReports")).toEqual([]);
});
