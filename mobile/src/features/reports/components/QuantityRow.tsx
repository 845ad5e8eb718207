import { deviationReasonSchema, type Line } from "@tallyway/domain/model/stops";
import {
  getDeviationPercent,
  getFinalQuantity,
  subtractQuantities,
} from "@tallyway/domain/reports/quantities";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/ui/AppText";
import Badge from "../../../components/ui/Badge";
import Card from "../../../components/ui/Card";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import IconButton from "../../../components/ui/IconButton";
import TextField from "../../../components/ui/TextField";
import { useFormat } from "../../../i18n/useFormat";
import { createStyleHook } from "../../../theme/createStyleHook";
import { parseQuantityText, type QuantityEntry, type QuantityError } from "../quantityEntries";

type Props = {
  line: Line;
  entry: QuantityEntry | undefined;
  error: QuantityError | undefined;
  onChange: (lineId: string, entry: QuantityEntry) => void;
};

function QuantityRow({ line, entry, error, onChange }: Props): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { formatQuantity, formatSignedPercent } = useFormat();
  const styles = useStyles();
  const { text, reason } = entry ?? { text: String(getFinalQuantity(line)), reason: line.deviation_reason };
  const quantity = parseQuantityText(text);
  const isDeviation = quantity !== null && quantity !== line.ordered_qty;
  const percent = isDeviation ? getDeviationPercent(line.ordered_qty, quantity) : null;
  const errorMessage = error && t(`errors.${error}`);
  const goods = { goods: line.description };

  function addQuantity(step: number): void {
    const nextQuantity = Math.max(0, subtractQuantities(quantity ?? getFinalQuantity(line), -step));
    onChange(line.id, { text: String(nextQuantity), reason });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.goods}>
          <AppText variant="rowTitle">{line.description}</AppText>
          <AppText variant="small" color="secondaryText">
            {t("volumes.ordered", { quantity: formatQuantity(line.ordered_qty, line.unit) })}
          </AppText>
        </View>
        {percent !== null && <Badge tone="warning" label={formatSignedPercent(percent)} />}
      </View>
      <TextField
        label={t("volumes.actual")}
        aria-label={t("volumes.actualOf", goods)}
        inputMode="decimal"
        selectTextOnFocus
        value={text}
        onChangeText={(nextText) => onChange(line.id, { text: nextText, reason })}
        error={error === "invalid_quantity" ? errorMessage : undefined}
        accessory={
          <View style={styles.stepper}>
            <IconButton
              icon="remove"
              label={t("volumes.decrease", goods)}
              isDisabled={quantity === 0}
              onPress={() => addQuantity(-1)}
            />
            <IconButton icon="add" label={t("volumes.increase", goods)} onPress={() => addQuantity(1)} />
          </View>
        }
      />
      {isDeviation && (
        <ChoiceGroup
          label={t("fields.reason")}
          options={deviationReasonSchema.options.map((value) => ({
            value,
            label: t(`common:deviationReason.${value}`),
          }))}
          value={reason}
          onChange={(nextReason) => onChange(line.id, { text, reason: nextReason })}
          error={errorMessage}
        />
      )}
    </Card>
  );
}

export default memo(QuantityRow);

const useStyles = createStyleHook(({ spacing }) => ({
  card: { gap: spacing.md },
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  goods: { flex: 1 },
  stepper: { flexDirection: "row", marginRight: -spacing.md },
}));
