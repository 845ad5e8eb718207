import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import TextField from "../../../components/ui/TextField";
import { getDependencies } from "../../../dependencies";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { signIn } from "../../../services/auth/authActions";
import { useSessionStore } from "../../../store/sessionStore";
import AuthLayout from "../components/AuthLayout";
import { describeAuthError } from "../describeAuthError";
import { useCredentialFields } from "../hooks/useCredentialFields";
import { useSessionEndStore } from "../sessionEnd";

/** Uses plain state, because react-hook-form would add 22 kB to the first download. */
export default function SignInScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { navigate } = useAppNavigation();
  const { SignInAccessory } = getDependencies();
  const { emailField, passwordField } = useCredentialFields();
  const expiredEmail = useSessionEndStore((state) => state.expiredEmail);
  const isLoadingProfile = useSessionStore((state) => state.status === "loading");
  const passwordInput = useRef<TextInput>(null);
  const [credentials, setCredentials] = useState({ email: expiredEmail ?? "", password: "" });
  const [attempt, setAttempt] = useState<{ isPending: boolean; errorMessage?: string } | null>(null);
  const getFieldError = (value: string): string | null =>
    attempt && !value ? t("common:validation.required") : null;

  async function submitCredentials({ email, password }: typeof credentials): Promise<void> {
    setCredentials({ email, password });
    if (!email || !password) return setAttempt({ isPending: false });
    setAttempt({ isPending: true });
    const errorMessage = await signIn(email, password).then(() => undefined, describeAuthError);
    setAttempt({ isPending: false, errorMessage });
  }

  return (
    <AuthLayout title={t("signIn.title")}>
      {expiredEmail !== null && <Notice message={t("signIn.sessionExpired")} />}
      <TextField
        {...emailField}
        value={credentials.email}
        error={getFieldError(credentials.email)}
        onChangeText={(email) => setCredentials((current) => ({ ...current, email }))}
        returnKeyType="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <TextField
        {...passwordField}
        ref={passwordInput}
        value={credentials.password}
        error={getFieldError(credentials.password)}
        onChangeText={(password) => setCredentials((current) => ({ ...current, password }))}
        returnKeyType="go"
        onSubmitEditing={() => submitCredentials(credentials)}
      />
      {attempt?.errorMessage ? <Notice tone="danger" message={attempt.errorMessage} /> : null}
      <Button
        variant="main"
        icon="log-in-outline"
        label={t("signIn.submit")}
        isLoading={attempt?.isPending || isLoadingProfile}
        onPress={() => submitCredentials(credentials)}
      />
      <Button variant="secondary" label={t("signIn.register")} onPress={() => navigate("Register")} />
      <Button variant="text" label={t("signIn.forgotPassword")} onPress={() => navigate("ResetPassword")} />
      {SignInAccessory && <SignInAccessory submitCredentials={submitCredentials} />}
    </AuthLayout>
  );
}
