import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import type { Clock } from "../sync/clock";
import type { QueueItem } from "./queueItem";
import { estimateByteCount } from "./runRequest";

/** A document is about 1 kB on the wire. */
const INITIAL_WRITE_COUNT = 300;
const MAX_WRITES_PER_COMMIT = 400;
const MAX_REPORTS_PER_COMMIT = 50;
/** Android's HTTP client queues further requests to one host. */
const MAX_CONCURRENT_COMMITS = 5;
/** After a slower commit the window stops growing, so that a short period of signal still stores reports. */
export const MAX_FAST_COMMIT_MS = 4000;

function countWrites({ report }: QueueItem): number {
  return listReportDocuments(report).length + report.attachments.length;
}

/** Limits the documents in flight over all concurrent commits. The limit grows as in TCP slow start. */
export class CommitWindow {
  private maxWriteCount = INITIAL_WRITE_COUNT;
  private activeWriteCount = 0;
  private isLinkFast = true;
  private readonly activeCommits = new Set<{ byteCount: number; concurrentByteCount: number }>();

  constructor(private readonly clock: Clock) {}

  /** Returns the prefix of one transport's unsent `items` that can be committed now. */
  selectBatch(items: readonly QueueItem[]): QueueItem[] {
    if (this.activeCommits.size === MAX_CONCURRENT_COMMITS) return [];
    // Each failure halves the limits, for a link that drops long requests.
    const divisor = 2 ** (items[0]?.attempt_count ?? 0);
    const maxWriteCount = this.maxWriteCount / divisor;
    let freeWriteCount = Math.min(maxWriteCount - this.activeWriteCount, MAX_WRITES_PER_COMMIT);
    const candidates = items.slice(0, MAX_REPORTS_PER_COMMIT / divisor);
    const batch = candidates.filter((item) => (freeWriteCount -= countWrites(item)) >= 0);
    // The rest of a split batch costs a round trip, and contends with the server's processing of the first part.
    // On a slow link it keeps the uplink busy, which gains more.
    const isSplit = batch.length < candidates.length;
    if (isSplit && this.isLinkFast && this.activeWriteCount > maxWriteCount / 2) return [];
    return batch.length === 0 && this.activeCommits.size === 0 ? items.slice(0, 1) : batch;
  }

  /** Counts `batch` as in flight until `sendBatch` settles. */
  async trackBatch(
    batch: readonly QueueItem[],
    sendBatch: (getConcurrentByteCount: () => number) => Promise<void>,
  ): Promise<void> {
    const writeCount = batch.reduce((sum, item) => sum + countWrites(item), 0);
    const commit = {
      byteCount: estimateByteCount(batch.map(({ report }) => report)),
      concurrentByteCount: 0,
    };
    const startTime = this.clock.getTime();
    const isFast = (): boolean => this.clock.getTime() - startTime <= MAX_FAST_COMMIT_MS;
    for (const other of this.activeCommits) {
      other.concurrentByteCount += commit.byteCount;
      commit.concurrentByteCount += other.byteCount;
    }
    this.activeWriteCount += writeCount;
    this.activeCommits.add(commit);
    try {
      await sendBatch(() => commit.concurrentByteCount);
      this.isLinkFast = isFast();
      if (this.isLinkFast) this.maxWriteCount += writeCount;
    } catch (error) {
      this.resetLimit();
      throw error;
    } finally {
      this.activeWriteCount -= writeCount;
      this.activeCommits.delete(commit);
      if (isFast()) for (const other of this.activeCommits) other.concurrentByteCount -= commit.byteCount;
    }
  }

  resetLimit(): void {
    this.maxWriteCount = INITIAL_WRITE_COUNT;
  }
}
