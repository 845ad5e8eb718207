import { setLicensedFeatures } from "@tallyway/functions/admin/companies";
import { beforeEach, expect, it, vi } from "vitest";
import { buildUser } from "../support/domainFixtures";
import { createSeededIntegrationServer } from "../support/integrationServer";

vi.mock("firebase-functions/logger");

let server;
beforeEach(async () => {
  server = await createSeededIntegrationServer();
});

it("changes licence flags only within licensed_features", async () => {
  await server.requestApi("PATCH", "/v1/principal", {
    licence_flags: { chat: false },
    free_waiting_minutes: 90,
  });
  await setLicensedFeatures(server.context, "principal-1", ["chat", "events"]);
  const refusal = await server.requestApi("PATCH", "/v1/principal", {
    licence_flags: { chat: true, gps: true },
  });
  expect(refusal.body).toMatchObject({ status: 403, errors: [{ field: "licence_flags.gps" }] });
  expect((await server.requestApi("PATCH", "/v1/principal", { licensed_features: ["gps"] })).status).toBe(
    422,
  );
  expect(await server.getApiBody("/v1/principal")).toMatchObject({
    free_waiting_minutes: 90,
    licence_flags: { chat: false, events: true, gps: false },
  });
  expect((await setLicensedFeatures(server.context, "principal-1", ["gps"])).licence_flags.gps).toBe(true);
});

it("approves its stakeholders but no carrier user, and shows no invite code", async () => {
  await server.writeDocuments({ users: [buildUser("stakeholder", { id: "applicant", status: "pending" })] });
  expect((await server.getApiBody("/v1/stakeholders?status=pending")).data).toMatchObject([
    { id: "applicant" },
  ]);
  await server.requestApi("PATCH", "/v1/stakeholders/applicant", { status: "active" });
  expect((await server.readDocument("users/applicant")).status).toBe("active");
  expect((await server.requestApi("PATCH", "/v1/stakeholders/driver-1", { status: "blocked" })).status).toBe(
    404,
  );

  const oldCode = await server.getApiBody("/v1/access-code");
  const { body: newCode } = await server.requestApi("POST", "/v1/access-code/rotate");
  expect(newCode).not.toEqual(oldCode);
  expect(await server.getApiBody("/v1/access-code")).toEqual(newCode);
  expect((await server.getApiBody("/v1/carriers")).data).toEqual([
    { id: "carrier-1", name: "Test Carrier" },
    { id: "carrier-2", name: "Other Carrier" },
  ]);
});
