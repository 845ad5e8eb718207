import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { createStyleHook } from "../../../theme/createStyleHook";

const DIAMETER = 40;

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map((word) => [...word][0] ?? "");
  return [initials[0], initials.length > 1 ? initials.at(-1) : ""].join("").toUpperCase();
}

export default function Avatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.circle} aria-hidden>
      <AppText variant="smallStrong" color="accent" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  circle: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.accentTint,
  },
}));
