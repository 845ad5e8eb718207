import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";
import { expect, test } from "vitest";
import { buildEventInput } from "../support/domainFixtures";
import { withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

const HOUR_MS = 3_600_000;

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
  "a new report neither waits for the upload in flight nor restarts it",
  withDriver(async ({ world, device, app, stops, saveReport, saveProof }) => {
    device.chooseOutcome = ({ name }) => (name === "put" ? "no_response" : "success");
    const { id } = await saveProof(stops[0]);
    await waitForTimeout(2000);

    await saveReport(buildEventInput("arrived", stops[1]));
    await waitForTimeout(0);

    const [, , uploadSignal] = listRequests(world, "put")[0].parameters;
    expect(uploadSignal.aborted).toBe(false);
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
  "after a pause, a report does not wait for the first upload",
  withDriver(async ({ server, app, stops, saveProof, saveReport }) => {
    const { mediaStore } = app.engine.options;
    mediaStore.put = () => Promise.reject(new ServerError("unauthenticated", "Injected failure"));
    await saveProof(stops[0]);
    await waitForTimeout(1000);
    expect(app.engine.sender.getStatus().isPaused).toBe(true);
    mediaStore.put = () => new Promise(() => undefined);
    await waitForTimeout(40_000);

    await saveReport(buildEventInput("departed", stops[0]));
    await waitForTimeout(1000);

    expect(await server.listDocuments("events", { type: "departed" })).toHaveLength(1);
  }),
);
