import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useTheme } from "../../theme/useTheme";
import AppText from "./AppText";
import { useStateStyles } from "./useStateStyles";

export default function LoadingState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStateStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={message ?? t("loading")} />
      {message ? (
        <AppText color="secondaryText" style={styles.text}>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}
