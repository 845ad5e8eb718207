import type { EventType, IncidentType, MediaType, QuantityChange, SignerRole } from "../model/reports";
import type { StopFailureReason } from "../model/stops";

/** A file of a report: in the phone's media directory, or already uploaded when the server builds the report. */
export interface ReportFile {
  local_uri: string;
  mime: MediaType;
  size_bytes: number;
  remote_key?: string;
}

export interface EventInput {
  kind: "event";
  type: Exclude<EventType, "deviation">;
  stop_id?: string | null;
  note?: string | null;
  photos?: ReportFile[];
  is_detected?: boolean;
}

export interface DeviationInput {
  kind: "deviation";
  stop_id: string;
  qty_changes: QuantityChange[];
  note?: string | null;
  photos?: ReportFile[];
}

export interface IncidentInput {
  kind: "incident";
  type: IncidentType;
  description: string;
  stop_id?: string | null;
  line_ids?: string[];
  new_eta?: string | null;
  stop_failure_reason?: StopFailureReason | null;
  photos?: ReportFile[];
}

export interface SignatureInput {
  signer_name: string;
  signer_role: SignerRole;
  remarks?: string | null;
  file: ReportFile;
  point_count: number;
  /** Photos or PDFs of the signed paper. */
  documents?: ReportFile[];
  summary?: ReportFile | null;
}

/** Finishes a stop: last corrections, the pickup or delivery event unless already reported, and the proof. */
export interface HandoverInput {
  kind: "handover";
  stop_id: string;
  qty_changes?: QuantityChange[];
  /** Null only while the `proof` flag is off. */
  signature: SignatureInput | null;
  note?: string | null;
  photos?: ReportFile[];
}

export interface ProofDocumentsInput {
  kind: "proof_documents";
  proof_id: string;
  documents: ReportFile[];
  summary?: ReportFile | null;
}

export interface ScanPagesInput {
  kind: "scan_pages";
  pages: ReportFile[];
}

/** What a user reports, independent of the channel. */
export type ReportInput =
  EventInput | DeviationInput | IncidentInput | HandoverInput | ProofDocumentsInput | ScanPagesInput;
