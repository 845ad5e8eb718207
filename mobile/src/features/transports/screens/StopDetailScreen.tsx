import { canReportOnTransport } from "@tallyway/domain/access/visibility";
import { getNextActionAtStop } from "@tallyway/domain/transports/nextAction";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import { useRouteParams } from "../../../navigation/useRouteParams";
import { useProfile } from "../../../store/sessionStore";
import NextActionBar from "../components/NextActionBar";
import StopDetailContent from "../components/stop/StopDetailContent";
import StopGate from "../components/StopGate";

export default function StopDetailScreen(): ReactNode {
  const { t } = useTranslation("transports");
  const { transportId, stopId } = useRouteParams("StopDetail");
  const profile = useProfile();
  return (
    <StopGate transportId={transportId} stopId={stopId} title={t("stop.screenTitle")}>
      {(bundle, flags, stop) => {
        const { transport } = bundle;
        const action = canReportOnTransport(profile, transport)
          ? getNextActionAtStop(transport.status, stop, flags)
          : null;
        return (
          <Screen
            key={stop.id}
            title={t("stop.number", { seq: stop.seq })}
            subtitle={transport.reference}
            footer={action ? <NextActionBar bundle={bundle} action={action} /> : undefined}
          >
            <StopDetailContent bundle={bundle} flags={flags} stop={stop} />
          </Screen>
        );
      }}
    </StopGate>
  );
}
