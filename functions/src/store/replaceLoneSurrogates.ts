/** A `JSON.parse` reviver. Truncated text can end in half a surrogate pair, for which Firestore refuses the whole commit. */
export function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === "string" ? value.replace(/\p{Surrogate}/gu, "\uFFFD") : value;
}
