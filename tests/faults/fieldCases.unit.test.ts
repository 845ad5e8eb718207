import { sweepReports } from "@tallyway/functions/reports/sweepReports";
import { expect, test } from "vitest";
import { buildEventInput, buildStopRequest } from "../support/domainFixtures";
import { withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

const HOUR_MS = 3_600_000;
const FIFTY_STOPS = ["pickup", ...Array(49).fill("delivery")].map((kind) => buildStopRequest(kind));

async function recordPings({ app, device, transportId }, pingCount) {
  let fix;
  for (let index = 0; index < pingCount; index++) {
    device.clockOffsetMs += 1;
    fix = device.createFix();
    await app.engine.enqueuePing(transportId, fix);
  }
  return fix;
}

test(
  "field case Wrong association: each of two offline proofs keeps its own signature and photos",
  withDriver(async ({ world, server, device, transportId, stops, saveProof, goOnline }) => {
    device.network = "offline";
    const reports = [
      await saveProof(stops[0], { photoCount: 2 }),
      await saveProof(stops[1], { photoCount: 1 }),
    ];

    await goOnline();
    await sweepReports(server.context);

    const bundle = await server.readBundle(transportId);
    for (const [index, report] of reports.entries()) {
      const proof = bundle.proofs.find(({ id }) => id === bundle.stops[index].proof_id);
      const files = bundle.attachments.filter(({ owner_id }) => owner_id === proof.id);
      expect(proof).toMatchObject({ status: "uploaded", signature_file_id: files[0].id });
      expect(await Promise.all(files.map(({ remote_key }) => world.readMedia(remote_key)))).toEqual(
        report.attachments.map(({ local_uri }) => device.files.get(local_uri)),
      );
    }
  }),
);

test(
  "field case Wrong time: a report from 17:00 that syncs at 19:00 keeps both times",
  withDriver(async ({ server, device, stops, saveReport, goOnline }) => {
    device.network = "offline";
    await waitForTimeout(Date.parse("2027-01-07T17:00:00.000Z") - Date.now());
    const { events } = await saveReport(buildEventInput("arrived", stops[0]));

    await waitForTimeout(2 * HOUR_MS);
    await goOnline();
    await sweepReports(server.context);

    expect(await server.readDocument(`events/${events[0].id}`)).toMatchObject({
      occurred_at: "2027-01-07T17:00:00.000Z",
      received_at: expect.stringContaining("2027-01-07T19:00"),
    });
  }),
);

test(
  "field case Storage limit: 5,000 pings and 50 proofs fit, and further pings replace only pings",
  withDriver(
    async (driver) => {
      const { device, stops, saveProof } = driver;
      device.network = "offline";
      await recordPings(driver, 5000);
      for (const stop of stops) await saveProof(stop, { photoCount: 10 });
      const newestFix = await recordPings(driver, 100);

      device.killProcesses();
      const { queue, pings } = (await device.openApp()).engine;

      expect(queue.listItems().flatMap(({ report }) => report.proofs)).toHaveLength(50);
      expect(pings.getPingCount()).toBe(5000);
      expect(pings.getUnsentLatestPosition()).toMatchObject(newestFix);
    },
    [{ stops: FIFTY_STOPS }],
  ),
);

test(
  "field case Storage limit: in full storage a proof evicts pings, then the cache, and never a report",
  withDriver(
    async (driver) => {
      const { server, device, stops, saveProof, goOnline } = driver;
      const listAreas = async () => [
        ...new Set((await device.storage.getAllKeys()).map((key) => key.split("/")[2])),
      ];
      device.network = "offline";
      await recordPings(driver, 200);
      device.storage.capacityBytes = device.storage.usedBytes;

      const reports = [await saveProof(stops[0])];
      expect(await listAreas()).toEqual(["cache", "pings", "queue"]);
      const saveRemainingProofs = async () => {
        for (const stop of stops.slice(1)) reports.push(await saveProof(stop));
      };
      await expect(saveRemainingProofs()).rejects.toThrow("disk is full");
      expect(await listAreas()).toEqual(["queue"]);

      await goOnline();
      expect(await server.listDocuments("proofs")).toHaveLength(reports.length);
    },
    [{ stops: FIFTY_STOPS }],
  ),
);

for (const network of ["unavailable", "no_response"]) {
  test(
    `field case False connectivity: after 2 h of ${network} everything arrives without the user's help`,
    withDriver(async ({ server, device, app, stops, saveProof }) => {
      device.network = network;
      for (const stop of stops) await saveProof(stop, { photoCount: 1 });

      await waitForTimeout(2 * HOUR_MS);
      expect(app.engine.queue.listItems().map(({ stage }) => stage)).toEqual(["unsent", "unsent"]);

      device.network = "success";
      await waitForTimeout(0.6 * HOUR_MS);
      expect(await server.listDocuments("proofs")).toHaveLength(2);
      expect(await server.listDocuments("attachments", { upload_state: "uploaded" })).toHaveLength(4);
    }),
  );
}

test(
  "field case Late write: an attempt that lands after its retry adds no event and no message",
  withDriver(async ({ world, server, device, stops, saveReport }) => {
    device.network = "late_write";
    await saveReport(buildEventInput("arrived", stops[0]));
    await waitForTimeout(1000);
    device.network = "success";

    await waitForTimeout(55_000);
    expect(await server.listDocuments("events", { type: "arrived" })).toHaveLength(1);
    await sweepReports(server.context);
    await waitForTimeout(HOUR_MS);
    await sweepReports(server.context);

    expect(world.requestLog.filter(({ name }) => name === "commitReports")).toHaveLength(2);
    expect(await server.listDocuments("events", { type: "arrived" })).toHaveLength(1);
    expect((await server.listDocuments("webhookMessages")).map(({ payload }) => payload.type)).toEqual([
      "accepted",
      "arrived",
    ]);
  }),
);

test(
  "field case Head-of-line blocking: a proof and the newest position go before 1,000 pings",
  withDriver(async (driver) => {
    const { world, server, device, stops, saveProof, goOnline } = driver;
    device.network = "offline";
    const newestFix = await recordPings(driver, 1000);
    await saveProof(stops[0]);

    await goOnline();

    expect(world.requestLog.map(({ name }) => name)).toEqual([
      ...["commitReports", "commitLatestPosition", "put", "updateAttachment"],
      ...Array(50).fill("commitPings"),
    ]);
    expect(await server.listDocuments("latestPositions")).toMatchObject([newestFix]);
    expect(await server.listDocuments("positionPings")).toHaveLength(1000);
  }),
);
