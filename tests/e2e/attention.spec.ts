import { randomUUID } from "node:crypto";
import { addChatMessage } from "@tallyway/functions/chat/addChatMessage";
import { buildEventInput, buildHandoverInput, buildReport, buildSignature } from "../support/domainFixtures";
import { buildLatestPosition } from "../support/positionFixtures";
import { getBoardRow, openBoardRow, submitAssignSheet } from "./support/dispatchActions";
import { DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test } from "./support/fixtures";
import { buildTimedStops, createLinkedCompanies, getTimeFromNow, storeImage } from "./support/staffScenarios";
import { getTimelineEntry } from "./support/transportActions";

const TOPICS = [
  "Failed reports",
  "Incidents",
  "Past window",
  "Waiting too long",
  "Unassigned",
  "Not accepted",
  "Proof missing",
  "Deviations",
  "Change unseen",
  "Possible duplicate",
  "Position stale",
  "Unread chats",
  "To approve",
];

/** Gives `company` exactly one item of each topic, and returns the transport with the failed report. */
async function storeAttentionItems(server, company, dispatcher) {
  const driver = await company.createUser("driver", { display_name: "First Driver" });
  const nextDriver = await company.createUser("driver", { display_name: "Next Driver" });
  await company.createUser("driver", { display_name: "New Driver", status: "pending" });
  await company.createTransport({ reference: "LATE-1", stops: buildTimedStops(-30) });

  const { transport, stops, lines } = await company.createTransport({
    reference: "DOCK-1",
    driverId: driver.id,
  });
  const qty_changes = [{ line_id: lines[0].id, ordered_qty: 10, actual_qty: 8, reason: "short" }];
  await server.sendReports(
    transport.id,
    [
      buildEventInput("accepted"),
      buildEventInput("arrived", stops[0]),
      { kind: "deviation", stop_id: stops[0].id, qty_changes },
      { kind: "incident", type: "damage", description: "Two boxes crushed" },
      buildEventInput("pickup", stops[0]),
    ],
    { occurredAt: getTimeFromNow(-180) },
  );
  const { id: transport_id, principal_id } = transport;
  const fix = { lat: 51.26, lng: 4.41, accuracy_m: 10, recorded_at: getTimeFromNow(-70) };
  await server.writeDocuments({
    latestPositions: [buildLatestPosition(transport, fix)],
  });
  await addChatMessage(server.context, transport_id, {
    user_id: driver.id,
    author_name: driver.display_name,
    author_role: "driver",
    text: "Which gate?",
  });

  const swapped = await company.createTransport({ reference: "SWAP-1", driverId: driver.id });
  const arrived = await server.sendReports(swapped.transport.id, [
    buildEventInput("accepted"),
    buildEventInput("arrived", swapped.stops[0]),
  ]);
  await server.callAs(dispatcher.id, "assignDriver", {
    transport_ids: [swapped.transport.id],
    driver_id: nextDriver.id,
  });
  const signature = buildSignature({ file: await storeImage(server, driver.id) });
  const report = buildReport(arrived, buildHandoverInput(arrived.stops[0], { signature }), {
    userId: driver.id,
    occurredAt: getTimeFromNow(0),
  });
  await server.callAs(driver.id, "createFailedReport", { report });

  const [pickup, delivery] = [0, 1].map(() => ({ id: randomUUID(), address: "" }));
  await server.callAs(driver.id, "createScannedTransport", {
    id: randomUUID(),
    principal_id,
    reference: "late-1",
    pickup,
    delivery,
    goods: null,
  });
  return swapped.transport;
}

test("each attention topic is counted, opens its fix and can be handled", async ({
  server,
  createCompany,
  openApp,
}) => {
  const { own, other } = await createLinkedCompanies(server, createCompany);
  const dispatcher = await own.createUser("dispatcher");
  const swapped = await storeAttentionItems(server, own, dispatcher);
  await other.createTransport({ principalId: own.principal.id, stops: buildTimedStops(-30) });
  await other.createUser("driver", { status: "pending" });
  const page = await openApp(dispatcher, { viewport: DESKTOP_VIEWPORT });
  const sheet = page.getByRole("dialog");
  const getCounter = (topic) => page.getByRole("button", { name: `${topic}: 1`, exact: true });
  const clickEntry = (topic, action) =>
    page.getByRole("group", { name: topic }).getByRole("button", { name: action }).click();

  for (const topic of TOPICS) await expect(getCounter(topic)).toBeVisible();
  await expect(
    getBoardRow(page, "DOCK-1").getByRole("img", { name: /Last position 1\sh ago/ }),
  ).toBeVisible();

  await test.step("accepting a proof signed before a driver swap", async () => {
    await getCounter("Failed reports").click();
    await clickEntry("Failed reports", "Review");
    await expect(sheet).toContainText("Signed by Test Signer");
    await expect(sheet.locator("img")).toHaveJSProperty("naturalWidth", 1);
    await sheet.getByRole("button", { name: "Dismiss" }).click();
    await expect(page.getByText("Report dismissed")).toBeVisible();
    await expect(sheet).toBeHidden();
    await page.getByRole("button", { name: "Open", exact: true }).click();
    await openBoardRow(page, "SWAP-1");
    await page.getByRole("button", { name: "More", exact: true }).click();
    await page
      .getByRole("region", { name: "Details" })
      .getByRole("button", { name: "Failed reports" })
      .click();
    await expect(sheet.getByText("Dismissed")).toBeVisible();
    await sheet.getByRole("button", { name: "Accept report" }).click();
    await expect(sheet.getByText("Accepted", { exact: true })).toBeVisible();
    await sheet.getByRole("button", { name: "Close" }).click();
    expect((await server.readBundle(swapped.id)).stops[0].status).toBe("done");
  });

  await test.step("reopening that stop and moving its pin", async () => {
    await page.getByRole("button", { name: "Reopen a stop" }).click();
    await sheet.getByRole("button", { name: "Reopen stop" }).click();
    await expect(sheet).toContainText("Fill in this field.");
    await sheet.getByRole("textbox", { name: "Reason" }).fill("Wrong trailer loaded");
    await sheet.getByRole("button", { name: "Reopen stop" }).click();
    await expect(page.getByRole("region", { name: "Details" })).toContainText("Wrong trailer loaded");
    await page.getByRole("button", { name: "Set a stop's pin" }).click();
    await sheet.getByRole("textbox").fill("51.3, 4.3");
    await sheet.getByRole("button", { name: "Save pin" }).click();
    await expect(sheet).toBeHidden();
    expect((await server.readBundle(swapped.id)).stops[0]).toMatchObject({
      status: "open",
      lat: 51.3,
      lng: 4.3,
      coordinates_source: "pin",
    });
    await page.getByRole("button", { name: "Close details" }).click();
  });

  await test.step("fixes on a phone", async () => {
    await page.getByRole("button", { name: /^Needs attention/ }).click();
    await page.setViewportSize(PHONE_VIEWPORT);
    await expect(page.getByRole("button", { name: "Add transports" })).toBeVisible();
    for (const [topic, action, expectedUrl] of [
      ["Position stale", "Ask driver", /support_driver/],
      ["Waiting too long", "Open stop", /\/stops\//],
      ["Proof missing", "Add proof", /proof/],
    ]) {
      await clickEntry(topic, action);
      await expect(page).toHaveURL(expectedUrl);
      await page.getByRole("button", { name: "Back", exact: true }).click();
    }
    await clickEntry("Unassigned", "Assign");
    await submitAssignSheet(page, "Next Driver");
    await clickEntry("New Driver", "Approve New Driver");
    await expect(page.getByRole("group", { name: "New Driver" })).toBeHidden();
  });

  await test.step("marking the rest handled", async () => {
    const buttons = page.getByRole("button", { name: "Mark handled" });
    // Three items are fixed, and the assignment added a second "Not accepted".
    for (let itemCount = TOPICS.length - 2; itemCount > 0; itemCount--) {
      await expect(buttons).toHaveCount(itemCount);
      await buttons.first().click();
    }
    await expect(page.getByText("Nothing needs attention")).toBeVisible();
  });

  await test.step("cancelling the scanned duplicate", async () => {
    await page.getByRole("button", { name: "Open", exact: true }).click();
    await openBoardRow(page, "late-1");
    await page.getByRole("button", { name: "More", exact: true }).click();
    await page.getByRole("button", { name: "Cancel transport" }).click();
    await sheet.getByRole("textbox", { name: "Reason" }).fill("Scanned twice");
    await sheet.getByRole("button", { name: "Cancel transport" }).click();
    await expect(getTimelineEntry(page, "Cancelled")).toContainText("Scanned twice");
  });
});
