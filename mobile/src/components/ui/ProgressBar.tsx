import type { ReactElement } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/useTheme";

type Props = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
};

export default function ProgressBar({ progress, label, tone = "accent" }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, backgroundColor: tones[tone].fill }} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius }) => ({
  track: {
    height: spacing.sm,
    flexDirection: "row",
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    overflow: "hidden",
  },
}));
