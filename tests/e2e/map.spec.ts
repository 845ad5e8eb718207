import { addMinutes, buildEventInput, buildHandoverInput, buildStopRequest } from "../support/domainFixtures";
import { buildLatestPosition } from "../support/positionFixtures";
import { DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test } from "./support/fixtures";

const getTimeIn = (minutes) => addMinutes(new Date().toISOString(), minutes);

async function createRunningTransport(server, company, overrides, position = null, ageMinutes = 0) {
  const { transport, stops } = await company.createTransport(overrides);
  const bundle = await server.sendReports(transport.id, [
    buildEventInput("accepted"),
    buildHandoverInput(stops[0]),
  ]);
  const fix = { ...position, accuracy_m: 10, recorded_at: getTimeIn(-ageMinutes) };
  if (position) await server.writeDocuments({ latestPositions: [buildLatestPosition(transport, fix)] });
  return bundle;
}

test("acceptance 12: the map shows 3 pins, and a pin opens its stop", async ({ createCompany, openApp }) => {
  const company = await createCompany();
  const driver = await company.createUser("driver");
  const eindhoven = { address: "Achtseweg 12, 5651 Eindhoven", lat: 51.46, lng: 5.43 };
  const { transport, stops } = await company.createTransport({
    driverId: driver.id,
    stops: [
      buildStopRequest("pickup"),
      buildStopRequest("delivery", eindhoven),
      buildStopRequest("delivery"),
    ],
  });
  expect(stops[1]).toMatchObject(eindhoven);

  const page = await openApp(driver, { path: `/transports/${transport.id}` });
  await page.getByRole("button", { name: "Full map" }).click();
  await expect(page.getByRole("button", { name: "Zoom in" })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Pin \d/ })).toHaveCount(3);
  await page.getByRole("button", { name: `Pin 2: ${eindhoven.address}` }).click();
  await expect(page).toHaveURL(new RegExp(stops[1].id));
  await expect(page.getByText(eindhoven.address).filter({ visible: true }).first()).toBeVisible();
});

test("field case Stale position: the fleet map shows each truck's age, clustered, and no other company's", async ({
  server,
  createCompany,
  openApp,
}) => {
  const [company, otherCompany] = await Promise.all([createCompany(), createCompany()]);
  const [dispatcher, stakeholder, driver, otherDriver] = await Promise.all([
    ...["dispatcher", "stakeholder", "driver"].map((role) => company.createUser(role)),
    otherCompany.createUser("driver"),
  ]);
  const createTruck = (reference, ...position) =>
    createRunningTransport(server, company, { reference, driverId: driver.id }, ...position);
  const [{ transport }] = await Promise.all([
    createTruck("TR-EAST", { lat: 51.25, lng: 4.52 }),
    createTruck("TR-WEST", { lat: 51.25, lng: 4.48 }),
    createTruck("TR-STALE", { lat: 50.9, lng: 6.9 }, 61),
    createTruck("TR-SILENT"),
    createRunningTransport(
      server,
      otherCompany,
      { reference: "TR-FOREIGN", driverId: otherDriver.id },
      { lat: 51.25, lng: 4.5 },
    ),
  ]);

  async function checkFleetMap(user, viewport) {
    const page = await openApp(user, { path: "/fleet", viewport });
    const map = page.getByRole("group", { name: "Map" });
    await expect(page.getByText("4 transports on the road")).toBeVisible();
    await expect(
      map.getByRole("button", { name: /TR-STALE, not live, last position 1\sh ago/ }),
    ).toBeVisible();
    await expect(page.getByRole("button", { name: /TR-EAST ETA/ })).toBeVisible();
    await expect(page.getByRole("button", { name: /TR-STALE.*Not live:/ })).not.toContainText("ETA");
    await expect(page.getByRole("button", { name: /TR-SILENT/ })).toContainText("No position shared yet");
    await expect(page.getByText("TR-FOREIGN")).toHaveCount(0);

    await map.getByRole("button", { name: "2 transports here" }).click();
    await map.getByRole("button", { name: /^TR-EAST, last position/ }).click();
    await expect(page).toHaveURL(new RegExp(transport.id));
  }
  await Promise.all([
    checkFleetMap(dispatcher, DESKTOP_VIEWPORT),
    checkFleetMap(stakeholder, PHONE_VIEWPORT),
  ]);
});

test("the simulated truck gets an estimate, a delay offer and an arrival prompt", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const driver = await company.createUser("driver");
  await company.connectTms();
  const { transport } = await createRunningTransport(server, company, {
    driverId: driver.id,
    stops: [buildStopRequest("pickup"), buildStopRequest("delivery", { window_to: getTimeIn(30) })],
  });
  const readDelivery = async () => (await server.readBundle(transport.id)).stops[1];
  const page = await openApp(driver, { path: "/?truck" });
  const panel = page.getByRole("region", { name: "Simulated truck" });
  // The truck moves by the page's clock, which is paused between these steps.
  const startTime = Date.now();
  const setElapsedSeconds = (seconds) => page.clock.setFixedTime(startTime + seconds * 1000);

  await setElapsedSeconds(0);
  await panel.getByRole("button", { name: `Drive ${transport.reference}` }).click();
  await expect(page.getByText("Sharing your location")).toBeVisible();
  await expect(page.getByText(/^Estimated arrival /)).toBeVisible();
  await expect(page.getByRole("button", { name: "Report delay" })).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await company.listTmsMessages(transport.reference)))
    .toContain("eta_changed");

  await setElapsedSeconds(60);
  await expect(panel).toContainText("Parked");
  await setElapsedSeconds(200);
  const promptButton = page.getByRole("button", { name: /^Arrived at \d\d:\d\d\?$/ });
  await expect(promptButton).toBeVisible();
  expect((await readDelivery()).status).toBe("open");

  await promptButton.click();
  await expect(page.getByText(/^Waiting for/)).toBeVisible();
  await expect.poll(readDelivery).toMatchObject({
    status: "arrived",
    arrival_source: "detected",
    arrived_at: new Date(startTime + 60_000).toISOString(),
  });
});
