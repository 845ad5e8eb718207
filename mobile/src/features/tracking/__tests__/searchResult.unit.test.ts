import { describe, expect, it } from "vitest";
import { buildBundle } from "../../../../../tests/support/domainFixtures";
import { getSearchResult } from "../searchResult";

const buildTransport = (reference) => buildBundle({ reference }).transport;
const buildState = (data, isFromCache = false) => ({ status: "ready" as const, data, isFromCache });
const UNAVAILABLE = { status: "unavailable", data: undefined, isFromCache: true } as const;

describe("getSearchResult", () => {
  it("opens a single exact match without waiting for the prefix query", () => {
    const transport = buildTransport("TR-1");
    expect(getSearchResult("tr-1", buildState([transport]), UNAVAILABLE)).toEqual({
      status: "single",
      transport,
    });
  });

  it("separates customer reference matches from longer references", () => {
    const [longer, byCustomerReference] = [buildTransport("TR-10"), buildTransport("A-7")];
    expect(getSearchResult("tr-1", buildState([]), buildState([longer, byCustomerReference]))).toEqual({
      status: "listed",
      matches: [byCustomerReference],
      similar: [longer],
    });
  });

  it.each([
    [UNAVAILABLE, buildState([])],
    [buildState([]), UNAVAILABLE],
    [buildState([], true), buildState([], true)],
  ])("does not report a missing reference without the server's answer (%#)", (exact, prefixed) => {
    expect(getSearchResult("tr-1", exact, prefixed)).toEqual({ status: "unavailable" });
  });
});
