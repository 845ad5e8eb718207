import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import AppText from "../../../components/ui/AppText";
import Button from "../../../components/ui/Button";
import DetailLine from "../../../components/ui/DetailLine";
import Sheet from "../../../components/ui/Sheet";
import { getDependencies } from "../../../dependencies";
import { answerBackgroundDisclosure, logLocationError } from "../../../services/location/locationActions";
import {
  selectNeedsBackgroundFixes,
  useLocationStore,
  type LocationState,
} from "../../../store/locationStore";
import { useNotificationResponses } from "../hooks/useNotificationResponses";

function selectIsDisclosureVisible(state: LocationState): boolean {
  if (state.backgroundPermission === null || state.backgroundPermission === "granted") return false;
  return selectNeedsBackgroundFixes(state) && (state.isDisclosureRequested || !state.hasAnsweredDisclosure);
}

/** Shows the background location disclosure when it is first needed, and again on request. */
export default function LocationDisclosureHost(): ReactElement {
  const { t } = useTranslation("location");
  const isVisible = useLocationStore(selectIsDisclosureVisible);
  const isBlocked = useLocationStore((state) => state.backgroundPermission === "blocked");
  const { LocationSourceControls } = getDependencies().geo;
  useNotificationResponses();

  const handleDecline = (): void => void answerBackgroundDisclosure(false).catch(logLocationError);
  const handleAccept = async (): Promise<void> => {
    await answerBackgroundDisclosure(true);
    if (isBlocked && useLocationStore.getState().backgroundPermission !== "granted")
      await Linking.openSettings();
  };

  return (
    <>
      <Sheet
        isVisible={isVisible}
        title={t("disclosure.title")}
        onClose={handleDecline}
        footer={
          <>
            <Button
              label={t(isBlocked ? "permission.openSettings" : "disclosure.accept")}
              onPress={() => handleAccept().catch(logLocationError)}
            />
            <Button variant="text" label={t("disclosure.decline")} onPress={handleDecline} />
          </>
        }
      >
        <AppText>{t("disclosure.purpose")}</AppText>
        <DetailLine icon="time-outline" text={t("disclosure.period")} />
        <DetailLine icon="people-outline" text={t("disclosure.audience")} />
        <DetailLine icon="toggle-outline" text={t("disclosure.control")} />
        <AppText variant="bodyStrong">{t("disclosure.nextStep")}</AppText>
      </Sheet>
      {LocationSourceControls && <LocationSourceControls />}
    </>
  );
}
