import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import FilterChip from "../../../components/ui/FilterChip";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { getDayStart, type DayRange } from "../days";
import DayRangeSheet from "./DayRangeSheet";

interface Props {
  range: Partial<DayRange>;
  isSelected: boolean;
  isRequired?: boolean;
}

/** Sets `from` and `to` of the focused route. */
export default function DayRangeFilter({ range, isSelected, isRequired = false }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const { formatDate } = useFormat();
  const { setParams } = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  const getLabel = (): string => {
    const [from, to] = [range.from, range.to].map((day) => day && formatDate(getDayStart(day)));
    if (from && to) return from === to ? from : t("dates.range", { from, to });
    if (from) return t("dates.since", { from });
    return to ? t("dates.until", { to }) : t("dates.title");
  };

  return (
    <>
      <FilterChip
        icon="calendar-outline"
        label={getLabel()}
        isSelected={isSelected}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DayRangeSheet
          range={range}
          isRequired={isRequired}
          onClose={() => setIsOpen(false)}
          onApply={({ from, to }) => {
            setIsOpen(false);
            setParams({ from, to });
          }}
        />
      )}
    </>
  );
}
