import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName, TextVariant } from "../../theme/theme";
import { useTheme } from "../../theme/useTheme";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export default function AppText({ variant = "body", color, style, ...textProps }: Props): ReactElement {
  const { colors, typography } = useTheme();
  const colorName = color ?? (variant === "label" ? "secondaryText" : "text");
  return <Text {...textProps} style={[typography[variant], { color: colors[colorName] }, style]} />;
}
