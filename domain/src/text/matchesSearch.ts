import { foldCaseAndDiacritics } from "./foldCaseAndDiacritics";

/** True when `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  const normalizedText = foldCaseAndDiacritics(text);
  return foldCaseAndDiacritics(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
