import type { PositionFix } from "@tallyway/domain/model/positions";
import type {
  Attachment,
  Channel,
  FailureReason,
  Report,
  ReportDocument,
} from "@tallyway/domain/model/reports";
import {
  prepareReport,
  type PrepareContext,
  type PrepareResult,
} from "@tallyway/domain/reports/prepareReport";
import { REPORT_COLLECTIONS } from "@tallyway/domain/reports/reportDocuments";
import type { ReportInput } from "@tallyway/domain/reports/reportInput";
import type { DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../context";
import { getSnapshots, getTypedCollection } from "../store/collections";
import type { TransportChange } from "../transports/TransportChange";
import { acceptReport, areProofFilesUploaded, markProofUploaded } from "./acceptReport";

export interface ReportAuthor {
  id: string;
  name: string | null;
  channel: Channel;
}

export interface SubmitOptions {
  occurredAt?: string;
  fix?: PositionFix | null;
  isOutOfOrderConfirmed?: boolean;
}

interface StoredPart {
  document: ReportDocument | Attachment;
  reference: DocumentReference<ReportDocument | Attachment>;
  storedDocument: ReportDocument | Attachment | undefined;
}

/** Pairs each document of `report` with what Firestore holds under its id. */
export async function readStoredParts(context: ServerContext, report: Report): Promise<StoredPart[]> {
  const parts = [...REPORT_COLLECTIONS, "attachments" as const].flatMap((name) =>
    report[name].map((document) => ({
      document,
      reference: getTypedCollection<ReportDocument | Attachment>(context, name).doc(document.id),
    })),
  );
  const snapshots = await getSnapshots(
    context,
    parts.map((part) => part.reference),
  );
  return parts.map((part, index) => ({ ...part, storedDocument: snapshots[index]?.data() }));
}

/** False when the id of the part is taken by a document of another report. */
export function isOwnPart({ document, storedDocument = document }: StoredPart): boolean {
  return (["report_id", "user_id", "transport_id"] as const).every(
    (field) => storedDocument[field] === document[field],
  );
}

/** Accepts a report on the server's authority and stores its documents. Returns the reason of a refusal. */
export async function storeReport(
  change: TransportChange,
  report: Report,
  authorName: string | null,
  isForced = false,
): Promise<FailureReason | null> {
  const parts = await readStoredParts(change.context, report);
  if (!parts.every(isOwnPart)) return "invalid_report";
  const failureReason = await acceptReport(change, report, { isForced });
  if (failureReason) return failureReason;

  for (const { document, reference, storedDocument } of parts) {
    const receipt =
      "received_at" in document
        ? { received_at: change.now, failure_reason: null, author_name: authorName }
        : null;
    if (!storedDocument) change.batch.create(reference, { ...document, ...receipt });
    else if (receipt) change.batch.update(reference, receipt);
  }
  for (const proof of report.proofs) {
    if (areProofFilesUploaded(proof, report.attachments))
      markProofUploaded(change, proof, report.attachments);
  }
  return null;
}

export function buildPrepareContext(
  change: TransportChange,
  author: ReportAuthor,
  options: SubmitOptions,
): PrepareContext {
  return {
    state: change.state,
    flags: change.principal.licence_flags,
    userId: author.id,
    channel: author.channel,
    now: change.now,
    occurredAt: options.occurredAt ?? change.now,
    fix: options.fix ?? null,
    clientSeq: change.state.transport.last_sequence_number,
    createId: change.context.createId,
    isOutOfOrderConfirmed: options.isOutOfOrderConfirmed,
  };
}

/** Builds, checks and stores a report that reaches the server directly: links, the gateway, callables and the API. */
export async function submitReport(
  change: TransportChange,
  input: ReportInput,
  author: ReportAuthor,
  options: SubmitOptions = {},
): Promise<PrepareResult> {
  const result = prepareReport(input, buildPrepareContext(change, author, options));
  if (!result.ok) return result;
  const reason = await storeReport(change, result.report, author.name);
  return reason ? { ok: false, reason } : { ok: true, report: result.report, state: change.state };
}
