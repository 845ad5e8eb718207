/** Bounds the index entries of one transport; each composite index holds one entry per key. */
const MAX_SEARCH_KEY_COUNT = 1500;

export function normalizeReference(reference: string): string {
  return reference.trim().normalize("NFC").toLowerCase();
}

/** Returns the normalized `references` and their prefixes, shortest first, for an `array-contains` search. */
export function buildSearchKeys(references: readonly string[]): string[] {
  const wholeKeys = references.map(normalizeReference);
  const prefixes = wholeKeys.flatMap((key) => {
    const characters = [...key];
    return characters.map((_, index) =>
      characters
        .slice(0, index + 1)
        .join("")
        .trimEnd(),
    );
  });
  prefixes.sort((left, right) => left.length - right.length);
  return [...new Set([...wholeKeys, ...prefixes])].slice(0, MAX_SEARCH_KEY_COUNT);
}
