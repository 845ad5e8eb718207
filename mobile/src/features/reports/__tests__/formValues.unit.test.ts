import { getCarriedShortage } from "@tallyway/domain/reports/quantities";
import { describe, expect, it } from "vitest";
import {
  addMinutes,
  applyInputs,
  buildBundle,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  NOW,
} from "../../../../../tests/support/domainFixtures";
import { suggestEventStopId } from "../eventFormValues";
import { buildIncidentInput, createIncidentFormValues, getDelayedArrival } from "../incidentFormValues";
import { createQuantityEntries, parseQuantityEntries } from "../quantityEntries";

const windowStart = addMinutes(NOW, 240);
const stops = [buildStopRequest("pickup"), buildStopRequest("delivery", { window_from: windowStart })];
const accepted = applyInputs(buildBundle({ stops }), [buildEventInput("accepted")]);
const [pickup, delivery] = accepted.stops;
const [line, deliveryLine] = accepted.lines;
const shortage = { line_id: line.id, ordered_qty: 10, actual_qty: 8, reason: "short" };
const pickedUp = applyInputs(accepted, [buildHandoverInput(pickup, { qty_changes: [shortage] })]);

describe("parseQuantityEntries", () => {
  it.each([
    ["", "short", "invalid_quantity"],
    ["-1", "short", "invalid_quantity"],
    ["8.1234", "short", "invalid_quantity"],
    ["1000000000", "over", "invalid_quantity"],
    ["8", null, "reason_required"],
    ["8", "over", "reason_mismatch"],
    ["12", "short", "reason_mismatch"],
  ] as const)("refuses %j with reason %s as %s", (text, reason, error) => {
    expect(parseQuantityEntries([line], { [line.id]: { text, reason } })).toEqual({
      qty_changes: [],
      errors: { [line.id]: error },
      isValid: false,
    });
  });

  it("accepts a decimal comma and skips unchanged lines", () => {
    const entries = {
      [line.id]: { text: "8,5", reason: "damaged" },
      [deliveryLine.id]: { text: "10.0", reason: "short" },
    } as const;
    expect(parseQuantityEntries(accepted.lines, entries).qty_changes).toEqual([
      { ...shortage, actual_qty: 8.5, reason: "damaged" },
    ]);
  });

  it("corrects a line back to the ordered quantity without a reason", () => {
    const { qty_changes } = parseQuantityEntries(pickedUp.lines, {
      [line.id]: { text: "10", reason: "short" },
    });
    expect(qty_changes).toEqual([{ ...shortage, actual_qty: 10, reason: null }]);
  });

  it("turns a carried pickup shortage into a correction of the delivery line", () => {
    const entries = createQuantityEntries(getCarriedShortage(pickedUp, delivery.id));
    expect(parseQuantityEntries([deliveryLine], entries).qty_changes).toEqual([
      { ...shortage, line_id: deliveryLine.id },
    ]);
  });
});

describe("suggestEventStopId", () => {
  it("moves a delivery to a delivery stop", () => {
    expect(suggestEventStopId(accepted.stops, "delivery", pickup.id)).toBe(delivery.id);
  });

  it("moves a departure to the stop that was just finished", () => {
    expect(suggestEventStopId(pickedUp.stops, "departed", delivery.id)).toBe(pickup.id);
  });

  it("returns null for a pickup when every pickup stop is finished", () => {
    expect(suggestEventStopId(pickedUp.stops, "pickup", delivery.id)).toBeNull();
  });
});

describe("getDelayedArrival", () => {
  it("counts from now, or from a later window start", () => {
    expect(getDelayedArrival(accepted, pickup.id, 30, NOW)).toBe(addMinutes(NOW, 30));
    expect(getDelayedArrival(accepted, delivery.id, 30, NOW)).toBe(addMinutes(windowStart, 30));
  });

  it("counts from the delay already reported for the stop", () => {
    const new_eta = addMinutes(NOW, 300);
    const delayed = applyInputs(pickedUp, [
      { kind: "incident", type: "delay", description: "Traffic jam", new_eta },
    ]);
    expect(getDelayedArrival(delayed, delivery.id, 60, NOW)).toBe(addMinutes(new_eta, 60));
  });
});

describe("buildIncidentInput", () => {
  const values = {
    ...createIncidentFormValues(accepted, { transportId: accepted.transport.id, failsStop: "true" }),
    lineIds: [line.id, deliveryLine.id],
    stopFailureReason: "closed" as const,
  };

  it("keeps only the lines of the chosen stop", () => {
    expect(buildIncidentInput(accepted, values)).toMatchObject({
      stop_id: pickup.id,
      line_ids: [line.id],
      stop_failure_reason: "closed",
    });
  });

  it("moves a delay from a finished stop to the next unreached one", () => {
    expect(buildIncidentInput(pickedUp, { ...values, type: "delay" })?.stop_id).toBe(delivery.id);
  });

  it("does not fail a stop through a hidden field", () => {
    expect(buildIncidentInput(accepted, { ...values, type: "delay" })?.stop_failure_reason).toBeNull();
    expect(buildIncidentInput(pickedUp, values)?.stop_failure_reason).toBeNull();
  });
});
