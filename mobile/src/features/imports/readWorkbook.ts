import type { Cell, Sheet } from "@tallyway/domain/spreadsheets/sheet";
import type { CellValue } from "exceljs";

/** A workbook's dates have no time zone; the library returns their wall-clock time as UTC. */
function convertDate(date: Date, numberFormat: string): string {
  const text = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString().slice(0, 19);
  const isTimeOnly = date.getUTCFullYear() <= 1904;
  if (isTimeOnly) return text.slice(11);
  // Only the format distinguishes midnight from a date without a time.
  return /h\W*m/i.test(numberFormat) ? text : text.replace("T00:00:00", "");
}

function convertValue(value: CellValue, numberFormat = ""): Cell {
  if (value === null || value === undefined) return "";
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? "#VALUE!" : convertDate(value, numberFormat);
  // A format such as 00000 shows leading zeros that the stored number lacks.
  if (typeof value === "number")
    return /^00+$/.test(numberFormat) ? String(value).padStart(numberFormat.length, "0") : value;
  if (typeof value !== "object") return String(value);
  if ("richText" in value) return value.richText.map((part) => part.text).join("");
  if ("error" in value) return value.error;
  return convertValue("text" in value ? value.text : value.result, numberFormat);
}

export async function readWorkbook(bytes: ArrayBuffer): Promise<Sheet[]> {
  const { default: ExcelJS } = await import("exceljs");
  const workbook = await new ExcelJS.Workbook().xlsx.load(bytes, {
    ignoreNodes: ["dataValidations", "conditionalFormatting", "drawing", "picture"],
  });
  return workbook.worksheets.map((worksheet) => {
    const rows: Cell[][] = [];
    let columnCount = 0;
    worksheet.eachRow((row, rowNumber) => {
      const cells: Cell[] = [];
      row.eachCell((cell, columnNumber) => {
        // `value` omits a formula's result when it is 0.
        cells[columnNumber - 1] = convertValue(
          cell.type === ExcelJS.ValueType.Formula ? cell.result : cell.value,
          cell.numFmt,
        );
      });
      rows[rowNumber - 1] = cells;
      columnCount = Math.max(columnCount, cells.length);
    });
    const fillRow = (cells?: Cell[]): Cell[] =>
      cells ? Array.from({ length: columnCount }, (_, index) => cells[index] ?? "") : [];
    return { name: worksheet.name, rows: Array.from(rows, fillRow) };
  });
}
