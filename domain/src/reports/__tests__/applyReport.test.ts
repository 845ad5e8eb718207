import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  addMinutes,
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildFile,
  buildHandoverInput,
  buildReport,
  buildSignature,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { applyReport } from "../applyReport";
import { prepareReport } from "../prepareReport";
import { projectReports } from "../projectReports";

const requested = buildBundle();
const [pickup, delivery] = requested.stops;
const accepted = applyInputs(requested, [buildEventInput("accepted")]);
const loaded = applyInputs(accepted, [buildHandoverInput(pickup)]);
const completed = applyInputs(loaded, [buildHandoverInput(delivery)]);

function getRefusalReason(state, input, { flags = ALL_FLAGS, now = NOW, occurredAt = NOW } = {}) {
  return applyReport(state, buildReport(state, input, { occurredAt }), { flags, now }).reason ?? null;
}

function buildIncidentInput(overrides = {}) {
  return { kind: "incident", type: "damage", description: "Crushed", ...overrides };
}

function buildCorrection(actual_qty, reason = "short") {
  return {
    kind: "deviation",
    stop_id: pickup.id,
    qty_changes: [{ line_id: pickup.line_ids[0], ordered_qty: 10, actual_qty, reason }],
  };
}

describe("transport status", () => {
  test("follows accept, first arrival and last stop", () => {
    expect(accepted.transport.status).toBe("accepted");
    expect(applyInputs(accepted, [buildEventInput("arrived", pickup)]).transport.status).toBe("in_progress");
    expect(completed.transport).toMatchObject({
      status: "completed",
      outcome: "full",
      is_open: false,
      closed_at: NOW,
    });
  });

  test.each([
    ["transport_not_accepted", requested, buildEventInput("arrived", pickup)],
    ["transport_already_accepted", accepted, buildEventInput("rejected")],
    [
      "transport_rejected",
      applyInputs(requested, [buildEventInput("rejected")]),
      buildEventInput("accepted"),
    ],
    [
      "transport_cancelled",
      applyInputs(accepted, [buildEventInput("cancelled")]),
      buildEventInput("arrived", pickup),
    ],
    ["transport_completed", completed, buildEventInput("departed", delivery)],
    ["stop_not_found", accepted, buildEventInput("arrived", { id: "other-stop" })],
    ["stop_kind_mismatch", accepted, buildEventInput("delivery", pickup)],
    ["stop_finished", loaded, buildHandoverInput(pickup)],
    ["stop_finished", loaded, buildCorrection(8)],
    ["line_not_found", accepted, { ...buildCorrection(8), stop_id: delivery.id }],
  ])("refuses with %s", (expectedReason, state, input) => {
    expect(getRefusalReason(state, input)).toBe(expectedReason);
  });

  test("a failed stop counts as finished and sets the outcome", () => {
    const failStop = (stop) => buildIncidentInput({ stop_id: stop.id, stop_failure_reason: "closed" });
    expect(applyInputs(loaded, [failStop(delivery)]).transport).toMatchObject({
      status: "completed",
      outcome: "failed",
    });
    expect(applyInputs(accepted, [failStop(pickup), buildHandoverInput(delivery)]).transport.outcome).toBe(
      "partial",
    );
  });
});

describe("proofs", () => {
  test("a pickup event leaves the proof missing, and the later proof adds no second event", () => {
    const unsigned = applyInputs(accepted, [buildEventInput("pickup", pickup)]);
    expect(unsigned).toMatchObject({
      transport: { proof_missing_count: 1 },
      stops: [{ status: "arrived" }, {}],
    });
    const signed = applyInputs(unsigned, [buildHandoverInput(pickup)]);
    expect(signed.stops[0].status).toBe("done");
    expect(signed.events.map((event) => event.type)).toEqual(["accepted", "pickup"]);
  });

  test("with the proof flag off the event completes the stop", () => {
    const flags = { ...ALL_FLAGS, proof: false };
    expect(applyInputs(accepted, [buildEventInput("pickup", pickup)], { flags }).stops[0].status).toBe(
      "done",
    );
    expect(getRefusalReason(accepted, buildHandoverInput(pickup), { flags })).toBe("feature_not_licensed");
  });

  test.each([
    [{ point_count: 19 }, "invalid_report"],
    [{ point_count: 20 }, null],
    [{ signer_name: " A " }, "invalid_report"],
    [{ signer_name: "A".repeat(80) }, null],
    [{ signer_name: "A".repeat(81) }, "invalid_report"],
  ])("signature %j gives %s", (overrides, expectedReason) => {
    expect(
      getRefusalReason(accepted, buildHandoverInput(pickup, { signature: buildSignature(overrides) })),
    ).toBe(expectedReason);
  });
});

describe("volumes", () => {
  test.each([-1, 8.1234])("refuses the quantity %d", (quantity) => {
    expect(getRefusalReason(accepted, buildCorrection(quantity))).toBe("invalid_report");
  });

  test("a correction back to the ordered quantity records no deviation", () => {
    const corrected = applyInputs(accepted, [buildCorrection(8.125)]);
    expect(corrected.lines[0]).toMatchObject({ actual_qty: 8.125, deviation_reason: "short" });
    const result = applyReport(corrected, buildReport(corrected, buildCorrection(10, null)), {
      flags: ALL_FLAGS,
      now: NOW,
    });
    expect(result).toMatchObject({ deviations: [], state: { transport: { deviation_count: 0 } } });
  });
});

describe("incidents", () => {
  test("a delay needs new_eta after occurred_at, even when it syncs later", () => {
    const buildDelay = (minutes) => buildIncidentInput({ type: "delay", new_eta: addMinutes(NOW, minutes) });
    expect(getRefusalReason(accepted, buildDelay(-1))).toBe("invalid_report");
    expect(getRefusalReason(accepted, buildDelay(30), { now: addMinutes(NOW, 120) })).toBeNull();
    expect(applyInputs(accepted, [buildDelay(30)]).transport.eta).toBe(addMinutes(NOW, 30));
  });

  test("are accepted for 72 hours after completion, by either clock", () => {
    const later = addMinutes(NOW, 73 * 60);
    expect(getRefusalReason(completed, buildIncidentInput(), { now: later })).toBeNull();
    expect(getRefusalReason(completed, buildIncidentInput(), { occurredAt: later })).toBeNull();
    expect(getRefusalReason(completed, buildIncidentInput(), { now: later, occurredAt: later })).toBe(
      "transport_completed",
    );
  });

  test("refuses a short description and an eleventh photo", () => {
    expect(getRefusalReason(accepted, buildIncidentInput({ description: "Torn " }))).toBe("invalid_report");
    expect(
      getRefusalReason(
        accepted,
        buildIncidentInput({ photos: Array.from({ length: 11 }, () => buildFile()) }),
      ),
    ).toBe("invalid_report");
  });
});

test("out-of-order work needs confirmation and is recorded in the note", () => {
  const context = {
    state: accepted,
    flags: ALL_FLAGS,
    userId: "driver-1",
    channel: "app",
    occurredAt: NOW,
    now: NOW,
    fix: null,
    clientSeq: 1,
    createId: randomUUID,
  };
  const input = buildEventInput("arrived", delivery, { note: "Road closed" });
  expect(prepareReport(input, context)).toEqual({ ok: false, reason: "stop_order_unconfirmed" });
  expect(prepareReport(input, { ...context, isOutOfOrderConfirmed: true }).report.events).toMatchObject([
    { is_out_of_order: true, note: "Out of order: stop 2 before stop 1. Road closed" },
  ]);
});

test.each([
  [100, -2, 51],
  [101, 0, null],
  [10, -2.1, null],
])("a fix with accuracy %d m from %d min stamps latitude %s", (accuracy_m, minutes, expectedLatitude) => {
  const fix = { lat: 51, lng: 4, accuracy_m, recorded_at: addMinutes(NOW, minutes) };
  expect(buildReport(accepted, buildEventInput("arrived", pickup), { fix }).events[0].lat).toBe(
    expectedLatitude,
  );
});

test("a queued report is projected exactly once while it is unsent, stored and processed", () => {
  const context = { flags: ALL_FLAGS, now: NOW };
  const report = buildReport(accepted, buildIncidentInput({ photos: [buildFile()] }));
  const stored = { ...accepted, incidents: report.incidents, attachments: report.attachments };
  const processed = {
    ...stored,
    ...applyReport(accepted, report, context).state,
    incidents: [{ ...report.incidents[0], received_at: NOW }],
  };
  for (const serverBundle of [accepted, stored, processed]) {
    expect(projectReports(serverBundle, [report], context)).toMatchObject({
      transport: { incident_count: 1 },
      incidents: [{}],
      attachments: [{}],
    });
  }
});
