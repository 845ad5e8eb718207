import { describe, expect, test } from "vitest";
import { readRootFile, readSourceFiles } from "../sourceFiles";
import { extractQueries, isResolvedQuery } from "./extractQueries";
import { findMissingIndexes } from "./findMissingIndexes";
import { RUNTIME_QUERIES } from "./runtimeQueries";

// The emulator runs any query, whereas production refuses one that has no index.

const CONFIG = JSON.parse(readRootFile("firestore.indexes.json"));

function listKnownFields({ filters = [], orders = [], summedFields = [] }) {
  return [...filters, ...orders]
    .map(([fieldPath]) => fieldPath)
    .concat(summedFields)
    .filter(Boolean);
}

/** True when a declaration for the query's file has every field that the source does name. */
function isDeclaredQuery(query) {
  return (RUNTIME_QUERIES[query.path] ?? []).some((declaration) =>
    listKnownFields(query).every((fieldPath) => listKnownFields(declaration).includes(fieldPath)),
  );
}

describe("firestore.indexes.json", () => {
  const sourceQueries = extractQueries({
    ...readSourceFiles("functions/src"),
    ...readSourceFiles("mobile/src"),
  });

  test("serves every query of the app and the server", () => {
    const runtimeQueries = Object.entries(RUNTIME_QUERIES).flatMap(([path, queries]) =>
      queries.map((query) => ({ ...query, path, line: 1 })),
    );
    const missingIndexes = [...sourceQueries.filter(isResolvedQuery), ...runtimeQueries].flatMap((query) =>
      findMissingIndexes(query, CONFIG).map(
        (index) => `${query.path}:${query.line} needs ${JSON.stringify(index)}`,
      ),
    );

    expect(new Set(sourceQueries.map(({ path }) => path.split("/")[0]))).toEqual(
      new Set(["functions", "mobile"]),
    );
    expect(missingIndexes).toEqual([]);
  });

  test("a query that the source does not spell out is declared in runtimeQueries.ts", () => {
    const undeclaredQueries = sourceQueries.filter(
      (query) => !isResolvedQuery(query) && !isDeclaredQuery(query),
    );

    expect(undeclaredQueries).toEqual([]);
  });

  test.each([
    ["positionPings", "recorded_at"],
    ["latestPositions", "recorded_at"],
    ["events", "occurred_at"],
    ["events", "client_seq"],
    ["attachments", "created_at"],
    ["transports", "updated_at"],
    ["webhookMessages", "payload"],
    ["mediaBlobs", "bytes"],
  ])("has no single-field index on the sequential or bulky %s.%s", (collection, fieldPath) => {
    for (const direction of ["asc", "desc"])
      expect(findMissingIndexes({ collection, orders: [[fieldPath, direction]] }, CONFIG)).toHaveLength(1);
  });

  test("stays within Firestore's 200 composite indexes and 200 field configurations", () => {
    expect(Math.max(CONFIG.indexes.length, CONFIG.fieldOverrides.length)).toBeLessThanOrEqual(200);
  });
});

describe("a query added later", () => {
  const STORE =
    "export function getPings(context) { return getTypedCollection(context, `a/${context.id}/positionPings`); }";
  const extractNewQueries = (source) =>
    extractQueries({ "src/store.ts": STORE, "src/new.ts": `import { getPings } from "./store"; ${source}` });

  test.each([
    [
      "a new order",
      'query(collection(firestore, "events"), where("transport_id", "==", id), orderBy("type"), limit(1))',
    ],
    [
      "the opposite direction",
      'getPings(context).where("transport_id", "==", id).orderBy("recorded_at").get()',
    ],
    ["an inequality", 'getCollection(context, "users").where("role", "==", role).where("email", ">", email)'],
    ["an exempt field", 'getPings(context).where("accuracy_m", "==", 5)'],
    ["a collection group", 'firestore.collectionGroup("users").where("role", "==", role)'],
    [
      "a sum",
      'getAggregateFromServer(query(collection(firestore, "users"), where("role", "==", role)), { total: sum("age") })',
    ],
    [
      "one member of a union",
      'function findPings(field: "user_id" | "lat") { return getPings(context).where(field, "==", 1); }',
    ],
    [
      "an optional filter",
      'let pings = getPings(context).where("transport_id", "==", id).orderBy("recorded_at", "desc"); if (uid) pings = pings.where("user_id", "==", uid);',
    ],
  ])("is reported when it lacks an index for %s", (_description, source) => {
    const queries = extractNewQueries(source);

    expect(queries.every(isResolvedQuery)).toBe(true);
    expect(queries.flatMap((query) => findMissingIndexes(query, CONFIG))).toHaveLength(1);
  });

  test.each([
    'function findByRole(documents) { return documents.where("role", "==", role); }',
    'getPings(context).where(fieldName, "==", 1)',
    'const filters = [where("role", "==", role)]; query(collection(firestore, "users"), ...filters)',
    'query(collection(firestore, "users"), or(where("role", "==", role), where("status", "==", status)))',
  ])("is reported as unresolved: %s", (source) => {
    expect(extractNewQueries(source).some((query) => !isResolvedQuery(query))).toBe(true);
  });
});
