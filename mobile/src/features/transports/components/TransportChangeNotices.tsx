import type { Transport } from "@tallyway/domain/model/transports";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import { useAssignedTransports } from "../../../hooks/useAssignedTransports";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { localNotifier } from "../../../services/notifications/localNotifier";
import { useProfile } from "../../../store/sessionStore";
import { CHANGE_APPEARANCE } from "../changeAppearance";
import { useSeenRevisionSync } from "../hooks/useSeenRevisionSync";
import { listTransportChanges, type TransportChange } from "../transportChanges";

/** Announces assignments, changed stops and cancellations on any screen, and reports opened ones to the server. */
export default function TransportChangeNotices(): null {
  const { t } = useTranslation("transports");
  const navigation = useAppNavigation();
  const profile = useProfile();
  const { status, bundles } = useAssignedTransports();
  const previousTransports = useRef<Transport[] | null>(null);
  useSeenRevisionSync(profile.id, status === "ready" ? bundles : null);

  const announceChange = useEffectEvent(({ transport, type }: TransportChange): void => {
    const title = t(`change.${type}.title`);
    void localNotifier?.showTransportNotice(transport.id, { title, body: transport.reference });
    showToast({
      message: title,
      description: transport.reference,
      tone: CHANGE_APPEARANCE[type].tone,
      onPress:
        type === "unassigned"
          ? undefined
          : () => navigation.navigate("TransportDetail", { transportId: transport.id }),
    });
  });

  useEffect(() => {
    if (status !== "ready") return;
    const transports = bundles.map((bundle) => bundle.transport);
    for (const change of listTransportChanges(previousTransports.current ?? transports, transports))
      announceChange(change);
    previousTransports.current = transports;
  }, [status, bundles]);

  return null;
}
