import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import ChoiceGroup, { type ChoiceGroupProps } from "../ui/ChoiceGroup";
import type { BoundFieldProps } from "./boundFieldProps";

export default function FormChoiceGroup<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...fieldProps
}: BoundFieldProps<ChoiceGroupProps<string>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <ChoiceGroup
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
