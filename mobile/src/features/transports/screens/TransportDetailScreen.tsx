import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import { getNextAction } from "@tallyway/domain/transports/nextAction";
import { lazy, Suspense, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { useProfile } from "../../../store/sessionStore";
import TransportDetailContent from "../components/detail/TransportDetailContent";
import TransportNextAction from "../components/detail/TransportNextAction";
import TransportBundleGate from "../components/TransportBundleGate";

// Drivers never see these actions, so their web build does not load them.
const DispatchActions = lazy(() => import("../../dispatch/components/DispatchActions"));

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
            <TransportDetailContent bundle={bundle} flags={flags} isReferenceHidden>
              {profile.role !== "driver" && (
                <Suspense>
                  <DispatchActions bundle={bundle} />
                </Suspense>
              )}
            </TransportDetailContent>
          </Screen>
        );
      }}
    </TransportBundleGate>
  );
}
