import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDraft } from "../../../hooks/useDraft";
import { useRouteParams } from "../../../navigation/useRouteParams";
import StopGate from "../../transports/components/StopGate";
import VolumesForm from "../components/VolumesForm";
import type { VolumesFormValues } from "../volumesFormValues";

export default function CorrectVolumesScreen(): ReactNode {
  const { t } = useTranslation("reports");
  const { transportId, stopId } = useRouteParams("CorrectVolumes");
  const draft = useDraft<VolumesFormValues | null>(`volumes:${transportId}:${stopId}`, null);
  return (
    <StopGate
      transportId={transportId}
      stopId={stopId}
      title={t("volumes.title")}
      feature="deviations"
      isLoading={!draft.isLoaded}
    >
      {(bundle, flags, stop) => (
        <VolumesForm key={stop.id} bundle={bundle} flags={flags} stop={stop} draft={draft} />
      )}
    </StopGate>
  );
}
