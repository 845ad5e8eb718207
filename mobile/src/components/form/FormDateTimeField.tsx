import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import DateTimeField from "../ui/DateTimeField";
import type { DateTimeFieldProps } from "../ui/dateTimeFieldProps";
import type { BoundFieldProps } from "./boundFieldProps";

export default function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...fieldProps
}: BoundFieldProps<DateTimeFieldProps, Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
