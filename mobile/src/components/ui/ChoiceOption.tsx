import type { ReactElement } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import { useControlStyles } from "./useControlStyles";

export type Option<Value extends string> = {
  value: Value;
  label: string;
  icon?: IconName;
  description?: string;
};

type Props = { option: Option<string>; isSelected: boolean; onPress: () => void };

export default function ChoiceOption({ option, isSelected, onPress }: Props): ReactElement {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[controlStyles.control, styles.option, isSelected && styles.selected]}
    >
      {isSelected ? (
        <Icon name="checkmark-circle" color="accent" />
      ) : (
        <Icon name={option.icon ?? "ellipse-outline"} />
      )}
      <View style={styles.text}>
        <AppText color={isSelected ? "accent" : "text"} style={styles.label}>
          {option.label}
        </AppText>
        {option.description ? (
          <AppText variant="small" color="secondaryText">
            {option.description}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  option: { flexGrow: 1, maxWidth: "100%", paddingVertical: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  text: { flexShrink: 1 },
  label: { fontWeight: "600" },
}));
