import { ImportError } from "./importErrors";
import { getCellText, type Cell } from "./sheet";

export const DECIMAL_SEPARATORS = ["point", "comma"] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  point: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, '’]\d{3})+)(?:\.(\d+))?$/,
  comma: /^([+-]?)(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:,(\d+))?$/,
};

function readNumber(text: string, separator: DecimalSeparator): number | undefined {
  const [, sign, whole, fraction] = NUMBER_PATTERNS[separator].exec(text.replace("−", "-")) ?? [];
  return whole || fraction ? Number(`${sign}${whole?.replace(/\D/g, "")}.${fraction ?? 0}`) : undefined;
}

/** Returns the only separator that fits all numbers among `cells`. */
export function inferDecimalSeparator(cells: readonly Cell[]): DecimalSeparator | undefined {
  const texts = cells.flatMap((cell) => (typeof cell === "string" ? getCellText(cell) : []));
  const numberTexts = texts.filter((text) =>
    DECIMAL_SEPARATORS.some((separator) => readNumber(text, separator) !== undefined),
  );
  const separators = DECIMAL_SEPARATORS.filter((separator) =>
    numberTexts.every((text) => readNumber(text, separator) !== undefined),
  );
  return separators.length === 1 ? separators[0] : undefined;
}

/** `separator` only decides a value that has two readings, such as 1.250. */
export function parseNumber(cell: Cell, separator: DecimalSeparator | undefined): number {
  // Formulas leave floating-point error, such as 0.30000000000000004.
  if (typeof cell === "number") return Number(cell.toPrecision(14));
  const text = getCellText(cell);
  if (/^\d([.,]\d+)?e[+-]?\d{1,2}$/i.test(text)) return Number(text.replace(",", "."));
  const readings = { point: readNumber(text, "point"), comma: readNumber(text, "comma") };
  const value = readings.point ?? readings.comma;
  if (value === undefined) throw new ImportError("invalid_number");
  if (readings.comma === undefined || readings.comma === value) return value;
  if (!separator) throw new ImportError("ambiguous_number");
  return separator === "point" ? value : readings.comma;
}

/** A coordinate is below 1,000, so its separator is always the decimal one. */
export function parseCoordinate(cell: Cell): number {
  return parseNumber(cell, String(cell).includes(",") ? "comma" : "point");
}
