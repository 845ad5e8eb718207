import { describe, expect, it } from "vitest";
import {
  addMinutes,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { groupTransports } from "../transportGroups";

const END_OF_TODAY = "2027-01-07T22:59:59.999Z";

function buildTransport(reference, windowFrom, eventTypes = [], occurredAt = NOW) {
  const stops = [buildStopRequest("pickup", { window_from: windowFrom }), buildStopRequest("delivery")];
  const bundle = buildBundle({ reference, stops });
  const inputs = eventTypes.map((type) => buildEventInput(type, type === "arrived" ? bundle.stops[0] : null));
  return applyInputs(bundle, inputs, { occurredAt }).transport;
}

function listReferences(transports) {
  const groups = Object.entries(groupTransports(transports, END_OF_TODAY));
  return Object.fromEntries(
    groups.map(([group, members]) => [group, members.map(({ reference }) => reference)]),
  );
}

describe("groupTransports", () => {
  it("keeps overdue, running and unscheduled transports in today, running first", () => {
    const transports = [
      buildTransport("tomorrow", "2027-01-07T23:00:00Z"),
      buildTransport("tonight", "2027-01-07T22:59:00Z"),
      buildTransport("unscheduled", null),
      buildTransport("overdue", "2027-01-05T08:00:00Z"),
      buildTransport("running", "2027-01-09T08:00:00Z", ["accepted", "arrived"]),
    ];
    expect(listReferences(transports)).toEqual({
      today: ["running", "overdue", "unscheduled", "tonight"],
      upcoming: ["tomorrow"],
      done: [],
    });
  });

  it("sorts closed transports newest first", () => {
    const transports = [
      buildTransport("earlier", null, ["rejected"]),
      buildTransport("later", null, ["rejected"], addMinutes(NOW, 5)),
    ];
    expect(listReferences(transports).done).toEqual(["later", "earlier"]);
  });

  it("keeps a cancellation in today until its revision is seen", () => {
    const transport = buildTransport("cancelled", "2027-01-09T08:00:00Z", ["cancelled"]);
    expect(listReferences([transport]).today).toEqual(["cancelled"]);
    expect(listReferences([{ ...transport, seen_revision: transport.revision }]).done).toEqual(["cancelled"]);
  });
});
