import ExcelJS from "exceljs";
import { extractText } from "unpdf";

/** White space in `text` is collapsed. `imageCount` counts distinct images. */
export async function readPdf(bytes) {
  const buffer = Buffer.from(bytes);
  const { text: pages } = await extractText(new Uint8Array(buffer));
  return {
    text: pages.join(" ").replace(/\s+/g, " "),
    pageCount: pages.length,
    imageCount: buffer.toString("latin1").match(/\/Subtype \/Image/g)?.length ?? 0,
  };
}

/** Returns the workbook and the rows of its first sheet as objects keyed by header. */
export async function readWorkbook(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(bytes);
  const [headers, ...rows] = workbook.worksheets[0].getSheetValues().slice(1);
  return {
    workbook,
    rows: rows.map((row) => Object.fromEntries(row.flatMap((value, index) => [[headers[index], value]]))),
  };
}
