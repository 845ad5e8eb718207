import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { createStyleHook } from "../../../theme/createStyleHook";

const DISC_SIZE = 28;
const CAPTION_HEIGHT = 22;

/** A vehicle's disc above its caption. The top padding keeps the disc at the centre, where the position is. */
export default function VehiclePin({
  caption,
  isStale,
}: {
  caption: string;
  isStale: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.pin}>
      <View style={[styles.disc, isStale && styles.stale]}>
        <Icon name={isStale ? "time-outline" : "navigate"} size={15} color={isStale ? "warning" : "card"} />
      </View>
      <View style={[styles.caption, isStale && styles.stale]}>
        <AppText
          allowFontScaling={false}
          numberOfLines={1}
          variant="caption"
          color={isStale ? "warning" : "text"}
          style={styles.text}
        >
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, radius, sizes }) => ({
  pin: { minWidth: sizes.target, alignItems: "center", paddingTop: CAPTION_HEIGHT },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  caption: {
    height: CAPTION_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  stale: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  text: { fontWeight: "700" },
}));
