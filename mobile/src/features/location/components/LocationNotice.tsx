import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import { useShallow } from "zustand/react/shallow";
import Badge from "../../../components/ui/Badge";
import Notice from "../../../components/ui/Notice";
import {
  logLocationError,
  requestLocationPermission,
  showBackgroundDisclosure,
} from "../../../services/location/locationActions";
import { useLocationStore } from "../../../store/locationStore";

/** Says what is missing without location access, and whether the position is being shared. */
export default function LocationNotice(): ReactElement | null {
  const { t } = useTranslation("location");
  const state = useLocationStore(useShallow(({ currentFix, trackers, ...slowFields }) => slowFields));
  const { permission, backgroundPermission, workStatus } = state;
  if (permission === null || workStatus === "none") return null;

  if (permission !== "granted") {
    if (permission === "undetermined" && workStatus === "requested") return null;
    const common = { tone: "warning", icon: "location-outline", title: t("permission.title") } as const;
    if (permission === "blocked" && Platform.OS === "web")
      return <Notice {...common} message={t("permission.blockedInBrowser")} />;
    return (
      <Notice
        {...common}
        message={t("permission.message")}
        actionLabel={t(permission === "blocked" ? "permission.openSettings" : "permission.allow")}
        onAction={() =>
          (permission === "blocked" ? Linking.openSettings() : requestLocationPermission()).catch(
            logLocationError,
          )
        }
      />
    );
  }
  if (state.isFixUnavailable)
    return (
      <Notice tone="warning" icon="location-outline" title={t("noFix.title")} message={t("noFix.message")} />
    );
  if (workStatus !== "in_progress") return null;
  if (!state.isSharingEnabled) return <Badge icon="eye-off-outline" label={t("sharing.off")} />;
  if (backgroundPermission !== null && backgroundPermission !== "granted")
    return (
      <Notice
        icon="radio-outline"
        message={t("sharing.whileOpen")}
        actionLabel={t("sharing.enableBackground")}
        onAction={showBackgroundDisclosure}
      />
    );
  return (
    <Badge
      tone="success"
      icon="radio-outline"
      label={t(state.isBackgroundActive ? "sharing.active" : "sharing.whileOpen")}
    />
  );
}
