import type { Stop } from "@tallyway/domain/model/stops";
import { getCoordinates } from "@tallyway/domain/positions/coordinates";
import { normalizeAddress } from "@tallyway/domain/transports/matchStops";
import { dequal } from "dequal";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import Notice from "../../../components/ui/Notice";
import PickerButton from "../../../components/ui/PickerButton";
import Sheet from "../../../components/ui/Sheet";
import PinPicker from "../../map/components/PinPicker";
import type { OrderForm } from "../orderForm";

const COORDINATE_DECIMALS = 5;

interface Props {
  form: OrderForm;
  stopIndex: number;
  storedStop: Stop | undefined;
}

export default function PinField({ form, stopIndex, storedStop }: Props): ReactNode {
  const { t } = useTranslation(["editor", "common"]);
  const [isOpen, setIsOpen] = useState(false);
  const [pin, address] = useWatch({
    control: form.control,
    name: [`stops.${stopIndex}.pin`, `stops.${stopIndex}.address`],
  });
  const storedPin = storedStop ? getCoordinates(storedStop) : null;
  const isAddressChanged =
    Boolean(storedStop?.address) && normalizeAddress(storedStop?.address ?? "") !== normalizeAddress(address);
  // The server keeps a saved pin while the address stays, so clearing returns to it.
  const clearedPin = storedStop?.coordinates_source === "pin" && !isAddressChanged ? storedPin : null;

  return (
    <>
      <PickerButton
        label={t("pin.label")}
        icon="location-outline"
        placeholder={t("pin.placeholder")}
        valueLabel={
          pin ? `${pin.lat.toFixed(COORDINATE_DECIMALS)}, ${pin.lng.toFixed(COORDINATE_DECIMALS)}` : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      {pin && isAddressChanged && dequal(pin, storedPin) && (
        <Notice tone="warning" message={t("pin.addressChanged")} />
      )}
      {isOpen && (
        <Sheet
          isVisible
          title={address || t("pin.label")}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t("common:actions.done")} onPress={() => setIsOpen(false)} />}
        >
          <PinPicker
            value={pin}
            nearby={form.getValues("stops").flatMap((stop) => stop.pin ?? [])}
            onChange={(nextPin) => form.setValue(`stops.${stopIndex}.pin`, nextPin ?? clearedPin)}
          />
        </Sheet>
      )}
    </>
  );
}
