import { readFile } from "node:fs/promises";
import { LIMITS } from "@tallyway/domain/limits";
import { beforeEach, expect, it, vi } from "vitest";
import {
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  buildTransportRequest,
} from "../support/domainFixtures";
import { buildIftmin, buildTender } from "../support/ediFixtures";
import { createSeededIntegrationServer } from "../support/integrationServer";
import { buildFix } from "../support/positionFixtures";

vi.mock("firebase-functions/logger");

const ORDER_PATH = "/v1/transports/order-1";

let server;
beforeEach(async () => {
  server = await createSeededIntegrationServer();
});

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

  const transport = await server.getApiBody(path);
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
    const page = await server.getApiBody(`/v1/transports?status=requested&limit=7&cursor=${cursor}`);
    listedIds.push(...page.data.map((transport) => transport.id));
    cursor = page.next_cursor;
  }
  expect(listedIds.sort()).toEqual(body.results.flatMap((result) => result.transport_id ?? []).sort());
  expect((await server.getApiBody("/v1/transports?reference=tr-12")).data).toMatchObject([
    { external_id: "order-12" },
  ]);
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
    expect((await server.getApiBody("/v1/transports")).data).toMatchObject([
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
  const body = await server.getApiBody(ORDER_PATH);
  expect((await server.requestApi("PUT", ORDER_PATH, body)).body).toMatchObject({ result: "unchanged" });
  body.stops[1].lines[0].ordered_qty = 11;
  expect((await server.requestApi("POST", "/v1/transports", [body])).body.results[0].result).toBe("updated");
  expect((await server.getApiBody(ORDER_PATH)).stops).toEqual(body.stops);

  const rejected = await server.createTransport({
    external_id: "order-2",
    stops: [buildStopRequest("pickup", { lat: null, lng: null }), buildStopRequest("delivery")],
  });
  await server.sendReports(rejected.transport.id, [{ ...buildEventInput("rejected"), note: "No truck" }]);
  const rejectedBody = await server.getApiBody("/v1/transports/order-2");
  expect(rejectedBody).toMatchObject({ status: "rejected", stops: [{ coordinates_source: "learned" }, {}] });
  expect((await server.requestApi("PUT", "/v1/transports/order-2", rejectedBody)).body.result).toBe(
    "unchanged",
  );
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
  expect((await server.getApiBody(ORDER_PATH)).stops).toMatchObject(
    times.map(() => ({ window_from: "2027-03-01T07:00:00.000Z" })),
  );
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
  expect((await server.getApiBody(`${ORDER_PATH}/events`)).data).toMatchObject([
    { type: "cancelled", note: "Postponed" },
  ]);
});
