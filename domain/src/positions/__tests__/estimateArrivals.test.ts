import { describe, expect, it } from "vitest";
import {
  addMinutes,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { buildFix } from "../../../../tests/support/positionFixtures";
import { INITIAL_STOP_PROGRESS } from "../../transports/stopProgress";
import { getCurrentEstimate, suggestDelayReport } from "../currentEstimate";
import { NO_DRIVING_TIME, scheduleLeg } from "../drivingTime";
import { estimateArrivals } from "../estimateArrivals";
import { getEstimateUpdate } from "../estimateUpdate";
import { getElapsedSeconds } from "../time";
import { advanceTripProgress, getDrivingTime } from "../tripProgress";

const ORIGIN = { lat: 45, lng: 5 };
const HOUR_S = 3600;
const NO_DELAY = { eta: null, eta_stop_id: null };

function buildStop(id, kilometers, overrides = {}) {
  const { lat, lng } = buildFix(ORIGIN, kilometers * 1000, 0);
  return { ...INITIAL_STOP_PROGRESS, id, lat, lng, window_from: null, window_to: null, ...overrides };
}

/** The progress of a vehicle that reaches `ORIGIN` at `NOW` after `minutes` at a constant speed. */
function buildProgress(kilometersPerHour = 0, minutes = 0) {
  return Array.from({ length: minutes + 1 }, (_, index) =>
    buildFix(ORIGIN, ((index - minutes) * kilometersPerHour * 1000) / 60, (index - minutes) * 60),
  ).reduce(advanceTripProgress, null);
}

function listEstimates(stops, overrides = {}) {
  return estimateArrivals({ stops, progress: buildProgress(), delay: NO_DELAY, now: NOW, ...overrides });
}

function listMinutes(stops, overrides) {
  return listEstimates(stops, overrides).map(({ arrival_at }) =>
    Math.round(getElapsedSeconds(NOW, arrival_at) / 60),
  );
}

describe("estimateArrivals", () => {
  it("chains the legs with service time, and waits for a window to open", () => {
    expect(listMinutes([buildStop("a", 100), buildStop("b", 200)])).toEqual([100, 230]);
    expect(
      listMinutes([buildStop("a", 100, { window_from: addMinutes(NOW, 300) }), buildStop("b", 200)]),
    ).toEqual([100, 430]);
  });

  it("adapts to the trip's own speed", () => {
    const [slowMinutes] = listMinutes([buildStop("a", 100)], { progress: buildProgress(45, 90) });
    const [fastMinutes] = listMinutes([buildStop("a", 100)], { progress: buildProgress(90, 90) });
    expect(slowMinutes).toBeGreaterThan(125);
    expect(fastMinutes).toBeLessThan(75);
  });

  it("learns no speed from a standstill, a gap or a position jump", () => {
    const progress = buildProgress(80, 30);
    for (const fix of [
      buildFix(ORIGIN, 20, 300),
      buildFix(ORIGIN, 100_000, 3 * HOUR_S),
      buildFix(ORIGIN, 9000, 5),
    ])
      expect(advanceTripProgress(progress, fix).speed_sample).toEqual(progress.speed_sample);
  });

  it("learns the service time from finished stops and counts what is left at the current one", () => {
    const finished = { status: "done", arrived_at: addMinutes(NOW, -90), handover_at: addMinutes(NOW, -80) };
    const current = buildStop("c", 0, { status: "arrived", arrived_at: addMinutes(NOW, -4) });
    expect(listMinutes([current, buildStop("d", 100)])).toEqual([126]);
    expect(
      listMinutes([buildStop("a", -9, finished), buildStop("b", -5, finished), current, buildStop("d", 100)]),
    ).toEqual([106]);
  });

  it.each([
    [180, "on_time"],
    [110, "at_risk"],
    [95, "late"],
  ])("grades a window that ends in %i minutes as %s", (minutes, grade) => {
    expect(listEstimates([buildStop("a", 100, { window_to: addMinutes(NOW, minutes) })])[0].grade).toBe(
      grade,
    );
  });

  it("gives no estimate from a stale position, or from a stop without coordinates onwards", () => {
    expect(listEstimates([buildStop("a", 100)], { now: addMinutes(NOW, 60) })).toEqual([]);
    expect(
      listMinutes([buildStop("a", 100), buildStop("b", 0, { lat: null, lng: null }), buildStop("c", 200)]),
    ).toEqual([100]);
  });

  it("lets a reported delay win and postpone later stops, until its time has passed", () => {
    const stops = [buildStop("a", 100), buildStop("b", 200)];
    expect(listMinutes(stops, { delay: { eta: addMinutes(NOW, 240), eta_stop_id: "a" } })).toEqual([
      240, 370,
    ]);
    expect(listMinutes(stops, { delay: { eta: addMinutes(NOW, -1), eta_stop_id: "a" } })).toEqual([100, 230]);
  });
});

describe("driving time", () => {
  it.each([
    [4, 4],
    [6, 6.75],
    [10, 21.75],
    [14, 26.5],
  ])("takes %d hours of driving as %d hours", (drivingHours, expectedHours) => {
    expect(scheduleLeg(NO_DRIVING_TIME, drivingHours * HOUR_S).durationSeconds).toBe(expectedHours * HOUR_S);
  });

  it("counts the driving so far, until the vehicle has stood for a break", () => {
    const progress = buildProgress(80, 240);
    const restedProgress = advanceTripProgress(progress, buildFix(ORIGIN, 5, 45 * 60));
    expect(scheduleLeg(getDrivingTime(progress), HOUR_S).durationSeconds).toBe(1.75 * HOUR_S);
    expect(scheduleLeg(getDrivingTime(restedProgress), HOUR_S).durationSeconds).toBe(HOUR_S);
  });

  it("keeps the estimate steady while the vehicle takes a break that was due", () => {
    const progress = buildProgress(80, 260);
    const pausedProgress = advanceTripProgress(progress, buildFix(ORIGIN, 0, 30 * 60));
    const stops = [buildStop("a", 100)];
    expect(listMinutes(stops, { progress: pausedProgress, now: addMinutes(NOW, 30) })).toEqual(
      listMinutes(stops, { progress }),
    );
  });
});

describe("publishing", () => {
  const buildEntry = (minutes, overrides = {}) => ({
    stop_id: "a",
    arrival_at: addMinutes(NOW, minutes),
    grade: "on_time",
    source: "position",
    ...overrides,
  });
  const published = { computed_at: NOW, stops: [buildEntry(60)] };

  it("updates only on a new grade or a shift of more than 10 minutes", () => {
    expect(getEstimateUpdate(published, [buildEntry(70)], NOW)).toBeNull();
    expect(getEstimateUpdate(null, [], NOW)).toBeNull();
    expect(getEstimateUpdate(published, [buildEntry(49)], NOW).changedStops).toHaveLength(1);
    expect(
      getEstimateUpdate(published, [buildEntry(61, { grade: "at_risk" })], NOW).changedStops,
    ).toHaveLength(1);
    expect(getEstimateUpdate(published, [], NOW)).toEqual({ estimate: null, changedStops: [] });
  });

  it("field case Stale position: an hour without a fix hides the stored estimate", () => {
    expect(getCurrentEstimate({ estimate: published }, { recorded_at: NOW }, NOW)).toEqual(buildEntry(60));
    expect(getCurrentEstimate({ estimate: published }, { recorded_at: NOW }, addMinutes(NOW, 60))).toBeNull();
  });

  it("suggests a delay report for a late prediction only", () => {
    const getSuggestion = (entry) =>
      suggestDelayReport({ estimate: { computed_at: NOW, stops: [entry] } }, { recorded_at: NOW }, NOW);
    expect(getSuggestion(buildEntry(62, { grade: "late" }))).toEqual({
      stopId: "a",
      newEta: addMinutes(NOW, 65),
    });
    expect(getSuggestion(buildEntry(62, { grade: "at_risk" }))).toBeNull();
    expect(getSuggestion(buildEntry(62, { grade: "late", source: "reported_delay" }))).toBeNull();
  });

  it("shows a delay report at once and without a position, until the stop is reached", () => {
    const bundle = buildBundle({
      stops: [buildStopRequest("pickup", { window_to: addMinutes(NOW, 30) }), buildStopRequest("delivery")],
    });
    const newEta = addMinutes(NOW, 90);
    const delayed = applyInputs(bundle, [
      buildEventInput("accepted"),
      { kind: "incident", type: "delay", description: "Road closed", new_eta: newEta },
    ]);
    expect(getCurrentEstimate(delayed.transport, null, NOW)).toMatchObject({
      arrival_at: newEta,
      grade: "late",
      source: "reported_delay",
    });
    expect(applyInputs(delayed, [buildEventInput("arrived", bundle.stops[0])]).transport).toMatchObject({
      estimate: null,
      eta: newEta,
    });
  });
});
