import type { Attachment, Proof } from "@tallyway/domain/model/reports";
import { isAcceptedDocument } from "@tallyway/domain/reports/projectReports";
import { getFailedReportId } from "@tallyway/domain/reports/reportDocuments";
import type { ServerContext } from "../context";
import { findDocument, requireDocument } from "../store/collections";
import { changeTransport, processPendingReports } from "../transports/changeTransport";
import { areProofFilesUploaded, markProofUploaded } from "./acceptReport";
import { addFailedReportFiles } from "./fileFailedReport";
import { readReportAttachments } from "./pendingReports";

/** Moves an accepted proof to `uploaded` once all files of its report are. Idempotent. */
export async function finalizeProof(
  context: ServerContext,
  { id, report_id, user_id, transport_id }: Proof,
): Promise<void> {
  const attachments = await readReportAttachments(context, { id: report_id, user_id, transport_id });
  if (attachments.some((attachment) => attachment.upload_state === "pending")) return;
  await changeTransport(context, transport_id, async (change) => {
    const proof = await requireDocument(context, "proofs", id);
    if (proof.status === "signed" && isAcceptedDocument(proof) && areProofFilesUploaded(proof, attachments)) {
      markProofUploaded(change, proof, attachments);
    }
  });
}

/** Follows up an attachment that left `pending`: completes its proof, or its copy in `failedReports`. */
export async function processUploadedAttachment(
  context: ServerContext,
  attachment: Attachment,
): Promise<void> {
  if (attachment.owner_type === "transport") return;
  const ownerCollection = `${attachment.owner_type}s` as const;
  let owner = await findDocument(context, ownerCollection, attachment.owner_id);
  if (owner?.transport_id !== attachment.transport_id) return;
  if (owner.received_at === null) {
    await processPendingReports(context, owner.transport_id);
    owner = await requireDocument(context, ownerCollection, owner.id);
  }
  if (owner.failure_reason !== null) {
    await addFailedReportFiles(
      context,
      getFailedReportId({ id: attachment.report_id, user_id: attachment.user_id }),
      [attachment],
    );
  } else if ("signature_file_id" in owner && owner.status === "signed") {
    await finalizeProof(context, owner);
  }
}
