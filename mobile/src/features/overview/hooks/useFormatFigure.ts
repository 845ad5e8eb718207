import { useFormat } from "../../../i18n/useFormat";
import { getFigureValue, type FigureName, type Totals } from "../figures";

const NO_VALUE = "–";

/** `isCompact` rounds to a whole number and drops the unit, for a chart's labels. */
export function useFormatFigure(): (name: FigureName, totals: Totals, isCompact?: boolean) => string {
  const { formatDuration, formatNumber, formatPercent } = useFormat();
  return (name, totals, isCompact = false) => {
    const value = getFigureValue(name, totals);
    if (value === null) return NO_VALUE;
    if (isCompact || name === "incidents") return formatNumber(Math.round(value));
    return name === "waiting_time" ? formatDuration(value) : formatPercent(value);
  };
}
