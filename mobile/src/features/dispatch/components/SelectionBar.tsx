import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import FixedBar from "../../../components/ui/FixedBar";
import IconButton from "../../../components/ui/IconButton";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { CheckedTransports } from "../hooks/useCheckedTransports";

export default function SelectionBar({
  checked,
  onAssign,
}: {
  checked: CheckedTransports;
  onAssign: () => void;
}): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  return (
    <FixedBar role="toolbar" aria-label={t("selection.title")} style={styles.bar}>
      <IconButton icon="close" label={t("selection.clear")} onPress={() => checked.setAll(false)} />
      <AppText variant="bodyStrong" aria-live="polite" style={styles.count}>
        {t("selection.count", { count: checked.transports.length })}
      </AppText>
      <Button label={t("actions.assign")} onPress={onAssign} />
    </FixedBar>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    padding: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  count: { flexGrow: 1 },
}));
