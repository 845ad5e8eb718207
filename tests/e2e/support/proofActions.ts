import { expect, type Locator, type Page } from "@playwright/test";

interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getSignaturePad(page: Page): Locator {
  return page.getByRole("img", { name: /^Signature pad/ });
}

/** Draws one stroke of exactly `pointCount` points. */
export async function drawSignature(page: Page, pointCount = 20): Promise<void> {
  const canvas = getSignaturePad(page).locator("canvas");
  await canvas.hover();
  const box = await canvas.boundingBox();
  if (!box) throw new Error("The signature canvas has no bounding box");
  for (let index = 0; index < pointCount; index++) {
    await page.mouse.move(box.x + 50 + index * 9 + Math.cos(index) * 22, box.y + 70 + Math.sin(index) * 34);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Answers the file chooser that the button `buttonName` opens. */
export async function chooseFiles(page: Page, buttonName: string, files: UploadFile[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: buttonName, exact: true }).click();
  await (await fileChooser).setFiles(files);
}

/** Returns a white image that shows `lines` in black. */
export async function drawTextImage(page: Page, lines: string[]): Promise<UploadFile> {
  const dataUrl = await page.evaluate((textLines) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 800, height: 600 });
    const context = canvas.getContext("2d");
    if (!context) throw new Error("The canvas has no 2D context");
    context.fillStyle = "white";
    context.fillRect(0, 0, canvas.width, canvas.height);
    Object.assign(context, { fillStyle: "black", font: "36px sans-serif" });
    textLines.forEach((line, index) => context.fillText(line, 60, 90 + index * 70));
    return canvas.toDataURL("image/png");
  }, lines);
  return {
    name: "image.png",
    mimeType: "image/png",
    buffer: Buffer.from(await (await fetch(dataUrl)).arrayBuffer()),
  };
}

/** Adds `count` distinct photos to the empty PhotoField on screen. */
export async function addGalleryPhotos(page: Page, count: number): Promise<void> {
  const files = await Promise.all(
    Array.from({ length: count }, (_, index) => drawTextImage(page, [`Photo ${index + 1}`])),
  );
  await chooseFiles(page, "Gallery", files);
  await expect(page.getByText(`${count} of 10`, { exact: true })).toBeVisible();
}

/** Completes the proof flow from its quantities step, and resolves once the flow has closed. */
export async function signProof(
  page: Page,
  { signerName = "Test Signer", photoCount = 0 } = {},
): Promise<void> {
  await page.getByRole("button", { name: "Next", exact: true }).click();
  await page.getByRole("textbox", { name: "Signer name" }).fill(signerName);
  await drawSignature(page);
  if (photoCount > 0) {
    await page.getByRole("button", { name: "Add photos" }).click();
    await addGalleryPhotos(page, photoCount);
  }
  await page.getByRole("button", { name: "Finish", exact: true }).click();
  await expect(page).not.toHaveURL(/\/proof$/);
}
