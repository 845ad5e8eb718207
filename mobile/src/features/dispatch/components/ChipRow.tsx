import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsWideLayout } from "../../../theme/useIsWideLayout";

/** Wraps in a wide window. On a phone it scrolls sideways, through its parent's 16 dp padding. */
export default function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return useIsWideLayout() ? (
    <View role="group" aria-label={label} style={[styles.row, styles.wrapped]}>
      {children}
    </View>
  ) : (
    <View role="group" aria-label={label} style={styles.bleed}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.row, styles.padded]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrapped: { flexWrap: "wrap" },
  bleed: { marginHorizontal: -spacing.lg },
  padded: { paddingHorizontal: spacing.lg },
}));
