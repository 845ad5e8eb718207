import { LIMITS } from "@tallyway/domain/limits";
import { unitSchema, type Line } from "@tallyway/domain/model/stops";
import type { ReactNode } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FormSelectField from "../../../components/form/FormSelectField";
import FormTextField from "../../../components/form/FormTextField";
import Button from "../../../components/ui/Button";
import IconButton from "../../../components/ui/IconButton";
import { createStyleHook } from "../../../theme/createStyleHook";
import type { OrderForm } from "../orderForm";
import { useFieldRowStyles } from "./useFieldRowStyles";

interface Props {
  form: OrderForm;
  stopIndex: number;
  storedLines: readonly Line[];
}

export default function LineFields({ form: { control }, stopIndex, storedLines }: Props): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const styles = useStyles();
  const layout = useFieldRowStyles();
  const name = `stops.${stopIndex}.lines` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const firstStopLines = useWatch({ control, name: "stops.0.lines" });
  const unitOptions = unitSchema.options.map((unit) => ({ value: unit, label: t(`common:unit.${unit}`) }));
  const correctedLineIds = storedLines
    .filter((line) => line.actual_qty !== null)
    .map((line) => line.external_id ?? line.id);

  return (
    <>
      {fields.map((field, index) => (
        <View
          key={field.id}
          role="group"
          aria-label={t("line.title", { number: index + 1 })}
          style={[layout.row, styles.line]}
        >
          <FormTextField
            control={control}
            name={`${name}.${index}.description`}
            label={t("line.description")}
            containerStyle={layout.wideField}
          />
          <FormTextField
            control={control}
            name={`${name}.${index}.ordered_qty`}
            label={t("line.quantity")}
            inputMode="decimal"
            containerStyle={layout.narrowField}
          />
          <FormSelectField
            control={control}
            name={`${name}.${index}.unit`}
            label={t("line.unit")}
            options={unitOptions}
            containerStyle={[layout.narrowField, styles.unit]}
          />
          <View style={styles.remove}>
            <IconButton
              icon="trash-outline"
              label={t("line.remove", { number: index + 1 })}
              isDisabled={correctedLineIds.includes(field.external_id ?? "")}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <View style={layout.row}>
        <Button
          variant="secondary"
          icon="cube-outline"
          label={t("line.add")}
          isDisabled={fields.length >= LIMITS.maxLinesPerStop}
          onPress={() => append({ external_id: null, description: "", ordered_qty: "", unit: "pallets" })}
        />
        {fields.length === 0 && firstStopLines.length > 0 && (
          <Button
            variant="text"
            label={t("line.copy")}
            onPress={() =>
              append(
                firstStopLines.map((line) => ({ ...line, external_id: null })),
                { shouldFocus: false },
              )
            }
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors, spacing, fontScale }) => ({
  line: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.hairline },
  unit: { flexBasis: 120 * fontScale },
  remove: { marginTop: spacing.xxl },
}));
