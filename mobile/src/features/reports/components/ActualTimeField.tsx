import { isAssignedDriver } from "@tallyway/domain/access/visibility";
import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import DateTimeField from "../../../components/ui/DateTimeField";
import { useProfile } from "../../../store/sessionStore";
import { isFutureTime } from "../reportFormFields";

type Props = {
  transport: Transport;
  /** Null means the moment of saving. */
  value: string | null;
  onChange: (value: string | null) => void;
};

/** Asks a dispatcher who reports on a driver's behalf when it happened. Renders nothing for the driver. */
export default function ActualTimeField({ transport, value, onChange }: Props): ReactNode {
  const { t } = useTranslation("reports");
  const profile = useProfile();
  if (isAssignedDriver(profile, transport)) return null;
  return (
    <DateTimeField
      label={t("actualTime.label")}
      hint={t("actualTime.hint")}
      error={isFutureTime(value) ? t("errors.actualTimeInFuture") : undefined}
      value={value}
      onChange={onChange}
      isClearable
    />
  );
}
