import type { StopRow } from "@tallyway/domain/exports/buildStopRows";
import type { Style } from "exceljs";
import { i18n } from "../../i18n/i18n";
import { describeOmission } from "./describeOmission";
import type { Omission } from "./exportTypes";
import { listWorkbookColumns } from "./workbookColumns";

const HEADER_HEIGHT = 32;
const HEADER_STYLE: Partial<Style> = {
  font: { name: "Calibri", size: 11, bold: true },
  alignment: { vertical: "top", wrapText: true },
};
const OMISSION_COLUMN_WIDTH = 80;
const ROWS_PER_TASK = 2000;

/** XML forbids these two code points and the library writes them unchanged, which corrupts the file. */
function removeNoncharacters(text: string): string {
  return text.replace(/[\uFFFE\uFFFF]/g, "");
}

export async function writeWorkbook(
  rows: StopRow[],
  omissions: Omission[],
): Promise<Uint8Array<ArrayBuffer>> {
  const { default: ExcelJS } = await import("exceljs");
  const workbook = new ExcelJS.Workbook();
  const columns = listWorkbookColumns();
  const worksheet = workbook.addWorksheet(i18n.t("exports:sheetName"), {
    views: [{ state: "frozen", xSplit: 1, ySplit: 1 }],
  });
  worksheet.columns = columns.map(({ header, width }) => ({ header, width }));
  worksheet.autoFilter = {
    from: { row: 1, column: 1 },
    to: { row: rows.length + 1, column: columns.length },
  };
  worksheet.getRow(1).height = HEADER_HEIGHT;
  worksheet.getRow(1).eachCell((cell) => (cell.style = HEADER_STYLE));

  // The library caches styles by object identity, so the cells of a column share one object.
  const styles = columns.map(({ numberFormat }) => ({ numFmt: numberFormat }));
  for (const [rowIndex, row] of rows.entries()) {
    // Lets the progress render and Cancel respond.
    if (rowIndex % ROWS_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve, 0));
    const sheetRow = worksheet.getRow(rowIndex + 2);
    columns.forEach(({ getValue }, columnIndex) => {
      const value = getValue(row) ?? null;
      if (value === null) return;
      Object.assign(sheetRow.getCell(columnIndex + 1), {
        value: typeof value === "string" ? removeNoncharacters(value) : value,
        style: styles[columnIndex],
      });
    });
  }

  if (omissions.length > 0) {
    const omissionSheet = workbook.addWorksheet(i18n.t("exports:omissions.name"));
    omissionSheet.getColumn(1).width = OMISSION_COLUMN_WIDTH;
    omissionSheet.addRows(omissions.map((omission) => [removeNoncharacters(describeOmission(omission))]));
  }
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}
