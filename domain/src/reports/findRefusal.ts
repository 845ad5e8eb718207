import { LIMITS } from "../limits";
import type { FailureReason, Incident, Proof, TransportEvent } from "../model/reports";
import type { StopKind } from "../model/stops";
import type { TransportState } from "../model/transports";
import { isOpenStatus, isStopFinished } from "../transports/stopProgress";

const HOUR_MS = 3_600_000;

function findClosedRefusal({ transport }: TransportState): FailureReason | null {
  return isOpenStatus(transport.status) ? null : `transport_${transport.status}`;
}

function findInactiveRefusal(state: TransportState): FailureReason | null {
  return state.transport.status === "requested" ? "transport_not_accepted" : findClosedRefusal(state);
}

/** Refusal of a document that needs an unfinished stop, of `expectedKind` if given, on an accepted transport. */
function findStopWorkRefusal(
  state: TransportState,
  stopId: string | null,
  expectedKind?: StopKind,
): FailureReason | null {
  const stop = state.stops.find((candidate) => candidate.id === stopId);
  const inactiveRefusal = findInactiveRefusal(state);
  if (inactiveRefusal) return inactiveRefusal;
  if (!stop) return "stop_not_found";
  if (expectedKind && stop.kind !== expectedKind) return "stop_kind_mismatch";
  return isStopFinished(stop) ? "stop_finished" : null;
}

/** Checks that `stopId`, if set, and `lineIds` belong to the transport, and the lines to that stop. */
function findReferenceRefusal(
  state: TransportState,
  stopId: string | null,
  lineIds: string[],
): FailureReason | null {
  const stops = state.stops.filter((stop) => stopId === null || stop.id === stopId);
  if (stops.length === 0) return "stop_not_found";
  return lineIds.every((lineId) => stops.some((stop) => stop.line_ids.includes(lineId)))
    ? null
    : "line_not_found";
}

function findEventTypeRefusal(state: TransportState, event: TransportEvent): FailureReason | null {
  const stop = state.stops.find((candidate) => candidate.id === event.stop_id);
  switch (event.type) {
    case "accepted":
    case "cancelled":
      return findClosedRefusal(state);
    case "rejected":
      return state.transport.status === "requested"
        ? null
        : (findClosedRefusal(state) ?? "transport_already_accepted");
    case "position":
      return findInactiveRefusal(state);
    case "arrived":
    case "loaded":
    case "departed":
      return findInactiveRefusal(state) ?? (stop ? null : "stop_not_found");
    case "pickup":
    case "delivery":
      return findStopWorkRefusal(state, event.stop_id, event.type);
    case "deviation":
      return findStopWorkRefusal(state, event.stop_id);
    case "stop_reopened":
      if (!stop) return "stop_not_found";
      if (stop.status === "open") return "stop_not_started";
      return state.transport.status === "completed" ? null : findClosedRefusal(state);
  }
}

export function findEventRefusal(state: TransportState, event: TransportEvent): FailureReason | null {
  const lineIds = event.qty_changes.map((change) => change.line_id);
  return findEventTypeRefusal(state, event) ?? findReferenceRefusal(state, event.stop_id, lineIds);
}

export function findIncidentRefusal(
  state: TransportState,
  incident: Incident,
  now: string,
): FailureReason | null {
  // The earlier of the two times, so that neither a late sync nor a fast device clock causes a refusal.
  const reportedAt = incident.occurred_at < now ? incident.occurred_at : now;
  const statusRefusal = acceptsIncidents(state.transport, reportedAt) ? null : findClosedRefusal(state);
  const stopRefusal = incident.stop_failure_reason ? findStopWorkRefusal(state, incident.stop_id) : null;
  return statusRefusal ?? stopRefusal ?? findReferenceRefusal(state, incident.stop_id, incident.line_ids);
}

export function findProofRefusal(state: TransportState, proof: Proof): FailureReason | null {
  return findStopWorkRefusal(state, proof.stop_id, proof.kind === "pop" ? "pickup" : "delivery");
}

/** True while the transport is open, and for a limited period after its completion. */
export function acceptsIncidents({ status, closed_at }: TransportState["transport"], time: string): boolean {
  if (status !== "completed" || closed_at === null) return isOpenStatus(status);
  return Date.parse(time) - Date.parse(closed_at) <= LIMITS.incidentHoursAfterCompletion * HOUR_MS;
}
