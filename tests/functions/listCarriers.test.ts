import { beforeAll, expect, test } from "vitest";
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
