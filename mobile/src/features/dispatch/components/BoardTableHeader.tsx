import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Checkbox from "../../../components/ui/Checkbox";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { CheckedTransports } from "../hooks/useCheckedTransports";
import { useColumnStyles, type RowLayout } from "./useColumnStyles";

const COLUMN_NAMES = ["reference", "route", "driver", "nextStop", "status"] as const;

export default function BoardTableHeader({
  layout,
  checked,
}: {
  layout: RowLayout;
  checked?: CheckedTransports;
}): ReactNode {
  const { t } = useTranslation("dispatch");
  const styles = useStyles();
  const columns = useColumnStyles();
  return (
    <View style={styles.header}>
      <View style={checked ? columns.checkbox : columns.inset}>
        {checked && (
          <Checkbox
            isLabelHidden
            label={t("selection.selectAll")}
            value={checked.areAllChecked}
            onChange={checked.setAll}
          />
        )}
      </View>
      <View style={columns.cells}>
        {COLUMN_NAMES.filter((name) => name !== "driver" || layout === "full").map((name) => (
          <AppText key={name} variant="label" numberOfLines={1} style={columns[name]}>
            {t(`columns.${name}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  header: {
    minHeight: sizes.target,
    flexDirection: "row",
    paddingLeft: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
}));
