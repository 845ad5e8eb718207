import { signaturePointCountSchema, signerNameSchema, type SignerRole } from "@tallyway/domain/model/reports";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import type { QuantityEntries } from "../reports/quantityEntries";
import { countSignaturePoints, type Signature } from "./signature/signature";

export const PROOF_STEPS = ["quantities", "signature", "documents"] as const;
export type ProofStep = (typeof PROOF_STEPS)[number];

export interface ProofDraft {
  step: ProofStep;
  /** Only what the user typed. The carried shortage is derived, so that it follows later corrections. */
  quantity_entries: QuantityEntries;
  /** `getQuantityFingerprint` of the quantities that were confirmed in the first step. */
  confirmed_quantities: string | null;
  /** Set by a dispatcher who reports on a driver's behalf. */
  occurred_at: string | null;
  signer_name: string;
  signer_role: SignerRole;
  remarks: string;
  signature: Signature | null;
  documents: ReportFile[];
}

export const EMPTY_PROOF_DRAFT: ProofDraft = {
  step: "quantities",
  quantity_entries: {},
  confirmed_quantities: null,
  occurred_at: null,
  signer_name: "",
  signer_role: "site",
  remarks: "",
  signature: null,
  documents: [],
};

export function validateSigner(draft: ProofDraft): { isNameValid: boolean; isSignatureValid: boolean } {
  return {
    isNameValid: signerNameSchema.safeParse(draft.signer_name).success,
    isSignatureValid: signaturePointCountSchema.safeParse(countSignaturePoints(draft.signature)).success,
  };
}
