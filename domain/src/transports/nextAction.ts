import type { LicenceFlags } from "../model/companies";
import type { Stop } from "../model/stops";
import type { TransportState, TransportStatus } from "../model/transports";
import { getNextStop, isProofMissing, isStopFinished } from "./stopProgress";

/** `handover` finishes a stop; `add_proof` finishes one whose pickup or delivery event came without a proof. */
export type StopActionType = "arrive" | "handover" | "add_proof";

export type NextAction = { type: "accept"; stop: Stop | null } | { type: StopActionType; stop: Stop };

/** True for the statuses in which stops can be worked. */
export function isActiveStatus(status: TransportStatus): boolean {
  return status === "accepted" || status === "in_progress";
}

/** Lists the licensed actions that advance `stop`, in the order in which a driver takes them. */
export function listStopActions(status: TransportStatus, stop: Stop, flags: LicenceFlags): StopActionType[] {
  if (!isActiveStatus(status) || isStopFinished(stop)) return [];
  const actions: StopActionType[] = stop.status === "open" && flags.events ? ["arrive"] : [];
  if (flags.proof && isProofMissing(stop)) actions.push("add_proof");
  else if (flags.proof || flags.events) actions.push("handover");
  return actions;
}

/** Returns null when the transport is closed, `stop` is finished, or `flags` allow no report that advances it. */
export function getNextActionAtStop(
  status: TransportStatus,
  stop: Stop | null,
  flags: LicenceFlags,
): NextAction | null {
  if (status === "requested") return { type: "accept", stop };
  const [type] = stop ? listStopActions(status, stop, flags) : [];
  return stop && type ? { type, stop } : null;
}

/** Returns the next action at the transport's next stop. */
export function getNextAction(
  { transport, stops }: Pick<TransportState, "transport" | "stops">,
  flags: LicenceFlags,
): NextAction | null {
  return getNextActionAtStop(transport.status, getNextStop(stops), flags);
}
