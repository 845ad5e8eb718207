import { previewHandover, type PreviewContext } from "@tallyway/domain/proof/previewHandover";
import type { HandoverInput, SignatureInput } from "@tallyway/domain/reports/reportInput";
import { storeLocalFile } from "../../services/media/storeLocalFile";
import type { ProofDraft } from "./proofDraft";
import { countSignaturePoints } from "./signature/signature";
import { createSummaryFile } from "./summary/createSummaryFile";
import type { SummaryLocale } from "./summary/renderSummaryHtml";

/**
 * Stores the signature of `draft` and its summary document, and returns `handover` with both.
 * The summary is null when rendering fails or times out; only a failure to store the signature rejects.
 */
export async function signHandover(
  handover: HandoverInput,
  draft: ProofDraft,
  context: PreviewContext,
  locale: SummaryLocale,
): Promise<HandoverInput> {
  if (!draft.signature) throw new Error("signHandover requires draft.signature");
  const { image_data_url } = draft.signature;
  const signature: SignatureInput = {
    signer_name: draft.signer_name,
    signer_role: draft.signer_role,
    remarks: draft.remarks,
    documents: draft.documents,
    point_count: countSignaturePoints(draft.signature),
    file: await storeLocalFile(image_data_url, "image/png"),
  };
  const preview = previewHandover({ ...handover, signature }, context);
  const proof = preview.ok && preview.report.proofs[0];
  const summary = proof
    ? await createSummaryFile(preview.state, proof, image_data_url, locale).catch(() => null)
    : null;
  return { ...handover, signature: { ...signature, summary } };
}
