import { storeMedia } from "@tallyway/functions/media/mediaFiles";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import { beforeEach, expect, it, vi } from "vitest";
import { addMinutes, buildEventInput, buildHandoverInput, buildSignature } from "../support/domainFixtures";
import { createSeededIntegrationServer } from "../support/integrationServer";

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

it("returns accepted reports and their files, and keeps refused ones from the principal", async () => {
  const { transport, stops } = await server.createTransport({ external_id: "order-1" });
  const file = await storeMedia(server.context, "driver-1", PNG_BYTES);
  const { attachments } = await server.sendReports(transport.id, [
    buildEventInput("accepted"),
    { kind: "incident", type: "damage", description: "Two boxes crushed" },
    ...stops.map((stop) => buildHandoverInput(stop, { signature: buildSignature({ file }) })),
    buildEventInput("departed", stops[1], { photos: [file] }),
  ]);

  expect((await server.getApiBody(`${ORDER_PATH}/events`)).data.map((event) => event.type)).toEqual([
    "accepted",
    "pickup",
    "delivery",
  ]);
  expect((await server.getApiBody(`${ORDER_PATH}/incidents`)).data).toMatchObject([
    { description: "Two boxes crushed" },
  ]);
  expect((await server.getApiBody(`${ORDER_PATH}/files`)).data).toMatchObject([
    { kind: "signature" },
    { kind: "signature" },
  ]);
  const [, proof] = (await server.getApiBody(`${ORDER_PATH}/proofs`)).data;
  expect(await server.getApiBody(`${ORDER_PATH}/files/${proof.signature_file_id}`)).toEqual(PNG_BYTES);
  const refusedPhoto = attachments.find((attachment) => attachment.kind === "photo");
  expect((await server.getApiBody(`${ORDER_PATH}/files/${refusedPhoto.id}`)).status).toBe(404);

  await server.createTransport({ external_id: "order-2" });
  expect((await server.getApiBody(`/v1/transports/order-2/files/${proof.signature_file_id}`)).status).toBe(
    404,
  );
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

  expect(await server.getApiBody(`${ORDER_PATH}/position`)).toEqual({ position });
  expect((await server.getApiBody(ORDER_PATH)).stops).toMatchObject([
    { waiting_time: { minutes: 45, is_running: true } },
    { estimate },
  ]);
  await server.setLicenceFlags("principal-1", { gps: false });
  expect((await server.getApiBody(ORDER_PATH)).stops[1].estimate).toBeNull();
  await server.setLicenceFlags("principal-1", { gps: true });
  server.context.getNow = () => addMinutes(now, 60);
  expect((await server.getApiBody(ORDER_PATH)).stops).toMatchObject([
    { waiting_time: { minutes: 105 } },
    { estimate: null },
  ]);
});

it("stores a callable's text that ends in half a surrogate pair", async () => {
  const { transport, stops } = await server.createTransport({ external_id: "order-1" });
  await server.sendReports(transport.id, [buildEventInput("accepted"), buildHandoverInput(stops[0])]);
  await server.callAs("dispatcher-1", "reopenStop", {
    transport_id: transport.id,
    stop_id: stops[0].id,
    reason: "Wrong ramp \ud83d",
  });
  expect((await server.getApiBody(`${ORDER_PATH}/events`)).data.at(-1).note).toBe("Wrong ramp \ufffd");
});
