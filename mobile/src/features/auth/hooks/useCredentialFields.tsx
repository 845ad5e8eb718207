import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "../../../components/ui/IconButton";
import type { TextFieldProps } from "../../../components/ui/TextField";
import { useTheme } from "../../../theme/useTheme";

/** Returns the props of the e-mail and password fields, for a TextField or a FormTextField. */
export function useCredentialFields(): { emailField: TextFieldProps; passwordField: TextFieldProps } {
  const { t } = useTranslation("auth");
  const { spacing } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const verbatimInput = { autoCapitalize: "none", autoCorrect: false } as const;
  return {
    emailField: {
      ...verbatimInput,
      label: t("fields.email"),
      icon: "mail-outline",
      inputMode: "email",
      autoComplete: "email",
    },
    passwordField: {
      ...verbatimInput,
      label: t("fields.password"),
      icon: "lock-closed-outline",
      secureTextEntry: !isRevealed,
      autoComplete: "current-password",
      accessory: (
        <View style={{ marginRight: -spacing.md }}>
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "fields.hidePassword" : "fields.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      ),
    },
  };
}
