import type { UserProfile } from "@tallyway/domain/model/users";
import { isFirstStopDue } from "@tallyway/domain/positions/expectedArrival";
import { selectPositionStamp } from "@tallyway/domain/reports/positionStamp";
import { Mutex } from "async-mutex";
import { AppState } from "react-native";
import { getDependencies } from "../../dependencies";
import { selectNeedsBackgroundFixes, useLocationStore } from "../../store/locationStore";
import { useSessionStore } from "../../store/sessionStore";
import { localNotifier } from "../notifications/localNotifier";
import { readCachedBundles, setLatestFix, subscribeToAssignedBundles } from "../sync/syncActions";
import { backgroundSharing } from "./backgroundSharing";
import { logLocationError, refreshLocationPermissions, requestLocationPermission } from "./locationActions";
import { loadLocationState } from "./locationStorage";
import { processFixes } from "./processFixes";
import { startForegroundWatch } from "./startForegroundWatch";
import { filterTrackedBundles } from "./trackedBundles";

const WORK_STATUSES = ["in_progress", "accepted", "requested"] as const;
const OBSERVED_FIELDS = ["isSharingEnabled", "permission", "backgroundPermission"] as const;

// Shared by all sessions, so that one user's shutdown ends before the next user's start.
const mutex = new Mutex();

function scheduleStep(step: () => Promise<void>): void {
  mutex.runExclusive(step).catch(logLocationError);
}

async function reconcileBackgroundUpdates(): Promise<void> {
  if (!backgroundSharing) return;
  const state = useLocationStore.getState();
  if (!selectNeedsBackgroundFixes(state) || state.backgroundPermission !== "granted") {
    await backgroundSharing.stopUpdates();
    useLocationStore.setState({ isBackgroundActive: false });
  } else if (!state.isBackgroundActive && AppState.currentState === "active") {
    await backgroundSharing.startUpdates();
    useLocationStore.setState({ isBackgroundActive: true });
  }
}

/** Keeps the location watch and the background task in sync with the user's transports. Returns the stop function. */
export function startLocationSharing(profile: UserProfile): () => void {
  if (profile.role === "stakeholder") return () => undefined;
  let isStopped = false;
  let hasRequestedPermission = false;
  let stopWatch: (() => void) | null = null;

  async function reconcileServices(): Promise<void> {
    const source = await getDependencies().geo.loadLocationSource();
    await loadLocationState(profile.id);
    const bundles = filterTrackedBundles(await readCachedBundles());
    if (isStopped) return;
    const now = new Date().toISOString();
    const statuses = bundles.map(({ transport }) => transport.status);
    const workStatus = WORK_STATUSES.find((status) => statuses.includes(status)) ?? "none";
    useLocationStore.setState({
      workStatus,
      isFirstStopDue: bundles.some((bundle) => isFirstStopDue(bundle, now)),
    });

    const { permission, currentFix } = useLocationStore.getState();
    const hasActiveTransport = workStatus === "accepted" || workStatus === "in_progress";
    if (hasActiveTransport && permission === "undetermined" && !hasRequestedPermission) {
      hasRequestedPermission = true;
      requestLocationPermission().catch(logLocationError);
    }
    if (workStatus !== "none" && permission === "granted" && AppState.currentState !== "background") {
      stopWatch ??= startForegroundWatch(source, (fix) => void processFixes([fix]).catch(logLocationError));
    } else {
      stopWatch?.();
      stopWatch = null;
    }
    await reconcileBackgroundUpdates().catch(logLocationError);
    // A transport that has just started gets its first ping without waiting for the next fix.
    const recentFix = selectPositionStamp(currentFix, new Date().toISOString());
    await processFixes(recentFix ? [recentFix] : []);
  }

  const scheduleReconcile = (): void => scheduleStep(reconcileServices);
  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") scheduleStep(refreshLocationPermissions);
    scheduleReconcile();
  });
  const unsubscribers = [
    () => appStateSubscription.remove(),
    subscribeToAssignedBundles(scheduleReconcile),
    useSessionStore.subscribe(scheduleReconcile),
    useLocationStore.subscribe((state, previous) => {
      if (OBSERVED_FIELDS.some((field) => state[field] !== previous[field])) scheduleReconcile();
    }),
  ];
  scheduleStep(refreshLocationPermissions);
  scheduleReconcile();

  return () => {
    isStopped = true;
    for (const unsubscribe of unsubscribers) unsubscribe();
    stopWatch?.();
    setLatestFix(null);
    scheduleStep(async () => {
      useLocationStore.setState(useLocationStore.getInitialState());
      await backgroundSharing?.stopUpdates();
      await localNotifier?.dismissAllNotifications();
    });
  };
}
