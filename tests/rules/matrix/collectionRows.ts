import { canUseSupportChat, canUseTransportChat } from "@tallyway/domain/access/chatAccess";
import { canViewTransport, isCarrierDispatcher, isCarrierMember } from "@tallyway/domain/access/visibility";
import { readSourceFiles } from "../sourceFiles";
import { grantActive, grantAnyStatus, grantReporters, grantViewers, SIGNED_IN } from "./cases";
import {
  ACCEPTED,
  DOCUMENT_BUILDERS,
  FAILED_REPORT,
  FOREIGN,
  replaceId,
  RUNNING,
  SUPPORT_CHANNEL_ID,
  USERS,
} from "./dataset";
import {
  buildAggregateRequest,
  buildClientDocument,
  buildDeleteRequest,
  buildGetRequest,
  buildGroupListRequest,
  buildListRequest,
  buildSetRequest,
} from "./firestoreRequests";

const NOBODY = { grants: [] };
const VIEWERS = {
  grants: grantViewers(),
  predicate: (user, flags) => canViewTransport(user, RUNNING.transport, flags),
};
const VIEWERS_AND_AUTHOR = { grants: [...grantViewers(), ...grantAnyStatus(["driver"])] };
const DISPATCHER = {
  grants: grantActive(["dispatcher"]),
  predicate: (user) => isCarrierDispatcher(user, "carrier-1"),
};
const STAKEHOLDER = { grants: grantActive(["stakeholder"], "tracking") };
const CARRIER_MEMBERS = ["driver", "formerDriver", "dispatcher"];
const TRANSPORT_CHAT = {
  grants: grantViewers("chat"),
  predicate: (user, flags) => canUseTransportChat(user, RUNNING.transport, flags),
};
const SUPPORT_CHAT = { grants: grantReporters(), predicate: (user) => canUseSupportChat(user, USERS.driver) };

const BY_TRANSPORT = { transport_id: RUNNING.id };
const BY_CARRIER = { carrier_id: "carrier-1" };
const BY_PRINCIPAL = { principal_id: "principal-1" };
const AUTHORED_COLLECTIONS = ["events", "incidents", "proofs", "attachments", "positionPings"];

/**
 * One stored document per collection that clients use: who may `get` it, `list` its collection without a filter,
 * and `overwrite` it. Every other operation is refused for everyone. `writeRows.ts` has the creations.
 */
const CLIENT_DOCUMENTS = {
  "principals/principal-2": {
    get: { grants: grantActive([...CARRIER_MEMBERS, "otherStakeholder", "stakeholderWithCarrierId"]) },
  },
  "carriers/carrier-1": {
    get: { grants: grantActive(CARRIER_MEMBERS), predicate: (user) => isCarrierMember(user, "carrier-1") },
  },
  "users/driver-1": {
    get: { grants: [...grantAnyStatus(["driver"]), ...DISPATCHER.grants] },
    overwrite: { grants: grantAnyStatus(["driver"]) },
  },
  [`transports/${RUNNING.id}`]: { get: VIEWERS },
  [`transports/${RUNNING.id}/stops/${RUNNING.stops[0].id}`]: { get: VIEWERS, list: VIEWERS },
  [`transports/${RUNNING.id}/lines/${RUNNING.lines[0].id}`]: { get: VIEWERS, list: VIEWERS },
  "events/stored": { get: VIEWERS_AND_AUTHOR },
  "incidents/stored": { get: VIEWERS_AND_AUTHOR },
  "proofs/stored": { get: VIEWERS_AND_AUTHOR },
  "attachments/stored": { get: VIEWERS_AND_AUTHOR },
  "deviations/stored": { get: VIEWERS },
  [`failedReports/${FAILED_REPORT.id}`]: {
    get: { grants: [...grantAnyStatus(["formerDriver"]), ...DISPATCHER.grants] },
  },
  "positionPings/stored": { get: { grants: [...grantViewers("map"), ...grantAnyStatus(["driver"])] } },
  [`latestPositions/${RUNNING.id}_driver-1`]: {
    get: VIEWERS_AND_AUTHOR,
    overwrite: { grants: grantActive(["driver"], "gps") },
  },
  [`chats/${RUNNING.id}`]: { get: TRANSPORT_CHAT },
  [`chats/${RUNNING.id}/messages/stored`]: { get: TRANSPORT_CHAT, list: TRANSPORT_CHAT },
  [`chats/${SUPPORT_CHANNEL_ID}`]: { get: SUPPORT_CHAT },
  [`chats/${SUPPORT_CHANNEL_ID}/messages/stored`]: { get: SUPPORT_CHAT, list: SUPPORT_CHAT },
};

const OTHER_GETS = [
  ["users/stakeholder-1", { grants: grantAnyStatus(["stakeholder"]) }],
  ["users/no-profile", { grants: grantAnyStatus(["noProfile"]) }],
  [
    "principals/principal-1",
    {
      grants: grantActive([
        ...CARRIER_MEMBERS,
        "stakeholder",
        "otherDriver",
        "otherDispatcher",
        "driverWithPrincipalId",
      ]),
    },
  ],
  [
    `transports/${FOREIGN.id}`,
    {
      grants: [...grantActive(["otherDispatcher"]), ...STAKEHOLDER.grants],
      predicate: (user, flags) => canViewTransport(user, FOREIGN.transport, flags),
    },
  ],
  ["transports/missing", NOBODY],
  [`chats/${ACCEPTED.id}`, TRANSPORT_CHAT],
  [
    "chats/support_stakeholder-1",
    { grants: [], predicate: (user) => canUseSupportChat(user, USERS.stakeholder) },
  ],
  ...["events", "incidents", "proofs", "attachments"].map((name) => [
    `${name}/former`,
    { grants: [...grantViewers(), ...grantAnyStatus(["formerDriver"])] },
  ]),
  ...[...AUTHORED_COLLECTIONS, "failedReports", "latestPositions"].map((name) => [
    `${name}/missing`,
    { grants: grantAnyStatus(SIGNED_IN) },
  ]),
];

const FILTERED_LISTS = [
  ["transports", BY_CARRIER, DISPATCHER],
  ["transports", BY_PRINCIPAL, STAKEHOLDER],
  [
    "transports",
    { ...BY_CARRIER, ...BY_PRINCIPAL },
    { grants: [...DISPATCHER.grants, ...STAKEHOLDER.grants] },
  ],
  ["transports", { ...BY_CARRIER, driver_id: "driver-1" }, { grants: grantReporters() }],
  ["transports", { driver_id: "driver-1" }, NOBODY],
  ["transports", { reference_key: RUNNING.transport.reference_key }, NOBODY],
  ["users", BY_CARRIER, DISPATCHER],
  ["users", { carrier_id: null }, NOBODY],
  ["users", BY_PRINCIPAL, NOBODY],
  ["carriers", { invite_code: "TESTCODE" }, NOBODY],
  ...["events", "incidents", "proofs", "attachments", "deviations", "latestPositions"].map((name) => [
    name,
    BY_TRANSPORT,
    VIEWERS,
  ]),
  ...["events", "incidents", "proofs"].flatMap((name) => [
    [name, { ...BY_CARRIER, received_at: null }, DISPATCHER],
    [name, { received_at: null }, NOBODY],
  ]),
  ...AUTHORED_COLLECTIONS.map((name) => [name, { user_id: "former-driver" }, NOBODY]),
  ["positionPings", BY_TRANSPORT, { grants: grantViewers("map") }],
  ["latestPositions", { ...BY_CARRIER, transport_id: [RUNNING.id, FOREIGN.id, "missing"] }, DISPATCHER],
  ["latestPositions", BY_PRINCIPAL, STAKEHOLDER],
  ["failedReports", BY_CARRIER, DISPATCHER],
  ["failedReports", BY_TRANSPORT, NOBODY],
  ["failedReports", { user_id: "former-driver" }, { grants: grantActive(["formerDriver"]) }],
  ["chats", BY_CARRIER, DISPATCHER],
  ["chats", BY_PRINCIPAL, { grants: grantActive(["stakeholder"], "tracking", "chat") }],
  ["chats", { principal_id: null }, NOBODY],
];

export const CLIENT_COLLECTION_NAMES = new Set(
  Object.keys(CLIENT_DOCUMENTS).map((path) => path.split("/").at(-2)),
);

/** Read from the server's source, so that a new collection joins the matrix as closed to clients. */
function listServerCollectionNames() {
  const source = Object.values(readSourceFiles("functions/src")).join("\n");
  const matches = source.matchAll(/(?:getTypedCollection(?:<.*?>)?\(\s*[\w.]+,\s*|\.collection\()["`](\w+)/g);
  return [...new Set([...matches].map(([, name]) => name))].filter(
    (name) => !CLIENT_COLLECTION_NAMES.has(name),
  );
}

export const SERVER_COLLECTION_NAMES = listServerCollectionNames();

function buildOperationRows(path, { get = NOBODY, list = NOBODY, overwrite = NOBODY }) {
  const segments = path.split("/");
  const [collectionName, id] = segments.slice(-2);
  const collectionPath = segments.slice(0, -1).join("/");
  const isClientWritten = collectionName in DOCUMENT_BUILDERS;
  const copyStoredData = (_identity, environment) => environment.getStoredDocument(path) ?? { id };
  const buildOwnData = (identity) => replaceId(buildClientDocument(collectionName, identity, RUNNING), id);
  // In `users`, this id makes the request a self-registration with an active profile.
  const createCopy = buildSetRequest(`${collectionPath}/no-profile`, copyStoredData);
  return [
    { name: `get ${path}`, ...get, sendRequest: buildGetRequest(path) },
    { name: `list ${collectionPath}`, ...list, sendRequest: buildListRequest(collectionPath) },
    {
      name: `overwrite ${path}`,
      ...overwrite,
      sendRequest: buildSetRequest(path, isClientWritten ? buildOwnData : copyStoredData),
    },
    { name: `delete ${path}`, ...NOBODY, sendRequest: buildDeleteRequest(path) },
    ...(isClientWritten ? [] : [{ name: `create in ${collectionPath}`, ...NOBODY, sendRequest: createCopy }]),
  ];
}

export const COLLECTION_ROWS = [
  ...Object.entries(CLIENT_DOCUMENTS).flatMap(([path, access]) => buildOperationRows(path, access)),
  ...SERVER_COLLECTION_NAMES.flatMap((name) => buildOperationRows(`${name}/stored`, {})),
  ...OTHER_GETS.map(([path, access]) => ({
    name: `get ${path}`,
    ...access,
    sendRequest: buildGetRequest(path),
  })),
  ...FILTERED_LISTS.map(([name, filters, access]) => ({
    name: `list ${name} where ${JSON.stringify(filters)}`,
    ...access,
    sendRequest: buildListRequest(name, filters),
  })),
  ...[
    [BY_CARRIER, DISPATCHER],
    [BY_PRINCIPAL, STAKEHOLDER],
    [{}, NOBODY],
  ].map(([filters, access]) => ({
    name: `aggregate transports where ${JSON.stringify(filters)}`,
    ...access,
    sendRequest: buildAggregateRequest("transports", filters, "waiting_minutes"),
  })),
  {
    name: "get a support channel without its prefix",
    grants: [],
    identityNames: ["driver", "dispatcher"],
    sendRequest: buildGetRequest("chats/driver-1"),
  },
  ...["stops", "lines", "messages"].map((name) => ({
    name: `list the collection group ${name}`,
    ...NOBODY,
    sendRequest: buildGroupListRequest(name),
  })),
];
