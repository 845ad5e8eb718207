import { buildEventInput } from "../support/domainFixtures";
import { expect, test } from "./support/fixtures";
import {
  getButton,
  getStopCard,
  getTimelineEntry,
  getTransportRow,
  getVisibleText,
  searchReference,
} from "./support/transportActions";

const EDIT_BUTTON_NAME =
  /^(Accept|Reject|Arrived|Report .*|(Pickup|Delivery) done|Correct volumes|Can't complete|Add .*|Assign.*|Reassign|Edit|Send my position)$/;

test("acceptance 11: a stakeholder tracks their own reference read-only, and no other", async ({
  server,
  createCompany,
  openApp,
}) => {
  const [company, otherCompany] = await Promise.all([createCompany(), createCompany()]);
  const driver = await company.createUser("driver");
  const { transport, stops } = await company.createTransport({ reference: "TR-Own", driverId: driver.id });
  await server.sendReports(transport.id, [buildEventInput("accepted"), buildEventInput("arrived", stops[0])]);
  await company.createTransport({ reference: "TR-TWICE" });
  await company.createTransport({ reference: "TR-TWICE" });
  await otherCompany.createTransport({ reference: "TR-OTHER" });
  const page = await openApp(await company.createUser("stakeholder"));

  await searchReference(page, "  tr-own ");
  await expect(page).toHaveURL(/\/tracking\?reference=tr-own$/);
  await page.reload();
  await expect(page.getByRole("heading", { name: "TR-Own" })).toBeVisible();
  await expect(getTimelineEntry(page, "Arrived")).toContainText(driver.display_name);
  await expect(page.getByRole("group", { name: "Map" }).getByRole("button", { name: /^Pin \d/ })).toHaveCount(
    stops.length,
  );
  await expect(getButton(page, EDIT_BUTTON_NAME)).toHaveCount(0);
  await getStopCard(page, 1).click();
  await expect(page.getByRole("heading", { name: "Goods" })).toBeVisible();
  await expect(getButton(page, EDIT_BUTTON_NAME)).toHaveCount(0);
  await getButton(page, "Back").click();

  await searchReference(page, "TR-TWICE");
  await expect(getTransportRow(page, "TR-TWICE")).toHaveCount(2);

  await searchReference(page, "TR-OTHER");
  await expect(getVisibleText(page, "Not found")).toBeVisible();
  expect(await server.listDocuments("transports", { principal_id: otherCompany.principal.id })).toMatchObject(
    [{ reference: "TR-OTHER" }],
  );

  await server.setLicenceFlags(company.principal.id, { tracking: false });
  await expect(getVisibleText(page, /^Tracking is switched off/)).toBeVisible();
});
