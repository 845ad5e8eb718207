import type { QuantityChange } from "../model/reports";
import type { Line, Stop } from "../model/stops";
import type { TransportState } from "../model/transports";

function toThousandths(quantity: number): number {
  return Math.round(quantity * 1000);
}

/** Returns `actualQuantity - orderedQuantity`, exact to three decimals. */
export function subtractQuantities(actualQuantity: number, orderedQuantity: number): number {
  return (toThousandths(actualQuantity) - toThousandths(orderedQuantity)) / 1000;
}

/** Returns the sum of `quantities`, exact to three decimals. */
export function sumQuantities(quantities: readonly number[]): number {
  return quantities.reduce((total, quantity) => total + toThousandths(quantity), 0) / 1000;
}

/** Parses a typed quantity, where a comma or a point is the decimal separator. Returns null when malformed. */
export function parseTypedQuantity(text: string): number | null {
  const normalizedText = text.trim().replace(",", ".");
  return /^(\d+\.?\d{0,3}|\.\d{1,3})$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Returns null when `orderedQuantity` is 0. */
export function getDeviationPercent(orderedQuantity: number, actualQuantity: number): number | null {
  return orderedQuantity === 0
    ? null
    : (subtractQuantities(actualQuantity, orderedQuantity) * 100) / orderedQuantity;
}

export function getFinalQuantity(line: Line): number {
  return line.actual_qty ?? line.ordered_qty;
}

/** Returns what changed hands at `stop`: 0 when it failed, and null while nobody has confirmed or corrected `line`. */
export function getReportedQuantity(line: Line, stop: Stop): number | null {
  if (stop.status === "failed") return 0;
  return stop.status === "done" || stop.handover_at !== null ? getFinalQuantity(line) : line.actual_qty;
}

export function getQuantityDifference(line: Line): number {
  return subtractQuantities(getFinalQuantity(line), line.ordered_qty);
}

export function getStopLines(lines: readonly Line[], stopId: string): Line[] {
  return lines.filter((line) => line.stop_id === stopId).sort((left, right) => left.seq - right.seq);
}

export function countDeviations(
  stopLines: readonly Line[],
): Pick<Stop, "deviation_count" | "shortage_count"> {
  const differences = stopLines.map(getQuantityDifference);
  return {
    deviation_count: differences.filter((difference) => difference !== 0).length,
    shortage_count: differences.filter((difference) => difference < 0).length,
  };
}

export function getGoodsKey(line: Pick<Line, "description" | "unit">): string {
  return `${line.unit}:${line.description.trim().toLowerCase()}`;
}

export interface CarriedShortage {
  /** Corrections to prefill at the delivery stop. */
  changes: QuantityChange[];
  /** Delivery lines that a pickup shortage may affect; the signer's flow must ask for their quantities. */
  uncertainLineIds: string[];
}

/** Carries pickup shortages to the uncorrected lines of the delivery stop `stopId`. Needs all lines in `state`. */
export function getCarriedShortage(state: TransportState, stopId: string): CarriedShortage {
  const shortage: CarriedShortage = { changes: [], uncertainLineIds: [] };
  const pickupStops = new Map(
    state.stops.filter((stop) => stop.kind === "pickup").map((stop) => [stop.id, stop]),
  );
  if (pickupStops.has(stopId)) return shortage;

  const getLoadedQuantity = (line: Line): number =>
    pickupStops.get(line.stop_id)?.status === "failed" ? 0 : getFinalQuantity(line);
  const isShort = (line: Line): boolean => subtractQuantities(getLoadedQuantity(line), line.ordered_qty) < 0;

  const linesByGoods = new Map<string, { pickups: Line[]; deliveries: Line[] }>();
  for (const line of state.lines) {
    const group = linesByGoods.get(getGoodsKey(line)) ?? { pickups: [], deliveries: [] };
    (pickupStops.has(line.stop_id) ? group.pickups : group.deliveries).push(line);
    linesByGoods.set(getGoodsKey(line), group);
  }
  const hasUnmatchedShortage = [...linesByGoods.values()].some(
    ({ pickups, deliveries }) => deliveries.length === 0 && pickups.some(isShort),
  );

  for (const line of getStopLines(state.lines, stopId)) {
    const group = linesByGoods.get(getGoodsKey(line));
    if (!group || line.actual_qty !== null) continue;
    const [pickupLine] = group.pickups;
    if (!(pickupLine ? group.pickups.some(isShort) : hasUnmatchedShortage)) continue;
    if (!pickupLine || group.pickups.length > 1 || group.deliveries.length > 1) {
      shortage.uncertainLineIds.push(line.id);
    } else if (subtractQuantities(getLoadedQuantity(pickupLine), line.ordered_qty) < 0) {
      const actual_qty = getLoadedQuantity(pickupLine);
      shortage.changes.push({ line_id: line.id, ordered_qty: line.ordered_qty, actual_qty, reason: "short" });
    }
  }
  return shortage;
}
