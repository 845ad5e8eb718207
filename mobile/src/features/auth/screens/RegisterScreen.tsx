import { roleSchema, type Role } from "@tallyway/domain/model/users";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormChoiceGroup from "../../../components/form/FormChoiceGroup";
import FormTextField from "../../../components/form/FormTextField";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { useSessionStore } from "../../../store/sessionStore";
import AuthLayout from "../components/AuthLayout";
import { describeAuthError } from "../describeAuthError";
import { useCredentialFields } from "../hooks/useCredentialFields";
import { isRefusedWith } from "../isRefusedWith";
import {
  MIN_PASSWORD_LENGTH,
  registrationSchema,
  resumedRegistrationSchema,
  submitRegistration,
} from "../registration";
import { endSession } from "../sessionEnd";

export default function RegisterScreen(): ReactElement {
  const { t } = useTranslation(["auth", "common"]);
  const { popTo } = useAppNavigation();
  const { emailField, passwordField } = useCredentialFields();
  const code = useRouteParams("Register")?.code ?? "";
  const account = useSessionStore((state) => state.account);
  const { control, handleSubmit, setError, formState } = useSchemaForm(
    account ? resumedRegistrationSchema : registrationSchema,
    {
      defaultValues: { display_name: "", role: "driver", code, email: "", password: "" },
    },
  );
  const role: Role = useWatch({ control, name: "role" });
  const codeKind = role === "stakeholder" ? "accessCode" : "inviteCode";
  const errorMessage = formState.errors.root?.message;
  // After a successful submission the screen stays until the profile listener reports the new profile.
  const isBusy = formState.isSubmitting || formState.isSubmitSuccessful;

  const submitForm = handleSubmit((values) =>
    submitRegistration(values, account !== null).catch((error) =>
      isRefusedWith(error, "invalid_code")
        ? setError("code", { message: t(`register.${codeKind}.invalid`) }, { shouldFocus: true })
        : setError("root", { message: describeAuthError(error) }),
    ),
  );

  return (
    <AuthLayout title={t("register.title")}>
      <FormTextField
        control={control}
        name="display_name"
        label={t("fields.name")}
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormChoiceGroup
        control={control}
        name="role"
        label={t("fields.role")}
        hint={t(`register.roleHints.${role}`)}
        options={roleSchema.options.map((value) => ({ value, label: t(`common:role.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="code"
        label={t(`register.${codeKind}.label`)}
        hint={t(`register.${codeKind}.hint`)}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {account ? (
        <Notice message={t("register.resume", { email: account.email })} />
      ) : (
        <>
          <FormTextField {...emailField} control={control} name="email" />
          <FormTextField
            {...passwordField}
            control={control}
            name="password"
            hint={t("common:validation.minLength", { count: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
          />
        </>
      )}
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        variant="main"
        icon="person-add-outline"
        label={t("register.submit")}
        isLoading={isBusy}
        onPress={submitForm}
      />
      {account ? (
        <Button variant="text" label={t("signOut")} onPress={endSession} />
      ) : (
        <Button variant="text" label={t("backToSignIn")} onPress={() => popTo("SignIn")} />
      )}
    </AuthLayout>
  );
}
