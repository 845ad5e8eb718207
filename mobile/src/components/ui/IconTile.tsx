import type { ReactElement } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import type { Tone } from "../../theme/theme";
import { useIsCompactLayout } from "../../theme/useIsCompactLayout";
import { useTheme } from "../../theme/useTheme";
import Icon from "./Icon";

type Props = { icon: IconName; tone?: Tone; shape?: "square" | "circle" };

export default function IconTile({ icon, tone = "accent", shape = "square" }: Props): ReactElement | null {
  const styles = useStyles();
  const { tones } = useTheme();
  const isCompact = useIsCompactLayout();
  if (isCompact) return null;
  return (
    <View style={[styles.tile, styles[shape], { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const useStyles = createStyleHook(({ radius }) => ({
  tile: { alignItems: "center", justifyContent: "center" },
  square: { width: 40, height: 40, borderRadius: radius.control },
  circle: { width: 44, height: 44, borderRadius: radius.pill },
}));
