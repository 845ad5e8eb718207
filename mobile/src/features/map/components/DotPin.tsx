import type { ReactElement } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { createStyleHook } from "../../../theme/createStyleHook";

/** A dot with a halo: a single point, or with `count` a cluster of vehicles. */
export default function DotPin({ count }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.pin}>
      <View style={styles.halo} />
      <View style={[styles.dot, count !== undefined && styles.cluster]}>
        {count !== undefined && (
          <AppText allowFontScaling={false} variant="smallStrong" color="onAccent">
            {count}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes }) => ({
  pin: { width: sizes.target, height: sizes.target, alignItems: "center", justifyContent: "center" },
  halo: {
    position: "absolute",
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    backgroundColor: colors.info,
    opacity: 0.2,
  },
  dot: {
    width: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.info,
  },
  cluster: { width: 38, height: 38 },
}));
