import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import FlashMessage, { hideMessage, type MessageOptions } from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStyleHook } from "../theme/createStyleHook";
import { TONE_ICONS } from "../theme/icons";
import AppText from "./ui/AppText";
import Button from "./ui/Button";
import FixedBar from "./ui/FixedBar";
import Icon from "./ui/Icon";

const TOAST_TONES = ["success", "warning", "danger"] as const;

function Toast({ message }: { message: MessageOptions }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tone = TOAST_TONES.find((candidate) => candidate === message.type) ?? "info";
  return (
    <View style={[styles.frame, { marginTop: insets.top }, !message.onPress && styles.inert]}>
      <FixedBar role="status" style={styles.toast}>
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{message.message}</AppText>
          {message.description ? (
            <AppText variant="small" color="secondaryText" numberOfLines={3}>
              {message.description}
            </AppText>
          ) : null}
        </View>
        {message.onPress && (
          <Button
            variant="text"
            label={t("actions.open")}
            onPress={() => {
              hideMessage();
              message.onPress?.();
            }}
          />
        )}
      </FixedBar>
    </View>
  );
}

export default function ToastHost(): ReactElement {
  // The library's animation requires the native driver.
  return <FlashMessage position="top" animated={Platform.OS !== "web"} MessageComponent={Toast} />;
}

const useStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  frame: { alignItems: "center", padding: spacing.sm, pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
  toast: {
    width: "100%",
    maxWidth: sizes.dialog,
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px -8px ${colors.backdrop}`,
  },
  text: { flex: 1 },
}));
