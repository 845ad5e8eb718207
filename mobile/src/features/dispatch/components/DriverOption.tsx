import type { Transport } from "@tallyway/domain/model/transports";
import type { UserProfile } from "@tallyway/domain/model/users";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ChoiceOption from "../../../components/ui/ChoiceOption";
import { useSubscription } from "../../../hooks/useSubscription";
import { useFormat } from "../../../i18n/useFormat";
import type { WatchListener } from "../../../services/firebase/watch";
import { useProfile } from "../../../store/sessionStore";
import { watchTransports } from "../api/transportQueries";
import { buildListQuery } from "../boardQuery";
import { useStaffScope } from "../hooks/useStaffScope";

const MAX_LOAD_COUNT = 20;

interface Props {
  driver: UserProfile;
  isSelected: boolean;
  /** `vehiclePlate` is the plate on the driver's other open transports, if any. */
  onSelect: (vehiclePlate: string | null) => void;
}

/** A driver with their load: the open transports and what they are doing now. */
export default function DriverOption({ driver, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation("dispatch");
  const { formatDateTime } = useFormat();
  const scope = useStaffScope();
  const isSelf = useProfile().id === driver.id;
  const subscribe = useCallback(
    (listener: WatchListener<Transport[]>) =>
      watchTransports(buildListQuery(scope, { view: "open", driver: driver.id }), MAX_LOAD_COUNT, listener),
    [driver.id, scope],
  );
  const { data: transports, status } = useSubscription(subscribe);

  const describeLoad = (): string => {
    if (!transports) return t(status === "loading" ? "assign.loadPending" : "assign.loadUnknown");
    const [nextTransport] = transports;
    if (!nextTransport) return t("assign.free");
    const count = transports.length;
    if (count === MAX_LOAD_COUNT) return t("assign.loadAtLimit", { limit: count });
    const running = transports.find((transport) => transport.status === "in_progress");
    return running
      ? t("assign.loadDriving", { count, reference: running.reference })
      : t("assign.loadPlanned", { count, time: formatDateTime(nextTransport.scheduled_at) });
  };

  return (
    <ChoiceOption
      option={{
        value: driver.id,
        label: isSelf ? t("assign.myself", { name: driver.display_name }) : driver.display_name,
        description: describeLoad(),
      }}
      isSelected={isSelected}
      onPress={() =>
        onSelect(transports?.find((transport) => transport.vehicle_plate)?.vehicle_plate ?? null)
      }
    />
  );
}
