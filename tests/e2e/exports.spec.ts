import { readFile } from "node:fs/promises";
import { unzipSync } from "fflate";
import {
  buildEventInput,
  buildHandoverInput,
  buildSignature,
  buildStopRequest,
} from "../support/domainFixtures";
import { readPdf, readWorkbook } from "../support/exportFiles";
import { getBoardRow, openBoardRow } from "./support/dispatchActions";
import { DESKTOP_VIEWPORT, expect, test } from "./support/fixtures";
import { createLinkedCompanies, storeImage } from "./support/staffScenarios";

async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent("download", { timeout: 120_000 }),
    page.getByRole("button", { name: buttonName }).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

function openExportSheet(page) {
  return page.getByRole("button", { name: "Export", exact: true }).click();
}

async function exportList(page, formatName) {
  await openExportSheet(page);
  const { bytes } = await downloadFile(page, formatName);
  await expect(page.getByRole("dialog")).toContainText(/\d transports? exported/);
  await page.getByRole("button", { name: "Done", exact: true }).click();
  return bytes;
}

test("staff download the report, the spreadsheet and the archive, without another company's data", async ({
  server,
  createCompany,
  openApp,
}) => {
  const { own, other } = await createLinkedCompanies(server, createCompany);
  const [driver, dispatcher, stakeholder] = await Promise.all(
    ["driver", "dispatcher", "stakeholder"].map((role) => own.createUser(role)),
  );
  const pickup = buildStopRequest("pickup", {
    company_name: "=1+1",
    window_from: "2030-07-01T06:00:00Z",
    time_zone: "Europe/Kyiv",
  });
  const { transport, stops } = await own.createTransport({
    reference: "ŁÓDŹ/1",
    driverId: driver.id,
    stops: [pickup, buildStopRequest("delivery")],
  });
  await own.createTransport({ reference: "OTHER-CARRIER", carrier_id: other.carrier.id });
  await other.createTransport({ reference: "OTHER-PRINCIPAL", carrier_id: own.carrier.id });
  const signature = buildSignature({
    signer_name: "Євген Їжакевич",
    file: await storeImage(server, driver.id),
  });
  await server.sendReports(transport.id, [
    buildEventInput("accepted"),
    buildHandoverInput(stops[0], { signature }),
  ]);

  async function checkListExports(page, secondReference, foreignPattern) {
    const { rows } = await readWorkbook(await exportList(page, "Spreadsheet (XLSX)"));
    expect(rows.map((row) => row.Reference)).toEqual([secondReference, secondReference, "ŁÓDŹ/1", "ŁÓDŹ/1"]);
    expect(rows[2]).toMatchObject({
      Company: "=1+1",
      "Window from": new Date("2030-07-01T09:00:00Z"),
      "Actual (pcs)": 10,
    });
    expect(JSON.stringify(rows)).not.toMatch(foreignPattern);

    const files = unzipSync(await exportList(page, "Transport reports (ZIP)"));
    expect(Object.keys(files)).toEqual([`tallyway-${secondReference}.pdf`, "tallyway-ŁÓDŹ-1.pdf"]);
    const texts = await Promise.all(Object.values(files).map(async (bytes) => (await readPdf(bytes)).text));
    expect(texts).toEqual([expect.stringContaining(secondReference), expect.stringContaining("ŁÓDŹ/1")]);
    expect(texts.join()).not.toMatch(foreignPattern);
  }

  async function checkReport(page) {
    const { name, bytes } = await downloadFile(page, "Transport report (PDF)");
    const { text, imageCount } = await readPdf(bytes);
    expect(name).toBe("tallyway-ŁÓDŹ-1.pdf");
    expect(text).toContain("Євген Їжакевич");
    expect(text).not.toMatch(/other.(carrier|principal)/i);
    expect(imageCount).toBe(1);
  }

  await test.step("a dispatcher at a desk", async () => {
    const page = await openApp(dispatcher, { viewport: DESKTOP_VIEWPORT });
    await openBoardRow(page, "ŁÓDŹ/1");
    await checkReport(page);
    await checkListExports(page, "OTHER-PRINCIPAL", /other.carrier/i);

    await page.goto(`${new URL(page.url()).pathname}?status=requested`);
    await expect(getBoardRow(page, "OTHER-PRINCIPAL")).toBeVisible();
    const { rows } = await readWorkbook(await exportList(page, "Spreadsheet (XLSX)"));
    expect(rows.map((row) => row.Reference)).toEqual(["OTHER-PRINCIPAL", "OTHER-PRINCIPAL"]);
  });

  await test.step("a stakeholder on a phone", async () => {
    const page = await openApp(stakeholder, { serviceWorkers: "block" });
    const searchField = page.getByRole("searchbox").or(page.getByRole("textbox"));
    await searchField.fill("ŁÓDŹ/1");
    await searchField.press("Enter");
    await checkReport(page);

    await page.getByRole("tab", { name: "Board" }).click();
    await page.route("**/handleExportRequest/stops", () => undefined, { times: 1 });
    await openExportSheet(page);
    await expect(page.getByRole("dialog")).toContainText("2 transports match");
    const [request] = await Promise.all([
      page.waitForRequest("**/handleExportRequest/stops"),
      page.getByRole("button", { name: "Spreadsheet (XLSX)" }).click(),
    ]);
    await expect(page.getByRole("progressbar", { name: "Transports: 0 of 2" })).toBeVisible();
    await page.getByRole("button", { name: "Cancel" }).click();
    await expect.poll(() => request.failure()).not.toBeNull();
    await page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

    await checkListExports(page, "OTHER-CARRIER", /other.principal/i);
  });
});
