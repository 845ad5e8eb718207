import { buildLicenceFlags } from "@tallyway/domain/access/licence";
import { listReportWrites } from "@tallyway/domain/reports/reportDocuments";
import { buildFailedReport } from "@tallyway/functions/reports/fileFailedReport";
import {
  addMinutes,
  applyInputs,
  buildBundle,
  buildCarrier,
  buildEventInput,
  buildFile,
  buildHandoverInput,
  buildPrincipal,
  buildReport,
  buildUser,
  NOW,
} from "../../support/domainFixtures";

/** `carrier-2` competes for `principal-1`'s loads, and `principal-2` also ships with `carrier-1`. */
export const USERS = {
  driver: buildUser("driver"),
  formerDriver: buildUser("driver", { id: "former-driver" }),
  dispatcher: buildUser("dispatcher"),
  stakeholder: buildUser("stakeholder"),
  otherDriver: buildUser("driver", { id: "driver-2", carrier_id: "carrier-2" }),
  otherDispatcher: buildUser("dispatcher", { id: "dispatcher-2", carrier_id: "carrier-2" }),
  otherStakeholder: buildUser("stakeholder", { id: "stakeholder-2", principal_id: "principal-2" }),
  // The server never writes these two profiles. They show that a company id grants nothing without the role.
  driverWithPrincipalId: buildUser("driver", {
    id: "driver-3",
    carrier_id: "carrier-2",
    principal_id: "principal-1",
  }),
  stakeholderWithCarrierId: buildUser("stakeholder", {
    id: "stakeholder-3",
    carrier_id: "carrier-1",
    principal_id: "principal-2",
  }),
};

export const IDENTITIES = {
  signedOut: { ...USERS.driver, isSignedOut: true },
  noProfile: buildUser("driver", { id: "no-profile" }),
  ...USERS,
};

export const EXPIRES_AT = new Date(Date.now() + 90 * 86_400_000);

export function buildRemoteKey(user, digit = "a") {
  return `${user.id}/${digit.repeat(64)}`;
}

function buildTransport(buildInputs, fields = {}) {
  const requested = buildBundle();
  const bundle = applyInputs(requested, [buildEventInput("accepted"), ...buildInputs(requested.stops)]);
  return { ...bundle, id: bundle.transport.id, transport: { ...bundle.transport, ...fields } };
}

export const RUNNING = buildTransport(([pickup]) => [buildEventInput("arrived", pickup)], {
  managed_by: "carrier",
});
export const ACCEPTED = buildTransport(() => []);
export const COMPLETED = buildTransport((stops) => stops.map((stop) => buildHandoverInput(stop)));
export const CANCELLED = buildTransport(() => [buildEventInput("cancelled")]);
export const SELF_ASSIGNED = buildTransport(() => [], { driver_id: USERS.dispatcher.id });
/** Names `driver-1` although it belongs to `carrier-2`: an assignment grants nothing outside the user's carrier. */
export const FOREIGN = buildTransport(() => [], { carrier_id: "carrier-2" });

export function buildUserReport(user, input, bundle = RUNNING) {
  const channel = user.role === "dispatcher" ? "dispatcher" : "app";
  return buildReport(bundle, input, { userId: user.id, channel });
}

function buildReportWrite(collectionName, user, input, bundle) {
  const writes = listReportWrites(buildUserReport(user, input, bundle), bundle.transport.carrier_id);
  return writes.find((write) => write.collectionName === collectionName).fields;
}

function buildPing(user, bundle = RUNNING) {
  const fix = { lat: 51.2, lng: 4.4, accuracy_m: 12, recorded_at: addMinutes(NOW, -1) };
  return { id: "new-ping", transport_id: bundle.id, user_id: user.id, ...fix, expires_at: EXPIRES_AT };
}

/** The documents that clients write, as the app builds them for `user`. */
export const DOCUMENT_BUILDERS = {
  events: (user, bundle = RUNNING) =>
    buildReportWrite("events", user, buildEventInput("arrived", bundle.stops[0]), bundle),
  incidents: (user, bundle = RUNNING) =>
    buildReportWrite(
      "incidents",
      user,
      { kind: "incident", type: "damage", description: "Torn wrapping" },
      bundle,
    ),
  proofs: (user, bundle = RUNNING) =>
    buildReportWrite("proofs", user, buildHandoverInput(bundle.stops[0]), bundle),
  attachments: (user, bundle = RUNNING) =>
    buildUserReport(user, buildEventInput("loaded", bundle.stops[0], { photos: [buildFile()] }), bundle)
      .attachments[0],
  positionPings: buildPing,
  latestPositions: (user, bundle = ACCEPTED) => ({
    ...buildPing(user, bundle),
    id: `${bundle.id}_${user.id}`,
    carrier_id: bundle.transport.carrier_id,
    principal_id: bundle.transport.principal_id,
    shard: 0,
  }),
  messages: (user) => ({
    id: "new-message",
    user_id: user.id,
    author_name: user.display_name,
    author_role: user.role,
    text: "Gate 4",
    remote_key: null,
    sent_at: new Date(NOW),
    readBy: [],
  }),
};

export function replaceId(document, id) {
  return { ...document, id, ...("client_id" in document && { client_id: id }) };
}

export const MEDIA_KEYS = {
  attachment: buildRemoteKey(USERS.formerDriver, "1"),
  transportChat: buildRemoteKey(USERS.formerDriver, "2"),
  supportChat: buildRemoteKey(USERS.dispatcher, "3"),
  failedReport: buildRemoteKey(USERS.formerDriver, "4"),
  unlinked: buildRemoteKey(USERS.driver, "5"),
};

const failedPhoto = buildFile({ remote_key: MEDIA_KEYS.failedReport });
export const FAILED_REPORT = buildFailedReport({
  report: buildUserReport(
    USERS.formerDriver,
    buildEventInput("loaded", RUNNING.stops[0], { photos: [failedPhoto] }),
  ),
  scan: null,
  carrier_id: "carrier-1",
  reference: RUNNING.transport.reference,
  author_name: USERS.formerDriver.display_name,
  failure_reason: "driver_not_assigned",
  created_at: NOW,
});

export const SUPPORT_CHANNEL_ID = `support_${USERS.driver.id}`;

function buildStoredReportParts(collectionName) {
  return Object.entries({ stored: USERS.driver, former: USERS.formerDriver }).map(([id, author]) => {
    const document = replaceId(DOCUMENT_BUILDERS[collectionName](author), id);
    return "received_at" in document ? { ...document, received_at: NOW } : document;
  });
}

function buildThread(id, fields) {
  return { id, channel_id: id, carrier_id: "carrier-1", message_count: 0, read_counts: {}, ...fields };
}

function buildStoredMessage(user, remoteKey) {
  return { ...DOCUMENT_BUILDERS.messages(user), id: "stored", remote_key: remoteKey };
}

function mapByPath(documentsByCollection) {
  const entries = Object.entries(documentsByCollection).flatMap(([collectionPath, documents]) =>
    documents.map((document) => [`${collectionPath}/${document.id}`, document]),
  );
  return new Map(entries);
}

const BUNDLES = [RUNNING, ACCEPTED, COMPLETED, CANCELLED, SELF_ASSIGNED, FOREIGN];

export const FIXED_DOCUMENTS = mapByPath({
  carriers: [
    buildCarrier({ principal_ids: ["principal-1", "principal-2"] }),
    buildCarrier({ id: "carrier-2", invite_code: "OTHERCODE" }),
  ],
  principals: [buildPrincipal({ id: "principal-2" })],
  users: [
    buildUser("driver", { id: "applicant", status: "pending" }),
    ...["carrier-1", "carrier-2"].map((id) =>
      buildUser("dispatcher", { id: `second-dispatcher-${id}`, carrier_id: id }),
    ),
  ],
  transports: BUNDLES.map((bundle) => bundle.transport),
  [`transports/${RUNNING.id}/stops`]: RUNNING.stops,
  [`transports/${RUNNING.id}/lines`]: RUNNING.lines,
  events: buildStoredReportParts("events"),
  incidents: buildStoredReportParts("incidents"),
  proofs: buildStoredReportParts("proofs"),
  positionPings: buildStoredReportParts("positionPings"),
  attachments: [
    ...buildStoredReportParts("attachments"),
    {
      ...replaceId(DOCUMENT_BUILDERS.attachments(USERS.formerDriver), "uploaded"),
      upload_state: "uploaded",
      remote_key: MEDIA_KEYS.attachment,
    },
  ],
  deviations: [{ id: "stored", transport_id: RUNNING.id }],
  failedReports: [FAILED_REPORT],
  accessLinks: ["driver", "tracking"].map((kind) => ({
    id: kind,
    kind,
    transport_id: RUNNING.id,
    revoked_at: NOW,
  })),
  latestPositions: [DOCUMENT_BUILDERS.latestPositions(USERS.driver, RUNNING)],
  chats: [
    buildThread(RUNNING.id, { transport_id: RUNNING.id, principal_id: "principal-1" }),
    buildThread(SUPPORT_CHANNEL_ID, { transport_id: null, principal_id: null }),
  ],
  [`chats/${RUNNING.id}/messages`]: [buildStoredMessage(USERS.formerDriver, MEDIA_KEYS.transportChat)],
  [`chats/${SUPPORT_CHANNEL_ID}/messages`]: [buildStoredMessage(USERS.dispatcher, MEDIA_KEYS.supportChat)],
});

/** The documents that give every identity the profile `status`, and `principal-1` exactly the `enabledFlags`. */
export function buildVariantDocuments({ status, enabledFlags }) {
  return mapByPath({
    principals: [buildPrincipal({ licence_flags: buildLicenceFlags(enabledFlags) })],
    users: Object.values(USERS).map((user) => ({ ...user, status })),
  });
}
