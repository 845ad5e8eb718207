import type { Line } from "@tallyway/domain/model/stops";
import { getDeviationPercent, getFinalQuantity } from "@tallyway/domain/reports/quantities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import { useFormat } from "../../../i18n/useFormat";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsCompactLayout } from "../../../theme/useIsCompactLayout";

type Props = { lines: readonly Line[]; maxCount?: number };

/** Goods with their final quantities; a corrected line also shows what was ordered, the reason and the percent. */
export default function LineList({ lines, maxCount = lines.length }: Props): ReactNode {
  const { t } = useTranslation(["transports", "common"]);
  const { formatQuantity, formatSignedPercent } = useFormat();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const rowStyle = !isCompact && styles.row;
  const textStyle = !isCompact && styles.text;
  return (
    <View style={styles.list}>
      {lines.slice(0, maxCount).map((line) => {
        const percent = getDeviationPercent(line.ordered_qty, getFinalQuantity(line));
        return (
          <View key={line.id}>
            <View style={rowStyle}>
              <AppText style={textStyle}>{line.description}</AppText>
              <AppText variant="bodyStrong">{formatQuantity(getFinalQuantity(line), line.unit)}</AppText>
            </View>
            {line.deviation_reason !== null && (
              <View style={rowStyle}>
                <AppText variant="small" color="secondaryText" style={textStyle}>
                  {t("lines.deviation", {
                    quantity: formatQuantity(line.ordered_qty, line.unit),
                    reason: t(`common:deviationReason.${line.deviation_reason}`),
                  })}
                </AppText>
                {percent !== null && <Badge tone="warning" label={formatSignedPercent(percent)} />}
              </View>
            )}
          </View>
        );
      })}
      {lines.length > maxCount && (
        <AppText variant="small" color="secondaryText">
          {t("lines.more", { count: lines.length - maxCount })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  list: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
}));
