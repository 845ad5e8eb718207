import type { ReportInput } from "@tallyway/domain/reports/reportInput";
import { useEffect, useState } from "react";
import type { DefaultValues, UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import type { useDraft } from "../../../hooks/useDraft";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import type { ReportFormValues } from "../reportFormFields";
import { useSaveReport } from "./useSaveReport";

/** A loaded draft whose value is null until the user changes a field. */
export type ReportDraft<Values> = ReturnType<typeof useDraft<Values | null>>;

interface ReportFormOptions<Values extends ReportFormValues> {
  transportId: string;
  schema: z.ZodType<Values, Values>;
  initialValues: Values;
  draft: ReportDraft<Values>;
  /** Receives values that passed `schema`. */
  buildInput: (values: Values) => ReportInput | null;
}

export interface ReportFormActions {
  submitForm: () => void;
  isSaving: boolean;
  errorMessage: string | null;
  isDraftRestored: boolean;
  discardDraft: () => void;
}

/** Binds a form to its draft, which survives leaving the screen or a killed app, and to the queue. */
export function useReportForm<Values extends ReportFormValues>(
  options: ReportFormOptions<Values>,
): { form: UseFormReturn<Values, unknown, Values>; actions: ReportFormActions } {
  const { transportId, schema, initialValues, draft, buildInput } = options;
  const { t } = useTranslation("reports");
  const navigation = useAppNavigation();
  const { submitReport, isSaving, errorMessage } = useSaveReport(transportId);
  const [isDraftRestored, setIsDraftRestored] = useState(draft.value !== null);
  const form = useSchemaForm(schema, {
    defaultValues: { ...initialValues, ...draft.value } as DefaultValues<Values>,
  });
  const { setValue: storeDraft } = draft;

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft({ ...values }) }),
    [form, storeDraft],
  );

  async function saveValues(values: Values): Promise<void> {
    const input = buildInput(values);
    if (!input || !(await submitReport(input, { occurredAt: values.occurredAt ?? undefined }))) return;
    void draft.clearDraft();
    navigation.goBack();
  }

  function discardDraft(): void {
    form.reset(initialValues);
    setIsDraftRestored(false);
    void draft.clearDraft();
  }

  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  return {
    form,
    actions: {
      submitForm: () => void form.handleSubmit(saveValues)(),
      isSaving,
      errorMessage: hasFieldErrors ? t("errors.checkFields") : errorMessage,
      isDraftRestored,
      discardDraft,
    },
  };
}
