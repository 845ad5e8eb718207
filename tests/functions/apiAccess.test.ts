import { issueApiKey, revokeApiKey } from "@tallyway/functions/admin/apiKeys";
import { createDriverLink, createTrackingLink } from "@tallyway/functions/links/manageLinks";
import { dispatchMessages } from "@tallyway/functions/webhooks/dispatchMessages";
import { createWebhookEndpoint } from "@tallyway/functions/webhooks/webhookEndpoints";
import { info as logInfo } from "firebase-functions/logger";
import { beforeAll, expect, it, vi } from "vitest";
import {
  buildEventInput,
  buildHandoverInput,
  buildTransportRequest,
  buildUser,
} from "../support/domainFixtures";
import { createSeededIntegrationServer } from "../support/integrationServer";
import { buildIdToken, createMediaClient } from "../support/mediaRequests";

vi.mock("firebase-functions/logger");

const LINK_TOKEN = "driver-link-token";
const ENDPOINT_SETTINGS = { url: "https://tms.example.test/webhook" };

/** Each operation on the resources of `principal-1`: its status for that principal and for `principal-2`. */
const OPERATIONS = {
  upsertTransport: {
    path: "/v1/transports/order-1",
    own: 200,
    other: 422,
    flag: "digital_intake",
    body: buildTransportRequest(),
  },
  importTransports: { own: 200, other: 422, flag: "digital_intake", body: [buildTransportRequest()] },
  listTransports: { own: 200, other: 200 },
  getTransport: { own: 200, other: 404 },
  listEvents: { own: 200, other: 404 },
  listIncidents: { own: 200, other: 404, flag: "incidents" },
  listProofs: { own: 200, other: 404, flag: "proof" },
  listFiles: { own: 200, other: 404 },
  downloadFile: { own: 409, other: 404 },
  getPosition: { own: 200, other: 404, flag: "gps" },
  createTrackingLink: { own: 201, other: 404, flag: "tracking" },
  revokeTrackingLink: { own: 204, other: 404 },
  sendConversationMessage: {
    own: 200,
    other: 410,
    body: { message_id: "1", link_token: LINK_TOKEN, text: "" },
  },
  cancelTransport: { own: 200, other: 404 },
  getPrincipal: { own: 200, other: 200 },
  updatePrincipal: { own: 200, other: 200, body: { free_waiting_minutes: 60 } },
  listCarriers: { own: 200, other: 200 },
  listStakeholders: { own: 200, other: 200 },
  updateStakeholder: { own: 200, other: 404, body: { status: "blocked" } },
  getAccessCode: { own: 200, other: 200 },
  rotateAccessCode: { own: 200, other: 200 },
  listWebhookMessages: { own: 200, other: 200 },
  createWebhookEndpoint: { own: 201, other: 201, body: ENDPOINT_SETTINGS },
  listWebhookEndpoints: { own: 200, other: 200 },
  updateWebhookEndpoint: { own: 200, other: 404, body: ENDPOINT_SETTINGS },
  testWebhookEndpoint: { own: 200, other: 404 },
  listWebhookDeliveries: { own: 200, other: 404 },
  replayWebhookDelivery: { own: 202, other: 404 },
  deleteWebhookEndpoint: { own: 204, other: 404 },
};

let server, document, routes, parameters, otherKey, revokedKey;

beforeAll(async () => {
  server = await createSeededIntegrationServer({
    client: { protocols: ["https:"], postMessage: async () => 204 },
  });
  otherKey = await issueApiKey(server.context, "principal-2");
  revokedKey = await issueApiKey(server.context, "principal-1");
  await server.requestWithKey(revokedKey.key, "GET", "/v1/principal");
  await revokeApiKey(server.context, revokedKey.id);

  const endpoint = await createWebhookEndpoint(server.context, "principal-1", ENDPOINT_SETTINGS);
  const { transport, stops } = await server.createTransport({ external_id: "order-1" });
  const { attachments } = await server.sendReports(transport.id, [
    buildEventInput("accepted"),
    buildHandoverInput(stops[0]),
  ]);
  await dispatchMessages(server.context, transport.id);
  const [delivery] = await server.listDocuments("webhookDeliveries");
  const linkDriver = { transport_id: transport.id, driver_name: "Link Driver", vehicle_plate: "" };
  await createDriverLink(server.context, buildUser("dispatcher"), linkDriver, LINK_TOKEN);
  parameters = {
    link_id: (await createTrackingLink(server.context, transport, null)).id,
    external_id: transport.id,
    file_id: attachments[0].id,
    user_id: "stakeholder-1",
    endpoint_id: endpoint.id,
    delivery_id: delivery.id,
  };

  document = (await server.requestWithKey(null, "GET", "/v1/openapi.json")).body;
  routes = Object.fromEntries(
    Object.entries(document.paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, { operationId }]) => [
        operationId,
        [
          method.toUpperCase(),
          OPERATIONS[operationId]?.path ?? path.replace(/{(\w+)}/g, (_, name) => parameters[name]),
        ],
      ]),
    ),
  );
});

it("publishes an OpenAPI document whose every operation this file tests", () => {
  expect(Object.keys(routes).sort()).toEqual(Object.keys(OPERATIONS).sort());
  const referencedNames = [...JSON.stringify(document).matchAll(/#\/components\/schemas\/(\w+)/g)].map(
    (match) => match[1],
  );
  expect(Object.keys(document.components.schemas)).toEqual(
    expect.arrayContaining([...referencedNames, "WebhookMessage"]),
  );
});

it.each(Object.entries(OPERATIONS))("guards %s", async (operationId, { own, other, flag, body }) => {
  const sendRequest = (key) => server.requestWithKey(key, ...routes[operationId], body);
  expect((await sendRequest(null)).status).toBe(401);
  expect((await sendRequest(revokedKey.key)).status).toBe(401);

  const otherResponse = await sendRequest(otherKey.key);
  expect(otherResponse.status).toBe(other);
  const privateIds = other < 300 ? [...Object.values(parameters), "principal-1", "carrier-1"] : [];
  for (const id of privateIds) expect(JSON.stringify(otherResponse.body)).not.toContain(id);

  if (flag) {
    await server.setLicenceFlags("principal-1", { [flag]: false });
    const { status } = await sendRequest(server.key);
    await server.setLicenceFlags("principal-1", { [flag]: true });
    expect(status).toBe(403);
  }
  expect((await sendRequest(server.key)).status).toBe(own);
});

it("does not replay another principal's delivery through one's own endpoint", async () => {
  const { id } = await createWebhookEndpoint(server.context, "principal-2", ENDPOINT_SETTINGS);
  const path = `/v1/webhook-endpoints/${id}/deliveries/${parameters.delivery_id}/replay`;
  expect((await server.requestWithKey(otherKey.key, "POST", path)).status).toBe(404);
});

it("accepts a key only on the API, and no other credential there", async () => {
  await server.context.auth.createUser({ uid: "stakeholder-1" });
  for (const credential of [LINK_TOKEN, buildIdToken(server.projectId, "stakeholder-1")])
    expect((await server.requestWithKey(credential, "GET", "/v1/transports")).status).toBe(401);
  for (const credential of [LINK_TOKEN, server.key]) {
    const headers = { authorization: `Bearer ${credential}` };
    expect((await createMediaClient(server, null).sendRequest("POST", "/urls", { headers })).status).toBe(
      401,
    );
  }
});

it("neither stores nor logs a key, and logs no request data", async () => {
  const { status } = await server.requestApi("PUT", "/v1/transports/order-1", buildTransportRequest());
  expect(logInfo).toHaveBeenLastCalledWith("API request", {
    method: "PUT",
    route: "/v1/transports/:external_id",
    status,
    principalId: "principal-1",
    durationMs: expect.any(Number),
  });
  expect(JSON.stringify(await server.listDocuments("apiKeys"))).not.toContain(server.key);
});

it("limits requests per principal and unknown keys per address", async () => {
  const limitedServer = await createSeededIntegrationServer({
    rateLimits: { requestsPerMinute: 2, unknownKeysPerMinute: 2 },
  });
  const { key: unusedKey } = await issueApiKey(limitedServer.context, "principal-2");
  for (const [key, address, expectedStatus] of [
    [limitedServer.key, "client-a", 200],
    ["unknown-1", "client-a", 401],
    ["unknown-2", "client-a", 401],
    ["unknown-3", "client-a", 429],
    [unusedKey, "client-a", 429],
    [limitedServer.key, "client-a", 200],
    [limitedServer.key, "client-b", 429],
    [unusedKey, "client-b", 200],
  ]) {
    const { status, headers } = await limitedServer.requestWithKey(key, "GET", "/v1/principal", undefined, {
      "x-forwarded-for": address,
    });
    expect([status, Number(headers.get("retry-after")) > 0]).toEqual([
      expectedStatus,
      expectedStatus === 429,
    ]);
  }
});
