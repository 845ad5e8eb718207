import { buildEventInput } from "../support/domainFixtures";
import { DESKTOP_VIEWPORT, expect, test } from "./support/fixtures";
import { getButton, getStopCard, getTransportRow } from "./support/transportActions";

test("each licence flag hides its function as soon as it is switched off", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  // A dispatcher who assigned themselves has the driver's screens too.
  const dispatcher = await company.createUser("dispatcher");
  const { transport } = await company.createTransport({ driverId: dispatcher.id });
  await server.sendReports(transport.id, [buildEventInput("accepted")]);
  const [page, stakeholderPage] = await Promise.all([
    openApp(dispatcher, { viewport: DESKTOP_VIEWPORT }),
    openApp(await company.createUser("stakeholder")),
  ]);

  async function expectGatedBy(feature, locator) {
    await expect(locator).toBeVisible();
    await server.setLicenceFlags(company.principal.id, { [feature]: false });
    await expect(locator).toBeHidden();
    await server.setLicenceFlags(company.principal.id, { [feature]: true });
    await expect(locator).toBeVisible();
  }

  await expectGatedBy("tracking", stakeholderPage.getByRole("textbox", { name: "Reference" }));
  await expectGatedBy("digital_intake", getButton(page, "New transport"));
  await page.getByRole("tab", { name: "Transports" }).click();
  await expectGatedBy("scan_intake", getButton(page, "Scan document"));
  await getTransportRow(page, transport.reference).click();
  await expectGatedBy("events", getButton(page, "Report event"));
  await expectGatedBy("incidents", getButton(page, "Report incident"));
  await expectGatedBy("chat", getButton(page, "Chat"));
  await expectGatedBy("map", getButton(page, "Full map"));
  await expectGatedBy("gps", getButton(page, "Send my position"));
  await getStopCard(page, 1).click();
  await expectGatedBy("deviations", getButton(page, "Correct volumes"));
  await getButton(page, "Report incident").click();
  await expectGatedBy("photos", getButton(page, "Gallery"));
  await getButton(page, "Back").click();
  await getButton(page, "Pickup done").click();
  await expectGatedBy("proof", page.getByRole("heading", { name: "Proof of pickup" }));
});
