import { expect, test } from "vitest";
import {
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
} from "../../../../tests/support/domainFixtures";
import { getCarriedShortage, getDeviationPercent, parseTypedQuantity } from "../quantities";

function getShortageAfterLoadingEight(deliveries) {
  const bundle = buildBundle({ stops: [buildStopRequest("pickup"), ...deliveries] });
  const qty_changes = [{ line_id: bundle.lines[0].id, ordered_qty: 10, actual_qty: 8, reason: "short" }];
  const loaded = applyInputs(bundle, [
    buildEventInput("accepted"),
    buildHandoverInput(bundle.stops[0], { qty_changes }),
  ]);
  return getCarriedShortage(loaded, bundle.stops[1].id);
}

test.each([
  ["8,5", 8.5],
  [" 8.5 ", 8.5],
  ["0", 0],
  ["", null],
  ["-1", null],
  ["1.2345", null],
  ["1,000.5", null],
  ["1e3", null],
])("parses the typed quantity %j as %s", (text, expectedQuantity) =>
  expect(parseTypedQuantity(text)).toBe(expectedQuantity),
);

test("computes the deviation percent, and none for an ordered quantity of 0", () => {
  expect([getDeviationPercent(10, 8), getDeviationPercent(0, 1)]).toEqual([-20, null]);
});

test("carries a pickup shortage to the one matching delivery line", () => {
  expect(getShortageAfterLoadingEight([buildStopRequest("delivery")])).toMatchObject({
    changes: [{ actual_qty: 8, reason: "short" }],
    uncertainLineIds: [],
  });
});

test.each([
  ["two deliveries share the goods", [buildStopRequest("delivery"), buildStopRequest("delivery")]],
  [
    "the delivery names the goods differently",
    [buildStopRequest("delivery", { lines: [{ description: "Tiles", ordered_qty: 10, unit: "pcs" }] })],
  ],
])("asks for the quantity when %s", (_case, deliveries) => {
  expect(getShortageAfterLoadingEight(deliveries)).toEqual({
    changes: [],
    uncertainLineIds: [expect.any(String)],
  });
});
