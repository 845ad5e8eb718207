import type { Attachment, Proof } from "@tallyway/domain/model/reports";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import { useFormat } from "../../../i18n/useFormat";
import { readMediaDataUrl } from "../../../services/media/mediaAccess";
import { useSaveReport } from "../../reports/hooks/useSaveReport";
import { createSummaryFile } from "../summary/createSummaryFile";

type Props = { bundle: TransportBundle; proof: Proof };

/** Offers to create the summary that `proof` lacks, unless its stop was reopened and may hold other quantities. */
export default function MissingSummaryNotice({ bundle, proof }: Props): ReactElement | null {
  const { t } = useTranslation(["proof", "common"]);
  const format = useFormat();
  const { submitReport, errorMessage } = useSaveReport(proof.transport_id);
  const [status, setStatus] = useState<"idle" | "creating" | "failed">("idle");
  const files = bundle.attachments.filter((file) => file.owner_id === proof.id);
  const signatureFile = files.find((file) => file.id === proof.signature_file_id);
  const isCurrentProof = bundle.stops.some((stop) => stop.proof_id === proof.id);
  if (!signatureFile || !isCurrentProof || files.some((file) => file.is_summary)) return null;

  async function attachSummary(signature: Attachment): Promise<void> {
    setStatus("creating");
    try {
      const summary = await createSummaryFile(bundle, proof, await readMediaDataUrl(signature), {
        t,
        format,
      });
      await submitReport({ kind: "proof_documents", proof_id: proof.id, documents: [], summary });
      setStatus("idle");
    } catch {
      setStatus("failed");
    }
  }

  const failureMessage = status === "failed" ? t("missingSummary.failed") : errorMessage;
  return (
    <>
      <Notice
        tone={failureMessage ? "danger" : "warning"}
        message={failureMessage ?? t("missingSummary.message")}
      />
      <Button
        variant="secondary"
        icon="document-text-outline"
        label={t("missingSummary.create")}
        isLoading={status === "creating"}
        onPress={() => attachSummary(signatureFile)}
      />
    </>
  );
}
