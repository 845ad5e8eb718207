import { PixelRatio } from "react-native";
import { createStyleHook } from "../../../theme/createStyleHook";

/** Fields that share a line where it is wide enough. */
export const useFieldRowStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", gap: spacing.md },
  wideField: { flexGrow: 3, flexShrink: 1, flexBasis: 220 * PixelRatio.getFontScale() },
  narrowField: { flexGrow: 1, flexShrink: 1, flexBasis: 100 * PixelRatio.getFontScale() },
}));
