import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/ui/Button";
import DateTimeField from "../../../components/ui/DateTimeField";
import FilterChip from "../../../components/ui/FilterChip";
import Sheet from "../../../components/ui/Sheet";
import { createStyleHook } from "../../../theme/createStyleHook";
import { getDay, getDayStart, shiftDay, type DayRange } from "../days";

/** Offsets in days from today. */
const PRESETS = [
  { name: "yesterday", from: -1, to: -1 },
  { name: "today", from: 0, to: 0 },
  { name: "tomorrow", from: 1, to: 1 },
  { name: "lastWeek", from: -6, to: 0 },
  { name: "nextWeek", from: 0, to: 6 },
] as const;

interface Props {
  range: Partial<DayRange>;
  /** Both days must be set, and there are no presets. */
  isRequired: boolean;
  onApply: (range: Partial<DayRange>) => void;
  onClose: () => void;
}

export default function DayRangeSheet({ range, isRequired, onApply, onClose }: Props): ReactNode {
  const { t } = useTranslation(["dispatch", "common"]);
  const styles = useStyles();
  const [from, setFrom] = useState(range.from ? getDayStart(range.from) : null);
  const [to, setTo] = useState(range.to ? getDayStart(range.to) : null);
  const getRequiredError = (time: string | null): string | undefined =>
    isRequired && time === null ? t("common:validation.required") : undefined;
  const fromError = getRequiredError(from);
  const toError = from && to && to < from ? t("dates.reversed") : getRequiredError(to);

  const applyPreset = (preset: (typeof PRESETS)[number]): void => {
    const today = getDay(new Date().toISOString());
    onApply({ from: shiftDay(today, preset.from), to: shiftDay(today, preset.to) });
  };

  return (
    <Sheet
      isVisible
      title={t("dates.title")}
      onClose={onClose}
      footer={
        <View style={styles.row}>
          {!isRequired && (
            <Button
              variant="secondary"
              label={t("common:actions.clear")}
              onPress={() => onApply({ from: undefined, to: undefined })}
            />
          )}
          <Button
            label={t("dates.apply")}
            isDisabled={Boolean(fromError ?? toError)}
            style={styles.grow}
            onPress={() =>
              onApply({ from: from ? getDay(from) : undefined, to: to ? getDay(to) : undefined })
            }
          />
        </View>
      }
    >
      {!isRequired && (
        <View style={styles.row}>
          {PRESETS.map((preset) => (
            <FilterChip
              key={preset.name}
              label={t(`dates.${preset.name}`)}
              isSelected={false}
              onPress={() => applyPreset(preset)}
            />
          ))}
        </View>
      )}
      <DateTimeField
        mode="date"
        label={t("dates.from")}
        value={from}
        error={fromError}
        isClearable={!isRequired}
        onChange={setFrom}
      />
      <DateTimeField
        mode="date"
        label={t("dates.to")}
        hint={t("dates.hint")}
        value={to}
        error={toError}
        isClearable={!isRequired}
        onChange={setTo}
      />
    </Sheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  grow: { flexGrow: 1 },
}));
