import { canUseSupportChat, canUseTransportChat } from "@tallyway/domain/access/chatAccess";
import { findUnlicensedFeature, removeUnlicensedParts } from "@tallyway/domain/access/licence";
import { canReportOnTransport, isAssignedDriver } from "@tallyway/domain/access/visibility";
import { stopEventTypeSchema } from "@tallyway/domain/model/reports";
import { isDeepStrictEqual } from "node:util";
import { grantActive, grantAnyStatus, grantReporters, grantViewers } from "./cases";
import {
  buildRemoteKey,
  DOCUMENT_BUILDERS,
  FOREIGN,
  RUNNING,
  SELF_ASSIGNED,
  SUPPORT_CHANNEL_ID,
  USERS,
} from "./dataset";
import { buildCreateRequest, buildUpdateRequest } from "./firestoreRequests";

const STAMP = { lat: 51.2, lng: 4.4, accuracy_m: 12 };

/** Collection, the fields that differ from its usual document, and the licence flags that it needs. */
const REPORT_PARTS = [
  ["events", { type: "accepted" }, []],
  ["events", { type: "rejected" }, []],
  ...stopEventTypeSchema.options.map((type) => ["events", { type }, ["events"]]),
  ["events", { type: "deviation" }, ["deviations"]],
  ["events", { type: "position" }, ["gps"]],
  ["events", STAMP, ["events", "gps"]],
  ["incidents", {}, ["incidents"]],
  ["incidents", STAMP, ["incidents", "gps"]],
  ["proofs", {}, ["proof"]],
  ["proofs", STAMP, ["proof", "gps"]],
  ["attachments", { kind: "photo" }, ["photos"]],
  ["attachments", { kind: "signature", owner_type: "proof" }, ["proof"]],
  ["attachments", { kind: "document", owner_type: "proof" }, ["proof"]],
  ["attachments", { kind: "scan", owner_type: "transport", owner_id: RUNNING.id }, ["scan_intake"]],
];

function isLicensed(collectionName, document, flags) {
  const report = { events: [], incidents: [], proofs: [], attachments: [], [collectionName]: [document] };
  return (
    findUnlicensedFeature(report, flags) === null &&
    isDeepStrictEqual(removeUnlicensedParts(report, flags), report)
  );
}

function buildCreateRow(collectionName, description, grants, options, predicate) {
  const sendRequest = buildCreateRequest(collectionName, options);
  return { name: `create in ${collectionName} ${description}`, grants, predicate, sendRequest };
}

function buildImageFields(identity) {
  return { text: "", remote_key: buildRemoteKey(identity) };
}

export const WRITE_ROWS = [
  ...REPORT_PARTS.map(([name, fields, requiredFlags]) =>
    buildCreateRow(
      name,
      `with ${JSON.stringify(fields)}`,
      grantReporters(...requiredFlags),
      { fields },
      (user, flags) =>
        canReportOnTransport(user, RUNNING.transport) &&
        isLicensed(name, { ...DOCUMENT_BUILDERS[name](user), ...fields }, flags),
    ),
  ),
  buildCreateRow("events", "with channel app", grantActive(["driver"], "events"), {
    fields: { channel: "app" },
  }),
  buildCreateRow("events", "with channel dispatcher", grantActive(["dispatcher"], "events"), {
    fields: { channel: "dispatcher" },
  }),
  buildCreateRow("events", "for a dispatcher's own transport", grantActive(["dispatcher"], "events"), {
    fields: { channel: "app" },
    bundle: SELF_ASSIGNED,
  }),
  buildCreateRow("events", "for another carrier", grantActive(["otherDispatcher"], "events"), {
    bundle: FOREIGN,
  }),
  ...["positionPings", "latestPositions"].flatMap((name) => [
    buildCreateRow(
      name,
      "for the driver's transport",
      grantActive(["driver"], "gps"),
      {},
      (user, flags) => flags.gps && isAssignedDriver(user, RUNNING.transport),
    ),
    buildCreateRow(name, "for a dispatcher's own transport", grantActive(["dispatcher"], "gps"), {
      bundle: SELF_ASSIGNED,
    }),
  ]),
  buildCreateRow("messages", "with text", grantViewers("chat"), {}, (user, flags) =>
    canUseTransportChat(user, RUNNING.transport, flags),
  ),
  buildCreateRow("messages", "with an image", grantViewers("chat", "photos"), { fields: buildImageFields }),
  buildCreateRow(
    "messages",
    "of a support channel",
    grantReporters(),
    { fields: buildImageFields, channelId: SUPPORT_CHANNEL_ID },
    (user) => canUseSupportChat(user, USERS.driver),
  ),
  {
    name: "update attachments with a remote_key after reassignment",
    grants: grantActive(["formerDriver"]),
    sendRequest: buildUpdateRequest("attachments/former", (identity) => ({
      upload_state: "uploaded",
      remote_key: buildRemoteKey(identity),
    })),
  },
  {
    name: "update users with contact details",
    grants: grantAnyStatus(["driver"]),
    sendRequest: buildUpdateRequest("users/driver-1", () => ({
      display_name: "Łukasz",
      phone: "+48 600 000 000",
      language: "pl",
      device_id: "device-2",
    })),
  },
];
