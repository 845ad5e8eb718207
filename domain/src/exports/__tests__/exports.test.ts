import { expect, test } from "vitest";
import {
  addMinutes,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { buildStopRows } from "../buildStopRows";
import { createFileNameAllocator } from "../reportFileNames";

test("file names have no path or reserved character and differ in more than letter case", () => {
  const references = ["../../a\\b", "A:B", "a b", "A-B (2)", "CON", "…", "Київ\u202E7"];

  expect(references.map(createFileNameAllocator())).toEqual([
    "tallyway-a-b.pdf",
    "tallyway-A-B (2).pdf",
    "tallyway-a-b (3).pdf",
    "tallyway-A-B-2.pdf",
    "tallyway-CON.pdf",
    "tallyway.pdf",
    "tallyway-Київ-7.pdf",
  ]);
});

test("totals are exact, and a stop that is not handed over has no actual quantity", () => {
  const lines = [0.1, 0.2].map((ordered_qty) => ({
    description: `Sand ${ordered_qty}`,
    ordered_qty,
    unit: "m3",
  }));
  const bundle = buildBundle({
    stops: ["pickup", "delivery"].map((kind) => buildStopRequest(kind, { lines })),
  });
  const state = applyInputs(bundle, [buildEventInput("accepted"), buildHandoverInput(bundle.stops[0])]);

  expect(buildStopRows(state, NOW).map((row) => row.totals)).toEqual([
    { m3: { ordered: 0.3, actual: 0.3 } },
    { m3: { ordered: 0.3, actual: null } },
  ]);
});

test("the waiting time of an unfinished stop ends when the transport is closed", () => {
  const bundle = buildBundle();
  const state = applyInputs(bundle, [
    buildEventInput("accepted"),
    buildEventInput("arrived", bundle.stops[0]),
  ]);
  const transport = { ...state.transport, status: "cancelled", closed_at: addMinutes(NOW, 40) };

  expect(buildStopRows({ ...state, transport }, addMinutes(NOW, 5000))[0].waiting_time.minutes).toBe(40);
});
