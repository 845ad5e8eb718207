import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import AppText from "../../../components/ui/AppText";
import Touchable from "../../../components/ui/Touchable";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";
import { useTheme } from "../../../theme/useTheme";

interface Props {
  label: string;
  /** Shown in place of the label, which remains the accessible name. */
  icon?: IconName;
  isHighlighted?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button on the dark bars of the camera and the viewer. */
export default function OverlayButton({
  label,
  icon,
  isHighlighted,
  isDisabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { sizes } = useTheme();
  const color = isHighlighted ? CAPTURE_COLORS.onHighlight : CAPTURE_COLORS.foreground;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isHighlighted && styles.highlighted]}
    >
      {icon ? (
        <Ionicons name={icon} size={sizes.icon} color={color} aria-hidden />
      ) : (
        <AppText variant="bodyStrong" style={[styles.label, { color }]}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing, radius, sizes }) => ({
  button: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: CAPTURE_COLORS.control,
  },
  highlighted: { backgroundColor: CAPTURE_COLORS.highlight },
  label: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, textAlign: "center" },
}));
