import type { ReactElement } from "react";
import { View } from "react-native";
import { useTheme } from "../../theme/useTheme";
import type { ChoiceGroupProps } from "./ChoiceGroup";
import ChoiceOption from "./ChoiceOption";
import Sheet from "./Sheet";

type Props<Value extends string> = Pick<ChoiceGroupProps<Value>, "options" | "value" | "onChange"> & {
  isVisible: boolean;
  title: string;
  onClose: () => void;
};

/** A sheet of radio buttons that closes on selection. */
export default function ChoiceSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: Props<Value>): ReactElement {
  const { spacing } = useTheme();
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} style={{ gap: spacing.sm }}>
        {options.map((option) => (
          <ChoiceOption
            key={option.value}
            option={option}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
