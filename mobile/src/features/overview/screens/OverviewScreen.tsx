import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useSWR from "swr";
import Screen from "../../../components/Screen";
import ErrorState from "../../../components/ui/ErrorState";
import FilterChip from "../../../components/ui/FilterChip";
import LoadingState from "../../../components/ui/LoadingState";
import Notice from "../../../components/ui/Notice";
import { useNow } from "../../../components/useNow";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { createStyleHook } from "../../../theme/createStyleHook";
import ChipRow from "../../dispatch/components/ChipRow";
import CompanyFilter from "../../dispatch/components/CompanyFilter";
import DayRangeFilter from "../../dispatch/components/DayRangeFilter";
import { getDay } from "../../dispatch/days";
import { describeServerError } from "../../dispatch/describeServerError";
import { useStaffScope } from "../../dispatch/hooks/useStaffScope";
import { loadBuckets } from "../api";
import CompanyBreakdown from "../components/CompanyBreakdown";
import FigureCard from "../components/FigureCard";
import { FIGURE_NAMES } from "../figures";
import { getTrailingRange, parseOverviewFilters, PRESET_DAY_COUNTS } from "../overviewFilters";

const CLOCK_INTERVAL_MS = 60_000;

/** The cards wrap in pairs, so that a row holds four, two or one. */
const FIGURE_PAIRS = [FIGURE_NAMES.slice(0, 2), FIGURE_NAMES.slice(2)];

export default function OverviewScreen(): ReactNode {
  const { t } = useTranslation(["overview", "dispatch"]);
  const styles = useStyles();
  const scope = useStaffScope();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { setParams } = useAppNavigation();
  const today = getDay(useNow(CLOCK_INTERVAL_MS));
  const filters = parseOverviewFilters(useRouteParams("Overview"), today);
  const presetDayCount = PRESET_DAY_COUNTS.find(
    (dayCount) => filters.to === today && filters.from === getTrailingRange(today, dayCount).from,
  );
  const overview = useSWR(
    ["overview", scope, filters],
    async () => ({ buckets: await loadBuckets(scope, filters), loadedAt: new Date().toISOString() }),
    { focusThrottleInterval: CLOCK_INTERVAL_MS },
  );
  const { data, mutate } = overview;
  const errorMessage = overview.error ? describeServerError(overview.error) : null;

  useEffect(
    () => (data ? navigation.addListener("focus", () => void mutate()) : undefined),
    [data, mutate, navigation],
  );

  return (
    <Screen
      variant="tab"
      title={t("title")}
      subtitle={data ? t("updatedAt", { time: formatTime(data.loadedAt) }) : t("subtitle")}
      isFullWidth
      onRefresh={() => mutate()}
    >
      <ChipRow label={t("dispatch:filters.title")}>
        {PRESET_DAY_COUNTS.map((count) => (
          <FilterChip
            key={count}
            label={t("lastDays", { count })}
            isSelected={count === presetDayCount}
            onPress={() => setParams({ ...getTrailingRange(today, count) })}
          />
        ))}
        <DayRangeFilter range={filters} isSelected={presetDayCount === undefined} isRequired />
        <CompanyFilter filters={filters} />
      </ChipRow>
      {!data &&
        (errorMessage ? <ErrorState message={errorMessage} onRetry={() => mutate()} /> : <LoadingState />)}
      {data && (
        <>
          {errorMessage && <Notice tone="warning" message={errorMessage} />}
          <View style={styles.grid}>
            {FIGURE_PAIRS.map((names) => (
              <View key={names.join()} style={[styles.grid, styles.pair]}>
                {names.map((name) => (
                  <FigureCard key={name} name={name} buckets={data.buckets} filters={filters} />
                ))}
              </View>
            ))}
          </View>
          <CompanyBreakdown filters={filters} loadedAt={data.loadedAt} />
        </>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.lg },
  pair: { alignContent: "stretch", flexGrow: 1, flexShrink: 1, flexBasis: 560 },
}));
