import type { Unit } from "@tallyway/domain/model/stops";
import type { LineRequest } from "@tallyway/domain/transports/transportRequest";
import { mapCode, SegmentError, type Segment } from "./segments";

export const KILOGRAMS_PER_POUND = 0.45359237;
export const CUBIC_METERS_PER_CUBIC_FOOT = 0.028316846592;

/** The measures of one goods item. Zero means absent. */
export interface Measures {
  count: number;
  countUnit: Extract<Unit, "pcs" | "pallets">;
  kilograms: number;
  cubicMeters: number;
}

/** Neither syntax has thousands separators. An absent value is 0. */
export function parseNumber(segment: Segment | undefined, text: string): number {
  if (!segment || text === "") return 0;
  if (text.length <= 20 && /^(\d+\.?\d*|\.\d+)$/.test(text)) return Number(text);
  throw new SegmentError(
    segment,
    `Expected an unsigned number without thousands separators, found "${text.slice(0, 20)}"`,
  );
}

/** Multiplies the number in `text` by the factor of `unitCode`, and rounds to three decimals. */
export function convertMeasure(
  segment: Segment | undefined,
  text: string,
  unitCode: string,
  factors: Record<string, number>,
): number {
  const value = parseNumber(segment, text);
  return segment && value > 0 ? Number((value * mapCode(segment, "unit", unitCode, factors)).toFixed(3)) : 0;
}

/** A line has one quantity: the count, which a driver can check, else the weight, else the volume. */
export function buildLine(
  description: string,
  { count, countUnit, kilograms, cubicMeters }: Measures,
): LineRequest | null {
  if (count > 0) {
    const weight = kilograms > 0 ? ` (${kilograms} kg)` : "";
    return { description: description + weight, ordered_qty: count, unit: countUnit };
  }
  if (kilograms > 0) return { description, ordered_qty: kilograms, unit: "kg" };
  return cubicMeters > 0 ? { description, ordered_qty: cubicMeters, unit: "m3" } : null;
}
