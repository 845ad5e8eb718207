import type { ImportField } from "@tallyway/domain/spreadsheets/columns";
import { MIME_TYPES } from "../../services/files/mimeTypes";
import { shareFile } from "../../services/files/shareFile";

const TEXT = "@";
const DATE_TIME = "yyyy-mm-dd hh:mm";

/** The number format of each column. Text columns keep leading zeros and long numbers. */
const TEMPLATE_COLUMNS: Partial<Record<ImportField, string>> = {
  reference: TEXT,
  seq: "0",
  kind: TEXT,
  company_name: TEXT,
  address: TEXT,
  window_from: DATE_TIME,
  window_to: DATE_TIME,
  description: TEXT,
  ordered_qty: "General",
  unit: TEXT,
  customer_reference: TEXT,
  contact_phone: TEXT,
  instructions: TEXT,
};

export async function saveTemplate(): Promise<void> {
  const { default: ExcelJS } = await import("exceljs");
  const workbook = new ExcelJS.Workbook();
  const worksheet = workbook.addWorksheet("Transports", { views: [{ state: "frozen", ySplit: 1 }] });
  worksheet.columns = Object.entries(TEMPLATE_COLUMNS).map(([header, numFmt]) => ({
    header,
    width: 20,
    style: { numFmt },
  }));
  worksheet.getRow(1).font = { bold: true };
  await shareFile("tallyway-import.xlsx", new Uint8Array(await workbook.xlsx.writeBuffer()), MIME_TYPES.xlsx);
}
