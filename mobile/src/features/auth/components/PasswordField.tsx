import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { BoundFieldProps } from "../../../components/form/boundFieldProps";
import FormTextField from "../../../components/form/FormTextField";
import IconButton from "../../../components/ui/IconButton";
import type { TextFieldProps } from "../../../components/ui/TextField";
import { useTheme } from "../../../theme/useTheme";

export default function PasswordField<Values extends FieldValues, Output>(
  props: BoundFieldProps<Omit<TextFieldProps, "label">, Values, Output>,
): ReactElement {
  const { t } = useTranslation("auth");
  const { spacing } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={t("fields.password")}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      accessory={
        <View style={{ marginRight: -spacing.md }}>
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "fields.hidePassword" : "fields.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
      {...props}
    />
  );
}
