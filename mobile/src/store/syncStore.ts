import type { TransportBundle } from "@tallyway/domain/model/transports";
import { create } from "zustand";
import type { ListenerStatuses } from "../services/cache/CacheUpdater";
import type { QueueItem } from "../services/queue/queueItem";
import type { SenderStatus } from "../services/queue/Sender";

const DELAY_THRESHOLD_MS = 3000;

interface SyncState extends ListenerStatuses, SenderStatus {
  /** False until the stored queue and cache have been read. */
  isLoaded: boolean;
  /** The server's state with the queue applied, by transport id. */
  bundles: ReadonlyMap<string, TransportBundle>;
  assignedBundles: TransportBundle[];
  items: QueueItem[];
  corruptIds: string[];
  queuedCount: number;
  failedCount: number;
  pingCount: number;
  /** The queue has not been empty for longer than a save takes on a good connection. */
  isDelayed: boolean;
}

export const useSyncStore = create<SyncState>(() => ({
  isLoaded: false,
  bundles: new Map(),
  assignedBundles: [],
  listStatus: "loading",
  hasLoadedList: false,
  bundleStatuses: {},
  items: [],
  corruptIds: [],
  queuedCount: 0,
  failedCount: 0,
  pingCount: 0,
  isDelayed: false,
  sendingIds: new Set(),
  isPaused: false,
}));

let delayTimer: ReturnType<typeof setTimeout> | undefined;

useSyncStore.subscribe(({ queuedCount }, previousState) => {
  if (queuedCount > 0 === previousState.queuedCount > 0) return;
  clearTimeout(delayTimer);
  if (queuedCount === 0) useSyncStore.setState({ isDelayed: false });
  else delayTimer = setTimeout(() => useSyncStore.setState({ isDelayed: true }), DELAY_THRESHOLD_MS);
});
