import type { LicenceFlags } from "@tallyway/domain/model/companies";
import { incidentTypeSchema } from "@tallyway/domain/model/reports";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { getStopLines } from "@tallyway/domain/reports/quantities";
import type { ReactNode } from "react";
import { FormProvider, useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormChoiceGroup from "../../../components/form/FormChoiceGroup";
import SelectField from "../../../components/ui/SelectField";
import type { StackParams } from "../../../navigation/routeTypes";
import { useStopLabels } from "../../transports/hooks/useStopLabels";
import { INCIDENT_APPEARANCE } from "../../transports/reportAppearance";
import { useReportForm, type ReportDraft } from "../hooks/useReportForm";
import {
  buildIncidentInput,
  canFailStop,
  createIncidentFormSchema,
  createIncidentFormValues,
  getIncidentStop,
  listIncidentStops,
  type IncidentFormValues,
} from "../incidentFormValues";
import AffectedLinesField from "./AffectedLinesField";
import DelayField from "./DelayField";
import IncidentDescriptionField from "./IncidentDescriptionField";
import ReportFormLayout from "./ReportFormLayout";
import StopFailureField from "./StopFailureField";

type Props = {
  bundle: TransportBundle;
  flags: LicenceFlags;
  params: StackParams["ReportIncident"];
  draft: ReportDraft<IncidentFormValues>;
};

export default function IncidentForm({ bundle, flags, params, draft }: Props): ReactNode {
  const { transport, stops, lines } = bundle;
  const { t } = useTranslation(["reports", "common"]);
  const { getStopOption } = useStopLabels();
  const { form, actions } = useReportForm({
    transportId: transport.id,
    schema: createIncidentFormSchema(bundle, t),
    initialValues: createIncidentFormValues(bundle, params),
    draft,
    buildInput: (values) => buildIncidentInput(bundle, values),
  });
  const { control } = form;
  const type = useWatch({ control, name: "type" });
  const { field: stopField } = useController({ control, name: "stopId" });
  const stopId = getIncidentStop(stops, type, stopField.value)?.id ?? null;
  const typeOptions = incidentTypeSchema.options
    .filter((value) => value !== "delay" || transport.is_open)
    .map((value) => ({
      value,
      label: t(`common:incidentType.${value}`),
      icon: INCIDENT_APPEARANCE[value].icon,
    }));

  return (
    <FormProvider {...form}>
      <ReportFormLayout title={t("incident.title")} transport={transport} flags={flags} actions={actions}>
        <FormChoiceGroup control={control} name="type" label={t("incident.type")} options={typeOptions} />
        <SelectField
          label={t("fields.stop")}
          options={listIncidentStops(stops, type).map(getStopOption)}
          value={stopId}
          onChange={stopField.onChange}
        />
        {type === "delay" && <DelayField control={control} state={bundle} stopId={stopId} />}
        {type !== "delay" && canFailStop(bundle, stopId) && <StopFailureField control={control} />}
        <IncidentDescriptionField control={control} type={type} />
        {type !== "delay" && stopId !== null && (
          <AffectedLinesField control={control} lines={getStopLines(lines, stopId)} />
        )}
      </ReportFormLayout>
    </FormProvider>
  );
}
