import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";
import type { ColorName } from "../../../theme/theme";

type Props = { icon: IconName; text: string; color?: ColorName; isStrong?: boolean; children?: ReactNode };

/** An icon and a sentence, followed by badges that wrap. */
export default function StatusLine({
  icon,
  text,
  color = "secondaryText",
  isStrong,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.sentence}>
        <Icon name={icon} size={16} color={color} />
        <AppText variant={isStrong ? "smallStrong" : "small"} color={color} style={styles.text}>
          {text}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  sentence: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flexShrink: 1 },
}));
