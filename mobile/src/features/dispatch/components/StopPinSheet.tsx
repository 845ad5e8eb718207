import { setStopCoordinatesCallable } from "@tallyway/domain/callables/transports";
import type { Stop } from "@tallyway/domain/model/stops";
import type { TransportState } from "@tallyway/domain/model/transports";
import { getCoordinates, type Coordinates } from "@tallyway/domain/positions/coordinates";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import SelectField from "../../../components/ui/SelectField";
import Sheet from "../../../components/ui/Sheet";
import { callServer } from "../../../services/firebase/callServer";
import PinPicker from "../../map/components/PinPicker";
import { useServerAction } from "../hooks/useServerAction";
import { useStopOptions } from "../hooks/useStopOptions";

function getInitialStop({ transport, stops }: TransportState): Stop | undefined {
  return (
    stops.find((stop) => stop.lat === null) ??
    stops.find(({ id }) => id === transport.next_stop_id) ??
    stops[0]
  );
}

export default function StopPinSheet({
  state,
  onClose,
}: {
  state: TransportState;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation("dispatch");
  const options = useStopOptions(state.stops);
  const { runAction, isPending, errorMessage } = useServerAction("inline");
  const [choice, setChoice] = useState<{ stopId?: string; pin?: Coordinates | null }>({
    stopId: getInitialStop(state)?.id,
  });
  const stop = state.stops.find(({ id }) => id === choice.stopId);

  const savePin = (stopId: string, { lat, lng }: Coordinates): Promise<void> =>
    runAction(async () => {
      await callServer(setStopCoordinatesCallable, {
        transport_id: state.transport.id,
        stop_id: stopId,
        lat,
        lng,
      });
      showToast({ message: t("pin.done") });
      onClose();
    });

  return (
    <Sheet
      isVisible
      title={t("actions.setPin")}
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button
            label={t("pin.save")}
            isLoading={isPending}
            isDisabled={!stop || !choice.pin}
            onPress={() => stop && choice.pin && savePin(stop.id, choice.pin)}
          />
        </>
      }
    >
      <SelectField
        label={t("stop")}
        hint={stop?.address}
        options={options}
        value={choice.stopId}
        onChange={(stopId) => setChoice({ stopId })}
      />
      {stop && (
        <PinPicker
          key={stop.id}
          value={choice.pin === undefined ? getCoordinates(stop) : choice.pin}
          nearby={state.stops.flatMap((other) => getCoordinates(other) ?? [])}
          onChange={(pin) => setChoice({ stopId: stop.id, pin })}
        />
      )}
    </Sheet>
  );
}
