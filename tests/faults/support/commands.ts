import { cancelTransport } from "@tallyway/functions/transports/cancelTransport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { buildEventInput, buildSignature } from "../../support/domainFixtures";

function findNextStop({ stops }) {
  return stops.find(({ status }) => status === "open" || status === "arrived");
}

function createFiles(device, fileCount) {
  return Array.from({ length: fileCount }, () => device.createFile());
}

/** Returns the driver's next step on `bundle`, or null when the transport is done. */
function buildProgressInput(device, bundle, flags, { fileCount = 0, hasDeviation = false } = {}) {
  const stop = findNextStop(bundle);
  if (bundle.transport.status === "requested") return buildEventInput("accepted");
  if (!stop) return null;
  const photos = createFiles(device, fileCount);
  if (stop.status === "open") return buildEventInput("arrived", stop, { photos });
  const changes = stop.line_ids.map((line_id) => ({
    line_id,
    ordered_qty: 10,
    actual_qty: 8,
    reason: "short",
  }));
  const signature = flags.proof ? buildSignature({ file: device.createFile() }) : null;
  return { kind: "handover", stop_id: stop.id, qty_changes: hasDeviation ? changes : [], signature, photos };
}

/** Records the report only if the app would have shown "saved". */
async function recordSave({ run, app, device }, savePromise) {
  const result = await app.waitFor(savePromise).catch((error) => {
    if (!error.message.includes("disk is full")) throw error;
  });
  if (!result?.ok) return;
  const files = new Map(
    result.report.attachments.map(({ id, local_uri }) => [id, device.files.get(local_uri)]),
  );
  run.savedReports.push({ report: structuredClone(result.report), files, app });
}

function selectBundle({ app }, transportIndex) {
  const bundles = [...app.engine.getBundles().values()];
  bundles.sort((left, right) => left.transport.reference.localeCompare(right.transport.reference));
  return bundles[transportIndex % bundles.length];
}

async function saveInput(context, transportIndex, buildInput) {
  const bundle = selectBundle(context, transportIndex);
  const input = bundle && buildInput(bundle, context.app.user.principals["principal-1"].licence_flags);
  if (!input) return;
  const options = { fix: context.device.createFix(), isOutOfOrderConfirmed: true };
  await recordSave(context, context.app.engine.saveReport(bundle.transport.id, input, options));
}

async function selectServerTransportId({ server }, transportIndex) {
  const transports = await server.listDocuments("transports");
  transports.sort((left, right) => left.reference.localeCompare(right.reference));
  return transports[transportIndex % transports.length].id;
}

/** By command type. Each takes `{ run, world, server, device, app }` and the command. */
export const COMMAND_HANDLERS = {
  reportProgress: (context, command) =>
    saveInput(context, command.transportIndex, (bundle, flags) =>
      buildProgressInput(context.device, bundle, flags, command),
    ),
  reportIncident: (context, { transportIndex, fileCount, failsStop }) =>
    saveInput(context, transportIndex, (bundle) => ({
      kind: "incident",
      type: "damage",
      description: "A pallet is broken",
      photos: createFiles(context.device, fileCount),
      ...(failsStop &&
        findNextStop(bundle) && { stop_id: findNextStop(bundle).id, stop_failure_reason: "refused" }),
    })),
  addProofDocument: (context, { transportIndex }) =>
    saveInput(
      context,
      transportIndex,
      ({ proofs: [proof] }) =>
        proof && { kind: "proof_documents", proof_id: proof.id, documents: createFiles(context.device, 1) },
    ),
  scanDocument: (context, { fileCount }) => {
    const { createId } = context.world.random;
    const scan = {
      id: createId(),
      principal_id: "principal-1",
      reference: `SCAN-${context.run.savedReports.length}`,
      pickup: { id: createId(), address: "" },
      delivery: { id: createId(), address: "" },
      goods: { description: "Floor tiles", ordered_qty: 10, unit: "pcs" },
    };
    return recordSave(context, context.app.engine.saveScan(scan, createFiles(context.device, fileCount)));
  },
  recordPings: async (context, { transportIndex, pingCount }) => {
    const { app, device } = context;
    const bundle = selectBundle(context, transportIndex);
    for (let index = 0; bundle && index < pingCount; index++)
      await app.waitFor(app.engine.enqueuePing(bundle.transport.id, device.createFix()));
  },
  advanceTime: ({ world }, { delayMs }) => world.advanceTime(delayMs),
  receiveSnapshots: ({ app, device }) => device.network !== "offline" && app.receiveSnapshots(),
  receiveStorageEvents: ({ app }) => app.receiveStorageEvents(),
  startTriggers: ({ run }) => run.triggers.startTriggers(),
  retryNow: ({ app }) => void app.engine.retryFailedItems(),
  killApp: ({ app }, { stepCount }) => (app.remainingStepCount = stepCount),
  setNetwork: ({ device }, { network }) => {
    const isRegained = device.network === "offline" && network !== "offline";
    device.network = network;
    for (const app of isRegained ? device.processes : [])
      void app?.engine.sender.retryNow({ restartsRequest: true });
  },
  limitStorage: ({ device: { storage } }, { freeBytes }) =>
    (storage.capacityBytes = storage.usedBytes + freeBytes),
  corruptValue: async ({ run, device: { storage } }, { keyIndex }) => {
    const keys = await storage.getAllKeys();
    const key = keys[keyIndex % keys.length];
    if (!key) return;
    run.corruptedIds.add(key.split("/").at(-1));
    await storage.setItem(key, storage.values.get(key)?.slice(0, -1) ?? "");
  },
  removeUnusedFiles: ({ device }) => device.removeUnusedFiles(),
  setClock: ({ device }, { offsetMs }) => (device.clockOffsetMs = offsetMs),
  setSessionExpired: ({ device }, { isExpired }) => (device.isSessionExpired = isExpired),
  changeUser: ({ device }, { userId }) => device.changeUser(userId),
  cancelTransport: async (context, { transportIndex }) =>
    changeTransport(
      context.server.context,
      await selectServerTransportId(context, transportIndex),
      (change) => cancelTransport(change, null),
    ),
  assignDriver: async (context, { transportIndex, driverId }) => {
    if ((await context.server.readDocument(`users/${driverId}`)).status !== "active") return;
    context.run.hasAccessChanged = true;
    const transportId = await selectServerTransportId(context, transportIndex);
    await context.server.callAs("dispatcher-1", "assignDriver", {
      transport_ids: [transportId],
      driver_id: driverId,
    });
  },
  setLicenceFlag: async ({ run, server }, { feature }) => {
    const { licence_flags: flags } = await server.readDocument("principals/principal-1");
    run.hasAccessChanged = true;
    run.changedFeatures.add(feature);
    await server.setLicenceFlags("principal-1", { [feature]: !flags[feature] });
  },
  setUserStatus: ({ run, server }, { status }) => {
    run.hasAccessChanged = true;
    return server.context.firestore.doc("users/driver-1").update({ status });
  },
  acceptFailedReport: async ({ server, world }) => {
    const failedReport = world.random.pickItem(
      await server.listDocuments("failedReports", { status: "open" }),
    );
    if (!failedReport) return;
    await server
      .callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: failedReport.id })
      .catch((error) => {
        if (error.details?.reason !== "feature_not_licensed") throw error;
      });
  },
};
