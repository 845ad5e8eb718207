import { processLatestPosition } from "@tallyway/functions/positions/processLatestPosition";
import { beforeEach, describe, expect, it, vi } from "vitest";
import {
  addMinutes,
  buildEventInput,
  buildHandoverInput,
  buildStopRequest,
  NOW,
} from "../support/domainFixtures";
import { buildFix, buildLatestPosition } from "../support/positionFixtures";
import { createTestServer } from "../support/testServer";

const server = createTestServer();

beforeEach(async () => {
  server.context.getNow = () => NOW;
  await server.seedCompanies();
});

async function createRunningTransport() {
  const { transport, stops } = await server.createTransport({
    stops: [buildStopRequest("pickup"), buildStopRequest("delivery", { window_to: addMinutes(NOW, 180) })],
  });
  return server.sendReports(transport.id, [buildEventInput("accepted"), buildHandoverInput(stops[0])]);
}

function buildPosition({ transport, stops }, kilometersLeft, minutes) {
  return buildLatestPosition(transport, buildFix(stops[1], kilometersLeft * 1000, minutes * 60));
}

function sendPosition(bundle, kilometersLeft, minutes) {
  server.context.getNow = () => addMinutes(NOW, minutes);
  return processLatestPosition(server.context, buildPosition(bundle, kilometersLeft, minutes));
}

const readTransport = ({ transport }) => server.readDocument(`transports/${transport.id}`);

async function listEtaPayloads({ transport }) {
  const messages = await server.listDocuments("webhookMessages", { transport_id: transport.id });
  return messages
    .sort((left, right) => left.sequence_number - right.sequence_number)
    .map(({ payload }) => payload)
    .filter(({ type }) => type === "eta_changed");
}

describe("processLatestPosition", () => {
  it("writes and forwards an estimate, then only a new grade or a shift of more than 10 minutes", async () => {
    const bundle = await createRunningTransport();
    await sendPosition(bundle, 100, 0);
    const published = await readTransport(bundle);
    expect(published).toMatchObject({
      eta: null,
      estimate: { stops: [{ stop_id: bundle.stops[1].id, grade: "on_time" }] },
    });
    expect(await listEtaPayloads(bundle)).toMatchObject([
      {
        reference: "TR-1",
        stop_seq: bundle.stops[1].seq,
        estimated_arrival: published.estimate.stops[0].arrival_at,
      },
    ]);

    await sendPosition(bundle, 100, 5);
    const collectionSpy = vi.spyOn(server.context.firestore, "collection");
    await sendPosition(bundle, 100, 10);
    expect(collectionSpy.mock.calls.flat()).toEqual(["transports", "principals", "tripProgress"]);
    collectionSpy.mockRestore();
    expect(await readTransport(bundle)).toEqual(published);

    for (const minutes of [15, 78, 82]) await sendPosition(bundle, 100, minutes);
    expect((await listEtaPayloads(bundle)).map(({ grade }) => grade)).toEqual([
      "on_time",
      "on_time",
      "at_risk",
      "late",
    ]);
  });

  it("forwards once for repeated, overlapping and out-of-order calls", async () => {
    const bundle = await createRunningTransport();
    await Promise.all([
      sendPosition(bundle, 50, 10),
      sendPosition(bundle, 50, 10),
      sendPosition(bundle, 50, 10),
    ]);
    await processLatestPosition(server.context, buildPosition(bundle, 150, 9));
    expect(await listEtaPayloads(bundle)).toHaveLength(1);
  });

  it("lets a reported delay win at once and over later positions", async () => {
    const bundle = await createRunningTransport();
    await sendPosition(bundle, 100, 0);
    const newEta = addMinutes(NOW, 240);
    const expected = {
      eta: newEta,
      estimate: { stops: [{ arrival_at: newEta, grade: "late", source: "reported_delay" }] },
    };
    await server.sendReports(bundle.transport.id, [
      { kind: "incident", type: "delay", description: "Flat tyre", new_eta: newEta },
    ]);
    expect(await readTransport(bundle)).toMatchObject(expected);
    await sendPosition(bundle, 95, 5);
    expect(await readTransport(bundle)).toMatchObject(expected);
  });

  it("estimates nothing from a position that arrives an hour late", async () => {
    const bundle = await createRunningTransport();
    await processLatestPosition(server.context, buildPosition(bundle, 100, -60));
    expect((await readTransport(bundle)).estimate).toBeNull();
  });

  it("expires the trip's summary 90 days after the oldest position that it holds", async () => {
    const bundle = await createRunningTransport();
    await sendPosition(bundle, 100, 0);
    await sendPosition(bundle, 100, 30 * 24 * 60);
    const [trip] = await server.listDocuments("tripProgress", { transport_id: bundle.transport.id });
    expect(trip.expires_at.toDate().toISOString()).toBe(addMinutes(NOW, 90 * 24 * 60));
  });

  it("stores nothing while gps is off", async () => {
    const bundle = await createRunningTransport();
    await server.setLicenceFlags("principal-1", { gps: false });
    await sendPosition(bundle, 100, 0);
    expect((await readTransport(bundle)).estimate).toBeNull();
    expect(await server.listDocuments("tripProgress", { transport_id: bundle.transport.id })).toEqual([]);
  });

  it("deletes a position that arrives after completion", async () => {
    const bundle = await createRunningTransport();
    await server.sendReports(bundle.transport.id, [buildHandoverInput(bundle.stops[1])]);
    await server.writeDocuments({ latestPositions: [buildPosition(bundle, 1, 0)] });
    await sendPosition(bundle, 1, 0);
    expect(await server.listDocuments("latestPositions", { transport_id: bundle.transport.id })).toEqual([]);
    expect(await listEtaPayloads(bundle)).toEqual([]);
  });
});

describe("learned coordinates", () => {
  const buildStops = (address) => [
    buildStopRequest("pickup", { address, lat: null, lng: null }),
    buildStopRequest("delivery"),
  ];

  async function signProofAt(address, fix, earlierEventTypes = []) {
    const { transport, stops } = await server.createTransport({ stops: buildStops(address) });
    const events = earlierEventTypes.map((type) => buildEventInput(type, stops[0]));
    await server.sendReports(
      transport.id,
      [buildEventInput("accepted"), ...events, buildHandoverInput(stops[0])],
      { fix },
    );
  }

  it("come from the carrier's last proof at the address, and reach no other carrier", async () => {
    const lastFix = buildFix({ lat: 51, lng: 4 }, 300, 0);
    await signProofAt("Havenlaan 5, Gent", buildFix({ lat: 51, lng: 4 }, 0, 0));
    await signProofAt("Havenlaan 5, Gent", lastFix);
    const stops = buildStops("havenlaan 5,  GENT");
    expect((await server.createTransport({ stops })).stops).toMatchObject([
      { lat: lastFix.lat, lng: lastFix.lng, coordinates_source: "learned" },
      { coordinates_source: "order" },
    ]);
    expect(
      (await server.createTransport({ stops, carrier_id: "carrier-2", driverId: null })).stops[0].lat,
    ).toBeNull();
  });

  it("ignore a proof that was signed after the truck had left", async () => {
    await signProofAt("Kaai 9, Gent", buildFix({ lat: 52, lng: 6 }, 0, 0), ["arrived", "departed"]);
    expect((await server.createTransport({ stops: buildStops("Kaai 9, Gent") })).stops[0].lat).toBeNull();
  });
});
