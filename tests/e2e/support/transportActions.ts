export function getButton(page, name) {
  return page.getByRole("button", { name, exact: true });
}

/** Ignores the screens that stay mounted below the top of the stack. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getTransportRow(page, reference) {
  return page.getByRole("button", { name: new RegExp(`^${reference} `) });
}

export function getStopCard(page, seq) {
  return page.getByRole("button", { name: new RegExp(`^Stop ${seq} · `) });
}

export function getTimelineEntry(page, title) {
  return page.getByRole("group", { name: "Timeline" }).getByRole("article", { name: title, exact: true });
}

export async function searchReference(page, reference) {
  await page.getByRole("textbox", { name: "Reference" }).fill(reference);
  await getButton(page, "Search").click();
}
