import type { TransportBundle } from "@tallyway/domain/model/transports";
import {
  getCoordinates,
  getDistanceMeters,
  moveCoordinates,
  type Coordinates,
} from "@tallyway/domain/positions/coordinates";
import { ARRIVAL_DWELL_S } from "@tallyway/domain/positions/detectStopTransition";
import { getNextStop } from "@tallyway/domain/transports/stopProgress";
import { refreshLocationPermissions } from "@tallyway/mobile/src/services/location/locationActions";
import { useSyncStore } from "@tallyway/mobile/src/store/syncStore";
import { useTruckStore } from "./truckStore";

/** Every leg takes this long, whatever its length. Standing takes real time. */
const LEG_DURATION_S = 45;
const TICK_MS = 1500;
const NOISE_M = 8;
const FIRST_LEG_DISTANCE_M = 15_000;

interface Leg {
  stopId: string;
  from: Coordinates;
  to: Coordinates;
  startTime: number;
}

let timer: ReturnType<typeof setInterval> | undefined;

/** A synthetic curve, since there is no road data. */
function interpolateLeg({ from, to }: Leg, share: number): Coordinates {
  const lateralOffset =
    Math.sin(share * Math.PI) * (0.07 * Math.sin(share * 5) + 0.015 * Math.sin(share * 19));
  const [latSpan, lngSpan] = [to.lat - from.lat, to.lng - from.lng];
  return {
    lat: from.lat + latSpan * share + lngSpan * lateralOffset,
    lng: from.lng + lngSpan * share - latSpan * lateralOffset,
  };
}

function getStartPosition({ stops }: TransportBundle): Coordinates | null {
  const reached = stops
    .filter((stop) => stop.status !== "open")
    .flatMap((stop) => getCoordinates(stop) ?? []);
  const [first] = stops.flatMap((stop) => getCoordinates(stop) ?? []);
  return reached.at(-1) ?? (first ? moveCoordinates(first, FIRST_LEG_DISTANCE_M, 150) : null);
}

export function stopTruck(statusText = useTruckStore.getInitialState().statusText): void {
  clearInterval(timer);
  useTruckStore.setState({ fix: null, statusText });
  void refreshLocationPermissions();
}

/** Drives to the transport's next stop, stands there until it is finished, and drives on. */
export function startTruck(
  initialBundle: TransportBundle,
  lastPosition: Coordinates | null | undefined,
): void {
  let position = lastPosition ?? getStartPosition(initialBundle);
  let leg: Leg | null = null;

  function advanceTruck(): void {
    const bundle = useSyncStore
      .getState()
      .assignedBundles.find(({ transport }) => transport.id === initialBundle.transport.id);
    const stop = bundle?.transport.is_open ? getNextStop(bundle.stops) : null;
    if (!stop) return stopTruck("The transport has ended.");
    const target = getCoordinates(stop);
    if (!target || !position) return stopTruck("The next stop has no coordinates.");

    if (leg?.stopId !== stop.id) leg = { stopId: stop.id, from: position, to: target, startTime: Date.now() };
    const elapsedSeconds = (Date.now() - leg.startTime) / 1000;
    position =
      stop.status === "open" ? interpolateLeg(leg, Math.min(1, elapsedSeconds / LEG_DURATION_S)) : target;
    const secondsUntilPrompt = Math.ceil(LEG_DURATION_S + ARRIVAL_DWELL_S - elapsedSeconds);
    let statusText = "At the stop. Finish it to drive on.";
    if (stop.status === "open" && elapsedSeconds < LEG_DURATION_S)
      statusText = `Driving, ${Math.round(getDistanceMeters(position, target) / 1000)} km to go.`;
    else if (stop.status === "open" && secondsUntilPrompt > 0)
      statusText = `Parked. The arrival prompt is due in ${secondsUntilPrompt} s.`;

    const noisyPosition = moveCoordinates(position, Math.random() * NOISE_M, Math.random() * 360);
    useTruckStore.setState({
      statusText,
      fix: { ...noisyPosition, accuracy_m: NOISE_M, recorded_at: new Date().toISOString() },
    });
  }

  clearInterval(timer);
  timer = setInterval(advanceTruck, TICK_MS);
  advanceTruck();
  void refreshLocationPermissions();
}
