import type { Proof } from "../model/reports";
import type { Line, Stop } from "../model/stops";
import type { Transport, TransportState } from "../model/transports";
import { getStampDistance } from "../positions/stampDistance";
import { getDeviationPercent, getFinalQuantity, getStopLines } from "../reports/quantities";
import { getWaitingTime, type WaitingTime } from "../transports/waitingTime";

export interface ProofSummaryLine extends Pick<
  Line,
  "description" | "unit" | "ordered_qty" | "deviation_reason"
> {
  actual_qty: number;
  deviation_percent: number | null;
}

/** Everything that the summary document of one proof states. */
export interface ProofSummary {
  transport: Pick<
    Transport,
    "reference" | "principal_name" | "carrier_name" | "driver_name" | "vehicle_plate"
  >;
  stop: Stop;
  stop_count: number;
  lines: ProofSummaryLine[];
  proof: Proof;
  /** Metres between the proof's position and the stop; null unless they are far apart. */
  stamp_distance_m: number | null;
  waiting_time: WaitingTime | null;
}

/** `state` must be the state after the report that holds `proof`, so that it has the signed quantities. */
export function buildProofSummary(state: TransportState, proof: Proof): ProofSummary {
  const stop = state.stops.find((candidate) => candidate.id === proof.stop_id);
  if (!stop) throw new Error(`Transport ${state.transport.id} has no stop ${proof.stop_id}`);
  return {
    transport: state.transport,
    stop,
    stop_count: state.stops.length,
    lines: getStopLines(state.lines, stop.id).map((line) => ({
      description: line.description,
      unit: line.unit,
      ordered_qty: line.ordered_qty,
      actual_qty: getFinalQuantity(line),
      deviation_reason: line.deviation_reason,
      deviation_percent: getDeviationPercent(line.ordered_qty, getFinalQuantity(line)),
    })),
    proof,
    stamp_distance_m: getStampDistance(proof, stop),
    waiting_time: getWaitingTime(stop, proof.signed_at),
  };
}
