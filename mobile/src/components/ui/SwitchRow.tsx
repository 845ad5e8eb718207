import type { ReactElement } from "react";
import { Pressable, StyleSheet, Switch, View } from "react-native";
import type { IconName } from "../../theme/icons";
import { BRAND_COLORS } from "../../theme/theme";
import { useIsCompactLayout } from "../../theme/useIsCompactLayout";
import { useTheme } from "../../theme/useTheme";
import IconTile from "./IconTile";
import RowText from "./RowText";
import { useRowStyles } from "./useRowStyles";

type Props = {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
};

// react-native-web reads activeThumbColor, which React Native's types lack.
const THUMB_COLORS = { thumbColor: BRAND_COLORS.white, activeThumbColor: BRAND_COLORS.white };

export default function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: Props): ReactElement {
  const styles = useRowStyles();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const toggleValue = (): void => {
    onChange(!value);
  };
  return (
    <View style={[styles.row, isCompact && styles.wrappingRow]}>
      {icon && <IconTile icon={icon} />}
      <RowText label={label} description={description} />
      {/* Extends the touch target to the whole row; assistive technology uses the switch itself. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={toggleValue}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        {...THUMB_COLORS}
        aria-label={label}
        value={value}
        disabled={isDisabled}
        onValueChange={toggleValue}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
      />
    </View>
  );
}
