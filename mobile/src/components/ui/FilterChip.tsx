import type { ReactElement } from "react";
import { Platform } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

type Props = { label: string; isSelected: boolean; onPress: () => unknown; icon?: IconName; count?: number };

export default function FilterChip({ label, isSelected, onPress, icon, count }: Props): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "onAccent" : "text";
  // ARIA allows only aria-pressed on a button; React Native supports only aria-selected.
  const stateProps = Platform.OS === "web" ? { "aria-pressed": isSelected } : { "aria-selected": isSelected };
  return (
    <Touchable {...stateProps} onPress={() => onPress()} style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="smallStrong" color={color} style={styles.label}>
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="small" color={color}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  chip: {
    minHeight: sizes.target,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
