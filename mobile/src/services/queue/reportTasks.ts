import { findUnlicensedFeature, removeUnlicensedParts } from "@tallyway/domain/access/licence";
import type { Report } from "@tallyway/domain/model/reports";
import { isEmptyReport } from "@tallyway/domain/reports/reportDocuments";
import { getStoredFields, type QueueItem } from "./queueItem";
import { estimateByteCount, runRequest } from "./runRequest";
import { isPermitted, type SendTask, type TaskContext, type TaskSelector } from "./sendTask";

export function getCommitBackoffKey(transportId: string): string {
  return `commit:${transportId}`;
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
  return isPermitted(runRequest(options, (signal) => context.backend.commitReports(reports, signal)));
}

/** Reports are create-only, so a denial can mean that an earlier attempt arrived. Returns how many did. */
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

async function sendItems(context: TaskContext, items: readonly QueueItem[]): Promise<void> {
  const deniedItems = await commitItems(context, items);
  const [firstItem] = deniedItems;
  // Duplicates explain a denial; the next task sends the rest as one batch.
  if (!firstItem || (await readBackItems(context, deniedItems)) > 0) return;
  if (deniedItems.length === 1) return resendLicensedParts(context, firstItem);
  // A transient denial must not cost a round trip per report, so only the second denial splits the batch.
  for (const item of await commitItems(context, deniedItems)) await sendItems(context, [item]);
}

/** Creates the scanned transport of `items`, if they have one, and refuses its items if the server refuses it. */
async function sendScan(context: TaskContext, items: readonly QueueItem[]): Promise<void> {
  const scanItems = items.filter((item) => item.scan);
  const scan = scanItems[0]?.scan;
  if (!scan) return;
  const request = runRequest(context, (signal) => context.backend.createScannedTransport(scan, signal));
  if (!(await isPermitted(request))) await refuseItems(context, scanItems);
}

function createCommitTask(backoffKey: string, items: QueueItem[]): SendTask {
  return {
    backoffKeys: [backoffKey],
    items,
    isUrgent: true,
    sendRequests: (context) =>
      context.commitWindow.trackBatch(
        items,
        async (getConcurrentByteCount) => {
          const batchContext = { ...context, getConcurrentByteCount };
          await sendScan(batchContext, items);
          await sendItems(batchContext, items);
        },
        context.resumeSender,
      ),
  };
}

/** A commit holds one transport, so that a cancelled or failing transport delays no other. */
export const selectCommitTask: TaskSelector = ({ queue, commitWindow }, isDue) => {
  const { unsentItems } = queue.getIndex();
  for (const transportId of new Set(unsentItems.map(({ report }) => report.transport_id))) {
    const backoffKey = getCommitBackoffKey(transportId);
    if (!isDue(backoffKey)) continue;
    const items = commitWindow.selectBatch(
      unsentItems.filter(({ report }) => report.transport_id === transportId),
    );
    if (items.length > 0) return createCommitTask(backoffKey, items);
  }
  return null;
};
