import { expect } from "@playwright/test";

export function getBoardRow(page, reference) {
  return page
    .getByRole("region", { name: "Transport list" })
    .getByRole("group", { name: reference, exact: true });
}

/** Opens the transport: beside the list in a wide window, as its own screen on a phone. */
export function openBoardRow(page, reference) {
  return getBoardRow(page, reference).getByRole("button", { name: reference }).click();
}

/** Approves a pending driver on the Team tab of a dispatcher's `page`. */
export async function approveUser(page, displayName) {
  await page.getByRole("tab", { name: "Team" }).click();
  await page.getByRole("button", { name: `Approve ${displayName}` }).click();
  await expect(page.getByRole("button", { name: `Block ${displayName}` })).toBeVisible();
}

/** Completes the open assign sheet. */
export async function submitAssignSheet(page, driverName, { vehiclePlate } = {}) {
  const sheet = page.getByRole("dialog");
  await sheet.getByRole("radio", { name: driverName }).click();
  if (vehiclePlate) await sheet.getByRole("textbox", { name: "Vehicle plate" }).fill(vehiclePlate);
  await sheet.getByRole("button", { name: "Assign", exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Assigns an open transport on the Board tab of a dispatcher's `page`, at any viewport. */
export async function assignTransport(page, reference, driverName, options) {
  await page.getByRole("tab", { name: "Board" }).click();
  await getBoardRow(page, reference).getByRole("checkbox").click();
  await page
    .getByRole("toolbar", { name: "Selection" })
    .getByRole("button", { name: "Assign driver" })
    .click();
  await submitAssignSheet(page, driverName, options);
  await expect(getBoardRow(page, reference)).toContainText(driverName);
}
