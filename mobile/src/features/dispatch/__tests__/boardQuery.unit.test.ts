import { describe, expect, it } from "vitest";
import { indexes } from "../../../../../firestore.indexes.json";
import { buildUser, NOW } from "../../../../../tests/support/domainFixtures";
import { ATTENTION_TOPICS, parseBoardFilters } from "../boardFilters";
import { buildBoardQuery, buildLatestChangeQuery } from "../boardQuery";

const SAMPLE_PARAMS = {
  search: "TR",
  status: "completed",
  driver: "driver-1",
  principal: "principal-2",
  carrier: "carrier-2",
  from: "2027-01-01",
  figure: "late",
};

function buildQuery(role, params) {
  return buildBoardQuery(buildUser(role), parseBoardFilters(params, role), NOW);
}

/** The queries of every view with every subset of the filters. */
function listQueries(role) {
  const views = ["open", "all", "attention", ...ATTENTION_TOPICS].map((view) => ({ view }));
  return Object.entries(SAMPLE_PARAMS)
    .reduce(
      (combinations, [name, value]) =>
        combinations.flatMap((params) => [params, { ...params, [name]: value }]),
      views,
    )
    .flatMap((params) => buildQuery(role, params) ?? []);
}

/** Firestore merges the indexes that end in the sort field and hold only fields of equality conditions. */
function listUnindexedFields({ conditions, order: [orderField, direction] }) {
  const operators = new Map(conditions.filter(([field]) => field !== orderField));
  const indexedFields = indexes
    .filter(
      ({ collectionGroup, fields }) =>
        collectionGroup === "transports" &&
        fields.at(-1).fieldPath === orderField &&
        fields.at(-1).order.startsWith(direction.toUpperCase()),
    )
    .map(({ fields }) => fields.slice(0, -1))
    .filter((prefix) =>
      prefix.every(
        ({ fieldPath, arrayConfig }) => operators.get(fieldPath) === (arrayConfig ? "array-contains" : "=="),
      ),
    )
    .flatMap((prefix) => prefix.map(({ fieldPath }) => fieldPath));
  return [...operators.keys()]
    .filter((field) => !indexedFields.includes(field))
    .map((field) => `${field}, ${orderField} ${direction}`);
}

describe("buildBoardQuery", () => {
  it.each([
    ["dispatcher", "carrier_id", "carrier-1"],
    ["stakeholder", "principal_id", "principal-1"],
  ])("limits every query of a %s to their own %s", (role, field, companyId) => {
    for (const { conditions } of listQueries(role)) {
      expect(conditions.filter(([name]) => name === field)).toEqual([[field, "==", companyId]]);
    }
  });

  it("builds only queries that Firestore allows and that have indexes", () => {
    const queries = [
      ...listQueries("dispatcher"),
      ...listQueries("stakeholder"),
      buildLatestChangeQuery(buildUser("dispatcher")),
    ];
    expect(
      queries.filter(
        ({ conditions }) => conditions.filter(([, operator]) => operator === "array-contains").length > 1,
      ),
    ).toEqual([]);
    expect([...new Set(queries.flatMap(listUnindexedFields))]).toEqual([]);
  });

  it("searches closed transports too, ignoring case and surrounding space", () => {
    expect(buildQuery("dispatcher", { view: "open", search: " TR-1 " }).conditions).toEqual([
      ["carrier_id", "==", "carrier-1"],
      ["search_keys", "array-contains", "tr-1"],
    ]);
  });

  it("includes the whole last day of a date range", () => {
    expect(buildQuery("dispatcher", { from: "2027-03-28", to: "2027-03-28" }).conditions.slice(-2)).toEqual([
      ["scheduled_at", ">=", new Date(2027, 2, 28).toISOString()],
      ["scheduled_at", "<", new Date(2027, 2, 29).toISOString()],
    ]);
  });

  it("ignores malformed URL parameters", () => {
    const params = {
      view: "unknown",
      status: "lost",
      driver: "a/b",
      from: "2027-02-30",
      to: "9999-12-31",
      search: "  ",
      figure: "",
    };
    expect(buildQuery("dispatcher", params)).toEqual(buildQuery("dispatcher", undefined));
  });

  it("gives a stakeholder no attention view", () => {
    expect(parseBoardFilters({ view: "failed_reports" }, "stakeholder").view).toBe("open");
  });
});
