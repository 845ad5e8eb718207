import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import { getNextAction } from "@tallyway/domain/transports/nextAction";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { useProfile } from "../../../store/sessionStore";
import DispatchActions from "../../dispatch/components/DispatchActions";
import TransportDetailContent from "../components/detail/TransportDetailContent";
import TransportNextAction from "../components/detail/TransportNextAction";
import TransportBundleGate from "../components/TransportBundleGate";

export default function TransportDetailScreen(): ReactNode {
  const { t } = useTranslation("transports");
  const { transportId } = useRouteParams("TransportDetail");
  const profile = useProfile();
  return (
    <TransportBundleGate transportId={transportId} title={t("detail.title")}>
      {(bundle, flags) => {
        const action = canReportOnTransport(profile, bundle.transport) ? getNextAction(bundle, flags) : null;
        return (
          <Screen
            key={transportId}
            title={bundle.transport.reference}
            footer={action ? <TransportNextAction bundle={bundle} action={action} /> : undefined}
          >
            <TransportDetailContent key={bundle.transport.id} bundle={bundle} flags={flags} isReferenceHidden>
              {profile.role !== "driver" && <DispatchActions bundle={bundle} />}
            </TransportDetailContent>
          </Screen>
        );
      }}
    </TransportBundleGate>
  );
}
