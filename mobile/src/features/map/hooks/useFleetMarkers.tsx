import { isPositionStale } from "@tallyway/domain/positions/staleness";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { FleetVehicle } from "../../location/hooks/useFleet";
import type { MapMarker } from "../canvas/canvasTypes";
import { createClusterIndex, type VehicleCluster } from "../clusterVehicles";
import DotPin from "../components/DotPin";
import VehiclePin from "../components/VehiclePin";

export function useFleetMarkers(
  vehicles: readonly FleetVehicle[],
  zoomLevel: number,
  now: string,
  onClusterPress: (cluster: VehicleCluster<FleetVehicle>) => void,
): MapMarker[] {
  const { t } = useTranslation("map");
  const { formatAge } = useFormat();
  const { navigate } = useAppNavigation();
  const getClusters = useMemo(
    () =>
      createClusterIndex(
        vehicles.flatMap(({ transport, position }) => (position ? { transport, position } : [])),
      ),
    [vehicles],
  );
  const clusters = useMemo(() => getClusters(zoomLevel), [getClusters, zoomLevel]);

  return clusters.flatMap((cluster): MapMarker | [] => {
    const [vehicle] = cluster.vehicles;
    if (!vehicle) return [];
    const { transport, position } = vehicle;
    const count = cluster.vehicles.length;
    const placement = { id: transport.id, position: cluster.center, anchor: "center" } as const;
    if (count > 1) {
      const label = t("fleet.cluster", { count });
      return {
        ...placement,
        label,
        content: <DotPin count={count} />,
        contentKey: label,
        zIndex: 2,
        onPress: () => onClusterPress(cluster),
      };
    }
    const isStale = isPositionStale(position, now);
    const values = { reference: transport.reference, age: formatAge(position.recorded_at, now) };
    const label = t(isStale ? "fleet.stalePin" : "fleet.pin", values);
    return {
      ...placement,
      label,
      content: <VehiclePin caption={t("fleet.caption", values)} isStale={isStale} />,
      contentKey: label,
      zIndex: 1,
      onPress: () => navigate("TransportDetail", { transportId: transport.id }),
    };
  });
}
