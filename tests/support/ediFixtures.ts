import { randomUUID } from "node:crypto";
import { normalizeStops } from "@tallyway/domain/transports/normalizeStops";
import { transportRequestSchema } from "@tallyway/domain/transports/transportRequest";
import { buildPayload } from "@tallyway/domain/webhooks/webhookPayloads";
import { webhookBodySchema } from "@tallyway/domain/webhooks/webhookSchemas";
import { ORDER_FORMATS } from "@tallyway/functions/integration/orderFormats";
import { Problem } from "@tallyway/functions/integration/problems";
import { buildBundle, buildPrincipal, NOW } from "./domainFixtures";

export const ENVELOPE = {
  senderId: "TALLYWAY",
  receiverId: "TMS",
  carrierCode: "ABCD",
  controlNumber: 42,
  createdAt: NOW,
};

export const IFTMIN_SEGMENTS = [
  "BGM+340+order-7+9",
  "DTM+234:202707010800:203",
  "DTM+235:202707011000:203",
  "DTM+2:202707021400?+00:303",
  "FTX+DEL+++Ring at gate 2?: ask for O?'Brien",
  "RFF+CU:TR-7",
  "NAD+CZ+++Head Office+Meir 1+Antwerp++2000+BE",
  "NAD+PW+++Plant 1+Noorderlaan 127+Antwerp++2030+BE",
  "NAD+CN+++Müller GmbH+Hafenstraße 8+Köln++50667+DE",
  "CTA+IC",
  "COM+?+49221000:TE",
  "RFF+ON:PO-1",
  "GID+1+10:PX",
  "FTX+AAA+++Floor tiles",
  "MEA+WT+G+KGM:8200,5",
  "GID+2",
  "MEA+WT+G+LBR:1000",
];

const TENDER_SEGMENTS = [
  "B2**ABCD**LOAD-7**PP",
  "B2A*00",
  "S5*1*CL*1000*L",
  "G62*37*20270701*I*0800*CT",
  "G62*38*20270701*K*1000*CT",
  "NTE**Trailer > 48 ft",
  "N1*SF*Plant 1",
  "N3*100 Main St",
  "N4*Memphis*TN*38103*US",
  "S5*2*CU",
  "G62*70*20270702",
  "N1*ST*Depot East",
  "N3*5 Dock Rd",
  "N4*Atlanta*GA*30303*US",
  "G61*IC*Receiving*TE*404-555-0100",
  "OID*SO-1*PO-1**PL*12*K*450",
  "L5*1*Floor tiles",
];

export function buildIftmin(segments = IFTMIN_SEGMENTS, syntaxIdentifier = "UNOW") {
  const header = [`UNB+${syntaxIdentifier}:3+TMS+TALLYWAY+270630:0900+1`, "UNH+1+IFTMIN:D:96A:UN"];
  return [...header, ...segments, `UNT+${segments.length + 2}+1`, "UNZ+1+1", ""].join("'");
}

export function buildTender(segments = TENDER_SEGMENTS) {
  return [
    "ISA*00*          *00*          *ZZ*TMS            *ZZ*TALLYWAY       *270630*0900*U*00401*000000001*0*P*>",
    "GS*SM*TMS*TALLYWAY*20270630*0900*1*X*004010",
    "ST*204*0001",
    ...segments,
    `SE*${segments.length + 2}*0001`,
    "GE*1*1",
    "IEA*1*000000001",
    "",
  ].join("~");
}

/** Reads `content` as the API does. Returns the orders with their times in UTC, and every refusal. */
export async function readOrders(contentType, content) {
  const principal = buildPrincipal();
  try {
    const { candidates, ignoredSegments } = await ORDER_FORMATS.get(contentType)({
      bytes: Buffer.from(content),
      carrierId: "carrier-1",
      principal,
    });
    const orders = candidates
      .filter((candidate) => !candidate.errors)
      .map(({ request }) => {
        const order = transportRequestSchema.safeParse(request).data;
        return order ? { ...order, stops: normalizeStops(order.stops, principal.time_zone).stops } : request;
      });
    return { orders, ignoredSegments, errors: candidates.flatMap((candidate) => candidate.errors ?? []) };
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const { errors, detail } = await error.toResponse().json();
    return { orders: [], errors: errors.length > 0 ? errors : [{ field: "", message: detail }] };
  }
}

export function buildWebhookBody(type, overrides = {}) {
  const bundle = buildBundle();
  const source = {
    id: randomUUID(),
    occurred_at: NOW,
    stop_id: bundle.stops[1].id,
    lat: 51.4441,
    lng: -6.7387,
  };
  return webhookBodySchema.parse({
    ...buildPayload(bundle, type, source),
    ...{ sequence_number: 3, note: null, channel: "app", lines: [], files: [] },
    ...{
      incident_type: "damage",
      description: "Two boxes crushed",
      new_eta: null,
      stop_failure_reason: null,
    },
    ...{ proof_kind: "pod", signer_name: "Test Signer", signer_role: "site", remarks: null },
    ...{ estimated_arrival: NOW, grade: "late" },
    ...overrides,
  });
}
