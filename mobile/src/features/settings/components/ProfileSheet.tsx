import { userProfileSchema } from "@tallyway/domain/model/users";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { confirmDiscard } from "../../../components/feedback/confirmDiscard";
import { showToast } from "../../../components/feedback/toast";
import FormTextField from "../../../components/form/FormTextField";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import { updateOwnProfile } from "../../../services/auth/updateOwnProfile";
import { useProfile } from "../../../store/sessionStore";

const profileFormSchema = userProfileSchema.pick({ display_name: true, phone: true });

export default function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["settings", "auth", "common"]);
  const profile = useProfile();
  const { control, handleSubmit, setError, formState } = useSchemaForm(profileFormSchema, {
    defaultValues: { display_name: profile.display_name, phone: profile.phone ?? "" },
  });
  const { isDirty, isSubmitting, errors } = formState;

  const submitForm = handleSubmit(async ({ display_name, phone }) => {
    try {
      await updateOwnProfile({ display_name, phone: phone?.trim() || null });
    } catch {
      return setError("root", { message: t("common:errors.saveFailed") });
    }
    onClose();
    showToast({ message: t("profile.saved") });
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={t("profile.title")}
      onClose={requestClose}
      footer={<Button label={t("common:actions.save")} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="display_name"
        label={t("auth:fields.name")}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("profile.phone")}
        hint={profile.carrier_id ? t("profile.phoneHint") : undefined}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={() => submitForm()}
      />
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
    </Sheet>
  );
}
