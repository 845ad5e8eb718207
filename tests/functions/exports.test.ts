import { randomBytes, randomUUID } from "node:crypto";
import { LIMITS } from "@tallyway/domain/limits";
import { LANGUAGES } from "@tallyway/domain/model/languages";
import { loadReportImages } from "@tallyway/functions/exports/loadReportImages";
import { createReportTexts } from "@tallyway/functions/exports/reportTexts";
import { storeMedia } from "@tallyway/functions/media/mediaFiles";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { drawPalletPhoto, drawSignature } from "../../dev/seed/drawSampleImages";
import {
  buildEventInput,
  buildFile,
  buildHandoverInput,
  buildReport,
  buildSignature,
  buildStopRequest,
} from "../support/domainFixtures";
import { readPdf } from "../support/exportFiles";
import { createExportClient } from "../support/exportRequests";
import { buildDamageInput, createExportServer } from "../support/exportServer";
import { buildJpegBytes } from "../support/mediaRequests";

let server;
let client;
let completedId;

async function loadReport(transportId, language) {
  const response = await client.requestReport(transportId, language);
  expect(response.headers.get("content-type")).toBe("application/pdf");
  return readPdf(await response.arrayBuffer());
}

beforeAll(async () => {
  server = await createExportServer();
  client = createExportClient(server, "dispatcher-1");
  completedId = await server.createCompletedTransport();
});

describe("the transport report", () => {
  test("states parties, local times, waiting time, quantities, incidents and signatures", async () => {
    const { text, pageCount, imageCount } = await loadReport(completedId);

    for (const expectedText of [
      "ŁÓDŹ-7",
      "Completed in part",
      "Principal Test Principal Carrier Test Carrier Driver Test driver",
      "Waiting time 3 hrs 30 mins",
      "Stop 1 · Pickup · Zażółć Gęślą Jaźń",
      "Arrival 7 Jan 2027, 10:30 Finished 7 Jan 2027, 11:45 Departure 7 Jan 2027, 11:55 Waiting time: 45 mins Goods",
      "Ștefan Țăran Driver",
      "Stop 2 · Delivery · Ґудзик і Їжак вул. Європейська 1, Київ",
      "Arrival 8 Jan 2027, 10:30 Time entered by dispatch",
      "Waiting time: 2 hrs 45 mins 45 mins over the free time · Arrived late · Time entered by dispatch",
      "Płytki gresowe 12 plt 10 plt −2 Damaged",
      "Клей для плитки 1,250.5 kg 1,250.5 kg",
      "Євген Їжакевич Site contact · 8 Jan 2027, 13:15 EET",
      "Remarks: $t(report.title) <b>2</b> wet",
      "Crushed corner Affected goods: Płytki gresowe",
      `Page ${pageCount} of ${pageCount}`,
    ])
      expect(text).toContain(expectedText);
    expect(text).toMatch(/Time window 8 Jan 2027, 08:00\s?–\s?10:00 Europe\/K/);
    expect(text).not.toMatch(/Document 1|File not received/);
    expect(imageCount).toBe(2);
  });

  test.each(LANGUAGES)("is written in %s with a glyph for every character", async (language) => {
    const { text } = await loadReport(completedId, language);

    expect(text).toContain(createReportTexts(language).t("status.partial"));
    expect(text).not.toMatch(/[\0\uFFFD]|status\.partial/);
  });

  test("leaves out refused and unprocessed reports with their files", async () => {
    const bundle = await server.createAcceptedTransport();
    const { events } = await server.sendReportsAt(bundle.id, 0, [
      buildEventInput("delivery", bundle.stops[0], { note: "Refused note", photos: [server.photoFile] }),
    ]);
    const unprocessedReport = buildReport(bundle, buildDamageInput({ photos: [server.photoFile] }));
    unprocessedReport.attachments[0].owner_id = events[0].id;
    await server.storeReport(unprocessedReport);
    const { text, imageCount } = await loadReport(bundle.id);

    expect(events[1].failure_reason).toBe("stop_kind_mismatch");
    expect(text).not.toMatch(/Refused note|Crushed corner/);
    expect(text).toContain("Floor tiles 10 pcs –");
    expect(imageCount).toBe(0);
  });

  test("keeps the times of a failed attempt after the stop is reopened", async () => {
    const { id, stops } = await server.createAcceptedTransport();
    await server.sendReportsAt(id, 0, [buildEventInput("arrived", stops[0])]);
    await server.sendReportsAt(id, 20, [
      buildDamageInput({ type: "refused", stop_id: stops[0].id, stop_failure_reason: "closed" }),
    ]);
    expect((await loadReport(id)).text).toContain("Floor tiles 10 pcs 0 pcs −10 Site closed");

    await server.callAs("dispatcher-1", "reopenStop", {
      transport_id: id,
      stop_id: stops[0].id,
      reason: "Second attempt",
    });
    expect((await loadReport(id)).text).toMatch(
      /Earlier attempt 1 · Failed · Site closed .* Waiting time: 20 mins/,
    );
  });

  test("names each file that it cannot show", async () => {
    const { id, stops } = await server.createAcceptedTransport();
    const storedFiles = await Promise.all(
      [buildJpegBytes(), drawSignature().subarray(0, 200), Buffer.from("%PDF-1.7\n%%EOF")].map(
        server.storeFile,
      ),
    );
    const signature = buildSignature({
      file: server.signatureFile,
      documents: [buildFile(), ...storedFiles],
    });
    await server.sendReportsAt(id, 0, [buildHandoverInput(stops[0], { signature })]);
    const { text, imageCount } = await loadReport(id);

    expect(text).toContain("File not received Document 1 · Proof of pickup · Stop 1");
    expect(text).toContain("Image cannot be read Document 2");
    expect(text).toContain("Image cannot be read Document 3");
    expect(text).toContain("PDF file, available in Tallyway Document 4");
    expect(imageCount).toBe(1);
  });

  test("follows no signature_file_id or owner_id into another transport", async () => {
    const other = await server.createAcceptedTransport({ carrier_id: "carrier-2", driverId: "driver-2" });
    const { attachments } = await server.sendReportsAt(other.id, 0, [
      buildHandoverInput(other.stops[0], {
        signature: buildSignature({ file: await storeMedia(server.context, "driver-2", drawSignature()) }),
      }),
    ]);
    const own = await server.createAcceptedTransport();
    const {
      proofs: [proof],
    } = await server.sendReportsAt(own.id, 0, [buildHandoverInput(own.stops[0])]);
    const foreignSignature = { ...attachments[0], owner_id: proof.id };
    await server.writeDocuments({
      proofs: [{ ...proof, signature_file_id: foreignSignature.id }],
      attachments: [foreignSignature, { ...foreignSignature, id: randomUUID(), kind: "photo" }],
    });
    const { text, imageCount } = await loadReport(own.id);

    expect(text).toMatch(/Test Signer .* File not received/);
    expect(imageCount).toBe(0);
  });

  test("keeps the end of a text that is one long word or mostly line breaks", async () => {
    const { id, stops } = await server.createAcceptedTransport();
    await server.sendReportsAt(id, 0, [
      buildDamageInput({ description: `🚚 货 \uFFFF${"\n".repeat(900)}DESCRIPTION_END` }),
      buildEventInput("arrived", stops[0], { note: `${"W".repeat(990)} NOTE_END` }),
    ]);

    expect((await loadReport(id)).text).toMatch(/DESCRIPTION_END.*NOTE_END/);
  });

  test("covers 200 stops and names the photos beyond the image limit", async () => {
    const stops = Array.from({ length: LIMITS.maxStopsPerTransport }, (_, index) =>
      buildStopRequest(index === 0 ? "pickup" : "delivery", { company_name: `Site ${index + 1}` }),
    );
    const { id } = await server.createAcceptedTransport({ stops });
    const thumbnail = await server.storeFile(await sharp(drawPalletPhoto()).resize(16).toBuffer());
    const {
      attachments: [photo],
    } = await server.sendReportsAt(id, 0, [buildDamageInput({ photos: [thumbnail] })]);
    // Only the last copies have a file, which saves 1,200 emulator reads.
    const copies = Array.from({ length: LIMITS.maxImagesPerPdf + 1 }, (_, index) => ({
      ...photo,
      id: randomUUID(),
      seq: index + 1,
      remote_key: index < LIMITS.maxImagesPerPdf - 10 ? null : photo.remote_key,
    }));
    await server.writeDocuments({ attachments: copies });
    const { text } = await loadReport(id);

    expect(text.match(/Stop \d+ · (Pickup|Delivery) · Site/g)).toHaveLength(200);
    expect(text.match(/Photo \d+ · Damage/g)).toHaveLength(LIMITS.maxImagesPerPdf + 2);
    expect(text.match(/Left out for size/g)).toHaveLength(2);
  });

  test("scales large images down and stops at the byte limit", async () => {
    const raw = { width: 2000, height: 400, channels: 3 };
    const file = await server.storeFile(
      await sharp(randomBytes(2000 * 400 * 3), { raw })
        .jpeg()
        .toBuffer(),
    );
    const attachments = ["a", "b", "c", "d", "e", "f"].map((id) => ({ ...file, id, kind: "photo" }));
    const images = [...(await loadReportImages(server.context, attachments, 700_000)).values()];
    const jpegs = images.flatMap((image) => image.jpeg ?? []);

    expect((await sharp(jpegs[0]).metadata()).width).toBe(LIMITS.maxPhotoEdgePixels);
    expect(Buffer.concat(jpegs).length).toBeLessThanOrEqual(700_000);
    expect(images.at(-1)).toEqual({ omission: "size_limit" });
  });
});

test("stop rows cover the visible transports, and every other id is reported as missing", async () => {
  const other = await server.createTransport({ carrier_id: "carrier-2", driverId: null, reference: "OTHER" });
  const response = await client.requestStopRows([other.transport.id, completedId, "unknown"]);

  expect(await response.json()).toMatchObject({
    missing_transport_ids: [other.transport.id, "unknown"],
    rows: [
      { transport: { reference: "ŁÓDŹ-7" }, stop: { seq: 1 }, waiting_time: { minutes: 45 } },
      {
        waiting_time: { minutes: 165, is_late_arrival: true, is_entered_by_dispatcher: true },
        totals: { pallets: { ordered: 12, actual: 10 }, kg: { ordered: 1250.5, actual: 1250.5 } },
        deviation_reasons: ["damaged"],
      },
    ],
  });
});

test("invalid input is answered with 422", async () => {
  const responses = await Promise.all([
    client.requestReport(`${completedId}/stops/1`),
    client.requestReport(completedId, "xx"),
    client.requestStopRows(Array.from({ length: 51 }, () => completedId)),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([422, 422, 422]);
});
