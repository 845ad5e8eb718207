import { describe, expect, it } from "vitest";
import indexConfig from "../../../../../firestore.indexes.json";
import { findMissingIndexes } from "../../../../../tests/rules/indexes/findMissingIndexes";
import { buildUser, NOW } from "../../../../../tests/support/domainFixtures";
import { SUMMED_FIELDS } from "../../overview/figures";
import { ATTENTION_TOPICS, parseBoardFilters } from "../boardFilters";
import { buildBoardQueries, buildLatestChangeQuery } from "../boardQuery";

const SAMPLE_PARAMS = {
  search: "TR",
  status: "completed",
  driver: "driver-1",
  principal: "principal-2",
  carrier: "carrier-2",
  from: "2027-01-01",
  figure: "late",
};

function buildQueries(role, params) {
  return buildBoardQueries(buildUser(role), parseBoardFilters(params, role), NOW);
}

function buildQuery(role, params) {
  return buildQueries(role, params)[0];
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
    .flatMap((params) => buildQueries(role, params));
}

function listMissingIndexes({ conditions, order }, summedFields = []) {
  return findMissingIndexes(
    { collection: "transports", filters: conditions, orders: [order], summedFields },
    indexConfig,
  );
}

describe("buildBoardQueries", () => {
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
    expect(queries.flatMap((query) => listMissingIndexes(query))).toEqual([]);
  });

  it.each([
    ["dispatcher", {}],
    ["stakeholder", {}],
    ["stakeholder", { carrier: "carrier-2" }],
  ])("has indexes for the overview's sums of a %s with %j", (role, params) => {
    const query = buildQuery(role, { view: "all", from: "2027-01-01", ...params });
    expect(listMissingIndexes(query, Object.values(SUMMED_FIELDS))).toEqual([]);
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
