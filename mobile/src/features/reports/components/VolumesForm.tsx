import { LIMITS } from "@tallyway/domain/limits";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Stop } from "@tallyway/domain/model/stops";
import type { TransportBundle } from "@tallyway/domain/model/transports";
import { getCarriedShortage, getStopLines } from "@tallyway/domain/reports/quantities";
import { useMemo, type ReactNode } from "react";
import { FormProvider, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import FormTextField from "../../../components/form/FormTextField";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import { useStopLabels } from "../../transports/hooks/useStopLabels";
import { useReportForm, type ReportDraft } from "../hooks/useReportForm";
import { createQuantityEntries, parseQuantityEntries } from "../quantityEntries";
import { createVolumesFormSchema, type VolumesFormValues } from "../volumesFormValues";
import QuantityEditor from "./QuantityEditor";
import ReportFormLayout from "./ReportFormLayout";

type Props = {
  bundle: TransportBundle;
  flags: LicenceFlags;
  stop: Stop;
  draft: ReportDraft<VolumesFormValues>;
};

export default function VolumesForm({ bundle, flags, stop, draft }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const { getStopTitle } = useStopLabels();
  const lines = useMemo(() => getStopLines(bundle.lines, stop.id), [bundle.lines, stop.id]);
  const carriedEntries = useMemo(
    () => createQuantityEntries(getCarriedShortage(bundle, stop.id)),
    [bundle, stop.id],
  );
  const { form, actions } = useReportForm({
    transportId: bundle.transport.id,
    schema: createVolumesFormSchema(lines),
    initialValues: { entries: carriedEntries, note: "", photos: [], occurredAt: null },
    draft,
    buildInput: ({ entries, note, photos }) => {
      const { qty_changes } = parseQuantityEntries(lines, entries);
      return { kind: "deviation", stop_id: stop.id, qty_changes, note, photos };
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "entries" });
  const { errors, isValid } = parseQuantityEntries(lines, field.value);

  return (
    <FormProvider {...form}>
      <ReportFormLayout
        title={t("volumes.title")}
        transport={bundle.transport}
        flags={flags}
        actions={actions}
      >
        {Object.keys(carriedEntries).length > 0 && (
          <Notice tone="warning" message={t("volumes.carriedShortage")} />
        )}
        {fieldState.invalid && isValid && <Notice tone="danger" message={t("volumes.unchanged")} />}
        <Section title={getStopTitle(stop)}>
          <QuantityEditor
            lines={lines}
            value={field.value}
            onChange={field.onChange}
            errors={fieldState.invalid ? errors : undefined}
          />
        </Section>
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
