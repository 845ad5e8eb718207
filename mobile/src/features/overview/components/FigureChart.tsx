import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import { useFormat } from "../../../i18n/useFormat";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { Tone } from "../../../theme/theme";
import { useTheme } from "../../../theme/useTheme";
import { getDayStart } from "../../dispatch/days";
import type { Bucket } from "../api";
import { getFigureValue, type FigureName } from "../figures";
import { useFormatFigure } from "../hooks/useFormatFigure";

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 2;
/** Seven columns fit a phone up to this font scale. */
const LABEL_PROPS = { variant: "caption", numberOfLines: 1, maxFontSizeMultiplier: 1.15 } as const;

interface Props {
  name: FigureName;
  buckets: readonly Bucket[];
  tone: Tone;
}

/** A bar for each bucket, from zero. Percentages share the scale 0 to 100. */
export default function FigureChart({ name, buckets, tone }: Props): ReactNode {
  const { t } = useTranslation("overview");
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { locale, formatDate } = useFormat();
  const formatFigure = useFormatFigure();
  const monthFormat = useMemo(() => new Intl.DateTimeFormat(locale, { month: "short" }), [locale]);
  const values = buckets.map(({ totals }) => getFigureValue(name, totals) ?? 0);
  const maxValue = name === "on_time" || name === "in_full" ? 100 : Math.max(1, ...values);
  const description = buckets
    .map(({ range, totals }) =>
      t("chartValue", { date: formatDate(getDayStart(range.from)), value: formatFigure(name, totals) }),
    )
    .join("; ");

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {buckets.map(({ range, totals }, index) => {
        const value = values[index] ?? 0;
        const firstDay = new Date(getDayStart(range.from));
        const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
        return (
          <View key={range.from} style={styles.column}>
            <AppText {...LABEL_PROPS} style={{ marginTop: MAX_BAR_HEIGHT - height }}>
              {formatFigure(name, totals, true)}
            </AppText>
            <View
              style={[
                styles.bar,
                { height, backgroundColor: value === 0 ? colors.hairline : tones[tone].fill },
              ]}
            />
            <AppText {...LABEL_PROPS} color="secondaryText">
              {firstDay.getDate()}
            </AppText>
            <AppText {...LABEL_PROPS} color="secondaryText">
              {monthFormat.format(firstDay)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  chart: { flexDirection: "row", marginTop: "auto", paddingTop: spacing.sm },
  column: { flex: 1, alignItems: "center" },
  bar: {
    width: "60%",
    maxWidth: spacing.xxxl,
    marginBottom: spacing.xs,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
}));
