import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Screen from "../../../components/Screen";
import ErrorState from "../../../components/ui/ErrorState";
import { useRouteParams } from "../../../navigation/useRouteParams";
import TransportBundleGate from "../../transports/components/TransportBundleGate";
import ProofFlow from "../components/ProofFlow";

export default function ProofScreen(): ReactElement {
  const { t } = useTranslation(["proof", "common"]);
  const { transportId, stopId } = useRouteParams("Proof");
  return (
    <TransportBundleGate transportId={transportId} title={t("title")}>
      {(bundle, flags) => {
        const stop = bundle.stops.find((candidate) => candidate.id === stopId);
        return stop ? (
          <ProofFlow key={stop.id} state={bundle} flags={flags} stop={stop} />
        ) : (
          <Screen title={t("title")}>
            <ErrorState message={t("common:failureReason.stop_not_found")} />
          </Screen>
        );
      }}
    </TransportBundleGate>
  );
}
