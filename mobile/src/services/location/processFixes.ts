import type { PositionFix } from "@tallyway/domain/model/positions";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { isFirstStopDue } from "@tallyway/domain/positions/expectedArrival";
import { isPingDue } from "@tallyway/domain/positions/pingSampler";
import { isPositionStale } from "@tallyway/domain/positions/staleness";
import {
  advanceDetection,
  INITIAL_DETECTION_STATE,
  isPromptPending,
  type StopPrompt,
} from "@tallyway/domain/positions/stopPrompts";
import { getLaterTime } from "@tallyway/domain/positions/time";
import { Mutex } from "async-mutex";
import { useLocationStore, type TransportTracker } from "../../store/locationStore";
import { useSessionStore } from "../../store/sessionStore";
import { localNotifier } from "../notifications/localNotifier";
import { enqueuePing, readCachedBundles, setLatestFix } from "../sync/syncActions";
import { loadLocationState, saveTrackers } from "./locationStorage";
import { filterTrackedBundles } from "./trackedBundles";

/** Pings and prompts are stored at once; the detectors, which change with every fix, at this interval. */
const SAVE_INTERVAL_MS = 15_000;
const INITIAL_TRACKER: TransportTracker = { ...INITIAL_DETECTION_STATE, last_ping: null };

// The foreground watch and the background task deliver the same fixes concurrently.
const mutex = new Mutex();
let lastSaveTime = 0;

function isSharedTransport(bundle: TransportBundle): boolean {
  return bundle.transport.status === "in_progress" && useLocationStore.getState().isSharingEnabled;
}

function needsBackgroundFixes(bundle: TransportBundle): boolean {
  const isLocationNeeded =
    bundle.transport.status === "in_progress" || isFirstStopDue(bundle, new Date().toISOString());
  return isLocationNeeded && useLocationStore.getState().isSharingEnabled;
}

async function applyFix(
  previous: TransportTracker,
  fix: PositionFix,
  bundle: TransportBundle,
): Promise<TransportTracker> {
  // After the clock is set back, every new fix would count as older than the last ping.
  const currentTime = { recorded_at: getLaterTime(fix.recorded_at, new Date().toISOString()) };
  const tracker =
    previous.last_ping && isPositionStale(currentTime, previous.last_ping.recorded_at)
      ? INITIAL_TRACKER
      : previous;
  const isPing = isSharedTransport(bundle) && isPingDue(tracker.last_ping, fix);
  if (isPing) await enqueuePing(bundle.transport.id, fix);
  return { ...advanceDetection(tracker, fix, bundle), last_ping: isPing ? fix : tracker.last_ping };
}

function listPrompts(trackers: Record<string, TransportTracker>): StopPrompt[] {
  return Object.values(trackers).flatMap((tracker) => tracker.prompts);
}

function serializeMilestones(trackers: Record<string, TransportTracker>): string {
  return JSON.stringify(Object.values(trackers).map((tracker) => [tracker.last_ping, tracker.prompts]));
}

async function commitTrackers(
  trackers: Record<string, TransportTracker>,
  bundles: readonly TransportBundle[],
): Promise<void> {
  const previousTrackers = useLocationStore.getState().trackers;
  useLocationStore.setState({ trackers });
  const isSaveDue = Math.abs(Date.now() - lastSaveTime) >= SAVE_INTERVAL_MS;
  if (isSaveDue || serializeMilestones(trackers) !== serializeMilestones(previousTrackers)) {
    await saveTrackers();
    lastSaveTime = Date.now();
  }

  const [previousPrompts, prompts] = [listPrompts(previousTrackers), listPrompts(trackers)];
  for (const prompt of previousPrompts) {
    if (!prompts.includes(prompt)) await localNotifier?.dismissPrompt(prompt);
  }
  for (const bundle of bundles) {
    for (const prompt of trackers[bundle.transport.id]?.prompts ?? []) {
      if (!previousPrompts.includes(prompt)) await localNotifier?.showPrompt(prompt, bundle);
    }
  }
}

/**
 * Stores the pings that are due among `fixes` and runs the stop detection. Needs no mounted screen. With no
 * fixes it only drops what reports have made obsolete. Resolves to whether background fixes are still needed.
 */
export function processFixes(fixes: readonly PositionFix[]): Promise<boolean> {
  const newestFix = fixes.at(-1);
  if (newestFix) {
    setLatestFix(newestFix);
    useLocationStore.setState({ currentFix: newestFix, isFixUnavailable: false });
  }
  return mutex.runExclusive(async () => {
    // The bundles include queued reports, so a transport that was completed offline is closed here too.
    const cachedBundles = await readCachedBundles();
    const userId = useSessionStore.getState().profile?.id;
    if (userId === undefined) return false;
    await loadLocationState(userId);

    const bundles = filterTrackedBundles(cachedBundles);
    const trackers: Record<string, TransportTracker> = {};
    for (const bundle of bundles) {
      let tracker = useLocationStore.getState().trackers[bundle.transport.id] ?? INITIAL_TRACKER;
      for (const fix of fixes) tracker = await applyFix(tracker, fix, bundle);
      const prompts = tracker.prompts.filter((prompt) => isPromptPending(prompt, bundle));
      trackers[bundle.transport.id] = { ...tracker, prompts };
    }
    if (useLocationStore.getState().userId !== userId) return false;
    await commitTrackers(trackers, bundles);
    return bundles.some(needsBackgroundFixes);
  });
}

export function dismissStopPrompt(transportId: string, stopId: string): Promise<void> {
  return mutex.runExclusive(async () => {
    const { trackers } = useLocationStore.getState();
    const tracker = trackers[transportId];
    if (!tracker) return;
    const prompts = tracker.prompts.filter((prompt) => prompt.stop_id !== stopId);
    await commitTrackers({ ...trackers, [transportId]: { ...tracker, prompts } }, []);
  });
}
