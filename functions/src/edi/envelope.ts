import anyAscii from "any-ascii";

export const MAX_CONTROL_NUMBER = 999_999_999;

/** Identifies one outgoing interchange. */
export interface Envelope {
  senderId: string;
  receiverId: string;
  /** The receiver's code for the carrier, such as a SCAC. */
  carrierCode: string | null;
  controlNumber: number;
  createdAt: string;
}

/** Returns the UTC date as CCYYMMDD and the time as HHMM. */
export function splitTimestamp(timestamp: string): { date: string; time: string } {
  const digits = timestamp.replace(/\D/g, "");
  return { date: digits.slice(0, 8), time: digits.slice(8, 12) };
}

/** Transliterates `text` to printable ASCII, whose bytes are the same in every character set that we declare. */
export function convertToPrintableAscii(text: string): string {
  return anyAscii(text)
    .replace(/[^!-~]+/g, " ")
    .trim();
}

export function splitText(text: string, maxLength: number): string[] {
  return text.match(new RegExp(`.{1,${maxLength}}`, "g")) ?? [];
}

/** Both syntaxes forbid trailing separators. */
export function joinValues(values: readonly string[], separator: string): string {
  return values.slice(0, values.findLastIndex((value) => value !== "") + 1).join(separator);
}
