import { LIMITS } from "../limits";

/** Technical descriptions, for the API. The app translates the codes. */
export const IMPORT_ERROR_MESSAGES = {
  too_many_rows: `A file has at most ${LIMITS.maxImportRows} rows below its header`,
  no_rows: "The file has no rows below a header",
  unclosed_quote: "A quotation mark is not closed",
  required: "A value is required",
  too_long: "The value is too long or too large",
  invalid_value: "The value is not allowed here",
  invalid_number: "Expected a number",
  invalid_quantity: "Expected a quantity of 0 or more with at most 3 decimals",
  invalid_date: "Expected a date such as 2027-01-31 08:00",
  invalid_kind: "Expected pickup or delivery",
  invalid_unit: "Expected pcs, pallets, kg or m3",
  invalid_time_zone: "Expected an IANA time zone such as Europe/Berlin",
  ambiguous_date: "Day and month are ambiguous; set date_order to dmy or mdy",
  ambiguous_number: "The separator is ambiguous; set decimal_separator to point or comma",
  damaged_value:
    "The spreadsheet replaced the value with scientific notation or an error; format the column as text",
  conflicting_value: "The value differs from an earlier row of the same transport or stop",
  duplicate_value: "Another stop or line of the transport has the same value",
  shared_reference:
    "Rows with this reference have different order ids; name the column external_id for separate transports or customer_reference for one",
  window_order: "The window ends before it starts",
  extra_cells: "The row has more cells than the header; quote values that contain the delimiter",
  too_many_items: `A transport has at most ${LIMITS.maxStopsPerTransport} stops, ${LIMITS.maxLinesPerStop} lines a stop and ${LIMITS.maxLinesPerTransport} lines`,
};
export type ImportErrorCode = keyof typeof IMPORT_ERROR_MESSAGES;

export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly row?: number,
  ) {
    super(IMPORT_ERROR_MESSAGES[code]);
  }
}

export interface RowError {
  /** One-based, as the spreadsheet shows it. */
  row: number;
  /** The column's header, or the field name when the file lacks the column. */
  column: string;
  value: string;
  code: ImportErrorCode;
}
