import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import type { FailedReport } from "@tallyway/domain/model/failedReports";
import { clientEventTypeSchema, type FailureReason, type Report } from "@tallyway/domain/model/reports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { applyReport } from "@tallyway/domain/reports/applyReport";
import {
  getFailedReportId,
  isEmptyReport,
  isWellFormedReport,
  listReportDocuments,
} from "@tallyway/domain/reports/reportDocuments";
import type { ScannedTransport } from "@tallyway/domain/transports/scannedTransport";
import { HttpsError } from "firebase-functions/https";
import type { ServerContext } from "../context";
import { createNotFoundError, findDocument, getCollection } from "../store/collections";
import { retryOnConflict } from "../store/retryOnConflict";
import { changeTransport } from "../transports/changeTransport";
import { storeLateFiles } from "./acceptFailedReport";
import { addFailedReportFiles, buildFailedReport, fileFailedReport } from "./fileFailedReport";
import { isOwnPart, readStoredParts } from "./submitReport";

/** A filed report can later be accepted as it stands, so it may claim nothing that the rules would not allow. */
function isOwnClientReport(user: UserProfile, report: Report, scan: ScannedTransport | null): boolean {
  const channels = user.role === "dispatcher" ? ["app", "dispatcher"] : ["app"];
  return (
    user.role !== "stakeholder" &&
    report.user_id === user.id &&
    (isEmptyReport(report) ? scan !== null : isWellFormedReport(report)) &&
    listReportDocuments(report).every((document) => channels.includes(document.channel)) &&
    report.events.every((event) => clientEventTypeSchema.safeParse(event.type).success) &&
    report.proofs.every((proof) => proof.status === "signed")
  );
}

function fileTransportReport(
  context: ServerContext,
  user: UserProfile,
  report: Report,
): Promise<FailureReason | null> {
  return changeTransport(context, report.transport_id, async (change) => {
    const { state, principal, now } = change;
    const parts = await readStoredParts(context, report);
    if (parts.every((part) => part.storedDocument && isOwnPart(part))) {
      const storedDocument = parts[0]?.storedDocument;
      return storedDocument && "failure_reason" in storedDocument ? storedDocument.failure_reason : null;
    }
    const result = applyReport(state, report, { flags: principal.licence_flags, now });
    const stateReason = result.ok ? "permission_denied" : result.reason;
    const failureReason = canReportOnTransport(user, state.transport) ? stateReason : "driver_not_assigned";
    await fileFailedReport(change, report, failureReason, user.display_name);
    return failureReason;
  });
}

async function fileScanReport(
  context: ServerContext,
  user: UserProfile,
  carrierId: string,
  report: Report,
  scan: ScannedTransport,
): Promise<FailedReport> {
  const isLinked = (await findDocument(context, "carriers", carrierId))?.principal_ids.includes(
    scan.principal_id,
  );
  const principal = isLinked ? await findDocument(context, "principals", scan.principal_id) : undefined;
  const failedReport = buildFailedReport({
    report,
    scan,
    carrier_id: carrierId,
    reference: scan.reference,
    author_name: user.display_name,
    failure_reason:
      principal?.licence_flags.scan_intake === false ? "feature_not_licensed" : "permission_denied",
    created_at: context.getNow(),
  });
  await getCollection(context, "failedReports").doc(failedReport.id).create(failedReport);
  return failedReport;
}

/** Files a report that the rules refused. Returns why they did, or null when it is stored and accepted. */
export function createFailedReport(
  context: ServerContext,
  user: UserProfile,
  report: Report,
  scan: ScannedTransport | null,
): Promise<FailureReason | null> {
  return retryOnConflict(async () => {
    if (user.carrier_id === null || !isOwnClientReport(user, report, scan)) {
      throw new HttpsError(
        "permission-denied",
        `Report ${report.id} is not a well-formed report of user ${user.id}`,
      );
    }
    const filedReport = await addFailedReportFiles(context, getFailedReportId(report), report.attachments);
    if (filedReport?.status === "accepted") {
      await storeLateFiles(context, filedReport.report);
      return null;
    }
    if (filedReport) return filedReport.failure_reason;

    const transport = await findDocument(context, "transports", report.transport_id);
    if (transport?.carrier_id === user.carrier_id) return fileTransportReport(context, user, report);
    if (transport || scan?.id !== report.transport_id)
      throw createNotFoundError("transports", report.transport_id);
    return (await fileScanReport(context, user, user.carrier_id, report, scan)).failure_reason;
  });
}
