import { reopenStopCallable } from "@tallyway/domain/callables/reports";
import type { TransportState } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirmDiscard } from "../../../components/feedback/confirmDiscard";
import { showToast } from "../../../components/feedback/toast";
import FormChoiceGroup from "../../../components/form/FormChoiceGroup";
import FormTextField from "../../../components/form/FormTextField";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import Sheet from "../../../components/ui/Sheet";
import { callServer } from "../../../services/firebase/callServer";
import { useServerAction } from "../hooks/useServerAction";
import { useStopOptions } from "../hooks/useStopOptions";

export default function ReopenStopSheet({
  state,
  onClose,
}: {
  state: TransportState;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation("dispatch");
  const options = useStopOptions(state.stops, (stop) => stop.status !== "open");
  const { runAction, isPending, errorMessage } = useServerAction("inline");
  const { control, getValues, handleSubmit } = useSchemaForm(reopenStopCallable.inputSchema, {
    defaultValues: { transport_id: state.transport.id, stop_id: options.at(-1)?.value, reason: "" },
  });

  const reopenStop = handleSubmit((input) =>
    runAction(async () => {
      await callServer(reopenStopCallable, input);
      showToast({ message: t("reopen.done") });
      onClose();
    }),
  );
  const requestClose = async (): Promise<void> => {
    if (getValues("reason").trim() === "" || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet
      isVisible
      title={t("actions.reopen")}
      onClose={() => void requestClose()}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button label={t("reopen.confirm")} isLoading={isPending} onPress={reopenStop} />
        </>
      }
    >
      <AppText variant="small" color="secondaryText">
        {t("reopen.explanation")}
      </AppText>
      <FormChoiceGroup control={control} name="stop_id" label={t("stop")} options={options} />
      <FormTextField control={control} name="reason" label={t("reopen.reason")} multiline />
    </Sheet>
  );
}
