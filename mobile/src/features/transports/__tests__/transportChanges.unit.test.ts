import { describe, expect, it } from "vitest";
import { applyInputs, buildBundle, buildEventInput } from "../../../../../tests/support/domainFixtures";
import { listTransportChanges } from "../transportChanges";

const bundle = buildBundle();
const assigned = { ...bundle.transport, revision: 1, last_change: "assigned" as const };
const cancelled = applyInputs({ ...bundle, transport: assigned }, [buildEventInput("cancelled")]).transport;

describe("listTransportChanges", () => {
  it.each([
    ["an assignment", [], [assigned], ["assigned"]],
    ["the driver's own scan", [], [bundle.transport], []],
    ["an unseen change that was already announced", [assigned], [assigned], []],
    ["a cancellation", [assigned], [cancelled], ["cancelled"]],
    ["an open transport that left the list", [assigned], [], ["unassigned"]],
    ["a closed transport that left the list", [cancelled], [], []],
  ])("handles %s", (_, previous, current, expectedTypes) => {
    expect(listTransportChanges(previous, current).map(({ type }) => type)).toEqual(expectedTypes);
  });
});
