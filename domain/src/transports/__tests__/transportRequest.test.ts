import fc from "fast-check";
import { expect, test } from "vitest";
import { buildStopRequest, buildTransportRequest } from "../../../../tests/support/domainFixtures";
import { LIMITS } from "../../limits";
import { timestampSchema } from "../../model/common";
import { normalizeStops } from "../normalizeStops";
import { listFieldErrors, transportRequestSchema } from "../transportRequest";

const LINE = { description: "Floor tiles", ordered_qty: 1, unit: "pcs" };

function buildStops(stopCount, lineCount) {
  const lines = Array(lineCount).fill(LINE);
  return Array.from({ length: stopCount }, (_, index) =>
    buildStopRequest(index === 0 ? "pickup" : "delivery", { lines }),
  );
}

test.each([
  ["maxStopsPerTransport", buildStops(LIMITS.maxStopsPerTransport + 1, 1)],
  ["maxLinesPerStop", buildStops(1, LIMITS.maxLinesPerStop + 1)],
  ["maxLinesPerTransport", buildStops(LIMITS.maxLinesPerTransport / 100 + 1, 100)],
])("an order beyond %s is refused with the limit's value", (limitName, stops) => {
  const { error } = transportRequestSchema.safeParse(buildTransportRequest({ stops }));

  expect(listFieldErrors(error)).toMatchObject([
    { message: expect.stringContaining(String(LIMITS[limitName])) },
  ]);
});

test("a stop with arbitrary values is refused, or has times that can be stored", () => {
  const time = fc
    .tuple(
      fc.constantFrom("0000-01-01", "0001-01-01", "2027-02-30", "2027-03-28", "9999-12-31"),
      fc.constantFrom("", "T00:00", "T02:30:00", "T23:59:59.9999999", " 24:00"),
      fc.constantFrom("", "Z", "+14:00", "-12:00"),
    )
    .map((parts) => parts.join(""));
  const value = fc.jsonValue({ maxDepth: 2 });
  const fields = fc.oneof(
    fc.record(
      { window_from: time, window_to: time, time_zone: fc.constant("America/Chicago") },
      { requiredKeys: [] },
    ),
    fc.dictionary(
      fc.constantFrom("kind", "seq", "address", "lat", "lines", "window_to", "time_zone"),
      value,
      { maxKeys: 2 },
    ),
  );
  const property = fc.property(fields, (stopFields) => {
    const stops = [
      buildStopRequest("pickup"),
      buildStopRequest("delivery", { window_from: null, window_to: null, ...stopFields }),
    ];
    const { data } = transportRequestSchema.safeParse(buildTransportRequest({ stops }));
    const result = data && normalizeStops(data.stops, "Europe/Berlin");
    if (!result || result.errors.length > 0) return;
    for (const stop of result.stops)
      timestampSchema.nullable().array().parse([stop.window_from, stop.window_to]);
  });
  fc.assert(property, { numRuns: 1000, seed: 1 });
});
