import type { LicenceFlags } from "../model/companies";
import type { Incident, Proof, ReportDocument, TransportEvent } from "../model/reports";
import { stopProgressSchema, type Stop, type TimeSource } from "../model/stops";
import type { Transport, TransportState } from "../model/transports";
import { INITIAL_STOP_PROGRESS, isOpenStatus, isStopFinished } from "../transports/stopProgress";
import { countDeviations, getStopLines, subtractQuantities } from "./quantities";

// Each effect is total: a document that a dispatcher accepted despite a refusal changes only what still fits.

function updateTransport(state: TransportState, fields: Partial<Transport>): TransportState {
  return { ...state, transport: { ...state.transport, ...fields } };
}

function updateStop(
  state: TransportState,
  stopId: string | null,
  getFields: (stop: Stop) => Partial<Stop>,
): TransportState {
  return {
    ...state,
    stops: state.stops.map((stop) => (stop.id === stopId ? { ...stop, ...getFields(stop) } : stop)),
  };
}

function getTimeSource(document: ReportDocument & { is_detected?: boolean }): TimeSource {
  if (document.channel === "dispatcher") return "dispatcher";
  return document.is_detected ? "detected" : "driver";
}

function getFinishFields(status: "done" | "failed", document: ReportDocument): Partial<Stop> {
  return { status, finished_at: document.occurred_at, finish_source: getTimeSource(document) };
}

function getArrivalFields(stop: Stop, event: TransportEvent): Partial<Stop> {
  const isFirstArrival =
    stop.arrived_at === null && (stop.finished_at === null || event.occurred_at <= stop.finished_at);
  // The time away from an unfinished stop is not waiting time, so a return starts a new visit.
  const isReturn =
    !isStopFinished(stop) && stop.departed_at !== null && event.occurred_at >= stop.departed_at;
  return {
    ...(isStopFinished(stop) ? {} : { status: "arrived" }),
    ...(isFirstArrival || isReturn
      ? { arrived_at: event.occurred_at, arrival_source: getTimeSource(event) }
      : {}),
    ...(isReturn ? { departed_at: null, previous_attempts: archiveAttempt(stop) } : {}),
  };
}

function archiveAttempt(stop: Stop): Stop["previous_attempts"] {
  return [...stop.previous_attempts, stopProgressSchema.parse(stop)];
}

function getHandoverFields(stop: Stop, event: TransportEvent, flags: LicenceFlags): Partial<Stop> {
  if (isStopFinished(stop) || stop.kind !== event.type) return {};
  const statusFields: Partial<Stop> = flags.proof ? { status: "arrived" } : getFinishFields("done", event);
  return { ...statusFields, handover_at: stop.handover_at ?? event.occurred_at };
}

function applyQuantityChanges(state: TransportState, event: TransportEvent): TransportState {
  const changesByLineId = new Map(event.qty_changes.map((change) => [change.line_id, change]));
  const lines = state.lines.map((line) => {
    const change = line.stop_id === event.stop_id ? changesByLineId.get(line.id) : undefined;
    if (!change) return line;
    // The order can have changed since the author saw it, so the difference uses the stored `ordered_qty`.
    const difference = subtractQuantities(change.actual_qty, line.ordered_qty);
    const reason = change.reason ?? (difference < 0 ? "short" : "over");
    return { ...line, actual_qty: change.actual_qty, deviation_reason: difference === 0 ? null : reason };
  });
  return updateStop({ ...state, lines }, event.stop_id, (stop) =>
    countDeviations(getStopLines(lines, stop.id)),
  );
}

function reopenStop(state: TransportState, stopId: string | null): TransportState {
  const { status, revision } = state.transport;
  return updateTransport(
    updateStop(state, stopId, (stop) => ({
      ...INITIAL_STOP_PROGRESS,
      previous_attempts: archiveAttempt(stop),
    })),
    {
      status: status === "completed" ? "in_progress" : status,
      revision: revision + 1,
      last_change: "stops_changed",
    },
  );
}

export function applyEvent(
  state: TransportState,
  event: TransportEvent,
  flags: LicenceFlags,
): TransportState {
  const { status, revision } = state.transport;
  switch (event.type) {
    case "accepted":
    case "rejected":
      return status === "requested" ? updateTransport(state, { status: event.type }) : state;
    case "cancelled":
      return updateTransport(state, {
        status: "cancelled",
        revision: revision + 1,
        last_change: "cancelled",
      });
    case "arrived":
      return updateStop(state, event.stop_id, (stop) => getArrivalFields(stop, event));
    case "pickup":
    case "delivery":
      return updateStop(state, event.stop_id, (stop) => getHandoverFields(stop, event, flags));
    case "departed":
      return updateStop(state, event.stop_id, (stop) =>
        stop.status === "open" ? {} : { departed_at: event.occurred_at },
      );
    case "deviation":
      return applyQuantityChanges(state, event);
    case "stop_reopened":
      return reopenStop(state, event.stop_id);
    case "loaded":
    case "position":
      return state;
  }
}

export function applyIncident(state: TransportState, incident: Incident): TransportState {
  const { transport, stops } = state;
  const unreachedStops = stops.filter((stop) => stop.status === "open");
  const delayedStop = unreachedStops.find((stop) => stop.id === incident.stop_id) ?? unreachedStops[0];
  const countedState = updateTransport(state, {
    incident_count: transport.incident_count + 1,
    open_incident_count: transport.open_incident_count + 1,
    ...(incident.type === "delay" && isOpenStatus(transport.status)
      ? { eta: incident.new_eta, eta_stop_id: delayedStop?.id ?? incident.stop_id }
      : {}),
  });
  return updateStop(countedState, incident.stop_id, (stop) =>
    incident.stop_failure_reason === null || isStopFinished(stop)
      ? {}
      : { ...getFinishFields("failed", incident), failure_reason: incident.stop_failure_reason },
  );
}

export function applyProof(state: TransportState, proof: Proof): TransportState {
  return updateStop(state, proof.stop_id, (stop) =>
    stop.status === "done"
      ? { proof_id: stop.proof_id ?? proof.id }
      : {
          ...getFinishFields("done", proof),
          handover_at: stop.handover_at ?? proof.occurred_at,
          proof_id: proof.id,
          failure_reason: null,
        },
  );
}
