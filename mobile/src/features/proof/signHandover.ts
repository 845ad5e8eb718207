import { buildProofSummary } from "@tallyway/domain/proof/buildProofSummary";
import { previewHandover, type PreviewContext } from "@tallyway/domain/proof/previewHandover";
import type { HandoverInput, ReportFile, SignatureInput } from "@tallyway/domain/reports/reportInput";
import pTimeout from "p-timeout";
import { storeLocalFile } from "../../services/media/storeLocalFile";
import { removeTemporaryFile } from "../photos/files/deviceFiles";
import type { ProofDraft } from "./proofDraft";
import { countSignaturePoints } from "./signature/signature";
import { printSummary } from "./summary/printSummary";
import { renderSummaryHtml, type SummaryLocale } from "./summary/renderSummaryHtml";

const SUMMARY_TIMEOUT_MS = 10_000;

async function createSummaryFile(
  input: HandoverInput,
  signatureDataUrl: string,
  context: PreviewContext,
  locale: SummaryLocale,
): Promise<ReportFile | null> {
  const preview = previewHandover(input, context);
  const proof = preview.ok && preview.report.proofs[0];
  if (!proof) return null;
  const html = renderSummaryHtml(buildProofSummary(preview.state, proof), signatureDataUrl, locale);
  const { uri, mime } = await printSummary(html);
  return storeLocalFile(uri, mime).finally(() => removeTemporaryFile(uri));
}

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
  const summary = await pTimeout(
    createSummaryFile({ ...handover, signature }, image_data_url, context, locale),
    {
      milliseconds: SUMMARY_TIMEOUT_MS,
    },
  ).catch(() => null);
  return { ...handover, signature: { ...signature, summary } };
}
