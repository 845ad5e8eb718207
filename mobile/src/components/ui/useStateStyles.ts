import { createStyleHook } from "../../theme/createStyleHook";

/** The layout shared by the empty, error and loading states. */
export const useStateStyles = createStyleHook(({ spacing, sizes }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xxl,
  },
  text: { maxWidth: sizes.dialog, textAlign: "center" },
}));
