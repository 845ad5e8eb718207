import { tz } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { useTheme } from "../../theme/useTheme";
import type { DateTimeFieldProps } from "./dateTimeFieldProps";
import FieldFrame from "./FieldFrame";

const INPUT_FORMATS = {
  date: { type: "date", pattern: "yyyy-MM-dd", max: "9999-12-31" },
  datetime: { type: "datetime-local", pattern: "yyyy-MM-dd'T'HH:mm", max: "9999-12-31T00:00" },
};

export default function DateTimeField({
  value,
  onChange,
  mode = "datetime",
  timeZone,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { colors, spacing, radius, sizes, typography, isDark } = useTheme();
  const { type, pattern, max } = INPUT_FORMATS[mode];
  const toZonedDate = tz(timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone);

  function handleChange(text: string): void {
    const epochMs = parseISO(text, { in: toZonedDate }).getTime();
    onChange(Number.isNaN(epochMs) ? null : new Date(epochMs).toISOString());
  }

  return (
    <FieldFrame {...fieldProps}>
      <input
        type={type}
        max={max}
        aria-label={fieldProps.label}
        aria-invalid={Boolean(fieldProps.error)}
        value={value ? lightFormat(toZonedDate(value), pattern) : ""}
        onChange={(event) => handleChange(event.target.value)}
        style={{
          boxSizing: "border-box",
          width: "100%",
          minHeight: sizes.target,
          paddingInline: spacing.md,
          border: `1px solid ${fieldProps.error ? colors.danger : colors.controlBorder}`,
          borderRadius: radius.control,
          background: colors.card,
          color: colors.text,
          colorScheme: isDark ? "dark" : "light",
          outlineColor: colors.accent,
          fontFamily: "inherit",
          fontSize: typography.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
