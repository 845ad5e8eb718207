import { beforeAll, expect, test } from "vitest";
import { buildEventInput, buildHandoverInput } from "../support/domainFixtures";
import { createTestServer } from "../support/testServer";

const server = createTestServer();

beforeAll(server.seedCompanies);

test("a stakeholder gets only the ids and names of their principal's carriers", async () => {
  expect(await server.callAs("stakeholder-2", "listCarriers", {})).toEqual({
    carriers: [{ id: "carrier-2", name: "Other Carrier" }],
  });
});

test.each(["driver-1", "dispatcher-1"])("%s cannot list carriers", async (userId) => {
  await expect(server.callAs(userId, "listCarriers", {})).rejects.toMatchObject({
    code: "permission-denied",
  });
});

test("a driver's latest position is deleted when their trip ends, and not before", async () => {
  const { transport, stops } = await server.createTransport();
  const storePosition = (userId) =>
    server.writeDocuments({ latestPositions: [{ id: `${transport.id}_${userId}` }] });
  await server.sendReports(transport.id, [buildEventInput("accepted"), buildEventInput("arrived", stops[0])]);
  await storePosition("driver-1");

  await server.sendReports(transport.id, [buildHandoverInput(stops[0])]);
  expect(await server.listDocuments("latestPositions")).toHaveLength(1);

  await server.callAs("dispatcher-1", "assignDriver", {
    transport_ids: [transport.id],
    driver_id: "dispatcher-1",
  });
  expect(await server.listDocuments("latestPositions")).toEqual([]);

  await storePosition("dispatcher-1");
  await server.sendReports(transport.id, [buildHandoverInput(stops[1])]);
  expect(await server.listDocuments("latestPositions")).toEqual([]);
});
