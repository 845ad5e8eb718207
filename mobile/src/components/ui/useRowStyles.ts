import { createStyleHook } from "../../theme/createStyleHook";

/** The layout shared by the rows of a RowGroup. */
export const useRowStyles = createStyleHook(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wrappingRow: { flexWrap: "wrap" },
  value: { flexShrink: 1, textAlign: "right" },
}));
