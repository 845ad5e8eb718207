import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import { TONE_ICONS, type IconName } from "../../theme/icons";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/useTheme";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import IconButton from "./IconButton";

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  actionLabel?: string;
  onAction?: () => unknown;
  onDismiss?: () => void;
};

export default function Notice({
  tone = "info",
  icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={20} color={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small" color={tone}>
          {message}
        </AppText>
        {actionLabel && onAction ? (
          <Button variant="secondary" label={actionLabel} onPress={onAction} style={styles.action} />
        ) : null}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label={t("actions.dismiss")} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: spacing.sm },
  dismiss: { margin: -spacing.md, marginLeft: 0 },
}));
