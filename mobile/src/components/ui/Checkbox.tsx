import type { ReactElement } from "react";
import { createStyleHook } from "../../theme/createStyleHook";
import Icon from "./Icon";
import RowText from "./RowText";
import Touchable from "./Touchable";

type Props = {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isLabelHidden?: boolean;
  isDisabled?: boolean;
};

export default function Checkbox({
  label,
  description,
  value,
  onChange,
  isLabelHidden,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isLabelHidden && styles.centered]}
    >
      <Icon
        name={value ? "checkbox" : "square-outline"}
        size={26}
        color={value ? "accent" : "controlBorder"}
      />
      {!isLabelHidden && <RowText label={label} description={description} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  centered: { justifyContent: "center" },
}));
