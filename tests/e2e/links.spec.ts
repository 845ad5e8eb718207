import AxeBuilder from "@axe-core/playwright";
import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import { storeMedia } from "@tallyway/functions/media/mediaFiles";
import { processUploadedAttachment } from "@tallyway/functions/reports/processUploadedAttachment";
import { drawPalletPhoto } from "../../dev/seed/drawSampleImages";
import {
  addMinutes,
  buildEventInput,
  buildHandoverInput,
  buildSignature,
  buildStopRequest,
} from "../support/domainFixtures";
import { expect, test } from "./support/fixtures";
import { pickPhoto, selectChoices, sendText, signStop } from "./support/linkActions";

const MARKUP = `</script><img src=x onerror="throw 1">{{url}}$t(name)`;
const SMALL_VIEWPORT = { width: 360, height: 640 };

function buildOrder() {
  const tiles = { description: "Floor tiles", ordered_qty: 10, unit: "pcs" };
  const adhesive = { description: MARKUP, ordered_qty: 2, unit: "pallets" };
  return {
    stops: [
      buildStopRequest("pickup", { lines: [tiles, adhesive], instructions: MARKUP }),
      buildStopRequest("delivery", { lines: [tiles] }),
      buildStopRequest("delivery", { lines: [adhesive], company_name: MARKUP }),
    ],
  };
}

/** Reports the job of the test below in the documents that the app writes. */
async function runJobInApp(server, company) {
  const driver = await company.createUser("driver");
  const { transport, stops, lines } = await company.createTransport({ ...buildOrder(), driverId: driver.id });
  const file = await storeMedia(server.context, driver.id, drawPalletPhoto());
  const buildHandover = (stop, shortLine, documents = []) =>
    buildHandoverInput(stop, {
      qty_changes: shortLine
        ? [{ line_id: shortLine.id, ordered_qty: 10, actual_qty: 8, reason: "short" }]
        : [],
      signature: buildSignature({ signer_name: MARKUP, file, documents }),
    });
  const new_eta = addMinutes(server.context.getNow(), 45);
  const inputs = [
    buildEventInput("accepted"),
    buildEventInput("arrived", stops[0]),
    buildHandover(stops[0], lines[0], [file]),
    { kind: "incident", type: "delay", description: "45 min late", stop_id: stops[1].id, new_eta },
    buildEventInput("position"),
    buildEventInput("arrived", stops[1]),
    { kind: "incident", type: "damage", description: MARKUP, stop_id: stops[1].id, photos: [file] },
    buildHandover(stops[1], lines[2]),
    buildEventInput("arrived", stops[2]),
    buildHandover(stops[2]),
  ];
  for (const input of inputs) {
    const fix = { lat: 51.3, lng: 5, accuracy_m: 10, recorded_at: server.context.getNow() };
    const { attachments } = await server.sendReports(
      transport.id,
      [input],
      input.type === "position" ? { fix } : {},
    );
    for (const attachment of input.signature ? attachments : [])
      await processUploadedAttachment(server.context, attachment);
  }
  return transport;
}

/** Returns the messages of a transport's reports in order, without their ids, times and channel. */
async function readTmsMessages(server, company, { id, reference }) {
  const { last_sequence_number: messageCount } = await server.readDocument(`transports/${id}`);
  await expect.poll(() => company.listTmsMessages(reference)).toHaveLength(messageCount);
  // Predictions depend on when the position's trigger runs.
  const messages = (await company.listTmsMessages(reference)).filter(({ type }) => type !== "eta_changed");
  const variableKey = /(^|_)(id|at|eta|reference|sequence_number|channel|url|mime)$/;
  return JSON.parse(JSON.stringify(messages, (key, value) => (variableKey.test(key) ? undefined : value)));
}

async function expectValidLinkPage(page) {
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await expect(page.locator("img[src=x]")).toHaveCount(0);
}

test("a three-stop transport runs to completed by link, and the TMS gets the app's messages", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  await company.connectTms();
  const dispatcher = await company.createUser("dispatcher");
  const { transport, stops } = await company.createTransport(buildOrder());
  const { url } = await server.callAs(dispatcher.id, "createDriverLink", {
    transport_id: transport.id,
    driver_name: "Link Driver",
    vehicle_plate: "",
  });
  const page = await openApp(null, {
    path: url,
    viewport: SMALL_VIEWPORT,
    permissions: ["geolocation"],
    geolocation: { latitude: 51.3, longitude: 5, accuracy: 10 },
  });

  await page.getByRole("button", { name: "Accept" }).dblclick();
  await selectChoices(page, "I have arrived", "Pickup done", "Change a quantity", "Floor tiles: 10 pcs");
  await sendText(page, "8");
  await selectChoices(page, "Short");
  await expect(page.getByText("8 pcs instead of 10 pcs")).toBeVisible();
  await page.reload();
  await selectChoices(page, "Quantities are correct");
  await pickPhoto(page, "Photograph the paper");
  await selectChoices(page, "No more pages", "Sign");
  await expectValidLinkPage(page);

  await page.route("**/messages?*", (route) => route.abort());
  await signStop(page, MARKUP);
  await expect(page.getByText("Not sent yet").last()).toBeVisible();
  await page.reload();
  await expect(page.getByText("Not sent yet").last()).toBeVisible();
  await page.unrouteAll();

  await sendText(page, "45 min late");
  await selectChoices(page, "Yes", "Something else", "Send my position");
  await addChatMessage(server.context, transport.id, {
    user_id: dispatcher.id,
    author_name: MARKUP,
    author_role: "dispatcher",
    text: `Dock 4 ${MARKUP}`,
  });
  await selectChoices(page, "I have arrived", "Report an incident", "Damage");
  await expect(page.getByText(`Dock 4 ${MARKUP}`)).toBeAttached();
  await sendText(page, MARKUP);
  await pickPhoto(page, "Add a photo");
  await selectChoices(page, "Send report", "Delivery done", "Quantities are correct", "No paper", "Sign");
  await signStop(page, MARKUP);

  const response = await company.fetchApi("POST", `/v1/transports/${transport.external_id}/tracking-links`, {
    stop_id: stops[2].id,
  });
  const trackingPage = await openApp(null, {
    path: (await response.json()).url,
    locale: "de-DE",
    colorScheme: "dark",
  });
  await expect(trackingPage.getByRole("heading", { name: "Unterwegs" })).toBeVisible();
  await trackingPage.clock.install();
  await trackingPage.getByRole("combobox").selectOption("English");
  await trackingPage.reload();

  await expect(page.getByRole("button", { name: "I have arrived" })).toBeVisible();
  await page.context().setOffline(true);
  await selectChoices(page, "I have arrived", "Delivery done", "Quantities are correct", "No paper");
  await selectChoices(page, "Sign");
  // The signature dialog stays open while the queued answers are sent.
  await page.context().setOffline(false);
  await expect(page.getByText(/Not sent yet|Sending…/)).toHaveCount(0);
  await signStop(page, MARKUP);
  await expect(page.getByRole("heading", { name: "The transport is completed" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Report an incident" })).toBeEnabled();
  await trackingPage.clock.fastForward(20_000);
  await expect(trackingPage.getByText(`Signed by ${MARKUP}`)).toBeVisible();
  await expect(trackingPage.getByRole("img", { name: "Signature" })).not.toHaveJSProperty("naturalWidth", 0);
  await expectValidLinkPage(page);
  await expectValidLinkPage(trackingPage);

  expect(await server.readDocument(`transports/${transport.id}`)).toMatchObject({
    status: "completed",
    outcome: "partial",
  });
  const appTransport = await runJobInApp(server, company);
  expect(await readTmsMessages(server, company, transport)).toEqual(
    await readTmsMessages(server, company, appTransport),
  );
});

test("staff create and revoke links, and a revoked page keeps its unsent photo", async ({
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const { transport } = await company.createTransport();
  const path = `/transports/${transport.id}`;
  const app = await openApp(await company.createUser("dispatcher"), { path });
  const openCreatedLink = async (staffApp) => {
    await selectChoices(staffApp, "Create link");
    const page = await openApp(null, {
      path: await staffApp.getByText(/\/link\//).innerText(),
      viewport: SMALL_VIEWPORT,
    });
    await selectChoices(staffApp, "Done");
    return page;
  };

  await selectChoices(app, "Driver link");
  await app.getByRole("textbox", { name: "Driver or subcontractor" }).fill("Link Driver");
  const driverPage = await openCreatedLink(app);
  await selectChoices(driverPage, "Accept");
  await expect(app.getByText(/Link Driver.*Driver link/)).toBeVisible();
  const stakeholderApp = await openApp(await company.createUser("stakeholder"), { path });
  await selectChoices(stakeholderApp, "Tracking link");
  const trackingPage = await openCreatedLink(stakeholderApp);
  await expect(trackingPage.getByRole("heading", { name: "Scheduled" })).toBeVisible();
  await expect(stakeholderApp.getByRole("button", { name: "Driver link" })).toHaveCount(0);

  await driverPage.context().setOffline(true);
  await pickPhoto(driverPage, "Send a photo");
  await expect(driverPage.getByText("No connection")).toBeVisible();
  await selectChoices(app, "Driver link", "Revoke: Link Driver", "Revoke");
  await expect(app.getByText("There is no active link.")).toBeVisible();
  await driverPage.context().setOffline(false);
  await expect(driverPage.getByText("Ask your dispatcher for a new link.")).toBeVisible();
  await driverPage.reload();
  await expect(driverPage.getByRole("link", { name: "Save image" })).toBeVisible();
  await expect(driverPage.getByText(transport.reference)).toHaveCount(0);
});
