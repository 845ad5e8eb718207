import type { FieldProps } from "./FieldFrame";

export type DateTimeFieldProps = FieldProps & {
  /** An ISO timestamp. In `date` mode `onChange` receives the start of the day in `timeZone`. */
  value: string | null;
  onChange: (value: string | null) => void;
  mode?: "datetime" | "date";
  /** IANA time zone in which the value is shown and entered; the device's by default. */
  timeZone?: string;
  isClearable?: boolean;
};
