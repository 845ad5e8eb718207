import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import type { IconName } from "../../theme/icons";
import type { ColorName } from "../../theme/theme";
import AppText from "./AppText";
import Icon from "./Icon";

type Props = {
  icon: IconName;
  text: string;
  color?: ColorName;
  isStrong?: boolean;
  numberOfLines?: number;
  children?: ReactNode;
};

/** An icon and a sentence, followed by badges that wrap below the sentence. */
export default function DetailLine({
  icon,
  text,
  color = "secondaryText",
  isStrong,
  numberOfLines,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.content}>
        <AppText
          variant={isStrong ? "smallStrong" : "small"}
          color={color}
          numberOfLines={numberOfLines}
          style={styles.text}
        >
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

/** Gives a line of text the height of a Badge. */
const TEXT_PADDING = 2;

const useStyles = createStyleHook(({ spacing, typography, fontScale }) => ({
  line: { flexDirection: "row", gap: spacing.sm, marginVertical: -TEXT_PADDING },
  icon: {
    height: typography.small.lineHeight * fontScale,
    justifyContent: "center",
    marginTop: TEXT_PADDING,
  },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  text: { flexShrink: 1, marginVertical: TEXT_PADDING },
}));
