import { listReportWrites } from "@tallyway/domain/reports/reportDocuments";
import { processPendingReports } from "@tallyway/functions/transports/changeTransport";
import { buildEventInput, buildHandoverInput, buildReport, NOW } from "../support/domainFixtures";
import { assignTransport, getBoardRow, openBoardRow, submitAssignSheet } from "./support/dispatchActions";
import { DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test } from "./support/fixtures";
import { signProof } from "./support/proofActions";
import { signIn } from "./support/signIn";
import {
  buildTimedStops,
  createLinkedCompanies,
  startReadCounter,
  storeBoardRows,
} from "./support/staffScenarios";
import { getButton, getTimelineEntry } from "./support/transportActions";

const MINUTES_PER_DAY = 1440;

function expectRows(page, references) {
  const rows = page
    .getByRole("region", { name: "Transport list" })
    .getByRole("group", { name: /^[A-Z]+-\d+$/ });
  return expect(rows).toHaveText(references.map((reference) => new RegExp(reference)));
}

async function chooseFilter(page, filterName, optionName) {
  await page.getByRole("group", { name: "Filters" }).getByRole("button", { name: filterName }).click();
  await page.getByRole("dialog").getByRole("radio", { name: optionName }).click();
}

test("a dispatcher filters, searches and assigns on the board, and a stakeholder reads it", async ({
  server,
  createCompany,
  openApp,
}) => {
  const { own, other } = await createLinkedCompanies(server, createCompany);
  const dispatcher = await own.createUser("dispatcher");
  const driver = await own.createUser("driver", { display_name: "Own Driver" });
  await other.createUser("driver", { display_name: "Foreign Driver" });
  const first = await own.createTransport({ reference: "TR-1", stops: buildTimedStops(60) });
  const second = await own.createTransport({
    reference: "TR-2",
    stops: buildTimedStops(120, { customer_reference: "PO-7788" }),
  });
  await own.createTransport({
    reference: "TR-3",
    principalId: other.principal.id,
    driverId: driver.id,
    stops: buildTimedStops(20 * MINUTES_PER_DAY),
  });
  const rejected = await own.createTransport({ reference: "TR-4", driverId: driver.id });
  await server.sendReports(rejected.transport.id, [buildEventInput("rejected", null, { note: "No truck" })]);
  await other.createTransport({
    reference: "TR-5",
    principalId: own.principal.id,
    stops: buildTimedStops(180),
  });
  const page = await openApp(dispatcher, { viewport: DESKTOP_VIEWPORT });
  const clearFilters = () => page.getByRole("button", { name: "Clear filters" }).click();
  const details = page.getByRole("region", { name: "Details" });

  await test.step("filters and search", async () => {
    await expectRows(page, ["TR-1", "TR-2", "TR-3"]);
    await chooseFilter(page, "Principal", "Other Principal");
    await expectRows(page, ["TR-3"]);
    await clearFilters();
    await chooseFilter(page, "Driver", "Own Driver");
    await chooseFilter(page, "Status", "Rejected");
    await expectRows(page, ["TR-4"]);
    await clearFilters();
    await page.getByRole("button", { name: "Date", exact: true }).click();
    await page.getByRole("button", { name: "Next 7 days" }).click();
    await expectRows(page, ["TR-1", "TR-2"]);
    await clearFilters();
    await page.keyboard.press("/");
    await page.keyboard.type(" po-77");
    await expectRows(page, ["TR-2"]);
    await page.getByRole("textbox", { name: "Search transports" }).fill("TR-5");
    await expect(page.getByText("No transport matches.")).toBeVisible();
    await clearFilters();
    await expectRows(page, ["TR-1", "TR-2", "TR-3"]);
  });

  await test.step("assigning many by keyboard", async () => {
    for (const [key, { transport }] of [
      ["ArrowDown", first],
      ["j", second],
    ]) {
      await page.keyboard.press(key);
      await expect(details).toContainText(transport.reference);
      await page.keyboard.press("x");
    }
    await expect(page.getByText("2 selected")).toBeVisible();
    await page.keyboard.press("a");
    await expect(page.getByRole("dialog").getByRole("radio")).toHaveText([
      /Own Driver1 open transport/,
      /Myself.*Free/,
    ]);
    await submitAssignSheet(page, "Own Driver", { vehiclePlate: "1-ABC-123" });
    for (const reference of ["TR-1", "TR-2"])
      await expect(getBoardRow(page, reference)).toContainText("Own Driver");
    expect(await server.readDocument(`transports/${first.transport.id}`)).toMatchObject({
      driver_id: driver.id,
      vehicle_plate: "1-ABC-123",
    });
  });

  await test.step("a bookmark, and unassigning", async () => {
    await chooseFilter(page, "Principal", "Test Principal");
    await expect(page).toHaveURL(new RegExp(`principal=${own.principal.id}`));
    await page.reload();
    await expectRows(page, ["TR-1", "TR-2"]);
    await details.getByRole("button", { name: "Reassign" }).click();
    await page.getByRole("button", { name: "Unassign", exact: true }).click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(getBoardRow(page, "TR-2")).toContainText("No driver");
    await page.keyboard.press("Escape");
    await expect(details).toBeHidden();
  });

  await test.step("driving a transport myself on a phone", async () => {
    await page.setViewportSize(PHONE_VIEWPORT);
    await assignTransport(page, "TR-2", dispatcher.display_name);
    await expect(page.getByRole("tab", { name: "Transports" })).toBeVisible();
    await openBoardRow(page, "TR-2");
    await expect(page).toHaveURL(new RegExp(`/transports/${second.transport.id}`));
    for (const name of ["Accept", "Arrived"]) await getButton(page, name).click();
    await expect
      .poll(() => server.readBundle(second.transport.id))
      .toMatchObject({ events: [{ type: "accepted" }, { type: "arrived", channel: "app" }] });
    await getButton(page, "Back").click();
  });

  await test.step("signing on a driver's behalf", async () => {
    await server.sendReports(first.transport.id, [
      buildEventInput("accepted"),
      buildEventInput("arrived", first.stops[0]),
    ]);
    await openBoardRow(page, "TR-1");
    await getButton(page, "Pickup done").click();
    await signProof(page);
    await expect(getTimelineEntry(page, "Proof of pickup")).toContainText("On the driver's behalf");
    await expect
      .poll(() => server.readBundle(first.transport.id))
      .toMatchObject({ proofs: [{ user_id: dispatcher.id, channel: "dispatcher", status: "uploaded" }] });
  });

  await test.step("the stakeholder's board", async () => {
    const stakeholderPage = await openApp(await own.createUser("stakeholder"), {
      viewport: DESKTOP_VIEWPORT,
    });
    await stakeholderPage.getByRole("tab", { name: "Board" }).click();
    await expectRows(stakeholderPage, ["TR-1", "TR-2", "TR-5"]);
    await openBoardRow(stakeholderPage, "TR-1");
    await expect(stakeholderPage.getByRole("region", { name: "Details" })).toContainText("Floor tiles");
    await expect(stakeholderPage.getByRole("checkbox")).toHaveCount(0);
    await expect(
      stakeholderPage.getByRole("button", {
        name: /^(Assign|Reassign|Accept|New transport|Needs attention)/,
      }),
    ).toHaveCount(0);
    await stakeholderPage.setViewportSize(PHONE_VIEWPORT);
    await expect(stakeholderPage.getByRole("region", { name: "Details" })).toBeHidden();
    await chooseFilter(stakeholderPage, "Carrier", "Other Carrier");
    await expectRows(stakeholderPage, ["TR-5"]);
  });
});

test("the board's reads follow the rows shown, not the transports stored", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  await storeBoardRows(server, company, 400);
  const page = await openApp(null, { viewport: DESKTOP_VIEWPORT });
  const getReadCount = await startReadCounter(page);
  await page.reload();
  await signIn(page, await company.createUser("dispatcher"));

  await expect(getBoardRow(page, "LOAD-0")).toBeVisible();
  await expect(page.getByRole("button", { name: "Unassigned: 99+" })).toBeVisible();
  const openingReadCount = await getReadCount();
  expect(openingReadCount).toBeGreaterThan(25);
  expect(openingReadCount).toBeLessThan(50);

  await getBoardRow(page, "LOAD-24").scrollIntoViewIfNeeded();
  await expect(getBoardRow(page, "LOAD-26")).toBeAttached();
  expect((await getReadCount()) - openingReadCount).toBeLessThan(75);

  await test.step("an incident on the oldest transport precedes hundreds of unassigned ones", async () => {
    const [lastRow] = await server.listDocuments("transports", {
      carrier_id: company.carrier.id,
      reference: "LOAD-399",
    });
    const incidentFields = {
      incident_count: 1,
      open_incident_count: 1,
      attention_kinds: ["open_incidents", "unassigned"],
    };
    await server.writeDocuments({
      transports: [{ ...lastRow, ...incidentFields, created_at: "2020-01-01T00:00:00.000Z" }],
    });
    await page.getByRole("button", { name: /^Needs attention/ }).click();
    await expect(page.getByRole("group", { name: /^LOAD-\d+$/ }).first()).toContainText("LOAD-399");
  });
});

test("the board shows a report before the server has processed it, and never steps back", async ({
  server,
  createCompany,
  openApp,
}) => {
  const company = await createCompany();
  const driver = await company.createUser("driver");
  const bundle = await company.createTransport({ reference: "TR-1", driverId: driver.id });
  const page = await openApp(await company.createUser("dispatcher"), { viewport: DESKTOP_VIEWPORT });
  const row = getBoardRow(page, "TR-1");
  const shownStatuses = await row.evaluateHandle((element) => {
    const statuses = ["Requested"];
    new MutationObserver(() => {
      const [status] = element.textContent.match(/Requested|Accepted|Rejected|In progress/);
      if (status !== statuses.at(-1)) statuses.push(status);
    }).observe(element, { subtree: true, childList: true, characterData: true });
    return statuses;
  });

  /** The trigger ignores a document that is created with `received_at`, and an update fires none. */
  async function storeWithoutTrigger(input) {
    const report = buildReport(bundle, input, { userId: driver.id });
    for (const receivedAt of [NOW, null]) {
      const batch = server.context.firestore.batch();
      for (const { collectionName, id, fields } of listReportWrites(
        { ...report, attachments: [] },
        company.carrier.id,
      ))
        batch.set(server.context.firestore.doc(`${collectionName}/${id}`), {
          ...fields,
          received_at: receivedAt,
        });
      await batch.commit();
    }
  }

  await storeWithoutTrigger(buildEventInput("accepted"));
  await expect(row).toContainText("Accepted");
  await storeWithoutTrigger(buildEventInput("rejected"));
  await storeWithoutTrigger(buildHandoverInput(bundle.stops[0]));
  await expect(row).toContainText("1 of 2");
  expect(await server.readDocument(`transports/${bundle.transport.id}`)).toMatchObject({
    status: "requested",
  });

  await processPendingReports(server.context, bundle.transport.id);

  await expect(row).toContainText("Failed reports");
  expect(await shownStatuses.jsonValue()).toEqual(["Requested", "Accepted", "In progress"]);
});
