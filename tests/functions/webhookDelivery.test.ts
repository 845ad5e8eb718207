import { deliverMessages } from "@tallyway/functions/webhooks/deliverMessages";
import { dispatchMessages } from "@tallyway/functions/webhooks/dispatchMessages";
import { sweepWebhooks } from "@tallyway/functions/webhooks/sweepWebhooks";
import { beforeEach, expect, it, vi } from "vitest";
import { createLoopbackWebhookClient } from "../../dev/functions/createLoopbackWebhookClient";
import { startReceiver } from "../support/integrationServer";
import { createWebhookServer } from "../support/webhookServer";

vi.mock("firebase-functions/logger");

let server;
beforeEach(async () => {
  server = await createWebhookServer();
});

function runNextTask(client = server.client) {
  return deliverMessages(server.context, client, server.tasks.shift().data);
}

it.each([
  ["down", (index) => (index < 4 ? 503 : 204)],
  ["slow", (index) => (index === 1 ? null : 204)],
  ["failing every other request", (index) => (index % 2 === 0 ? 500 : 204)],
])("keeps order and ids with a receiver that is %s", async (_, getStatus) => {
  server = await createWebhookServer({ client: createLoopbackWebhookClient(1500) });
  const endpoint = await server.addEndpoint({}, getStatus);
  await server.forwardMessages(await server.reportEvents("arrived", "loaded"));

  const log = await endpoint.readLog();
  const attemptedIds = endpoint.requests.map(({ headers }) => headers["webhook-id"]);
  expect(log.map((delivery) => delivery.status)).toEqual(["delivered", "delivered", "delivered"]);
  expect(attemptedIds.length).toBeGreaterThan(3);
  expect(attemptedIds.filter((id, index) => id !== attemptedIds[index - 1])).toEqual(
    log.map((delivery) => delivery.message_id),
  );
  expect([...new Set(endpoint.listTypes())]).toEqual(["accepted", "arrived", "loaded"]);
  expect(new Set(endpoint.requests.map(({ body }) => body)).size).toBe(3);
});

it("retries a failing endpoint for 72 hours without delaying another, then replays", async () => {
  let status = 503;
  const failingEndpoint = await server.addEndpoint({}, () => status);
  const healthyEndpoint = await server.addEndpoint();
  const startedAt = Date.now();
  const setElapsedSeconds = (seconds) =>
    (server.context.getNow = () => new Date(startedAt + seconds * 1000).toISOString());
  setElapsedSeconds(0);
  await dispatchMessages(server.context, await server.reportEvents("arrived"));
  await Promise.all([runNextTask(), runNextTask()]);
  expect(healthyEndpoint.listTypes()).toEqual(["accepted", "arrived"]);
  await expect(deliverMessages(server.context, server.client, server.tasks[0].data)).rejects.toThrow(
    "not_before",
  );

  setElapsedSeconds(72 * 3600 - 10);
  await runNextTask();
  expect(server.tasks).toMatchObject([{ delaySeconds: 2 }]);
  expect(await failingEndpoint.readLog()).toMatchObject([
    { status: "pending", attempt_count: 2, last_response_status: 503 },
    { status: "pending", attempt_count: 0 },
  ]);
  setElapsedSeconds(72 * 3600);
  await runNextTask();
  const log = await failingEndpoint.readLog();
  expect(log).toMatchObject([{ status: "failed" }, { status: "failed" }]);
  expect(server.tasks).toEqual([]);

  status = 204;
  for (const { id } of log.reverse())
    await server.requestApi("POST", `${failingEndpoint.path}/deliveries/${id}/replay`);
  await server.runTasks();
  expect(failingEndpoint.listMessages()).toEqual(healthyEndpoint.listMessages());
});

it("recovers a lost trigger, a lost task and a task that crashed while holding its lease", async () => {
  const endpoint = await server.addEndpoint();
  const transportIds = await Promise.all([
    server.reportEvents(),
    server.reportEvents(),
    server.reportEvents(),
  ]);
  for (const id of transportIds.slice(1)) await dispatchMessages(server.context, id);
  await new Promise((resolve) => void runNextTask({ postMessage: () => new Promise(() => resolve()) }));
  server.tasks.length = 0;

  server.advanceClock(300);
  await sweepWebhooks(server.context);
  await server.runTasks();
  expect(
    endpoint
      .listMessages()
      .map((message) => message.transport_id)
      .sort(),
  ).toEqual(transportIds.sort());
});

it("continues a queue whose lease a concurrent write took", async () => {
  const endpoint = await server.addEndpoint();
  await dispatchMessages(server.context, await server.reportEvents("arrived"));
  const [{ id }] = await endpoint.readLog();
  const reference = server.context.firestore.doc(`webhookDeliveries/${id}`);
  await runNextTask({
    postMessage: () => reference.update({ sweep_at: server.context.getNow() }).then(() => 204),
  });
  await server.runTasks();
  expect(await endpoint.readLog()).toMatchObject([{ status: "delivered" }, { status: "delivered" }]);
});

it("sends pending deliveries to a changed URL, and none to a deleted endpoint", async () => {
  const [movedEndpoint, deletedEndpoint, receiver] = [
    await server.addEndpoint(),
    await server.addEndpoint(),
    await startReceiver(),
  ];
  await dispatchMessages(server.context, await server.reportEvents());
  await server.requestApi("PUT", movedEndpoint.path, { url: receiver.url });
  await server.requestApi("DELETE", deletedEndpoint.path);
  await server.runTasks();
  expect((await server.requestApi("POST", `${movedEndpoint.path}/test`)).body).toEqual({
    response_status: 204,
    error: null,
  });
  expect(receiver.listMessages()).toMatchObject([{ type: "accepted" }, { type: "test" }]);
  expect([...movedEndpoint.requests, ...deletedEndpoint.requests]).toEqual([]);
});

it("accepts a listed webhook endpoint as its update", async () => {
  await server.requestApi("POST", "/v1/webhook-endpoints", {
    url: (await startReceiver()).url,
    format: "x12",
  });
  const [endpoint] = (await server.getApiBody("/v1/webhook-endpoints")).data;
  const changedEndpoint = { ...endpoint, event_types: ["delivery"] };
  await server.requestApi("PUT", `/v1/webhook-endpoints/${endpoint.id}`, { ...changedEndpoint, id: "other" });
  expect((await server.getApiBody("/v1/webhook-endpoints")).data).toEqual([changedEndpoint]);
});
