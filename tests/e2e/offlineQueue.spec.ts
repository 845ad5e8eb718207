import { cancelTransport } from "@tallyway/functions/transports/cancelTransport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { buildEventInput } from "../support/domainFixtures";
import { expectAccessiblePage } from "./support/accessibility";
import { expect, test, waitForServiceWorker } from "./support/fixtures";
import { signProof } from "./support/proofActions";
import { signIn } from "./support/signIn";
import { getButton } from "./support/transportActions";

/** Makes each render that formats a date throw. Returns the function that restores date formatting. */
async function injectDateFormatError(page) {
  const originalDescriptor = await page.evaluateHandle(() => {
    const descriptor = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, "format");
    Object.defineProperty(Intl.DateTimeFormat.prototype, "format", { value: undefined });
    return descriptor;
  });
  return () =>
    originalDescriptor.evaluate((descriptor) => {
      Object.defineProperty(Intl.DateTimeFormat.prototype, "format", descriptor);
    });
}

async function openAcceptedTransport({ server, createCompany, openApp }) {
  const company = await createCompany({ flags: { gps: false } });
  const driver = await company.createUser("driver");
  const { transport } = await company.createTransport({ driverId: driver.id });
  await server.sendReports(transport.id, [buildEventInput("accepted")]);
  const page = await openApp(driver);
  await expect(getButton(page, "Arrived")).toBeVisible();
  await waitForServiceWorker(page);
  return { company, driver, transport, page };
}

test("a proof signed offline on a cancelled transport survives a crashing screen and reaches dispatch", async ({
  server,
  createCompany,
  openApp,
}) => {
  const { company, transport, page } = await openAcceptedTransport({ server, createCompany, openApp });
  const proofCard = page.getByRole("group", { name: `${transport.reference}: Proof of pickup` });
  const arrivalCard = page.getByRole("group", { name: `${transport.reference}: Arrived` });

  await page.context().setOffline(true);
  await getButton(page, "Arrived").click();
  await getButton(page, "Pickup done").click();
  await signProof(page, { photoCount: 1 });
  await expect(page.getByText("Offline · 2 reports queued")).toBeVisible();

  const restoreDateFormatting = await injectDateFormatError(page);
  await getButton(page, "Details of the queue").click();
  await expect(page).toHaveURL(/\/diagnostics$/);
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await expect(page.getByText("Offline · 2 reports queued")).toBeVisible();
  await restoreDateFormatting();
  await getButton(page, "Try again").click();
  await expect(proofCard).toContainText("Queued");
  await expectAccessiblePage(page);

  await page.reload();
  await expect(proofCard).toContainText("Queued");

  await changeTransport(server.context, transport.id, (change) => cancelTransport(change, null));
  await page.context().setOffline(false);
  await expect(page.getByText("2 reports need attention")).toBeVisible();
  await expect(proofCard).toContainText("The transport was cancelled.");
  await expect(proofCard).toContainText("Dispatch has the report");

  const failedReports = await server.listDocuments("failedReports", { transport_id: transport.id });
  const { id } = failedReports.find(({ report }) => report.proofs.length > 0);
  await server.callAs((await company.createUser("dispatcher")).id, "acceptFailedReport", {
    failed_report_id: id,
  });
  await expect(proofCard).toBeHidden();
  expect((await server.readBundle(transport.id)).proofs).toMatchObject([{ status: "uploaded" }]);

  await getButton(arrivalCard, "Remove").click();
  await getButton(page.getByRole("dialog"), "Remove").click();
  await expect(page.getByRole("heading", { name: "Everything is sent" })).toBeVisible();
});

test("two tabs share one queue, which opens while the server gives no answer", async ({
  server,
  createCompany,
  openApp,
  baseURL,
}) => {
  const { driver, transport, page } = await openAcceptedTransport({ server, createCompany, openApp });
  const context = page.context();
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await signIn(secondPage, driver);
  await expect(getButton(secondPage, "Arrived")).toBeVisible();

  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => release.then(() => route.continue()),
  );
  await page.reload();
  await getButton(page, "Arrived").click();
  await getButton(secondPage, "Pickup done").click();
  await signProof(secondPage);
  for (const tab of [page, secondPage]) await expect(tab.getByText("2 reports queued")).toBeVisible();

  releaseRequests();
  for (const tab of [page, secondPage]) await expect(tab.getByText(/reports? queued/)).toBeHidden();
  await expect
    .poll(async () => (await server.readBundle(transport.id)).proofs)
    .toMatchObject([{ status: "uploaded" }]);
  expect((await server.readBundle(transport.id)).events.map(({ type }) => type)).toEqual([
    "accepted",
    "arrived",
    "pickup",
  ]);
});
