import {
  getStorageKey,
  listStoredIds,
  parseStoredValue,
  type KeyValueStorage,
} from "../storage/keyValueStorage";
import { QueueIndex } from "./QueueIndex";
import { queueItemSchema, type QueueItem } from "./queueItem";

/**
 * The queue of one user: one storage key per item, mirrored in memory in `client_seq` order.
 * Only `addItem` must reach the storage. Every later step is idempotent, so progress that is lost to a kill,
 * to full storage or to another tab's write is simply made again.
 */
export class QueueStore {
  private items = new Map<string, QueueItem>();
  private readonly corruptIds = new Set<string>();
  private index: QueueIndex | null = null;
  private lastClientSeq = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    private readonly onChange: () => void,
  ) {}

  /** The result grows with each added item, and is replaced after any other change. */
  getIndex(): QueueIndex {
    return (this.index ??= new QueueIndex(this.items.values()));
  }

  listItems(): QueueItem[] {
    return this.getIndex().items.slice();
  }

  getItem(id: string): QueueItem | undefined {
    return this.items.get(id);
  }

  /** Ids of stored values that cannot be read. They stay until the user discards them. */
  listCorruptIds(): string[] {
    return [...this.corruptIds];
  }

  /** Follows the clock, so that tabs agree without a shared counter, and still rises when the clock jumps back. */
  createClientSeq(time: number): number {
    return (this.lastClientSeq = Math.max(time, this.lastClientSeq + 1));
  }

  /** Reads `ids` from the storage, by default every item. */
  async loadItems(ids?: readonly string[]): Promise<void> {
    const itemIds = ids ?? (await listStoredIds(this.storage, this.userId, "queue"));
    // The items appear together, so that the sender never sees one without its predecessors.
    const texts = await Promise.all(
      itemIds.map((id) => this.storage.getItem(this.getKey(id)).catch(() => "")),
    );
    itemIds.forEach((id, index) => {
      const text = texts[index] ?? null;
      const item = queueItemSchema.safeParse(parseStoredValue(text)).data;
      this.corruptIds.delete(id);
      if (item) this.items.set(id, item);
      else if (text === null) this.items.delete(id);
      else if (!this.items.has(id)) this.corruptIds.add(id);
      this.lastClientSeq = Math.max(this.lastClientSeq, item?.client_seq ?? 0);
    });
    this.items = new Map([...this.items].sort(([, left], [, right]) => left.client_seq - right.client_seq));
    this.invalidateIndex();
  }

  /** Rejects, adding nothing, when the storage fails. */
  async addItem(item: QueueItem): Promise<void> {
    await this.storage.setItem(this.getKey(item.report.id), JSON.stringify(item));
    this.items.set(item.report.id, item);
    this.index?.appendItem(item);
    this.onChange();
  }

  async updateItems(
    items: readonly QueueItem[],
    getFields: (currentItem: QueueItem) => Partial<QueueItem> | null,
  ): Promise<void> {
    const changedIds = items.flatMap(({ report: { id } }) => {
      const currentItem = this.items.get(id);
      const fields = currentItem && getFields(currentItem);
      if (!fields) return [];
      this.items.set(id, { ...currentItem, ...fields });
      return id;
    });
    if (changedIds.length === 0) return;
    this.invalidateIndex();
    await Promise.allSettled(changedIds.map((id) => this.storeProgress(id)));
  }

  async removeItems(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    for (const id of ids) {
      this.items.delete(id);
      this.corruptIds.delete(id);
    }
    this.invalidateIndex();
    await Promise.all(ids.map((id) => this.storage.removeItem(this.getKey(id))));
  }

  /** Does not bring back an item that another tab has removed. */
  private async storeProgress(id: string): Promise<void> {
    const isStored = (await this.storage.getItem(this.getKey(id))) !== null;
    const item = this.items.get(id);
    if (isStored && item) await this.storage.setItem(this.getKey(id), JSON.stringify(item));
  }

  private invalidateIndex(): void {
    this.index = null;
    this.onChange();
  }

  private getKey(id: string): string {
    return getStorageKey(this.userId, "queue", id);
  }
}
