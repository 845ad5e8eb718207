import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import FormTextField from "../../../components/form/FormTextField";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import { useQueueSummary } from "../../../hooks/useQueueSummary";
import { useSessionStore } from "../../../store/sessionStore";
import { describeAuthError } from "../../auth/describeAuthError";
import { useCredentialFields } from "../../auth/hooks/useCredentialFields";
import { isRefusedWith } from "../../auth/isRefusedWith";
import { deleteOwnAccount } from "../api";

export default function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { queuedCount, failedCount } = useQueueSummary();
  const { passwordField } = useCredentialFields();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { password: "" } });
  const unsentCount = queuedCount + failedCount;
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ password }) => {
    const initialStatus = useSessionStore.getState().status;
    try {
      await deleteOwnAccount(password);
      showToast({ message: t("deletion.done") });
    } catch (error) {
      setError("root", {
        message: isRefusedWith(error, "last_dispatcher")
          ? t("deletion.lastDispatcher")
          : describeAuthError(error),
      });
      // The server blocks the profile first, which unmounts this sheet.
      if (useSessionStore.getState().status !== initialStatus)
        showToast({ tone: "danger", message: t("deletion.interrupted") });
    }
  });

  return (
    <Sheet
      isVisible
      title={t("deletion.title")}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          icon="trash-outline"
          label={t("deletion.confirm")}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <AppText>{t("deletion.removed")}</AppText>
      <AppText color="secondaryText">{t("deletion.kept")}</AppText>
      {unsentCount > 0 && <Notice tone="warning" message={t("deletion.unsent", { count: unsentCount })} />}
      <FormTextField
        {...passwordField}
        control={control}
        name="password"
        rules={{ required: t("common:validation.required") }}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
    </Sheet>
  );
}
