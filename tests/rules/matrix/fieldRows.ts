import { inspect } from "node:util";
import { LIMITS } from "@tallyway/domain/limits";
import { SHARDS } from "@tallyway/domain/model/shards";
import { LANGUAGES } from "@tallyway/domain/model/languages";
import { incidentTypeSchema, mediaTypeSchema, signerRoleSchema } from "@tallyway/domain/model/reports";
import { stopFailureReasonSchema } from "@tallyway/domain/model/stops";
import { addMinutes, NOW } from "../../support/domainFixtures";
import { grantActive } from "./cases";
import {
  buildRemoteKey,
  CANCELLED,
  COMPLETED,
  DOCUMENT_BUILDERS,
  MEDIA_KEYS,
  RUNNING,
  USERS,
} from "./dataset";
import { buildCreateRequest, buildUpdateRequest } from "./firestoreRequests";

// Writes by an entitled author that differ from a valid one in a few fields. Sizes and enums come from the
// domain, so these rows also fail when the rules disagree with it.

const OWN_KEY = buildRemoteKey(USERS.driver);
const INVALID_KEYS = [
  MEDIA_KEYS.attachment,
  `driver-1/../${MEDIA_KEYS.attachment}`,
  `driver-10/${"a".repeat(64)}`,
];
const INVALID_TIMES = ["2027-01-07T09:00:00Z", "2026-13-07T09:00:00.000Z", 0];
const STAMP = { lat: -90, lng: 180, accuracy_m: 0 };
const INVALID_STAMPS = [
  { lat: -90.1 },
  { lng: 180.1 },
  { accuracy_m: -1 },
  { lat: NaN },
  { lat: "51" },
  { lng: null },
].map((fields) => ({ ...STAMP, ...fields }));
const DOCUMENT = { kind: "document", owner_type: "proof" };
const SCAN = { kind: "scan", owner_type: "transport", owner_id: RUNNING.id };

function mapValues(field, values) {
  return values.map((value) => ({ [field]: value }));
}

function defineValues(field, allowedValues, refusedValues) {
  return { allowed: mapValues(field, allowedValues), refused: mapValues(field, refusedValues) };
}

function defineText(field, minLength, maxLength) {
  const buildText = (length) => "ж".repeat(length);
  const tooShort = minLength > 0 ? [buildText(minLength - 1)] : [];
  const list = Array(minLength + 1).fill("x");
  return defineValues(
    field,
    [buildText(minLength), buildText(maxLength)],
    [...tooShort, buildText(maxLength + 1), list],
  );
}

function defineList(field, maxLength) {
  return defineValues(field, [Array(maxLength).fill("x")], [Array(maxLength + 1).fill("x"), "x"]);
}

const REPORT_FIELDS = [
  { allowed: [STAMP], refused: INVALID_STAMPS },
  defineValues("channel", [], ["link", "gateway", "integration"]),
  defineValues("carrier_id", [], ["carrier-2", null]),
  defineValues("stop_id", [RUNNING.stops[1].id], [COMPLETED.stops[0].id]),
  defineValues("client_seq", [0, Date.now()], [-1, 1.5]),
  defineValues("occurred_at", ["1970-01-01T00:00:00.000Z", "2099-12-31T23:59:59.999Z"], INVALID_TIMES),
  { refused: [{ received_at: NOW }, { failure_reason: "stop_finished" }, { author_name: "Someone Else" }] },
  {
    refused: [
      { client_id: "other" },
      { report_id: "a/b" },
      { report_id: "a".repeat(LIMITS.maxIdLength + 1) },
    ],
  },
];

const POSITION_FIELDS = [
  { allowed: [STAMP], refused: INVALID_STAMPS },
  defineValues("recorded_at", [], INVALID_TIMES),
  defineValues(
    "expires_at",
    [],
    [new Date(Date.now() + (LIMITS.positionRetentionDays + 2) * 86_400_000), NOW, null],
  ),
  { bundle: COMPLETED, ...defineValues("recorded_at", [NOW], [addMinutes(NOW, 1)]) },
];

const CREATED_FIELDS = {
  events: [
    ...REPORT_FIELDS,
    defineValues("type", [], ["cancelled", "stop_reopened"]),
    defineText("note", 0, LIMITS.maxStoredNoteLength),
    defineList("qty_changes", LIMITS.maxLinesPerStop),
    { refused: [{ is_out_of_order: "no" }, { is_detected: null }, { sync_state: "queued" }] },
    { documentId: "a b", refused: [{ id: "a b", client_id: "a b" }] },
    ...[COMPLETED, CANCELLED].map((bundle) => ({ bundle, refused: [{}] })),
  ],
  incidents: [
    ...REPORT_FIELDS,
    defineValues("type", incidentTypeSchema.options, ["theft"]),
    defineText("description", LIMITS.minIncidentDescriptionLength, LIMITS.maxIncidentDescriptionLength),
    defineList("line_ids", LIMITS.maxLinesPerStop),
    defineValues("new_eta", [NOW], INVALID_TIMES),
    defineValues("stop_failure_reason", stopFailureReasonSchema.options, ["weather"]),
    { bundle: COMPLETED, allowed: [{}] },
    { bundle: CANCELLED, refused: [{}] },
  ],
  proofs: [
    ...REPORT_FIELDS,
    defineValues("kind", ["pop", "pod"], ["cmr"]),
    defineText("signer_name", LIMITS.minSignerNameLength, LIMITS.maxSignerNameLength),
    defineValues("signer_role", signerRoleSchema.options, ["principal"]),
    defineText("remarks", 0, LIMITS.maxNoteLength),
    defineValues("signature_point_count", [LIMITS.minSignaturePoints], [LIMITS.minSignaturePoints - 1]),
    {
      refused: [{ stop_id: null }, { signature_file_id: "" }, { signed_at: "today" }, { status: "uploaded" }],
    },
    ...[COMPLETED, CANCELLED].map((bundle) => ({ bundle, refused: [{}] })),
  ],
  attachments: [
    defineValues("owner_type", ["event", "incident", "proof"], ["transport"]),
    defineValues("mime", mediaTypeSchema.options, ["text/html", "image/svg+xml"]),
    defineValues("size_bytes", [1, LIMITS.maxPhotoBytes], [0, LIMITS.maxPhotoBytes + 1]),
    defineText("local_uri", 0, LIMITS.maxAddressLength),
    {
      allowed: [{ ...DOCUMENT, size_bytes: LIMITS.maxFileBytes }],
      refused: [{ ...DOCUMENT, size_bytes: LIMITS.maxFileBytes + 1 }],
    },
    { refused: [{ kind: "video" }, { ...DOCUMENT, kind: "video" }, { ...SCAN, kind: "video" }] },
    {
      refused: [
        { ...DOCUMENT, owner_type: "event" },
        { ...SCAN, owner_type: "event" },
        { ...SCAN, owner_id: COMPLETED.id },
      ],
    },
    {
      refused: [
        { client_id: "other" },
        { owner_id: "a/b" },
        { is_summary: 0 },
        { seq: -1 },
        { created_at: "today" },
      ],
    },
    {
      allowed: [{ upload_state: "uploaded", remote_key: OWN_KEY }],
      refused: [null, ...INVALID_KEYS].map((key) => ({ upload_state: "uploaded", remote_key: key })),
    },
    {
      bundle: COMPLETED,
      allowed: [DOCUMENT, { owner_type: "incident" }, { ...SCAN, owner_id: COMPLETED.id }],
      refused: [{ owner_type: "event" }, { ...DOCUMENT, kind: "signature" }],
    },
    { bundle: CANCELLED, allowed: [DOCUMENT], refused: [{ owner_type: "incident" }] },
  ],
  positionPings: POSITION_FIELDS,
  latestPositions: [
    ...POSITION_FIELDS,
    { refused: [{ carrier_id: "carrier-2" }, { principal_id: "principal-2" }] },
    defineValues("shard", SHARDS, [-1, SHARDS.length, "0"]),
    { documentId: `${RUNNING.id}_driver-2`, refused: [{ id: `${RUNNING.id}_driver-2` }] },
    { bundle: RUNNING, ...defineValues("recorded_at", [addMinutes(NOW, -1), NOW], [addMinutes(NOW, -2)]) },
  ],
  messages: [
    defineText("text", 1, LIMITS.maxChatMessageLength),
    defineValues("remote_key", [OWN_KEY], INVALID_KEYS),
    { refused: [{ author_name: "Someone Else" }, { author_role: "dispatcher" }, { sent_at: new Date(NOW) }] },
    { refused: [{ readBy: ["dispatcher-1"] }, { is_counted: true }] },
  ],
};

const UPDATED_FIELDS = {
  "users/driver-1": [
    defineText("display_name", 1, LIMITS.maxNameLength),
    defineText("phone", 0, LIMITS.maxPhoneLength),
    defineText("device_id", 0, LIMITS.maxIdLength),
    defineValues("language", [...LANGUAGES], ["xx"]),
    { refused: [{ display_name: "  " }, { email: "other@example.test" }, { licence_flags: { chat: true } }] },
    {
      refused: [
        { role: "dispatcher" },
        { status: "pending" },
        { carrier_id: "carrier-2" },
        { principal_id: "principal-1" },
      ],
    },
  ],
  "attachments/stored": [
    defineValues("upload_state", ["pending", "failed"], ["uploaded", "lost"]),
    { refused: [{ remote_key: OWN_KEY }, { transport_id: COMPLETED.id }, { kind: "signature" }] },
    { refused: INVALID_KEYS.map((key) => ({ upload_state: "uploaded", remote_key: key })) },
  ],
  "attachments/uploaded": [
    {
      identityName: "formerDriver",
      allowed: [{ upload_state: "uploaded", remote_key: MEDIA_KEYS.attachment }],
      refused: [
        { remote_key: buildRemoteKey(USERS.formerDriver) },
        { upload_state: "pending", remote_key: null },
      ],
    },
  ],
  "principals/principal-1": ["dispatcher", "stakeholder"].map((identityName) => ({
    identityName,
    refused: [{ "licence_flags.chat": true }, { licensed_features: ["chat"] }],
  })),
};

/** Replacing each field in turn keeps the field count, so it shows that the rules read every field. */
function defineShape(collectionName) {
  const fieldNames = Object.keys(DOCUMENT_BUILDERS[collectionName](USERS.driver));
  const replacements = fieldNames.map((fieldName) => ({ [fieldName]: undefined, unknown_field: 1 }));
  return { refused: [{ user_id: "former-driver" }, { id: "other" }, { unknown_field: 1 }, ...replacements] };
}

function buildRows(operation, { allowed = [], refused = [], identityName = "driver", bundle }, buildRequest) {
  const suffix = bundle ? ` on a transport with status ${bundle.transport.status}` : "";
  const format = { maxStringLength: 40, maxArrayLength: 1, breakLength: Infinity };
  return [...allowed, ...refused].map((fields) => ({
    name: `${operation} with ${inspect(fields, format)}${suffix}`,
    identityNames: [identityName],
    grants: allowed.includes(fields) ? grantActive([identityName]) : [],
    sendRequest: buildRequest(fields),
  }));
}

export const FIELD_ROWS = [
  ...Object.entries(CREATED_FIELDS).flatMap(([name, groups]) =>
    [defineShape(name), ...groups].flatMap((group) =>
      buildRows(`create in ${name}`, group, (fields) => buildCreateRequest(name, { ...group, fields })),
    ),
  ),
  ...Object.entries(UPDATED_FIELDS).flatMap(([path, groups]) =>
    groups.flatMap((group) =>
      buildRows(`update ${path}`, group, (fields) => buildUpdateRequest(path, () => fields)),
    ),
  ),
];
