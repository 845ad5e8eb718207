import { ServerError } from "@tallyway/mobile/src/services/firebase/serverError";
import { expect, test, vi } from "vitest";
import { buildEventInput } from "../support/domainFixtures";
import { withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

/** Queues `reportCount` six-document reports on each transport, offline. */
async function saveBacklog({ device, bundles, saveReport }, reportCount) {
  device.network = "offline";
  for (const { transport, stops } of bundles) {
    for (let index = 0; index < reportCount; index++) {
      const photos = Array.from({ length: 5 }, () => device.createFile());
      await saveReport(buildEventInput("loaded", stops[0], { photos }), transport.id);
    }
  }
}

/** Makes each commit take `durationMs`, and returns the reports in flight at the start of each. */
function recordCommits({ app }, durationMs) {
  const { commitReports } = app.backend;
  const activeCommits = new Set();
  const samples = [];
  app.backend.commitReports = async (reports) => {
    samples.push([...activeCommits.add(reports)]);
    await waitForTimeout(durationMs);
    await commitReports(reports).finally(() => activeCommits.delete(reports));
  };
  return samples;
}

/** Goes online for `durationMs`, during which no file is uploaded. */
async function sendReports({ device, goOnline }, durationMs = 60_000) {
  device.chooseOutcome = ({ name }) => (name === "put" ? "no_response" : "success");
  void goOnline();
  await waitForTimeout(durationMs);
}

/** Makes the commits in flight share an uplink of four documents a second, about 32 kbit/s. */
function limitBandwidth({ app }) {
  const { commitReports } = app.backend;
  let activeCount = 0;
  app.backend.commitReports = async (reports, signal) => {
    activeCount += 1;
    for (let unsentCount = reports.length * 6; unsentCount > 0 && !signal.aborted;) {
      await waitForTimeout(1000);
      unsentCount -= 4 / activeCount;
    }
    activeCount -= 1;
    signal.throwIfAborted();
    await commitReports(reports);
  };
}

function getMaxReportCount(samples) {
  return Math.max(...samples.map((commits) => commits.flat().length));
}

test(
  "up to five transports are committed concurrently, each in order and by at most 50 reports",
  withDriver(async (driver) => {
    await saveBacklog(driver, 60);
    const savedIds = driver.app.engine.queue.listItems().map(({ report }) => report.id);
    const samples = recordCommits(driver, 300);

    await sendReports(driver);

    const commits = samples.map((activeCommits) => activeCommits.at(-1));
    expect(Math.max(...commits.map((reports) => reports.length))).toBe(50);
    expect(Math.max(...samples.map((activeCommits) => activeCommits.length))).toBe(5);
    for (const activeCommits of samples)
      expect(new Set(activeCommits.flat().map((report) => report.transport_id)).size).toBe(
        activeCommits.length,
      );
    const sentIds = driver.bundles.flatMap(({ transport }) =>
      commits.flat().flatMap((report) => (report.transport_id === transport.id ? report.id : [])),
    );
    expect(sentIds).toEqual(savedIds);
  }, Array(7).fill({})),
);

test(
  "on a slow link no more than 300 documents are in flight",
  withDriver(async (driver) => {
    await saveBacklog(driver, 20);
    const samples = recordCommits(driver, 6000);

    await sendReports(driver);

    expect(getMaxReportCount(samples)).toBe(50);
    expect(await driver.server.listDocuments("events", { type: "loaded" })).toHaveLength(100);
  }, Array(5).fill({})),
);

test(
  "on a fast link a transport waits for room in the window instead of being split",
  withDriver(async (driver) => {
    await saveBacklog(driver, 20);
    const samples = recordCommits(driver, 300);

    await sendReports(driver);

    expect(samples.map((activeCommits) => activeCommits.at(-1).length)).toEqual([20, 20, 20, 20]);
  }, Array(4).fill({})),
);

test(
  "a new report is sent while an older transport waits for room in the window",
  withDriver(async (driver) => {
    await saveBacklog({ ...driver, bundles: driver.bundles.slice(1) }, 20);
    const samples = recordCommits(driver, 6000);
    await sendReports(driver, 1000);

    const report = await driver.saveReport(buildEventInput("arrived", driver.stops[0]));
    await waitForTimeout(1000);

    expect(samples.at(-1).map((reports) => reports.length)).toEqual([20, 20, 1]);
    expect(samples.at(-1).at(-1)).toEqual([report]);
  }, Array(4).fill({})),
);

test(
  "a new report is sent while another transport fills the window",
  withDriver(
    async (driver) => {
      await saveBacklog({ ...driver, bundles: driver.bundles.slice(1) }, 50);
      const samples = recordCommits(driver, 6000);
      await sendReports(driver, 1000);

      await driver.saveReport(buildEventInput("arrived", driver.stops[0]));
      await waitForTimeout(1000);

      expect(samples.at(-1).map((reports) => reports.length)).toEqual([50, 1]);
    },
    [{}, {}],
  ),
);

test(
  "a transport stops waiting for room when the commit in flight gets no response",
  withDriver(
    async (driver) => {
      const { app, transportId } = driver;
      await saveBacklog(driver, 26);
      const { commitReports } = app.backend;
      app.backend.commitReports = (reports) =>
        reports[0].transport_id === transportId ? new Promise(() => undefined) : commitReports(reports);

      await sendReports(driver, 6000);

      expect(await driver.server.listDocuments("events", { type: "loaded" })).toHaveLength(26);
    },
    [{}, {}],
  ),
);

test(
  "a batch that is denied once is sent again as one commit",
  withDriver(async (driver) => {
    await saveBacklog(driver, 20);
    const commitReports = vi
      .spyOn(driver.app.backend, "commitReports")
      .mockRejectedValueOnce(new ServerError("permission-denied", "Injected rejection"));

    await sendReports(driver);

    expect(commitReports.mock.calls.map(([reports]) => reports.length)).toEqual([20, 20]);
    expect(await driver.server.listDocuments("events", { type: "loaded" })).toHaveLength(20);
  }),
);

test(
  "commits that share a slow link finish within their timeouts",
  withDriver(async (driver) => {
    await saveBacklog(driver, 10);
    limitBandwidth(driver);

    await sendReports(driver, 80_000);

    expect(await driver.server.listDocuments("events", { type: "loaded" })).toHaveLength(50);
  }, Array(5).fill({})),
);

test(
  "fast commits of other transports do not extend the timeout of a commit that gets no response",
  withDriver(
    async (driver) => {
      const { app, bundles, transportId, stops, device, saveReport } = driver;
      device.network = "offline";
      await saveReport(buildEventInput("arrived", stops[0]));
      await saveBacklog({ ...driver, bundles: bundles.slice(1) }, 40);
      const { commitReports } = app.backend;
      app.backend.commitReports = (reports) =>
        reports[0].transport_id === transportId ? new Promise(() => undefined) : commitReports(reports);

      await sendReports(driver, 20_000);

      expect(app.engine.queue.listItems()[0]).toMatchObject({ stage: "unsent", last_error: "timeout" });
    },
    [{}, {}],
  ),
);

test(
  "a slow commit that is restarted every 30 s shrinks until it fits",
  withDriver(async (driver) => {
    await saveBacklog(driver, 50);
    limitBandwidth(driver);

    for (let restartCount = 0; restartCount < 8; restartCount++) {
      void driver.goOnline();
      await waitForTimeout(30_000);
    }

    expect(await driver.server.listDocuments("events", { type: "loaded" })).toHaveLength(50);
  }),
);

test(
  "each failure halves the batch, down to one report",
  withDriver(async (driver) => {
    await saveBacklog(driver, 50);
    const samples = recordCommits(driver, 0);
    driver.device.network = "unavailable";

    for (let index = 0; index < 8; index++) await driver.app.engine.sender.retryNow();

    expect(samples.map(([reports]) => reports.length)).toEqual([50, 25, 12, 6, 3, 1, 1, 1]);
  }),
);

for (const [fault, injectFault] of Object.entries({
  "gets no response": () => new Promise(() => undefined),
  fails: () => Promise.reject(new ServerError("internal", "Injected failure")),
})) {
  test(
    `a commit that ${fault} delays no other transport`,
    withDriver(
      async ({ server, app, bundles, transportId, saveReport }) => {
        const { commitReports } = app.backend;
        app.backend.commitReports = (reports) =>
          reports[0].transport_id === transportId ? injectFault() : commitReports(reports);

        for (const { transport, stops } of bundles) {
          await saveReport(buildEventInput("arrived", stops[0]), transport.id);
          await waitForTimeout(1000);
        }

        expect(await server.listDocuments("events", { type: "arrived" })).toMatchObject([
          { transport_id: bundles[1].transport.id },
        ]);
        expect(app.engine.queue.listItems()[1]).toMatchObject({ stage: "stored", attempt_count: 0 });
      },
      [{}, {}],
    ),
  );
}
