import { createWebhookEndpoint } from "@tallyway/functions/webhooks/webhookEndpoints";
import { readDraft } from "@tallyway/mobile/src/services/drafts/drafts";
import { QueueStore } from "@tallyway/mobile/src/services/queue/QueueStore";
import { expect, test } from "vitest";
import fixture from "./fixtures/storedDataV1.json";
import { Device } from "./support/Device";
import { MemoryStorage } from "./support/MemoryStorage";
import { createMemoryWorld } from "./support/memoryWorld";
import { createRandom } from "./support/random";
import { TriggerRunner } from "./support/TriggerRunner";
import { runInVirtualTime } from "./support/virtualTime";

// The fixture is what version 1 of the formats left on a phone and in Firestore. Never regenerate or edit it:
// a new format gets a migration and a fixture of its own.

function createStorage() {
  const storage = new MemoryStorage();
  for (const [key, value] of Object.entries(fixture.storage)) storage.values.set(key, JSON.stringify(value));
  return storage;
}

function withStoredData(runTest) {
  return () => {
    const random = createRandom(2);
    return runInVirtualTime(random, async () => {
      const world = createMemoryWorld(random);
      for (const [path, data] of Object.entries(fixture.database))
        await world.server.context.firestore.doc(path).set(data);
      const device = new Device(world, "driver-1");
      device.network = "offline";
      device.storage = createStorage();
      for (const [name, base64] of Object.entries(fixture.files))
        device.files.set(name, Buffer.from(base64, "base64"));
      await runTest({ world, device, app: await device.openApp() });
    });
  };
}

function listStatuses(transports) {
  return Object.fromEntries(transports.map(({ reference, status }) => [reference, status]));
}

function listStoredValues(area) {
  return Object.entries(fixture.storage).flatMap(([key, value]) => (key.includes(`/${area}/`) ? value : []));
}

const EXPECTED_STATUSES = { "TR-1": "completed", "TR-2": "cancelled", "SCAN-1": "accepted" };

test(
  "a phone's version 1 data opens whole without a network",
  withStoredData(async ({ device, app: { engine } }) => {
    await device.removeUnusedFiles();

    // A starting app retries refused items, so the untouched stages are read through a store of their own.
    const queue = new QueueStore(createStorage(), "driver-1", () => undefined);
    await queue.loadItems();
    const items = queue.listItems();
    expect(items).toEqual(
      listStoredValues("queue").sort((left, right) => left.client_seq - right.client_seq),
    );
    expect(new Set(items.map(({ stage }) => stage))).toEqual(
      new Set(["unsent", "stored", "accepted", "refused", "filed"]),
    );
    expect(new Set(engine.cache.listBundles())).toEqual(
      new Set(listStoredValues("cache").map(({ bundle }) => bundle)),
    );
    expect(listStatuses([...engine.getBundles().values()].map(({ transport }) => transport))).toEqual(
      EXPECTED_STATUSES,
    );
    expect(engine.pings.getPingCount()).toBe(2);
    expect((await readDraft(device.storage, "driver-1", "example")).value.description).toBe(
      "Not finished yet",
    );
    expect([...device.files.keys()]).toEqual(Object.keys(fixture.files));
  }),
);

test(
  "a version 1 queue is delivered to a version 1 database",
  withStoredData(async ({ world, device, app }) => {
    const { server } = world;
    const triggers = new TriggerRunner(world);
    const files = listStoredValues("queue").flatMap(({ report }) => report.attachments);
    await createWebhookEndpoint(server.context, "principal-1", { url: "https://tms.example.test/webhook" });
    device.network = "success";

    await app.engine.retryFailedItems();
    for (const { id } of await server.listDocuments("failedReports"))
      await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: id });
    await triggers.sweepReports();
    await triggers.sweepWebhooks();
    await app.receiveSnapshots();

    expect(app.engine.queue.listItems()).toEqual([]);
    expect(listStatuses(await server.listDocuments("transports"))).toEqual(EXPECTED_STATUSES);
    expect((await server.listDocuments("proofs")).map(({ status }) => status)).toEqual(
      Array(3).fill("uploaded"),
    );
    expect(await server.listDocuments("positionPings")).toHaveLength(2);
    expect(triggers.tmsMessages).toHaveLength((await server.listDocuments("webhookMessages")).length);
    for (const { id, local_uri } of files) {
      const { remote_key } = await server.readDocument(`attachments/${id}`);
      expect(await world.readMedia(remote_key)).toEqual(device.files.get(local_uri));
    }
  }),
);
