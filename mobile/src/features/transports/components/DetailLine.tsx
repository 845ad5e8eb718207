import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Icon from "../../../components/ui/Icon";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";

const ICON_SIZE = 16;

type Props = Pick<ComponentProps<typeof AppText>, "color" | "numberOfLines"> & {
  icon: IconName;
  text: string;
};

export default function DetailLine({ icon, text, color = "secondaryText", numberOfLines }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
      </View>
      <AppText variant="small" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: { flexDirection: "row", gap: spacing.sm },
  icon: { paddingTop: spacing.xs / 2 },
  text: { flex: 1 },
}));
