import { LIMITS } from "../limits";
import type { TransportRequest } from "../transports/transportRequest";
import { buildOrder, type OrderError, type OrderTarget } from "./buildOrder";
import type { ImportField, SheetLayout } from "./columns";
import { ImportError, type RowError } from "./importErrors";
import { inferDateOrder } from "./parseDateTime";
import { inferDecimalSeparator } from "./parseNumber";
import { readRow, type ImportOptions, type ParsedRow } from "./readRow";
import { foldText, getCellText, getColumnLetters, isEmptyRow, type Cell, type Sheet } from "./sheet";

export interface ImportedOrder {
  externalId: string;
  /** One-based number of the order's first row. */
  row: number;
  /** Null when any row of the order has an error, so that no transport is imported in part. */
  request: TransportRequest | null;
  errors: RowError[];
}

export interface SheetImport {
  orders: ImportedOrder[];
  /** Headers of the columns that hold values but map to no field. */
  ignoredColumns: string[];
}

type OrderRows = [ParsedRow, ...ParsedRow[]];

function getExternalId({ values }: ParsedRow): string {
  return values.external_id ?? values.reference ?? "";
}

/** A column such as "Order no" can hold the customers' orders on one load, which must not split that load. */
function flagSharedReferences(rows: readonly ParsedRow[]): void {
  const idsByReference = new Map<string, Set<string>>();
  const getReferenceKey = ({ values }: ParsedRow): string => values.reference?.toLowerCase() ?? "";
  for (const row of rows.filter(getReferenceKey)) {
    const ids = idsByReference.get(getReferenceKey(row)) ?? new Set();
    idsByReference.set(getReferenceKey(row), ids.add(getExternalId(row).toLowerCase()));
  }
  for (const row of rows) {
    if ((idsByReference.get(getReferenceKey(row))?.size ?? 0) > 1)
      row.errors.push({ field: "external_id", code: "shared_reference" });
  }
}

function groupOrders(rows: readonly ParsedRow[]): OrderRows[] {
  const orders = new Map<string | ParsedRow, OrderRows>();
  let previousKey: string | ParsedRow | undefined;
  for (const row of rows) {
    const { kind, address, description } = row.values;
    // A stop or line without a reference may belong to the order above, which must not be imported without it.
    const isOrphan = getExternalId(row) === "" && (kind ?? address ?? description) !== undefined;
    if (isOrphan && !row.errors.some(({ field }) => field === "reference"))
      row.errors.push({ field: "reference", code: "required" });
    const key: string | ParsedRow = getExternalId(row).toLowerCase() || (isOrphan && previousKey) || row;
    if (!orders.get(key)?.push(row)) orders.set(key, [row]);
    previousKey = key;
  }
  return [...orders.values()];
}

/** Turns the rows below the header into orders. Throws an `ImportError` when the sheet as a whole is unusable. */
export function importSheet(
  { rows }: Pick<Sheet, "rows">,
  layout: SheetLayout,
  target: OrderTarget,
  options: ImportOptions,
): SheetImport {
  const { headerRowIndex, fields } = layout;
  const header = rows[headerRowIndex] ?? [];
  const isHeaderRepeat = (cells: Cell[]): boolean => header.every((cell, index) => cell === cells[index]);
  const dataRows = [...rows.entries()].filter(
    ([index, cells]) => index > headerRowIndex && !isEmptyRow(cells) && !isHeaderRepeat(cells),
  );
  if (dataRows.length === 0) throw new ImportError("no_rows");
  if (dataRows.length > LIMITS.maxImportRows) throw new ImportError("too_many_rows");

  const listCells = (columnIndex: number): Cell[] =>
    dataRows.flatMap(([, cells]) => cells[columnIndex] ?? []);
  const listFieldCells = (...names: ImportField[]): Cell[] =>
    names.flatMap((name) => listCells(fields.indexOf(name)));
  const resolvedOptions: ImportOptions = {
    dateOrder: options.dateOrder ?? inferDateOrder(listFieldCells("date", "window_from", "window_to")),
    decimalSeparator: options.decimalSeparator ?? inferDecimalSeparator(listFieldCells("ordered_qty")),
  };

  const getColumnName = (columnIndex: number): string =>
    getCellText(header[columnIndex]) || getColumnLetters(columnIndex);
  const buildRowError = ({ rowIndex, field, code }: OrderError): RowError => {
    const columnIndex = fields.indexOf(field);
    return {
      row: rowIndex + 1,
      column: columnIndex < 0 ? field : getColumnName(columnIndex),
      value: getCellText(rows[rowIndex]?.[columnIndex]),
      code,
    };
  };
  const listExtraCellErrors = ({ rowIndex }: ParsedRow): RowError[] => {
    const value = rows[rowIndex]?.slice(header.length).map(getCellText).find(Boolean);
    return value
      ? [{ row: rowIndex + 1, column: getColumnLetters(header.length), value, code: "extra_cells" }]
      : [];
  };

  const parsedRows = dataRows.map(([rowIndex, cells]) => readRow(cells, rowIndex, layout, resolvedOptions));
  if (foldText(header[fields.indexOf("external_id")]) !== foldText("external_id"))
    flagSharedReferences(parsedRows);
  const orders = groupOrders(parsedRows).map((orderRows): ImportedOrder => {
    const identity = { externalId: getExternalId(orderRows[0]), row: orderRows[0].rowIndex + 1 };
    const extraCellErrors = orderRows.flatMap(listExtraCellErrors);
    if (extraCellErrors.length > 0) return { ...identity, request: null, errors: extraCellErrors };
    const { request, errors } = buildOrder(orderRows, identity.externalId, target);
    return {
      ...identity,
      request,
      errors: errors.map(buildRowError).sort((left, right) => left.row - right.row),
    };
  });
  const ignoredColumns = fields.flatMap((field, index) =>
    field === null && !isEmptyRow(listCells(index)) ? getColumnName(index) : [],
  );
  return { orders, ignoredColumns };
}
