import assert from "node:assert/strict";
import { buildEventInput, buildSignature } from "../../support/domainFixtures";
import { Device } from "./Device";
import { createMemoryWorld } from "./memoryWorld";
import { createRandom } from "./random";
import { runInVirtualTime } from "./virtualTime";

/** Opens the app of `driver-1`, who has accepted one transport for each of `requests`. */
export async function startDriver(world, requests = [{}]) {
  const { server } = world;
  await server.seedCompanies();
  const bundles = await Promise.all(
    requests.map(async (request, index) => {
      const { transport } = await server.createTransport({ reference: `TR-${index + 1}`, ...request });
      return server.sendReports(transport.id, [buildEventInput("accepted")]);
    }),
  );
  const device = new Device(world, "driver-1");
  const app = await device.openApp();
  await app.receiveSnapshots();
  // The first snapshots hold only the most urgent transports.
  if (!app.statuses.hasLoadedList) await app.receiveSnapshots();
  const [{ transport, stops }] = bundles;

  async function saveReport(input, transportId = transport.id) {
    const { engine } = await device.openApp();
    const result = await engine.saveReport(transportId, input, { fix: device.createFix() });
    assert.ok(result.ok, `saveReport was refused with ${result.reason}`);
    return result.report;
  }

  function saveProof(stop, { photoCount = 0, ...fields } = {}) {
    const signature = buildSignature({ file: device.createFile() });
    const photos = Array.from({ length: photoCount }, () => device.createFile());
    return saveReport(
      { kind: "handover", stop_id: stop.id, signature, photos, ...fields },
      stop.transport_id,
    );
  }

  async function goOnline() {
    device.network = "success";
    await (await device.openApp()).engine.sender.retryNow({ restartsRequest: true });
  }

  return {
    world,
    server,
    device,
    app,
    bundles,
    transportId: transport.id,
    stops,
    saveReport,
    saveProof,
    goOnline,
  };
}

/** Returns a test function that runs `runTest` on `startDriver`'s result, in memory and in virtual time. */
export function withDriver(runTest, requests) {
  return () => {
    const random = createRandom(1);
    return runInVirtualTime(random, async () =>
      runTest(await startDriver(createMemoryWorld(random), requests)),
    );
  };
}

export function buildScan({ random: { createId } }) {
  const [pickup, delivery] = [createId(), createId()].map((id) => ({ id, address: "" }));
  return { id: createId(), principal_id: "principal-1", reference: "SCAN-1", pickup, delivery, goods: null };
}
