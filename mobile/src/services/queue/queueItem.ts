import { countSchema, idSchema, timestampSchema } from "@tallyway/domain/model/common";
import {
  failureReasonSchema,
  reportSchema,
  type Attachment,
  type FailureReason,
  type Report,
} from "@tallyway/domain/model/reports";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import { scannedTransportSchema } from "@tallyway/domain/transports/scannedTransport";
import * as z from "zod";

const sendErrorSchema = z.enum(["unreachable", "timeout", "server_error", "denied"]);
export type SendError = z.infer<typeof sendErrorSchema>;

const fileErrorSchema = z.enum(["file_missing", "file_refused"]);
export type FileError = z.infer<typeof fileErrorSchema>;

/** One user action, stored under the id of its report. */
export const queueItemSchema = z.object({
  schema_version: z.literal(1),
  client_seq: countSchema,
  saved_at: timestampSchema,
  reference: z.string(),
  principal_id: idSchema,
  /** Has no documents for a scan without pages. */
  report: reportSchema,
  /** Set on every item that was saved before the server had its scanned transport. */
  scan: scannedTransportSchema.nullable(),
  /**
   * `unsent` becomes `stored` (Firestore has the documents), then `accepted` (the server applied them).
   * A report that the rules or the server turn down is `refused`, then `filed` (in `failedReports`).
   */
  stage: z.enum(["unsent", "stored", "accepted", "refused", "filed"]),
  failure_reason: failureReasonSchema.nullable(),
  /** By attachment id. An entry exists only once the server has recorded it. */
  remote_keys: z.record(z.string(), z.string()),
  file_errors: z.record(z.string(), fileErrorSchema),
  attempt_count: countSchema,
  last_error: sendErrorSchema.nullable(),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

export const NEW_ITEM_FIELDS = {
  schema_version: 1,
  stage: "unsent",
  failure_reason: null,
  remote_keys: {},
  file_errors: {},
  attempt_count: 0,
  last_error: null,
} as const;

export function isStoredItem({ stage }: QueueItem): boolean {
  return stage === "stored" || stage === "accepted";
}

export function isRefusedItem({ stage }: QueueItem): boolean {
  return stage === "refused" || stage === "filed";
}

export function listPendingFiles({ report, remote_keys, file_errors }: QueueItem): Attachment[] {
  return report.attachments.filter(({ id }) => !(id in remote_keys) && !(id in file_errors));
}

/** `sent`: the server has the report and its files; the item only waits for the cache to include it. */
export type ItemState = "queued" | "failed" | "sent";

export function getItemState(item: QueueItem): ItemState {
  if (item.stage === "unsent") return "queued";
  if (isRefusedItem(item) || Object.keys(item.file_errors).length > 0) return "failed";
  return listPendingFiles(item).length > 0 ? "queued" : "sent";
}

/** True when the server has accepted the report and holds all of its files. */
export function isDeliveredItem({ stage, report, remote_keys }: QueueItem): boolean {
  return stage === "accepted" && report.attachments.every(({ id }) => id in remote_keys);
}

/** What the server has set on a report's documents. `received_at` is null until it has processed them. */
export interface Receipt {
  received_at: string | null;
  failure_reason: FailureReason | null;
}

/** Returns the fields of an item whose documents Firestore holds with `receipt`. */
export function getStoredFields(report: Report, receipt: Receipt | null): Partial<QueueItem> {
  if (receipt?.failure_reason)
    return { stage: "refused", failure_reason: receipt.failure_reason, last_error: null };
  // Only events, incidents and proofs are processed; for attachments alone the rules decide.
  const isAccepted = Boolean(receipt?.received_at) || listReportDocuments(report).length === 0;
  return { stage: isAccepted ? "accepted" : "stored", failure_reason: null, last_error: null };
}
