import type { StopStatus } from "@tallyway/domain/model/stops";
import type { Outcome, TransportStatus } from "@tallyway/domain/model/transports";
import type { Tone } from "./theme";

const TRANSPORT_TONES: Record<TransportStatus, Tone> = {
  requested: "warning",
  accepted: "info",
  in_progress: "info",
  completed: "success",
  rejected: "danger",
  cancelled: "neutral",
};

const OUTCOME_TONES: Record<Outcome, Tone> = { full: "success", partial: "warning", failed: "danger" };

export const STOP_TONES: Record<StopStatus, Tone> = {
  open: "neutral",
  arrived: "info",
  done: "success",
  failed: "danger",
};

export function getTransportTone(transport: { status: TransportStatus; outcome?: Outcome | null }): Tone {
  return transport.outcome ? OUTCOME_TONES[transport.outcome] : TRANSPORT_TONES[transport.status];
}
