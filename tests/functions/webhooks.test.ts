import { webhookBodySchema } from "@tallyway/domain/webhooks/webhookSchemas";
import { finalizeProof } from "@tallyway/functions/reports/processUploadedAttachment";
import { submitReport } from "@tallyway/functions/reports/submitReport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { deliverMessages } from "@tallyway/functions/webhooks/deliverMessages";
import { dispatchMessages } from "@tallyway/functions/webhooks/dispatchMessages";
import { sweepWebhooks } from "@tallyway/functions/webhooks/sweepWebhooks";
import { Webhook } from "standardwebhooks";
import { beforeEach, expect, it, vi } from "vitest";
import { createLoopbackWebhookClient } from "../../dev/functions/createLoopbackWebhookClient";
import {
  buildEventInput,
  buildFile,
  buildHandoverInput,
  buildSignature,
  buildStopRequest,
} from "../support/domainFixtures";
import { createSeededIntegrationServer, startReceiver } from "../support/integrationServer";

vi.mock("firebase-functions/logger");

let server;
beforeEach(async () => {
  server = await createSeededIntegrationServer();
});

async function addEndpoint(settings = {}, getStatus = undefined) {
  const receiver = await startReceiver(getStatus);
  const { body } = await server.requestApi("POST", "/v1/webhook-endpoints", {
    url: receiver.url,
    ...settings,
  });
  const path = `/v1/webhook-endpoints/${body.id}`;
  const readLog = async () =>
    (await server.requestApi("GET", `${path}/deliveries`)).body.data.sort(
      (left, right) => left.sequence_number - right.sequence_number,
    );
  const listTypes = () => receiver.listMessages().map((message) => message.type);
  return { ...body, ...receiver, path, readLog, listTypes };
}

/** Reports `accepted` and then `stopEventTypes` at the pickup of a new transport, and returns its id. */
async function reportEvents(...stopEventTypes) {
  const { transport, stops } = await server.createTransport();
  await server.sendReports(transport.id, [
    buildEventInput("accepted"),
    ...stopEventTypes.map((type) => buildEventInput(type, stops[0])),
  ]);
  return transport.id;
}

async function forwardMessages(...transportIds) {
  await Promise.all([...transportIds, ...transportIds].map((id) => dispatchMessages(server.context, id)));
  await server.runTasks();
}

function runNextTask(client = server.client) {
  return deliverMessages(server.context, client, server.tasks.shift().data);
}

it("sends a whole transport once, in order, signed, and as the schema describes", async () => {
  const endpoint = await addEndpoint();
  const filteredEndpoint = await addEndpoint({ event_types: ["delivery", "completed"] });
  const { transport, stops, lines } = await server.createTransport({
    external_id: "order-1",
    stops: [buildStopRequest("pickup"), buildStopRequest("delivery", { external_id: "unload" })],
  });
  const { events, proofs } = await server.sendReports(transport.id, [
    buildEventInput("accepted"),
    buildHandoverInput(stops[0]),
    buildHandoverInput(stops[1], {
      note: "Łukasz took it\r\nX-Header: 1",
      qty_changes: [{ line_id: lines[1].id, ordered_qty: 10, actual_qty: 9, reason: "short" }],
      signature: buildSignature({ file: buildFile({ remote_key: `driver-1/${"a".repeat(64)}` }) }),
    }),
  ]);
  await finalizeProof(server.context, proofs[1]);
  await changeTransport(server.context, transport.id, (change) =>
    submitReport(change, buildEventInput("stop_reopened", stops[1], { note: "Wrong ramp" }), {
      id: "dispatcher-1",
      name: null,
      channel: "dispatcher",
    }),
  );
  await forwardMessages(transport.id);

  const messages = endpoint.requests.map(({ body, headers }) =>
    new Webhook(endpoint.secret).verify(body, headers),
  );
  expect(messages.map((message) => `${message.sequence_number} ${message.type} ${message.status}`)).toEqual([
    "1 accepted accepted",
    "2 pickup in_progress",
    "3 deviation completed",
    "4 delivery completed",
    "5 completed completed",
    "6 proof_uploaded completed",
    "7 stop_reopened in_progress",
  ]);
  const { id, occurred_at, note } = events.find((event) => event.type === "delivery");
  expect(messages[3]).toMatchObject({
    id,
    occurred_at,
    note,
    reference: "TR-1",
    external_id: "order-1",
    stop_seq: 2,
    stop_external_id: "unload",
    outcome: "partial",
    qty_changes: [{ line: "L1", ordered: 10, actual: 9 }],
  });
  expect(messages.map((message) => webhookBodySchema.parse(message))).toEqual(messages);
  expect(filteredEndpoint.listTypes()).toEqual(["delivery", "completed"]);
  expect((await server.requestApi("GET", "/v1/webhook-messages")).body.data).toEqual(messages);
});

it("field case Missing notification: the TMS hears of a rejection, a cancellation and a failed stop", async () => {
  const endpoint = await addEndpoint();
  const bundles = await Promise.all(
    ["rejected", "cancelled", "failed"].map((external_id) => server.createTransport({ external_id })),
  );
  const [rejected, , failed] = bundles;
  await server.sendReports(rejected.transport.id, [
    buildEventInput("rejected", null, { note: "No truck free" }),
  ]);
  await server.requestApi("POST", "/v1/transports/cancelled/cancel");
  const { transport } = await server.sendReports(failed.transport.id, [
    buildEventInput("accepted"),
    buildHandoverInput(failed.stops[0]),
    {
      kind: "incident",
      type: "other",
      description: "Gate closed",
      stop_id: failed.stops[1].id,
      line_ids: [failed.lines[1].id],
      stop_failure_reason: "closed",
    },
  ]);
  await forwardMessages(...bundles.map((bundle) => bundle.transport.id));

  const listMessagesOf = (externalId) =>
    endpoint.listMessages().filter((message) => message.external_id === externalId);
  expect(listMessagesOf("rejected")).toMatchObject([
    { type: "rejected", status: "rejected", note: "No truck free" },
  ]);
  expect(listMessagesOf("cancelled")).toMatchObject([{ type: "cancelled", status: "cancelled" }]);
  expect(transport.outcome).not.toBe("full");
  expect(listMessagesOf("failed").slice(-2)).toMatchObject([
    {
      type: "incident",
      stop_seq: 2,
      stop_failure_reason: "closed",
      lines: [{ line: "L1", description: "Floor tiles" }],
    },
    { type: "completed", status: "completed", outcome: transport.outcome },
  ]);
});

it.each([
  ["down", (index) => (index < 4 ? 503 : 204)],
  ["slow", (index) => (index === 1 ? null : 204)],
  ["failing every other request", (index) => (index % 2 === 0 ? 500 : 204)],
])("keeps order and ids with a receiver that is %s", async (_, getStatus) => {
  server = await createSeededIntegrationServer({ client: createLoopbackWebhookClient(1500) });
  const endpoint = await addEndpoint({}, getStatus);
  await forwardMessages(await reportEvents("arrived", "loaded"));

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

it("retries a dead endpoint for 72 hours without delaying another, then replays", async () => {
  let status = 503;
  const deadEndpoint = await addEndpoint({}, () => status);
  const liveEndpoint = await addEndpoint();
  const startedAt = Date.now();
  const setElapsedSeconds = (seconds) =>
    (server.context.getNow = () => new Date(startedAt + seconds * 1000).toISOString());
  setElapsedSeconds(0);
  await dispatchMessages(server.context, await reportEvents("arrived"));
  await Promise.all([runNextTask(), runNextTask()]);
  expect(liveEndpoint.listTypes()).toEqual(["accepted", "arrived"]);
  await expect(deliverMessages(server.context, server.client, server.tasks[0].data)).rejects.toThrow(
    "not_before",
  );

  setElapsedSeconds(72 * 3600 - 10);
  await runNextTask();
  expect(server.tasks).toMatchObject([{ delaySeconds: 2 }]);
  expect(await deadEndpoint.readLog()).toMatchObject([
    { status: "pending", attempt_count: 2, last_response_status: 503 },
    { status: "pending", attempt_count: 0 },
  ]);
  setElapsedSeconds(72 * 3600);
  await runNextTask();
  const log = await deadEndpoint.readLog();
  expect(log).toMatchObject([{ status: "failed" }, { status: "failed" }]);
  expect(server.tasks).toEqual([]);

  status = 204;
  for (const { id } of log.reverse())
    await server.requestApi("POST", `${deadEndpoint.path}/deliveries/${id}/replay`);
  await server.runTasks();
  expect(deadEndpoint.listMessages()).toEqual(liveEndpoint.listMessages());
});

it("sweeps up a lost trigger, a lost task and a task that died with its lease", async () => {
  const endpoint = await addEndpoint();
  const transportIds = await Promise.all([reportEvents(), reportEvents(), reportEvents()]);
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
  const endpoint = await addEndpoint();
  await dispatchMessages(server.context, await reportEvents("arrived"));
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
    await addEndpoint(),
    await addEndpoint(),
    await startReceiver(),
  ];
  await dispatchMessages(server.context, await reportEvents());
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

it("sends EDI with a control number that a retry keeps, and CP once", async () => {
  const x12Endpoint = await addEndpoint(
    { format: "x12", edi: { carrier_codes: { "carrier-1": "ABCD" } } },
    (index) => (index === 0 ? 500 : 204),
  );
  const edifactEndpoint = await addEndpoint({ format: "edifact" });
  await forwardMessages(await reportEvents("loaded", "pickup"));

  expect(
    x12Endpoint.requests.map(({ body }) => /~(B1\*\w+|AT7\*\w+).*IEA\*1\*(\d+)/.exec(body).slice(1)),
  ).toEqual([
    ["B1*ABCD", "000000001"],
    ["B1*ABCD", "000000001"],
    ["AT7*CP", "000000002"],
  ]);
  expect(edifactEndpoint.requests.map(({ body }) => /STS\+1\+(\d+)/.exec(body)[1])).toEqual([
    "6",
    "48",
    "13",
  ]);
  expect(edifactEndpoint.requests[0].headers["content-type"]).toBe("application/edifact");
});

it("gives concurrent pollers one stream without gaps, also when an older commit becomes visible late", async () => {
  async function pollMessages(poller) {
    const { body } = await server.requestApi("GET", `/v1/webhook-messages?limit=2&cursor=${poller.cursor}`);
    poller.cursor = body.next_cursor;
    poller.messages.push(...body.data);
    if (body.has_more) await pollMessages(poller);
  }
  const pollers = [0, 1].map(() => ({ cursor: "", messages: [] }));
  await reportEvents("arrived", "loaded");
  await Promise.all([reportEvents("arrived", "loaded"), ...pollers.map(pollMessages)]);
  await Promise.all(pollers.map(pollMessages));

  const lateTransportId = await reportEvents();
  await server.context.firestore
    .doc(`webhookMessages/${lateTransportId}_1`)
    .update({ created_at: new Date(0) });
  await Promise.all(pollers.map(pollMessages));
  expect(pollers[0].messages.map((message) => message.sequence_number)).toEqual([1, 2, 3, 1, 2, 3, 1]);
  expect(pollers[1]).toEqual(pollers[0]);
});
