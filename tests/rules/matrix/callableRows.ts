import { randomUUID } from "node:crypto";
import { WriteBatch } from "firebase-admin/firestore";
import { vi } from "vitest";
import { buildEventInput, buildStopRequest, buildTransportRequest } from "../../support/domainFixtures";
import { grantActive, grantAnyStatus, grantReporters, grantViewers, SIGNED_IN } from "./cases";
import { buildUserReport, FAILED_REPORT, RUNNING, SUPPORT_CHANNEL_ID, USERS } from "./dataset";

const CARRIER_MEMBERS = ["driver", "formerDriver", "dispatcher"];
const OTHER_CARRIER_MEMBERS = ["otherDriver", "otherDispatcher", "driverWithPrincipalId"];
const TRANSPORT = { transport_id: RUNNING.id };
const STOP = { ...TRANSPORT, stop_id: RUNNING.stops[0].id };

function grantDispatcher(...flags) {
  return grantActive(["dispatcher"], ...flags);
}

function grantStaff(...flags) {
  return [...grantDispatcher(...flags), ...grantActive(["stakeholder"], "tracking")];
}

function buildScan(principalId) {
  const [pickup, delivery] = ["Antwerp", "Duisburg"].map((address) => ({ id: randomUUID(), address }));
  return {
    id: randomUUID(),
    principal_id: principalId,
    reference: randomUUID(),
    pickup,
    delivery,
    goods: null,
  };
}

function buildUpsert(principalId, { carrier_id }) {
  const request = buildTransportRequest({
    external_id: randomUUID(),
    reference: randomUUID(),
    carrier_id: carrier_id ?? "carrier-1",
  });
  return { principal_id: principalId, requests: [request] };
}

function buildFailedReportInput(author) {
  return { report: buildUserReport(author, buildEventInput("loaded", RUNNING.stops[0])) };
}

/** Operation name, grants, and its input or a function of the identity that returns it. Every operation needs a row. */
const CALLS = [
  [
    "registerUser",
    grantAnyStatus(SIGNED_IN),
    { display_name: "New", role: "driver", code: "TESTCODE", language: "en", device_id: "" },
  ],
  ["exportUserData", grantAnyStatus(SIGNED_IN), { section: "events", cursor: null }],
  ["deleteAccount", grantAnyStatus(SIGNED_IN), {}],
  ["setUserStatus", grantDispatcher(), { user_id: "applicant", status: "active" }],
  ["setUserStatus", [], { user_id: "stakeholder-1", status: "blocked" }],
  [
    "setUserStatus",
    grantActive(["dispatcher", "otherDispatcher"]),
    ({ id }) => ({ user_id: id, status: "active" }),
  ],
  ["rotateInviteCode", grantActive(["dispatcher", "otherDispatcher"]), {}],
  ["listCarriers", grantActive(["stakeholder", "otherStakeholder", "stakeholderWithCarrierId"]), {}],

  ["markMessagesRead", grantViewers("chat"), { channel_id: RUNNING.id }],
  ["markMessagesRead", grantReporters(), { channel_id: SUPPORT_CHANNEL_ID }],

  ["createFailedReport", grantActive(CARRIER_MEMBERS), buildFailedReportInput],
  ["createFailedReport", grantActive(["driver"]), () => buildFailedReportInput(USERS.driver)],
  ["acceptFailedReport", grantDispatcher("events"), { failed_report_id: FAILED_REPORT.id }],
  ["dismissFailedReport", grantDispatcher(), { failed_report_id: FAILED_REPORT.id }],
  ["reopenStop", grantDispatcher(), { ...STOP, reason: "Wrong stop" }],

  ["assignDriver", grantDispatcher(), { transport_ids: [RUNNING.id], driver_id: null }],
  [
    "createScannedTransport",
    grantActive([...CARRIER_MEMBERS, ...OTHER_CARRIER_MEMBERS], "scan_intake"),
    () => buildScan("principal-1"),
  ],
  ["createScannedTransport", grantActive(CARRIER_MEMBERS), () => buildScan("principal-2")],
  [
    "upsertTransports",
    grantActive(["dispatcher", "otherDispatcher"], "digital_intake"),
    (identity) => buildUpsert("principal-1", identity),
  ],
  ["upsertTransports", grantDispatcher(), (identity) => buildUpsert("principal-2", identity)],
  [
    "editTransport",
    grantDispatcher("digital_intake"),
    {
      ...TRANSPORT,
      revision: RUNNING.transport.revision,
      reference: "TR-2",
      stops: RUNNING.stops.map(({ id, kind }) => buildStopRequest(kind, { external_id: id })),
    },
  ],
  ["cancelTransport", grantDispatcher(), { ...TRANSPORT, reason: "Entered twice" }],
  ["createDriverLink", grantDispatcher(), { ...TRANSPORT, driver_name: "Link Driver", vehicle_plate: "" }],
  ["createTrackingLink", grantStaff("tracking"), STOP],
  ["listLinks", grantStaff(), TRANSPORT],
  ["revokeLink", grantStaff(), { ...TRANSPORT, link_id: "tracking" }],
  ["revokeLink", grantDispatcher(), { ...TRANSPORT, link_id: "driver" }],
  ["setStopCoordinates", grantDispatcher("map"), { ...STOP, lat: 51, lng: 4 }],
  ["markTransportSeen", grantActive(["driver"]), { ...TRANSPORT, revision: 1 }],
  ["markAttentionHandled", grantDispatcher(), { ...TRANSPORT, kind: "deviations", fingerprint: "1" }],
];

/** Every write of the Admin SDK, also that of a document reference or a transaction, is added to a batch. */
const WRITE_SPIES = ["create", "set", "update", "delete"].map((name) => vi.spyOn(WriteBatch.prototype, name));

function listWrittenPaths() {
  return [...new Set(WRITE_SPIES.flatMap((spy) => spy.mock.calls.map(([reference]) => reference.path)))];
}

export const CALLABLE_ROWS = CALLS.map(([operationName, grants, input], rowIndex) => ({
  name: `call ${operationName} (row ${rowIndex})`,
  operationName,
  grants,
  sendRequest: async (environment, identity) => {
    const uid = identity.isSignedOut ? null : identity.id;
    for (const spy of WRITE_SPIES) spy.mockClear();
    await environment.callAs(uid, operationName, typeof input === "function" ? input(identity) : input);
    await environment.restoreDocuments(listWrittenPaths());
  },
}));
