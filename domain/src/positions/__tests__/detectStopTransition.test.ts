import { describe, expect, it } from "vitest";
import {
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { buildFix } from "../../../../tests/support/positionFixtures";
import { detectStopTransition, INITIAL_DETECTOR_STATE } from "../detectStopTransition";
import { isFirstStopDue } from "../expectedArrival";
import { advanceDetection, INITIAL_DETECTION_STATE, isPromptPending } from "../stopPrompts";
import { addSeconds } from "../time";

const STOP = { lat: 51.2637, lng: 4.4163, status: "open" };

/** Each phase is [duration in seconds, metres from the stop or a function of the phase's elapsed seconds, accuracy]. */
function buildFixes(...phases) {
  let seconds = 0;
  return phases.flatMap(([duration, distance, accuracy = 10]) =>
    Array.from({ length: duration }, (_, elapsed) =>
      buildFix(STOP, typeof distance === "function" ? distance(elapsed) : distance, seconds++, {
        accuracy_m: accuracy,
      }),
    ),
  );
}

function listTransitions(fixes, stop = STOP) {
  let state = INITIAL_DETECTOR_STATE;
  return fixes.flatMap((fix) => {
    const result = detectStopTransition(state, fix, stop);
    state = result.state;
    return result.transition ?? [];
  });
}

describe("detectStopTransition", () => {
  it("dates an arrival at the entry, once the dwell has passed", () => {
    expect(listTransitions(buildFixes([60, 2000], [120, 50]))).toEqual([]);
    expect(listTransitions(buildFixes([60, 2000], [121, 50]))).toEqual([
      { type: "arrived", occurred_at: addSeconds(NOW, 60) },
    ]);
  });

  it("detects an arrival from sparse fixes", () => {
    const fixes = [buildFix(STOP, 3000, 0), buildFix(STOP, 20, 300), buildFix(STOP, 25, 600)];
    expect(listTransitions(fixes)).toEqual([{ type: "arrived", occurred_at: addSeconds(NOW, 300) }]);
  });

  it.each([
    ["driving past", [[300, (seconds) => 2000 - 14 * seconds]]],
    ["crawling past in a queue", [[1200, (seconds) => 1200 - 2 * seconds]]],
    [
      "a red light at the gate",
      [
        [60, 2000],
        [90, 100],
        [60, -2000],
      ],
    ],
    [
      "passing and parking in the next street",
      [
        [60, 2000],
        [10, 0],
        [600, -350],
      ],
    ],
    [
      "a round trip's start",
      [
        [900, 20],
        [300, (seconds) => 14 * seconds],
      ],
    ],
    [
      "an outlier at a round trip's start",
      [
        [200, 20],
        [3, 900],
        [600, 20],
      ],
    ],
  ])("prompts nothing for %s", (_, phases) => {
    expect(listTransitions(buildFixes(...phases))).toEqual([]);
  });

  it.each([200, 300])(
    "field case Boundary jitter: 30 minutes of jitter around %i m give one prompt",
    (distance) => {
      const getJitteredDistance = (seconds) => distance + 110 * Math.sin(seconds * 1.7);
      expect(listTransitions(buildFixes([60, 2000], [1800, getJitteredDistance, 100]))).toHaveLength(1);
    },
  );

  it("field case Coarse fix: fixes at the stop with 3,000 m accuracy prompt nothing", () => {
    expect(listTransitions(buildFixes([60, 2000], [600, 0, 3000]))).toEqual([]);
  });

  it("ignores replayed fixes and a stop without coordinates", () => {
    const fixes = buildFixes([60, 2000], [200, 0]);
    expect(listTransitions([...fixes, ...fixes])).toHaveLength(1);
    expect(listTransitions(fixes, { ...STOP, lat: null, lng: null })).toEqual([]);
  });

  it("dates a departure at the last fix near the stop and ignores an outlier", () => {
    const fixes = buildFixes([100, 0], [5, 900], [95, 0], [120, 900]);
    expect(listTransitions(fixes, { ...STOP, status: "done" })).toEqual([
      { type: "departed", occurred_at: addSeconds(NOW, 199) },
    ]);
  });

  it("offers no departure time after a long gap in the fixes", () => {
    const fixes = [buildFix(STOP, 0, 0), buildFix(STOP, 90_000, 7200), buildFix(STOP, 91_000, 7260)];
    expect(listTransitions(fixes, { ...STOP, status: "done" })).toEqual([]);
  });
});

describe("advanceDetection", () => {
  const depot = { lat: STOP.lat, lng: STOP.lng };
  const requested = buildBundle({
    stops: [
      buildStopRequest("pickup", depot),
      buildStopRequest("delivery"),
      buildStopRequest("delivery", depot),
    ],
  });
  const accepted = applyInputs(requested, [buildEventInput("accepted")]);
  const arrived = applyInputs(accepted, [buildEventInput("arrived", accepted.stops[0])]);
  const listPrompts = (fixes, bundle) =>
    fixes.reduce((state, fix) => advanceDetection(state, fix, bundle), INITIAL_DETECTION_STATE).prompts;

  it("prompts for the first visit of a round trip's depot only, until it is reported", () => {
    const prompts = listPrompts(buildFixes([60, 2000], [600, 0]), accepted);
    expect(prompts).toMatchObject([{ type: "arrived", stop_id: accepted.stops[0].id }]);
    expect(isPromptPending(prompts[0], arrived)).toBe(false);
  });

  it("prompts nothing for a vehicle that was parked at a round trip's start all along", () => {
    expect(listPrompts(buildFixes([900, 20]), accepted)).toEqual([]);
  });

  function buildAcceptedBundle(deliveryDistance, pickupFields = {}) {
    const { lat, lng } = buildFix(STOP, deliveryDistance, 0);
    const stops = [
      buildStopRequest("pickup", { ...depot, ...pickupFields }),
      buildStopRequest("delivery", { lat, lng }),
    ];
    return applyInputs(buildBundle({ stops }), [buildEventInput("accepted")]);
  }

  function buildLoadedBundle(deliveryDistance) {
    const bundle = buildAcceptedBundle(deliveryDistance);
    return applyInputs(bundle, [buildHandoverInput(bundle.stops[0])]);
  }

  const addHours = (hours) => addSeconds(NOW, hours * 3600);

  it("prompts when the app is first opened at the first stop, if that stop is due", () => {
    const fixes = buildFixes([200, 20]);
    expect(listPrompts(fixes, buildAcceptedBundle(9000))).toMatchObject([
      { type: "arrived", occurred_at: NOW },
    ]);
    expect(listPrompts(fixes, buildAcceptedBundle(9000, { window_from: addHours(20) }))).toEqual([]);
  });

  it("prompts when the app is first opened at a later stop", () => {
    const bundle = buildLoadedBundle(9000);
    expect(listPrompts(buildFixes([200, 9000]), bundle)).toEqual([
      { type: "arrived", stop_id: bundle.stops[1].id, occurred_at: NOW },
    ]);
  });

  it.each([150, 350])(
    "prompts for a stop %i m from the previous one once the vehicle is there",
    (distance) => {
      const bundle = buildLoadedBundle(distance);
      expect(listPrompts(buildFixes([300, 0], [3, distance], [297, 0]), bundle)).toEqual([]);
      expect(listPrompts(buildFixes([600, 0], [200, distance]), bundle)).toEqual([
        { type: "arrived", stop_id: bundle.stops[1].id, occurred_at: addSeconds(NOW, 600) },
      ]);
    },
  );

  it("prompts nothing for a stop at the previous one's position, or while work there goes on", () => {
    expect(listPrompts(buildFixes([600, 30]), buildLoadedBundle(0))).toEqual([]);
    const bundle = buildAcceptedBundle(150);
    const loading = applyInputs(bundle, [buildEventInput("arrived", bundle.stops[0])]);
    expect(listPrompts(buildFixes([600, 150]), loading)).toEqual([]);
  });

  it.each([
    ["a window", { window_from: addHours(10), window_to: addHours(12) }, [7, 15]],
    ["no window", {}, [0, 3]],
    ["a window that ended before acceptance", { window_to: addHours(-9) }, [0, 3]],
    ["no coordinates", { lat: null, lng: null }, []],
  ])("limits the period in which a first stop with %s is due", (_, pickupFields, expectedHours) => {
    const bundle = buildAcceptedBundle(9000, pickupFields);
    expect([0, 3, 6, 7, 15, 16].filter((hours) => isFirstStopDue(bundle, addHours(hours)))).toEqual(
      expectedHours,
    );
  });

  it("prompts nothing before the transport is accepted", () => {
    expect(listPrompts(buildFixes([60, 2000], [600, 0]), requested)).toEqual([]);
  });

  it("withdraws a departure prompt when the vehicle comes back", () => {
    expect(listPrompts(buildFixes([60, 0], [60, 900]), arrived)).toMatchObject([{ type: "departed" }]);
    expect(listPrompts(buildFixes([60, 0], [60, 900], [5, 0]), arrived)).toEqual([]);
  });
});
