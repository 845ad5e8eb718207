import type { LatestPosition } from "@tallyway/domain/model/positions";
import type { Transport } from "@tallyway/domain/model/transports";
import { useMemo } from "react";
import { useSubscription } from "../../../hooks/useSubscription";
import type { WatchListener } from "../../../services/firebase/watch";
import { useProfile, useSessionStore } from "../../../store/sessionStore";
import { watchFleetPositions, watchRunningTransports } from "../api";

export interface FleetVehicle {
  transport: Transport;
  position: LatestPosition | null;
}

interface Fleet {
  status: "loading" | "ready" | "unlicensed" | "failed";
  vehicles: FleetVehicle[];
  retryLoading: () => void;
}

/** The running transports of the user's company whose principal has `map` and `gps`, by reference. */
export function useFleet(isEnabled: boolean): Fleet {
  const profile = useProfile();
  const principals = useSessionStore((state) => state.principals);
  const kind = profile.role === "stakeholder" ? "principal" : "carrier";
  const licensedPrincipalIds = useMemo(
    () =>
      Object.values(principals)
        .filter(
          ({ licence_flags: flags }) => flags.map && flags.gps && (kind === "carrier" || flags.tracking),
        )
        .map(({ id }) => id),
    [principals, kind],
  );
  const isUnlicensed = licensedPrincipalIds.length === 0 && Object.keys(principals).length > 0;
  const id = isEnabled && !isUnlicensed ? profile[`${kind}_id`] : null;

  const transports = useSubscription(
    useMemo(
      () =>
        id === null
          ? null
          : (listener: WatchListener<Transport[]>) => watchRunningTransports({ kind, id }, listener),
      [kind, id],
    ),
  );
  const positions = useSubscription(
    useMemo(
      () =>
        id === null
          ? null
          : (listener: WatchListener<LatestPosition[]>) => watchFleetPositions({ kind, id }, listener),
      [kind, id],
    ),
  );

  const vehicles = useMemo(() => {
    const positionsById = new Map(positions.data?.map((position) => [position.id, position]));
    return (transports.data ?? [])
      .filter((transport) => licensedPrincipalIds.includes(transport.principal_id))
      .sort((left, right) => left.reference.localeCompare(right.reference))
      .map((transport) => ({
        transport,
        position: positionsById.get(`${transport.id}_${transport.driver_id}`) ?? null,
      }));
  }, [transports.data, positions.data, licensedPrincipalIds]);

  const retryLoading = (): void => {
    transports.retryLoading();
    positions.retryLoading();
  };
  if (isUnlicensed) return { status: "unlicensed", vehicles: [], retryLoading };
  const status = [transports.status, positions.status].find((candidate) => candidate !== "ready") ?? "ready";
  return { status: status === "ready" || status === "loading" ? status : "failed", vehicles, retryLoading };
}
