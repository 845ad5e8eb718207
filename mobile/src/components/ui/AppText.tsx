import { useContext, type ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { MaxFontScaleContext } from "../../theme/maxFontScale";
import type { ColorName, TextVariant } from "../../theme/theme";
import { useTheme } from "../../theme/useTheme";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

/** `numberOfLines` grows with the font scale, so that large text is truncated no earlier than regular text. */
export default function AppText({ variant = "body", color, style, ...textProps }: Props): ReactElement {
  const { colors, typography, fontScale: systemFontScale } = useTheme();
  const inheritedMaxFontScale = useContext(MaxFontScaleContext);
  const { numberOfLines, allowFontScaling = true, maxFontSizeMultiplier = inheritedMaxFontScale } = textProps;
  const fontScale = allowFontScaling ? Math.min(systemFontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const colorName = color ?? (variant === "label" ? "secondaryText" : "text");
  return (
    <Text
      {...textProps}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={numberOfLines && Math.ceil(numberOfLines * fontScale)}
      style={[typography[variant], { color: colors[colorName] }, style]}
    />
  );
}
