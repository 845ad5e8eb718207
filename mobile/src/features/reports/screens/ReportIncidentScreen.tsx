import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDraft } from "../../../hooks/useDraft";
import { useRouteParams } from "../../../navigation/useRouteParams";
import TransportBundleGate from "../../transports/components/TransportBundleGate";
import IncidentForm from "../components/IncidentForm";
import type { IncidentFormValues } from "../incidentFormValues";

export default function ReportIncidentScreen(): ReactNode {
  const { t } = useTranslation("reports");
  const params = useRouteParams("ReportIncident");
  const { transportId, stopId, type, failsStop } = params;
  // Each entry point has its own draft, so that one stop's photos never appear in another stop's report.
  const draftKey = ["incident", transportId, stopId, type, failsStop].join(":");
  const draft = useDraft<IncidentFormValues | null>(draftKey, null);
  return (
    <TransportBundleGate
      transportId={transportId}
      title={t("incident.title")}
      feature="incidents"
      isLoading={!draft.isLoaded}
    >
      {(bundle, flags) => (
        <IncidentForm key={draftKey} bundle={bundle} flags={flags} params={params} draft={draft} />
      )}
    </TransportBundleGate>
  );
}
