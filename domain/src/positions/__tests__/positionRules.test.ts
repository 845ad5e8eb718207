import { describe, expect, it } from "vitest";
import { addMinutes, NOW } from "../../../../tests/support/domainFixtures";
import { buildFix } from "../../../../tests/support/positionFixtures";
import { isPingDue } from "../pingSampler";
import { isPositionStale } from "../staleness";
import { getStampDistance } from "../stampDistance";
import { getElapsedSeconds } from "../time";

const ORIGIN = { lat: 51, lng: 5 };

function listPingSeconds(metersPerSecond, durationSeconds) {
  const pings = [];
  for (let seconds = 0; seconds <= durationSeconds; seconds++) {
    const fix = buildFix(ORIGIN, metersPerSecond * seconds, seconds);
    if (isPingDue(pings.at(-1) ?? null, fix)) pings.push(fix);
  }
  return pings.map((ping) => getElapsedSeconds(NOW, ping.recorded_at));
}

describe("isPingDue", () => {
  it("field case Platform timer: a fix each second gives a ping every 5 minutes or 500 m", () => {
    expect(listPingSeconds(0, 900)).toEqual([0, 300, 600, 900]);
    expect(listPingSeconds(21, 72)).toEqual([0, 24, 48, 72]);
  });

  it("skips an older fix, and a jump within the fix's own error", () => {
    const lastPing = buildFix(ORIGIN, 0, 60);
    expect(isPingDue(lastPing, buildFix(ORIGIN, 5000, 0))).toBe(false);
    expect(isPingDue(lastPing, buildFix(ORIGIN, 2000, 70, { accuracy_m: 3000 }))).toBe(false);
  });
});

it("counts a position as stale after three missed pings", () => {
  expect(isPositionStale({ recorded_at: NOW }, addMinutes(NOW, 15))).toBe(false);
  expect(isPositionStale({ recorded_at: NOW }, addMinutes(NOW, 16))).toBe(true);
});

it("reports a stamp's distance only when it is far from a stop with coordinates", () => {
  expect(getStampDistance(buildFix(ORIGIN, 4000, 0), ORIGIN)).toBeCloseTo(4000, -2);
  expect(getStampDistance(buildFix(ORIGIN, 900, 0), ORIGIN)).toBeNull();
  expect(getStampDistance({ lat: null, lng: null }, ORIGIN)).toBeNull();
  expect(getStampDistance(ORIGIN, { lat: null, lng: null })).toBeNull();
});
