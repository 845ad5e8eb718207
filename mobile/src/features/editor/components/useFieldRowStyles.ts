import { createStyleHook } from "../../../theme/createStyleHook";

/** Fields that share a line where it is wide enough. */
export const useFieldRowStyles = createStyleHook(({ spacing, fontScale }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: spacing.md },
  wideField: { flexGrow: 3, flexShrink: 1, flexBasis: 220 * fontScale },
  narrowField: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * fontScale },
}));
