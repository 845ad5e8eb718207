import { useState, type ReactElement } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { CAPTURE_COLORS } from "../../../theme/captureColors";
import { createStyleHook } from "../../../theme/createStyleHook";
import { MAX_BAR_FONT_SCALE } from "../../../theme/maxFontScale";

const A4_ASPECT_RATIO = 210 / 297;
const CORNER_LENGTH = 40;
const CORNER_WIDTH = 5;
const CORNER_STYLES = [
  { top: 0, left: 0, borderTopWidth: CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  { top: 0, right: 0, borderTopWidth: CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
  { bottom: 0, left: 0, borderBottomWidth: CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  { bottom: 0, right: 0, borderBottomWidth: CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
];

/** Corner brackets around the largest A4 shape that fits the camera preview. */
export default function DocumentFrame({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * A4_ASPECT_RATIO))
      }
    >
      <View style={{ width, height: width / A4_ASPECT_RATIO }}>
        {width > 0 &&
          CORNER_STYLES.map((cornerStyle, index) => (
            <View key={index} style={[styles.corner, cornerStyle]} />
          ))}
      </View>
      <AppText
        variant="smallStrong"
        aria-live="polite"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing, radius }) => ({
  area: { flex: 1, alignItems: "center", justifyContent: "center", margin: spacing.lg },
  corner: {
    position: "absolute",
    width: CORNER_LENGTH,
    height: CORNER_LENGTH,
    borderColor: CAPTURE_COLORS.highlight,
  },
  message: {
    position: "absolute",
    bottom: spacing.lg,
    overflow: "hidden",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.action,
    backgroundColor: CAPTURE_COLORS.bar,
    color: CAPTURE_COLORS.foreground,
    textAlign: "center",
  },
}));
