import { randomUUID } from "node:crypto";
import { storeMedia } from "@tallyway/functions/media/mediaFiles";
import { addMinutes, buildBundle, buildStopRequest } from "../../support/domainFixtures";

const PIXEL_PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==";
const COMMIT_SIZE = 250;

export function getTimeFromNow(minutes) {
  return addMinutes(new Date().toISOString(), minutes);
}

/** A pickup whose window closes in `minutes`, and a delivery without a window. */
export function buildTimedStops(minutes, deliveryOverrides) {
  return [
    buildStopRequest("pickup", { window_to: getTimeFromNow(minutes) }),
    buildStopRequest("delivery", deliveryOverrides),
  ];
}

export function storeImage(server, ownerId) {
  return storeMedia(server.context, ownerId, Buffer.from(PIXEL_PNG, "base64"));
}

/** Two principals and two carriers, each carrier working for both principals. */
export async function createLinkedCompanies(server, createCompany) {
  const own = await createCompany();
  const other = await createCompany({
    principal: { name: "Other Principal" },
    carrier: { name: "Other Carrier" },
  });
  const principal_ids = [own.principal.id, other.principal.id];
  await server.writeDocuments({
    carriers: [own, other].map(({ carrier }) => ({ ...carrier, principal_ids })),
  });
  return { own, other };
}

/** Stores `count` unassigned transports, LOAD-0 first in time, without their stops. */
export async function storeBoardRows(server, { carrier, principal }, count) {
  const { transport } = buildBundle();
  const transports = Array.from({ length: count }, (_, index) => ({
    ...transport,
    id: randomUUID(),
    reference: `LOAD-${index}`,
    carrier_id: carrier.id,
    principal_id: principal.id,
    driver_id: null,
    driver_name: null,
    attention_kinds: ["unassigned"],
    scheduled_at: addMinutes(transport.scheduled_at, index),
  }));
  for (let index = 0; index < count; index += COMMIT_SIZE) {
    await server.writeDocuments({ transports: transports.slice(index, index + COMMIT_SIZE) });
  }
}

/** From the next navigation on, counts the documents and aggregates that Firestore sends to `page`. */
export async function startReadCounter(page) {
  // Aggregates use XMLHttpRequest, and each answers with one result.
  let aggregateCount = 0;
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().includes(":runAggregationQuery")) aggregateCount++;
  });
  await page.addInitScript(() => {
    const originalFetch = window.fetch;
    window.firestoreResponses = [];
    window.fetch = async (...fetchArguments) => {
      const response = await originalFetch(...fetchArguments);
      if (response.url.includes("Listen/channel")) {
        const chunks = [];
        window.firestoreResponses.push(chunks);
        const sink = new WritableStream({ write: (chunk) => void chunks.push(chunk) });
        response
          .clone()
          .body.pipeThrough(new TextDecoderStream())
          .pipeTo(sink)
          .catch(() => undefined);
      }
      return response;
    };
  });
  return async () => {
    const text = await page.evaluate(() => window.firestoreResponses.flat().join(""));
    // Unlike Firestore, the emulator sends a listener's whole result again after any write to its collection.
    const changes = text.matchAll(
      /"documentChange".*?"name": *"(.*?)".*?"updateTime": *"(.*?)".*?"targetIds": *\[(.*?)\]/gs,
    );
    return aggregateCount + new Set([...changes].map((match) => match.slice(1).join())).size;
  };
}
