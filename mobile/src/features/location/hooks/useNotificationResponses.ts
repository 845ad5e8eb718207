import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import { navigationRef, useAppNavigation } from "../../../navigation/useAppNavigation";
import { confirmStopPrompt } from "../../../services/location/confirmStopPrompt";
import { localNotifier } from "../../../services/notifications/localNotifier";
import type { NotificationResponse } from "../../../services/notifications/localNotifierTypes";

/** A notification can launch the app, and then its response precedes the navigator. */
function waitForNavigator(): Promise<void> {
  return new Promise((resolve) => {
    if (navigationRef.isReady()) return resolve();
    const unsubscribe = navigationRef.addListener("ready", () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Opens the transport of a tapped notification, after reporting the prompt if it was confirmed. */
export function useNotificationResponses(): void {
  const { t } = useTranslation(["location", "common"]);
  const { navigate } = useAppNavigation();
  useEffect(() => {
    async function handleResponse({ transportId, confirmedStopId }: NotificationResponse): Promise<void> {
      try {
        const prompt = confirmedStopId ? await confirmStopPrompt(transportId, confirmedStopId) : null;
        if (prompt) showToast({ message: t(`prompt.saved.${prompt.type}`) });
      } catch {
        showToast({ tone: "danger", message: t("common:errors.saveFailed") });
      }
      await waitForNavigator();
      navigate("TransportDetail", { transportId });
    }
    return localNotifier?.subscribeToResponses((response) => void handleResponse(response));
  }, [navigate, t]);
}
