import type { Transport, TransportBundle } from "@tallyway/domain/model/transports";
import { dequal } from "dequal";
import { SubscriptionMap } from "../firebase/SubscriptionMap";
import type { SnapshotResult } from "../firebase/watchConsistently";
import type { SyncEngine } from "../sync/SyncEngine";
import { compareUrgency } from "./TransportCache";

const FIRST_LOAD_COUNT = 3;

type ListenerStatus = "loading" | SnapshotResult<unknown>["status"];

export interface ListenerStatuses {
  listStatus: ListenerStatus;
  /** The cache has held every assigned transport at some time, so an empty list is really empty. */
  hasLoadedList: boolean;
  /** By transport id; a transport without an entry is loading or not watched. */
  bundleStatuses: Record<string, ListenerStatus>;
}

interface UpdaterOptions {
  engine: SyncEngine;
  userId: string;
  watchList: (listener: (result: SnapshotResult<Transport[]>) => void) => () => void;
  watchBundle: (id: string, listener: (result: SnapshotResult<TransportBundle | null>) => void) => () => void;
  onStatusChange: (statuses: ListenerStatuses) => void;
}

/** Decides which transports need a listener, and feeds their snapshots to the engine. */
export class CacheUpdater {
  private readonly bundleListeners = new SubscriptionMap((id) => this.subscribeToBundle(id));
  private readonly bundleStatuses = new Map<string, ListenerStatus>();
  /** Null until the server has answered. */
  private assignedTransports: Map<string, Transport> | null = null;
  private listStatus: ListenerStatus = "loading";
  private displayedIds: readonly string[] = [];
  private stopListListener: (() => void) | null = null;
  private isCacheComplete = false;
  private hasLoadedList = false;

  constructor(private readonly options: UpdaterOptions) {}

  /** Starts the listeners, and restarts those that have ended with an error or a denial. */
  startListeners(): void {
    const hasEnded = (status: ListenerStatus): boolean => status === "denied" || status === "error";
    for (const [id, status] of this.bundleStatuses) {
      if (hasEnded(status)) this.bundleListeners.removeKey(id);
    }
    if (!this.stopListListener || hasEnded(this.listStatus)) {
      this.listStatus = "loading";
      this.stopListListener = this.options.watchList((result) => this.applyChange(this.receiveList(result)));
    }
    this.updateListeners();
  }

  stop(): void {
    this.stopListListener?.();
    this.stopListListener = null;
    this.bundleListeners.setKeys([]);
  }

  /** `ids` are the transports that a screen shows, whoever they are assigned to. */
  setDisplayedIds(ids: readonly string[]): void {
    this.displayedIds = ids;
    this.applyChange(this.removeObsoleteBundles());
  }

  /** Call it when the queue has changed. */
  updateListeners(): void {
    const { engine, onStatusChange } = this.options;
    if (!this.stopListListener || engine.isStopped) return;
    this.bundleListeners.setKeys(this.listRequiredIds());

    const assignedIds = [...(this.assignedTransports?.keys() ?? [])];
    const missingIds = assignedIds.filter((id) => !engine.cache.getBundle(id));
    const isCacheComplete = this.listStatus === "ready" && missingIds.length === 0;
    if (isCacheComplete !== this.isCacheComplete) {
      this.isCacheComplete = isCacheComplete;
      this.applyChange(engine.setCacheComplete(isCacheComplete));
    }
    this.hasLoadedList ||= isCacheComplete;
    const missingStatus = missingIds.map((id) => this.bundleStatuses.get(id) ?? "loading")[0];
    onStatusChange({
      listStatus: this.listStatus === "ready" ? (missingStatus ?? "ready") : this.listStatus,
      hasLoadedList: this.hasLoadedList,
      bundleStatuses: Object.fromEntries(this.bundleStatuses),
    });
  }

  /** New listeners answer together, so with an empty cache the most urgent transports go ahead of the rest. */
  private listLoadableTransports(): Transport[] {
    const transports = [...(this.assignedTransports?.values() ?? [])];
    const hasResult = ({ id }: Transport): boolean =>
      this.bundleStatuses.has(id) || this.options.engine.cache.getBundle(id) !== undefined;
    return transports.some(hasResult)
      ? transports
      : transports.sort(compareUrgency).slice(0, FIRST_LOAD_COUNT);
  }

  private listRequiredIds(): string[] {
    const { queue, cache, sender } = this.options.engine;
    const { transports: queues } = queue.getIndex();
    const createdScanIds = [...queues].flatMap(([id, { isScanCreated }]) => (isScanCreated ? id : []));
    // A closed transport rarely changes, so its listeners run only until the cache has caught up.
    const isCached = (transport: Transport): boolean => {
      const bundle = cache.getBundle(transport.id);
      return (
        dequal(bundle?.transport, transport) &&
        !bundle?.attachments.some((file) => file.upload_state === "pending")
      );
    };
    const assignedIds = this.listLoadableTransports()
      .filter((transport) => transport.is_open || queues.has(transport.id) || !isCached(transport))
      .map(({ id }) => id);
    // The rules would end a listener on a scanned transport that the server does not have yet.
    const displayedIds = this.displayedIds.filter((id) => !queues.get(id)?.scanItem || cache.getBundle(id));
    // Listeners would download each document of a backlog twice, stored and processed, while the rest uploads.
    const isPaused = (id: string): boolean =>
      sender.isSendingBacklog && queues.has(id) && cache.getBundle(id) !== undefined;
    return [...assignedIds, ...createdScanIds, ...displayedIds].filter((id) => !isPaused(id));
  }

  private async receiveList(result: SnapshotResult<Transport[]>): Promise<void> {
    this.listStatus = result.status;
    if (result.status !== "ready") return;
    const previousTransports = this.assignedTransports;
    const transports = new Map(result.data.map((transport) => [transport.id, transport]));
    this.assignedTransports = transports;
    // A change of assignment changes what the rules allow, and only a new listener is certain to find out.
    for (const [id, status] of this.bundleStatuses) {
      const wasAssigned = previousTransports?.has(id) ?? false;
      if (transports.has(id) ? !wasAssigned && status === "denied" : wasAssigned)
        this.bundleListeners.removeKey(id);
    }
    await this.removeObsoleteBundles();
  }

  private subscribeToBundle(id: string): () => void {
    const { engine, watchBundle } = this.options;
    let isActive = true;
    const receiveResult = async (result: SnapshotResult<TransportBundle | null>): Promise<void> => {
      const bundle = result.status === "ready" ? result.data : null;
      const status = result.status === "ready" && !bundle ? "denied" : result.status;
      if (bundle) await engine.receiveBundle(bundle);
      if (isActive) this.bundleStatuses.set(id, status);
      if (status === "denied") await engine.receiveDenial(id);
    };
    const unsubscribe = watchBundle(id, (result) => this.applyChange(receiveResult(result)));
    return () => {
      isActive = false;
      unsubscribe();
      this.bundleStatuses.delete(id);
    };
  }

  private removeObsoleteBundles(): Promise<void> {
    return this.options.engine.removeBundles(({ transport: { id, driver_id } }) => {
      const isAssigned = this.assignedTransports?.has(id) ?? driver_id === this.options.userId;
      return !isAssigned && !this.displayedIds.includes(id);
    });
  }

  private applyChange(change: Promise<void>): void {
    void change
      .catch((error: unknown) => console.warn("Cache update failed", error))
      .then(() => this.updateListeners());
  }
}
