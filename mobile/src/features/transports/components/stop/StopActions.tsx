import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Stop } from "@tallyway/domain/model/stops";
import type { Transport } from "@tallyway/domain/model/transports";
import { acceptsIncidents } from "@tallyway/domain/reports/findRefusal";
import { isActiveStatus, listStopActions } from "@tallyway/domain/transports/nextAction";
import { isStopFinished } from "@tallyway/domain/transports/stopProgress";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../../../../components/useNow";
import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import ActionGrid from "../ActionGrid";

const CLOCK_INTERVAL_MS = 60_000;

type Props = { transport: Transport; stop: Stop; flags: LicenceFlags };

/** The actions at a stop other than its next one, which is in the footer. */
export default function StopActions({ transport, stop, flags }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { navigate } = useAppNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isActive = isActiveStatus(transport.status);
  const isWorkable = isActive && !isStopFinished(stop);
  const canSkipArrival = listStopActions(transport.status, stop, flags).length > 1;
  const params = { transportId: transport.id, stopId: stop.id };

  return (
    <ActionGrid
      actions={[
        canSkipArrival && {
          icon: "create-outline",
          label: t(`actions.handover.${stop.kind}`),
          onPress: () => navigate("Proof", params),
        },
        isWorkable &&
          flags.deviations &&
          stop.line_ids.length > 0 && {
            icon: "swap-vertical",
            label: t("actions.correctVolumes"),
            onPress: () => navigate("CorrectVolumes", params),
          },
        isActive &&
          flags.events && {
            icon: "add-circle-outline",
            label: t("actions.reportEvent"),
            onPress: () => navigate("ReportEvent", params),
          },
        flags.incidents &&
          acceptsIncidents(transport, now) && {
            icon: "warning-outline",
            label: t("actions.reportIncident"),
            onPress: () => navigate("ReportIncident", params),
          },
        isWorkable &&
          flags.incidents && {
            icon: "close-circle-outline",
            label: t("actions.failStop"),
            onPress: () => navigate("ReportIncident", { ...params, failsStop: "true" }),
          },
      ]}
    />
  );
}
