import type { PositionPing } from "@tallyway/domain/model/positions";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { getCoordinates } from "@tallyway/domain/positions/coordinates";
import { isPositionStale } from "@tallyway/domain/positions/staleness";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import DetailLine from "../../../components/ui/DetailLine";
import { useNow } from "../../../components/useNow";
import { useSubscription } from "../../../hooks/useSubscription";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { WatchListener } from "../../../services/firebase/watch";
import { useLocationStore } from "../../../store/locationStore";
import { useLicenceFlags } from "../../../store/sessionStore";
import { AGE_REFRESH_INTERVAL_MS } from "../../location/ageRefreshInterval";
import { watchRecentPings } from "../../location/api";
import { useLatestPosition } from "../../location/hooks/useLatestPosition";
import type { MapMarker } from "../canvas/canvasTypes";
import { useMapCamera } from "../hooks/useMapCamera";
import { useStopTitle } from "../hooks/useStopTitle";
import DotPin from "./DotPin";
import MapFrame from "./MapFrame";
import StopNumber from "./StopNumber";
import VehiclePin from "./VehiclePin";

const MINI_MAP_HEIGHT = 220;

function useStopMarkers({ transport, stops }: TransportBundle): MapMarker[] {
  const { t } = useTranslation(["map", "common"]);
  const { navigate } = useAppNavigation();
  const getStopTitle = useStopTitle();
  return stops.flatMap((stop, index): MapMarker | [] => {
    const position = getCoordinates(stop);
    if (!position) return [];
    const number = index + 1;
    const isCurrent = stop.id === transport.next_stop_id;
    return {
      id: stop.id,
      position,
      label: t("stop.pin", {
        number,
        place: getStopTitle(stop),
        status: t(`common:stopStatus.${stop.status}`),
      }),
      content: <StopNumber isPin number={number} status={stop.status} isCurrent={isCurrent} />,
      contentKey: `${number}:${stop.status}:${isCurrent}`,
      anchor: "bottom",
      zIndex: isCurrent ? 3 : 2,
      onPress: () => navigate("StopDetail", { transportId: transport.id, stopId: stop.id }),
    };
  });
}

/** The driver sees the device's own position; everyone else, and a driver without a fix, the last shared one. */
function useVehicleMarker({ transport }: TransportBundle): MapMarker | null {
  const { t } = useTranslation(["map", "location"]);
  const { formatAge } = useFormat();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const position = useLatestPosition(transport);
  const ownFix = useLocationStore((state) => (transport.id in state.trackers ? state.currentFix : null));
  const placement = { anchor: "center", zIndex: 1 } as const;
  if (ownFix && !isPositionStale(ownFix, now))
    return {
      ...placement,
      id: "own",
      position: ownFix,
      label: t("ownLocation"),
      content: <DotPin />,
      contentKey: "own",
    };
  if (!position) return null;
  const age = formatAge(position.recorded_at, now);
  const isStale = isPositionStale(position, now);
  const label = t(isStale ? "location:position.stale" : "location:position.fresh", { age });
  return {
    ...placement,
    id: "vehicle",
    position,
    label,
    content: <VehiclePin caption={age} isStale={isStale} />,
    contentKey: label,
  };
}

export default function TransportMap({
  bundle,
  isMini = false,
}: {
  bundle: TransportBundle;
  isMini?: boolean;
}): ReactElement {
  const { t } = useTranslation("map");
  const { id, principal_id: principalId } = bundle.transport;
  const flags = useLicenceFlags(principalId);
  const hasPings = flags?.gps === true && bundle.stops.some((stop) => stop.status !== "open");
  const pings = useSubscription(
    useMemo(
      () => (hasPings ? (listener: WatchListener<PositionPing[]>) => watchRecentPings(id, listener) : null),
      [id, hasPings],
    ),
  ).data;
  const path = useMemo(() => (pings ?? []).map(({ lat, lng }) => ({ lat, lng })), [pings]);
  const stopMarkers = useStopMarkers(bundle);
  const vehicleMarker = useVehicleMarker(bundle);
  const markers = vehicleMarker ? [...stopMarkers, vehicleMarker] : stopMarkers;
  const controller = useMapCamera(markers.map((marker) => marker.position));

  if (isMini && markers.length === 0) return <DetailLine icon="map-outline" text={t("noCoordinates")} />;
  return (
    <MapFrame
      {...{ controller, markers, path }}
      isMovable={!isMini}
      cardHeight={isMini ? MINI_MAP_HEIGHT : undefined}
    />
  );
}
