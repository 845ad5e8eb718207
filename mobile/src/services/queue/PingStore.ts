import { idSchema } from "@tallyway/domain/model/common";
import {
  positionFixSchema,
  type LatestPosition,
  type PositionFix,
  type PositionPing,
} from "@tallyway/domain/model/positions";
import type { Transport } from "@tallyway/domain/model/transports";
import { buildLatestPosition } from "@tallyway/domain/positions/buildLatestPosition";
import * as z from "zod";
import {
  getStorageKey,
  listStoredIds,
  parseStoredValue,
  type KeyValueStorage,
} from "../storage/keyValueStorage";

/** One commit of about 10 kB, which cannot be aborted and so must not occupy a slow link for long. */
const PINGS_PER_CHUNK = 20;
/** About 0.5 MB of storage and 2,500 km of driving. Beyond it the oldest pings are dropped. */
const MAX_QUEUED_PINGS = 5000;

const pingChunkSchema = z.object({
  schema_version: z.literal(1),
  id: idSchema,
  transport_id: idSchema,
  carrier_id: idSchema,
  principal_id: idSchema,
  fixes: z.array(positionFixSchema).min(1),
});
type PingChunk = z.infer<typeof pingChunkSchema>;

/** The unsent pings of one user, in chunks that are stored and committed as a unit. */
export class PingStore {
  private readonly chunks = new Map<string, PingChunk>();
  /** By transport id: the chunk that still takes pings, because no attempt to send it has begun. */
  private readonly openChunks = new Map<string, PingChunk>();
  private readonly latestPositions = new Map<string, LatestPosition>();
  private pingCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    private readonly createId: () => string,
    private readonly onChange: () => void,
  ) {}

  getPingCount(): number {
    return this.pingCount;
  }

  async loadChunks(): Promise<void> {
    const ids = await listStoredIds(this.storage, this.userId, "pings");
    const chunks = await Promise.all(ids.map((id) => this.readChunk(id).catch(() => [])));
    const getStartTime = (chunk: PingChunk): number => Date.parse(chunk.fixes[0]?.recorded_at ?? "");
    for (const chunk of chunks.flat().sort((left, right) => getStartTime(left) - getStartTime(right))) {
      this.chunks.set(chunk.id, chunk);
      for (const fix of chunk.fixes) this.countFix(chunk, fix);
    }
  }

  async addPing(
    transport: Pick<Transport, "id" | "carrier_id" | "principal_id">,
    fix: PositionFix,
  ): Promise<void> {
    const validFix = positionFixSchema.parse(fix);
    const { id: transport_id, carrier_id, principal_id } = transport;
    let chunk = this.openChunks.get(transport_id);
    if (!chunk || chunk.fixes.length >= PINGS_PER_CHUNK) {
      chunk = { schema_version: 1, id: this.createId(), transport_id, carrier_id, principal_id, fixes: [] };
      this.openChunks.set(transport_id, chunk);
      this.chunks.set(chunk.id, chunk);
    }
    chunk.fixes.push(validFix);
    this.countFix(chunk, validFix);
    this.onChange();
    // With full storage the ping stays in memory: nothing is evicted for it.
    await this.storage.setItem(this.getKey(chunk.id), JSON.stringify(chunk)).catch(() => undefined);
    if (this.pingCount > MAX_QUEUED_PINGS) await this.evictOldestChunk();
  }

  getOldestChunk(): PingChunk | undefined {
    return this.chunks.values().next().value;
  }

  /** Returns the documents of `chunk`, which takes no more pings, so that a repeated commit is identical. */
  sealChunk(chunk: PingChunk): PositionPing[] {
    const { id, transport_id } = chunk;
    if (this.openChunks.get(transport_id) === chunk) this.openChunks.delete(transport_id);
    return chunk.fixes.map((fix, index) => ({
      ...fix,
      id: `${id}_${index}`,
      transport_id,
      user_id: this.userId,
    }));
  }

  async removeChunk(chunk: PingChunk): Promise<void> {
    if (!this.chunks.delete(chunk.id)) return;
    this.pingCount -= this.sealChunk(chunk).length;
    this.onChange();
    await this.storage.removeItem(this.getKey(chunk.id));
  }

  /** Returns false when there is nothing to evict. */
  async evictOldestChunk(): Promise<boolean> {
    const chunk = this.getOldestChunk();
    if (chunk) await this.removeChunk(chunk);
    return chunk !== undefined;
  }

  /** Returns the newest position of a transport for which it has not been sent. */
  getUnsentLatestPosition(): LatestPosition | undefined {
    return this.latestPositions.values().next().value;
  }

  markLatestPositionSent(position: LatestPosition): void {
    if (this.latestPositions.get(position.id) === position) this.latestPositions.delete(position.id);
  }

  private countFix({ transport_id, carrier_id, principal_id }: PingChunk, fix: PositionFix): void {
    const position = buildLatestPosition({ id: transport_id, carrier_id, principal_id }, this.userId, fix);
    this.latestPositions.set(position.id, position);
    this.pingCount += 1;
  }

  /** A corrupt chunk is removed: unlike a report, it holds nothing that the user could enter again. */
  private async readChunk(id: string): Promise<PingChunk[]> {
    const chunk = pingChunkSchema.safeParse(
      parseStoredValue(await this.storage.getItem(this.getKey(id))),
    ).data;
    if (!chunk) await this.storage.removeItem(this.getKey(id));
    return chunk ? [chunk] : [];
  }

  private getKey(id: string): string {
    return getStorageKey(this.userId, "pings", id);
  }
}
