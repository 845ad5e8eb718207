import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import { getDependencies } from "../../../dependencies";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { signIn } from "../../../services/auth/authActions";
import { useSessionStore } from "../../../store/sessionStore";
import AuthLayout from "../components/AuthLayout";
import EmailField from "../components/EmailField";
import PasswordField from "../components/PasswordField";
import { describeAuthError } from "../describeAuthError";
import { useSessionEndStore } from "../sessionEnd";

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { navigate } = useAppNavigation();
  const { SignInAccessory } = getDependencies();
  const expiredEmail = useSessionEndStore((state) => state.expiredEmail);
  const isLoadingProfile = useSessionStore((state) => state.status === "loading");
  const { control, handleSubmit, setError, setFocus, reset, formState } = useForm({
    defaultValues: { email: expiredEmail ?? "", password: "" },
  });
  const rules = { required: t("common:validation.required") };
  const errorMessage = formState.errors.root?.message;

  const submitForm = handleSubmit(({ email, password }) =>
    signIn(email, password).catch((error) => setError("root", { message: describeAuthError(error) })),
  );

  return (
    <AuthLayout title={t("signIn.title")}>
      {expiredEmail !== null && <Notice message={t("signIn.sessionExpired")} />}
      <EmailField
        control={control}
        name="email"
        rules={rules}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        rules={rules}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        variant="main"
        icon="log-in-outline"
        label={t("signIn.submit")}
        isLoading={formState.isSubmitting || isLoadingProfile}
        onPress={submitForm}
      />
      <Button variant="secondary" label={t("signIn.register")} onPress={() => navigate("Register")} />
      <Button variant="text" label={t("signIn.forgotPassword")} onPress={() => navigate("ResetPassword")} />
      {SignInAccessory && (
        <SignInAccessory
          submitCredentials={(credentials) => {
            reset(credentials);
            void submitForm();
          }}
        />
      )}
    </AuthLayout>
  );
}
