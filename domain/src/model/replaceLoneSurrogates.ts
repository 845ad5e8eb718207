const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]?|[\uDC00-\uDFFF]/g;

/** Truncated text can end in half a surrogate pair, for which Firestore refuses the whole commit. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : "\uFFFD"));
}

/** A `JSON.parse` reviver that applies `replaceLoneSurrogates` to every string. */
export function reviveWellFormedText(_key: string, value: unknown): unknown {
  return typeof value === "string" ? replaceLoneSurrogates(value) : value;
}
