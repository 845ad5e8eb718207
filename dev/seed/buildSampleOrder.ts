import type { LineRequest, TransportRequest } from "@tallyway/domain/transports/transportRequest";
import type { Site } from "./sites";

const HOUR_MS = 3_600_000;
const WINDOW_STEP_MS = HOUR_MS / 2;
const HOURS_BETWEEN_STOPS = 3;
const WINDOW_HOURS = 2;

export interface SampleOrder {
  reference: string;
  carrierId: string;
  goods: string[];
  /** The pickup, then the deliveries. */
  sites: Site[];
  /** Start of the pickup window, in hours from now. */
  startHours: number;
}

export function buildSampleOrder({
  reference,
  carrierId,
  goods,
  sites,
  startHours,
}: SampleOrder): TransportRequest {
  const startMs = Math.round((Date.now() + startHours * HOUR_MS) / WINDOW_STEP_MS) * WINDOW_STEP_MS;
  const getTime = (hours: number): string => new Date(startMs + hours * HOUR_MS).toISOString();
  const lines = goods.map((description, index): LineRequest => ({
    description,
    ordered_qty: 10 - 4 * index,
    unit: "pallets",
  }));
  const deliveryCount = sites.length - 1;
  return {
    external_id: `order-${reference}`,
    reference,
    carrier_id: carrierId,
    stops: sites.map((site, index) => ({
      ...site,
      external_id: `stop-${index + 1}`,
      kind: index === 0 ? "pickup" : "delivery",
      contact_phone: `+49 30 23125 10${index}`,
      customer_reference: index === 0 ? null : `PO-${reference.slice(-4)}${index}`,
      window_from: getTime(index * HOURS_BETWEEN_STOPS),
      window_to: getTime(index * HOURS_BETWEEN_STOPS + WINDOW_HOURS),
      lines: lines.filter((_, lineIndex) => index === 0 || lineIndex % deliveryCount === index - 1),
    })),
  };
}
