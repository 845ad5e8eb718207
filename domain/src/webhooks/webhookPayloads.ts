import type { Attachment, Incident, Proof, Report, ReportDocument, TransportEvent } from "../model/reports";
import type { Line } from "../model/stops";
import type { TransportState } from "../model/transports";
import { getFinalQuantity, getQuantityDifference, getStopLines } from "../reports/quantities";
import type { BasePayload, PayloadFiles, PayloadLine, WebhookBody } from "./webhookSchemas";

type WithoutSequenceNumber<Body> = Body extends unknown ? Omit<Body, "sequence_number"> : never;

/** A webhook message before it gets its `sequence_number`. */
export type WebhookPayload = WithoutSequenceNumber<WebhookBody>;

type PayloadSource = Pick<ReportDocument, "id" | "occurred_at"> &
  Partial<Pick<ReportDocument, "stop_id" | "lat" | "lng">>;

function getLineLabel(line: Line): string {
  return line.external_id ?? `L${line.seq}`;
}

function describeLine(line: Line): PayloadLine {
  const { description, unit, deviation_reason } = line;
  return { line: getLineLabel(line), description, unit, deviation_reason };
}

function describeFiles(attachments: readonly Attachment[]): PayloadFiles {
  return attachments.map(({ id, kind, mime }) => ({ id, kind, mime }));
}

export function buildPayload<Type extends WebhookPayload["type"]>(
  { transport, stops }: TransportState,
  type: Type,
  source: PayloadSource,
): BasePayload & { type: Type } {
  const stop = stops.find((candidate) => candidate.id === source.stop_id);
  return {
    id: source.id,
    type,
    reference: transport.reference,
    external_id: transport.managed_by === "principal" ? transport.external_id : null,
    transport_id: transport.id,
    carrier_id: transport.carrier_id,
    status: transport.status,
    outcome: transport.outcome,
    occurred_at: source.occurred_at,
    lat: source.lat ?? null,
    lng: source.lng ?? null,
    stop_id: stop?.id ?? null,
    stop_seq: stop?.seq ?? null,
    stop_external_id: stop?.external_id ?? null,
    stop_kind: stop?.kind ?? null,
    qty_changes: [],
  };
}

function listChangedLines(state: TransportState, event: TransportEvent): Line[] {
  const stopLines = getStopLines(state.lines, event.stop_id ?? "");
  if (event.type === "pickup" || event.type === "delivery")
    return stopLines.filter((line) => getQuantityDifference(line) !== 0);
  return stopLines.filter((line) => event.qty_changes.some((change) => change.line_id === line.id));
}

function buildEventPayload(
  state: TransportState,
  event: TransportEvent,
  files: PayloadFiles,
): WebhookPayload {
  const changedLines = listChangedLines(state, event);
  return {
    ...buildPayload(state, event.type, event),
    qty_changes: changedLines.map((line) => ({
      line: getLineLabel(line),
      ordered: line.ordered_qty,
      actual: getFinalQuantity(line),
    })),
    note: event.note,
    channel: event.channel,
    lines: changedLines.map(describeLine),
    files,
  };
}

function buildIncidentPayload(
  state: TransportState,
  incident: Incident,
  files: PayloadFiles,
): WebhookPayload {
  return {
    ...buildPayload(state, "incident", incident),
    incident_type: incident.type,
    description: incident.description,
    new_eta: incident.new_eta,
    stop_failure_reason: incident.stop_failure_reason,
    channel: incident.channel,
    lines: state.lines.filter((line) => incident.line_ids.includes(line.id)).map(describeLine),
    files,
  };
}

/** Payloads for an accepted report. `state` is the state after it, with the lines that the report concerns. */
export function buildReportPayloads(state: TransportState, report: Report): WebhookPayload[] {
  const listFiles = (ownerId: string): PayloadFiles =>
    describeFiles(report.attachments.filter((attachment) => attachment.owner_id === ownerId));
  return [
    ...report.events.map((event) => buildEventPayload(state, event, listFiles(event.id))),
    ...report.incidents.map((incident) => buildIncidentPayload(state, incident, listFiles(incident.id))),
  ];
}

/**
 * Payloads for the difference between two states, whatever caused it.
 * The other final statuses, `rejected` and `cancelled`, are events and have their own payloads.
 */
export function buildTransitionPayloads(
  previousState: TransportState,
  state: TransportState,
  occurredAt: string,
  createId: () => string,
): WebhookPayload[] {
  const { outcome } = state.transport;
  if (outcome === null || outcome === previousState.transport.outcome) return [];
  return [buildPayload(state, "completed", { id: createId(), occurred_at: occurredAt })];
}

export function buildProofUploadedPayload(
  state: TransportState,
  proof: Proof,
  attachments: readonly Attachment[],
): WebhookPayload {
  return {
    ...buildPayload(state, "proof_uploaded", proof),
    proof_kind: proof.kind,
    signer_name: proof.signer_name,
    signer_role: proof.signer_role,
    remarks: proof.remarks,
    files: describeFiles(attachments),
  };
}
