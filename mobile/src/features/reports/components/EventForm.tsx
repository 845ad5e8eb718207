import { LIMITS } from "@tallyway/domain/limits";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import { stopEventTypeSchema, type StopEventType } from "@tallyway/domain/model/reports";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormSelectField from "../../../components/form/FormSelectField";
import FormTextField from "../../../components/form/FormTextField";
import ChoiceGroup from "../../../components/ui/ChoiceGroup";
import Notice from "../../../components/ui/Notice";
import { useStopLabels } from "../../transports/hooks/useStopLabels";
import { EVENT_APPEARANCE } from "../../transports/reportAppearance";
import {
  createEventFormSchema,
  createEventFormValues,
  isHandoverType,
  listEventStops,
  suggestEventStopId,
  type EventFormValues,
} from "../eventFormValues";
import { useReportForm, type ReportDraft } from "../hooks/useReportForm";
import ReportFormLayout from "./ReportFormLayout";

type Props = {
  bundle: TransportBundle;
  flags: LicenceFlags;
  stopId: string | undefined;
  draft: ReportDraft<EventFormValues>;
};

export default function EventForm({ bundle: { transport, stops }, flags, stopId, draft }: Props): ReactNode {
  const { t } = useTranslation(["reports", "common"]);
  const { getStopOption } = useStopLabels();
  const { form, actions } = useReportForm({
    transportId: transport.id,
    schema: createEventFormSchema(t),
    initialValues: createEventFormValues(stops, stopId),
    draft,
    buildInput: ({ type, stopId: stop_id, note, photos }) =>
      type && { kind: "event", type, stop_id, note, photos },
  });
  const { field: typeField, fieldState: typeState } = useController({ control: form.control, name: "type" });

  function changeType(type: StopEventType): void {
    typeField.onChange(type);
    form.setValue("stopId", suggestEventStopId(stops, type, form.getValues("stopId")), {
      shouldValidate: true,
    });
  }

  return (
    <FormProvider {...form}>
      <ReportFormLayout title={t("event.title")} transport={transport} flags={flags} actions={actions}>
        <ChoiceGroup
          label={t("event.type")}
          options={stopEventTypeSchema.options.map((value) => ({
            value,
            label: t(`common:eventType.${value}`),
            icon: EVENT_APPEARANCE[value].icon,
          }))}
          value={typeField.value}
          onChange={changeType}
          error={typeState.error?.message}
        />
        {flags.proof && isHandoverType(typeField.value) && (
          <Notice tone="info" message={t("event.proofStillNeeded")} />
        )}
        <FormSelectField
          control={form.control}
          name="stopId"
          label={t("fields.stop")}
          options={listEventStops(stops, typeField.value).map(getStopOption)}
        />
        <FormTextField
          control={form.control}
          name="note"
          label={t("fields.note")}
          maxLength={LIMITS.maxNoteLength}
          multiline
        />
      </ReportFormLayout>
    </FormProvider>
  );
}
