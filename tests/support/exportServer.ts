import { randomUUID } from "node:crypto";
import { storeMedia } from "@tallyway/functions/media/mediaFiles";
import { drawPalletPhoto, drawSignature } from "../../dev/seed/drawSampleImages";
import {
  addMinutes,
  buildEventInput,
  buildHandoverInput,
  buildSignature,
  buildStopRequest,
  NOW,
} from "./domainFixtures";
import { createTestServer } from "./testServer";

/** Returns a seeded test server with a stored signature and photo, and builders for the transports to export. */
export async function createExportServer() {
  const server = createTestServer();
  const storeFile = (bytes) => storeMedia(server.context, "driver-1", bytes);
  await server.seedCompanies();
  await server.context.auth.importUsers([{ uid: "dispatcher-1" }]);
  const [signatureFile, photoFile] = await Promise.all([drawSignature(), drawPalletPhoto()].map(storeFile));

  function sendReportsAt(transportId, minutes, inputs, contextOverrides) {
    server.context.getNow = () => addMinutes(NOW, minutes);
    return server.sendReports(transportId, inputs, contextOverrides);
  }

  async function createAcceptedTransport(overrides) {
    const { transport } = await server.createTransport({ reference: randomUUID().slice(0, 8), ...overrides });
    return { id: transport.id, ...(await sendReportsAt(transport.id, -120, [buildEventInput("accepted")])) };
  }

  /** An early arrival in Poland, then a late one in Ukraine that a dispatcher enters, with two pallets damaged. */
  async function createCompletedTransport() {
    const lines = [
      { description: "Płytki gresowe", ordered_qty: 12, unit: "pallets" },
      { description: "Клей для плитки", ordered_qty: 1250.5, unit: "kg" },
    ];
    const buildWindow = (minutes) => ({
      window_from: addMinutes(NOW, minutes),
      window_to: addMinutes(NOW, minutes + 120),
    });
    const {
      id,
      stops: [pickup, delivery],
    } = await createAcceptedTransport({
      reference: "ŁÓDŹ-7",
      stops: [
        buildStopRequest("pickup", {
          company_name: "Zażółć Gęślą Jaźń",
          address: "ul. Świętokrzyska 5, Łódź",
          time_zone: "Europe/Warsaw",
          ...buildWindow(0),
          lines,
        }),
        buildStopRequest("delivery", {
          company_name: "Ґудзик і Їжак",
          address: "вул. Європейська 1, Київ",
          customer_reference: "PO-4711",
          time_zone: "Europe/Kyiv",
          ...buildWindow(1200),
          lines,
        }),
      ],
    });
    const buildStoredSignature = (overrides) => buildSignature({ file: signatureFile, ...overrides });
    const [line_id] = delivery.line_ids;
    await sendReportsAt(id, -30, [buildEventInput("arrived", pickup)]);
    await sendReportsAt(id, 45, [
      buildHandoverInput(pickup, {
        signature: buildStoredSignature({ signer_name: "Ștefan Țăran", signer_role: "driver" }),
      }),
    ]);
    await sendReportsAt(id, 55, [
      buildEventInput("departed", pickup, { note: "Seal {{number}} $t(report.title)" }),
    ]);
    await sendReportsAt(id, 1350, [buildEventInput("arrived", delivery)], {
      userId: "dispatcher-1",
      channel: "dispatcher",
    });
    await sendReportsAt(id, 1400, [
      buildDamageInput({ stop_id: delivery.id, line_ids: [line_id], photos: [photoFile] }),
    ]);
    await sendReportsAt(id, 1515, [
      buildHandoverInput(delivery, {
        qty_changes: [{ line_id, ordered_qty: 12, actual_qty: 10, reason: "damaged" }],
        signature: buildStoredSignature({
          signer_name: "Євген Їжакевич",
          remarks: "$t(report.title) <b>2</b> wet",
          summary: photoFile,
        }),
      }),
    ]);
    return id;
  }

  return {
    ...server,
    signatureFile,
    photoFile,
    storeFile,
    sendReportsAt,
    createAcceptedTransport,
    createCompletedTransport,
  };
}

export function buildDamageInput(overrides) {
  return { kind: "incident", type: "damage", description: "Crushed corner", ...overrides };
}
