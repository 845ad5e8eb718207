import { LIMITS } from "@tallyway/domain/limits";
import type { Principal } from "@tallyway/domain/model/companies";
import type { TransportState } from "@tallyway/domain/model/transports";
import { getStopLines } from "@tallyway/domain/reports/quantities";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import Button from "../../../components/ui/Button";
import { createStopValues, type OrderForm } from "../orderForm";
import { getDeviceTimeZone } from "../timeZones";
import StopCard from "./StopCard";

interface Props {
  form: OrderForm;
  principal: Principal | undefined;
  /** Null for a new transport. */
  stored: TransportState | null;
}

export default function StopList({ form, principal, stored }: Props): ReactNode {
  const { t } = useTranslation("editor");
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: "stops" });
  return (
    <>
      {fields.map((field, index) => {
        const storedStop = stored?.stops.find((stop) => (stop.external_id ?? stop.id) === field.external_id);
        return (
          <StopCard
            key={field.id}
            form={form}
            principal={principal}
            stopIndex={index}
            stopCount={fields.length}
            storedStop={storedStop}
            storedLines={stored && storedStop ? getStopLines(stored.lines, storedStop.id) : []}
            onMove={(targetIndex) => move(index, targetIndex)}
            onRemove={() => remove(index)}
          />
        );
      })}
      {(stored?.transport.is_open ?? true) && (
        <Button
          variant="secondary"
          icon="add"
          label={t("stop.add")}
          isDisabled={fields.length >= LIMITS.maxStopsPerTransport}
          onPress={() => append(createStopValues("delivery", principal?.time_zone ?? getDeviceTimeZone()))}
        />
      )}
    </>
  );
}
