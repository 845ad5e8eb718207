import type { Unit, StopKind } from "../model/stops";
import { findStopKind, findUnit, type ImportField, type SheetLayout } from "./columns";
import { ImportError, type ImportErrorCode } from "./importErrors";
import { parseDateTime, type DateOrder } from "./parseDateTime";
import { parseCoordinate, parseNumber, type DecimalSeparator } from "./parseNumber";
import { getCellText, type Cell } from "./sheet";

/** The user's answers for values that have two readings. */
export interface ImportOptions {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

interface TypedValues {
  seq: number;
  lat: number;
  lng: number;
  ordered_qty: number;
  kind: StopKind;
  unit: Unit;
}

export type RowValues = Partial<TypedValues & Record<Exclude<ImportField, keyof TypedValues>, string>>;

export interface ParsedRow {
  rowIndex: number;
  values: RowValues;
  errors: { field: ImportField; code: ImportErrorCode }[];
}

const EMPTY_MARKER_PATTERN = /^(|-|–|—|#?n\/a|null|nan)$/i;
const DAMAGED_VALUE_PATTERN = /^(\d([.,]\d+)?E\+\d+|#(REF!|VALUE!|NAME\?|DIV\/0!|NUM!)|#{3,})$/i;
/** Spreadsheets keep 15 digits of a number and replace the rest with zeros. */
const MIN_TRUNCATED_NUMBER = 1e15;
const ADDRESS_PARTS = ["postcode", "city"] as const;

function requireValue<Value>(value: Value | null | undefined, code: ImportErrorCode): Value {
  if (value === undefined || value === null) throw new ImportError(code);
  return value;
}

function parseText(cell: Cell): string {
  const text = getCellText(cell);
  if (DAMAGED_VALUE_PATTERN.test(text) || (typeof cell === "number" && cell >= MIN_TRUNCATED_NUMBER))
    throw new ImportError("damaged_value");
  return text;
}

/**
 * Moves a `windowTo` of 00:00 to the end of its day where the window starts on that day or at 00:00,
 * which is how a date-and-time column stores dates that have no time.
 */
function resolveMidnight(windowFrom: string | undefined, windowTo: string | undefined): string | undefined {
  if (!windowFrom || !windowTo?.endsWith("T00:00:00")) return windowTo;
  const day = windowTo.slice(0, 10);
  return windowFrom.startsWith(day) || windowFrom.endsWith("T00:00:00") ? `${day}T23:59:00` : windowTo;
}

export function readRow(
  cells: readonly Cell[],
  rowIndex: number,
  { fields }: SheetLayout,
  { dateOrder, decimalSeparator }: ImportOptions,
): ParsedRow {
  const errors: ParsedRow["errors"] = [];
  function readField<Value>(field: ImportField, parseCell: (cell: Cell) => Value): Value | undefined {
    const cell = cells[fields.indexOf(field)];
    if (cell === undefined || EMPTY_MARKER_PATTERN.test(String(cell).trim())) return undefined;
    try {
      return parseCell(cell);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      errors.push({ field, code: error.code });
      return undefined;
    }
  }
  const readText = (field: ImportField): string | undefined => readField(field, parseText);

  const day = readField("date", (cell) => parseDateTime(cell, dateOrder));
  const hasDayError = errors.length > 0;
  const readWindowBound = (
    field: ImportField,
    defaultDate: string | null | undefined,
    defaultTime: string,
  ): string | undefined =>
    readField(field, (cell) => {
      const { date, time } = parseDateTime(cell, dateOrder);
      if (date === null && (hasDayError || errors.length > 0)) return undefined;
      return `${requireValue(date ?? defaultDate, "invalid_date")}T${time ?? defaultTime}`;
    });
  const windowFrom = readWindowBound("window_from", day?.date, "00:00:00");
  const windowTo = readWindowBound("window_to", windowFrom?.slice(0, 10) ?? day?.date, "23:59:00");
  const isDayWindow = day?.date && !windowFrom && !windowTo;

  const locality = ADDRESS_PARTS.map(readText).filter(Boolean).join(" ");
  const values: RowValues = {
    reference: readText("reference"),
    external_id: readText("external_id"),
    stop_external_id: readText("stop_external_id"),
    line_external_id: readText("line_external_id"),
    seq: readField("seq", (cell) => parseNumber(cell, decimalSeparator)),
    kind: readField("kind", (cell) => requireValue(findStopKind(cell), "invalid_kind")),
    address: [readText("address"), locality, readText("country")].filter(Boolean).join(", ") || undefined,
    company_name: readText("company_name"),
    contact_phone: readText("contact_phone"),
    instructions: readText("instructions"),
    customer_reference: readText("customer_reference"),
    lat: readField("lat", parseCoordinate),
    lng: readField("lng", parseCoordinate),
    window_from: isDayWindow ? `${day.date}T${day.time ?? "00:00:00"}` : windowFrom,
    window_to: isDayWindow ? `${day.date}T${day.time ?? "23:59:00"}` : resolveMidnight(windowFrom, windowTo),
    time_zone: readText("time_zone"),
    description: readText("description"),
    ordered_qty: readField("ordered_qty", (cell) => parseNumber(cell, decimalSeparator)),
    unit: readField("unit", (cell) => requireValue(findUnit(cell), "invalid_unit")),
  };
  return { rowIndex, values, errors };
}
