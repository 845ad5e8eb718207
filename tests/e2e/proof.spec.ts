import { readMedia } from "@tallyway/functions/media/mediaFiles";
import { buildEventInput, buildHandoverInput, buildStopRequest } from "../support/domainFixtures";
import { expect, test } from "./support/fixtures";
import { chooseFiles, drawSignature, getSignaturePad } from "./support/proofActions";
import { getButton } from "./support/transportActions";

const MEGABYTE = 2 ** 20;
/** An APP1 segment whose only tag is Orientation 6: the stored pixels need a clockwise quarter turn. */
const EXIF_ROTATION_SEGMENT = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
);

function countInkPixels(page) {
  return getSignaturePad(page)
    .locator("canvas")
    .evaluate((canvas) => {
      const { data } = canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height);
      return data.filter((value, index) => index % 4 === 0 && value < 100).length;
    });
}

/** Returns a 2400x1800 JPEG of noise with a red top-left corner and an EXIF rotation. */
async function createRotatedPhoto(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 2400, height: 1800 });
    const context = canvas.getContext("2d");
    const pixels = new Uint32Array(2400 * 1800).map(() => 0xff000000 | (Math.random() * 0xffffff));
    context.putImageData(new ImageData(new Uint8ClampedArray(pixels.buffer), 2400), 0, 0);
    context.fillStyle = "red";
    context.fillRect(0, 0, 300, 300);
    return canvas.toDataURL("image/jpeg", 0.9);
  });
  const jpeg = Buffer.from(dataUrl.split(",")[1], "base64");
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_ROTATION_SEGMENT, jpeg.subarray(2)]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

function inspectImage(page, bytes) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
    context.drawImage(bitmap, 0, 0);
    const [red, green] = context.getImageData(bitmap.width - 20, 20, 1, 1).data;
    return { width: bitmap.width, height: bitmap.height, isTopRightRed: red > 240 && green < 15 };
  }, Buffer.from(bytes).toString("base64"));
}

function createPdf(content, paddingBytes = 0) {
  const buffer = Buffer.concat([Buffer.from(content), Buffer.alloc(paddingBytes, " ")]);
  return { name: "note.pdf", mimeType: "application/pdf", buffer };
}

async function dragTouchUpwards(page, x, startY) {
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index < 12; index++) {
    const type = index === 0 ? "touchStart" : "touchMove";
    await session.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y: startY - index * 10 }] });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function createAcceptedTransport({ createCompany, server }, { flags, ...overrides } = {}) {
  const company = await createCompany({ flags });
  const driver = await company.createUser("driver");
  const { transport } = await company.createTransport({ driverId: driver.id, ...overrides });
  const bundle = await server.sendReports(transport.id, [buildEventInput("accepted")]);
  return { ...bundle, driver, readBundle: () => server.readBundle(transport.id) };
}

test("acceptance 4: a pickup is signed in four taps, and documents can be added later", async ({
  createCompany,
  server,
  openApp,
}) => {
  const { driver, transport, stops, readBundle } = await createAcceptedTransport({ createCompany, server });
  const geolocation = { latitude: stops[0].lat, longitude: stops[0].lng, accuracy: 10 };
  const page = await openApp(driver, { geolocation, permissions: ["geolocation"] });

  await getButton(page, "Arrived").click();
  await getButton(page, "Pickup done").click();
  await getButton(page, "Next").click();
  await page.getByRole("textbox", { name: "Signer name" }).fill("Test Signer");
  await drawSignature(page);
  await getButton(page, "Finish").click();

  await expect.poll(async () => (await readBundle()).proofs[0]?.status).toBe("uploaded");
  await expect.poll(async () => (await readBundle()).stops[0].status).toBe("done");
  const signed = await readBundle();
  expect(signed.transport.status).toBe("in_progress");
  expect(signed.events.map((event) => event.type).sort()).toEqual(["accepted", "arrived", "pickup"]);
  expect(signed.proofs).toMatchObject([
    {
      kind: "pop",
      signer_name: "Test Signer",
      signer_role: "site",
      signature_file_id: signed.attachments[0].id,
    },
  ]);
  expect(signed.attachments).toMatchObject([
    { kind: "signature", mime: "image/png" },
    { kind: "document", mime: "image/png", is_summary: true },
  ]);

  await page.goto(`/transports/${transport.id}/proofs/${signed.proofs[0].id}/documents`);
  await test.step("files are refused by their content and size", async () => {
    await chooseFiles(page, "Add PDF", [createPdf("<html></html>")]);
    await expect(page.getByText("That file is not a PDF.")).toBeVisible();
    await chooseFiles(page, "Add PDF", [createPdf("%PDF-1.4\n", 10 * MEGABYTE)]);
    await expect(page.getByText("That PDF is larger than 10 MB.")).toBeVisible();
    await chooseFiles(page, "Gallery", [
      { name: "text.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") },
    ]);
    await expect(page.getByText("That file is not a picture")).toBeVisible();
  });

  await test.step("an oversized, EXIF-rotated photo is stored upright, small and without EXIF", async () => {
    const photo = await createRotatedPhoto(page);
    expect(photo.buffer.length).toBeGreaterThan(2 * MEGABYTE);
    await chooseFiles(page, "Gallery", [photo]);
    await getButton(page, "Photo 1").click();
    await expect(page.getByRole("dialog").getByRole("heading", { name: "Photo 1" })).toBeVisible();
    await getButton(page, "Close").click();
    await chooseFiles(page, "Add PDF", [createPdf("%PDF-1.4\n", 100)]);
    await expect(page.getByText("2 of 10")).toBeVisible();
    await getButton(page, "Save").click();

    const listUploads = (mime) =>
      server.listDocuments("attachments", { owner_id: signed.proofs[0].id, upload_state: "uploaded", mime });
    await expect.poll(() => listUploads("application/pdf")).toHaveLength(1);
    await expect.poll(() => listUploads("image/jpeg")).toHaveLength(1);
    const { bytes } = await readMedia(server.context, (await listUploads("image/jpeg"))[0].remote_key);
    expect(bytes.length).toBeLessThanOrEqual(2 * MEGABYTE);
    expect(Buffer.from(bytes).includes("Exif\0\0")).toBe(false);
    expect(await inspectImage(page, bytes)).toEqual({ width: 1200, height: 1600, isTopRightRed: true });
  });
});

test("acceptance 5: a blank signature is refused, and a given one is never lost", async ({
  createCompany,
  server,
  openApp,
}) => {
  const { driver, transport, stops, readBundle } = await createAcceptedTransport({ createCompany, server });
  await server.sendReports(transport.id, [buildEventInput("arrived", stops[0])]);
  const page = await openApp(driver, {
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    permissions: ["camera"],
  });
  const nameField = page.getByRole("textbox", { name: "Signer name" });
  await getButton(page, "Pickup done").click();
  await getButton(page, "Next").click();
  await nameField.fill("Test Signer");

  await getButton(page, "Finish").click();
  await expect(page.getByText("A signature is needed.")).toBeVisible();

  await test.step("field case Gesture conflict: a vertical stroke draws and does not scroll", async () => {
    const box = await getSignaturePad(page).boundingBox();
    await dragTouchUpwards(page, box.x + 100, box.y + 140);
    await expect(getSignaturePad(page)).toHaveAccessibleName("Signature pad, signed");
    expect(await countInkPixels(page)).toBeGreaterThan(500);
    expect((await getSignaturePad(page).boundingBox()).y).toBe(box.y);
    await dragTouchUpwards(page, 6, box.y + 140);
    await expect.poll(async () => (await getSignaturePad(page).boundingBox()).y).toBeLessThan(box.y);
  });

  await test.step("field case Blank signature: a cleared pad and 19 points are refused", async () => {
    await getButton(page, "Clear signature").click();
    await getButton(page, "Finish").click();
    await expect(page.getByText("A signature is needed.")).toBeVisible();
    expect(await countInkPixels(page)).toBe(0);
    await drawSignature(page, 19);
    await getButton(page, "Finish").click();
    await expect(page.getByText("That signature is too short.")).toBeVisible();
    expect(await readBundle()).toMatchObject({ stops: [{ status: "arrived" }, {}], proofs: [] });
    await getButton(page, "Clear signature").click();
    await drawSignature(page, 20);
  });

  await test.step("field case Lost signature: the strokes survive focus and rotation", async () => {
    const inkPixelCount = await countInkPixels(page);
    await nameField.click();
    expect(await countInkPixels(page)).toBe(inkPixelCount);
    await page.setViewportSize({ width: 640, height: 360 });
    await expect.poll(() => countInkPixels(page)).toBeGreaterThan(inkPixelCount);
    await page.setViewportSize({ width: 360, height: 640 });
  });

  await test.step("field case Process death: name, signature and photos come back", async () => {
    await getButton(page, "Add photos").click();
    await getButton(page, "Camera").click();
    await getButton(page, "Take photo").click();
    await expect(page.getByRole("heading", { name: "1 photo taken" })).toBeVisible();
    await page.reload();
    await expect(getButton(page, "Photo 1").locator("img")).toBeAttached();
    await getButton(page, "Back").click();
    await expect(nameField).toHaveValue("Test Signer");
    await expect.poll(() => countInkPixels(page)).toBeGreaterThan(500);
  });

  await getButton(page, "Finish").click();
  await expect.poll(readBundle).toMatchObject({
    stops: [{ status: "done" }, {}],
    proofs: [{ signer_name: "Test Signer", signature_point_count: 20 }],
    attachments: [{ kind: "signature" }, { mime: "image/jpeg" }, { is_summary: true }],
  });
});

test("a pickup shortage is carried into the delivery, with or without a signature", async ({
  createCompany,
  server,
  openApp,
}) => {
  const buildLine = (description, ordered_qty) => ({ description, ordered_qty, unit: "pcs" });
  const { driver, transport, stops, lines, readBundle } = await createAcceptedTransport(
    { createCompany, server },
    {
      stops: [
        buildStopRequest("pickup", { lines: [buildLine("Tiles", 10), buildLine("Grout", 6)] }),
        buildStopRequest("delivery", { lines: [buildLine("Tiles", 10), buildLine("Grout", 3)] }),
        buildStopRequest("delivery", { lines: [buildLine("Grout", 3)] }),
      ],
    },
  );
  const qty_changes = lines.slice(0, 2).map(({ id, ordered_qty }) => ({
    line_id: id,
    ordered_qty,
    actual_qty: ordered_qty - 2,
    reason: "short",
  }));
  await server.sendReports(transport.id, [
    buildHandoverInput(stops[0], { qty_changes }),
    buildEventInput("arrived", stops[1]),
  ]);
  const page = await openApp(driver);
  const groutField = page.getByRole("textbox", { name: /Grout/ });

  await getButton(page, "Delivery done").click();
  await expect(page.getByRole("textbox", { name: /Tiles/ })).toHaveValue("8");
  await expect(groutField).toHaveValue("");
  await getButton(page, "Next").click();
  await expect(page.getByText("Check the marked quantities.")).toBeVisible();

  await test.step("changing a quantity after signing needs a new signature", async () => {
    await groutField.fill("3");
    await getButton(page, "Next").click();
    await expect(page.getByText("Signing for 1 corrected quantity.")).toBeVisible();
    await drawSignature(page);
    await getButton(page, "Back").click();
    await groutField.fill("1");
    await page.getByRole("radio", { name: "Short" }).nth(1).click();
    await getButton(page, "Next").click();
    await getButton(page, "Sign again").click();
    await expect(getSignaturePad(page)).toHaveAccessibleName("Signature pad, empty");
  });

  await test.step("with the proof flag off only the quantities remain", async () => {
    await server.setLicenceFlags(transport.principal_id, { proof: false });
    await expect(page.getByRole("heading", { name: "Confirm delivery" })).toBeVisible();
    await getButton(page, "Finish").click();
    await expect.poll(readBundle).toMatchObject({
      stops: [{}, { status: "done", proof_id: null }, { status: "open" }],
      lines: [{}, {}, { actual_qty: 8, deviation_reason: "short" }, { actual_qty: 1 }, { actual_qty: null }],
    });
  });
});
