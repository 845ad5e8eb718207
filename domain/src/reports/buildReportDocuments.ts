import { removeUnlicensedParts } from "../access/licence";
import type { LicenceFlags } from "../model/companies";
import type { PositionFix } from "../model/positions";
import { replaceLoneSurrogates } from "../model/replaceLoneSurrogates";
import type {
  Attachment,
  Channel,
  EventType,
  Report,
  ReportDocument,
  TransportEvent,
} from "../model/reports";
import type { Stop } from "../model/stops";
import type { TransportState } from "../model/transports";
import { findSkippedStop } from "../transports/stopProgress";
import { selectPositionStamp } from "./positionStamp";
import type {
  HandoverInput,
  IncidentInput,
  ProofDocumentsInput,
  ReportFile,
  ReportInput,
  SignatureInput,
} from "./reportInput";

export interface BuildContext {
  state: TransportState;
  flags: LicenceFlags;
  userId: string;
  channel: Channel;
  occurredAt: string;
  /** The newest fix; it is stamped only if it passes the accuracy and age rule. */
  fix: PositionFix | null;
  clientSeq: number;
  createId: () => string;
}

type AttachmentOwner = Pick<Attachment, "owner_type" | "owner_id">;

/** Returns the stop that `input` would skip. An incident is work at its stop only when it fails the stop. */
export function findStopSkippedByInput(stops: readonly Stop[], input: ReportInput): Stop | null {
  if (!("stop_id" in input) || !input.stop_id) return null;
  return input.kind === "incident" && !input.stop_failure_reason
    ? null
    : findSkippedStop(stops, input.stop_id);
}

function normalizeText(text: string | null | undefined): string {
  return replaceLoneSurrogates(text?.trim() ?? "");
}

class ReportBuilder {
  readonly report: Report;
  private readonly stopId: string | null;
  private readonly stop: Stop | undefined;
  private readonly outOfOrderNote: string | null;

  constructor(
    input: ReportInput,
    private readonly context: BuildContext,
  ) {
    const { transport, stops } = context.state;
    const identity = { id: context.createId(), transport_id: transport.id, user_id: context.userId };
    this.report = { ...identity, events: [], incidents: [], proofs: [], attachments: [] };
    this.stopId = "stop_id" in input ? (input.stop_id ?? null) : null;
    this.stop = stops.find((stop) => stop.id === this.stopId);
    const skippedStop = findStopSkippedByInput(stops, input);
    this.outOfOrderNote =
      skippedStop && `Out of order: stop ${this.stop?.seq} before stop ${skippedStop.seq}.`;
  }

  private createIdentity(): Pick<
    ReportDocument,
    "id" | "client_id" | "report_id" | "transport_id" | "user_id"
  > {
    const id = this.context.createId();
    const { id: report_id, transport_id, user_id } = this.report;
    return { id, client_id: id, report_id, transport_id, user_id };
  }

  private createDocument(): ReportDocument {
    const { fix, occurredAt, clientSeq, channel } = this.context;
    // A dispatcher's own position says nothing about the truck.
    const stamp = channel === "dispatcher" ? null : selectPositionStamp(fix, occurredAt);
    return {
      ...this.createIdentity(),
      client_seq: clientSeq,
      stop_id: this.stopId,
      channel,
      lat: stamp?.lat ?? null,
      lng: stamp?.lng ?? null,
      accuracy_m: stamp?.accuracy_m ?? null,
      occurred_at: occurredAt,
      received_at: null,
      failure_reason: null,
      author_name: null,
    };
  }

  addFiles(
    owner: AttachmentOwner,
    kind: Attachment["kind"],
    files: ReportFile[] = [],
    isSummary = false,
  ): void {
    for (const { local_uri, mime, size_bytes, remote_key } of files) {
      this.report.attachments.push({
        ...this.createIdentity(),
        ...owner,
        kind,
        is_summary: isSummary,
        seq: this.report.attachments.length,
        local_uri,
        mime,
        size_bytes,
        remote_key: remote_key ?? null,
        upload_state: remote_key ? "uploaded" : "pending",
        created_at: this.context.occurredAt,
      });
    }
  }

  addEvent(
    type: EventType,
    fields: Partial<Pick<TransportEvent, "note" | "qty_changes" | "is_detected">>,
  ): AttachmentOwner {
    const event: TransportEvent = {
      ...this.createDocument(),
      type,
      note: [this.outOfOrderNote, normalizeText(fields.note)].filter(Boolean).join(" ") || null,
      qty_changes: fields.qty_changes ?? [],
      is_out_of_order: this.outOfOrderNote !== null,
      is_detected: fields.is_detected ?? false,
      sync_state: "sent",
    };
    this.report.events.push(event);
    return { owner_type: "event", owner_id: event.id };
  }

  addIncident(input: IncidentInput): AttachmentOwner {
    const document = this.createDocument();
    this.report.incidents.push({
      ...document,
      type: input.type,
      description: normalizeText(input.description),
      line_ids: input.line_ids ?? [],
      new_eta: input.type === "delay" ? (input.new_eta ?? null) : null,
      stop_failure_reason: input.stop_failure_reason ?? null,
    });
    return { owner_type: "incident", owner_id: document.id };
  }

  addProofDocuments(
    proofId: string,
    files: Partial<Pick<ProofDocumentsInput, "documents" | "summary">>,
  ): void {
    const owner: AttachmentOwner = { owner_type: "proof", owner_id: proofId };
    this.addFiles(owner, "document", files.documents);
    if (files.summary) this.addFiles(owner, "document", [files.summary], true);
  }

  private addProof(stopId: string, signature: SignatureInput): AttachmentOwner {
    const document = this.createDocument();
    const owner: AttachmentOwner = { owner_type: "proof", owner_id: document.id };
    this.addFiles(owner, "signature", [signature.file]);
    this.report.proofs.push({
      ...document,
      stop_id: stopId,
      kind: this.stop?.kind === "pickup" ? "pop" : "pod",
      signer_name: normalizeText(signature.signer_name),
      signer_role: signature.signer_role,
      remarks: normalizeText(signature.remarks) || null,
      signature_file_id: this.report.attachments.at(-1)?.id ?? "",
      signature_point_count: signature.point_count,
      signed_at: document.occurred_at,
      status: "signed",
    });
    this.addProofDocuments(document.id, signature);
    return owner;
  }

  addHandover({ stop_id, qty_changes = [], note, signature }: HandoverInput): AttachmentOwner {
    const eventType = this.stop?.kind ?? "delivery";
    if (qty_changes.length > 0) this.addEvent("deviation", { qty_changes });
    if (signature === null) return this.addEvent(eventType, { note });
    if (this.context.flags.events && !this.stop?.handover_at) this.addEvent(eventType, { note });
    return this.addProof(stop_id, signature);
  }
}

/** Builds the documents of one user action. It does not validate them: see `prepareReport`. */
export function buildReportDocuments(input: ReportInput, context: BuildContext): Report {
  const builder = new ReportBuilder(input, context);
  switch (input.kind) {
    case "event":
      builder.addFiles(builder.addEvent(input.type, input), "photo", input.photos);
      break;
    case "deviation":
      builder.addFiles(builder.addEvent("deviation", input), "photo", input.photos);
      break;
    case "incident":
      builder.addFiles(builder.addIncident(input), "photo", input.photos);
      break;
    case "handover":
      builder.addFiles(builder.addHandover(input), "photo", input.photos);
      break;
    case "proof_documents":
      builder.addProofDocuments(input.proof_id, input);
      break;
    case "scan_pages":
      builder.addFiles(
        { owner_type: "transport", owner_id: context.state.transport.id },
        "scan",
        input.pages,
      );
      break;
  }
  return removeUnlicensedParts(builder.report, context.flags);
}
