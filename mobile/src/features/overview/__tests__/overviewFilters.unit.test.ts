import { assert, integer, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { shiftDay } from "../../dispatch/days";
import { getFigureValue, sumTotals } from "../figures";
import { getTrailingRange, parseOverviewFilters, splitDayRange } from "../overviewFilters";

describe("splitDayRange", () => {
  it("covers each day exactly once with at most 7 buckets", () => {
    assert(
      property(integer({ min: 1, max: 800 }), (dayCount) => {
        const range = getTrailingRange("2027-04-02", dayCount);
        const buckets = splitDayRange(range);
        expect(buckets.length).toBeLessThanOrEqual(7);
        expect(buckets.filter(({ from, to }) => from > to)).toEqual([]);
        expect([...buckets.map(({ from }) => from), shiftDay(range.to, 1)]).toEqual([
          range.from,
          ...buckets.map(({ to }) => shiftDay(to, 1)),
        ]);
      }),
    );
  });
});

describe("parseOverviewFilters", () => {
  it.each([
    undefined,
    { from: "2027-01-05" },
    { from: "2027-01-05", to: "2027-01-04" },
    { from: "x", to: "y" },
  ])("falls back to the last 7 days for %j", (params) => {
    expect(parseOverviewFilters(params, "2027-01-07")).toEqual({ from: "2027-01-01", to: "2027-01-07" });
  });
});

describe("getFigureValue", () => {
  const emptyTotals = sumTotals([]);

  it("weights buckets by their stops", () => {
    const totals = sumTotals([
      { ...emptyTotals, timedStopCount: 9, onTimeStopCount: 9 },
      { ...emptyTotals, timedStopCount: 1 },
    ]);
    expect(getFigureValue("on_time", totals)).toBe(90);
  });

  it.each(["on_time", "in_full", "waiting_time"])("has no %s value without measurements", (name) => {
    expect(getFigureValue(name, emptyTotals)).toBeNull();
  });
});
