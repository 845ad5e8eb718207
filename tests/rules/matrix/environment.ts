import { isDeepStrictEqual } from "node:util";
import { initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore, setLogLevel } from "firebase/firestore/lite";
import { LOOPBACK_HOST } from "../../../dev/ports";
import { loadRules } from "../../support/loadRules";
import { createTestServer, TEST_PORTS } from "../../support/testServer";
import { DEFAULT_VARIANT, describeMismatch, listCases } from "./cases";
import { buildVariantDocuments, FIXED_DOCUMENTS, IDENTITIES } from "./dataset";

const REFUSAL_CODES = ["unauthenticated", "permission-denied", "not-found"];
const BATCH_SIZE = 16;

/** Splits `cases`, in order, into batches that can run concurrently: refusals that share a variant. */
function splitIntoBatches(cases) {
  const batches = [];
  for (const testCase of cases) {
    const batch = batches.at(-1);
    const canJoin =
      batch?.length < BATCH_SIZE &&
      batch[0].variantName === testCase.variantName &&
      !batch[0].isAllowed &&
      !testCase.isAllowed;
    if (canJoin) batch.push(testCase);
    else batches.push([testCase]);
  }
  return batches;
}

function compareByVariant(left, right) {
  return left.variantName.localeCompare(right.variantName) || left.isAllowed - right.isAllowed;
}

/** Stores the dataset in a project of its own and returns the means to run matrix cases on it. */
export async function createMatrixEnvironment() {
  setLogLevel("silent");
  const server = createTestServer();
  await loadRules(server.projectId);
  const { firestore } = server.context;
  const documents = new Map([...FIXED_DOCUMENTS, ...buildVariantDocuments(DEFAULT_VARIANT)]);
  const clients = new Map();

  /** Undoes writes to `paths`. */
  async function restoreDocuments(paths) {
    if (paths.length === 0) return;
    const batch = firestore.batch();
    for (const path of paths) {
      if (documents.has(path)) batch.set(firestore.doc(path), documents.get(path));
      else batch.delete(firestore.doc(path));
    }
    await batch.commit();
  }

  function getClient(identity) {
    if (!clients.has(identity)) {
      const { projectId } = server;
      const client = getFirestore(initializeApp({ projectId }, `${projectId}-${clients.size}`));
      const options = identity.isSignedOut ? {} : { mockUserToken: { sub: identity.id } };
      connectFirestoreEmulator(client, LOOPBACK_HOST, TEST_PORTS.firestore, options);
      clients.set(identity, client);
    }
    return clients.get(identity);
  }

  async function applyVariant(variant) {
    const changes = [...buildVariantDocuments(variant)].filter(
      ([path, document]) => !isDeepStrictEqual(documents.get(path), document),
    );
    for (const [path, document] of changes) documents.set(path, document);
    await restoreDocuments(changes.map(([path]) => path));
  }

  async function isRequestAllowed({ row, identityName, title }) {
    try {
      await row.sendRequest(environment, IDENTITIES[identityName]);
      return true;
    } catch (error) {
      if (REFUSAL_CODES.includes(error.code)) return false;
      throw new Error(`${title} failed`, { cause: error });
    }
  }

  /** Runs `cases`, grouped by variant, and returns those whose result differs from the matrix. */
  async function runCases(cases, { stopsAtFirstMismatch = false } = {}) {
    const mismatches = [];
    for (const batch of splitIntoBatches([...cases].sort(compareByVariant))) {
      await applyVariant(batch[0].variant);
      const results = await Promise.all(batch.map(isRequestAllowed));
      mismatches.push(...batch.filter(({ isAllowed }, index) => results[index] !== isAllowed));
      if (stopsAtFirstMismatch && mismatches.length > 0) break;
    }
    return mismatches;
  }

  const environment = {
    ...server,
    applyVariant,
    getClient,
    restoreDocuments,
    runCases,
    getStoredDocument: (path) => documents.get(path),
    findMismatches: async (rows) => (await runCases(listCases(rows))).map(describeMismatch),
  };
  await restoreDocuments([...documents.keys()]);
  return environment;
}
