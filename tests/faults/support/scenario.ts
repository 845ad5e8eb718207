import fc from "fast-check";

const DAY_MS = 86_400_000;

function buildCommand(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }) };
}

// Most work happens in the first tab of the first device, so that long backlogs build up.
const deviceIndex = fc.constantFrom(0, 0, 0, 1);
const app = { deviceIndex, tabIndex: fc.constantFrom(0, 0, 0, 1) };
const transportIndex = fc.nat(3);
const fileCount = fc.nat(2);

const commandArbitrary = fc.oneof(
  buildCommand(24, "reportProgress", { ...app, transportIndex, fileCount, hasDeviation: fc.boolean() }),
  buildCommand(4, "reportIncident", { ...app, transportIndex, fileCount, failsStop: fc.boolean() }),
  buildCommand(2, "addProofDocument", { ...app, transportIndex }),
  buildCommand(2, "scanDocument", { ...app, fileCount }),
  buildCommand(2, "recordPings", { ...app, transportIndex, pingCount: fc.integer({ min: 1, max: 25 }) }),
  buildCommand(6, "advanceTime", { delayMs: fc.constantFrom(200, 2000, 35_000, 400_000) }),
  buildCommand(6, "receiveSnapshots", app),
  buildCommand(3, "receiveStorageEvents", app),
  buildCommand(6, "startTriggers"),
  buildCommand(2, "retryNow", app),
  buildCommand(5, "killApp", { ...app, stepCount: fc.nat(24) }),
  buildCommand(6, "setNetwork", {
    deviceIndex,
    network: fc.constantFrom(
      "success",
      "offline",
      "lossy",
      "lossy",
      "no_response",
      "lost_response",
      "late_write",
    ),
  }),
  buildCommand(2, "limitStorage", { deviceIndex, freeBytes: fc.constantFrom(0, 1500, 1_000_000) }),
  buildCommand(1, "corruptValue", { deviceIndex, keyIndex: fc.nat(20) }),
  buildCommand(1, "removeUnusedFiles", { deviceIndex }),
  buildCommand(2, "setClock", {
    deviceIndex,
    offsetMs: fc.constantFrom(0, -3_600_000, -400 * DAY_MS, 400 * DAY_MS),
  }),
  buildCommand(2, "setSessionExpired", { deviceIndex, isExpired: fc.boolean() }),
  buildCommand(1, "changeUser", { deviceIndex, userId: fc.constantFrom("driver-1", "driver-3") }),
  buildCommand(1, "cancelTransport", { transportIndex }),
  buildCommand(2, "assignDriver", { transportIndex, driverId: fc.constantFrom("driver-1", "driver-3") }),
  buildCommand(2, "setLicenceFlag", {
    feature: fc.constantFrom("gps", "photos", "events", "proof", "incidents", "deviations", "scan_intake"),
  }),
  buildCommand(1, "setUserStatus", { status: fc.constantFrom("active", "blocked") }),
  buildCommand(2, "acceptFailedReport"),
);

/** A working day. `seed` decides what the commands leave open. */
export function createScenarioArbitrary({ minLength = 1, maxLength = 70 } = {}) {
  return fc.record({
    seed: fc.noShrink(fc.integer()),
    network: fc.constantFrom("success", "offline", "lossy"),
    serverFailureRate: fc.constantFrom(0, 0.02),
    commands: fc.noBias(fc.array(commandArbitrary, { minLength, maxLength, size: "max" })),
  });
}
