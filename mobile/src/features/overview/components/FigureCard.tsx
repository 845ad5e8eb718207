import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Card from "../../../components/ui/Card";
import IconButton from "../../../components/ui/IconButton";
import IconTile from "../../../components/ui/IconTile";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { IconName } from "../../../theme/icons";
import type { Tone } from "../../../theme/theme";
import type { Bucket } from "../api";
import { DRILL_DOWN_KEYS, getFigureValue, sumTotals, type FigureName } from "../figures";
import { useFormatFigure } from "../hooks/useFormatFigure";
import type { OverviewFilters } from "../overviewFilters";
import FigureChart from "./FigureChart";

const FIGURE_STYLES: Record<FigureName, { icon: IconName; tone: Tone }> = {
  on_time: { icon: "time-outline", tone: "accent" },
  in_full: { icon: "cube-outline", tone: "success" },
  incidents: { icon: "warning-outline", tone: "danger" },
  waiting_time: { icon: "hourglass-outline", tone: "warning" },
};

interface Props {
  name: FigureName;
  buckets: readonly Bucket[];
  filters: OverviewFilters;
}

export default function FigureCard({ name, buckets, filters }: Props): ReactNode {
  const { t } = useTranslation("overview");
  const styles = useStyles();
  const { formatDuration } = useFormat();
  const formatFigure = useFormatFigure();
  const { navigate } = useAppNavigation();
  const totals = sumTotals(buckets.map((bucket) => bucket.totals));
  const title = t(`figures.${name}.title`);
  const captions: Record<FigureName, string> = {
    on_time: t("figures.on_time.caption", { part: totals.onTimeStopCount, count: totals.timedStopCount }),
    in_full: t("figures.in_full.caption", {
      part: totals.completedCount - totals.notInFullCount,
      count: totals.completedCount,
    }),
    incidents: t("figures.incidents.caption"),
    waiting_time: t("figures.waiting_time.caption", { duration: formatDuration(totals.waitingMinutes) }),
  };

  return (
    <Card accessibilityLabel={title} style={styles.card}>
      <View style={styles.header}>
        <IconTile {...FIGURE_STYLES[name]} />
        <AppText role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="help-circle-outline"
          label={t("definition", { title })}
          onPress={() => navigate("Help", { topic: name })}
        />
      </View>
      <View>
        <AppText role="status" variant="title">
          {formatFigure(name, totals)}
        </AppText>
        <AppText variant="small" color="secondaryText">
          {getFigureValue(name, totals) === null ? t("noData") : captions[name]}
        </AppText>
      </View>
      <FigureChart name={name} buckets={buckets} tone={FIGURE_STYLES[name].tone} />
      <Button
        variant="text"
        label={t(`figures.${name}.open`)}
        style={styles.link}
        onPress={() => navigate("Board", { ...filters, figure: DRILL_DOWN_KEYS[name] })}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 270 },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginRight: -spacing.sm },
  title: { flex: 1 },
  link: { marginBottom: -spacing.sm },
}));
