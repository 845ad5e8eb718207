import { CacheUpdater } from "@tallyway/mobile/src/services/cache/CacheUpdater";
import { expect, test } from "vitest";
import { buildEventInput } from "../support/domainFixtures";
import { withDriver } from "./support/driverFixture";
import { waitForTimeout } from "./support/virtualTime";

/** Returns a function that resolves with the active bundle listeners, by transport id. */
function startUpdater(engine, bundles) {
  const listeners = new Map();
  const updater = new CacheUpdater({
    engine,
    userId: "driver-1",
    watchList: (listener) => {
      listener({ status: "ready", data: bundles.map(({ transport }) => transport) });
      return () => undefined;
    },
    watchBundle: (id, listener) => {
      listeners.set(id, listener);
      return () => listeners.delete(id);
    },
    onStatusChange: () => undefined,
  });
  updater.startListeners();
  return async () => {
    await waitForTimeout(0);
    updater.updateListeners();
    return new Map(listeners);
  };
}

for (const network of ["success", "unavailable"]) {
  test(
    `a transport's listeners pause during a backlog and resume after ${network}`,
    withDriver(async ({ device, app, bundles, stops, saveReport }) => {
      const getListeners = startUpdater(app.engine, bundles);
      device.network = "offline";
      for (let index = 0; index < 20; index++) await saveReport(buildEventInput("loaded", stops[0]));
      expect((await getListeners()).size).toBe(1);
      device.network = network;

      const flush = app.engine.sender.retryNow();

      expect((await getListeners()).size).toBe(0);
      await flush;
      expect((await getListeners()).size).toBe(1);
    }),
  );
}

test(
  "listeners resume after a backlog that was sent beside an upload",
  withDriver(async ({ device, app, bundles, stops, saveReport }) => {
    const getListeners = startUpdater(app.engine, bundles);
    app.engine.options.mediaStore.put = () => new Promise(() => undefined);
    await saveReport(buildEventInput("loaded", stops[0], { photos: [device.createFile()] }));
    await waitForTimeout(1000);
    device.network = "offline";
    for (let index = 0; index < 20; index++) await saveReport(buildEventInput("loaded", stops[0]));
    device.network = "success";

    void app.engine.sender.retryNow();

    expect((await getListeners()).size).toBe(0);
    await waitForTimeout(1000);
    expect((await getListeners()).size).toBe(1);
  }),
);

for (const status of ["ready", "error"]) {
  test(
    `an empty cache loads the running transport first, and the rest once it is ${status}`,
    withDriver(async ({ server, app, bundles }) => {
      const { transport, stops } = bundles.at(-1);
      const runningBundle = await server.sendReports(transport.id, [buildEventInput("arrived", stops[0])]);
      await app.engine.removeBundles(() => true);
      const getListeners = startUpdater(app.engine, bundles.with(-1, runningBundle));
      const firstListeners = await getListeners();
      expect(firstListeners.size).toBe(3);

      firstListeners.get(transport.id)({ status, data: runningBundle });
      await waitForTimeout(1000);

      expect((await getListeners()).size).toBe(5);
    }, Array(5).fill({})),
  );
}
