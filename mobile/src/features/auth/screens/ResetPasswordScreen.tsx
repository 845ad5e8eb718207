import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormTextField from "../../../components/form/FormTextField";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { sendPasswordReset } from "../../../services/auth/authActions";
import { getErrorCode } from "../../../services/firebase/serverError";
import AuthLayout from "../components/AuthLayout";
import { describeAuthError } from "../describeAuthError";
import { useCredentialFields } from "../hooks/useCredentialFields";

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { popTo } = useAppNavigation();
  const { emailField } = useCredentialFields();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { email: "" } });

  const submitForm = handleSubmit(async (values) => {
    const email = values.email.trim();
    setSubmittedEmail(null);
    try {
      await sendPasswordReset(email);
    } catch (error) {
      // An unknown address gets the same answer, so that the form does not reveal who has an account.
      if (getErrorCode(error) !== "auth/user-not-found")
        return setError("email", { message: describeAuthError(error) });
    }
    setSubmittedEmail(email);
  });

  return (
    <AuthLayout title={t("reset.title")}>
      <AppText color="secondaryText">{t("reset.introduction")}</AppText>
      <FormTextField
        {...emailField}
        control={control}
        name="email"
        rules={{ required: t("common:validation.required") }}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      {submittedEmail !== null && (
        <Notice tone="success" message={t("reset.sent", { email: submittedEmail })} />
      )}
      <Button
        variant="main"
        icon="paper-plane-outline"
        label={t("reset.submit")}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button variant="text" label={t("backToSignIn")} onPress={() => popTo("SignIn")} />
    </AuthLayout>
  );
}
