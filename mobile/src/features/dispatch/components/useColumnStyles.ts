import { createStyleHook } from "../../../theme/createStyleHook";

/** `card` stacks the cells; `narrow` is a table without the driver column. */
export type RowLayout = "card" | "narrow" | "full";

/** The column widths that the table's header and rows share. */
export const useColumnStyles = createStyleHook(({ sizes, spacing }) => ({
  checkbox: { width: sizes.target },
  inset: { width: spacing.md },
  cells: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, paddingRight: spacing.lg },
  reference: { flex: 4 },
  route: { flex: 6.5 },
  driver: { flex: 3.5 },
  nextStop: { flex: 6.5 },
  status: { flex: 4 },
}));
