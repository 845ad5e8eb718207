import type { ReactElement, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/useTheme";
import Touchable from "./Touchable";

type Props = {
  children: ReactNode;
  /** Draws the status edge on the left. */
  edgeTone?: Tone;
  onPress?: () => unknown;
  accessibilityLabel?: string;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Card({
  children,
  edgeTone,
  onPress,
  accessibilityLabel,
  isSelected,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones, spacing } = useTheme();
  const cardStyle = [
    styles.card,
    isSelected && styles.selected,
    edgeTone && { borderLeftWidth: spacing.xs, borderLeftColor: tones[edgeTone].fill },
    style,
  ];
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View role={accessibilityLabel ? "group" : undefined} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
