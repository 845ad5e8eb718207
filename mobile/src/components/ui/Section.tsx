import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStyleHook } from "../../theme/createStyleHook";
import AppText from "./AppText";

type Props = { title: string; accessory?: ReactNode; children?: ReactNode };

export default function Section({ title, accessory, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" aria-level={2} variant="label" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  section: { gap: spacing.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
}));
