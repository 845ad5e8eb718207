import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Transport } from "@tallyway/domain/model/transports";

/** Returns why a dispatcher cannot edit `transport`, or null. A completed scan can still receive its addresses. */
export function findEditRestriction(
  transport: Transport,
  flags: LicenceFlags,
): "managedByPrincipal" | "notLicensed" | "closed" | null {
  if (transport.managed_by !== "carrier") return "managedByPrincipal";
  if (!flags[`${transport.source}_intake`]) return "notLicensed";
  return transport.is_open || transport.status === "completed" ? null : "closed";
}
