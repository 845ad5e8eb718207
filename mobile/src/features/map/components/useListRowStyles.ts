import { createStyleHook } from "../../../theme/createStyleHook";

/** The rows of the list beside a map. */
export const useListRowStyles = createStyleHook(({ colors, spacing }) => ({
  divider: { flexDirection: "row", alignItems: "center", borderBottomWidth: 1, borderColor: colors.hairline },
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  number: { minWidth: 36, alignItems: "center" },
  text: { flex: 1, gap: spacing.xs },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexShrink: 1 },
}));
