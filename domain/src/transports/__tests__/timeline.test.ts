import { describe, expect, it } from "vitest";
import {
  addMinutes,
  ALL_FLAGS,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildFile,
  buildHandoverInput,
  buildReport,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { projectReports } from "../../reports/projectReports";
import { buildTimeline } from "../timeline";

const fix = { lat: 51.2637, lng: 4.4163, accuracy_m: 10, recorded_at: NOW };
const accepted = applyInputs(buildBundle(), [buildEventInput("accepted")], { fix });
const [pickup, delivery] = accepted.stops;

function getLastMarks(bundle) {
  return buildTimeline(bundle).at(-1).marks;
}

describe("buildTimeline", () => {
  it("orders the documents of one handover and gives each its stop, lines and files", () => {
    const [line] = accepted.lines;
    const qty_changes = [{ line_id: line.id, ordered_qty: 10, actual_qty: 8, reason: "short" }];
    const bundle = applyInputs(accepted, [
      buildHandoverInput(pickup, { qty_changes, photos: [buildFile()] }),
    ]);

    expect(buildTimeline({ ...bundle, events: [...bundle.events].reverse() })).toMatchObject([
      { document: { type: "accepted" }, stop: null, marks: [] },
      { document: { type: "deviation" }, quantityChanges: [{ actual_qty: 8, line: { id: line.id } }] },
      { document: { type: "pickup" }, stop: { id: pickup.id }, attachments: [] },
      { kind: "proof", attachments: [{ kind: "signature" }, { kind: "photo" }] },
    ]);
  });

  it("sorts a dispatcher's late entry by its actual time", () => {
    const loaded = applyInputs(accepted, [buildEventInput("loaded", pickup)], {
      occurredAt: addMinutes(NOW, 30),
    });
    const context = { channel: "dispatcher", occurredAt: addMinutes(NOW, 10) };
    expect(buildTimeline(applyInputs(loaded, [buildEventInput("arrived", pickup)], context))).toMatchObject([
      { document: { type: "accepted" } },
      { document: { type: "arrived" }, marks: ["on_behalf"] },
      { document: { type: "loaded" }, marks: ["no_position"] },
    ]);
  });

  it("marks detected and out-of-order events", () => {
    const input = buildEventInput("arrived", delivery, { is_detected: true });
    expect(getLastMarks(applyInputs(accepted, [input], { fix }))).toEqual(["detected", "out_of_order"]);
  });

  it.each([null, "Gate 4 was free"])("separates the out-of-order sentence from the note %j", (note) => {
    const bundle = applyInputs(accepted, [buildEventInput("arrived", delivery, { note })]);
    expect(buildTimeline(bundle).at(-1)).toMatchObject({ note, skippedStopSeq: 1 });
  });

  it("marks a report that the server has not received", () => {
    const report = buildReport(accepted, buildEventInput("arrived", pickup), { fix });
    expect(getLastMarks(projectReports(accepted, [report], { flags: ALL_FLAGS, now: NOW }))).toEqual([
      "queued",
    ]);
  });

  it.each([
    [0.5, []],
    [5, ["clock_ahead"]],
  ])("gives a clock that is %s minutes ahead the marks %j", (minutes, marks) => {
    const events = [{ ...accepted.events[0], received_at: addMinutes(NOW, -minutes) }];
    expect(getLastMarks({ ...accepted, events })).toEqual(marks);
  });

  it("leaves out refused documents", () => {
    const events = [{ ...accepted.events[0], failure_reason: "transport_cancelled" }];
    expect(buildTimeline({ ...accepted, events })).toEqual([]);
  });
});
