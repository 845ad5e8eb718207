import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useRouteParams } from "../../../navigation/useRouteParams";
import StopGate from "../../transports/components/StopGate";
import ProofFlow from "../components/ProofFlow";

export default function ProofScreen(): ReactElement {
  const { t } = useTranslation("proof");
  const { transportId, stopId } = useRouteParams("Proof");
  return (
    <StopGate transportId={transportId} stopId={stopId} title={t("title")}>
      {(bundle, flags, stop) => <ProofFlow key={stop.id} state={bundle} flags={flags} stop={stop} />}
    </StopGate>
  );
}
