import { expect, test } from "vitest";
import { MemoryStorage } from "../../../../../tests/faults/support/MemoryStorage";
import { buildBundle } from "../../../../../tests/support/domainFixtures";
import { TransportCache } from "../TransportCache";

function buildSizedBundle(id, byteCount, transportFields = {}) {
  const bundle = buildBundle();
  const lines = [{ ...bundle.lines[0], description: "x".repeat(byteCount) }];
  return { ...bundle, lines, transport: { ...bundle.transport, id, ...transportFields } };
}

async function listIdsAfterRestart(bundles, storage = new MemoryStorage()) {
  const cache = new TransportCache(storage, "driver-1");
  for (const bundle of bundles) await cache.putBundle(bundle);
  const restartedCache = new TransportCache(storage, "driver-1");
  await restartedCache.loadBundles();
  return restartedCache.listBundles().map(({ transport }) => transport.id);
}

test("only the user's own transports are stored", async () => {
  const bundles = [buildSizedBundle("own", 10), buildSizedBundle("other", 10, { driver_id: "driver-2" })];

  expect(await listIdsAfterRestart(bundles)).toEqual(["own"]);
});

test("beyond its budget the cache keeps running transports before open ones, and those before closed ones", async () => {
  const closed = buildSizedBundle("closed", 900_000, { is_open: false });
  const early = buildSizedBundle("early", 900_000);
  const late = buildSizedBundle("late", 900_000, { scheduled_at: "2027-02-01T00:00:00.000Z" });
  const running = buildSizedBundle("running", 900_000, { status: "in_progress" });

  expect(await listIdsAfterRestart([closed, late, early])).toEqual(["early", "late"]);
  expect(await listIdsAfterRestart([late, early, running, closed])).toEqual(["early", "running"]);
});

test("a snapshot that cannot be stored removes the older one", async () => {
  const storage = Object.assign(new MemoryStorage(), { capacityBytes: 20_000 });

  expect(
    await listIdsAfterRestart([buildSizedBundle("id", 10), buildSizedBundle("id", 30_000)], storage),
  ).toEqual([]);
});
