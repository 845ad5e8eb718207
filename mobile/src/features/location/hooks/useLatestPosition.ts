import type { LatestPosition } from "@tallyway/domain/model/positions";
import type { Transport } from "@tallyway/domain/model/transports";
import { useMemo } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { useLicenceFlags } from "../../../store/sessionStore";
import { watchLatestPosition } from "../api";

/**
 * Returns the current driver's last position, null when there is none, and undefined while it is unknown or
 * does not apply: the transport is not running, `gps` is off or `isEnabled` is false.
 */
export function useLatestPosition(transport: Transport, isEnabled = true): LatestPosition | null | undefined {
  const flags = useLicenceFlags(transport.principal_id);
  const { id } = transport;
  const driverId = isEnabled && flags?.gps && transport.status === "in_progress" ? transport.driver_id : null;
  const subscribe = useMemo(
    () =>
      driverId === null
        ? null
        : (listener: WatchListener<LatestPosition | null>) => watchLatestPosition(id, driverId, listener),
    [id, driverId],
  );
  return useSubscription(subscribe).data;
}
