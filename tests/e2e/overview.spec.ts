import { buildEventInput, buildHandoverInput } from "../support/domainFixtures";
import { expectAccessiblePage } from "./support/accessibility";
import { getBoardRow } from "./support/dispatchActions";
import { DESKTOP_VIEWPORT, expect, test } from "./support/fixtures";
import { buildTimedStops, createLinkedCompanies, getTimeFromNow } from "./support/staffScenarios";

/** Completes a transport whose pickup window closed 5 hours ago. A faulty one is late, short and damaged. */
async function completeTransport(server, company, { isFaulty, waitingMinutes, ...overrides }) {
  const driver = await company.createUser("driver");
  const { transport, stops, lines } = await company.createTransport({
    driverId: driver.id,
    stops: buildTimedStops(-300),
    ...overrides,
  });
  const arrivalMinutes = isFaulty ? -240 : -360;
  const [arrivedAt, finishedAt] = [arrivalMinutes, arrivalMinutes + waitingMinutes].map(getTimeFromNow);
  const faults = [
    { kind: "incident", type: "damage", description: "Two boxes crushed" },
    {
      kind: "deviation",
      stop_id: stops[0].id,
      qty_changes: [{ line_id: lines[0].id, ordered_qty: 10, actual_qty: 8, reason: "short" }],
    },
  ];
  await server.sendReports(
    transport.id,
    [buildEventInput("accepted"), buildEventInput("arrived", stops[0]), ...(isFaulty ? faults : [])],
    { occurredAt: arrivedAt },
  );
  await server.sendReports(
    transport.id,
    stops.map((stop) => buildHandoverInput(stop)),
    { occurredAt: finishedAt },
  );
}

async function expectFigures(page, expectedValues) {
  for (const [index, name] of ["On time", "In full", "Incidents", "Waiting time"].entries()) {
    await expect(page.getByRole("group", { name, exact: true }).getByRole("status")).toHaveText(
      expectedValues[index],
    );
  }
}

test("the overview sums only the viewer's transports and opens those behind a figure", async ({
  server,
  createCompany,
  openApp,
}) => {
  const { own, other } = await createLinkedCompanies(server, createCompany);
  await Promise.all([
    completeTransport(server, own, { reference: "GOOD-1", isFaulty: false, waitingMinutes: 10 }),
    completeTransport(server, own, {
      reference: "BAD-1",
      isFaulty: true,
      waitingMinutes: 50,
      principalId: other.principal.id,
    }),
    completeTransport(server, other, {
      reference: "GOOD-2",
      isFaulty: false,
      waitingMinutes: 20,
      principalId: own.principal.id,
    }),
  ]);

  const page = await openApp(await own.createUser("dispatcher"), {
    viewport: DESKTOP_VIEWPORT,
    colorScheme: "dark",
  });
  await page.getByRole("tab", { name: "Overview" }).click();
  await expectFigures(page, ["50%", "50%", "1", "30 min"]);
  await expect(page.getByRole("group", { name: "Other Principal" })).toContainText("50 min");
  await expectAccessiblePage(page);
  await page.getByRole("button", { name: "Show late transports" }).click();
  await expect(getBoardRow(page, "BAD-1")).toBeVisible();
  await expect(getBoardRow(page, "GOOD-1")).toBeHidden();
  await expectAccessiblePage(page);

  await page.getByRole("tab", { name: "Overview" }).click();
  await page.getByRole("button", { name: "Definition: In full" }).click();
  await expect(page).toHaveURL(/help.*in_full/);

  const phonePage = await openApp(await own.createUser("stakeholder"), { path: "/overview" });
  await expectFigures(phonePage, ["100%", "100%", "0", "15 min"]);
  await phonePage.getByRole("button", { name: "Carrier", exact: true }).click();
  await phonePage.getByRole("radio", { name: "Other Carrier" }).click();
  await expectFigures(phonePage, ["100%", "100%", "0", "20 min"]);
  await phonePage.getByRole("group", { name: "Filters" }).getByRole("button", { name: "–" }).click();
  await phonePage.getByLabel("First day").fill("2020-01-01");
  await phonePage.getByLabel("Last day").fill("2020-01-02");
  await phonePage.getByRole("button", { name: "Apply" }).click();
  await expectFigures(phonePage, ["–", "–", "0", "–"]);
});
