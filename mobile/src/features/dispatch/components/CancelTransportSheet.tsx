import { cancelTransportCallable } from "@tallyway/domain/callables/transports";
import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import FormTextField from "../../../components/form/FormTextField";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import Button from "../../../components/ui/Button";
import { callServer } from "../../../services/firebase/callServer";
import { useServerAction } from "../hooks/useServerAction";
import ReasonSheet from "./ReasonSheet";

type Props = { transport: Transport; onClose: () => void };

export default function CancelTransportSheet({ transport: { id, reference }, onClose }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const { runAction, isPending, errorMessage } = useServerAction("inline");
  const { control, getValues, handleSubmit } = useSchemaForm(cancelTransportCallable.inputSchema, {
    defaultValues: { transport_id: id, reason: "" },
  });

  const cancelTransport = handleSubmit((input) =>
    runAction(async () => {
      await callServer(cancelTransportCallable, input);
      showToast({ message: t("cancel.done", { reference }) });
      onClose();
    }),
  );

  return (
    <ReasonSheet
      title={t("cancel.title", { reference })}
      explanation={t("cancel.explanation")}
      errorMessage={errorMessage}
      submitButton={
        <Button
          variant="danger"
          label={t("actions.cancel")}
          isLoading={isPending}
          onPress={cancelTransport}
        />
      }
      getReason={() => getValues("reason")}
      onClose={onClose}
    >
      <FormTextField control={control} name="reason" label={t("cancel.reason")} multiline />
    </ReasonSheet>
  );
}
