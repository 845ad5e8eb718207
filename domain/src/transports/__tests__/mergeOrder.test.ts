import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import {
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { mergeOrder } from "../mergeOrder";
import { normalizeStops } from "../normalizeStops";

const pickup = buildStopRequest("pickup");
const firstDelivery = buildStopRequest("delivery", { address: "First Street 1" });
const secondDelivery = buildStopRequest("delivery", { address: "Second Street 2" });

function buildLoadedBundle(stops) {
  const bundle = buildBundle({ stops });
  return applyInputs(bundle, [buildEventInput("accepted"), buildHandoverInput(bundle.stops[0])]);
}

function mergeStops(state, stops) {
  return mergeOrder(
    state,
    { reference: "TR-1", stops: normalizeStops(stops, "Europe/Brussels").stops },
    NOW,
    randomUUID,
  );
}

function listIds(items) {
  return items.map((item) => item.id);
}

const loaded = buildLoadedBundle([pickup, firstDelivery, secondDelivery]);

test("an unchanged order returns the same state", () => {
  expect(mergeStops(loaded, [pickup, firstDelivery, secondDelivery]).state).toBe(loaded);
});

test("a change keeps ids, progress and signed quantities, and raises the revision", () => {
  const lines = [{ description: "Floor tiles", ordered_qty: 12, unit: "pcs" }];
  const { state } = mergeStops(loaded, [
    { ...pickup, lines },
    { ...firstDelivery, address: "First Street 11", lines },
    secondDelivery,
  ]);
  expect(listIds([...state.stops, ...state.lines])).toEqual(listIds([...loaded.stops, ...loaded.lines]));
  expect(state.stops[0]).toEqual(loaded.stops[0]);
  expect(state.lines.map((line) => line.ordered_qty)).toEqual([10, 12, 10]);
  expect(state.transport).toMatchObject({ revision: 1, last_change: "stops_changed" });
});

test("an inserted stop leaves the other ids in place", () => {
  const { state } = mergeStops(loaded, [pickup, buildStopRequest("delivery"), firstDelivery, secondDelivery]);
  expect(listIds(state.stops).toSpliced(1, 1)).toEqual(listIds(loaded.stops));
});

test.each([
  ["removing a worked stop", [firstDelivery, secondDelivery]],
  [
    "moving a worked stop to another address",
    [{ ...pickup, address: "Elsewhere 1" }, firstDelivery, secondDelivery],
  ],
  ["reordering without external ids", [pickup, secondDelivery, firstDelivery]],
])("%s is a conflict", (_case, stops) => {
  expect(mergeStops(loaded, stops)).toMatchObject({ ok: false, errors: [{ field: "stops" }] });
});

test("reordering with external ids keeps each stop's id", () => {
  const [first, second, third] = [pickup, firstDelivery, secondDelivery].map((stop, index) => ({
    ...stop,
    external_id: `S${index}`,
  }));
  const state = buildLoadedBundle([first, second, third]);
  expect(listIds(mergeStops(state, [first, third, second]).state.stops)).toEqual(
    [0, 2, 1].map((index) => state.stops[index].id),
  );
});

test("changing the unit of a line with a reported quantity is a conflict", () => {
  const buildDelivery = (unit) => ({
    ...firstDelivery,
    lines: [{ external_id: "L1", description: "Floor tiles", ordered_qty: 10, unit }],
  });
  const state = buildLoadedBundle([pickup, buildDelivery("pallets")]);
  state.lines[1].actual_qty = 8;
  expect(mergeStops(state, [pickup, buildDelivery("pallets")]).ok).toBe(true);
  expect(mergeStops(state, [pickup, buildDelivery("kg")]).ok).toBe(false);
});

test("learned coordinates that are sent back do not follow a new address", () => {
  const state = buildLoadedBundle([pickup, firstDelivery]);
  state.stops[1].coordinates_source = "learned";
  expect(mergeStops(state, [pickup, firstDelivery]).state).toBe(state);
  expect(mergeStops(state, [pickup, secondDelivery]).state.stops[1]).toMatchObject({
    lat: null,
    coordinates_source: null,
  });
});

test("a local time is read in the stop's time zone, across daylight saving", () => {
  const stop = { ...pickup, window_from: "2027-03-27T08:00:00", window_to: "2027-03-28T08:00" };
  expect(normalizeStops([stop], "Europe/Brussels").stops).toMatchObject([
    { window_from: "2027-03-27T07:00:00.000Z", window_to: "2027-03-28T06:00:00.000Z" },
  ]);
});
