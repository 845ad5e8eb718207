import type { ReactElement } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import { MAX_BAR_FONT_SCALE } from "../../theme/maxFontScale";
import AppText from "./AppText";

const MAX_DISPLAYED_COUNT = 99;

type Props = { count: number; style?: StyleProp<ViewStyle> };

export default function CountBadge({ count, style }: Props): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText
        variant="caption"
        color="onAccent"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.count}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  count: { fontWeight: "800" },
}));
