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

interface ActiveCommit {
  byteCount: number;
  concurrentByteCount: number;
  isSlow: boolean;
}

function countWrites({ report }: QueueItem): number {
  return listReportDocuments(report).length + report.attachments.length;
}

/** Limits the documents in flight over all concurrent commits. The limit grows as in TCP slow start. */
export class CommitWindow {
  private maxWriteCount = INITIAL_WRITE_COUNT;
  private activeWriteCount = 0;
  private readonly activeCommits = new Set<ActiveCommit>();

  constructor(private readonly clock: Clock) {}

  /** Returns the prefix of one transport's unsent `items` that can be committed now. A single report always fits. */
  selectBatch(items: readonly QueueItem[]): QueueItem[] {
    if (this.activeCommits.size === MAX_CONCURRENT_COMMITS) return [];
    if (items.length === 1) return [...items];
    // Each failure halves the limits, for a link that drops long requests.
    const divisor = 2 ** (items[0]?.attempt_count ?? 0);
    const maxWriteCount = this.maxWriteCount / divisor;
    let freeWriteCount = Math.min(maxWriteCount - this.activeWriteCount, MAX_WRITES_PER_COMMIT);
    const candidates = items.slice(0, MAX_REPORTS_PER_COMMIT / divisor);
    const batch = candidates.filter((item) => (freeWriteCount -= countWrites(item)) >= 0);
    // The rest of a split batch costs a round trip, and contends with the server's processing of the first part.
    // Beside a slow commit it keeps the uplink busy, which gains more.
    const canSplit =
      this.activeWriteCount <= maxWriteCount / 2 || [...this.activeCommits].some(({ isSlow }) => isSlow);
    if (batch.length < candidates.length && !canSplit) return [];
    return batch.length === 0 && this.activeCommits.size === 0 ? items.slice(0, 1) : batch;
  }

  /** Counts `batch` as in flight until `sendBatch` settles. After `onSlowCommit`, a waiting batch may be split. */
  async trackBatch(
    batch: readonly QueueItem[],
    sendBatch: (getConcurrentByteCount: () => number) => Promise<void>,
    onSlowCommit: () => void,
  ): Promise<void> {
    const writeCount = batch.reduce((sum, item) => sum + countWrites(item), 0);
    const commit = {
      byteCount: estimateByteCount(batch.map(({ report }) => report)),
      concurrentByteCount: 0,
      isSlow: false,
    };
    const cancelTimer = this.clock.startTimer(() => {
      commit.isSlow = true;
      onSlowCommit();
    }, MAX_FAST_COMMIT_MS);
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
      if (isFast()) this.maxWriteCount += writeCount;
    } catch (error) {
      this.resetLimit();
      throw error;
    } finally {
      cancelTimer();
      this.activeWriteCount -= writeCount;
      this.activeCommits.delete(commit);
      if (isFast()) for (const other of this.activeCommits) other.concurrentByteCount -= commit.byteCount;
    }
  }

  resetLimit(): void {
    this.maxWriteCount = INITIAL_WRITE_COUNT;
  }
}
