import { readFile } from "node:fs/promises";
import { LIMITS } from "@tallyway/domain/limits";
import { setLicensedFeatures } from "@tallyway/functions/admin/companies";
import { storeMedia } from "@tallyway/functions/media/mediaFiles";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { beforeEach, expect, it, vi } from "vitest";
import {
  addMinutes,
  buildEventInput,
  buildHandoverInput,
  buildSignature,
  buildStopRequest,
  buildTransportRequest,
  buildUser,
} from "../support/domainFixtures";
import { buildIftmin, buildTender } from "../support/ediFixtures";
import { createSeededIntegrationServer, startReceiver } from "../support/integrationServer";
import { buildFix } from "../support/positionFixtures";

vi.mock("firebase-functions/logger");

const ORDER_PATH = "/v1/transports/order-1";
const PNG_BYTES = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

let server;
beforeEach(async () => {
  server = await createSeededIntegrationServer();
});

async function getBody(path) {
  return (await server.requestApi("GET", path)).body;
}

it("creates, repeats, updates and reads a transport whose external_id needs encoding", async () => {
  const path = `/v1/transports/${encodeURIComponent("2027/Ü 1%")}`;
  const request = buildTransportRequest({ external_id: undefined });
  expect(await server.requestApi("PUT", path, request)).toMatchObject({
    status: 201,
    body: { result: "created" },
  });
  expect(await server.requestApi("PUT", path, request)).toMatchObject({
    status: 200,
    body: { result: "unchanged" },
  });
  expect((await server.requestApi("PUT", path, { ...request, reference: "TR-2" })).body.result).toBe(
    "updated",
  );

  const transport = await getBody(path);
  expect(transport).toMatchObject({
    external_id: "2027/Ü 1%",
    reference: "TR-2",
    status: "requested",
    stops: [
      { seq: 1, lines: [{ ordered_qty: 10, unit: "pcs" }] },
      { seq: 2, waiting_time: null, estimate: null },
    ],
  });
  expect(transport).not.toHaveProperty("handled_attention");
});

it("names each invalid field in a problem and writes nothing", async () => {
  const stops = [
    buildStopRequest("pickup", { lng: null }),
    buildStopRequest("delivery", {
      adress: "x",
      lines: [{ description: "Tiles", ordered_qty: -1, unit: "boxes" }],
    }),
  ];
  const { status, headers, body } = await server.requestApi(
    "PUT",
    ORDER_PATH,
    buildTransportRequest({ reference: " ", stops }),
  );
  expect([status, headers.get("content-type")]).toEqual([422, "application/problem+json"]);
  expect(body.errors.map((error) => error.field).sort()).toEqual([
    "reference",
    "stops[0].lng",
    "stops[1].adress",
    "stops[1].lines[0].ordered_qty",
    "stops[1].lines[0].unit",
  ]);

  for (const [expectedStatus, ...request] of [
    [422, "PUT", "/v1/transports/order-2", buildTransportRequest()],
    [422, "PUT", ORDER_PATH, buildTransportRequest({ carrier_id: "unknown" })],
    [400, "PUT", ORDER_PATH, "{"],
    [
      400,
      "PUT",
      ORDER_PATH,
      Buffer.from(JSON.stringify(buildTransportRequest({ reference: "Köln-1" })), "latin1"),
    ],
    [415, "PUT", ORDER_PATH, "reference=1", { "content-type": "text/plain" }],
    [415, "POST", "/v1/transports", "<a/>", { "content-type": "application/xml" }],
    [422, "POST", "/v1/transports", buildIftmin(), { "content-type": "application/edifact" }],
    [422, "POST", "/v1/transports", { transports: [null, 1, {}] }],
    [422, "POST", "/v1/transports", []],
    [413, "POST", "/v1/transports", Array(LIMITS.maxTransportsPerRequest + 1).fill(buildTransportRequest())],
    [413, "POST", "/v1/transports", " ".repeat(LIMITS.maxRequestBytes + 1)],
    [422, "GET", "/v1/transports?cursor=invalid"],
    [404, "GET", "/v1/unknown"],
  ]) {
    const response = await server.requestApi(...request);
    expect([response.status, response.body.status], response.body.detail).toEqual([
      expectedStatus,
      expectedStatus,
    ]);
  }
  expect(await server.listDocuments("transports")).toEqual([]);
});

it("imports a batch with a result per item and pages through it", async () => {
  const transports = Array.from({ length: 30 }, (_, index) =>
    buildTransportRequest({ external_id: `order-${index}`, reference: `TR-${index}` }),
  );
  transports[3].stops = [];
  transports[7].carrier_id = "unknown";
  const { status, body } = await server.requestApi("POST", "/v1/transports", { transports });
  expect(status).toBe(207);
  expect(body.results.map((result) => result.external_id)).toEqual(
    transports.map((order) => order.external_id),
  );
  expect(body.results.flatMap((result) => result.errors)).toMatchObject([
    { field: "transports[3].stops" },
    { field: "transports[7].carrier_id" },
  ]);

  const listedIds = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await getBody(`/v1/transports?status=requested&limit=7&cursor=${cursor}`);
    listedIds.push(...page.data.map((transport) => transport.id));
    cursor = page.next_cursor;
  }
  expect(listedIds.sort()).toEqual(body.results.flatMap((result) => result.transport_id ?? []).sort());
  expect((await getBody("/v1/transports?reference=tr-12")).data).toMatchObject([{ external_id: "order-12" }]);
});

it.each([
  [
    "application/edifact",
    [
      buildIftmin(),
      buildIftmin().replace("order-7+9", "order-7+5").replace("10:PX", "11:PX"),
      buildIftmin(["BGM+340+order-7+1"]),
    ],
  ],
  [
    "application/edi-x12",
    [
      buildTender(),
      buildTender().replace("B2A*00", "B2A*04").replace("PL*12", "PL*13"),
      buildTender(["B2****LOAD-7", "B2A*01"]),
    ],
  ],
])("follows the create, update and cancel codes of %s", async (contentType, bodies) => {
  const results = [];
  for (const body of bodies) {
    const response = await server.requestApi("POST", "/v1/transports?carrier_id=carrier-1", body, {
      "content-type": contentType,
    });
    results.push(response.body.results[0].result);
  }
  expect(results).toEqual(["created", "updated", "cancelled"]);
});

it.each([
  ["application/edifact", buildIftmin, ["BGM+340+order-7+1"], ["0900+1'", "0900+1++++++1'"]],
  ["application/edi-x12", buildTender, ["B2****LOAD-7", "B2A*01"], ["*0*P*", "*0*T*"]],
])(
  "keeps a test interchange of %s apart from production orders",
  async (contentType, buildInterchange, cancellationSegments, testFlagReplacement) => {
    const postInterchange = (text) =>
      server.requestApi("POST", "/v1/transports?carrier_id=carrier-1", text, { "content-type": contentType });
    const postTestInterchange = (segments) =>
      postInterchange(buildInterchange(segments).replace(...testFlagReplacement));

    await postTestInterchange();
    await postInterchange(buildInterchange());
    expect((await postTestInterchange()).status).toBe(409);
    expect((await postTestInterchange(cancellationSegments)).status).toBe(409);
    expect((await getBody("/v1/transports")).data).toMatchObject([
      { reference: expect.not.stringMatching(/^TEST-/), status: "requested" },
      { reference: expect.stringMatching(/^TEST-/), status: "cancelled" },
    ]);
  },
);

it("accepts the body of a GET as an order", async () => {
  const { transport, stops } = await server.createTransport({ external_id: "order-1" });
  await server.sendReports(transport.id, [buildEventInput("accepted"), buildHandoverInput(stops[0])], {
    fix: buildFix(stops[0], 0, 0, { recorded_at: server.context.getNow() }),
  });
  const body = await getBody(ORDER_PATH);
  expect((await server.requestApi("PUT", ORDER_PATH, body)).body).toMatchObject({ result: "unchanged" });
  body.stops[1].lines[0].ordered_qty = 11;
  expect((await server.requestApi("POST", "/v1/transports", [body])).body.results[0].result).toBe("updated");
  expect((await getBody(ORDER_PATH)).stops).toEqual(body.stops);

  const rejected = await server.createTransport({
    external_id: "order-2",
    stops: [buildStopRequest("pickup", { lat: null, lng: null }), buildStopRequest("delivery")],
  });
  await server.sendReports(rejected.transport.id, [{ ...buildEventInput("rejected"), note: "No truck" }]);
  const rejectedBody = await getBody("/v1/transports/order-2");
  expect(rejectedBody).toMatchObject({ status: "rejected", stops: [{ coordinates_source: "learned" }, {}] });
  expect((await server.requestApi("PUT", "/v1/transports/order-2", rejectedBody)).body.result).toBe(
    "unchanged",
  );
});

it("accepts a listed webhook endpoint as its update", async () => {
  await server.requestApi("POST", "/v1/webhook-endpoints", {
    url: (await startReceiver()).url,
    format: "x12",
  });
  const [endpoint] = (await getBody("/v1/webhook-endpoints")).data;
  const changedEndpoint = { ...endpoint, event_types: ["delivery"] };
  await server.requestApi("PUT", `/v1/webhook-endpoints/${endpoint.id}`, { ...changedEndpoint, id: "other" });
  expect((await getBody("/v1/webhook-endpoints")).data).toEqual([changedEndpoint]);
});

it("cancels through PUT without the stops", async () => {
  await server.createTransport({ external_id: "order-1" });
  const { body } = await server.requestApi("PUT", ORDER_PATH, {
    carrier_id: "carrier-1",
    status: "cancelled",
  });
  expect(body.result).toBe("cancelled");
});

it("does not apply an order's update when its original could not be stored", async () => {
  vi.spyOn(server.context.firestore, "batch").mockImplementationOnce(() => {
    throw new Error("Firestore is unavailable");
  });
  const orders = [buildTransportRequest(), buildTransportRequest({ reference: "TR-2" })];
  const { body } = await server.requestApi("POST", "/v1/transports", orders);
  expect(body.results).toMatchObject([{ status: 503 }, { status: 503 }]);
});

it("stores a batch in which one text ends in half a surrogate pair", async () => {
  const stops = [buildStopRequest("pickup", { instructions: "Gate 2 \ud83d" })];
  const { body } = await server.requestApi("POST", "/v1/transports", [
    buildTransportRequest(),
    buildTransportRequest({ external_id: "order-2", stops }),
  ]);
  expect(body.results).toMatchObject([{ result: "created" }, { result: "created" }]);
});

it("reads the common spellings of a time", async () => {
  const times = [
    "2027-03-01 08:00:00",
    "2027-03-01T08:00+01:00",
    "2027-03-01T02:00:00-0500",
    "2027-03-01 07:00Z",
  ];
  const stops = times.map((window_from) => buildStopRequest("pickup", { window_from }));
  await server.requestApi("PUT", ORDER_PATH, buildTransportRequest({ stops }));
  expect((await getBody(ORDER_PATH)).stops).toMatchObject(
    times.map(() => ({ window_from: "2027-03-01T07:00:00.000Z" })),
  );
});

it("stores a callable's text that ends in half a surrogate pair", async () => {
  const { transport, stops } = await server.createTransport({ external_id: "order-1" });
  await server.sendReports(transport.id, [buildEventInput("accepted"), buildHandoverInput(stops[0])]);
  await server.callAs("dispatcher-1", "reopenStop", {
    transport_id: transport.id,
    stop_id: stops[0].id,
    reason: "Wrong ramp \ud83d",
  });
  expect((await getBody(`${ORDER_PATH}/events`)).data.at(-1).note).toBe("Wrong ramp \ufffd");
});

it("imports CSV, and changes nothing when it is sent again", async () => {
  const text = await readFile("dev/seed/transports.csv", "utf8");
  const path = "/v1/transports?carrier_id=carrier-1&decimal_separator=point";
  for (const result of ["created", "unchanged"]) {
    const { body } = await server.requestApi("POST", path, text, { "content-type": "text/csv" });
    expect(body).toMatchObject({ results: Array(3).fill({ result }), ignored_columns: [] });
  }
});

it("cancels once, however often it is asked", async () => {
  await server.createTransport({ external_id: "order-1" });
  expect((await server.requestApi("POST", `${ORDER_PATH}/cancel`, { reason: "Postponed" })).body.status).toBe(
    "cancelled",
  );
  expect((await server.requestApi("POST", `${ORDER_PATH}/cancel`)).body.status).toBe("cancelled");
  expect((await server.requestApi("POST", `${ORDER_PATH}/cancel`, "")).body.status).toBe("cancelled");
  expect((await getBody(`${ORDER_PATH}/events`)).data).toMatchObject([
    { type: "cancelled", note: "Postponed" },
  ]);
});

it("returns accepted reports and their files, and keeps refused ones from the principal", async () => {
  const { transport, stops } = await server.createTransport({ external_id: "order-1" });
  const file = await storeMedia(server.context, "driver-1", PNG_BYTES);
  const { attachments } = await server.sendReports(transport.id, [
    buildEventInput("accepted"),
    { kind: "incident", type: "damage", description: "Two boxes crushed" },
    ...stops.map((stop) => buildHandoverInput(stop, { signature: buildSignature({ file }) })),
    buildEventInput("departed", stops[1], { photos: [file] }),
  ]);

  expect((await getBody(`${ORDER_PATH}/events`)).data.map((event) => event.type)).toEqual([
    "accepted",
    "pickup",
    "delivery",
  ]);
  expect((await getBody(`${ORDER_PATH}/incidents`)).data).toMatchObject([
    { description: "Two boxes crushed" },
  ]);
  expect((await getBody(`${ORDER_PATH}/files`)).data).toMatchObject([
    { kind: "signature" },
    { kind: "signature" },
  ]);
  const [, proof] = (await getBody(`${ORDER_PATH}/proofs`)).data;
  expect(await getBody(`${ORDER_PATH}/files/${proof.signature_file_id}`)).toEqual(PNG_BYTES);
  const refusedPhoto = attachments.find((attachment) => attachment.kind === "photo");
  expect((await getBody(`${ORDER_PATH}/files/${refusedPhoto.id}`)).status).toBe(404);

  await server.createTransport({ external_id: "order-2" });
  expect((await getBody(`/v1/transports/order-2/files/${proof.signature_file_id}`)).status).toBe(404);
  expect((await server.requestApi("POST", `${ORDER_PATH}/cancel`)).status).toBe(409);
});

it("returns waiting time, the position, and the estimate while the position is recent and gps is on", async () => {
  const { transport, stops } = await server.createTransport({ external_id: "order-1" });
  const now = server.context.getNow();
  server.context.getNow = () => now;
  await server.sendReports(
    transport.id,
    [buildEventInput("accepted"), buildEventInput("arrived", stops[0])],
    { occurredAt: addMinutes(now, -45) },
  );
  const position = { lat: 51.26, lng: 4.41, accuracy_m: 10, recorded_at: now };
  const estimate = { arrival_at: addMinutes(now, 180), grade: "at_risk", source: "position" };
  await server.writeDocuments({ latestPositions: [{ id: `${transport.id}_driver-1`, ...position }] });
  await changeTransport(server.context, transport.id, (change) =>
    change.updateTransport({
      estimate: { computed_at: now, stops: [{ stop_id: stops[1].id, ...estimate }] },
    }),
  );

  expect(await getBody(`${ORDER_PATH}/position`)).toEqual({ position });
  expect((await getBody(ORDER_PATH)).stops).toMatchObject([
    { waiting_time: { minutes: 45, is_running: true } },
    { estimate },
  ]);
  await server.setLicenceFlags("principal-1", { gps: false });
  expect((await getBody(ORDER_PATH)).stops[1].estimate).toBeNull();
  await server.setLicenceFlags("principal-1", { gps: true });
  server.context.getNow = () => addMinutes(now, 60);
  expect((await getBody(ORDER_PATH)).stops).toMatchObject([
    { waiting_time: { minutes: 105 } },
    { estimate: null },
  ]);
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
  expect(await getBody("/v1/principal")).toMatchObject({
    free_waiting_minutes: 90,
    licence_flags: { chat: false, events: true, gps: false },
  });
  expect((await setLicensedFeatures(server.context, "principal-1", ["gps"])).licence_flags.gps).toBe(true);
});

it("approves its stakeholders but no carrier user, and shows no invite code", async () => {
  await server.writeDocuments({ users: [buildUser("stakeholder", { id: "applicant", status: "pending" })] });
  expect((await getBody("/v1/stakeholders?status=pending")).data).toMatchObject([{ id: "applicant" }]);
  await server.requestApi("PATCH", "/v1/stakeholders/applicant", { status: "active" });
  expect((await server.readDocument("users/applicant")).status).toBe("active");
  expect((await server.requestApi("PATCH", "/v1/stakeholders/driver-1", { status: "blocked" })).status).toBe(
    404,
  );

  const oldCode = await getBody("/v1/access-code");
  const { body: newCode } = await server.requestApi("POST", "/v1/access-code/rotate");
  expect(newCode).not.toEqual(oldCode);
  expect(await getBody("/v1/access-code")).toEqual(newCode);
  expect((await getBody("/v1/carriers")).data).toEqual([
    { id: "carrier-1", name: "Test Carrier" },
    { id: "carrier-2", name: "Other Carrier" },
  ]);
});
