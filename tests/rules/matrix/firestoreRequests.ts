import {
  collection,
  collectionGroup,
  count,
  deleteDoc,
  doc,
  getAggregate,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  sum,
  updateDoc,
  where,
} from "firebase/firestore/lite";
import { DOCUMENT_BUILDERS, RUNNING } from "./dataset";

// Each `build…Request` returns the `sendRequest` of a matrix row.

function buildQuery(client, collectionPath, filters) {
  const constraints = Object.entries(filters).map(([field, value]) =>
    where(field, Array.isArray(value) ? "in" : "==", value),
  );
  return query(collection(client, collectionPath), ...constraints);
}

const latestWritesByPath = new Map();

/** Writes to one path run one at a time, because even a refused write locks its document in the emulator. */
async function sendWrite(environment, identity, path, writeDocument) {
  const write = Promise.allSettled([latestWritesByPath.get(path)]).then(() =>
    writeDocument(doc(environment.getClient(identity), path)),
  );
  latestWritesByPath.set(path, write);
  await write;
  await environment.restoreDocuments([path]);
}

export function buildGetRequest(path) {
  return (environment, identity) => getDoc(doc(environment.getClient(identity), path));
}

export function buildListRequest(collectionPath, filters = {}) {
  return (environment, identity) =>
    getDocs(buildQuery(environment.getClient(identity), collectionPath, filters));
}

export function buildGroupListRequest(collectionName) {
  return (environment, identity) => getDocs(collectionGroup(environment.getClient(identity), collectionName));
}

export function buildAggregateRequest(collectionPath, filters, summedField) {
  return (environment, identity) =>
    getAggregate(buildQuery(environment.getClient(identity), collectionPath, filters), {
      count: count(),
      total: sum(summedField),
    });
}

export function buildSetRequest(path, buildData) {
  return (environment, identity) =>
    sendWrite(environment, identity, path, (reference) =>
      setDoc(reference, buildData(identity, environment)),
    );
}

export function buildUpdateRequest(path, buildFields) {
  return (environment, identity) =>
    sendWrite(environment, identity, path, (reference) => updateDoc(reference, buildFields(identity)));
}

export function buildDeleteRequest(path) {
  return (environment, identity) => sendWrite(environment, identity, path, deleteDoc);
}

export function buildClientDocument(collectionName, identity, bundle) {
  const document = DOCUMENT_BUILDERS[collectionName](identity, bundle);
  return collectionName === "messages" ? { ...document, sent_at: serverTimestamp() } : document;
}

/**
 * Creates the document that the app would write, changed by `fields`: an object, or a function of the identity.
 * An undefined value omits the field. The document id stays the built one unless `documentId` is given.
 */
export function buildCreateRequest(
  collectionName,
  { fields = {}, bundle, channelId = RUNNING.id, documentId } = {},
) {
  const collectionPath = collectionName === "messages" ? `chats/${channelId}/messages` : collectionName;
  return (environment, identity) => {
    const document = buildClientDocument(collectionName, identity, bundle);
    const entries = Object.entries({
      ...document,
      ...(typeof fields === "function" ? fields(identity) : fields),
    });
    const data = Object.fromEntries(entries.filter(([, value]) => value !== undefined));
    return buildSetRequest(`${collectionPath}/${documentId ?? document.id}`, () => data)(
      environment,
      identity,
    );
  };
}
