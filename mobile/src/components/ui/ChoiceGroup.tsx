import type { ReactElement } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import ChoiceOption, { type Option } from "./ChoiceOption";
import FieldFrame, { type FieldProps } from "./FieldFrame";

export type ChoiceGroupProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Radio buttons that wrap in rows, or stack when an option has a description. */
export default function ChoiceGroup<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const hasDescriptions = options.some((option) => option.description);
  return (
    <FieldFrame {...fieldProps}>
      <View
        role="radiogroup"
        aria-label={fieldProps.label}
        style={[styles.options, !hasDescriptions && styles.wrapped]}
      >
        {options.map((option) => (
          <ChoiceOption
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  options: { gap: spacing.sm },
  wrapped: { flexDirection: "row", flexWrap: "wrap" },
}));
