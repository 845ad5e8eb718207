import { LIMITS } from "@tallyway/domain/limits";
import {
  reportSchema,
  type Attachment,
  type Report,
  type ReportDocument,
} from "@tallyway/domain/model/reports";
import { groupReportDocuments } from "@tallyway/domain/reports/pendingReports";
import { REPORT_COLLECTIONS } from "@tallyway/domain/reports/reportDocuments";
import type { CollectionReference, Transaction } from "firebase-admin/firestore";
import pLimit from "p-limit";
import type { ServerContext } from "../context";
import { findDocument, getCollection } from "../store/collections";
import type { TransportChange } from "../transports/TransportChange";
import { acceptReport } from "./acceptReport";
import { fileFailedReport } from "./fileFailedReport";

const READ_CONCURRENCY = 25;

/** Over twice the JSON of the largest valid document, and under half of that of a document at Firestore's limit. */
const MAX_DOCUMENT_JSON_LENGTH = 100_000;
const EMPTY_LISTS = { events: { qty_changes: [] }, incidents: { line_ids: [] }, proofs: {} };

/** Returns the unprocessed reports in the order in which they were stored, without their attachments. */
export async function readPendingReports(
  context: ServerContext,
  transaction: Transaction,
  transportId: string,
): Promise<Report[]> {
  const commitTimes = new Map<ReportDocument, string>();
  const readPending = async <T extends ReportDocument>(collection: CollectionReference<T>): Promise<T[]> => {
    const { docs } = await transaction.get(
      collection.where("transport_id", "==", transportId).where("received_at", "==", null),
    );
    return docs.map((snapshot) => {
      const document = snapshot.data();
      commitTimes.set(document, snapshot.createTime.valueOf());
      return document;
    });
  };
  const [events, incidents, proofs] = await Promise.all([
    readPending(getCollection(context, "events")),
    readPending(getCollection(context, "incidents")),
    readPending(getCollection(context, "proofs")),
  ]);
  const getCommitTime = (document: ReportDocument): string => commitTimes.get(document) ?? "";
  return groupReportDocuments({ events, incidents, proofs }, (left, right) =>
    getCommitTime(left).localeCompare(getCommitTime(right)),
  );
}

export async function readReportAttachments(
  context: ServerContext,
  report: Pick<Report, "id" | "user_id" | "transport_id">,
): Promise<Attachment[]> {
  const { docs } = await getCollection(context, "attachments").where("report_id", "==", report.id).get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter(
      (attachment) =>
        attachment.user_id === report.user_id && attachment.transport_id === report.transport_id,
    )
    .sort((left, right) => left.seq - right.seq);
}

/** Accepts or refuses each of `reports`, sets `received_at` on their documents, and commits `change`. */
export async function applyPendingReports(
  change: TransportChange,
  reports: readonly Report[],
): Promise<void> {
  const { context, state } = change;
  const authorNames = new Map([[state.transport.driver_id, state.transport.driver_name]]);
  const attachmentLists = await pLimit(READ_CONCURRENCY).map(reports, (report) =>
    readReportAttachments(context, report),
  );
  for (const [index, report] of reports.entries()) {
    const attachments = attachmentLists[index] ?? [];
    const authorName =
      authorNames.get(report.user_id) ??
      (await findDocument(context, "users", report.user_id))?.display_name ??
      null;
    authorNames.set(report.user_id, authorName);
    const failureReason = await acceptReport(change, report, {
      announcedFiles: attachments.slice(0, LIMITS.maxPhotosPerReport),
    });
    const receipt = { received_at: change.now, failure_reason: failureReason, author_name: authorName };
    for (const name of REPORT_COLLECTIONS) {
      for (const document of report[name]) {
        // List elements can fill a document until its receipt no longer fits, which would fail every commit.
        const isOversized = failureReason && JSON.stringify(document).length > MAX_DOCUMENT_JSON_LENGTH;
        const fields = { ...receipt, ...(isOversized && EMPTY_LISTS[name]) };
        change.batch.update(getCollection(context, name).doc(document.id), fields);
      }
    }
    if (failureReason) {
      // The rules cannot check list elements. A malformed report stays refused in place: its copy could exceed
      // the document size limit and block every later change of the transport.
      const parsedReport = reportSchema.safeParse({ ...report, attachments }).data;
      if (parsedReport) await fileFailedReport(change, parsedReport, failureReason, authorName);
    }
  }
  await change.commitWrites();
}
