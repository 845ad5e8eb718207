import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDraft } from "../../../hooks/useDraft";
import { useRouteParams } from "../../../navigation/useRouteParams";
import TransportBundleGate from "../../transports/components/TransportBundleGate";
import EventForm from "../components/EventForm";
import type { EventFormValues } from "../eventFormValues";

export default function ReportEventScreen(): ReactNode {
  const { t } = useTranslation("reports");
  const { transportId, stopId } = useRouteParams("ReportEvent");
  const draftKey = ["event", transportId, stopId].join(":");
  const draft = useDraft<EventFormValues | null>(draftKey, null);
  return (
    <TransportBundleGate
      transportId={transportId}
      title={t("event.title")}
      feature="events"
      isLoading={!draft.isLoaded}
    >
      {(bundle, flags) => (
        <EventForm key={draftKey} bundle={bundle} flags={flags} stopId={stopId} draft={draft} />
      )}
    </TransportBundleGate>
  );
}
