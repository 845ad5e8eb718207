import { expect, test } from "vitest";
import {
  addMinutes,
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { buildProofSummary } from "../buildProofSummary";
import { findHandoverRefusal, getQuantityFingerprint, previewHandover } from "../previewHandover";

const requestedState = buildBundle();
const [pickup] = requestedState.stops;
const [line] = requestedState.lines;
const state = applyInputs(requestedState, [buildEventInput("accepted"), buildEventInput("arrived", pickup)]);
const shortage = { line_id: line.id, ordered_qty: 10, actual_qty: 8, reason: "short" };
const occurredAt = addMinutes(NOW, 135);
const fix = { lat: pickup.lat, lng: pickup.lng, accuracy_m: 12, recorded_at: occurredAt };
const context = { state, flags: ALL_FLAGS, userId: "driver-1", occurredAt, fix };

function previewSummary(contextOverrides = {}) {
  const input = buildHandoverInput(pickup, { qty_changes: [shortage] });
  const result = previewHandover(input, { ...context, ...contextOverrides });
  return buildProofSummary(result.state, result.report.proofs[0]);
}

test("the summary holds the corrections, position and waiting time of the unsaved handover", () => {
  expect(previewSummary()).toMatchObject({
    transport: { reference: "TR-1", principal_name: "Test Principal", carrier_name: "Test Carrier" },
    lines: [{ ordered_qty: 10, actual_qty: 8, deviation_reason: "short", deviation_percent: -20 }],
    proof: { kind: "pop", signer_name: "Test Signer", signed_at: occurredAt, lat: pickup.lat },
    waiting_time: { minutes: 135, is_running: false },
    stamp_distance_m: null,
  });
});

test.each([
  ["an inaccurate fix", { fix: { ...fix, accuracy_m: 101 } }],
  ["the gps flag off", { flags: { ...ALL_FLAGS, gps: false } }],
  ["a dispatcher's entry", { userId: "dispatcher-1" }],
])("the summary has no position with %s", (_, contextOverrides) => {
  expect(previewSummary(contextOverrides).proof.lat).toBeNull();
});

test("findHandoverRefusal names the reason before anybody signs", () => {
  const findRefusal = (overrides) => findHandoverRefusal(pickup.id, { ...context, ...overrides });
  expect(findRefusal({})).toBeNull();
  expect(findRefusal({ flags: { ...ALL_FLAGS, events: false } })).toBeNull();
  expect(findRefusal({ state: applyInputs(state, [buildEventInput("pickup", pickup)]) })).toBeNull();
  expect(findRefusal({ flags: { ...ALL_FLAGS, events: false, proof: false } })).toBe("feature_not_licensed");
  expect(findRefusal({ state: requestedState })).toBe("transport_not_accepted");
  expect(findRefusal({ state: applyInputs(state, [buildHandoverInput(pickup)]) })).toBe("stop_finished");
});

test("the quantity fingerprint depends on the final quantities, not on when they were corrected", () => {
  const fingerprint = getQuantityFingerprint([line], [shortage]);
  expect(getQuantityFingerprint([{ ...line, actual_qty: 8, deviation_reason: "short" }], [])).toBe(
    fingerprint,
  );
  expect(getQuantityFingerprint([line], [])).not.toBe(fingerprint);
  expect(getQuantityFingerprint([line], [{ ...shortage, reason: "damaged" }])).not.toBe(fingerprint);
});
