import { beforeAll, describe, expect, test } from "vitest";
import {
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  buildTransportRequest,
} from "../support/domainFixtures";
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

describe("a carrier's transport that duplicates an order of the principal", () => {
  const readTransport = (id) => server.readDocument(`transports/${id}`);
  const cancelTransport = (transport_id) =>
    server.callAs("dispatcher-1", "cancelTransport", { transport_id, reason: "Entered twice" });

  async function importOrder(reference) {
    const requests = [buildTransportRequest({ external_id: reference, reference })];
    const { results } = await server.callAs("dispatcher-1", "upsertTransports", {
      principal_id: "principal-1",
      requests,
    });
    return results[0];
  }

  async function createDuplicates(reference) {
    const { transport_id: importedId } = await importOrder(reference);
    const { transport } = await server.createTransport({ reference, driverId: null });
    expect(transport.duplicate_of).toBe(importedId);
    return { importedId, orderedId: transport.id };
  }

  test("is cancelled once, which clears the order's mark; the order itself cannot be cancelled", async () => {
    const { importedId, orderedId } = await createDuplicates("DUP-1");
    await expect(cancelTransport(orderedId)).rejects.toMatchObject({ code: "permission-denied" });
    await cancelTransport(importedId);
    await cancelTransport(importedId);
    expect(await importOrder("DUP-1")).toMatchObject({ result: "unchanged", transport_id: importedId });
    expect(await server.readBundle(importedId)).toMatchObject({
      transport: { status: "cancelled", attention_kinds: [] },
      events: [{ type: "cancelled", note: "Entered twice", user_id: "dispatcher-1", channel: "dispatcher" }],
    });
    expect(await readTransport(orderedId)).toMatchObject({
      status: "requested",
      attention_kinds: ["unassigned"],
    });
  });

  test("clears the order's mark when it gets another reference", async () => {
    const { importedId, orderedId } = await createDuplicates("DUP-2");
    await server.callAs("dispatcher-1", "editTransport", {
      transport_id: importedId,
      revision: (await readTransport(importedId)).revision,
      reference: "DUP-3",
      stops: [buildStopRequest("pickup")],
    });
    expect((await readTransport(orderedId)).duplicate_of).toBeNull();
  });
});
