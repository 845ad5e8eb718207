import type { Transport, TransportBundle } from "@tallyway/domain/model/transports";
import {
  getStorageKey,
  listStoredIds,
  parseStoredValue,
  type KeyValueStorage,
} from "../storage/keyValueStorage";

/** Android cannot read back a value above 2 MB. */
const MAX_VALUE_BYTES = 1_900_000;
/** Leaves most of the smallest storage, a browser's 5 MB, to reports and drafts. */
const MAX_TOTAL_BYTES = 2_000_000;

interface StoredBundle {
  schema_version: 1;
  bundle: TransportBundle;
}

function isWholeBundle(bundle: Partial<TransportBundle> | undefined): bundle is TransportBundle {
  const { transport, stops, lines, events, incidents, proofs, attachments } = bundle ?? {};
  return (
    Boolean(transport?.id) && [stops, lines, events, incidents, proofs, attachments].every(Array.isArray)
  );
}

/** Sorts open transports first, among them running ones, then by schedule. */
export function compareUrgency(left: Transport, right: Transport): number {
  return (
    Number(right.is_open) - Number(left.is_open) ||
    Number(right.status === "in_progress") - Number(left.status === "in_progress") ||
    left.scheduled_at.localeCompare(right.scheduled_at)
  );
}

/** The latest server snapshot of each transport. Those assigned to the user are also stored for a cold start. */
export class TransportCache {
  private readonly bundles = new Map<string, TransportBundle>();
  private readonly storedByteCounts = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
  ) {}

  getBundle(transportId: string): TransportBundle | undefined {
    return this.bundles.get(transportId);
  }

  listBundles(): TransportBundle[] {
    return [...this.bundles.values()];
  }

  /** Reads `ids` from the storage, by default all. A stored bundle never replaces a newer one in memory. */
  async loadBundles(ids?: readonly string[]): Promise<void> {
    const loadBundle = async (id: string): Promise<void> => {
      const text = await this.storage.getItem(this.getKey(id)).catch(() => "");
      if (text === null) return void this.storedByteCounts.delete(id);
      const bundle = parseStoredValue<StoredBundle>(text)?.bundle;
      if (!isWholeBundle(bundle)) return this.removeStoredBundle(id);
      this.storedByteCounts.set(id, text.length);
      const knownSequenceNumber = this.bundles.get(id)?.transport.last_sequence_number ?? -1;
      if (bundle.transport.last_sequence_number > knownSequenceNumber) this.bundles.set(id, bundle);
    };
    await Promise.all((ids ?? (await listStoredIds(this.storage, this.userId, "cache"))).map(loadBundle));
  }

  /** Afterwards the storage holds this snapshot or none, never an older one. */
  async putBundle(bundle: TransportBundle): Promise<void> {
    const { id, driver_id: driverId } = bundle.transport;
    const isStored = driverId === this.userId && (await this.storeBundle(bundle).catch(() => false));
    if (!isStored) await this.removeStoredBundle(id);
    this.bundles.set(id, bundle);
  }

  async removeBundle(transportId: string): Promise<void> {
    this.bundles.delete(transportId);
    await this.removeStoredBundle(transportId);
  }

  /** Frees the storage of one bundle, which stays in memory. Returns false when there is none of that kind. */
  async evictBundle(kind: "closed" | "open"): Promise<boolean> {
    const [transport] = [...this.storedByteCounts.keys()]
      .flatMap((id) => this.bundles.get(id)?.transport ?? [])
      .filter(({ is_open }) => is_open === (kind === "open"))
      .sort((left, right) => compareUrgency(right, left));
    if (transport) await this.removeStoredBundle(transport.id);
    return transport !== undefined;
  }

  private async storeBundle(bundle: TransportBundle): Promise<boolean> {
    const { id, status, is_open: isOpen } = bundle.transport;
    const text = JSON.stringify({ schema_version: 1, bundle } satisfies StoredBundle);
    const byteCount = new TextEncoder().encode(text).length;
    if (byteCount > MAX_VALUE_BYTES) return false;
    this.storedByteCounts.delete(id);
    while (
      [...this.storedByteCounts.values()].reduce((sum, count) => sum + count, byteCount) > MAX_TOTAL_BYTES
    ) {
      const hasEvicted =
        (isOpen && (await this.evictBundle("closed"))) ||
        (status === "in_progress" && (await this.evictBundle("open")));
      if (!hasEvicted) return false;
    }
    await this.storage.setItem(this.getKey(id), text);
    this.storedByteCounts.set(id, byteCount);
    return true;
  }

  private async removeStoredBundle(id: string): Promise<void> {
    this.storedByteCounts.delete(id);
    await this.storage.removeItem(this.getKey(id));
  }

  private getKey(id: string): string {
    return getStorageKey(this.userId, "cache", id);
  }
}
