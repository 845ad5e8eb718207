import type { TransportBundle } from "@tallyway/domain/model/transports";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import { getStoredFields, isRefusedItem, type QueueItem } from "../queue/queueItem";

/** Returns how `item` changes given the server's `bundle`, or null when the bundle says nothing new about it. */
export function getDecisionFields(item: QueueItem, bundle: TransportBundle): Partial<QueueItem> | null {
  const { report } = item;
  const isOwnDocument = (document: { report_id: string; user_id: string }): boolean =>
    document.report_id === report.id && document.user_id === report.user_id;
  const document = listReportDocuments(bundle).find(isOwnDocument);
  const files = bundle.attachments.filter(isOwnDocument);
  if (!document && files.length === 0) return null;

  const fields = getStoredFields(report, document ?? null);
  if (fields.stage === item.stage || item.stage === "accepted") return null;
  if (!isRefusedItem(item)) return fields;
  if (fields.stage !== "accepted") return null;
  // The item's keys were recorded in `failedReports`; from now on the attachment documents count.
  const keyEntries = files.flatMap(({ id, remote_key }) => (remote_key ? [[id, remote_key] as const] : []));
  return { ...fields, remote_keys: Object.fromEntries(keyEntries), file_errors: {} };
}

/** True when a screen that shows `bundle` alone loses nothing of the accepted `item`. */
export function isItemInBundle({ report }: QueueItem, bundle: TransportBundle): boolean {
  const [document] = listReportDocuments(report);
  if (!document)
    return report.attachments.every(({ id }) => bundle.attachments.some((file) => file.id === id));
  return listReportDocuments(bundle).some(
    ({ id, received_at }) => id === document.id && received_at !== null,
  );
}
