import { drawPalletPhoto } from "../../../dev/seed/drawSampleImages";

export async function selectChoices(page, ...names) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).click();
}

export async function sendText(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await selectChoices(page, "Send");
}

export async function pickPhoto(page, buttonName) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    selectChoices(page, buttonName),
  ]);
  await fileChooser.setFiles({ name: "photo.png", mimeType: "image/png", buffer: drawPalletPhoto() });
}

/** Fills in and submits the open signature dialog. */
export async function signStop(page, signerName) {
  await page.getByRole("textbox", { name: "Name of the signer" }).fill(signerName);
  const { x, y } = await page.getByRole("img", { name: "Signature" }).boundingBox();
  await page.mouse.move(x + 30, y + 120);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 40, { steps: 12 });
  await page.mouse.move(x + 260, y + 130, { steps: 12 });
  await page.mouse.up();
  await selectChoices(page, "Finish stop");
}
