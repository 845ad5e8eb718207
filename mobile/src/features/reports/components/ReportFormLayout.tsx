import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Transport } from "@tallyway/domain/model/transports";
import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import Screen from "../../../components/Screen";
import Notice from "../../../components/ui/Notice";
import PhotoField from "../../photos/components/PhotoField";
import type { ReportFormActions } from "../hooks/useReportForm";
import type { ReportFormValues } from "../reportFormFields";
import ActualTimeField from "./ActualTimeField";
import SaveFooter from "./SaveFooter";

type Props = {
  title: string;
  transport: Transport;
  flags: LicenceFlags;
  actions: ReportFormActions;
  children: ReactNode;
};

/** The screen around a report's own fields. It must be inside the form's `FormProvider`. */
export default function ReportFormLayout({ title, transport, flags, actions, children }: Props): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { field: photos } = useController<ReportFormValues, "photos">({ name: "photos" });
  const { field: occurredAt } = useController<ReportFormValues, "occurredAt">({ name: "occurredAt" });
  const [isProcessingPhoto, setIsProcessingPhoto] = useState(false);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("draft.discardTitle"),
      message: t("draft.discardMessage"),
      confirmLabel: t("common:actions.discard"),
      isDestructive: true,
    });
    if (isConfirmed) actions.discardDraft();
  }

  return (
    <Screen
      title={title}
      subtitle={transport.reference}
      footer={
        <SaveFooter
          label={t("common:actions.save")}
          isSaving={actions.isSaving || isProcessingPhoto}
          errorMessage={actions.errorMessage}
          onPress={actions.submitForm}
        />
      }
    >
      {actions.isDraftRestored && (
        <Notice
          tone="info"
          icon="create-outline"
          message={t("draft.restored")}
          actionLabel={t("draft.discard")}
          onAction={() => void confirmDiscard()}
        />
      )}
      <ActualTimeField transport={transport} value={occurredAt.value} onChange={occurredAt.onChange} />
      {children}
      {flags.photos && (
        <PhotoField
          label={t("fields.photos")}
          value={photos.value}
          onChange={photos.onChange}
          onProcessingChange={setIsProcessingPhoto}
        />
      )}
    </Screen>
  );
}
