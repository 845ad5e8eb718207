import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { createStyleHook } from "../../../theme/createStyleHook";

const SIDE_PANEL_WIDTH = 380;

/** The map above its list, or beside it in a window that is wider than high. */
export default function MapLayout({ map, list }: { map: ReactNode; list: ReactNode }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  return (
    <View style={[styles.layout, isLandscape && styles.landscape]}>
      <View style={styles.map}>{map}</View>
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>{list}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  layout: { flex: 1, borderTopWidth: 1, borderColor: colors.hairline },
  landscape: { flexDirection: "row-reverse" },
  map: { flex: 3 },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    maxWidth: "45%",
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  bottomPanel: { flex: 2, borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
}));
