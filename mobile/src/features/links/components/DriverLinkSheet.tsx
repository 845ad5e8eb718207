import { createDriverLinkCallable, type CreatedLink } from "@tallyway/domain/callables/links";
import type { TransportState } from "@tallyway/domain/model/transports";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirmDiscard } from "../../../components/feedback/confirmDiscard";
import FormTextField from "../../../components/form/FormTextField";
import { useSchemaForm } from "../../../components/form/useSchemaForm";
import Notice from "../../../components/ui/Notice";
import { callServer } from "../../../services/firebase/callServer";
import { useServerAction } from "../../dispatch/hooks/useServerAction";
import LinkSheet from "./LinkSheet";

type Props = { state: TransportState; onClose: () => void };

export default function DriverLinkSheet({ state, onClose }: Props): ReactNode {
  const { t } = useTranslation("links");
  const { transport } = state;
  const [createdLink, setCreatedLink] = useState<CreatedLink | null>(null);
  const { runAction, ...actionState } = useServerAction("inline");
  const { control, getValues, handleSubmit } = useSchemaForm(createDriverLinkCallable.inputSchema, {
    defaultValues: { transport_id: transport.id, driver_name: "", vehicle_plate: "" },
  });

  const createLink = handleSubmit((input) =>
    runAction(async () => setCreatedLink(await callServer(createDriverLinkCallable, input))),
  );
  const requestClose = async (): Promise<void> => {
    const hasInput = createdLink === null && getValues(["driver_name", "vehicle_plate"]).some(Boolean);
    if (!hasInput || (await confirmDiscard())) onClose();
  };

  return (
    <LinkSheet
      {...actionState}
      kind="driver"
      state={state}
      createdLink={createdLink}
      onCreate={transport.is_open ? createLink : undefined}
      onClose={() => void requestClose()}
    >
      <FormTextField control={control} name="driver_name" label={t("driver.name")} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="vehicle_plate"
        label={t("driver.plate")}
        autoCapitalize="characters"
      />
      {transport.driver_name !== null && !actionState.isPending && (
        <Notice tone="warning" message={t("driver.replaces", { name: transport.driver_name })} />
      )}
    </LinkSheet>
  );
}
