import type { UserProfile } from "@tallyway/domain/model/users";
import { dequal } from "dequal";
import { disableNetwork, enableNetwork, type Firestore } from "firebase/firestore";
import { AppState } from "react-native";
import { getDependencies } from "../../dependencies";
import { useDisplayedTransportsStore } from "../../store/displayedTransportsStore";
import { useNetworkStore } from "../../store/networkStore";
import { useSyncStore } from "../../store/syncStore";
import { scheduleFlushTask } from "../background/flushTask";
import { CacheUpdater, type ListenerStatuses } from "../cache/CacheUpdater";
import { watchAssignedTransports, watchBundle } from "../cache/transportListeners";
import { watchStorage } from "../storage/watchStorage";
import { loadEngine, publishDeferredChange } from "./activeEngine";
import { removeExpiredData } from "./localData";
import type { SyncEngine } from "./SyncEngine";

const START_RETRY_MS = 5000;

let reconnectListeners: (() => Promise<void>) | null = null;

function logFailure(error: unknown): void {
  console.warn("Sync maintenance failed", error);
}

function publishStatuses(statuses: ListenerStatuses): void {
  const { listStatus, hasLoadedList, bundleStatuses } = useSyncStore.getState();
  if (dequal(statuses, { listStatus, hasLoadedList, bundleStatuses })) return;
  // A status must not appear before the transports that it describes.
  publishDeferredChange();
  useSyncStore.setState(statuses);
}

function createCacheUpdater(engine: SyncEngine, firestore: Firestore, profile: UserProfile): CacheUpdater {
  return new CacheUpdater({
    engine,
    userId: profile.id,
    watchList: (listener) => {
      if (profile.carrier_id)
        return watchAssignedTransports(firestore, profile.carrier_id, profile.id, listener);
      listener({ status: "ready", data: [] });
      return () => undefined;
    },
    watchBundle: (id, listener) => watchBundle(firestore, id, listener),
    onStatusChange: publishStatuses,
  });
}

function connectEngine(engine: SyncEngine, firestore: Firestore, profile: UserProfile): () => void {
  const updater = createCacheUpdater(engine, firestore, profile);

  const reconnectFirestore = async (): Promise<void> => {
    const { listStatus, bundleStatuses } = useSyncStore.getState();
    updater.startListeners();
    if (![listStatus, ...Object.values(bundleStatuses)].includes("unavailable")) return;
    // After an outage the SDK waits up to a minute before it reconnects; this resets that delay.
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  };
  const resumeSync = (restartsRequest: boolean): void => {
    void engine.sender.retryNow({ restartsRequest });
    reconnectFirestore().catch(logFailure);
  };

  const appStateSubscription = AppState.addEventListener("change", (appState) => {
    if (appState === "active") resumeSync(false);
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    () => updater.stop(),
    useNetworkStore.subscribe(({ isOnline }, previousState) => {
      if (isOnline && !previousState.isOnline) resumeSync(true);
    }),
    useDisplayedTransportsStore.subscribe(({ ids }) => updater.setDisplayedIds(ids)),
    useSyncStore.subscribe(({ items }, previousState) => {
      if (items !== previousState.items) updater.updateListeners();
    }),
    watchStorage((key) => void engine.reloadKey(key).catch(logFailure)),
  ];

  reconnectListeners = reconnectFirestore;
  updater.setDisplayedIds(useDisplayedTransportsStore.getState().ids);
  updater.startListeners();
  void engine.retryFailedItems();
  removeExpiredData(profile.id).catch(logFailure);
  if (profile.carrier_id) scheduleFlushTask().catch(logFailure);
  return () => {
    reconnectListeners = null;
    for (const stop of stopFunctions) stop();
  };
}

/** Caches the transports of `profile` and sends its queue until the returned function is called. */
export function startSync(profile: UserProfile): () => void {
  let isStopped = false;
  let disconnectEngine: (() => void) | undefined;
  const startEngineSync = async (): Promise<void> => {
    if (isStopped) return;
    try {
      const [engine, firestore] = await Promise.all([
        loadEngine(),
        getDependencies().firebase.loadFirestore(),
      ]);
      if (engine && !isStopped) disconnectEngine = connectEngine(engine, firestore, profile);
    } catch (error) {
      logFailure(error);
      setTimeout(() => void startEngineSync(), START_RETRY_MS);
    }
  };
  void startEngineSync();
  return () => {
    isStopped = true;
    disconnectEngine?.();
  };
}

/** Listeners keep the data live, so a refresh only has to restart those that are disconnected. */
export async function refreshTransports(): Promise<void> {
  void (await loadEngine())?.sender.retryNow();
  await reconnectListeners?.().catch(logFailure);
}
