import type { Attachment, Proof, Report, ReportDocument, TransportEvent } from "../model/reports";
import type { Line } from "../model/stops";
import type { TransportState } from "../model/transports";
import { getFinalQuantity, getQuantityDifference, getStopLines } from "../reports/quantities";

/** A webhook message before it gets its `sequence_number`. Fields beyond these depend on `type`. */
export interface WebhookPayload {
  id: string;
  type: string;
  reference: string;
  external_id: string | null;
  occurred_at: string;
  lat: number | null;
  lng: number | null;
  stop_seq: number | null;
  stop_external_id: string | null;
  qty_changes: { line: string; ordered: number; actual: number }[];
  [field: string]: unknown;
}

type PayloadSource = Pick<ReportDocument, "id" | "occurred_at"> &
  Partial<Pick<ReportDocument, "stop_id" | "lat" | "lng">>;

function getLineLabel(line: Line): string {
  return line.external_id ?? `L${line.seq}`;
}

export function buildPayload(
  { transport, stops }: TransportState,
  type: string,
  source: PayloadSource,
): WebhookPayload {
  const stop = stops.find((candidate) => candidate.id === source.stop_id);
  return {
    id: source.id,
    type,
    reference: transport.reference,
    external_id: transport.managed_by === "principal" ? transport.external_id : null,
    occurred_at: source.occurred_at,
    lat: source.lat ?? null,
    lng: source.lng ?? null,
    stop_seq: stop?.seq ?? null,
    stop_external_id: stop?.external_id ?? null,
    qty_changes: [],
  };
}

function listChangedLines(state: TransportState, event: TransportEvent): Line[] {
  const stopLines = getStopLines(state.lines, event.stop_id ?? "");
  if (event.type === "pickup" || event.type === "delivery")
    return stopLines.filter((line) => getQuantityDifference(line) !== 0);
  return stopLines.filter((line) => event.qty_changes.some((change) => change.line_id === line.id));
}

/** Payloads for an accepted report. `state` is the state after it, with the lines that the report concerns. */
export function buildReportPayloads(state: TransportState, report: Report): WebhookPayload[] {
  return [
    ...report.events.map((event) => ({
      ...buildPayload(state, event.type, event),
      qty_changes: listChangedLines(state, event).map((line) => ({
        line: getLineLabel(line),
        ordered: line.ordered_qty,
        actual: getFinalQuantity(line),
      })),
    })),
    ...report.incidents.map((incident) => ({
      ...buildPayload(state, "incident", incident),
      incident_type: incident.type,
      description: incident.description,
      new_eta: incident.new_eta,
    })),
  ];
}

/** Payloads for the difference between two states, whatever caused it. */
export function buildTransitionPayloads(
  previousState: TransportState,
  state: TransportState,
  occurredAt: string,
  createId: () => string,
): WebhookPayload[] {
  const { outcome } = state.transport;
  if (outcome === null || outcome === previousState.transport.outcome) return [];
  return [{ ...buildPayload(state, "completed", { id: createId(), occurred_at: occurredAt }), outcome }];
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
    files: attachments.map(({ id, kind, mime }) => ({ id, kind, mime })),
  };
}
