import type { PositionFix } from "@tallyway/domain/model/positions";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { buildReportDocuments } from "@tallyway/domain/reports/buildReportDocuments";
import {
  prepareReport,
  type PrepareContext,
  type PrepareResult,
} from "@tallyway/domain/reports/prepareReport";
import type { ReportFile, ReportInput } from "@tallyway/domain/reports/reportInput";
import { scannedTransportSchema, type ScannedTransport } from "@tallyway/domain/transports/scannedTransport";
import { Mutex } from "async-mutex";
import { dequal } from "dequal";
import { buildScanBundle, Projector, type UserContext } from "../cache/Projector";
import { TransportCache } from "../cache/TransportCache";
import { CommitWindow } from "../queue/CommitWindow";
import { PingStore } from "../queue/PingStore";
import { POSITION_BACKOFF_KEY } from "../queue/pingTasks";
import { isDeliveredItem, isStoredItem, NEW_ITEM_FIELDS, type QueueItem } from "../queue/queueItem";
import { QueueStore } from "../queue/QueueStore";
import { getCommitBackoffKey } from "../queue/reportTasks";
import { Sender } from "../queue/Sender";
import type { SendContext } from "../queue/sendTask";
import { createEvictingStorage } from "../storage/evictingStorage";
import { getStorageKey, type KeyValueStorage } from "../storage/keyValueStorage";
import { getTimestamp } from "./clock";
import { getDecisionFields, isItemInBundle } from "./reconcileQueue";

interface EngineOptions extends Pick<SendContext, "backend" | "mediaStore" | "clock"> {
  storage: KeyValueStorage;
  getUser: () => UserContext;
  createId: () => string;
  checkIsOnline: () => Promise<boolean>;
  onChange: () => void;
}

export type SaveOptions = Partial<Pick<PrepareContext, "occurredAt" | "isOutOfOrderConfirmed" | "fix">>;

/** The queue, the cache and the sender of one user. It imports no React, Expo or Firebase code. */
export class SyncEngine {
  readonly queue: QueueStore;
  readonly pings: PingStore;
  readonly cache: TransportCache;
  readonly sender: Sender;
  /** For what the user entered: when the storage is full, it evicts pings and cached transports. */
  readonly priorityStorage: KeyValueStorage;
  private readonly userId: string;
  private readonly projector = new Projector();
  /** Serializes saves and cache changes, so that each save is checked against all earlier ones. */
  private readonly mutex = new Mutex();
  private isCacheComplete = false;
  isStopped = false;

  constructor(private readonly options: EngineOptions) {
    const { storage, createId, onChange } = options;
    this.userId = options.getUser().profile.id;
    this.cache = new TransportCache(storage, this.userId);
    this.pings = new PingStore(storage, this.userId, createId, onChange);
    this.priorityStorage = createEvictingStorage(storage, [
      () => this.cache.evictBundle("closed"),
      () => this.pings.evictOldestChunk(),
      () => this.cache.evictBundle("open"),
    ]);
    this.queue = new QueueStore(this.priorityStorage, this.userId, onChange);
    this.sender = new Sender({
      ...options,
      queue: this.queue,
      pings: this.pings,
      commitWindow: new CommitWindow(options.clock),
      onChange: () => {
        void this.removeDeliveredItems();
        onChange();
      },
    });
  }

  /** Must finish before any other call. It sends nothing. */
  async loadStoredData(): Promise<void> {
    await Promise.all([this.cache.loadBundles(), this.pings.loadChunks()]);
    await this.queue.loadItems();
  }

  /** Follows a write to `key` by another tab. That tab sends its own reports unless it closes first. */
  reloadKey(key: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const id = key.slice(key.lastIndexOf("/") + 1);
      if (key === getStorageKey(this.userId, "queue", id)) await this.queue.loadItems([id]);
      else if (key === getStorageKey(this.userId, "cache", id)) await this.cache.loadBundles([id]);
      else return;
      this.options.onChange();
      this.sender.schedulePoll();
    });
  }

  /** Resolves once no write to the cache is in progress. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.sender.stop();
    return this.mutex.waitForUnlock();
  }

  /** Returns what screens show, by transport id: the server's state with the queue applied. */
  getBundles(): Map<string, TransportBundle> {
    const { getUser, clock } = this.options;
    const index = this.queue.getIndex();
    return this.projector.projectBundles(this.cache.listBundles(), index, getUser(), getTimestamp(clock));
  }

  /** A successful result means that the report is in durable storage. Rejects when it cannot be stored. */
  saveReport(transportId: string, input: ReportInput, options: SaveOptions = {}): Promise<PrepareResult> {
    return this.mutex.runExclusive(() => {
      const context = this.createPrepareContext(transportId, this.getBundles().get(transportId), options);
      const scanItem = this.cache.getBundle(transportId)
        ? undefined
        : this.queue.getIndex().transports.get(transportId)?.scanItem;
      return this.enqueueResult(prepareReport(input, context), context, scanItem?.scan ?? null);
    });
  }

  /** Saves a scanned transport, which can be worked at once. `pages` is empty for a typed reference. */
  saveScan(scanInput: ScannedTransport, pages: ReportFile[]): Promise<PrepareResult> {
    return this.mutex.runExclusive(async () => {
      const scan = scannedTransportSchema.safeParse(scanInput).data;
      if (!scan) return { ok: false, reason: "invalid_report" };
      const bundle = buildScanBundle(scan, this.options.getUser(), getTimestamp(this.options.clock));
      const context = this.createPrepareContext(scan.id, bundle, {});
      if (!context.flags.scan_intake) return { ok: false, reason: "feature_not_licensed" };
      const input = { kind: "scan_pages", pages } as const;
      const result: PrepareResult =
        pages.length > 0
          ? prepareReport(input, context)
          : { ok: true, report: buildReportDocuments(input, context), state: context.state };
      return this.enqueueResult(result, context, scan);
    });
  }

  /** Resolves once the ping is stored. A ping for an unknown transport is dropped. */
  async enqueuePing(transportId: string, fix: PositionFix): Promise<void> {
    const transport = this.getBundles().get(transportId)?.transport;
    if (!transport) return;
    await this.pings.addPing(transport, fix);
    void this.sender.flushQueue(POSITION_BACKOFF_KEY);
  }

  /** Tries everything again, including failed files and refused reports that could not be filed. */
  async retryFailedItems(): Promise<void> {
    await this.queue.updateItems(this.queue.listItems(), ({ stage, file_errors }) => {
      if (stage === "refused") return { stage: "unsent", failure_reason: null };
      return Object.keys(file_errors).length > 0 ? { file_errors: {} } : null;
    });
    await this.sender.retryNow({ restartsRequest: true });
  }

  /** `bundle` must be one consistent snapshot of the server. */
  receiveBundle(bundle: TransportBundle): Promise<void> {
    return this.changeCache(async () => {
      const { id } = bundle.transport;
      if (!dequal(this.cache.getBundle(id), bundle)) await this.cache.putBundle(bundle);
      const items = this.queue.listItems().filter(({ report }) => report.transport_id === id);
      await this.queue.updateItems(items, (item) => getDecisionFields(item, bundle));
      if (items.length > 0) void this.sender.flushQueue();
    });
  }

  /** Drops the cached transports that `isObsolete` selects. Their queue items stay. */
  removeBundles(isObsolete: (bundle: TransportBundle) => boolean): Promise<void> {
    return this.changeCache(async () => {
      for (const { transport } of this.cache.listBundles().filter(isObsolete))
        await this.cache.removeBundle(transport.id);
    });
  }

  /** The server does not let the user see the transport. */
  receiveDenial(transportId: string): Promise<void> {
    return this.changeCache(async () => {
      const scanItems = this.queue.listItems().filter(({ scan }) => scan?.id === transportId);
      await this.queue.updateItems(scanItems, (item) => (isStoredItem(item) ? { scan: null } : null));
      await this.cache.removeBundle(transportId);
    });
  }

  /** While the cache is complete, a transport that it lacks is not shown, so its delivered items can go. */
  setCacheComplete(isComplete: boolean): Promise<void> {
    return this.changeCache(async () => void (this.isCacheComplete = isComplete));
  }

  private changeCache(applyChange: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isStopped) return;
      await applyChange();
      await this.removeDeliveredItems();
      this.options.onChange();
    });
  }

  /** An item outlives its delivery until the cache includes it, so that a screen never steps back. */
  private async removeDeliveredItems(): Promise<void> {
    const isObsolete = (item: QueueItem): boolean => {
      const bundle = this.cache.getBundle(item.report.transport_id);
      // A scan's items are the only source of its transport until a listener has answered for it.
      return bundle ? isItemInBundle(item, bundle) : this.isCacheComplete && item.scan === null;
    };
    const items = this.queue.listItems().filter((item) => isDeliveredItem(item) && isObsolete(item));
    // An item that cannot be removed from the storage is removed after the next start.
    await this.queue.removeItems(items.map(({ report }) => report.id)).catch(() => undefined);
  }

  private createPrepareContext(
    transportId: string,
    state: TransportBundle | null | undefined,
    options: SaveOptions,
  ): PrepareContext {
    const { getUser, clock, createId } = this.options;
    const { profile, principals } = getUser();
    const flags = state && principals[state.transport.principal_id]?.licence_flags;
    if (!state || !flags) throw new Error(`Transport ${transportId} or its principal is not loaded`);
    const now = getTimestamp(clock);
    return {
      state,
      flags,
      now,
      createId,
      userId: profile.id,
      channel:
        profile.role === "dispatcher" && state.transport.driver_id !== profile.id ? "dispatcher" : "app",
      occurredAt: options.occurredAt ?? now,
      fix: options.fix ?? null,
      isOutOfOrderConfirmed: options.isOutOfOrderConfirmed,
      clientSeq: this.queue.createClientSeq(clock.getTime()),
    };
  }

  private async enqueueResult(
    result: PrepareResult,
    { state: { transport }, clientSeq, now }: PrepareContext,
    scan: ScannedTransport | null,
  ): Promise<PrepareResult> {
    if (!result.ok) return result;
    await this.queue.addItem({
      ...NEW_ITEM_FIELDS,
      client_seq: clientSeq,
      saved_at: now,
      reference: transport.reference,
      principal_id: transport.principal_id,
      report: result.report,
      scan,
    });
    void this.sender.flushQueue(getCommitBackoffKey(transport.id));
    return result;
  }
}
