import { isLinkDriverId } from "@tallyway/domain/access/linkDrivers";
import type { Transport } from "@tallyway/domain/model/transports";
import type { AttentionKind } from "@tallyway/domain/transports/attention";

export type AttentionFix =
  | "assign"
  | "reassign"
  | "reviewReports"
  | "messageDriver"
  | "openStop"
  | "addProof"
  | "compare"
  | "openTransport";

const FIXES: Record<AttentionKind, AttentionFix> = {
  failed_reports: "reviewReports",
  open_incidents: "openTransport",
  overdue: "messageDriver",
  waiting_exceeded: "openStop",
  unassigned: "assign",
  not_accepted: "reassign",
  proof_missing: "addProof",
  deviations: "openTransport",
  change_unseen: "messageDriver",
  duplicate: "compare",
  position_stale: "messageDriver",
};

export function getAttentionFix(
  kind: AttentionKind,
  transport: Transport,
  dispatcherId: string,
): AttentionFix {
  const { driver_id: driverId } = transport;
  if (FIXES[kind] !== "messageDriver") return FIXES[kind];
  if (driverId === null) return "assign";
  // The holder of a driver link has no account, and so no support chat.
  return driverId === dispatcherId || isLinkDriverId(driverId) ? "openTransport" : "messageDriver";
}
