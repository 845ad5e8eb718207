import type * as z from "zod";
import { normalizeStops } from "../transports/normalizeStops";
import { transportRequestSchema, type TransportRequest } from "../transports/transportRequest";
import { IMPORT_FIELDS, type ImportField } from "./columns";
import type { ImportErrorCode } from "./importErrors";
import type { ParsedRow, RowValues } from "./readRow";

const STOP_FIELDS = [
  "seq",
  "kind",
  "address",
  "company_name",
  "contact_phone",
  "instructions",
  "customer_reference",
  "lat",
  "lng",
  "window_from",
  "window_to",
  "time_zone",
  "stop_external_id",
] as const;

export interface OrderTarget {
  carrierId: string;
  /** The principal's time zone. */
  timeZone: string;
}

export interface OrderError {
  rowIndex: number;
  field: ImportField;
  code: ImportErrorCode;
}

interface StopRows {
  rowIndex: number;
  values: RowValues;
  lineRows: ParsedRow[];
}

function listConflictingFields(
  earlier: RowValues,
  later: RowValues,
  fields: readonly ImportField[],
): ImportField[] {
  return fields.filter(
    (field) =>
      earlier[field] !== undefined &&
      later[field] !== undefined &&
      String(earlier[field]).toLowerCase() !== String(later[field]).toLowerCase(),
  );
}

/** A stop number or id names the stop. Without one, a row continues the stop above unless a value differs. */
function findStop(stops: readonly StopRows[], values: RowValues): StopRows | undefined {
  const keyField = (["seq", "stop_external_id"] as const).find((field) => values[field] !== undefined);
  if (keyField) return stops.find((stop) => stop.values[keyField] === values[keyField]);
  return stops.slice(-1).find((stop) => listConflictingFields(stop.values, values, STOP_FIELDS).length === 0);
}

function groupStops(rows: readonly ParsedRow[], errors: OrderError[]): StopRows[] {
  const stops: StopRows[] = [];
  for (const row of rows) {
    const { rowIndex, values } = row;
    const stop = findStop(stops, values) ?? { rowIndex, values: {}, lineRows: [] };
    if (stop.rowIndex === rowIndex) stops.push(stop);
    const conflictingFields = [
      ...listConflictingFields(rows[0]?.values ?? {}, values, ["reference"]),
      ...listConflictingFields(stop.values, values, STOP_FIELDS),
    ];
    errors.push(
      ...conflictingFields.map((field) => ({ rowIndex, field, code: "conflicting_value" as const })),
    );
    stop.values = Object.fromEntries(
      STOP_FIELDS.map((field) => [field, stop.values[field] ?? values[field]]),
    );
    if (values.description !== undefined || values.ordered_qty !== undefined) stop.lineRows.push(row);
  }
  return stops;
}

function getErrorCode(issue: z.core.$ZodIssue, field: ImportField, value: unknown): ImportErrorCode {
  if (value === undefined) return "required";
  if (field === "ordered_qty") return "invalid_quantity";
  if (field === "time_zone") return "invalid_time_zone";
  if (issue.code === "too_big") return "too_long";
  return issue.code === "custom" ? "duplicate_value" : "invalid_value";
}

/** Finds the row and field behind the path of `issue`. */
function locateIssue(issue: z.core.$ZodIssue, firstRow: ParsedRow, stops: readonly StopRows[]): OrderError {
  const [, stopIndex, , lineIndex] = issue.path;
  const stop = stops[Number(stopIndex)];
  const line = stop?.lineRows[Number(lineIndex)];
  const { rowIndex, values } = line ?? stop ?? firstRow;
  const key = issue.path.at(-1);
  const fieldName = key === "external_id" && stop ? `${line ? "line" : "stop"}_external_id` : key;
  const field = IMPORT_FIELDS.find((candidate) => candidate === fieldName);
  if (field) return { rowIndex, field, code: getErrorCode(issue, field, values[field]) };
  const unnumberedStops = stops.filter((candidate) => candidate.values.seq === undefined);
  return unnumberedStops[0] && unnumberedStops.length < stops.length
    ? { rowIndex: unnumberedStops[0].rowIndex, field: "seq", code: "required" }
    : { rowIndex, field: "reference", code: "too_many_items" };
}

/** Builds the request of one transport from its rows. With any error there is no request. */
export function buildOrder(
  rows: readonly [ParsedRow, ...ParsedRow[]],
  externalId: string,
  target: OrderTarget,
): { request: TransportRequest | null; errors: OrderError[] } {
  const errors = rows.flatMap((row) => row.errors.map((error) => ({ ...error, rowIndex: row.rowIndex })));
  const stops = groupStops(rows, errors);
  const result = transportRequestSchema.safeParse({
    external_id: externalId || undefined,
    reference: rows.find((row) => row.values.reference)?.values.reference,
    carrier_id: target.carrierId,
    stops: stops.map(({ values: { stop_external_id, ...stopValues }, lineRows }) => ({
      ...stopValues,
      external_id: stop_external_id,
      lines: lineRows.map(({ values: { line_external_id, description, ordered_qty, unit } }) => ({
        external_id: line_external_id,
        description,
        ordered_qty,
        unit,
      })),
    })),
  });

  for (const issue of result.error?.issues ?? []) {
    const error = locateIssue(issue, rows[0], stops);
    // The id defaults to the reference, and a cell that could not be parsed is not also missing.
    const isDerived = error.field === "external_id" && rows[0].values.external_id === undefined;
    if (
      !isDerived &&
      !errors.some(({ rowIndex, field }) => rowIndex === error.rowIndex && field === error.field)
    )
      errors.push(error);
  }
  result.data?.stops.forEach((stop, index) => {
    // Time zone conversion is slow, so it only confirms what the text order suggests.
    if (
      (stop.window_from ?? "") <= (stop.window_to ?? "") ||
      normalizeStops([stop], target.timeZone).errors.length === 0
    )
      return;
    errors.push({ rowIndex: stops[index]?.rowIndex ?? 0, field: "window_to", code: "window_order" });
  });
  return { request: errors.length === 0 ? (result.data ?? null) : null, errors };
}
