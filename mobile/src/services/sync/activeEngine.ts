import AsyncStorage from "@react-native-async-storage/async-storage";
import type { UserProfile } from "@tallyway/domain/model/users";
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { shallow } from "zustand/vanilla/shallow";
import { getDependencies } from "../../dependencies";
import { useSessionStore } from "../../store/sessionStore";
import { useSyncStore } from "../../store/syncStore";
import type { UserContext } from "../cache/Projector";
import { createFirestoreBackend } from "../firebase/firestoreBackend";
import { getMediaStore } from "../media/mediaAccess";
import { checkIsOnline } from "../network/networkMonitor";
import type { KeyValueStorage } from "../storage/keyValueStorage";
import { SYSTEM_CLOCK } from "./clock";
import { SyncEngine } from "./SyncEngine";

let active: { engine: SyncEngine; loading: Promise<void> } | null = null;
let stopping = Promise.resolve();
let deferralCount = 0;
let deferredChange: (() => void) | null = null;

function publishState(engine: SyncEngine, userId: string): void {
  const bundles = engine.getBundles();
  const assignedBundles = [...bundles.values()].filter(({ transport }) => transport.driver_id === userId);
  const items = engine.queue.listItems();
  const { counts } = engine.queue.getIndex();
  const corruptIds = engine.queue.listCorruptIds();
  useSyncStore.setState((state) => ({
    ...engine.sender.getStatus(),
    isLoaded: true,
    bundles,
    assignedBundles: shallow(state.assignedBundles, assignedBundles)
      ? state.assignedBundles
      : assignedBundles,
    items,
    corruptIds,
    queuedCount: counts.queued,
    failedCount: counts.failed + corruptIds.length,
    pingCount: engine.pings.getPingCount(),
  }));
}

export function publishDeferredChange(): void {
  const publishChange = deferredChange;
  deferredChange = null;
  publishChange?.();
}

/** Publishes the changes of `saveItem` after its request has started, because rendering them would delay the request. */
export async function deferRendering<Result>(saveItem: () => Promise<Result>): Promise<Result> {
  // In the background nothing renders, and timers may not fire.
  if (AppState.currentState !== "active") return saveItem();
  deferralCount += 1;
  try {
    const result = await saveItem();
    // The sender starts the request in microtasks, which all run before this timer.
    await new Promise((resolve) => setTimeout(resolve, 0));
    return result;
  } finally {
    deferralCount -= 1;
    publishDeferredChange();
  }
}

/** The engine lives as long as the session of `profile` is active, with or without a user interface. */
function startEngine(profile: UserProfile): NonNullable<typeof active> {
  let user: UserContext = { ...useSessionStore.getState(), profile };
  let isLoaded = false;
  const publishChange = (): void => {
    if (isLoaded && active?.engine === engine) publishState(engine, profile.id);
  };
  const handleChange = (): void => {
    deferredChange = publishChange;
    if (deferralCount === 0) publishDeferredChange();
  };
  const engine = new SyncEngine({
    storage: AsyncStorage,
    backend: createFirestoreBackend(getDependencies().firebase, profile),
    mediaStore: getMediaStore(),
    clock: SYSTEM_CLOCK,
    createId: randomUUID,
    checkIsOnline,
    getUser: () => user,
    onChange: handleChange,
  });
  const stopEngine = (): void => {
    if (active?.engine !== engine) return;
    unsubscribe();
    active = null;
    stopping = engine.stop();
    useSyncStore.setState(useSyncStore.getInitialState());
  };
  const unsubscribe = useSessionStore.subscribe((session) => {
    if (session.status !== "active" || session.profile?.id !== profile.id) return stopEngine();
    user = { ...session, profile: session.profile };
    handleChange();
  });
  const loading = engine.loadStoredData().then(() => {
    isLoaded = true;
    handleChange();
  });
  loading.catch(stopEngine);
  return { engine, loading };
}

function waitForSession(): Promise<void> {
  return new Promise((resolve) => {
    if (useSessionStore.getState().status !== "loading") return resolve();
    const unsubscribe = useSessionStore.subscribe(({ status }) => {
      if (status === "loading") return;
      unsubscribe();
      resolve();
    });
  });
}

/** Returns the engine of the signed-in user, or null without an active profile. */
export async function loadEngine(): Promise<SyncEngine | null> {
  await waitForSession();
  const { status, profile } = useSessionStore.getState();
  if (status !== "active" || !profile) return null;
  const { engine, loading } = (active ??= startEngine(profile));
  await loading;
  return engine;
}

export function waitForStoppedEngine(): Promise<void> {
  return stopping;
}

export function getPriorityStorage(): KeyValueStorage {
  return active?.engine.priorityStorage ?? AsyncStorage;
}
