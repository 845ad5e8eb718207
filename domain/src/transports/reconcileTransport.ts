import type { Stop } from "../model/stops";
import type { Transport, TransportCore, TransportStatus } from "../model/transports";
import { reconcileEstimate } from "../positions/reconcileEstimate";
import { getOutcome, isOpenStatus, isStopFinished } from "./stopProgress";
import { summarizeTransport } from "./summarizeTransport";

function deriveStatus(status: TransportStatus, stops: readonly Stop[]): TransportStatus {
  if (!isOpenStatus(status)) return status;
  if (stops.every(isStopFinished)) return "completed";
  return stops.some((stop) => stop.status !== "open") ? "in_progress" : status;
}

/** Brings a changed transport's status, outcome and summary in line with its `stops`. */
export function reconcileTransport(core: TransportCore, stops: readonly Stop[], now: string): Transport {
  const status = deriveStatus(core.status, stops);
  return summarizeTransport(
    {
      ...core,
      status,
      outcome: status === "completed" ? getOutcome(stops) : null,
      closed_at: isOpenStatus(status) ? null : (core.closed_at ?? now),
      estimate: isOpenStatus(status) ? reconcileEstimate(core, stops, now) : null,
      updated_at: now,
    },
    stops,
  );
}
