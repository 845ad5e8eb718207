import { webhookBodySchema } from "@tallyway/domain/webhooks/webhookSchemas";
import { finalizeProof } from "@tallyway/functions/reports/processUploadedAttachment";
import { submitReport } from "@tallyway/functions/reports/submitReport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { Webhook } from "standardwebhooks";
import { beforeEach, expect, it, vi } from "vitest";
import {
  buildEventInput,
  buildFile,
  buildHandoverInput,
  buildSignature,
  buildStopRequest,
} from "../support/domainFixtures";
import { createWebhookServer } from "../support/webhookServer";

vi.mock("firebase-functions/logger");

let server;
beforeEach(async () => {
  server = await createWebhookServer();
});

it("sends a whole transport once, in order, signed, and as the schema describes", async () => {
  const endpoint = await server.addEndpoint();
  const filteredEndpoint = await server.addEndpoint({ event_types: ["delivery", "completed"] });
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
  await server.forwardMessages(transport.id);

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

it("field case Missing notification: the TMS receives a rejection, a cancellation and a failed stop", async () => {
  const endpoint = await server.addEndpoint();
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
  await server.forwardMessages(...bundles.map((bundle) => bundle.transport.id));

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

it("sends EDI with a control number that a retry keeps, and CP once", async () => {
  const x12Endpoint = await server.addEndpoint(
    { format: "x12", edi: { carrier_codes: { "carrier-1": "ABCD" } } },
    (index) => (index === 0 ? 500 : 204),
  );
  const edifactEndpoint = await server.addEndpoint({ format: "edifact" });
  await server.forwardMessages(await server.reportEvents("loaded", "pickup"));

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
  await server.reportEvents("arrived", "loaded");
  await Promise.all([server.reportEvents("arrived", "loaded"), ...pollers.map(pollMessages)]);
  await Promise.all(pollers.map(pollMessages));

  const lateTransportId = await server.reportEvents();
  await server.context.firestore
    .doc(`webhookMessages/${lateTransportId}_1`)
    .update({ created_at: new Date(0) });
  await Promise.all(pollers.map(pollMessages));
  expect(pollers[0].messages.map((message) => message.sequence_number)).toEqual([1, 2, 3, 1, 2, 3, 1]);
  expect(pollers[1]).toEqual(pollers[0]);
});
