/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_REPLACEMENTS: Record<string, string> = { ß: "ss", ł: "l", œ: "oe" };

/** Returns `text` in lowercase and without diacritics, for comparison. */
export function foldCaseAndDiacritics(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|[ßłœ]/g, (character) => LETTER_REPLACEMENTS[character] ?? "");
}
