import ExcelJS from "exceljs";
import { extractImages, extractText, getDocumentProxy } from "unpdf";

/** White space in `text` is collapsed. */
export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const { text: pages } = await extractText(document);
  return {
    text: pages.join(" ").replace(/\s+/g, " "),
    pageCount: pages.length,
    listImages: async () =>
      (await Promise.all(pages.map((_, index) => extractImages(document, index + 1)))).flat(),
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
