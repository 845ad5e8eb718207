import { attachmentSchema } from "@tallyway/domain/model/reports";
import type { REPORT_COLLECTIONS } from "@tallyway/domain/reports/reportDocuments";
import { onDocumentCreated, onDocumentUpdated } from "firebase-functions/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import type { GetContext } from "../context";
import { findDocument } from "../store/collections";
import { processPendingReports } from "../transports/changeTransport";
import { processUploadedAttachment } from "./processUploadedAttachment";
import { sweepReports } from "./sweepReports";

export function createReportFunctions(getContext: GetContext): Record<string, unknown> {
  const createReportTrigger = (collectionName: (typeof REPORT_COLLECTIONS)[number]): unknown =>
    onDocumentCreated({ document: `${collectionName}/{id}`, retry: true }, async ({ data, params }) => {
      if (data?.get("received_at") !== null) return;
      // In a backlog the first trigger processes every report, so the others end with this one read.
      const document = await findDocument(getContext(), collectionName, params.id);
      if (document?.received_at === null) await processPendingReports(getContext(), document.transport_id);
    });

  return {
    handleEventCreated: createReportTrigger("events"),
    handleIncidentCreated: createReportTrigger("incidents"),
    handleProofCreated: createReportTrigger("proofs"),
    handleAttachmentUpdated: onDocumentUpdated(
      { document: "attachments/{id}", retry: true },
      async ({ data }) => {
        const attachment = attachmentSchema.safeParse(data?.after.data()).data;
        if (attachment && attachment.upload_state !== "pending")
          await processUploadedAttachment(getContext(), attachment);
      },
    ),
    sweepReports: onSchedule({ schedule: "every 5 minutes", timeoutSeconds: 300 }, () =>
      sweepReports(getContext()),
    ),
  };
}
