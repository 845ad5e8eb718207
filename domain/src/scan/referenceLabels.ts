import { foldCaseAndDiacritics } from "../text/foldCaseAndDiacritics";

// The patterns match lowercase text without diacritics, which text recognition often drops.

/** Labels that name the transport itself. */
const PRIMARY_LABELS = [
  "order|ord|load|shipment|transport|consignment|booking|trip|job|waybill|cmr|bol|b/l|lading|confirmation|pro",
  "\\w*auftrags?|sendungs?|ladungs?|tour|frachtbrief",
  "opdracht|zending|rit|vrachtbrief",
  "commande|ordre|expedition|voiture",
  "pedido|orden|envio|ordine|spedizione",
  "zleceni[ae]|zamowieni[ae]|comanda",
];

/** Labels that can also name another party's document. */
const SECONDARY_LABELS = [
  "ref|referen\\w+|riferimento|p\\.?o|tracking|delivery note|document",
  "lieferschein|beleg|albaran|ddt|aviz",
];

/** Labels of numbers that are never a transport reference. */
const EXCLUDED_LABELS = [
  "tel|telefon|(?:tele)?phone|mobile?|cell|fax|zip|plz|postcode|box|suite",
  "vat|ust|btw|tva|nip|iban|bic|hrb|mc|(?:us)?dot|weight|gewicht|miles|page|seite|date|datum",
];

const NUMBER_WORD = "(?:number|nummer|numero|num|no|nr|n|id|idnr)";
const SEPARATOR = "[\\s.:;#°º-]*";

function createLabelPattern(labels: readonly string[]): RegExp {
  return new RegExp(`\\b(?:${labels.join("|")})${SEPARATOR}(?:${NUMBER_WORD}${SEPARATOR})?$`);
}

const LABEL_PATTERNS = [
  ["excluded", createLabelPattern(EXCLUDED_LABELS)],
  ["secondary", createLabelPattern([...SECONDARY_LABELS, "(?:purchase|customer) order"])],
  ["primary", createLabelPattern(PRIMARY_LABELS)],
  ["generic", new RegExp(`(?:#|nummer|\\b${NUMBER_WORD})${SEPARATOR}$`)],
] as const;

const COLUMN_HEADER_PATTERN = new RegExp(`\\b(?:${PRIMARY_LABELS.join("|")})[\\s.-]*(?:#|${NUMBER_WORD}\\b)`);

/** Longer than any label. It bounds the work per token. */
const MAX_LABEL_LENGTH = 48;

export type LabelKind = (typeof LABEL_PATTERNS)[number][0];

/** Classifies the label at the end of `precedingText`. */
export function findLabelKind(precedingText: string): LabelKind | null {
  const text = foldCaseAndDiacritics(precedingText.slice(-MAX_LABEL_LENGTH));
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

/** True for a table header with a reference column, whose value is somewhere in the next line. */
export function isReferenceHeader(line: string): boolean {
  return !/\d/.test(line) && COLUMN_HEADER_PATTERN.test(foldCaseAndDiacritics(line));
}
