import { LIMITS } from "@tallyway/domain/limits";
import type { Transport } from "@tallyway/domain/model/transports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import TextField from "../../../components/ui/TextField";
import { useDraft } from "../../../hooks/useDraft";
import { useSaveReport } from "../hooks/useSaveReport";
import TextSuggestions from "./TextSuggestions";

const SUGGESTION_KEYS = ["noCapacity", "windowUnreachable", "wrongVehicle"] as const;

type Props = { transport: Transport; isVisible: boolean; onClose: () => void };

export default function RejectSheet({ transport, isVisible, onClose }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const { submitReport, isSaving, errorMessage } = useSaveReport(transport.id);
  const { value: reason, setValue: setReason, clearDraft } = useDraft(`reject:${transport.id}`, "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isReasonMissing = reason.trim() === "";

  async function rejectTransport(): Promise<void> {
    setIsSubmitted(true);
    if (isReasonMissing || !(await submitReport({ kind: "event", type: "rejected", note: reason }))) return;
    onClose();
    await clearDraft();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t("reject.title", { reference: transport.reference })}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t("reject.confirm")}
          isLoading={isSaving}
          onPress={() => void rejectTransport()}
        />
      }
    >
      <AppText color="secondaryText">{t("reject.message", { principal: transport.principal_name })}</AppText>
      <TextSuggestions
        suggestions={SUGGESTION_KEYS.map((key) => t(`suggestions.${key}`))}
        text={reason}
        onChange={setReason}
      >
        <TextField
          label={t("fields.reason")}
          value={reason}
          onChangeText={setReason}
          maxLength={LIMITS.maxNoteLength}
          error={isSubmitted && isReasonMissing ? t("reject.reasonRequired") : undefined}
        />
      </TextSuggestions>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </Sheet>
  );
}
