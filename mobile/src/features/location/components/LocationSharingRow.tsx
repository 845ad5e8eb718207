import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import SwitchRow from "../../../components/ui/SwitchRow";
import { setSharingEnabled } from "../../../services/location/locationActions";
import { useLocationStore, type LocationState } from "../../../store/locationStore";

function selectSharingStatus(
  state: LocationState,
): "disabled" | "idle" | "notPermitted" | "active" | "whileOpen" {
  if (!state.isSharingEnabled) return "disabled";
  if (state.workStatus !== "in_progress") return "idle";
  if (state.permission !== "granted") return "notPermitted";
  return state.isBackgroundActive ? "active" : "whileOpen";
}

export default function LocationSharingRow(): ReactElement | null {
  const { t } = useTranslation(["location", "common"]);
  const isLoaded = useLocationStore((state) => state.userId !== null);
  const status = useLocationStore(selectSharingStatus);
  if (!isLoaded) return null;
  return (
    <SwitchRow
      icon="navigate-outline"
      label={t("sharing.label")}
      description={t(`sharing.${status}`)}
      value={status !== "disabled"}
      onChange={(isEnabled) =>
        setSharingEnabled(isEnabled).catch(() =>
          showToast({ tone: "danger", message: t("common:errors.saveFailed") }),
        )
      }
    />
  );
}
