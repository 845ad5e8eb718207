import { LIMITS } from "@tallyway/domain/limits";
import { joinText, SegmentError, type Segment } from "./segments";

// Dangerous goods, temperatures and equipment have no field of their own. Each becomes one line, a note, of a
// stop's `instructions`.

const SYMBOL_BY_TEMPERATURE_UNIT = new Map([
  ["CEL", "°C"],
  ["CE", "°C"],
  ["FAH", "°F"],
  ["FA", "°F"],
]);

/** Returns an empty string for an empty `value`. */
export function addLabel(label: string, value: string): string {
  return value && `${label} ${value}`;
}

export function buildNote(title: string, details: readonly string[]): string {
  return joinText([title, joinText(details, ", ")], ": ");
}

export function isTemperatureUnit(unitCode: string): boolean {
  return SYMBOL_BY_TEMPERATURE_UNIT.has(unitCode);
}

export function formatTemperature(value: string, unitCode: string): string {
  return value && joinText([value, SYMBOL_BY_TEMPERATURE_UNIT.get(unitCode) ?? unitCode], " ");
}

/** Returns one line per distinct note. Refuses `segment` when they do not fit, so that none is cut off. */
export function joinNotes(segment: Segment, notes: readonly string[]): string {
  const text = joinText([...new Set(notes)], "\n");
  if (text.length <= LIMITS.maxNoteLength) return text;
  throw new SegmentError(
    segment,
    `A stop's notes, dangerous goods and equipment have at most ${LIMITS.maxNoteLength} characters; found ${text.length}`,
  );
}
