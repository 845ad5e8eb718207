import { findUnlicensedFeature, removeUnlicensedParts } from "@tallyway/domain/access/licence";
import type { Report } from "@tallyway/domain/model/reports";
import { isEmptyReport, listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import { getStoredFields, type QueueItem } from "./queueItem";
import { estimateByteCount, runRequest } from "./runRequest";
import { isPermitted, type TaskContext, type TaskSelector } from "./sendTask";

const MAX_REPORTS_PER_COMMIT = 50;
const MAX_WRITES_PER_COMMIT = 400;
/** The rules may look up 20 distinct documents a commit: the user, and each transport with its principal. */
const MAX_TRANSPORTS_PER_COMMIT = 9;

export function getCommitBackoffKey(transportId: string): string {
  return `commit:${transportId}`;
}

/** Returns a prefix of each transport's `items`, which keeps their order. */
function selectBatch(items: readonly QueueItem[], isDue: (item: QueueItem) => boolean): QueueItem[] {
  const failureCount = items.find(isDue)?.attempt_count ?? 0;
  // After a failure the batch shrinks, for a link that drops long requests, and isolates the first transport.
  const maxReportCount = Math.ceil(MAX_REPORTS_PER_COMMIT / 2 ** Math.min(failureCount, 6));
  const maxTransportCount = failureCount > 0 ? 1 : MAX_TRANSPORTS_PER_COMMIT;
  const batch: QueueItem[] = [];
  const transportIds = new Set<string>();
  let writeCount = 0;
  for (const item of items) {
    const { transport_id: transportId, attachments } = item.report;
    if (!transportIds.has(transportId) && (transportIds.size === maxTransportCount || !isDue(item))) continue;
    writeCount += listReportDocuments(item.report).length + attachments.length;
    if (batch.length === maxReportCount || writeCount > MAX_WRITES_PER_COMMIT) break;
    transportIds.add(transportId);
    batch.push(item);
  }
  return batch;
}

/** A listener can report the server's decision before a commit's acknowledgement arrives; that decision stands. */
function updateUnsentItems(
  { queue }: TaskContext,
  items: readonly QueueItem[],
  getFields: (item: QueueItem) => Partial<QueueItem>,
): Promise<void> {
  return queue.updateItems(items, (item) => (item.stage === "unsent" ? getFields(item) : null));
}

/** The rules give no reason; the server supplies it when the item is filed. */
function refuseItems(context: TaskContext, items: readonly QueueItem[]): Promise<void> {
  return updateUnsentItems(context, items, () => ({ stage: "refused", last_error: null }));
}

/** Returns false when the rules deny the commit. */
async function commitReports(context: TaskContext, reports: readonly Report[]): Promise<boolean> {
  if (reports.every(isEmptyReport)) return true;
  const options = { ...context, byteCount: estimateByteCount(reports) };
  return isPermitted(runRequest(options, () => context.backend.commitReports(reports)));
}

/** The rules are create-only, so a denial can mean that an earlier attempt arrived. Returns how many did. */
async function readBackItems(context: TaskContext, items: readonly QueueItem[]): Promise<number> {
  const options = { ...context, byteCount: estimateByteCount(items) };
  const receipts = await runRequest(options, () =>
    Promise.all(
      items.map(({ report }) => (isEmptyReport(report) ? null : context.backend.readReceipt(report))),
    ),
  );
  const receiptsById = new Map(items.map(({ report }, index) => [report.id, receipts[index] ?? null]));
  const storedItems = items.filter(({ report }) => receiptsById.get(report.id));
  await updateUnsentItems(context, storedItems, ({ report }) =>
    getStoredFields(report, receiptsById.get(report.id) ?? null),
  );
  return storedItems.length;
}

/**
 * Sends a denied report once more, because one denial can be transient, and without its position or photos
 * if their flags went off since it was saved.
 */
async function resendLicensedParts(context: TaskContext, item: QueueItem): Promise<void> {
  const flags = await runRequest(context, () => context.backend.readLicenceFlags(item.principal_id));
  const isLicensed = flags !== null && findUnlicensedFeature(item.report, flags) === null;
  const report = isLicensed ? removeUnlicensedParts(item.report, flags) : item.report;
  if (isLicensed && (await commitReports(context, [report]))) {
    await updateUnsentItems(context, [item], () => ({ ...getStoredFields(report, null), report }));
  } else {
    await refuseItems(context, [item]);
  }
}

/** Commits those of `candidates` that are still unsent, and returns them if the rules deny the commit. */
async function commitItems(context: TaskContext, candidates: readonly QueueItem[]): Promise<QueueItem[]> {
  const items = candidates.filter(({ report }) => context.queue.getItem(report.id)?.stage === "unsent");
  const reports = items.map((item) => item.report);
  if (!(await commitReports(context, reports))) return items;
  await updateUnsentItems(context, items, ({ report }) => getStoredFields(report, null));
  return [];
}

/** Commits each transport's part of a denied batch, so that one cancelled transport delays no other. */
async function commitByTransport(context: TaskContext, items: QueueItem[]): Promise<QueueItem[]> {
  const transportIds = new Set(items.map(({ report }) => report.transport_id));
  if (transportIds.size === 1) return items;
  const deniedItems: QueueItem[] = [];
  for (const transportId of transportIds) {
    const transportItems = items.filter(({ report }) => report.transport_id === transportId);
    deniedItems.push(...(await commitItems(context, transportItems)));
  }
  return deniedItems;
}

async function sendItems(context: TaskContext, items: readonly QueueItem[]): Promise<void> {
  const deniedItems = await commitItems(context, items);
  // Duplicates explain a denial; the next task sends the rest as one batch.
  if (deniedItems.length === 0 || (await readBackItems(context, deniedItems)) > 0) return;
  for (const item of await commitByTransport(context, deniedItems)) {
    await (deniedItems.length === 1 ? resendLicensedParts(context, item) : sendItems(context, [item]));
  }
}

/** Creates the scanned transports of `items`, and refuses the items of a scan that the server refuses. */
async function sendScans(context: TaskContext, items: readonly QueueItem[]): Promise<void> {
  const scans = new Map(items.flatMap(({ scan }) => (scan ? [[scan.id, scan]] : [])));
  for (const scan of scans.values()) {
    const request = runRequest(context, (signal) => context.backend.createScannedTransport(scan, signal));
    if (await isPermitted(request)) continue;
    await refuseItems(
      context,
      items.filter((item) => item.scan?.id === scan.id),
    );
  }
}

export const selectCommitTask: TaskSelector = ({ queue }, isDue) => {
  const items = selectBatch(queue.getIndex().unsentItems, ({ report }) =>
    isDue(getCommitBackoffKey(report.transport_id)),
  );
  if (items.length === 0) return null;
  return {
    backoffKeys: [...new Set(items.map(({ report }) => getCommitBackoffKey(report.transport_id)))],
    items,
    isUrgent: true,
    run: async (context) => {
      await sendScans(context, items);
      await sendItems(context, items);
    },
  };
};
