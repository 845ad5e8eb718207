import { LIMITS } from "../limits";
import { reportSchema, type Report, type ReportDocument } from "../model/reports";

/** The report collections that carry `received_at`, in the order in which a report's documents apply. */
export const REPORT_COLLECTIONS = ["events", "incidents", "proofs"] as const;

export type ReportDocuments = Pick<Report, (typeof REPORT_COLLECTIONS)[number]>;

export function listReportDocuments(report: ReportDocuments): ReportDocument[] {
  return [...report.events, ...report.incidents, ...report.proofs];
}

/** Returns what a client writes for `report`. `carrier_id` lets dispatchers query the unprocessed documents. */
export function listReportWrites(
  report: Report,
  carrierId: string | null,
): { collectionName: string; id: string; fields: object }[] {
  return [...REPORT_COLLECTIONS, "attachments" as const].flatMap((collectionName) =>
    report[collectionName].map((document) => ({
      collectionName,
      id: document.id,
      fields: collectionName === "attachments" ? document : { ...document, carrier_id: carrierId },
    })),
  );
}

/** True for the report of a scan that has a typed reference and no pages. */
export function isEmptyReport(report: Report): boolean {
  return listReportDocuments(report).length + report.attachments.length === 0;
}

export function getFailedReportId(report: Pick<Report, "id" | "user_id">): string {
  return `${report.user_id}_${report.id}`;
}

/** Checks the schemas, and that every document belongs to the report's author and transport. */
export function isWellFormedReport(report: Report): boolean {
  if (!reportSchema.safeParse(report).success) return false;
  const documents = [...listReportDocuments(report), ...report.attachments];
  const userFiles = report.attachments.filter((file) => file.kind !== "signature" && !file.is_summary);
  return (
    documents.length > 0 &&
    new Set(documents.map((document) => document.id)).size === documents.length &&
    documents.every(
      (document) =>
        document.id === document.client_id &&
        document.report_id === report.id &&
        document.transport_id === report.transport_id &&
        document.user_id === report.user_id,
    ) &&
    report.events.every((event) => (event.type === "deviation") === event.qty_changes.length > 0) &&
    report.events.every((event) => event.type !== "position" || (event.lat !== null && event.lng !== null)) &&
    report.attachments.every((file) => file.remote_key?.startsWith(`${report.user_id}/`) ?? true) &&
    userFiles.length <= LIMITS.maxPhotosPerReport &&
    userFiles.every((file) => file.kind !== "photo" || file.size_bytes <= LIMITS.maxPhotoBytes)
  );
}
