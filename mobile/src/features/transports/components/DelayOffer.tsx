import type { TransportBundle } from "@tallyway/domain/model/transports";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Notice from "../../../components/ui/Notice";
import { useFormat } from "../../../i18n/useFormat";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useDelaySuggestion } from "../../location/hooks/useDelaySuggestion";

type Props = { bundle: TransportBundle };

/** Offers the driver a prefilled delay report when the predicted arrival is late. */
export default function DelayOffer({ bundle }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { formatTime } = useFormat();
  const navigation = useAppNavigation();
  const suggestion = useDelaySuggestion(bundle);
  if (!suggestion) return null;
  const { stopId, newEta } = suggestion;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      message={t("delayOffer.message", { time: formatTime(newEta) })}
      actionLabel={t("delayOffer.action")}
      onAction={() =>
        navigation.navigate("ReportIncident", {
          transportId: bundle.transport.id,
          stopId,
          type: "delay",
          newEta,
        })
      }
    />
  );
}
