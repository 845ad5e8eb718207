import { createStyleHook } from "../../theme/createStyleHook";

/** The box shared by text, select, choice and date controls. */
export const useControlStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  control: {
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
