import { detectLayout } from "@tallyway/domain/spreadsheets/columns";
import { importSheet } from "@tallyway/domain/spreadsheets/importSheet";
import ExcelJS from "exceljs";
import { expect, test } from "vitest";
import { readWorkbook } from "../readWorkbook";

async function importRow(reference, windowTimes = [], numberFormat = "General") {
  const workbook = new ExcelJS.Workbook();
  const worksheet = workbook.addWorksheet("Plan");
  worksheet.addRows([
    ["reference", "kind", "address", "from", "to"],
    [reference, "pickup", "Dock", ...windowTimes.map((time) => new Date(`2027-03-${time}Z`))],
  ]);
  for (const column of ["D", "E"]) worksheet.getColumn(column).numFmt = numberFormat;
  const [sheet] = await readWorkbook(await workbook.xlsx.writeBuffer());
  return importSheet(sheet, detectLayout(sheet), { carrierId: "carrier-1", timeZone: "UTC" }, {}).orders[0];
}

test.each([
  ["15T22:00", "16T00:00", "yyyy-mm-dd hh:mm", "16T00:00"],
  ["15T22:00", "16T00:00", "yyyy-mm-dd", "16T23:59"],
  ["15T22:00", "15T00:00", "yyyy-mm-dd hh:mm", "15T23:59"],
  ["15T00:00", "16T00:00", "yyyy-mm-dd hh:mm", "16T23:59"],
])("a window from %s to %s in the format %s ends at %s", async (from, to, numberFormat, expectedEnd) => {
  const { request } = await importRow("A", [from, to], numberFormat);
  expect(request.stops[0].window_to).toBe(`2027-03-${expectedEnd}:00`);
});

test("a reference that the spreadsheet cut to 15 digits is an error", async () => {
  expect((await importRow(340123456789012000)).errors).toMatchObject([{ code: "damaged_value" }]);
});
