import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import TextField, { type TextFieldProps } from "../ui/TextField";
import type { BoundFieldProps } from "./boundFieldProps";

export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...fieldProps
}: BoundFieldProps<TextFieldProps, Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
