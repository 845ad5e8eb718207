import type { LatestPosition } from "@tallyway/domain/model/positions";
import type { Transport } from "@tallyway/domain/model/transports";
import { isPositionStale, STALE_POSITION_AGE_S } from "@tallyway/domain/positions/staleness";
import { subSeconds } from "date-fns/subSeconds";
import { useCallback, useMemo, useState } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { useProfile, useSessionStore } from "../../../store/sessionStore";
import { watchPositionsBefore, watchRunningTransportsById } from "../api/attentionQueries";
import { getQueryHorizon } from "../queryHorizon";

export interface StalePosition {
  transport: Transport;
  recordedAt: string;
}

/** Returns the latest defined `value`, so that rows stay while a listener is replaced. */
function useLatestDefined<T>(value: T | undefined): T | undefined {
  const [latestValue, setLatestValue] = useState(value);
  if (value !== undefined && value !== latestValue) setLatestValue(value);
  return value ?? latestValue;
}

/** Watches the running transports whose position is stale. It does not read the trucks that keep reporting. */
export function useStalePositions(now: string, isEnabled: boolean): StalePosition[] {
  const carrierId = useProfile().carrier_id;
  const principals = useSessionStore((state) => state.principals);
  const recordedBefore = subSeconds(getQueryHorizon(now), STALE_POSITION_AGE_S).toISOString();
  const subscribeToPositions = useCallback(
    (listener: WatchListener<LatestPosition[]>) => watchPositionsBefore(carrierId, recordedBefore, listener),
    [carrierId, recordedBefore],
  );
  const candidates = useLatestDefined(useSubscription(isEnabled ? subscribeToPositions : null).data);
  const positions = useMemo(
    () => candidates?.filter((position) => isPositionStale(position, now)) ?? [],
    [candidates, now],
  );

  const joinedIds = [...new Set(positions.map((position) => position.transport_id))].sort().join();
  const subscribeToTransports = useCallback(
    (listener: WatchListener<Transport[]>) =>
      watchRunningTransportsById(carrierId, joinedIds.split(","), listener),
    [carrierId, joinedIds],
  );
  const transports = useLatestDefined(useSubscription(joinedIds ? subscribeToTransports : null).data);

  return useMemo(
    () =>
      positions.flatMap((position) => {
        const transport = transports?.find(
          ({ id, driver_id }) => id === position.transport_id && driver_id === position.user_id,
        );
        return transport && principals[transport.principal_id]?.licence_flags.gps
          ? { transport, recordedAt: position.recorded_at }
          : [];
      }),
    [positions, principals, transports],
  );
}
