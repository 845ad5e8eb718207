import { buildEventInput, buildStopRequest } from "../support/domainFixtures";
import { expect, test, waitForServiceWorker } from "./support/fixtures";
import {
  getButton,
  getStopCard,
  getTimelineEntry,
  getTransportRow,
  getVisibleText,
} from "./support/transportActions";

/** Returns the value of a datetime-local input in a browser whose zone is UTC. */
function getLocalTime(offsetMinutes) {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString().slice(0, 16);
}

test("acceptance 3: accept; acceptance 9: location denied; acceptance 6: volume correction; acceptance 7: delay incident", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany({ principal: { time_zone: "UTC" } });
  const driver = await company.createUser("driver");
  const stops = ["pickup", "delivery", "delivery"].map((kind) => buildStopRequest(kind));
  const { transport, lines } = await company.createTransport({
    reference: "TR-1",
    driverId: driver.id,
    stops,
  });
  const readBundle = () => server.readBundle(transport.id);
  const page = await openApp(driver, { timezoneId: "UTC", permissions: [] });

  await test.step("accept the request", async () => {
    await getTransportRow(page, "TR-1").click();
    await expect(getButton(page, "Reject")).toBeVisible();
    await getButton(page, "Accept").dblclick();
    await expect(getTimelineEntry(page, "Accepted")).toContainText(driver.display_name);
    expect(await readBundle()).toMatchObject({
      transport: { status: "accepted" },
      events: [{ type: "accepted" }],
    });
  });

  await test.step("report an event without the location permission", async () => {
    await getButton(page, "Report event").click();
    await page.getByRole("radio", { name: "Arrived" }).click();
    await page.getByRole("textbox", { name: "Note" }).fill("At gate 4");
    await getButton(page, "Save").click();
    await expect(getTimelineEntry(page, "Arrived")).toContainText("No position");
    await expect.poll(readBundle).toMatchObject({
      transport: { status: "in_progress" },
      events: [{}, { type: "arrived", note: "At gate 4", lat: null, lng: null, accuracy_m: null }],
    });
    await getButton(page, "Report event").click();
    await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("");
    await getButton(page, "Back").click();
  });

  await test.step("correct 10 pieces to 8", async () => {
    await getStopCard(page, 1).click();
    await getButton(page, "Correct volumes").click();
    await page.getByRole("textbox", { name: "Actual quantity" }).fill("8");
    await getButton(page, "Save").click();
    await expect(getVisibleText(page, "Choose a reason.")).toBeVisible();
    await page.getByRole("radio", { name: "Short" }).click();
    await getButton(page, "Save").click();
    await expect(getTimelineEntry(page, "Deviation")).toContainText("−20%");
    await getButton(page, "Back").click();
    await expect(getStopCard(page, 1)).toContainText("−20%");
    await expect
      .poll(() => server.listDocuments("deviations", { transport_id: transport.id }))
      .toMatchObject([{ line_id: lines[0].id, ordered_qty: 10, actual_qty: 8, reason: "short" }]);
    expect((await readBundle()).events.at(-1).type).toBe("deviation");
  });

  await test.step("report a delay, whose draft survives a restart", async () => {
    await getButton(page, "Report incident").click();
    await page.getByRole("radio", { name: "Delay" }).click();
    await page.getByRole("textbox", { name: "Description" }).fill("Motorway closed");
    await page.getByLabel("Expected new arrival").fill(getLocalTime(-60));
    await getButton(page, "Save").click();
    await expect(getVisibleText(page, "The new arrival must be later than now.")).toBeVisible();
    expect(await readBundle()).toMatchObject({ transport: { eta: null }, incidents: [] });

    await page.reload();
    await expect(page.getByRole("textbox", { name: "Description" })).toHaveValue("Motorway closed");
    const newEta = getLocalTime(90);
    await page.getByLabel("Expected new arrival").fill(newEta);
    await getButton(page, "Save").click();
    await getTransportRow(page, "TR-1").click();
    await expect(getVisibleText(page, /^ETA at stop 2/)).toContainText(newEta.slice(-5));
    await expect.poll(readBundle).toMatchObject({
      transport: { eta: `${newEta}:00.000Z` },
      incidents: [{ type: "delay", description: "Motorway closed" }],
    });
  });

  await test.step("reach a stop out of order and fail it", async () => {
    await getStopCard(page, 3).click();
    await expect(page.getByRole("heading", { name: "Stop 3" })).toBeVisible();
    await getButton(page, "Arrived").click();
    await getButton(page, "Continue").click();
    await expect(getTimelineEntry(page, "Arrived")).toContainText("Stop 1 was still open.");
    await getButton(page, "Can't complete").click();
    await page.getByRole("radio", { name: "Site closed" }).click();
    await getButton(page, "Nobody on site").click();
    await getButton(page, "Save").click();
    await expect(getVisibleText(page, "Failed")).toBeVisible();
    await expect
      .poll(async () => (await readBundle()).stops[2])
      .toMatchObject({ status: "failed", failure_reason: "closed" });
    expect((await readBundle()).events.at(-1).note).toBe("Out of order: stop 3 before stop 1.");
  });
});

test("changes stay marked until opened, also offline, and a rejection needs a reason", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const driver = await company.createUser("driver");
  const { transport } = await company.createTransport({
    reference: "TR-1",
    external_id: "order-1",
    driverId: driver.id,
  });
  await company.createTransport({ reference: "TR-2", external_id: "order-2", driverId: driver.id });
  const page = await openApp(driver);
  await expect(getTransportRow(page, "TR-2")).toBeVisible();

  const stops = [buildStopRequest("pickup", { instructions: "Use gate 7" }), buildStopRequest("delivery")];
  const order = { carrier_id: company.carrier.id, stops };
  await company.fetchApi("PUT", "/v1/transports/order-1", { ...order, reference: "TR-1" });
  await company.fetchApi("PUT", "/v1/transports/order-2", {
    ...order,
    reference: "TR-2",
    status: "cancelled",
  });
  await expect(getTransportRow(page, "TR-1")).toContainText("Changed");
  await expect(getVisibleText(page, "TR-2 was cancelled.")).toBeVisible();

  await waitForServiceWorker(page);
  await page.context().setOffline(true);
  await getTransportRow(page, "TR-1").click();
  await expect(getVisibleText(page, /^Check the addresses/)).toBeVisible();
  await page.goto("/transports");
  await expect(getVisibleText(page, "TR-2 was cancelled.")).toBeVisible();
  await expect(getTransportRow(page, "TR-1")).not.toContainText("Changed");
  await page.context().setOffline(false);
  await expect
    .poll(() => server.readDocument(`transports/${transport.id}`))
    .toMatchObject({ seen_revision: transport.revision + 1 });

  await getTransportRow(page, "TR-1").click();
  await getButton(page, "Reject").click();
  await getButton(page, "Reject transport").click();
  await expect(getVisibleText(page, "Say why you are rejecting this transport.")).toBeVisible();
  await getButton(page, "No capacity").click();
  await getButton(page, "Reject transport").click();
  await expect(getTimelineEntry(page, "Rejected")).toContainText("No capacity");
  await expect
    .poll(() => server.readBundle(transport.id))
    .toMatchObject({
      transport: { status: "rejected" },
      events: [{ type: "rejected", note: "No capacity" }],
    });
});

test("a dispatcher reports an arrival on the driver's behalf with the actual time", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const [driver, dispatcher] = await Promise.all([
    company.createUser("driver"),
    company.createUser("dispatcher"),
  ]);
  const { transport } = await company.createTransport({ driverId: driver.id });
  await server.sendReports(transport.id, [buildEventInput("accepted")]);
  const page = await openApp(dispatcher, { path: `/transports/${transport.id}`, timezoneId: "UTC" });

  const actualTime = getLocalTime(-45);
  await getButton(page, "Report arrival").click();
  await page.getByLabel("Actual time").fill(actualTime);
  await getButton(page, "Save").click();
  await expect(getTimelineEntry(page, "Arrived")).toContainText("On the driver's behalf");
  await expect
    .poll(() => server.readBundle(transport.id))
    .toMatchObject({
      stops: [{ arrived_at: `${actualTime}:00.000Z`, arrival_source: "dispatcher" }, {}],
      events: [{}, { type: "arrived", channel: "dispatcher", user_id: dispatcher.id }],
    });
});
