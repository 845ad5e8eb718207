import type { Carrier, Principal } from "../model/companies";
import type { Line, Stop } from "../model/stops";
import type { TransportCore, TransportState } from "../model/transports";
import type { OrderLine, OrderStop } from "./normalizeStops";
import { INITIAL_STOP_PROGRESS } from "./stopProgress";
import { summarizeTransport } from "./summarizeTransport";

export interface NewTransport extends Pick<
  TransportCore,
  "id" | "reference" | "external_id" | "source" | "managed_by"
> {
  principal: Principal;
  carrier: Pick<Carrier, "id" | "name">;
  driver: { id: string; display_name: string } | null;
  stops: (OrderStop & { id: string })[];
}

export function createLine(
  orderLine: OrderLine,
  identity: Pick<Line, "id" | "transport_id" | "stop_id" | "seq">,
): Line {
  return { ...orderLine, ...identity, actual_qty: null, deviation_reason: null };
}

/** Creates an unworked stop and its lines. */
export function createStop(
  { lines: orderLines, ...orderFields }: OrderStop & { id: string },
  transportId: string,
  createId: () => string,
): { stop: Stop; lines: Line[] } {
  const lines = orderLines.map((orderLine, index) =>
    createLine(orderLine, {
      id: createId(),
      transport_id: transportId,
      stop_id: orderFields.id,
      seq: index + 1,
    }),
  );
  const stop: Stop = {
    ...orderFields,
    ...INITIAL_STOP_PROGRESS,
    transport_id: transportId,
    coordinates_source: orderFields.lat === null ? null : "order",
    line_ids: lines.map((line) => line.id),
    deviation_count: 0,
    shortage_count: 0,
    previous_attempts: [],
  };
  return { stop, lines };
}

/** Creates a transport in status `requested`. `createId` supplies the line ids. */
export function createTransportState(
  newTransport: NewTransport,
  now: string,
  createId: () => string,
): TransportState {
  const { principal, carrier, driver, stops: orderStops, ...identity } = newTransport;
  const createdStops = orderStops.map((orderStop) => createStop(orderStop, identity.id, createId));
  const stops = createdStops.map(({ stop }) => stop);
  const core: TransportCore = {
    ...identity,
    principal_id: principal.id,
    principal_name: principal.name,
    carrier_id: carrier.id,
    carrier_name: carrier.name,
    driver_id: driver?.id ?? null,
    driver_name: driver?.display_name ?? null,
    vehicle_plate: null,
    status: "requested",
    outcome: null,
    eta: null,
    eta_stop_id: null,
    estimate: null,
    free_waiting_minutes: principal.free_waiting_minutes,
    duplicate_of: null,
    revision: 0,
    seen_revision: 0,
    last_change: null,
    incident_count: 0,
    open_incident_count: 0,
    failed_report_count: 0,
    handled_attention: {},
    last_sequence_number: 0,
    created_at: now,
    updated_at: now,
    closed_at: null,
  };
  return {
    transport: summarizeTransport(core, stops),
    stops,
    lines: createdStops.flatMap(({ lines }) => lines),
  };
}
