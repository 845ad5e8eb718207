import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { BoundFieldProps } from "../../../components/form/boundFieldProps";
import FormTextField from "../../../components/form/FormTextField";
import type { TextFieldProps } from "../../../components/ui/TextField";

export default function EmailField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Omit<TextFieldProps, "label">, Values, Output>,
): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      label={t("fields.email")}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}
