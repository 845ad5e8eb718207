import { expect, it } from "vitest";
import {
  addMinutes,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { listAttentionItems } from "../attention";
import { getWaitingTime } from "../waitingTime";

function buildArrivedBundle(window = {}, context = {}) {
  const bundle = buildBundle({ stops: [buildStopRequest("pickup", window), buildStopRequest("delivery")] });
  return applyInputs(
    bundle,
    [buildEventInput("accepted"), buildEventInput("arrived", bundle.stops[0])],
    context,
  );
}

const getFirstWaitingTime = (bundle, minutes) => getWaitingTime(bundle.stops[0], addMinutes(NOW, minutes));

it("runs from the later of arrival and window start", () => {
  const earlyBundle = buildArrivedBundle({ window_from: addMinutes(NOW, 30) });
  expect(getFirstWaitingTime(buildBundle(), 50)).toBeNull();
  expect(getFirstWaitingTime(buildArrivedBundle(), 50)).toMatchObject({ minutes: 50, is_running: true });
  expect(getFirstWaitingTime(earlyBundle, 10).minutes).toBe(0);
  expect(getFirstWaitingTime(earlyBundle, 50).minutes).toBe(20);
});

it.each([
  ["is done", (stop) => buildHandoverInput(stop)],
  [
    "fails",
    (stop) => ({
      kind: "incident",
      type: "other",
      description: "Gate closed",
      stop_id: stop.id,
      stop_failure_reason: "closed",
    }),
  ],
  ["is left", (stop) => buildEventInput("departed", stop)],
])("ends when the stop %s", (_, buildInput) => {
  const bundle = buildArrivedBundle();
  const ended = applyInputs(bundle, [buildInput(bundle.stops[0])], { occurredAt: addMinutes(NOW, 45) });
  expect(getFirstWaitingTime(ended, 500)).toMatchObject({ minutes: 45, is_running: false });
  expect(ended.transport.free_waiting_ends_at).toBeNull();
});

it("marks a late arrival and a time entered by a dispatcher", () => {
  const bundle = buildArrivedBundle({ window_to: addMinutes(NOW, -5) }, { channel: "dispatcher" });
  expect(getFirstWaitingTime(bundle, 0)).toMatchObject({
    is_late_arrival: true,
    is_entered_by_dispatcher: true,
  });
  expect(getFirstWaitingTime(buildArrivedBundle(), 0)).toMatchObject({
    is_late_arrival: false,
    is_entered_by_dispatcher: false,
  });
});

it("needs attention once the free time is used", () => {
  const { transport } = buildArrivedBundle({ window_from: addMinutes(NOW, 30) });
  expect(listAttentionItems(transport)).toContainEqual(
    expect.objectContaining({ kind: "waiting_exceeded", due_at: addMinutes(NOW, 150) }),
  );
});
