import type { Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../../components/ui/Card";
import DetailLine from "../../../../components/ui/DetailLine";
import { useFormat } from "../../../../i18n/useFormat";
import { STOP_TONES } from "../../../../theme/statusTones";
import StopContactActions from "../../../map/components/StopContactActions";
import StopSummary from "./StopSummary";

const TIME_FIELDS = [
  { field: "arrived_at", icon: "enter-outline" },
  { field: "finished_at", icon: "flag-outline" },
  { field: "departed_at", icon: "exit-outline" },
] as const;

type Props = { transport: Transport; stop: Stop };

export default function StopFactsCard({ transport, stop }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { formatDateTime } = useFormat();
  return (
    <Card edgeTone={STOP_TONES[stop.status]}>
      <StopSummary transport={transport} stop={stop} />
      {TIME_FIELDS.map(({ field, icon }) => {
        const time = stop[field];
        return (
          time !== null && (
            <DetailLine
              key={field}
              icon={icon}
              text={t(`stop.${field}`, { time: formatDateTime(time, stop.time_zone) })}
            />
          )
        );
      })}
      {stop.previous_attempts.length > 0 && (
        <DetailLine icon="refresh" text={t("stop.attempt", { number: stop.previous_attempts.length + 1 })} />
      )}
      {stop.customer_reference !== null && (
        <DetailLine
          icon="pricetag-outline"
          text={t("stop.customerReference", { reference: stop.customer_reference })}
        />
      )}
      {stop.coordinates_source === "learned" && (
        <DetailLine icon="pin-outline" text={t("stop.learnedCoordinates")} />
      )}
      <StopContactActions stop={stop} />
    </Card>
  );
}
