import { useWindowDimensions } from "react-native";

const MIN_WIDE_LAYOUT_WIDTH = 1000;

export function useIsWideLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(1, fontScale) >= MIN_WIDE_LAYOUT_WIDTH;
}
