import type { Report } from "@tallyway/domain/model/reports";
import { getItemState, isRefusedItem, isStoredItem, type ItemState, type QueueItem } from "./queueItem";

interface TransportQueue {
  /** The reports that screens apply: all but the refused ones. */
  reports: Report[];
  /** The first item that carries the transport's scan. */
  scanItem: QueueItem | null;
  isScanCreated: boolean;
}

/** Append-only views of the queue, so that neither a save nor what follows it has to visit every item. */
export class QueueIndex {
  readonly items: QueueItem[] = [];
  readonly unsentItems: QueueItem[] = [];
  readonly transports = new Map<string, TransportQueue>();
  readonly counts: Record<ItemState, number> = { queued: 0, failed: 0, sent: 0 };

  constructor(items: Iterable<QueueItem>) {
    for (const item of items) this.appendItem(item);
  }

  appendItem(item: QueueItem): void {
    const { report, scan, stage } = item;
    const transport = this.transports.get(report.transport_id) ?? {
      reports: [],
      scanItem: null,
      isScanCreated: false,
    };
    this.transports.set(report.transport_id, transport);
    this.items.push(item);
    this.counts[getItemState(item)] += 1;
    if (stage === "unsent") this.unsentItems.push(item);
    if (!isRefusedItem(item)) transport.reports.push(report);
    if (!scan) return;
    transport.scanItem ??= item;
    transport.isScanCreated ||= isStoredItem(item);
  }
}
