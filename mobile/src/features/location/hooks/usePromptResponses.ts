import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import { navigationRef, useAppNavigation } from "../../../navigation/useAppNavigation";
import { confirmStopPrompt } from "../../../services/location/confirmStopPrompt";
import { promptNotifier } from "../../../services/notifications/promptNotifier";
import type { PromptResponse } from "../../../services/notifications/promptNotifierTypes";

/** Opens the transport of a tapped prompt notification, after reporting the prompt if it was confirmed. */
export function usePromptResponses(): void {
  const { t } = useTranslation(["location", "common"]);
  const { navigate } = useAppNavigation();
  useEffect(() => {
    async function handleResponse({ transportId, stopId, isConfirmed }: PromptResponse): Promise<void> {
      try {
        const prompt = isConfirmed ? await confirmStopPrompt(transportId, stopId) : null;
        if (prompt) showToast({ message: t(`prompt.saved.${prompt.type}`) });
      } catch {
        showToast({ tone: "danger", message: t("common:errors.saveFailed") });
      }
      if (navigationRef.isReady()) navigate("TransportDetail", { transportId });
    }
    return promptNotifier?.subscribeToResponses((response) => void handleResponse(response));
  }, [navigate, t]);
}
