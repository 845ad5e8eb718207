import { randomUUID } from "node:crypto";
import { LIMITS } from "@tallyway/domain/limits";
import { transportRequestSchema } from "@tallyway/domain/transports/transportRequest";
import { upsertTransports } from "@tallyway/functions/transports/upsertTransports";
import { beforeAll, expect, test } from "vitest";
import {
  buildEventInput,
  buildHandoverInput,
  buildPrincipal,
  buildStopRequest,
  buildTransportRequest,
} from "../support/domainFixtures";
import { createTestServer } from "../support/testServer";

const server = createTestServer();

beforeAll(server.seedCompanies);

function buildUniqueRequest(overrides = {}) {
  return buildTransportRequest({ external_id: randomUUID(), reference: randomUUID(), ...overrides });
}

function upsertRequests(requests, carrierId = null) {
  const parsedRequests = requests.map((request) => transportRequestSchema.parse(request));
  return upsertTransports(server.context, { principal: buildPrincipal(), carrierId }, parsedRequests);
}

async function createScan(reference) {
  const scan = {
    id: randomUUID(),
    principal_id: "principal-1",
    reference,
    pickup: { id: randomUUID(), address: "Antwerp" },
    delivery: { id: randomUUID(), address: "" },
    goods: null,
  };
  await Promise.all([1, 2].map(() => server.callAs("driver-1", "createScannedTransport", scan)));
  return scan;
}

test("concurrent requests with one external_id create one transport", async () => {
  const request = buildUniqueRequest();
  const results = (await Promise.all([1, 2, 3].map(() => upsertRequests([request])))).flat();
  expect(results.map(({ result }) => result).sort()).toEqual(["created", "unchanged", "unchanged"]);
  expect(await server.listDocuments("transports", { external_id: request.external_id })).toHaveLength(1);
});

test("an original, its update and its cancellation in one batch apply in order", async () => {
  const request = buildUniqueRequest();
  const results = await upsertRequests([
    request,
    { ...request, reference: "NEW" },
    { ...request, status: "cancelled" },
  ]);
  expect(results.map(({ result }) => result)).toEqual(["created", "updated", "cancelled"]);
});

test("a bad item fails alone and writes nothing", async () => {
  const window = { window_from: "2027-01-08T10:00:00", window_to: "2027-01-08T08:30:00Z" };
  const requests = [
    buildUniqueRequest({ carrier_id: "unknown" }),
    buildUniqueRequest({ stops: [buildStopRequest("pickup", window)] }),
    buildUniqueRequest({ status: "cancelled" }),
    buildUniqueRequest(),
  ];
  expect(await upsertRequests(requests)).toMatchObject([
    { code: "invalid", errors: [{ field: "carrier_id" }] },
    { code: "invalid", errors: [{ field: "stops[0].window_to" }] },
    { code: "not_found" },
    { result: "created" },
  ]);
  expect(await server.listDocuments("transports", { external_id: requests[1].external_id })).toEqual([]);
});

test("another carrier cancels the old transport and gets a new one", async () => {
  const request = buildUniqueRequest();
  const [first, second] = await upsertRequests([request, { ...request, carrier_id: "carrier-2" }]);
  expect(await server.readDocument(`transports/${first.transport_id}`)).toMatchObject({
    carrier_id: "carrier-1",
    status: "cancelled",
  });
  expect(await server.readBundle(second.transport_id)).toMatchObject({
    transport: { carrier_id: "carrier-2", status: "requested" },
    events: [],
  });
});

test("resending an unchanged rejected order changes nothing", async () => {
  const request = buildUniqueRequest();
  const { transport } = await server.createTransport(request);
  await server.sendReports(transport.id, [buildEventInput("rejected")]);
  expect(await upsertRequests([request])).toMatchObject([
    { result: "unchanged", transport_id: transport.id },
  ]);
});

test("a dispatcher's import never overwrites the principal's order", async () => {
  const request = buildUniqueRequest();
  const [original] = await upsertRequests([request]);
  const [imported] = await upsertRequests([request], "carrier-1");
  expect(await server.readDocument(`transports/${imported.transport_id}`)).toMatchObject({
    managed_by: "carrier",
    duplicate_of: original.transport_id,
  });
});

test("an order adopts a worked scan with its reference, keeping ids and the proof", async () => {
  const scan = await createScan("cmr-77");
  await server.sendReports(scan.id, [buildEventInput("accepted"), buildHandoverInput(scan.pickup)]);
  const request = buildUniqueRequest({ reference: "CMR-77" });
  expect(await upsertRequests([request])).toMatchObject([{ transport_id: scan.id }]);
  expect(await server.readBundle(scan.id)).toMatchObject({
    transport: { external_id: request.external_id, managed_by: "principal", driver_id: "driver-1" },
    stops: [
      { id: scan.pickup.id, status: "done", address: request.stops[0].address },
      { id: scan.delivery.id, status: "open" },
    ],
    lines: [{ ordered_qty: 10 }, { ordered_qty: 10 }],
  });
});

test("an order whose stops do not map to the scan is marked as its duplicate", async () => {
  const scan = await createScan("CMR-78");
  const stops = ["pickup", "delivery", "delivery"].map((kind) => buildStopRequest(kind));
  const [result] = await upsertRequests([buildUniqueRequest({ reference: "CMR-78", stops })]);
  expect(await server.readDocument(`transports/${result.transport_id}`)).toMatchObject({
    duplicate_of: scan.id,
  });
});

test("a transport with the most stops and a stop with the most lines takes a correction of every line", async () => {
  const lines = Array.from({ length: LIMITS.maxLinesPerStop }, (_, index) => ({
    description: `Item ${index}`,
    ordered_qty: 2,
    unit: "pcs",
  }));
  const stops = Array.from({ length: LIMITS.maxStopsPerTransport }, (_, index) =>
    index === 0 ? buildStopRequest("pickup", { lines }) : buildStopRequest("delivery"),
  );
  const bundle = await server.createTransport({ stops });
  const qty_changes = bundle.stops[0].line_ids.map((line_id) => ({
    line_id,
    ordered_qty: 2,
    actual_qty: 1,
    reason: "short",
  }));
  const stored = await server.sendReports(bundle.transport.id, [
    buildEventInput("accepted"),
    buildHandoverInput(bundle.stops[0], { qty_changes }),
  ]);
  expect(stored.transport).toMatchObject({ stop_count: 200, finished_stop_count: 1, deviation_count: 200 });
});
