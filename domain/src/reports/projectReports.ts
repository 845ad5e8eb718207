import type { Report, ReportDocument } from "../model/reports";
import type { TransportBundle } from "../model/transports";
import { applyReport, type ApplyContext } from "./applyReport";
import { listReportDocuments } from "./reportDocuments";

export function isAcceptedDocument(document: ReportDocument): boolean {
  return document.received_at !== null && document.failure_reason === null;
}

/**
 * Returns what a screen shows: the accepted documents of `serverBundle`, with those `queuedReports`
 * applied on top that the server has not processed. `serverBundle` must be one consistent snapshot.
 */
export function projectReports(
  serverBundle: TransportBundle,
  queuedReports: readonly Report[],
  context: ApplyContext,
): TransportBundle {
  const processedReportIds = new Set(
    listReportDocuments(serverBundle).flatMap((document) =>
      document.received_at === null ? [] : document.report_id,
    ),
  );
  const attachmentsById = new Map(
    [...queuedReports.flatMap((report) => report.attachments), ...serverBundle.attachments].map((file) => [
      file.id,
      file,
    ]),
  );
  const bundle: TransportBundle = {
    ...serverBundle,
    events: serverBundle.events.filter(isAcceptedDocument),
    incidents: serverBundle.incidents.filter(isAcceptedDocument),
    proofs: serverBundle.proofs.filter(isAcceptedDocument),
  };

  for (const report of queuedReports) {
    if (processedReportIds.has(report.id)) continue;
    const result = applyReport(bundle, report, context);
    if (!result.ok) continue;
    Object.assign(bundle, result.state);
    bundle.events.push(...report.events.map((event) => ({ ...event, sync_state: "queued" as const })));
    bundle.incidents.push(...report.incidents);
    bundle.proofs.push(...report.proofs);
  }

  const ownerIds = new Set([
    bundle.transport.id,
    ...listReportDocuments(bundle).map((document) => document.id),
  ]);
  bundle.attachments = [...attachmentsById.values()]
    .filter((attachment) => ownerIds.has(attachment.owner_id))
    .sort((left, right) => left.created_at.localeCompare(right.created_at) || left.seq - right.seq);
  return bundle;
}
