import { sweepReports } from "@tallyway/functions/reports/sweepReports";
import { expect, test, vi } from "vitest";
import { buildEventInput } from "../support/domainFixtures";
import { buildScan, withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

const HOUR_MS = 3_600_000;

test(
  "the screen shows a report once at every step, also after a restart",
  withDriver(async ({ server, device, transportId, saveReport, goOnline }) => {
    const steps = [
      () =>
        saveReport({
          kind: "incident",
          type: "damage",
          description: "A pallet is broken",
          photos: [device.createFile()],
        }),
      goOnline,
      (app) => app.receiveSnapshots(),
      () => sweepReports(server.context),
      (app) => app.engine.sender.retryNow(),
      (app) => app.receiveSnapshots(),
    ];
    const expected = {
      transport: { incident_count: 1 },
      incidents: [{ type: "damage" }],
      attachments: [{ kind: "photo" }],
    };
    device.network = "offline";

    for (const runStep of steps) {
      const app = await device.openApp();
      await runStep(app);
      expect(app.engine.getBundles().get(transportId)).toMatchObject(expected);
      app.kill();
      expect((await device.openApp()).engine.getBundles().get(transportId)).toMatchObject(expected);
    }

    expect((await device.openApp()).engine.queue.listItems()).toEqual([]);
  }),
);

test(
  "a save behind 1,000 reports writes one key of the same size and reads none",
  withDriver(async ({ device, app, transportId, stops, saveReport }) => {
    const input = buildEventInput("loaded", stops[0]);
    device.network = "offline";
    const spies = ["setItem", "getItem", "getAllKeys"].map((name) => vi.spyOn(device.storage, name));
    for (let index = 0; index < 1000; index++) await saveReport(input);
    const { events } = app.engine.getBundles().get(transportId);

    await saveReport(input);

    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([1001, 0, 0]);
    expect(new Set(spies[0].mock.calls.map(([, value]) => value.length)).size).toBe(1);
    // The same object shows that the earlier reports were not applied again.
    expect(app.engine.getBundles().get(transportId).events[1]).toBe(events[1]);
  }),
);

test(
  "a corrupt item is listed, keeps its files and blocks nothing",
  withDriver(async ({ server, device, stops, saveReport, saveProof, goOnline }) => {
    device.network = "offline";
    const photo = device.createFile();
    const { id } = await saveReport(buildEventInput("arrived", stops[0], { photos: [photo] }));
    await saveProof(stops[0]);
    const unusedFile = device.createFile();
    device.killProcesses();
    const key = `tallyway/driver-1/queue/${id}`;
    await device.storage.setItem(key, device.storage.values.get(key).slice(0, -1));

    await goOnline();
    await device.removeUnusedFiles();

    expect((await device.openApp()).engine.queue.listCorruptIds()).toEqual([id]);
    expect([photo, unusedFile].map(({ local_uri }) => device.files.has(local_uri))).toEqual([true, false]);
    expect(await server.listDocuments("proofs")).toHaveLength(1);
  }),
);

test(
  "a sent scan stays on the screen until its transport is cached",
  withDriver(async ({ world, app }) => {
    const scan = buildScan(world);
    await app.engine.saveScan(scan, []);

    await waitForTimeout(HOUR_MS);
    expect(app.engine.getBundles().has(scan.id)).toBe(true);
    await app.receiveSnapshots();

    expect(app.engine.getBundles().has(scan.id)).toBe(true);
    expect(app.engine.queue.listItems()).toEqual([]);
  }),
);

test(
  "a report that another tab announces after the server's snapshot is shown once",
  withDriver(async ({ server, device, transportId, saveReport }) => {
    const secondTab = await device.openApp(1);
    await saveReport({ kind: "incident", type: "damage", description: "A pallet is broken" });
    await waitForTimeout(5000);
    await sweepReports(server.context);
    await secondTab.receiveSnapshots();
    expect(secondTab.engine.getBundles().get(transportId).incidents).toHaveLength(1);

    await secondTab.receiveStorageEvents();

    expect(secondTab.engine.getBundles().get(transportId).incidents).toHaveLength(1);
  }),
);

test(
  "text that ends in half a surrogate pair is stored well-formed",
  withDriver(async ({ server, stops, saveProof, goOnline }) => {
    await saveProof(stops[0], { note: "Gate 🚚🚚".slice(0, -1) });

    await goOnline();

    expect(await server.listDocuments("events", { type: "pickup" })).toMatchObject([
      { note: "Gate 🚚\uFFFD" },
    ]);
  }),
);
