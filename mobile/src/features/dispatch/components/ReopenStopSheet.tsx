import { reopenStopCallable } from "@tallyway/domain/callables/reports";
import type { TransportState } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import FormChoiceGroup from "../../../components/form/FormChoiceGroup";
import FormTextField from "../../../components/form/FormTextField";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import Button from "../../../components/ui/Button";
import { callServer } from "../../../services/firebase/callServer";
import { useServerAction } from "../hooks/useServerAction";
import { useStopOptions } from "../hooks/useStopOptions";
import ReasonSheet from "./ReasonSheet";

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

  return (
    <ReasonSheet
      title={t("actions.reopen")}
      explanation={t("reopen.explanation")}
      errorMessage={errorMessage}
      submitButton={<Button label={t("reopen.confirm")} isLoading={isPending} onPress={reopenStop} />}
      getReason={() => getValues("reason")}
      onClose={onClose}
    >
      <FormChoiceGroup control={control} name="stop_id" label={t("stop")} options={options} />
      <FormTextField control={control} name="reason" label={t("reopen.reason")} multiline />
    </ReasonSheet>
  );
}
