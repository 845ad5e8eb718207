import type { Attachment } from "@tallyway/domain/model/reports";
import { getStoredFields, isRefusedItem, type QueueItem } from "./queueItem";
import { estimateByteCount, runRequest } from "./runRequest";
import type { SendContext, SendTask, TaskContext, TaskSelector } from "./sendTask";

/** Files `item` for the dispatchers with the files in `remoteKeys`. A repeat adds files to the filed copy. */
export async function fileItem(
  context: TaskContext,
  item: QueueItem,
  remoteKeys = item.remote_keys,
): Promise<void> {
  const attachments = item.report.attachments.map((attachment): Attachment => {
    const remoteKey = remoteKeys[attachment.id];
    return remoteKey ? { ...attachment, remote_key: remoteKey, upload_state: "uploaded" } : attachment;
  });
  const report = { ...item.report, attachments };
  const failureReason = await runRequest({ ...context, byteCount: estimateByteCount(report) }, (signal) =>
    context.backend.createFailedReport(report, item.scan, signal),
  );
  await context.queue.updateItems([item], (currentItem) =>
    isRefusedItem(currentItem)
      ? {
          stage: failureReason ? "filed" : "accepted",
          failure_reason: failureReason,
          remote_keys: remoteKeys,
          last_error: null,
        }
      : null,
  );
}

export const selectFilingTask: TaskSelector = ({ queue }, isDue) => {
  const getBackoffKey = ({ report }: QueueItem): string => `filing:${report.id}`;
  const item = queue.listItems().find((item) => item.stage === "refused" && isDue(getBackoffKey(item)));
  if (!item) return null;
  return {
    backoffKeys: [getBackoffKey(item)],
    items: [item],
    sendRequests: (context) => fileItem(context, item),
  };
};

async function readDecision(context: TaskContext, item: QueueItem): Promise<void> {
  if (item.stage === "filed") return fileItem(context, item);
  const receipt = await runRequest(context, () => context.backend.readReceipt(item.report));
  await context.queue.updateItems([item], ({ stage, report }) => {
    if (stage !== "stored" || receipt?.received_at === null) return null;
    return receipt ? getStoredFields(report, receipt) : { stage: "unsent" };
  });
}

/**
 * Asks for the server's decision on a stored item, or the dispatcher's on a filed one, among `dueIds`.
 * A listener usually brings it first, but none does once the transport is no longer the user's.
 */
export function selectDecisionTask({ queue }: SendContext, dueIds: Set<string>): SendTask | null {
  for (const id of dueIds) {
    const item = queue.getItem(id);
    dueIds.delete(id);
    if (item?.stage === "stored" || item?.stage === "filed")
      return { backoffKeys: [], items: [], sendRequests: (context) => readDecision(context, item) };
  }
  return null;
}
