import { randomUUID } from "node:crypto";
import { buildEventInput } from "../support/domainFixtures";
import { openBoardRow } from "./support/dispatchActions";
import { DESKTOP_VIEWPORT, expect, test } from "./support/fixtures";
import { storeImage } from "./support/staffScenarios";

test("a dispatcher creates a transport on a phone and completes a scanned one at a desk", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany({ principal: { time_zone: "Europe/Bucharest" } });
  const dispatcher = await company.createUser("dispatcher");
  const page = await openApp(dispatcher);
  const getStop = (number) => page.getByRole("group", { name: `Stop ${number}`, exact: true });
  const getField = (number, label) => getStop(number).getByLabel(label).and(page.locator("input"));
  const clickButton = (name) => page.getByRole("button", { name, exact: true }).click();
  const setPin = async (number, coordinates) => {
    await getStop(number).getByRole("button", { name: "Map pin" }).click();
    await page.getByRole("dialog").getByRole("textbox").fill(coordinates);
    await clickButton("Done");
  };

  await test.step("errors appear beside their fields, and entries survive a reload", async () => {
    await clickButton("Add transports");
    await clickButton("New transport");
    await page.getByRole("textbox", { name: "Reference", exact: true }).fill("OWN-1");
    await getField(1, "Address").fill("Strada Portului 1, Constanța");
    await getField(1, "Window opens").fill("2030-01-15T08:00");
    await getField(1, "Window closes").fill("2030-01-15T07:00");
    await getStop(1).getByRole("button", { name: "Add goods" }).click();
    await getField(1, "Goods").fill("Roof tiles");
    await getField(1, "Quantity").fill("8,5555");
    await clickButton("Create transport");
    await expect(getStop(1)).toContainText("The window can't close before it opens.");
    await expect(getStop(1)).toContainText("Enter a number with up to 3 decimals.");
    await expect(getStop(2)).toContainText("Fill in this field.");
    await page.reload();
    await expect(getField(1, "Quantity")).toHaveValue("8,5555");
  });

  await test.step("the corrected order is stored with its window in the stop's zone", async () => {
    await getField(1, "Window closes").fill("2030-01-15T10:00");
    await getField(1, "Quantity").fill("8,5");
    await getField(2, "Address").fill("Hafenstraße 2, Passau");
    await clickButton("Same goods as stop 1");
    await setPin(2, "48.57, 13.46");
    await clickButton("Create transport");
    await expect(page).toHaveURL(/\/transports\//);
    const [transport, ...others] = await server.listDocuments("transports", {
      carrier_id: company.carrier.id,
    });
    expect(others).toEqual([]);
    const line = { description: "Roof tiles", ordered_qty: 8.5, unit: "pallets" };
    expect(await server.readBundle(transport.id)).toMatchObject({
      transport: { reference: "OWN-1", managed_by: "carrier" },
      stops: [
        { window_from: "2030-01-15T06:00:00.000Z", window_to: "2030-01-15T08:00:00.000Z" },
        { kind: "delivery", lat: 48.57, lng: 13.46 },
      ],
      lines: [line, line],
    });
    await clickButton("Back");
  });

  await test.step("a scan is completed beside its page and keeps its progress", async () => {
    const driver = await company.createUser("driver");
    const id = randomUUID();
    const [pickup, delivery] = [0, 1].map(() => ({ id: randomUUID(), address: "" }));
    await server.callAs(driver.id, "createScannedTransport", {
      id,
      principal_id: company.principal.id,
      reference: "SCAN-1",
      pickup,
      delivery,
      goods: null,
    });
    await server.sendReports(id, [
      { kind: "scan_pages", pages: [await storeImage(server, driver.id)] },
      buildEventInput("accepted"),
      buildEventInput("arrived", pickup),
    ]);
    await server.callAs(dispatcher.id, "setStopCoordinates", {
      transport_id: id,
      stop_id: delivery.id,
      lat: 50,
      lng: 6,
    });

    await page.setViewportSize(DESKTOP_VIEWPORT);
    await expect(page.getByRole("button", { name: "New transport" })).toBeVisible();
    await openBoardRow(page, "SCAN-1");
    await clickButton("Edit");
    await expect(page.getByRole("img", { name: "Page 1", exact: true })).toHaveJSProperty("naturalWidth", 1);
    await expect(page.getByRole("button", { name: "Remove stop 1" })).toBeDisabled();
    await getField(1, "Address").fill("Noorderlaan 127, Antwerp");
    await getField(2, "Address").fill("Am Blumenkampshof 8, Duisburg");
    await setPin(2, "51.44, 6.73");
    await clickButton("Add stop");
    await getField(3, "Address").fill("Ankerkade 5, Venlo");
    await clickButton("Move stop 3 up");
    await clickButton("Save");
    await expect(page.getByRole("region", { name: "Details" })).toContainText("Ankerkade 5, Venlo");
    expect((await server.readBundle(id)).stops).toMatchObject([
      { id: pickup.id, address: "Noorderlaan 127, Antwerp", status: "arrived" },
      { address: "Ankerkade 5, Venlo", lat: null },
      { id: delivery.id, lat: 51.44, lng: 6.73 },
    ]);
  });
});
