import { describe, expect, it } from "vitest";
import {
  addMinutes,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  NOW,
} from "../../../../tests/support/domainFixtures";
import { listDueAttentionItems } from "../attention";
import { summarizeTransport } from "../summarizeTransport";

const WINDOW_END = addMinutes(NOW, 60);

function buildAcceptedBundle() {
  const stops = [buildStopRequest("pickup", { window_to: WINDOW_END }), buildStopRequest("delivery")];
  return applyInputs(buildBundle({ stops }), [buildEventInput("accepted")]);
}

function listDueKinds(transport, now = NOW, stalePositionAt = null) {
  return listDueAttentionItems(transport, now, stalePositionAt).map(({ kind }) => kind);
}

describe("listDueAttentionItems", () => {
  it("raises timed items only once they are due", () => {
    const accepted = buildAcceptedBundle();
    expect(accepted.transport.attention_kinds).toEqual(["overdue"]);
    expect(listDueKinds(accepted.transport, addMinutes(NOW, 59))).toEqual([]);
    expect(listDueKinds(accepted.transport, addMinutes(NOW, 61))).toEqual(["overdue"]);

    const { transport } = applyInputs(accepted, [buildEventInput("arrived", accepted.stops[0])]);
    expect(listDueKinds(transport, addMinutes(NOW, 119))).toEqual([]);
    expect(listDueKinds(transport, addMinutes(NOW, 120))).toEqual(["waiting_exceeded"]);
  });

  it("raises other items even when the viewer's clock is behind the server's", () => {
    expect(listDueKinds(buildBundle().transport, addMinutes(NOW, -3))).toEqual(["not_accepted"]);
  });

  it("raises a handled item again when its cause changes, even back to the handled value", () => {
    const { transport, stops } = buildAcceptedBundle();
    const setCount = (current, count) =>
      summarizeTransport({ ...current, failed_report_count: count }, stops);
    const handled = setCount({ ...transport, handled_attention: { failed_reports: "2" } }, 2);
    expect(listDueKinds(handled)).toEqual([]);
    expect(handled.attention_kinds).not.toContain("failed_reports");
    expect(listDueKinds(setCount(setCount(handled, 1), 2))).toEqual(["failed_reports"]);
  });

  it("raises a stale position on a running transport until that position is handled", () => {
    const accepted = buildAcceptedBundle();
    const { transport } = applyInputs(accepted, [buildEventInput("arrived", accepted.stops[0])]);
    const handled = { ...transport, handled_attention: { position_stale: NOW } };
    expect(listDueKinds(accepted.transport, NOW, NOW)).toEqual([]);
    expect(listDueKinds(transport, NOW, NOW)).toEqual(["position_stale"]);
    expect(listDueKinds(handled, NOW, NOW)).toEqual([]);
    expect(listDueKinds(handled, NOW, addMinutes(NOW, 5))).toEqual(["position_stale"]);
  });
});

describe("figure_keys", () => {
  it("is empty for a transport that arrives as its window closes and completes at once", () => {
    const bundle = buildAcceptedBundle();
    const { transport } = applyInputs(
      bundle,
      bundle.stops.map((stop) => buildHandoverInput(stop)),
      { occurredAt: WINDOW_END },
    );
    expect(transport).toMatchObject({ status: "completed", figure_keys: [] });
  });

  it("names each figure that a transport worsens", () => {
    const bundle = buildAcceptedBundle();
    const [pickup, delivery] = bundle.stops;
    const arrived = applyInputs(bundle, [buildEventInput("arrived", pickup)], {
      occurredAt: addMinutes(WINDOW_END, 1),
    });
    const incident = {
      kind: "incident",
      type: "other",
      description: "Site closed",
      stop_id: delivery.id,
      stop_failure_reason: "closed",
    };
    const { transport } = applyInputs(arrived, [buildHandoverInput(pickup), incident], {
      occurredAt: addMinutes(WINDOW_END, 30),
    });
    expect(transport.figure_keys).toEqual(["late", "not_in_full", "incidents", "waiting"]);
  });
});
