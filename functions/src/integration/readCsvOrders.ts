import { detectLayout, listMissingFields, listRepeatedFields } from "@tallyway/domain/spreadsheets/columns";
import { IMPORT_ERROR_MESSAGES, ImportError } from "@tallyway/domain/spreadsheets/importErrors";
import { importSheet, type SheetImport } from "@tallyway/domain/spreadsheets/importSheet";
import { DATE_ORDERS } from "@tallyway/domain/spreadsheets/parseDateTime";
import { DECIMAL_SEPARATORS } from "@tallyway/domain/spreadsheets/parseNumber";
import { readCsvRows } from "@tallyway/domain/spreadsheets/readCsv";
import * as z from "zod";
import { decodeText, requireCarrierId, type OrderBody } from "./orderBody";
import type { OrderCandidate } from "./orderCandidates";
import { createValidationProblem } from "./problems";

export const csvQuerySchema = z.object({
  date_order: z.enum(DATE_ORDERS).optional().describe("text/csv: how to read a date such as 03/04/2027."),
  decimal_separator: z
    .enum(DECIMAL_SEPARATORS)
    .optional()
    .describe("text/csv: how to read a number such as 1.250."),
});

type CsvBody = OrderBody & { query: z.infer<typeof csvQuerySchema> };

function importCsv(body: CsvBody): SheetImport {
  const target = { carrierId: requireCarrierId(body), timeZone: body.principal.time_zone };
  const sheet = { rows: readCsvRows(decodeText(body.bytes, body.charset)) };
  const layout = detectLayout(sheet);
  const headerErrors = [
    ...listMissingFields(layout).map((field) => ({ field, message: `The header has no column ${field}` })),
    ...listRepeatedFields(layout).map((field) => ({
      field,
      message: `The header has more than one column for ${field}`,
    })),
  ];
  if (headerErrors.length > 0) throw createValidationProblem(headerErrors);
  return importSheet(sheet, layout, target, {
    dateOrder: body.query.date_order,
    decimalSeparator: body.query.decimal_separator,
  });
}

export function readCsvOrders(body: CsvBody): { candidates: OrderCandidate[]; ignoredColumns: string[] } {
  try {
    const { orders, ignoredColumns } = importCsv(body);
    const candidates = orders.map(({ externalId, request, row: firstRow, errors }): OrderCandidate => ({
      request: request ?? { external_id: externalId },
      errors: errors.map(({ row, column, value, code }) => ({
        field: `row ${row}, column ${column}`,
        message: IMPORT_ERROR_MESSAGES[code] + (value && ` (${JSON.stringify(value)})`),
      })),
      locateField: (field) => (field === "carrier_id" ? field : `row ${firstRow}, ${field}`),
    }));
    return { candidates, ignoredColumns };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    throw createValidationProblem([{ field: error.row ? `row ${error.row}` : "", message: error.message }]);
  }
}
