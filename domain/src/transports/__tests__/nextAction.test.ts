import { describe, expect, it } from "vitest";
import {
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
} from "../../../../tests/support/domainFixtures";
import { getNextAction } from "../nextAction";

const requested = buildBundle();
const [pickup, delivery] = requested.stops;
const accepted = applyInputs(requested, [buildEventInput("accepted")]);

function listActionsUntilClosed(flags) {
  const actions = [];
  let bundle = requested;
  for (let action = getNextAction(bundle, flags); action; action = getNextAction(bundle, flags)) {
    actions.push(`${action.type} ${action.stop.seq}`);
    const input = {
      accept: buildEventInput("accepted"),
      arrive: buildEventInput("arrived", action.stop),
      handover: buildHandoverInput(action.stop, flags.proof ? {} : { signature: null }),
    }[action.type];
    bundle = applyInputs(bundle, [input], { flags });
  }
  return { actions, status: bundle.transport.status };
}

describe("getNextAction", () => {
  it.each([
    [{}, ["accept 1", "arrive 1", "handover 1", "arrive 2", "handover 2"], "completed"],
    [{ proof: false }, ["accept 1", "arrive 1", "handover 1", "arrive 2", "handover 2"], "completed"],
    [{ events: false }, ["accept 1", "handover 1", "handover 2"], "completed"],
    [{ events: false, proof: false }, ["accept 1"], "accepted"],
  ])("offers only actions that applyReport accepts with flags %j", (overrides, actions, status) => {
    expect(listActionsUntilClosed({ ...ALL_FLAGS, ...overrides })).toEqual({ actions, status });
  });

  it("asks for the proof after a pickup event without one", () => {
    const bundle = applyInputs(accepted, [buildEventInput("pickup", pickup)]);
    expect(getNextAction(bundle, ALL_FLAGS)).toMatchObject({ type: "add_proof", stop: { id: pickup.id } });
  });

  it("follows the driver to a stop reached out of order", () => {
    const bundle = applyInputs(accepted, [buildEventInput("arrived", delivery)]);
    expect(getNextAction(bundle, ALL_FLAGS)).toMatchObject({ type: "handover", stop: { id: delivery.id } });
  });

  it.each(["rejected", "cancelled"])("returns null for a %s transport", (type) => {
    expect(getNextAction(applyInputs(requested, [buildEventInput(type)]), ALL_FLAGS)).toBeNull();
  });
});
