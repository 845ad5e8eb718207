import type { Control, FieldPath, FieldValues, UseControllerProps } from "react-hook-form";

/** The props of a field whose value and error come from react-hook-form. */
export type BoundFieldProps<Props, Values extends FieldValues, Output> = Omit<
  Props,
  "value" | "onChange" | "error"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  rules?: UseControllerProps<Values>["rules"];
};
