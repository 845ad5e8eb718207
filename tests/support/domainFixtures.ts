import { randomUUID } from "node:crypto";
import { buildLicenceFlags } from "@tallyway/domain/access/licence";
import { FEATURES } from "@tallyway/domain/model/companies";
import { applyReport } from "@tallyway/domain/reports/applyReport";
import { buildReportDocuments } from "@tallyway/domain/reports/buildReportDocuments";
import { createTransportState } from "@tallyway/domain/transports/createTransportState";
import { normalizeStops } from "@tallyway/domain/transports/normalizeStops";

export const NOW = "2027-01-07T10:00:00.000Z";
export const ALL_FLAGS = buildLicenceFlags(FEATURES);

export function addMinutes(timestamp, minutes) {
  return new Date(Date.parse(timestamp) + minutes * 60_000).toISOString();
}

export function buildPrincipal(overrides = {}) {
  return {
    id: "principal-1",
    name: "Test Principal",
    licensed_features: [...FEATURES],
    licence_flags: ALL_FLAGS,
    time_zone: "Europe/Brussels",
    free_waiting_minutes: 120,
    ...overrides,
  };
}

export function buildCarrier(overrides = {}) {
  return {
    id: "carrier-1",
    name: "Test Carrier",
    invite_code: "TESTCODE",
    principal_ids: ["principal-1"],
    ...overrides,
  };
}

export function buildUser(role, overrides = {}) {
  const isStakeholder = role === "stakeholder";
  return {
    id: `${role}-1`,
    role,
    status: "active",
    carrier_id: isStakeholder ? null : "carrier-1",
    principal_id: isStakeholder ? "principal-1" : null,
    company_name: isStakeholder ? "Test Principal" : "Test Carrier",
    display_name: `Test ${role}`,
    email: `${role}@example.test`,
    phone: null,
    language: "en",
    device_id: "device-1",
    created_at: NOW,
    ...overrides,
  };
}

export function buildStopRequest(kind, overrides = {}) {
  const location =
    kind === "pickup"
      ? { address: "Noorderlaan 127, 2030 Antwerp", lat: 51.2637, lng: 4.4163 }
      : { address: "Am Blumenkampshof 8, 47059 Duisburg", lat: 51.4441, lng: 6.7387 };
  return {
    kind,
    ...location,
    lines: [{ description: "Floor tiles", ordered_qty: 10, unit: "pcs" }],
    ...overrides,
  };
}

export function buildTransportRequest(overrides = {}) {
  const stops = [buildStopRequest("pickup"), buildStopRequest("delivery")];
  return { external_id: "order-1", reference: "TR-1", carrier_id: "carrier-1", stops, ...overrides };
}

/** Returns a `requested` transport assigned to `driver-1`, with empty report lists. */
export function buildBundle(requestOverrides = {}) {
  const { reference, external_id, stops: requestStops } = buildTransportRequest(requestOverrides);
  const principal = buildPrincipal();
  const stops = normalizeStops(requestStops, principal.time_zone).stops.map((stop) => ({
    ...stop,
    id: randomUUID(),
  }));
  const parties = { principal, carrier: buildCarrier(), driver: buildUser("driver") };
  const newTransport = {
    id: randomUUID(),
    reference,
    external_id,
    source: "digital",
    managed_by: "principal",
    stops,
    ...parties,
  };
  return {
    ...createTransportState(newTransport, NOW, randomUUID),
    events: [],
    incidents: [],
    proofs: [],
    attachments: [],
  };
}

export function buildFile(overrides = {}) {
  return { local_uri: `${randomUUID()}.png`, mime: "image/png", size_bytes: 1000, ...overrides };
}

export function buildSignature(overrides = {}) {
  return {
    signer_name: "Test Signer",
    signer_role: "site",
    file: buildFile(),
    point_count: 20,
    ...overrides,
  };
}

export function buildEventInput(type, stop = null, overrides = {}) {
  return { kind: "event", type, stop_id: stop?.id ?? null, ...overrides };
}

export function buildHandoverInput(stop, overrides = {}) {
  return { kind: "handover", stop_id: stop.id, signature: buildSignature(), ...overrides };
}

let clientSeq = 0;

export function buildReport(state, input, contextOverrides = {}) {
  const context = { state, flags: ALL_FLAGS, userId: "driver-1", channel: "app", occurredAt: NOW, fix: null };
  return buildReportDocuments(input, {
    ...context,
    clientSeq: ++clientSeq,
    createId: randomUUID,
    ...contextOverrides,
  });
}

/** Returns `bundle` as the server would hold it after accepting `inputs`. Throws on a refusal. */
export function applyInputs(bundle, inputs, contextOverrides = {}) {
  const { flags = ALL_FLAGS, occurredAt: now = NOW } = contextOverrides;
  const addReceipt = (document) => ({ ...document, received_at: now, author_name: "Test driver" });
  return inputs.reduce((current, input) => {
    const report = buildReport(current, input, contextOverrides);
    const result = applyReport(current, report, { flags, now });
    if (!result.ok) throw new Error(`Input ${input.type ?? input.kind} was refused: ${result.reason}`);
    return {
      ...result.state,
      events: [...current.events, ...report.events.map(addReceipt)],
      incidents: [...current.incidents, ...report.incidents.map(addReceipt)],
      proofs: [...current.proofs, ...report.proofs.map(addReceipt)],
      attachments: [...current.attachments, ...report.attachments],
    };
  }, bundle);
}
