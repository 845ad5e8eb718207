import { expect, test, waitForServiceWorker } from "./support/fixtures";
import { chooseFiles, drawTextImage, signProof } from "./support/proofActions";
import { getButton, getVisibleText } from "./support/transportActions";

/** `*TR-4711*` in Code 39: narrow and wide elements, alternating between bar and space. */
const CODE_39_ELEMENTS =
  "nwnnwnwnn nnnnwnwwn wnnnnnwwn nwnnnnwnw nnnwwnnnw nnnwnnwnw wnnwnnnnw wnnwnnnnw nwnnwnwnn";

function getReferenceField(page) {
  return page.getByRole("textbox", { name: "Reference", exact: true });
}

/** Replaces the camera's picture with a barcode, until the page is reloaded. */
function showBarcodeToCamera(page) {
  return page.evaluate((elements) => {
    navigator.mediaDevices.getUserMedia = async () => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 800, height: 600 });
      const context = canvas.getContext("2d");
      const stream = canvas.captureStream();
      context.fillStyle = "white";
      context.fillRect(0, 0, 800, 600);
      context.fillStyle = "black";
      let x = 100;
      [...elements].forEach((element, index) => {
        const width = element === "w" ? 12 : 4;
        if (index % 2 === 0) context.fillRect(x, 200, width, 200);
        x += width;
      });
      return stream;
    };
  }, CODE_39_ELEMENTS);
}

/** Prevents the summary's iframe from being attached, until the page is reloaded. */
function injectSummaryError(page) {
  return page.evaluate(() => {
    document.body.append = () => {
      throw new Error("Rendering failed");
    };
  });
}

test("acceptance 2: two scanned pages become a requested transport", async ({
  createCompany,
  server,
  openApp,
}) => {
  const company = await createCompany();
  const driver = await company.createUser("driver");
  const page = await openApp(driver, { permissions: ["camera"] });

  await getButton(page, "Scan document").first().click();
  await getButton(page, "Capture page").click();
  await expect(getButton(page, "Page 1")).toBeVisible();
  await getButton(page, "Capture page").click();
  await expect(getButton(page, "Page 2")).toBeVisible();
  await getButton(page, "Next").click();

  const firstPageImage = getButton(page, "Page 1").locator("img");
  const originalUrl = await firstPageImage.getAttribute("src");
  await getButton(page, "Retake page 1").click();
  await getButton(page, "Capture page").click();
  await getButton(page, "Confirm").click();
  await expect(page.getByText("Enter the reference")).toBeVisible();
  await expect(firstPageImage).not.toHaveAttribute("src", originalUrl);

  await getReferenceField(page).fill("TR-1");
  await getButton(page, "Confirm").click();
  await expect(page).toHaveURL(/\/transports\/[0-9a-f-]{36}$/);
  await expect(getButton(page, "Page 2")).toBeVisible();
  const scanPage = { kind: "scan", owner_type: "transport", mime: "image/jpeg", upload_state: "uploaded" };
  await expect
    .poll(() => server.readBundle(page.url().split("/").at(-1)))
    .toMatchObject({
      transport: { reference: "TR-1", status: "requested", source: "scan", driver_id: driver.id },
      attachments: [scanPage, scanPage],
    });
});

test("offline, recognition offers candidates and the pages attach to the open transport", async ({
  createCompany,
  server,
  openApp,
}) => {
  const company = await createCompany();
  const driver = await company.createUser("driver");
  const { transport } = await company.createTransport({ driverId: driver.id, reference: "TR-10422" });
  const page = await openApp(driver, { permissions: ["camera"] });
  await waitForServiceWorker(page);
  await showBarcodeToCamera(page);
  const paper = await drawTextImage(page, [
    "Consignment note",
    "Tel. 0203456789",
    "Order no. 7734201",
    "TR-10422",
  ]);
  const candidates = page.getByRole("radio");

  await getButton(page, "Scan document").first().click();
  await expect(page.getByText("Barcode: TR-4711")).toBeVisible();
  await chooseFiles(page, "Gallery", [paper]);
  await expect(getButton(page, "Page 1")).toBeVisible();
  await getButton(page, "Next").click();
  await expect(candidates).toHaveText([/TR-10422/, /TR-4711/, /7734201/]);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText("This is the scan you started earlier.")).toBeVisible();
  await expect(candidates).toHaveText([/TR-10422/, /7734201/]);
  await expect(getReferenceField(page)).toHaveValue("");
  await candidates.first().click();
  await expect(page.getByText("TR-10422 is already in your list")).toBeVisible();
  await getButton(page, "Confirm").click();
  await expect(page).toHaveURL(new RegExp(`/transports/${transport.id}$`));
  await expect(page.getByText("1 report queued")).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => server.listDocuments("attachments", { transport_id: transport.id }))
    .toMatchObject([{ kind: "scan", upload_state: "uploaded" }]);
  expect(await server.listDocuments("transports", { carrier_id: company.carrier.id })).toHaveLength(1);
});

test("offline and with the camera denied, a typed reference becomes a transport that is worked to its end", async ({
  createCompany,
  server,
  openApp,
}) => {
  const company = await createCompany();
  const { principal } = await createCompany({ principal: { name: "Second Principal" } });
  await server.writeDocuments({
    carriers: [{ ...company.carrier, principal_ids: [company.principal.id, principal.id] }],
  });
  const page = await openApp(await company.createUser("driver"), { permissions: [] });
  // The test browser answers every camera prompt with a grant.
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("Denied", "NotAllowedError"));
  });

  await getButton(page, "Scan document").first().click();
  await expect(page.getByText("Camera access is off")).toBeVisible();
  await getButton(page, "Type reference manually").click();
  await getReferenceField(page).fill("TR-2");
  await getButton(page, "Add addresses and goods").click();
  await page.getByRole("textbox", { name: "Pickup address" }).fill("Noorderlaan 127, Antwerp");
  await page.getByRole("textbox", { name: "Goods" }).fill("Floor tiles");
  await getButton(page, "Confirm").click();
  await expect(page.getByText("Choose whose transport this is.")).toBeVisible();
  await expect(page.getByText("Enter a quantity")).toBeVisible();

  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "Quantity" }).fill("8,5");
  await page.getByText("Whose transport is it?").click();
  await page.getByRole("radio", { name: "Second Principal" }).click();
  await getButton(page, "Confirm").click();
  await expect(page).toHaveURL(/\/transports\/[0-9a-f-]{36}$/);
  const transportId = page.url().split("/").at(-1);

  await getButton(page, "Accept").click();
  await getButton(page, "Arrived").click();
  await getButton(page, "Pickup done").click();
  await injectSummaryError(page);
  await signProof(page);
  await expect(getVisibleText(page, "Proof saved without a summary")).toBeVisible();
  await page.reload();
  await getButton(page, "Add documents").click();
  await getButton(page, "Create summary").click();
  await expect(getButton(page, "Proof summary")).toBeVisible();
  await getButton(page, "Back").click();
  await getButton(page, "Arrived").click();
  await getButton(page, "Delivery done").click();
  await signProof(page);
  await expect(page.getByText("7 reports queued")).toBeVisible();
  expect(await server.readDocument(`transports/${transportId}`)).toBeUndefined();

  await page.context().setOffline(false);
  await expect(page.getByText(/reports? queued/)).toBeHidden();
  await expect
    .poll(() => server.readBundle(transportId))
    .toMatchObject({
      transport: { reference: "TR-2", principal_id: principal.id, status: "completed", outcome: "full" },
      stops: [{ address: "Noorderlaan 127, Antwerp" }, { address: "" }],
      lines: [{ description: "Floor tiles", ordered_qty: 8.5, unit: "pallets" }, { ordered_qty: 8.5 }],
      events: ["accepted", "arrived", "pickup", "arrived", "delivery"].map((type) => ({ type })),
      proofs: [{ status: "uploaded" }, { status: "uploaded" }],
    });
  await expect
    .poll(() => server.listDocuments("attachments", { transport_id: transportId, is_summary: true }))
    .toMatchObject([{ upload_state: "uploaded" }, { upload_state: "uploaded" }]);
});
