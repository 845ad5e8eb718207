import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { LatestPosition, PositionPing } from "@tallyway/domain/model/positions";
import type { Attachment, FailureReason, Report } from "@tallyway/domain/model/reports";
import type { ScannedTransport } from "@tallyway/domain/transports/scannedTransport";
import type { Receipt } from "./queueItem";

export type UploadFields = Pick<Attachment, "upload_state" | "remote_key">;

/**
 * The server as one user's queue sees it. Each method is one atomic request, and rejects with an error whose
 * `code` is a Firebase status. Without that user's session the code is `unauthenticated`, never `permission-denied`.
 */
export interface QueueBackend {
  commitReports: (reports: readonly Report[], signal: AbortSignal) => Promise<void>;
  /** Returns null when Firestore does not hold the report. */
  readReceipt: (report: Report) => Promise<Receipt | null>;
  readLicenceFlags: (principalId: string) => Promise<LicenceFlags | null>;
  readAttachment: (attachmentId: string) => Promise<Attachment | null>;
  updateAttachment: (attachmentId: string, fields: UploadFields, signal: AbortSignal) => Promise<void>;
  createScannedTransport: (scan: ScannedTransport, signal: AbortSignal) => Promise<void>;
  /** Returns null when the report is in fact accepted. */
  createFailedReport: (
    report: Report,
    scan: ScannedTransport | null,
    signal: AbortSignal,
  ) => Promise<FailureReason | null>;
  commitPings: (pings: readonly PositionPing[], signal: AbortSignal) => Promise<void>;
  commitLatestPosition: (position: LatestPosition, signal: AbortSignal) => Promise<void>;
}
