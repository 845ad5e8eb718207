import type { Proof } from "@tallyway/domain/model/reports";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import AppText from "../../../components/ui/AppText";
import Card from "../../../components/ui/Card";
import LoadingState from "../../../components/ui/LoadingState";
import { useDraft } from "../../../hooks/useDraft";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import AttachmentGallery from "../../photos/components/AttachmentGallery";
import PhotoField from "../../photos/components/PhotoField";
import SaveFooter from "../../reports/components/SaveFooter";
import { useSaveReport } from "../../reports/hooks/useSaveReport";
import MissingSummaryNotice from "./MissingSummaryNotice";

const NO_DOCUMENTS: ReportFile[] = [];

interface Props {
  bundle: TransportBundle;
  proof: Proof;
}

export default function ProofDocumentsForm({ bundle, proof }: Props): ReactElement {
  const { t } = useTranslation(["proof", "common"]);
  const { goBack } = useAppNavigation();
  const draft = useDraft(`proof-documents:${proof.id}`, NO_DOCUMENTS);
  const { submitReport, isSaving, errorMessage } = useSaveReport(proof.transport_id);
  const [isImporting, setIsImporting] = useState(false);
  const [wasSubmittedEmpty, setWasSubmittedEmpty] = useState(false);
  const isEmpty = draft.value.length === 0;

  async function saveDocuments(): Promise<void> {
    setWasSubmittedEmpty(isEmpty);
    if (
      isEmpty ||
      !(await submitReport({ kind: "proof_documents", proof_id: proof.id, documents: draft.value }))
    )
      return;
    goBack();
    await draft.clearDraft();
  }

  return (
    <Screen
      title={t("documents.title")}
      subtitle={bundle.transport.reference}
      footer={
        <SaveFooter
          label={t("common:actions.save")}
          isSaving={isSaving || isImporting}
          errorMessage={wasSubmittedEmpty && isEmpty ? t("errors.noDocuments") : errorMessage}
          onPress={() => void saveDocuments()}
        />
      }
    >
      <Card>
        <AppText variant="rowTitle">{t(`common:proofKind.${proof.kind}`)}</AppText>
        <AppText color="secondaryText">{t("documents.signedBy", { name: proof.signer_name })}</AppText>
        <AttachmentGallery
          attachments={bundle.attachments.filter((attachment) => attachment.owner_id === proof.id)}
        />
        <MissingSummaryNotice bundle={bundle} proof={proof} />
      </Card>
      {draft.isLoaded ? (
        <PhotoField
          label={t("documents.label")}
          hint={t("documents.hint")}
          allowsPdf
          value={draft.value}
          onChange={draft.setValue}
          onProcessingChange={setIsImporting}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
