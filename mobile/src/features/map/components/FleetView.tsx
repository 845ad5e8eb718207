import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import EmptyState from "../../../components/ui/EmptyState";
import LoadingState from "../../../components/ui/LoadingState";
import Sheet from "../../../components/ui/Sheet";
import { useNow } from "../../../components/useNow";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { AGE_REFRESH_INTERVAL_MS } from "../../location/ageRefreshInterval";
import type { FleetVehicle } from "../../location/hooks/useFleet";
import { useFleetMarkers } from "../hooks/useFleetMarkers";
import { useMapCamera } from "../hooks/useMapCamera";
import FleetRow from "./FleetRow";
import MapFrame from "./MapFrame";
import MapLayout from "./MapLayout";

const VEHICLE_ZOOM = 11;

export default function FleetView({
  vehicles,
  isLoading,
}: {
  vehicles: FleetVehicle[];
  isLoading: boolean;
}): ReactElement {
  const { t } = useTranslation("map");
  const { navigate } = useAppNavigation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  // One truck can carry several transports, which no zoom level separates.
  const [colocatedIds, setColocatedIds] = useState<string[]>([]);
  const colocatedVehicles = vehicles.filter(({ transport }) => colocatedIds.includes(transport.id));
  const controller = useMapCamera(vehicles.flatMap(({ position }) => position ?? []));
  const markers = useFleetMarkers(vehicles, controller.zoomLevel, now, (cluster) => {
    if (cluster.expansionZoom === null)
      setColocatedIds(cluster.vehicles.map(({ transport }) => transport.id));
    else controller.moveCamera({ center: cluster.center, zoom: cluster.expansionZoom });
  });

  function openTransport(transportId: string): void {
    setColocatedIds([]);
    navigate("TransportDetail", { transportId });
  }

  return (
    <>
      <MapLayout
        map={<MapFrame controller={controller} markers={markers} />}
        list={
          <FlatList
            data={vehicles}
            extraData={now}
            keyExtractor={({ transport }) => transport.id}
            ListEmptyComponent={
              isLoading ? <LoadingState /> : <EmptyState icon="navigate-outline" message={t("fleet.empty")} />
            }
            renderItem={({ item }) => (
              <FleetRow
                {...item}
                now={now}
                onOpen={openTransport}
                onLocate={({ lat, lng }) =>
                  controller.moveCamera({ center: { lat, lng }, zoom: VEHICLE_ZOOM })
                }
              />
            )}
          />
        }
      />
      <Sheet
        isVisible={colocatedVehicles.length > 0}
        title={t("fleet.cluster", { count: colocatedVehicles.length })}
        onClose={() => setColocatedIds([])}
      >
        <View>
          {colocatedVehicles.map((vehicle) => (
            <FleetRow key={vehicle.transport.id} {...vehicle} now={now} onOpen={openTransport} />
          ))}
        </View>
      </Sheet>
    </>
  );
}
