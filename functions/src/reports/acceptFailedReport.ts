import { removeUnlicensedParts } from "@tallyway/domain/access/licence";
import type { FailedReport } from "@tallyway/domain/model/failedReports";
import type { Report } from "@tallyway/domain/model/reports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { isAcceptedDocument } from "@tallyway/domain/reports/projectReports";
import { isEmptyReport } from "@tallyway/domain/reports/reportDocuments";
import { createRefusalError, requireCarrierDispatcher } from "../calls/authorization";
import type { ServerContext } from "../context";
import { findDocument, getCollection, requireDocument } from "../store/collections";
import { changeTransport } from "../transports/changeTransport";
import { createScannedTransport } from "../transports/createScannedTransport";
import type { TransportChange } from "../transports/TransportChange";
import { processUploadedAttachment } from "./processUploadedAttachment";
import { isOwnPart, readStoredParts, storeReport } from "./submitReport";

async function requireOwnFailedReport(
  context: ServerContext,
  user: UserProfile,
  failedReportId: string,
): Promise<FailedReport> {
  const failedReport = await requireDocument(context, "failedReports", failedReportId);
  requireCarrierDispatcher(user, failedReport.carrier_id);
  return failedReport;
}

function resolveFailedReport(
  change: TransportChange,
  failedReport: FailedReport,
  status: "accepted" | "dismissed",
  user: UserProfile,
): void {
  const reference = getCollection(change.context, "failedReports").doc(failedReport.id);
  change.batch.update(reference, { status, resolved_at: change.now, resolved_by: user.id });
  // A report filed with its scan preceded the transport, so it was never counted.
  if (failedReport.status === "open" && failedReport.scan === null) {
    change.updateTransport({ failed_report_count: change.state.transport.failed_report_count - 1 });
  }
}

/** Sets the `remote_key` of attachments whose upload finished after a dispatcher accepted their report. */
export async function storeLateFiles(context: ServerContext, report: Report): Promise<void> {
  for (const part of (await readStoredParts(context, report)).filter(isOwnPart)) {
    const { document, storedDocument, reference } = part;
    if (!("remote_key" in document && storedDocument && "remote_key" in storedDocument)) continue;
    if (document.remote_key === null || storedDocument.remote_key !== null) continue;
    await reference.update({ remote_key: document.remote_key, upload_state: "uploaded" });
    await processUploadedAttachment(context, document);
  }
}

/**
 * A report can be filed whole and then stored without its photos, whose flag went off. The phone no longer
 * uploads those, so as attachments they would stay pending for good.
 */
async function removeAbandonedFiles(context: ServerContext, report: Report): Promise<Report> {
  const parts = (await readStoredParts(context, report)).filter(isOwnPart);
  const storedIds = parts.flatMap(({ storedDocument }) => storedDocument?.id ?? []);
  if (storedIds.length === 0) return report;
  const attachments = report.attachments.filter(
    (file) => file.remote_key !== null || storedIds.includes(file.id),
  );
  return { ...report, attachments };
}

/** Applies a failed report under its original author and time. Idempotent. */
export async function acceptFailedReport(
  context: ServerContext,
  user: UserProfile,
  failedReportId: string,
): Promise<void> {
  const {
    transport_id: transportId,
    user_id: authorId,
    scan,
  } = await requireOwnFailedReport(context, user, failedReportId);
  if (scan)
    await createScannedTransport(context, (await findDocument(context, "users", authorId)) ?? user, scan);

  await changeTransport(context, transportId, async (change) => {
    requireCarrierDispatcher(user, change.state.transport.carrier_id);
    const failedReport = await requireDocument(context, "failedReports", failedReportId);
    if (failedReport.status === "accepted") return;
    const licensedReport = removeUnlicensedParts(failedReport.report, change.principal.licence_flags);
    const report = await removeAbandonedFiles(context, licensedReport);
    // A late write or a retry of the phone can have stored the report after it was filed.
    const isAlreadyApplied = (await readStoredParts(context, report)).some(
      (part) =>
        part.storedDocument &&
        "received_at" in part.storedDocument &&
        isOwnPart(part) &&
        isAcceptedDocument(part.storedDocument),
    );
    const failureReason =
      isAlreadyApplied || isEmptyReport(failedReport.report)
        ? null
        : await storeReport(change, report, failedReport.author_name, true);
    if (failureReason) throw createRefusalError(failureReason);
    resolveFailedReport(change, failedReport, "accepted", user);
  });
  await storeLateFiles(context, (await requireDocument(context, "failedReports", failedReportId)).report);
}

export async function dismissFailedReport(
  context: ServerContext,
  user: UserProfile,
  failedReportId: string,
): Promise<void> {
  const {
    transport_id: transportId,
    scan,
    status,
  } = await requireOwnFailedReport(context, user, failedReportId);
  if (status !== "open") return;
  if (scan) {
    const resolution = { status: "dismissed", resolved_at: context.getNow(), resolved_by: user.id };
    await getCollection(context, "failedReports").doc(failedReportId).update(resolution);
    return;
  }
  await changeTransport(context, transportId, async (change) => {
    const failedReport = await requireDocument(context, "failedReports", failedReportId);
    if (failedReport.status === "open") resolveFailedReport(change, failedReport, "dismissed", user);
  });
}
