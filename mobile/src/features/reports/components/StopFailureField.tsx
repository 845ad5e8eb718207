import { stopFailureReasonSchema } from "@tallyway/domain/model/stops";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormChoiceGroup from "../../../components/form/FormChoiceGroup";
import Checkbox from "../../../components/ui/Checkbox";
import type { IncidentFormValues } from "../incidentFormValues";

type Props = { control: Control<IncidentFormValues> };

export default function StopFailureField({ control }: Props): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { field } = useController({ control, name: "failsStop" });
  return (
    <>
      <Checkbox
        label={t("incident.failsStop")}
        description={field.value ? t("incident.failsStopHint") : undefined}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <FormChoiceGroup
          control={control}
          name="stopFailureReason"
          label={t("fields.reason")}
          options={stopFailureReasonSchema.options.map((value) => ({
            value,
            label: t(`common:stopFailureReason.${value}`),
          }))}
        />
      )}
    </>
  );
}
