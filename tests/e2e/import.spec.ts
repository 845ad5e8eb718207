import ExcelJS from "exceljs";
import { DESKTOP_VIEWPORT, expect, test } from "./support/fixtures";

async function chooseFile(page, file) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose file" }).click();
  await (await chooser).setFiles(file);
}

async function importTransports(page, buttonName) {
  await page.getByRole("button", { name: buttonName }).click();
  await expect(page.getByText("Import finished")).toBeVisible();
}

test("field case Silent import loss: the preview names the other sheet, the unknown column and the bad row", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const page = await openApp(await company.createUser("dispatcher"), {
    path: "/import",
    viewport: DESKTOP_VIEWPORT,
  });
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download template" }).click();
  const workbook = await new ExcelJS.Workbook().xlsx.readFile(await (await download).path());
  const [worksheet] = workbook.worksheets;
  worksheet.getCell("M1").value = "Gate code";
  worksheet.addRows([
    [
      42,
      1,
      "Pickup",
      "Plant",
      "Dock 1",
      new Date("2027-03-15T08:00:00Z"),
      "10:00",
      "Tiles",
      { formula: "1+0.25", result: 1.25 },
      "kg",
      "",
      "",
      "4711",
    ],
    ["B-2", 1, "Pickup", "Plant", "Dock 1", "", "", "Tiles", "many", "kg"],
  ]);
  worksheet.getCell("A2").style = { numFmt: "00000" };
  workbook.addWorksheet("Last week").addRow(["Archived"]);
  await chooseFile(page, {
    name: "plan.xlsx",
    mimeType: "application/octet-stream",
    buffer: Buffer.from(await workbook.xlsx.writeBuffer()),
  });

  await expect(page.getByText("Sheets that are not imported: Last week")).toBeVisible();
  await expect(page.getByText("Columns that are not imported: Gate code")).toBeVisible();
  await expect(page.getByText("Row 3, column ordered_qty: many")).toBeVisible();
  await page.getByRole("button", { name: /Gate code/ }).click();
  await page.getByRole("radio", { name: "Instructions" }).click();
  await importTransports(page, "Import 1 transport");
  await expect(page.getByText("1 transport with errors was left out")).toBeVisible();

  const transports = await server.listDocuments("transports", { carrier_id: company.carrier.id });
  expect(transports).toMatchObject([{ reference: "00042" }]);
  expect(await server.readBundle(transports[0].id)).toMatchObject({
    stops: [
      {
        instructions: "4711",
        window_from: "2027-03-15T07:00:00.000Z",
        window_to: "2027-03-15T09:00:00.000Z",
      },
    ],
    lines: [{ ordered_qty: 1.25 }],
  });
});

test("on a phone, a repeat import asks about an ambiguous date and updates the transport", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const page = await openApp(await company.createUser("dispatcher"), { path: "/import" });
  await chooseFile(page, "dev/seed/transports.csv");
  await importTransports(page, "Import 3 transports");

  await page.reload();
  const text = "Reference;Order;Type;Address;From\nTR-20002;0020002;pickup;New Dock 5;03/04/2027 08:00";
  await chooseFile(page, { name: "update.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
  await expect(page.getByRole("button", { name: "Import 0 transports" })).toBeDisabled();
  await page.getByRole("radio", { name: "3 April" }).click();
  await importTransports(page, "Import 1 transport");

  const transports = await server.listDocuments("transports", { carrier_id: company.carrier.id });
  expect(transports).toHaveLength(3);
  expect(transports.find(({ reference }) => reference === "TR-20002")).toMatchObject({
    origin: "New Dock 5",
    scheduled_at: "2027-04-03T06:00:00.000Z",
  });
});
