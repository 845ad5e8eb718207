import { LIMITS } from "@tallyway/domain/limits";
import type { QuantityChange } from "@tallyway/domain/model/reports";
import type { DeviationReason, Line } from "@tallyway/domain/model/stops";
import {
  getFinalQuantity,
  parseTypedQuantity,
  subtractQuantities,
  type CarriedShortage,
} from "@tallyway/domain/reports/quantities";

export interface QuantityEntry {
  text: string;
  reason: DeviationReason | null;
}

/** Typed quantities by line id. A line without an entry keeps its stored quantity. */
export type QuantityEntries = Record<string, QuantityEntry>;

export type QuantityError = "invalid_quantity" | "reason_required" | "reason_mismatch";
export type QuantityErrors = Record<string, QuantityError>;

interface ParsedQuantityEntries {
  /** Only the lines whose quantity or reason differs from the stored one. */
  qty_changes: QuantityChange[];
  errors: QuantityErrors;
  isValid: boolean;
}

/** Prefills the carried corrections, and leaves the uncertain lines empty so that they must be counted. */
export function createQuantityEntries({ changes, uncertainLineIds }: CarriedShortage): QuantityEntries {
  const entries: QuantityEntries = {};
  for (const { line_id, actual_qty, reason } of changes)
    entries[line_id] = { text: String(actual_qty), reason };
  for (const lineId of uncertainLineIds) entries[lineId] = { text: "", reason: null };
  return entries;
}

/** Returns null unless `text` is a quantity within the limits. */
export function parseQuantityText(text: string): number | null {
  const quantity = parseTypedQuantity(text);
  return quantity !== null && quantity <= LIMITS.maxQuantity ? quantity : null;
}

function parseQuantityEntry(line: Line, entry: QuantityEntry): QuantityChange | QuantityError {
  const actualQuantity = parseQuantityText(entry.text);
  if (actualQuantity === null) return "invalid_quantity";
  const difference = subtractQuantities(actualQuantity, line.ordered_qty);
  const reason = difference === 0 ? null : entry.reason;
  if (difference !== 0 && reason === null) return "reason_required";
  if (reason === (difference > 0 ? "short" : "over")) return "reason_mismatch";
  return { line_id: line.id, ordered_qty: line.ordered_qty, actual_qty: actualQuantity, reason };
}

export function parseQuantityEntries(
  lines: readonly Line[],
  entries: QuantityEntries,
): ParsedQuantityEntries {
  const changes: QuantityChange[] = [];
  const errors: QuantityErrors = {};
  for (const line of lines) {
    const entry = entries[line.id];
    if (!entry) continue;
    const result = parseQuantityEntry(line, entry);
    if (typeof result === "string") errors[line.id] = result;
    else if (result.actual_qty !== getFinalQuantity(line) || result.reason !== line.deviation_reason)
      changes.push(result);
  }
  return { qty_changes: changes, errors, isValid: Object.keys(errors).length === 0 };
}
