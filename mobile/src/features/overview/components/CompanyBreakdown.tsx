import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useSWR from "swr";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import ErrorState from "../../../components/ui/ErrorState";
import RowGroup from "../../../components/ui/RowGroup";
import Section from "../../../components/ui/Section";
import Touchable from "../../../components/ui/Touchable";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsCompactLayout } from "../../../theme/useIsCompactLayout";
import { useCounterparties } from "../../dispatch/hooks/useCounterparties";
import { useStaffScope } from "../../dispatch/hooks/useStaffScope";
import { loadTotals } from "../api";
import { DRILL_DOWN_KEYS, FIGURE_NAMES } from "../figures";
import { useFormatFigure } from "../hooks/useFormatFigure";
import type { OverviewFilters } from "../overviewFilters";

const PAGE_SIZE = 10;

interface Props {
  filters: OverviewFilters;
  /** When the cards' figures were loaded. The rows reload with them. */
  loadedAt: string;
}

function CompanyRow({ companyName, filters, loadedAt }: Props & { companyName: string }): ReactNode {
  const { t } = useTranslation(["overview", "common"]);
  const styles = useStyles();
  const scope = useStaffScope();
  const formatFigure = useFormatFigure();
  const { navigate } = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const totals = useSWR(["companyTotals", scope, filters, loadedAt], () => loadTotals(scope, filters));
  return (
    <View role="group" aria-label={companyName} style={styles.row}>
      <AppText variant="bodyStrong" style={styles.name}>
        {companyName}
      </AppText>
      {totals.error ? (
        <Button
          variant="text"
          icon="refresh"
          label={t("common:actions.retry")}
          onPress={() => totals.mutate()}
        />
      ) : (
        <View style={[styles.cells, isCompact && styles.stackedCells]}>
          {FIGURE_NAMES.map((name) => (
            <Touchable
              key={name}
              style={[styles.cell, !isCompact && styles.columnCell]}
              onPress={() => navigate("Board", { ...filters, figure: DRILL_DOWN_KEYS[name] })}
            >
              <AppText variant="caption" color="secondaryText">
                {t(`figures.${name}.title`)}
              </AppText>
              <AppText variant="bodyStrong" color="accent">
                {totals.data ? formatFigure(name, totals.data) : "…"}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

/** The figures for each principal, or for each carrier of a stakeholder. */
export default function CompanyBreakdown({ filters, loadedAt }: Props): ReactNode {
  const { t } = useTranslation(["overview", "common"]);
  const { paramName, companies, hasFailed, retryLoading } = useCounterparties();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  if (filters[paramName] !== undefined) return null;
  if (!companies?.length) return hasFailed ? <ErrorState onRetry={retryLoading} /> : null;
  return (
    <Section title={t(`breakdown.${paramName}`)}>
      <RowGroup>
        {companies.slice(0, rowLimit).map(({ id, name }) => (
          <CompanyRow
            key={id}
            companyName={name}
            filters={{ ...filters, [paramName]: id }}
            loadedAt={loadedAt}
          />
        ))}
      </RowGroup>
      {companies.length > rowLimit && (
        <Button
          variant="text"
          label={t("common:actions.showMore")}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  cells: { flexGrow: 3, flexShrink: 1, flexBasis: 360, flexDirection: "row" },
  stackedCells: { flexDirection: "column" },
  columnCell: { flex: 1 },
  cell: { minHeight: sizes.target, justifyContent: "center" },
}));
