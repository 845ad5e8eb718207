import type { Proof } from "@tallyway/domain/model/reports";
import type { TransportState } from "@tallyway/domain/model/transports";
import { buildProofSummary } from "@tallyway/domain/proof/buildProofSummary";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import pTimeout from "p-timeout";
import { storeLocalFile } from "../../../services/media/storeLocalFile";
import { removeTemporaryFile } from "../../photos/files/deviceFiles";
import { printSummary } from "./printSummary";
import { renderSummaryHtml, type SummaryLocale } from "./renderSummaryHtml";

const PRINT_TIMEOUT_MS = 10_000;

/** Renders the summary of `proof` into durable storage. `state` must include the report that holds `proof`. */
export async function createSummaryFile(
  state: TransportState,
  proof: Proof,
  signatureDataUrl: string,
  locale: SummaryLocale,
): Promise<ReportFile> {
  const html = renderSummaryHtml(buildProofSummary(state, proof), signatureDataUrl, locale);
  const { uri, mime } = await pTimeout(printSummary(html), { milliseconds: PRINT_TIMEOUT_MS });
  return storeLocalFile(uri, mime).finally(() => removeTemporaryFile(uri));
}
