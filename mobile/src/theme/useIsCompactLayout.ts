import { useWindowDimensions } from "react-native";

const MIN_REGULAR_LAYOUT_WIDTH = 280;

/** True when large text or zoom leaves few characters per line. Rows then stack and omit decorative icons. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_LAYOUT_WIDTH;
}
