import { LIMITS } from "@tallyway/domain/limits";
import { ImportError } from "@tallyway/domain/spreadsheets/importErrors";
import { readCsvRows } from "@tallyway/domain/spreadsheets/readCsv";
import { isEmptyRow, type Sheet } from "@tallyway/domain/spreadsheets/sheet";
import { getDocumentAsync } from "expo-document-picker";
import { i18n } from "../../i18n/i18n";
import { readFileBytes } from "../../services/files/readFileBytes";

export interface Spreadsheet {
  fileName: string;
  /** The sheets that hold any value. */
  sheets: [Sheet, ...Sheet[]];
}

export const MAX_FILE_MEGABYTES = LIMITS.maxFileBytes / 1024 / 1024;

async function readSheets(fileName: string, bytes: ArrayBuffer, isWorkbook: boolean): Promise<Sheet[]> {
  if (isWorkbook) return (await import("./readWorkbook")).readWorkbook(bytes);
  return [{ name: fileName, rows: readCsvRows(new TextDecoder("utf-8", { fatal: true }).decode(bytes)) }];
}

/** Returns null when the user cancels, and a message for the user when the file is unusable. */
export async function pickSpreadsheet(onReadStart: () => void): Promise<Spreadsheet | string | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > LIMITS.maxFileBytes)
    return i18n.t("imports:fileErrors.tooLarge", { megabytes: MAX_FILE_MEGABYTES });
  onReadStart();
  const isWorkbook = /\.(xls[xmb]?|ods|numbers)$/i.test(asset.name);
  try {
    const sheets = await readSheets(asset.name, await readFileBytes(asset.uri), isWorkbook);
    if (sheets.length === 0) return i18n.t("imports:fileErrors.notXlsx");
    const [firstSheet, ...otherSheets] = sheets.filter((sheet) => !sheet.rows.every(isEmptyRow));
    return firstSheet
      ? { fileName: asset.name, sheets: [firstSheet, ...otherSheets] }
      : i18n.t("imports:errors.no_rows");
  } catch (error) {
    if (error instanceof ImportError) return i18n.t("imports:errors.unclosed_quote", { row: error.row });
    return i18n.t(isWorkbook ? "imports:fileErrors.notXlsx" : "imports:fileErrors.notUtf8");
  }
}
