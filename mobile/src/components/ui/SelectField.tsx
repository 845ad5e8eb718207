import { useState, type ReactElement } from "react";
import type { ChoiceGroupProps } from "./ChoiceGroup";
import ChoiceSheet from "./ChoiceSheet";
import PickerButton from "./PickerButton";

export type SelectFieldProps<Value extends string> = ChoiceGroupProps<Value> & { placeholder?: string };

export default function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...fieldProps}
        icon="chevron-down"
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet
        isVisible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
        {...{ options, value, onChange }}
      />
    </>
  );
}
