import type { TransportState } from "@tallyway/domain/model/transports";
import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DateTimeField from "../../../components/ui/DateTimeField";
import FilterChip from "../../../components/ui/FilterChip";
import { useFormat } from "../../../i18n/useFormat";
import { createStyleHook } from "../../../theme/createStyleHook";
import { getDelayedArrival, type IncidentFormValues } from "../incidentFormValues";

const QUICK_DELAY_MINUTES = [30, 60, 120];

type Props = { control: Control<IncidentFormValues>; state: TransportState; stopId: string | null };

export default function DelayField({ control, state, stopId }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const { formatDuration } = useFormat();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: "newEta" });
  const [quickChoice, setQuickChoice] = useState<{ minutes: number; newEta: string } | null>(null);

  function chooseDelay(minutes: number): void {
    const newEta = getDelayedArrival(state, stopId, minutes, new Date().toISOString());
    setQuickChoice({ minutes, newEta });
    field.onChange(newEta);
  }

  return (
    <View style={styles.field}>
      <DateTimeField
        label={t("incident.newEta")}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <View style={styles.choices}>
        {QUICK_DELAY_MINUTES.map((minutes) => (
          <FilterChip
            key={minutes}
            label={t("incident.quickDelay", { duration: formatDuration(minutes) })}
            isSelected={quickChoice?.minutes === minutes && quickChoice.newEta === field.value}
            onPress={() => chooseDelay(minutes)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  field: { gap: spacing.sm },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
