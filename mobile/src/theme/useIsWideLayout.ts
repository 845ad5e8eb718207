import { useWindowDimensions } from "react-native";

const MIN_WIDE_LAYOUT_WIDTH = 1000;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
}
