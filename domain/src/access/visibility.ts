import type { LicenceFlags } from "../model/companies";
import type { Transport } from "../model/transports";
import type { UserProfile } from "../model/users";

export type Viewer = Pick<UserProfile, "id" | "role" | "status" | "carrier_id" | "principal_id">;
type TransportParties = Pick<Transport, "carrier_id" | "principal_id" | "driver_id">;

export function isCarrierMember(viewer: Viewer, carrierId: string): boolean {
  return viewer.status === "active" && viewer.role !== "stakeholder" && viewer.carrier_id === carrierId;
}

export function isCarrierDispatcher(viewer: Viewer, carrierId: string): boolean {
  return isCarrierMember(viewer, carrierId) && viewer.role === "dispatcher";
}

/** Also true for a dispatcher who assigned themselves. */
export function isAssignedDriver(viewer: Viewer, transport: TransportParties): boolean {
  return isCarrierMember(viewer, transport.carrier_id) && transport.driver_id === viewer.id;
}

export function canReportOnTransport(viewer: Viewer, transport: TransportParties): boolean {
  return isAssignedDriver(viewer, transport) || isCarrierDispatcher(viewer, transport.carrier_id);
}

/** `flags` are those of the transport's principal. */
export function canViewTransport(viewer: Viewer, transport: TransportParties, flags: LicenceFlags): boolean {
  if (viewer.role !== "stakeholder") return canReportOnTransport(viewer, transport);
  return viewer.status === "active" && viewer.principal_id === transport.principal_id && flags.tracking;
}
