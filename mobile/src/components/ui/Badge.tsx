import type { ReactElement } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import type { Tone } from "../../theme/theme";
import { useTheme } from "../../theme/useTheme";
import AppText from "./AppText";
import Icon from "./Icon";

type Props = { label: string; tone?: Tone; icon?: IconName };

export default function Badge({ label, tone = "neutral", icon }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="caption" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  badge: {
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1, fontWeight: "800" },
}));
