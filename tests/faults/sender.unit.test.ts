import { sweepReports } from "@tallyway/functions/reports/sweepReports";
import { cancelTransport } from "@tallyway/functions/transports/cancelTransport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";
import { getItemState } from "@tallyway/mobile/src/services/queue/queueItem";
import { expect, test, vi } from "vitest";
import { buildEventInput, buildHandoverInput, buildStopRequest } from "../support/domainFixtures";
import { withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

const HOUR_MS = 3_600_000;
const THREE_STOP_ORDER = {
  external_id: "order-1",
  stops: ["pickup", "delivery", "delivery"].map((kind, index) =>
    buildStopRequest(kind, { external_id: `stop-${index}` }),
  ),
};

function listRequests(world, name) {
  return world.requestLog.filter((request) => request.name === name);
}

test(
  "retries wait 30 s, doubling up to 30 min, even when the clock jumps back",
  withDriver(async ({ world, device, app, stops, saveReport }) => {
    device.network = "unavailable";
    await saveReport(buildEventInput("arrived", stops[0]));
    await waitForTimeout(1000);
    device.clockOffsetMs = -24 * HOUR_MS;

    await waitForTimeout(1.6 * HOUR_MS);

    const times = listRequests(world, "commitReports").map(({ time }) => time);
    const delaysInSeconds = times.slice(1).map((time, index) => Math.floor((time - times[index]) / 1000));
    expect(delaysInSeconds).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
    expect(app.engine.queue.listItems()).toMatchObject([{ attempt_count: 9, last_error: "unreachable" }]);
  }),
);

for (const network of ["unavailable", "no_response"]) {
  test(
    `a background flush retries after ${network} although no timer has fired`,
    withDriver(async ({ server, device, app, stops, saveProof }) => {
      device.network = network;
      await saveProof(stops[0]);
      await waitForTimeout(1000);
      Object.assign(device, { network: "success", clockOffsetMs: HOUR_MS });
      const startTime = Date.now();

      await app.engine.sender.flushQueue();

      expect(await server.listDocuments("proofs")).toHaveLength(1);
      expect(Date.now() - startTime).toBeLessThan(5000);
    }),
  );
}

test(
  "a conflict is retried at once, a limited number of times",
  withDriver(async ({ world, device, stops, saveReport }) => {
    device.network = "aborted";
    await saveReport(buildEventInput("arrived", stops[0]));

    await waitForTimeout(10_000);

    expect(listRequests(world, "commitReports")).toHaveLength(4);
  }),
);

test(
  "a new report aborts the upload in flight, which is not counted as a failure",
  withDriver(async ({ world, device, app, stops, saveReport, saveProof }) => {
    device.chooseOutcome = ({ name }) => (name === "put" ? "no_response" : "success");
    const { id } = await saveProof(stops[0]);
    await waitForTimeout(2000);

    await saveReport(buildEventInput("arrived", stops[1]));
    await waitForTimeout(0);

    const [, , uploadSignal] = listRequests(world, "put")[0].parameters;
    expect(uploadSignal.aborted).toBe(true);
    expect(listRequests(world, "commitReports")).toHaveLength(2);
    expect(app.engine.queue.getItem(id).attempt_count).toBe(0);
  }),
);

test(
  "an expired session pauses the queue without counting attempts",
  withDriver(async ({ server, device, app, stops, saveProof }) => {
    device.isSessionExpired = true;
    await saveProof(stops[0]);
    await waitForTimeout(HOUR_MS);
    expect(app.engine.sender.getStatus().isPaused).toBe(true);
    expect(app.engine.queue.listItems()).toMatchObject([{ stage: "unsent", attempt_count: 0 }]);

    device.isSessionExpired = false;
    await waitForTimeout(40_000);

    expect(await server.listDocuments("proofs")).toHaveLength(1);
    expect(app.engine.sender.getStatus().isPaused).toBe(false);
  }),
);

test(
  "a refused proof is filed with its files and blocks no other transport",
  withDriver(
    async ({ server, device, app, bundles, saveProof, goOnline }) => {
      device.network = "offline";
      for (const { stops } of bundles) await saveProof(stops[0], { photoCount: 1 });
      await changeTransport(server.context, bundles[0].transport.id, (change) =>
        cancelTransport(change, null),
      );

      await goOnline();

      expect(app.engine.queue.listItems().map(getItemState)).toEqual(["failed", "sent"]);
      expect(await server.listDocuments("failedReports")).toMatchObject([
        {
          failure_reason: "transport_cancelled",
          report: { attachments: Array(2).fill({ upload_state: "uploaded" }) },
        },
      ]);
    },
    [{}, {}],
  ),
);

test(
  "a refusal by the server reaches the queue without a listener",
  withDriver(async ({ server, app, transportId, stops, saveProof }) => {
    await server.sendReports(transportId, [buildHandoverInput(stops[0])]);
    await saveProof(stops[0]);
    await waitForTimeout(5000);
    await sweepReports(server.context);

    await waitForTimeout(60_000);

    expect(app.engine.queue.listItems()).toMatchObject([{ stage: "filed", failure_reason: "stop_finished" }]);
  }),
);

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
  "pings from before a cancellation arrive although later ones in their chunk are denied",
  withDriver(async ({ server, device, app, transportId, goOnline }) => {
    device.network = "offline";
    for (let index = 0; index < 5; index++) {
      if (index === 3)
        await changeTransport(server.context, transportId, (change) => cancelTransport(change, null));
      await waitForTimeout(1000);
      await app.engine.enqueuePing(transportId, device.createFix());
    }

    await goOnline();

    expect(await server.listDocuments("positionPings")).toHaveLength(3);
    expect(app.engine.pings.getPingCount()).toBe(0);
  }),
);

test(
  "pings added after another tab read their chunk arrive too",
  withDriver(async ({ server, device, app, transportId, goOnline }) => {
    device.network = "offline";
    await app.engine.enqueuePing(transportId, device.createFix());
    const secondTab = await device.openApp(1);
    await app.engine.enqueuePing(transportId, device.createFix());
    await waitForTimeout(1000);
    device.network = "success";
    await secondTab.engine.sender.retryNow();

    await goOnline();

    expect(await server.listDocuments("positionPings")).toHaveLength(2);
  }),
);

function buildScan({ random: { createId } }) {
  const [pickup, delivery] = [createId(), createId()].map((id) => ({ id, address: "" }));
  return { id: createId(), principal_id: "principal-1", reference: "SCAN-1", pickup, delivery, goods: null };
}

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
  "a refused scan without pages is filed, and accepting it creates the transport",
  withDriver(async ({ world, server, app }) => {
    const scan = buildScan(world);
    await server.setLicenceFlags("principal-1", { scan_intake: false });
    await app.engine.saveScan(scan, []);
    await waitForTimeout(5000);
    await server.setLicenceFlags("principal-1", { scan_intake: true });
    const [{ id }] = await server.listDocuments("failedReports");

    await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: id });

    expect(await server.readDocument(`transports/${scan.id}`)).toMatchObject({
      reference: "SCAN-1",
      driver_id: "driver-1",
    });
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
  "a proof that was filed whole and then stored without its photo is complete once accepted",
  withDriver(async ({ server, device, transportId, stops, saveProof, goOnline }) => {
    device.network = "offline";
    const report = await saveProof(stops[0], { photoCount: 1 });
    await server.sendReports(transportId, [buildHandoverInput(stops[0])]);
    await server.callAs("driver-1", "createFailedReport", { report });
    await server.setLicenceFlags("principal-1", { photos: false });
    await goOnline();
    await server.setLicenceFlags("principal-1", { photos: true });

    await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: `driver-1_${report.id}` });
    await sweepReports(server.context);

    expect(await server.listDocuments("attachments", { report_id: report.id })).toMatchObject([
      { kind: "signature" },
    ]);
    expect(await server.listDocuments("proofs", { report_id: report.id })).toMatchObject([
      { status: "uploaded" },
    ]);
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

test(
  "a report that Firestore rejects as invalid is filed and blocks no later report",
  withDriver(async ({ server, app, stops, saveReport, saveProof, goOnline }) => {
    const { commitReports } = app.backend;
    app.backend.commitReports = (reports) =>
      reports.some(({ events }) => events[0].type === "arrived")
        ? Promise.reject(new ServerError("invalid-argument", "Injected rejection"))
        : commitReports(reports);
    const invalidReport = await saveReport(buildEventInput("arrived", stops[0]));
    await saveProof(stops[0]);

    await goOnline();

    expect(await server.listDocuments("proofs")).toHaveLength(1);
    expect(await server.listDocuments("failedReports")).toMatchObject([{ report: invalidReport }]);
  }),
);

test(
  "a proof for a stop that the order lost meanwhile is filed, and is forwarded once accepted",
  withDriver(
    async ({ server, device, transportId, stops, saveProof, goOnline }) => {
      device.network = "offline";
      await saveProof(stops[0]);
      const { proofs } = await saveProof(stops[1]);
      await server.createTransport({ ...THREE_STOP_ORDER, stops: THREE_STOP_ORDER.stops.toSpliced(1, 1) });
      await goOnline();
      const [{ id, failure_reason }] = await server.listDocuments("failedReports");

      await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: id });

      expect(failure_reason).toBe("stop_not_found");
      expect(await server.readDocument(`proofs/${proofs[0].id}`)).toMatchObject({ status: "uploaded" });
      const messages = await server.listDocuments("webhookMessages", { transport_id: transportId });
      expect(messages.map(({ payload }) => payload.id)).toContain(proofs[0].id);
    },
    [THREE_STOP_ORDER],
  ),
);

test(
  "a backlog goes in commits of at most 50 reports and 9 transports",
  withDriver(async ({ world, device, bundles, saveReport, goOnline }) => {
    device.network = "offline";
    for (const { transport, stops } of [...bundles, ...Array(50).fill(bundles[0])])
      await saveReport(buildEventInput("loaded", stops[0]), transport.id);

    await goOnline();

    const commits = listRequests(world, "commitReports").map(({ parameters: [reports] }) => reports);
    expect(commits.map((reports) => reports.length)).toEqual([50, 10]);
    expect(new Set(commits[0].map((report) => report.transport_id)).size).toBe(9);
  }, Array(10).fill({})),
);
