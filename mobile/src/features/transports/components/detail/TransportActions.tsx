import { canReportOnTransport, isAssignedDriver } from "@tallyway/domain/access/visibility";
import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { Transport } from "@tallyway/domain/model/transports";
import { acceptsIncidents } from "@tallyway/domain/reports/findRefusal";
import { isActiveStatus } from "@tallyway/domain/transports/nextAction";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Notice from "../../../../components/ui/Notice";
import { useNow } from "../../../../components/useNow";
import { useAppNavigation } from "../../../../navigation/useAppNavigation";
import { useUnreadCount } from "../../../../store/chatStore";
import { useProfile } from "../../../../store/sessionStore";
import { useSendPosition } from "../../hooks/useSendPosition";
import ActionGrid from "../ActionGrid";

const CLOCK_INTERVAL_MS = 60_000;

type Props = { transport: Transport; flags: LicenceFlags };

export default function TransportActions({ transport, flags }: Props): ReactNode {
  const { t } = useTranslation("transports");
  const { navigate } = useAppNavigation();
  const profile = useProfile();
  const now = useNow(CLOCK_INTERVAL_MS);
  const unreadCount = useUnreadCount(transport.id);
  const { sendPosition, isSending, errorMessage } = useSendPosition(transport.id);
  const canReport = canReportOnTransport(profile, transport);
  const isActive = isActiveStatus(transport.status);
  const params = { transportId: transport.id };

  return (
    <>
      <ActionGrid
        actions={[
          canReport &&
            isActive &&
            flags.events && {
              icon: "add-circle-outline",
              label: t("actions.reportEvent"),
              onPress: () => navigate("ReportEvent", params),
            },
          canReport &&
            flags.incidents &&
            acceptsIncidents(transport, now) && {
              icon: "warning-outline",
              label: t("actions.reportIncident"),
              onPress: () => navigate("ReportIncident", params),
            },
          flags.chat && {
            icon: "chatbubbles-outline",
            label: t("actions.chat"),
            badgeCount: unreadCount,
            onPress: () => navigate("Chat", { channelId: transport.id }),
          },
          flags.map && {
            icon: "map-outline",
            label: t("actions.fullMap"),
            onPress: () => navigate("TransportMap", params),
          },
          isAssignedDriver(profile, transport) &&
            isActive &&
            flags.gps && {
              icon: "locate-outline",
              label: t("actions.sendPosition"),
              isLoading: isSending,
              onPress: sendPosition,
            },
        ]}
      />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}
