import type { FailedReport } from "@tallyway/domain/model/failedReports";
import type { Attachment, FailureReason, Report } from "@tallyway/domain/model/reports";
import { getFailedReportId } from "@tallyway/domain/reports/reportDocuments";
import type { ServerContext } from "../context";
import { findDocument, getCollection } from "../store/collections";
import type { TransportChange } from "../transports/TransportChange";

function listRemoteKeys(attachments: readonly Attachment[]): string[] {
  return attachments.flatMap((attachment) => attachment.remote_key ?? []);
}

export function buildFailedReport(
  fields: Pick<
    FailedReport,
    "report" | "scan" | "carrier_id" | "reference" | "author_name" | "failure_reason" | "created_at"
  >,
): FailedReport {
  const { transport_id, user_id } = fields.report;
  return {
    ...fields,
    id: getFailedReportId(fields.report),
    transport_id,
    user_id,
    remote_keys: listRemoteKeys(fields.report.attachments),
    status: "open",
    resolved_at: null,
    resolved_by: null,
  };
}

/** Keeps a refused `report` for the carrier's dispatchers, unless it is already filed. */
export async function fileFailedReport(
  change: TransportChange,
  report: Report,
  failureReason: FailureReason,
  authorName: string | null,
): Promise<void> {
  if (await findDocument(change.context, "failedReports", getFailedReportId(report))) return;
  const { carrier_id, reference, failed_report_count } = change.state.transport;
  const failedReport = buildFailedReport({
    report,
    scan: null,
    carrier_id,
    reference,
    author_name: authorName,
    failure_reason: failureReason,
    created_at: change.now,
  });
  change.batch.create(getCollection(change.context, "failedReports").doc(failedReport.id), failedReport);
  change.updateTransport({ failed_report_count: failed_report_count + 1 });
}

/** Copies the `remote_key`s of `attachments` into the failed report, and returns it if it exists. */
export function addFailedReportFiles(
  context: ServerContext,
  failedReportId: string,
  attachments: readonly Attachment[],
): Promise<FailedReport | undefined> {
  const reference = getCollection(context, "failedReports").doc(failedReportId);
  return context.firestore.runTransaction(async (transaction) => {
    const failedReport = (await transaction.get(reference)).data();
    if (!failedReport) return undefined;
    const mergedAttachments = failedReport.report.attachments.map((filed): Attachment => {
      const remoteKey = filed.remote_key ?? attachments.find(({ id }) => id === filed.id)?.remote_key;
      return remoteKey ? { ...filed, remote_key: remoteKey, upload_state: "uploaded" } : filed;
    });
    transaction.update(reference, {
      "report.attachments": mergedAttachments,
      remote_keys: listRemoteKeys(mergedAttachments),
    });
    return { ...failedReport, report: { ...failedReport.report, attachments: mergedAttachments } };
  });
}
