import type { TransportBundle } from "@tallyway/domain/model/transports";
import { useSessionStore } from "../../store/sessionStore";

/** Returns the open transports that the signed-in, active user drives and whose principal has `gps`. */
export function filterTrackedBundles(bundles: readonly TransportBundle[]): TransportBundle[] {
  const { profile, principals } = useSessionStore.getState();
  if (profile?.status !== "active") return [];
  return bundles.filter(
    ({ transport }) =>
      transport.is_open &&
      transport.driver_id === profile.id &&
      principals[transport.principal_id]?.licence_flags.gps,
  );
}
