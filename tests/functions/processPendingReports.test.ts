import { processUploadedAttachment } from "@tallyway/functions/reports/processUploadedAttachment";
import { sweepReports } from "@tallyway/functions/reports/sweepReports";
import { cancelTransport } from "@tallyway/functions/transports/cancelTransport";
import { changeTransport, processPendingReports } from "@tallyway/functions/transports/changeTransport";
import { beforeAll, describe, expect, test } from "vitest";
import { buildEventInput, buildFile, buildHandoverInput, buildReport } from "../support/domainFixtures";
import { createTestServer } from "../support/testServer";

const server = createTestServer();
const { context } = server;
const REMOTE_KEY = `driver-1/${"a".repeat(64)}`;

beforeAll(server.seedCompanies);

async function listMessageTypes(transportId) {
  const messages = await server.listDocuments("webhookMessages", { transport_id: transportId });
  messages.sort((left, right) => left.sequence_number - right.sequence_number);
  expect(messages.map((message) => message.sequence_number)).toEqual(messages.map((_, index) => index + 1));
  return messages.map((message) => message.payload.type);
}

async function createAcceptedTransport() {
  const { transport } = await server.createTransport();
  return server.sendReports(transport.id, [buildEventInput("accepted")]);
}

function cancelStoredTransport(transportId) {
  return changeTransport(context, transportId, (change) => cancelTransport(change, null));
}

function markUploaded(report) {
  return {
    ...report,
    attachments: report.attachments.map((file) => ({
      ...file,
      remote_key: REMOTE_KEY,
      upload_state: "uploaded",
    })),
  };
}

describe("processPendingReports", () => {
  test("overlapping and repeated calls apply a backlog once, in order", async () => {
    const bundle = await server.createTransport();
    const { transport, stops, lines } = bundle;
    const qty_changes = [{ line_id: lines[1].id, ordered_qty: 10, actual_qty: 8, reason: "short" }];
    const inputs = [
      buildEventInput("accepted"),
      buildEventInput("arrived", stops[0]),
      buildHandoverInput(stops[0]),
      buildHandoverInput(stops[1], { qty_changes }),
    ];
    for (const input of inputs) await server.storeReport(buildReport(bundle, input));

    await Promise.all([1, 2, 3].map(() => processPendingReports(context, transport.id)));
    await processPendingReports(context, transport.id);

    const stored = await server.readBundle(transport.id);
    expect(stored.transport).toMatchObject({ status: "completed", outcome: "partial", deviation_count: 1 });
    expect(stored.events.map((event) => event.author_name)).toEqual(Array(5).fill("Test driver"));
    expect(await listMessageTypes(transport.id)).toEqual([
      "accepted",
      "arrived",
      "pickup",
      "deviation",
      "delivery",
      "completed",
    ]);
    expect(await server.listDocuments("deviations", { transport_id: transport.id })).toMatchObject([
      { ordered_qty: 10, actual_qty: 8, reason: "short" },
    ]);
  });

  test("a cancellation does not overtake a stored proof", async () => {
    const bundle = await createAcceptedTransport();
    await server.storeReport(buildReport(bundle, buildHandoverInput(bundle.stops[0])));
    await cancelStoredTransport(bundle.transport.id);
    expect(await listMessageTypes(bundle.transport.id)).toEqual(["accepted", "pickup", "cancelled"]);
  });

  test("a malformed report is refused and blocks nothing behind it", async () => {
    const bundle = await createAcceptedTransport();
    const { transport, stops } = bundle;
    await server.storeReport(
      buildReport(bundle, { kind: "deviation", stop_id: stops[0].id, qty_changes: ["junk", null] }),
    );
    const stored = await server.sendReports(transport.id, [buildEventInput("arrived", stops[0])]);
    expect(stored.events.map((event) => event.failure_reason)).toEqual([null, "invalid_report", null]);
    expect(stored.stops[0].status).toBe("arrived");
  });

  test("a report that fills its document loses the excess, so that its receipt fits", async () => {
    const bundle = await createAcceptedTransport();
    const qty_changes = Array(200).fill("x".repeat(5000));
    await server.storeReport(
      buildReport(bundle, { kind: "deviation", stop_id: bundle.stops[0].id, qty_changes }),
    );
    await cancelStoredTransport(bundle.transport.id);
    const { transport, events } = await server.readBundle(bundle.transport.id);
    expect(transport.status).toBe("cancelled");
    expect(events.filter(({ type }) => type === "deviation")).toMatchObject([
      { failure_reason: "invalid_report", qty_changes: [] },
    ]);
  });

  test("the sweep processes a report and a proof whose triggers were lost", async () => {
    const bundle = await createAcceptedTransport();
    await server.storeReport(markUploaded(buildReport(bundle, buildHandoverInput(bundle.stops[0]))));
    await sweepReports(context);
    await sweepReports(context);
    expect((await server.readBundle(bundle.transport.id)).proofs).toMatchObject([{ status: "uploaded" }]);
    expect(await listMessageTypes(bundle.transport.id)).toEqual(["accepted", "pickup", "proof_uploaded"]);
  });

  test("reopenStop continues a completed transport and erases nothing", async () => {
    const { transport, stops } = await createAcceptedTransport();
    await server.sendReports(
      transport.id,
      stops.map((stop) => buildHandoverInput(stop)),
    );
    await server.callAs("dispatcher-1", "reopenStop", {
      transport_id: transport.id,
      stop_id: stops[1].id,
      reason: "Wrong stop",
    });
    const stored = await server.readBundle(transport.id);
    expect(stored.transport).toMatchObject({ status: "in_progress", outcome: null, closed_at: null });
    expect(stored.stops[1]).toMatchObject({
      status: "open",
      previous_attempts: [{ status: "done", proof_id: stored.proofs[1].id }],
    });
    expect((await listMessageTypes(transport.id)).slice(-2)).toEqual(["completed", "stop_reopened"]);
  });
});

describe("failed reports", () => {
  function acceptFailedReport(report) {
    return server.callAs("dispatcher-1", "acceptFailedReport", { failed_report_id: `driver-1_${report.id}` });
  }

  test("a proof stored after a cancellation is filed with its files and can be accepted", async () => {
    const bundle = await createAcceptedTransport();
    const transportId = bundle.transport.id;
    const report = buildReport(bundle, buildHandoverInput(bundle.stops[0]));
    await cancelStoredTransport(transportId);
    await server.storeReport(report);
    await processPendingReports(context, transportId);
    const { attachments } = markUploaded(report);
    await server.writeDocuments({ attachments });
    await processUploadedAttachment(context, attachments[0]);

    expect(await server.readDocument(`failedReports/driver-1_${report.id}`)).toMatchObject({
      failure_reason: "transport_cancelled",
      remote_keys: [REMOTE_KEY],
    });
    expect(await listMessageTypes(transportId)).toEqual(["accepted", "cancelled"]);

    await Promise.all([acceptFailedReport(report), acceptFailedReport(report)]);
    expect((await server.readBundle(transportId)).transport).toMatchObject({
      status: "cancelled",
      failed_report_count: 0,
    });
    expect(await listMessageTypes(transportId)).toEqual([
      "accepted",
      "cancelled",
      "pickup",
      "proof_uploaded",
    ]);
  });

  test("a proof signed before a driver swap keeps its author and time, and its file can follow", async () => {
    const bundle = await createAcceptedTransport();
    const transportId = bundle.transport.id;
    const report = buildReport(bundle, buildHandoverInput(bundle.stops[0]));
    await server.callAs("dispatcher-1", "assignDriver", {
      transport_ids: [transportId],
      driver_id: "dispatcher-1",
    });

    expect(await server.callAs("driver-1", "createFailedReport", { report })).toEqual({
      failure_reason: "driver_not_assigned",
    });
    await acceptFailedReport(report);
    expect(await server.callAs("driver-1", "createFailedReport", { report: markUploaded(report) })).toEqual({
      failure_reason: null,
    });

    const stored = await server.readBundle(transportId);
    expect(stored.proofs).toMatchObject([
      { user_id: "driver-1", signed_at: report.proofs[0].signed_at, status: "uploaded" },
    ]);
    expect(stored.attachments).toMatchObject([{ remote_key: REMOTE_KEY }]);
    expect(stored.stops[0].status).toBe("done");
  });
});

test("a phone's report announces its photos", async () => {
  const { transport, stops } = await createAcceptedTransport();
  const { attachments } = await server.sendReports(transport.id, [
    buildEventInput("arrived", stops[0], { photos: [buildFile()] }),
  ]);
  const [{ payload }] = await server.listDocuments("webhookMessages", {
    transport_id: transport.id,
    sequence_number: 2,
  });
  expect(payload.files).toEqual([{ id: attachments[0].id, kind: "photo", mime: "image/png" }]);
});
