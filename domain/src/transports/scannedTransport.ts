import * as z from "zod";
import { LIMITS } from "../limits";
import { idSchema, referenceSchema } from "../model/common";
import type { Stop, StopKind } from "../model/stops";
import type { TransportState } from "../model/transports";
import { createTransportState, type NewTransport } from "./createTransportState";
import { normalizeStops, type OrderStop } from "./normalizeStops";
import { lineRequestSchema } from "./transportRequest";

const scannedStopSchema = z.object({
  id: idSchema,
  /** Empty when unknown. */
  address: z.string().trim().max(LIMITS.maxAddressLength),
});

/** The client chooses the ids, so that it can queue reports for the transport before the server has it. */
export const scannedTransportSchema = z
  .object({
    id: z.uuid(),
    principal_id: idSchema,
    reference: referenceSchema,
    pickup: scannedStopSchema,
    delivery: scannedStopSchema,
    goods: lineRequestSchema.pick({ description: true, ordered_qty: true, unit: true }).nullable(),
  })
  .refine((scan) => scan.pickup.id !== scan.delivery.id, "pickup.id and delivery.id must differ");
export type ScannedTransport = z.infer<typeof scannedTransportSchema>;

/** Deterministic, so the phone and the server build the same stops and lines. */
export function createScannedTransportState(
  scan: ScannedTransport,
  parties: Pick<NewTransport, "principal" | "carrier" | "driver">,
  now: string,
): TransportState {
  const kinds: StopKind[] = ["pickup", "delivery"];
  const requestStops = kinds.map((kind) => ({
    kind,
    address: scan[kind].address,
    lines: scan.goods ? [scan.goods] : [],
  }));
  const { stops } = normalizeStops(requestStops, parties.principal.time_zone);
  let lineCount = 0;
  return createTransportState(
    {
      ...parties,
      id: scan.id,
      reference: scan.reference,
      external_id: null,
      source: "scan",
      managed_by: "carrier",
      stops: stops.map((stop) => ({ ...stop, id: scan[stop.kind].id })),
    },
    now,
    () => `${scan.id}-line-${++lineCount}`,
  );
}

/** True when both sides have exactly one pickup followed by one delivery, so that the stops map without doubt. */
export function canAdoptScannedStops(
  scannedStops: readonly Stop[],
  orderStops: readonly OrderStop[],
): boolean {
  return [scannedStops, orderStops].every(
    (stops) => stops.map((stop) => stop.kind).join() === "pickup,delivery",
  );
}
