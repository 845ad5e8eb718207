import { findUnlicensedFeature } from "../access/licence";
import type { LicenceFlags } from "../model/companies";
import type { Deviation, FailureReason, Report, TransportEvent } from "../model/reports";
import type { Line } from "../model/stops";
import type { TransportState } from "../model/transports";
import { reconcileTransport } from "../transports/reconcileTransport";
import { findEventRefusal, findIncidentRefusal, findProofRefusal } from "./findRefusal";
import { isWellFormedReport } from "./reportDocuments";
import { applyEvent, applyIncident, applyProof } from "./reportEffects";

export interface ApplyContext {
  flags: LicenceFlags;
  now: string;
  /** Set when a dispatcher accepts a failed report: skips the state checks, but not the schemas or the licence. */
  isForced?: boolean;
}

export interface Refusal {
  ok: false;
  reason: FailureReason;
}

export type ApplyResult = { ok: true; state: TransportState; deviations: Deviation[] } | Refusal;

function findStateRefusal(state: TransportState, report: Report, now: string): FailureReason | null {
  const refusals = [
    ...report.events.map((event) => findEventRefusal(state, event)),
    ...report.incidents.map((incident) => findIncidentRefusal(state, incident, now)),
    ...report.proofs.map((proof) => findProofRefusal(state, proof)),
  ];
  return refusals.find((reason) => reason !== null) ?? null;
}

function buildDeviations(event: TransportEvent, lines: readonly Line[]): Deviation[] {
  const changedLineIds = new Set(event.qty_changes.map((change) => change.line_id));
  return lines.flatMap(({ id, transport_id, stop_id, ordered_qty, actual_qty, deviation_reason: reason }) =>
    changedLineIds.has(id) && actual_qty !== null && reason !== null
      ? {
          id: `${event.id}_${id}`,
          event_id: event.id,
          line_id: id,
          transport_id,
          stop_id,
          ordered_qty,
          actual_qty,
          reason,
        }
      : [],
  );
}

/**
 * Applies all of `report` to `state`, or refuses all of it. Pure: the server and the phone both run it.
 * `state.lines` must hold the lines of a deviation event's stop; other lines are optional.
 */
export function applyReport(state: TransportState, report: Report, context: ApplyContext): ApplyResult {
  if (findUnlicensedFeature(report, context.flags)) return { ok: false, reason: "feature_not_licensed" };
  if (!isWellFormedReport(report)) return { ok: false, reason: "invalid_report" };
  const reason = context.isForced ? null : findStateRefusal(state, report, context.now);
  if (reason) return { ok: false, reason };

  let nextState = state;
  for (const event of report.events) nextState = applyEvent(nextState, event, context.flags);
  for (const incident of report.incidents) nextState = applyIncident(nextState, incident);
  for (const proof of report.proofs) nextState = applyProof(nextState, proof);
  const { transport, stops, lines } = nextState;
  return {
    ok: true,
    state: { transport: reconcileTransport(transport, stops, context.now), stops, lines },
    deviations: report.events.flatMap((event) => buildDeviations(event, lines)),
  };
}
