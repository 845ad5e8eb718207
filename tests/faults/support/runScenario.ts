import assert from "node:assert/strict";
import { createWebhookEndpoint } from "@tallyway/functions/webhooks/webhookEndpoints";
import { ALL_FLAGS, buildUser } from "../../support/domainFixtures";
import { COMMAND_HANDLERS } from "./commands";
import { Device } from "./Device";
import {
  assertAppMatchesServer,
  assertNoReportLost,
  assertScreensAreCurrent,
  assertTmsSawEachMessage,
} from "./invariants";
import { STORAGE_CAPACITY_BYTES } from "./MemoryStorage";
import { TriggerRunner } from "./TriggerRunner";

const LATE_WRITE_LIMIT_MS = 310_000;

async function startRun(world, scenario) {
  const { server } = world;
  await server.seedCompanies();
  await server.writeDocuments({ users: [buildUser("driver", { id: "driver-3" })] });
  await createWebhookEndpoint(server.context, "principal-1", { url: "https://tms.example.test/webhook" });
  for (const reference of ["TR-1", "TR-2"])
    await server.createTransport({ reference, external_id: reference });
  const devices = [new Device(world, "driver-1"), new Device(world, "driver-1")];
  for (const device of devices) {
    await (await device.openApp()).receiveSnapshots();
    device.network = scenario.network;
  }
  const triggers = new TriggerRunner(world);
  world.serverFailureRate = scenario.serverFailureRate;
  triggers.tmsFailureRate = 10 * scenario.serverFailureRate;
  return {
    world,
    devices,
    triggers,
    savedReports: [],
    corruptedIds: new Set(),
    unreadableIds: new Set(),
    changedFeatures: new Set(),
    hasAccessChanged: false,
  };
}

/** Ends every fault except the changes to transports and licences. */
async function disableFaults({ world, devices, triggers }) {
  world.serverFailureRate = 0;
  triggers.tmsFailureRate = 0;
  for (const device of devices) {
    device.killProcesses();
    Object.assign(device, { network: "success", isSessionExpired: false });
    device.storage.capacityBytes = STORAGE_CAPACITY_BYTES;
  }
  await world.server.context.firestore.doc("users/driver-1").update({ status: "active" });
  await world.advanceTime(LATE_WRITE_LIMIT_MS);
}

/** Lets each user who left data on a device open the app there until it has nothing more to send. */
async function drainDevices(run, inspectApp = async () => undefined) {
  for (const device of run.devices) {
    const storedUserIds = (await device.storage.getAllKeys()).map((key) => key.split("/")[1]);
    for (const userId of new Set([device.userId, ...storedUserIds])) {
      if (userId !== device.userId) await device.changeUser(userId);
      const app = await device.openApp();
      const { queue, sender } = app.engine;
      assert.ok(
        queue.listItems().every(({ report }) => report.user_id === userId),
        `${userId} sees another user's item`,
      );
      await app.engine.retryFailedItems();
      await run.triggers.sweepReports();
      await app.receiveSnapshots();
      await sender.retryNow();
      for (const id of queue.listCorruptIds()) run.unreadableIds.add(id);
      await inspectApp(app);
    }
  }
}

/** Runs `scenario` in `world` and asserts every invariant. Returns how many saved reports ended in which way. */
export async function runScenario(world, scenario) {
  const { server } = world;
  const run = await startRun(world, scenario);
  try {
    for (const command of scenario.commands) {
      const device = run.devices[command.deviceIndex];
      const app = command.tabIndex === undefined ? undefined : await device.openApp(command.tabIndex);
      await COMMAND_HANDLERS[command.type]({ run, world, server, device, app }, command);
      if (app) assertScreensAreCurrent(app);
      await world.advanceTime(world.random.getInteger(150));
    }

    await disableFaults(run);
    await drainDevices(run);
    const counts = await assertNoReportLost(run, { allowsFailedReports: true });

    await server.setLicenceFlags("principal-1", ALL_FLAGS);
    for (const { id } of await server.listDocuments("failedReports", { status: "open" }))
      await server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: id });
    await drainDevices(run, async (app) => {
      // A document that another device adds to a closed transport arrives when the user opens it.
      app.updater.setDisplayedIds([...app.engine.getBundles().keys()]);
      await app.receiveSnapshots();
      await assertAppMatchesServer(server, app);
    });
    await assertNoReportLost(run, { allowsFailedReports: false });
    await run.triggers.sweepReports();
    await run.triggers.sweepWebhooks();
    await assertTmsSawEachMessage(run);
    return counts;
  } finally {
    for (const device of run.devices) device.killProcesses();
  }
}
