import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createStyleHook } from "../../theme/createStyleHook";
import type { Tone } from "../../theme/theme";
import { useIsCompactLayout } from "../../theme/useIsCompactLayout";
import AppText from "./AppText";
import Card from "./Card";

type Props = { value: string | number; label: string; tone?: Tone; onPress?: () => void };

/** A figure above its label. Counters in a row share its width. */
export default function Counter({ value, label, tone, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <Card
      accessibilityLabel={t("labelledValue", { label, value })}
      onPress={onPress}
      style={[styles.counter, isCompact && styles.row]}
    >
      <AppText variant="counter" color={tone}>
        {value}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing, sizes }) => ({
  counter: { flexGrow: 1, flexBasis: sizes.thumbnail, alignItems: "center", gap: 0, padding: spacing.md },
  row: { flexBasis: "100%", flexDirection: "row", gap: spacing.md },
  label: { flexShrink: 1, textAlign: "center" },
}));
