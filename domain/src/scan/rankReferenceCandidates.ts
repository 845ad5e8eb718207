import { LIMITS } from "../limits";
import { normalizeReference } from "../transports/searchKeys";
import { findLabelKind, isReferenceHeader, type LabelKind } from "./referenceLabels";

/** In rank order. */
const CANDIDATE_SOURCES = ["open_transport", "barcode", "labelled", "unlabelled"] as const;

export interface ReferenceCandidate {
  reference: string;
  source: (typeof CANDIDATE_SOURCES)[number];
}

/** What recognition found on one or more pages. */
export interface PageContent {
  text: string;
  barcodes: readonly string[];
}

type ScoredCandidate = ReferenceCandidate & { score: number };

const MAX_CANDIDATE_COUNT = 4;
/** Recognition can split one reference into this many words, as in "TR - 104 22". */
const MAX_WORDS_PER_REFERENCE = 5;
const LABEL_SCORES: Record<Exclude<LabelKind, "excluded">, number> = {
  primary: 30,
  secondary: 20,
  generic: 10,
};

const TOKEN_PATTERN = /[$€£+]?[A-Za-z0-9]+(?:(?:[-/_@]|[.,:](?=\d))[A-Za-z0-9]+)*/g;
const REFERENCE_PATTERN = /^[A-Za-z0-9][\w./-]*$/;
const DATE_PATTERN = /^(?:\d{1,2}([./-])(?:\d{1,2}|[a-z]{3})\1\d{2,4}|\d{4}([./-])\d{2}\2\d{2})$/i;
const DECIMAL_OR_PHONE_PATTERN = /^(?:\d+\.\d{1,2}|\d{3}[.-]\d{3}[.-]\d{4})$/;
const UNIT_PATTERN = /^\s*(?:kg|lbs?|m3|km|pcs|pallets?|eur|usd|€|%)(?![a-z])/i;
/** Without a label a token must look like an id: a letter prefix, or more digits than a postcode has. */
const UNLABELLED_PATTERN = /^[A-Z]{1,5}[-/]?\d{3}|\d{6}/;

const CONFUSABLE_CHARACTERS: Record<string, string> = { o: "0", i: "1", l: "1", z: "2", s: "5", b: "8" };

/** Removes separators and merges the characters that text recognition confuses. */
function getFuzzyKey(text: string): string {
  return normalizeReference(text)
    .replace(/[\s\-–—_/.,:;#|()]/g, "")
    .replace(/[oilzsb]/g, (character) => CONFUSABLE_CHARACTERS[character] ?? character);
}

/** Matches whole words only, so that TR-1 is not found in TR-10. */
function findOpenReferences(text: string, openReferences: readonly string[]): ScoredCandidate[] {
  const fuzzyKeys = new Set<string>();
  for (const line of text.split("\n")) {
    const words = line.split(/[\s:#=&]+/).map(getFuzzyKey);
    for (let start = 0; start < words.length; start++) {
      for (let wordCount = 1; wordCount <= MAX_WORDS_PER_REFERENCE; wordCount++) {
        fuzzyKeys.add(words.slice(start, start + wordCount).join(""));
      }
    }
  }
  fuzzyKeys.delete("");
  const normalizedText = normalizeReference(text);
  return openReferences
    .filter((reference) => fuzzyKeys.has(getFuzzyKey(reference)))
    .map((reference) => ({
      reference,
      source: "open_transport",
      score: normalizedText.includes(normalizeReference(reference)) ? reference.length : 0,
    }));
}

function isReferenceToken(token: string, followingText: string): boolean {
  return (
    token.length >= 3 &&
    /\d/.test(token) &&
    REFERENCE_PATTERN.test(token) &&
    !DATE_PATTERN.test(token) &&
    !DECIMAL_OR_PHONE_PATTERN.test(token) &&
    !UNIT_PATTERN.test(followingText)
  );
}

function findLineCandidates(line: string, previousLine: string): ScoredCandidate[] {
  return [...line.matchAll(TOKEN_PATTERN)].flatMap(({ 0: reference, index }): ScoredCandidate[] => {
    if (!isReferenceToken(reference, line.slice(index + reference.length))) return [];
    const labelKind =
      findLabelKind(index === 0 ? previousLine : line.slice(0, index)) ??
      (isReferenceHeader(previousLine) ? "generic" : null);
    if (labelKind === "excluded") return [];
    if (labelKind) return [{ reference, source: "labelled", score: LABEL_SCORES[labelKind] }];
    return UNLABELLED_PATTERN.test(reference) ? [{ reference, source: "unlabelled", score: 0 }] : [];
  });
}

function findTextCandidates(text: string): ScoredCandidate[] {
  const lines = text
    // Separates a label from a value that follows it without a space, as in "Nr.4711".
    .replace(/([A-Za-z]:|\b(?:no|nr|ref)\.)(?=\d)/gi, "$1 ")
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
  const candidates = lines.flatMap((line, index) => findLineCandidates(line, lines[index - 1] ?? ""));
  // A document repeats its own reference, so the occurrence count breaks ties between equal labels.
  const occurrenceCounts = new Map<string, number>();
  for (const { reference } of candidates)
    occurrenceCounts.set(reference, (occurrenceCounts.get(reference) ?? 0) + 1);
  return candidates.map((candidate) => ({
    ...candidate,
    score: candidate.score + Math.min(9, occurrenceCounts.get(candidate.reference) ?? 0),
  }));
}

/** A barcode that holds a URL or a multi-field record is searched like text, but is not itself a reference. */
function isReferenceBarcode(barcode: string): boolean {
  return /^[ -~]+$/.test(barcode) && !barcode.includes("://");
}

/** Returns the most likely references of a document, best first. The user, never the caller, picks one. */
export function rankReferenceCandidates(
  { text, barcodes }: PageContent,
  openReferences: readonly string[],
): ReferenceCandidate[] {
  const searchableText = [text, ...barcodes].join("\n");
  const candidates: ScoredCandidate[] = [
    ...findOpenReferences(searchableText, openReferences),
    ...barcodes
      .map((barcode) => barcode.trim())
      .filter(isReferenceBarcode)
      .map((reference) => ({ reference, source: "barcode" as const, score: 0 })),
    ...findTextCandidates(searchableText),
  ];
  candidates.sort(
    (left, right) =>
      CANDIDATE_SOURCES.indexOf(left.source) - CANDIDATE_SOURCES.indexOf(right.source) ||
      right.score - left.score,
  );
  const uniqueCandidates = new Map<string, ReferenceCandidate>();
  for (const { reference, source } of candidates) {
    const key = normalizeReference(reference);
    if (reference.length <= LIMITS.maxReferenceLength && !uniqueCandidates.has(key)) {
      uniqueCandidates.set(key, { reference, source });
    }
  }
  return [...uniqueCandidates.values()].slice(0, MAX_CANDIDATE_COUNT);
}
