import type { Principal } from "@tallyway/domain/model/companies";
import type { Stop } from "@tallyway/domain/model/stops";
import { getCarriedShortage, getStopLines } from "@tallyway/domain/reports/quantities";
import type { ReportFile, ReportInput } from "@tallyway/domain/reports/reportInput";
import type { ServerContext } from "@tallyway/functions/context";
import { storeMedia } from "@tallyway/functions/media/mediaFiles";
import { submitReport } from "@tallyway/functions/reports/submitReport";
import { requireDocument } from "@tallyway/functions/store/collections";
import { setDriver } from "@tallyway/functions/transports/assignDriver";
import { cancelTransport } from "@tallyway/functions/transports/cancelTransport";
import { changeTransport } from "@tallyway/functions/transports/changeTransport";
import type { TransportChange } from "@tallyway/functions/transports/TransportChange";
import { upsertTransport } from "@tallyway/functions/transports/upsertTransports";
import { buildSampleOrder, type SampleOrder } from "./buildSampleOrder";
import { drawPalletPhoto, drawSignature } from "./drawSampleImages";

const MINUTE_MS = 60_000;
const SIGNATURE_IMAGE = drawSignature();
const PALLET_PHOTO = drawPalletPhoto();

export interface SampleTransport extends SampleOrder {
  principal: Principal;
  driverId?: string;
  answer?: "accepted" | "rejected" | "cancelled";
  finishedStopCount?: number;
  /** Minutes from the window start to the arrival, and from the arrival to the signature. */
  arrivalMinutes?: number;
  serviceMinutes?: number;
  problem?: "shortage" | "damage" | "closed";
}

function addMinutesUpToNow(timestamp: string | null, minutes: number): string {
  return new Date(Math.min(Date.now(), Date.parse(timestamp ?? "") + minutes * MINUTE_MS)).toISOString();
}

async function submitDriverReport(
  change: TransportChange,
  input: ReportInput,
  occurredAt: string,
  stop?: Stop,
): Promise<void> {
  const { driver_id, driver_name, reference } = change.state.transport;
  const fix =
    stop?.lat && stop.lng ? { lat: stop.lat, lng: stop.lng, accuracy_m: 12, recorded_at: occurredAt } : null;
  const result = await submitReport(
    change,
    input,
    { id: driver_id ?? "", name: driver_name, channel: "app" },
    { occurredAt, fix },
  );
  if (!result.ok) throw new Error(`A seed report for ${reference} was refused with reason ${result.reason}`);
}

async function reportStop(
  change: TransportChange,
  sample: SampleTransport,
  stop: Stop,
  files: Record<"signature" | "photo", ReportFile>,
): Promise<void> {
  const arrivedAt = addMinutesUpToNow(stop.window_from, sample.arrivalMinutes ?? 10);
  const finishedAt = addMinutesUpToNow(arrivedAt, sample.serviceMinutes ?? 35);
  const submitAtStop = (input: ReportInput, occurredAt = finishedAt): Promise<void> =>
    submitDriverReport(change, input, occurredAt, stop);
  const stop_id = stop.id;
  const lastStopProblem = stop.seq === sample.sites.length ? sample.problem : undefined;
  const firstLines = getStopLines(change.state.lines, stop_id).slice(0, 1);

  await submitAtStop({ kind: "event", type: "arrived", stop_id }, arrivedAt);
  if (lastStopProblem === "closed") {
    return submitAtStop({
      kind: "incident",
      type: "other",
      description: "Gate locked, nobody answers the phone.",
      stop_id,
      stop_failure_reason: "closed",
    });
  }
  if (lastStopProblem === "damage") {
    const line_ids = firstLines.map((line) => line.id);
    const description = "Two cartons crushed on the top layer.";
    await submitAtStop(
      { kind: "incident", type: "damage", description, stop_id, line_ids, photos: [files.photo] },
      addMinutesUpToNow(arrivedAt, 15),
    );
  }
  const qty_changes =
    sample.problem === "shortage" && stop.kind === "pickup"
      ? firstLines.map(({ id, ordered_qty }) => ({
          line_id: id,
          ordered_qty,
          actual_qty: ordered_qty - 2,
          reason: "short" as const,
        }))
      : getCarriedShortage(change.state, stop_id).changes;
  const signature = {
    signer_name: "Test Signer",
    signer_role: "site" as const,
    file: files.signature,
    point_count: 240,
  };
  await submitAtStop({ kind: "handover", stop_id, qty_changes, signature, photos: [files.photo] });
}

/** Creates the transport and its history through the server's own handlers, and returns its id. */
export async function seedTransport(context: ServerContext, sample: SampleTransport): Promise<string> {
  const request = buildSampleOrder(sample);
  const startAt = request.stops[0]?.window_from ?? null;
  const withClock = (time: string): ServerContext => ({ ...context, getNow: () => time });
  const result = await upsertTransport(
    withClock(addMinutesUpToNow(startAt, -600)),
    { principal: sample.principal, carrierId: null },
    request,
  );
  if (!result.ok)
    throw new Error(`The seed order ${sample.reference} was refused: ${JSON.stringify(result.errors)}`);
  if (!sample.driverId) return result.transport_id;

  const driver = await requireDocument(context, "users", sample.driverId);
  const files = {
    signature: await storeMedia(context, driver.id, SIGNATURE_IMAGE),
    photo: await storeMedia(context, driver.id, PALLET_PHOTO),
  };
  await changeTransport(withClock(addMinutesUpToNow(startAt, 720)), result.transport_id, async (change) => {
    await change.loadLines();
    setDriver(change, driver, `1-TWY-10${driver.display_name.at(-1)}`, driver.id);
    if (sample.answer === "cancelled") await cancelTransport(change, "The customer postponed the order.");
    else if (sample.answer) {
      const note = sample.answer === "rejected" ? "No tail lift on this truck." : null;
      await submitDriverReport(
        change,
        { kind: "event", type: sample.answer, note },
        addMinutesUpToNow(startAt, -120),
      );
    }
    for (const stop of change.state.stops.slice(0, sample.finishedStopCount ?? 0))
      await reportStop(change, sample, stop, files);
  });
  return result.transport_id;
}
