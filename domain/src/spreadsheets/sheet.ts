/** A workbook's date cell arrives as ISO text without an offset. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  /** Index 0 is row 1. Empty rows are kept, so that errors can name the row that the user sees. */
  rows: Cell[][];
}

/** Removes the wrappers with which spreadsheet users keep leading zeros: `="007"` and `'007`. */
export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? "")
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^="(.*)"$/, "$1")
    .replace(/^'(?=[\d+=@-])/, "")
    .normalize("NFC");
}

/** Returns a comparison key for a header or keyword, without case, accents, spaces or punctuation. */
export function foldText(cell: Cell | undefined): string {
  return getCellText(cell)
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

/** Maps each key of `aliasesByValue`, and each of its `|`-separated aliases, to that key. */
export function createKeywordLookup<Value extends string>(
  values: readonly Value[],
  aliasesByValue: Record<Value, string>,
): (cell: Cell | undefined) => Value | undefined {
  const valuesByKeyword = new Map(
    values.flatMap((value) =>
      [value, ...aliasesByValue[value].split("|")].map((alias) => [foldText(alias), value]),
    ),
  );
  return (cell) => valuesByKeyword.get(foldText(cell));
}

export function isEmptyRow(row: readonly Cell[]): boolean {
  return row.every((cell) => getCellText(cell) === "");
}

/** Returns the spreadsheet letters of a zero-based `columnIndex`. */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex < 26 ? "" : getColumnLetters(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
