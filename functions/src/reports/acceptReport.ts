import type { Attachment, FailureReason, Proof, Report } from "@tallyway/domain/model/reports";
import { applyReport } from "@tallyway/domain/reports/applyReport";
import { listReportDocuments } from "@tallyway/domain/reports/reportDocuments";
import { buildProofUploadedPayload, buildReportPayloads } from "@tallyway/domain/webhooks/webhookPayloads";
import { getCollection } from "../store/collections";
import { recordLearnedCoordinates } from "../transports/learnedCoordinates";
import type { TransportChange } from "../transports/TransportChange";

/** Reads only the lines that applying or forwarding `report` needs, so the cost does not grow with the order. */
async function loadReportLines(change: TransportChange, report: Report): Promise<void> {
  const incidentLineIds = report.incidents.flatMap((incident) => incident.line_ids);
  const stops = change.state.stops.filter(
    (stop) =>
      report.events.some((event) => event.stop_id === stop.id && event.type === "deviation") ||
      (stop.deviation_count > 0 &&
        listReportDocuments(report).some((document) => document.stop_id === stop.id)) ||
      incidentLineIds.some((lineId) => stop.line_ids.includes(lineId)),
  );
  await change.loadLines(stops.map((stop) => stop.id));
}

interface AcceptOptions {
  isForced?: boolean;
  /** The files that the webhook messages list, for a stored `report` that was read without its attachments. */
  announcedFiles?: Attachment[];
}

/**
 * Runs `applyReport` within `change` and adds what follows from it: state, deviations and webhook messages.
 * The caller writes the report's own documents. Returns the reason of a refusal, which changes nothing.
 */
export async function acceptReport(
  change: TransportChange,
  report: Report,
  { isForced = false, announcedFiles = report.attachments }: AcceptOptions,
): Promise<FailureReason | null> {
  await loadReportLines(change, report);
  const { context, principal, now, state: previousState } = change;
  const result = applyReport(previousState, report, { flags: principal.licence_flags, now, isForced });
  if (!result.ok) return result.reason;

  change.addWebhookPayloads(buildReportPayloads(result.state, { ...report, attachments: announcedFiles }));
  change.setState(result.state, listReportDocuments(report)[0]?.occurred_at);
  for (const deviation of result.deviations)
    change.batch.set(getCollection(context, "deviations").doc(deviation.id), deviation);
  for (const proof of report.proofs) recordLearnedCoordinates(context, change.batch, previousState, proof);
  return null;
}

/** `attachments` are those of the proof's own report. */
export function areProofFilesUploaded(proof: Proof, attachments: readonly Attachment[]): boolean {
  return (
    attachments.some(
      (attachment) => attachment.id === proof.signature_file_id && attachment.upload_state === "uploaded",
    ) && attachments.every((attachment) => attachment.upload_state !== "pending")
  );
}

export function markProofUploaded(
  change: TransportChange,
  proof: Proof,
  attachments: readonly Attachment[],
): void {
  change.batch.update(getCollection(change.context, "proofs").doc(proof.id), { status: "uploaded" });
  const uploadedFiles = attachments.filter((attachment) => attachment.upload_state === "uploaded");
  change.addWebhookPayloads([buildProofUploadedPayload(change.state, proof, uploadedFiles)]);
}
