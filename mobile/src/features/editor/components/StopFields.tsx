import type { Principal } from "@tallyway/domain/model/companies";
import { stopKindSchema, type Line, type Stop } from "@tallyway/domain/model/stops";
import { isStopFinished } from "@tallyway/domain/transports/stopProgress";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import FormChoiceGroup from "../../../components/form/FormChoiceGroup";
import FormDateTimeField from "../../../components/form/FormDateTimeField";
import FormTextField from "../../../components/form/FormTextField";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import SelectField from "../../../components/ui/SelectField";
import { useFormat } from "../../../i18n/useFormat";
import type { OrderForm } from "../orderForm";
import { listTimeZones, setStopTimeZone } from "../timeZones";
import LineFields from "./LineFields";
import PinField from "./PinField";
import { useFieldRowStyles } from "./useFieldRowStyles";

export interface StopFieldsProps {
  form: OrderForm;
  stopIndex: number;
  principal: Principal | undefined;
  storedStop: Stop | undefined;
  storedLines: readonly Line[];
}

export default function StopFields({
  form,
  stopIndex,
  principal,
  storedStop,
  storedLines,
  isWorked,
}: StopFieldsProps & { isWorked: boolean }): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const layout = useFieldRowStyles();
  const { formatQuantity } = useFormat();
  const { control } = form;
  const name = `stops.${stopIndex}` as const;
  const timeZone = useWatch({ control, name: `${name}.time_zone` });
  const [showsDetails, setShowsDetails] = useState(() =>
    form.getValues([`${name}.contact_phone`, `${name}.instructions`]).some(Boolean),
  );

  return (
    <>
      {isWorked ? (
        <AppText variant="small" color="secondaryText">
          {t("stop.worked")}
        </AppText>
      ) : (
        <FormChoiceGroup
          control={control}
          name={`${name}.kind`}
          label={t("stop.kind")}
          isLabelHidden
          options={stopKindSchema.options.map((kind) => ({
            value: kind,
            label: t(`common:stopKind.${kind}`),
          }))}
        />
      )}
      <FormTextField
        control={control}
        name={`${name}.address`}
        label={t("stop.address")}
        placeholder={t("stop.addressPlaceholder")}
      />
      <View style={layout.row}>
        <FormTextField
          control={control}
          name={`${name}.company_name`}
          label={t("stop.company")}
          containerStyle={layout.wideField}
        />
        <FormTextField
          control={control}
          name={`${name}.customer_reference`}
          label={t("stop.customerReference")}
          autoCorrect={false}
          containerStyle={layout.wideField}
        />
      </View>
      <View style={layout.row}>
        <FormDateTimeField
          control={control}
          name={`${name}.window_from`}
          label={t("stop.windowFrom")}
          hint={t("stop.localTime", { timeZone })}
          timeZone={timeZone}
          isClearable
          containerStyle={layout.wideField}
        />
        <FormDateTimeField
          control={control}
          name={`${name}.window_to`}
          label={t("stop.windowTo")}
          timeZone={timeZone}
          isClearable
          containerStyle={layout.wideField}
        />
      </View>
      {principal?.licence_flags.map && <PinField form={form} stopIndex={stopIndex} storedStop={storedStop} />}
      <View style={layout.row}>
        {showsDetails ? (
          <>
            <FormTextField
              control={control}
              name={`${name}.contact_phone`}
              label={t("stop.phone")}
              inputMode="tel"
              containerStyle={layout.wideField}
            />
            <SelectField
              label={t("stop.timeZone")}
              options={listTimeZones([principal?.time_zone ?? timeZone, timeZone]).map((zone) => ({
                value: zone,
                label: zone,
              }))}
              value={timeZone}
              onChange={(zone) => setStopTimeZone(form, stopIndex, zone)}
              containerStyle={layout.wideField}
            />
          </>
        ) : (
          <Button
            variant="text"
            icon="add"
            label={t("stop.showDetails")}
            onPress={() => setShowsDetails(true)}
          />
        )}
      </View>
      {showsDetails && (
        <FormTextField
          control={control}
          name={`${name}.instructions`}
          label={t("stop.instructions")}
          multiline
        />
      )}
      {storedStop && isStopFinished(storedStop) && storedLines.length > 0 ? (
        <View>
          {storedLines.map((line) => (
            <AppText key={line.id}>
              {line.description} · {formatQuantity(line.ordered_qty, line.unit)}
            </AppText>
          ))}
          <AppText variant="small" color="secondaryText">
            {t("line.locked")}
          </AppText>
        </View>
      ) : (
        <LineFields key={stopIndex} form={form} stopIndex={stopIndex} storedLines={storedLines} />
      )}
    </>
  );
}
