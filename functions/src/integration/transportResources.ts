import type { Principal } from "@tallyway/domain/model/companies";
import { stopEstimateSchema } from "@tallyway/domain/model/estimates";
import type { LatestPosition } from "@tallyway/domain/model/positions";
import { lineSchema, stopSchema } from "@tallyway/domain/model/stops";
import { transportSchema, type Transport } from "@tallyway/domain/model/transports";
import { getCurrentEstimate } from "@tallyway/domain/positions/currentEstimate";
import { getStopLines } from "@tallyway/domain/reports/quantities";
import { getWaitingTime } from "@tallyway/domain/transports/waitingTime";
import * as z from "zod";
import type { ServerContext } from "../context";
import { getCollection, getLineCollection, getStopCollection } from "../store/collections";

// Parsing a stored document with one of these schemas drops the fields that are not part of the API.

export const transportResourceSchema = transportSchema
  .pick({
    id: true,
    external_id: true,
    reference: true,
    principal_id: true,
    carrier_id: true,
    carrier_name: true,
    driver_id: true,
    driver_name: true,
    vehicle_plate: true,
    source: true,
    status: true,
    outcome: true,
    eta: true,
    origin: true,
    destination: true,
    duplicate_of: true,
    free_waiting_minutes: true,
    waiting_minutes: true,
    created_at: true,
    updated_at: true,
    closed_at: true,
  })
  .meta({ id: "Transport" });

const waitingTimeSchema = z.object({
  started_at: z.iso.datetime(),
  minutes: z.int(),
  is_running: z.boolean(),
  is_late_arrival: z.boolean(),
  is_entered_by_dispatcher: z.boolean(),
});

const stopResourceSchema = stopSchema
  .omit({ transport_id: true, line_ids: true, deviation_count: true, shortage_count: true })
  .extend({
    lines: z.array(lineSchema.omit({ transport_id: true, stop_id: true })),
    waiting_time: waitingTimeSchema.nullable().describe("Null without a reported arrival."),
    estimate: stopEstimateSchema
      .omit({ stop_id: true })
      .nullable()
      .describe("Null without a recent position."),
  });

export const transportDetailSchema = transportResourceSchema
  .extend({ stops: z.array(stopResourceSchema) })
  .meta({ id: "TransportDetail" });

export function buildTransportResource(transport: Transport): z.infer<typeof transportResourceSchema> {
  // The external_id of a carrier's own entry belongs to the carrier's namespace.
  const external_id = transport.managed_by === "principal" ? transport.external_id : null;
  return transportResourceSchema.parse({ ...transport, external_id });
}

export async function findLatestPosition(
  context: ServerContext,
  transport: Transport,
): Promise<LatestPosition | null> {
  if (transport.driver_id === null) return null;
  const snapshot = await getCollection(context, "latestPositions")
    .doc(`${transport.id}_${transport.driver_id}`)
    .get();
  return snapshot.data() ?? null;
}

export async function readTransportDetail(
  context: ServerContext,
  { licence_flags: flags }: Principal,
  transport: Transport,
): Promise<z.infer<typeof transportDetailSchema>> {
  const [stopSnapshots, lineSnapshots, position] = await Promise.all([
    getStopCollection(context, transport.id).get(),
    getLineCollection(context, transport.id).get(),
    transport.estimate && findLatestPosition(context, transport),
  ]);
  const now = context.getNow();
  const lines = lineSnapshots.docs.map((snapshot) => snapshot.data());
  const stops = stopSnapshots.docs
    .map((snapshot) => snapshot.data())
    .sort((left, right) => left.seq - right.seq)
    .map((stop) =>
      stopResourceSchema.parse({
        ...stop,
        lines: getStopLines(lines, stop.id),
        waiting_time: getWaitingTime(stop, transport.closed_at ?? now),
        estimate: flags.gps ? getCurrentEstimate(transport, position, now, stop.id) : null,
      }),
    );
  return { ...buildTransportResource(transport), stops };
}
