import { dequal } from "dequal";
import type { Line, Stop } from "../model/stops";
import type { TransportState } from "../model/transports";
import { countDeviations, getQuantityDifference, getStopLines } from "../reports/quantities";
import { createLine, createStop } from "./createTransportState";
import { matchLines, matchStops, normalizeAddress } from "./matchStops";
import type { OrderLine, OrderStop } from "./normalizeStops";
import { reconcileTransport } from "./reconcileTransport";
import { isStopFinished } from "./stopProgress";
import type { FieldError } from "./transportRequest";

export interface Order {
  reference: string;
  stops: OrderStop[];
  /** Set when the order adopts a scan, whose addresses are only the driver's notes. */
  isMatchedByIndex?: boolean;
}

export type MergeResult = { ok: true; state: TransportState } | { ok: false; errors: FieldError[] };

function mergeLines(
  stop: Stop,
  storedLines: Line[],
  orderLines: OrderLine[],
  createId: () => string,
): Line[] {
  // The lines of a finished stop are what was signed for. A scanned stop has none and can still receive them.
  if (isStopFinished(stop) && storedLines.length > 0) return storedLines;
  const matches = matchLines(storedLines, orderLines);
  return orderLines.map((orderLine, index) => {
    const stored = matches[index];
    const seq = index + 1;
    if (!stored)
      return createLine(orderLine, {
        id: createId(),
        transport_id: stop.transport_id,
        stop_id: stop.id,
        seq,
      });
    const line = { ...stored, ...orderLine, external_id: mergeExternalId(stored, orderLine), seq };
    const difference = getQuantityDifference(line);
    return {
      ...line,
      deviation_reason:
        difference === 0 ? null : (line.deviation_reason ?? (difference < 0 ? "short" : "over")),
    };
  });
}

/** An order can address a stored item by its `id`, which does not become its `external_id`. */
function mergeExternalId(stored: Stop | Line, incoming: OrderStop | OrderLine): string | null {
  return incoming.external_id === stored.id
    ? stored.external_id
    : (incoming.external_id ?? stored.external_id);
}

/** Pinned and learned coordinates survive while the address stays; a pin also outranks the order's coordinates. */
function mergeCoordinates(
  stored: Stop,
  orderStop: OrderStop,
): Pick<Stop, "lat" | "lng" | "coordinates_source"> {
  const { lat, lng, coordinates_source: source } = stored;
  const isSameAddress =
    stored.address === "" || normalizeAddress(stored.address) === normalizeAddress(orderStop.address);
  const hasNewCoordinates = orderStop.lat !== null && (orderStop.lat !== lat || orderStop.lng !== lng);
  if (isSameAddress && (source === "pin" || (source === "learned" && !hasNewCoordinates))) {
    return { lat, lng, coordinates_source: source };
  }
  // Learned coordinates that the sender read and sent back belong to the old address.
  if (source === "learned" && !hasNewCoordinates) return { lat: null, lng: null, coordinates_source: null };
  return {
    lat: orderStop.lat,
    lng: orderStop.lng,
    coordinates_source: orderStop.lat === null ? null : "order",
  };
}

function mergeStop(
  stored: Stop,
  storedLines: Line[],
  orderStop: OrderStop,
  createId: () => string,
): { stop: Stop; lines: Line[] } {
  const { lines: orderLines, ...orderFields } = orderStop;
  const lines = mergeLines(stored, storedLines, orderLines, createId);
  const stop: Stop = {
    ...stored,
    ...orderFields,
    ...mergeCoordinates(stored, orderStop),
    ...countDeviations(lines),
    external_id: mergeExternalId(stored, orderStop),
    line_ids: lines.map((line) => line.id),
  };
  return { stop, lines };
}

function listConflicts(state: TransportState, order: Order, stops: Stop[], lines: Line[]): FieldError[] {
  const stopsById = new Map(stops.map((stop) => [stop.id, stop]));
  const unitsByLineId = new Map(lines.map((line) => [line.id, line.unit]));
  const workedStops = state.stops.filter(
    (stop) => stop.status !== "open" || stop.previous_attempts.length > 0,
  );
  const storedOrder = state.stops.filter((stop) => stopsById.has(stop.id)).map((stop) => stop.id);
  const keptStops = stops.filter((stop) => storedOrder.includes(stop.id));
  const isReorderedWithoutIds = keptStops.some(
    (stop, index) => stop.id !== storedOrder[index] && order.stops[stops.indexOf(stop)]?.external_id === null,
  );
  const messages = [
    ...workedStops
      .filter((stop) => stopsById.get(stop.id)?.kind !== stop.kind)
      .map(
        (stop) =>
          `Stop ${stop.seq} (${stop.kind}, ${stop.address}) has reports and cannot be removed or replaced`,
      ),
    ...state.lines
      .filter((line) => line.actual_qty !== null && unitsByLineId.get(line.id) !== line.unit)
      .map(
        (line) =>
          `Line "${line.description}" has a reported actual_qty and cannot be removed or change its unit`,
      ),
    ...(workedStops.length > 0 && isReorderedWithoutIds
      ? ["Work has begun, so reordering needs an external_id on each moved stop"]
      : []),
  ];
  return messages.map((message) => ({ field: "stops", message }));
}

/**
 * Applies a changed order to a transport, keeping ids, progress, reported quantities and proofs.
 * Needs all lines in `state`. Returns `state` itself when the order changes nothing.
 */
export function mergeOrder(
  state: TransportState,
  order: Order,
  now: string,
  createId: () => string,
): MergeResult {
  const { transport } = state;
  const storedLines = new Map(state.stops.map((stop) => [stop.id, getStopLines(state.lines, stop.id)]));
  const matches = order.isMatchedByIndex ? state.stops : matchStops(state.stops, order.stops);
  const mergedStops = order.stops.map((orderStop, index) => {
    const stored = matches[index];
    return stored
      ? mergeStop(stored, storedLines.get(stored.id) ?? [], orderStop, createId)
      : createStop({ ...orderStop, id: createId() }, transport.id, createId);
  });
  const stops = mergedStops.map(({ stop }) => stop);
  const lines = mergedStops.flatMap((merged) => merged.lines);

  const errors = listConflicts(state, order, stops, lines);
  if (errors.length > 0) return { ok: false, errors };
  if (
    order.reference === transport.reference &&
    dequal(stops, state.stops) &&
    dequal(lines, [...storedLines.values()].flat())
  ) {
    return { ok: true, state };
  }
  if (!transport.is_open && !stops.every(isStopFinished)) {
    return {
      ok: false,
      errors: [{ field: "stops", message: `The transport is ${transport.status}; its stops cannot change` }],
    };
  }
  const core = {
    ...transport,
    reference: order.reference,
    revision: transport.revision + 1,
    last_change: "stops_changed" as const,
  };
  return { ok: true, state: { transport: reconcileTransport(core, stops, now), stops, lines } };
}
