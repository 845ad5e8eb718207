import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import type { ColorName } from "../../theme/theme";
import { useIsCompactLayout } from "../../theme/useIsCompactLayout";
import { useTheme } from "../../theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

type Variant = "main" | "primary" | "secondary" | "text" | "danger" | "dangerText";

type Props = {
  label: string;
  onPress: () => unknown;
  /** `main` is the one main action of a screen. */
  variant?: Variant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<Variant, ColorName> = {
  main: "onAccent",
  primary: "onAccent",
  secondary: "accent",
  text: "accent",
  danger: "danger",
  dangerText: "danger",
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, accentGradient } = useTheme();
  const isCompact = useIsCompactLayout();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {variant === "main" && (
        <LinearGradient colors={accentGradient} start={[0, 0]} end={[1, 1]} style={StyleSheet.absoluteFill} />
      )}
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && !isCompact && <Icon name={icon} size={20} color={color} />
      )}
      <AppText
        variant="bodyStrong"
        color={color}
        style={[styles.label, variant === "main" && styles.mainLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  button: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  main: {
    minHeight: sizes.mainAction,
    borderRadius: radius.action,
    backgroundColor: colors.accent,
    overflow: "hidden",
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.controlBorder, backgroundColor: colors.card },
  text: { paddingHorizontal: spacing.sm },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerTint },
  dangerText: { paddingHorizontal: spacing.sm },
  compact: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  label: { flexShrink: 1, textAlign: "center" },
  mainLabel: { fontWeight: "800" },
}));
