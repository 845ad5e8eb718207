/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: "ss", ł: "l", œ: "oe" };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|[ßłœ]/g, (character) => LETTER_REPLACEMENTS[character] ?? "");
}

/** True when `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
