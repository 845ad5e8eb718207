import type { Principal } from "@tallyway/domain/model/companies";
import type { Attachment } from "@tallyway/domain/model/reports";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { confirmDiscard } from "../../../components/feedback/confirmDiscard";
import FormTextField from "../../../components/form/FormTextField";
import Screen from "../../../components/Screen";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import Section from "../../../components/ui/Section";
import SelectField from "../../../components/ui/SelectField";
import { createStyleHook } from "../../../theme/createStyleHook";
import { useIsWideLayout } from "../../../theme/useIsWideLayout";
import AttachmentGallery from "../../photos/components/AttachmentGallery";
import { useOrderEditor, type OrderEditorOptions } from "../hooks/useOrderEditor";
import { getDeviceTimeZone, setStopTimeZone } from "../timeZones";
import ScanPagesPane from "./ScanPagesPane";
import StopList from "./StopList";
import { useFieldRowStyles } from "./useFieldRowStyles";

interface Props extends OrderEditorOptions {
  title: string;
  /** The choices for a new transport, or the principal of the stored one. */
  principals: Principal[];
  scanPages: Attachment[];
}

export default function OrderEditor({ title, principals, scanPages, ...options }: Props): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const styles = useStyles();
  const layout = useFieldRowStyles();
  const isSplit = useIsWideLayout() && scanPages.length > 0;
  const { stored } = options;
  const { form, isRestored, hasConflict, errorMessage, submitOrder, discardChanges } =
    useOrderEditor(options);
  const { field, fieldState } = useController({ control: form.control, name: "principal_id" });
  const principal = principals.find(({ id }) => id === field.value);

  /** Stops in the default time zone follow the principal's. */
  const changePrincipal = (principalId: string): void => {
    const previousZone = principal?.time_zone ?? getDeviceTimeZone();
    const nextZone = principals.find(({ id }) => id === principalId)?.time_zone ?? previousZone;
    form.getValues("stops").forEach((stop, index) => {
      if (stop.time_zone === previousZone) setStopTimeZone(form, index, nextZone);
    });
    field.onChange(principalId);
  };
  const requestDiscard = async (): Promise<void> => {
    if (await confirmDiscard()) discardChanges();
  };

  const fields = (
    <>
      {hasConflict && (
        <Notice
          tone="warning"
          message={t("conflict.message")}
          actionLabel={t("conflict.reload")}
          onAction={requestDiscard}
        />
      )}
      {isRestored && !hasConflict && (
        <Notice message={t("restored")} actionLabel={t("common:actions.discard")} onAction={requestDiscard} />
      )}
      {!isSplit && scanPages.length > 0 && (
        <Section title={t("pages")}>
          <AttachmentGallery attachments={scanPages} />
        </Section>
      )}
      <View style={layout.row}>
        <FormTextField
          control={form.control}
          name="reference"
          label={t("reference")}
          autoCapitalize="characters"
          autoCorrect={false}
          containerStyle={layout.wideField}
        />
        {!stored && (
          <SelectField
            label={t("principal")}
            options={principals.map(({ id, name }) => ({ value: id, label: name }))}
            value={field.value}
            error={fieldState.error && t("common:validation.choose")}
            onChange={changePrincipal}
            containerStyle={layout.wideField}
          />
        )}
      </View>
      <StopList form={form} principal={principal} stored={stored} />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={stored?.transport.principal_name}
      isFullWidth={isSplit}
      isScrollable={!isSplit}
      footer={
        <View style={[styles.footer, isSplit && styles.splitFooter]}>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            variant="main"
            icon="checkmark"
            label={t(stored ? "common:actions.save" : "create")}
            isLoading={form.formState.isSubmitting}
            onPress={submitOrder}
          />
        </View>
      }
    >
      {isSplit ? (
        <View style={styles.split}>
          <ScanPagesPane pages={scanPages} />
          <ScrollView
            style={styles.formPane}
            contentContainerStyle={styles.formContent}
            keyboardShouldPersistTaps="handled"
          >
            {fields}
          </ScrollView>
        </View>
      ) : (
        fields
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  split: { flex: 1, flexDirection: "row" },
  formPane: { flex: 1 },
  formContent: { gap: spacing.lg, padding: spacing.lg },
  footer: { gap: spacing.sm },
  splitFooter: { width: "50%", alignSelf: "flex-end", paddingLeft: spacing.lg },
}));
