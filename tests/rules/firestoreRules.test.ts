import { randomUUID } from "node:crypto";
import { listReportWrites } from "@tallyway/domain/reports/reportDocuments";
import { collection, doc, getDocs, query, runTransaction, where } from "firebase/firestore/lite";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";
import { buildFile, buildHandoverInput } from "../support/domainFixtures";
import { DEFAULT_VARIANT, evaluatePredicate, listCases } from "./matrix/cases";
import { CLIENT_COLLECTION_NAMES, COLLECTION_ROWS, SERVER_COLLECTION_NAMES } from "./matrix/collectionRows";
import { buildUserReport, RUNNING, USERS } from "./matrix/dataset";
import { createMatrixEnvironment } from "./matrix/environment";
import { FIELD_ROWS } from "./matrix/fieldRows";
import { WRITE_ROWS } from "./matrix/writeRows";
import { readRootFile } from "./sourceFiles";

let environment;

beforeAll(async () => {
  environment = await createMatrixEnvironment();
});
beforeEach(() => environment.applyVariant(DEFAULT_VARIANT));

function getOperation(row) {
  return row.name.split(" ")[0];
}

describe("access matrix", () => {
  test("covers every collection of the rules and of the server", () => {
    const matches = readRootFile("firestore.rules").matchAll(/match \/(?!databases)([^/\s]+)/g);
    expect(new Set([...matches].map(([, name]) => name))).toEqual(CLIENT_COLLECTION_NAMES);
    expect(SERVER_COLLECTION_NAMES).toEqual(
      expect.arrayContaining(["accessCodes", "mediaBlobs", "webhookMessages"]),
    );
  });

  test.each([
    ...[...new Set(COLLECTION_ROWS.map(getOperation))].map((operation) => [
      `${operation} for each collection`,
      COLLECTION_ROWS.filter((row) => getOperation(row) === operation),
    ]),
    ["each kind of report, position and message", WRITE_ROWS],
    ["forged, missing and oversized fields", FIELD_ROWS],
  ])("the rules agree on %s", async (_description, rows) => {
    expect(await environment.findMismatches(rows)).toEqual([]);
  });

  test("the domain's predicates agree", () => {
    const cases = listCases([...COLLECTION_ROWS, ...WRITE_ROWS]).filter(
      ({ row, identityName }) => row.predicate && identityName in USERS,
    );
    expect(cases.length).toBeGreaterThan(500);
    expect(
      cases
        .filter((testCase) => evaluatePredicate(testCase) !== testCase.isAllowed)
        .map(({ title }) => title),
    ).toEqual([]);
  });
});

test("field case Over-broad read: a driver who lists incidents with no filter is refused", async () => {
  const incidents = collection(environment.getClient(USERS.driver), "incidents");

  await expect(getDocs(incidents)).rejects.toMatchObject({ code: "permission-denied" });
  expect((await getDocs(query(incidents, where("transport_id", "==", RUNNING.id)))).size).toBe(2);
});

test.each([
  ["dispatcher", where("carrier_id", "==", "carrier-1")],
  ["stakeholder", where("principal_id", "==", "principal-1")],
])("a %s lists the positions of 30 transports within the lookup limit", async (role, companyFilter) => {
  const transportIds = [RUNNING.id, ...Array.from({ length: 29 }, () => randomUUID())];
  const positions = collection(environment.getClient(USERS[role]), "latestPositions");

  expect(
    (await getDocs(query(positions, companyFilter, where("transport_id", "in", transportIds)))).size,
  ).toBe(1);
});

test("one commit holds 50 six-document reports within the lookup limit", async () => {
  const transport = { ...RUNNING.transport, id: randomUUID() };
  await environment.writeDocuments({ transports: [transport] });
  const input = buildHandoverInput(RUNNING.stops[0], { photos: [buildFile(), buildFile(), buildFile()] });
  const writes = Array.from({ length: 50 }, () =>
    listReportWrites(buildUserReport(USERS.driver, input, { ...RUNNING, transport }), transport.carrier_id),
  ).flat();
  const client = environment.getClient(USERS.driver);

  await runTransaction(client, async (transaction) => {
    for (const { collectionName, id, fields } of writes)
      transaction.set(doc(client, collectionName, id), fields);
  });

  expect(writes).toHaveLength(300);
  expect(await environment.listDocuments("proofs", { transport_id: transport.id })).toHaveLength(50);
});
