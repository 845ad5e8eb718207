import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import SelectField, { type SelectFieldProps } from "../ui/SelectField";
import type { BoundFieldProps } from "./boundFieldProps";

export default function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...fieldProps
}: BoundFieldProps<SelectFieldProps<string>, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <SelectField
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
