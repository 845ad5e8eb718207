import type { Report } from "@tallyway/domain/model/reports";
import type { PrepareResult } from "@tallyway/domain/reports/prepareReport";
import type { ReportInput } from "@tallyway/domain/reports/reportInput";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { startTransition, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import { showToast } from "../../../components/feedback/toast";
import { saveReport } from "../../../services/sync/syncActions";
import { useIsOnline } from "../../../store/networkStore";
import { startDoubleTapGuard } from "../doubleTapGuard";
import { isFutureTime } from "../reportFormFields";

type SaveOptions = Parameters<typeof saveReport>[2];

export interface ReportSaver {
  /** Resolves with the report once it is stored on the device, or with null when it was not saved. */
  submitReport: (input: ReportInput, options?: SaveOptions) => Promise<Report | null>;
  isSaving: boolean;
  /** Why the last `submitReport` failed, in the user's language. */
  errorMessage: string | null;
}

function playHaptic(type: NotificationFeedbackType): void {
  // A device without a vibration motor must not turn a saved report into an error.
  notificationAsync(type).catch(() => undefined);
}

export function useSaveReport(transportId: string): ReportSaver {
  const { t } = useTranslation(["reports", "common"]);
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A second tap can arrive before `isSaving` has disabled the button.
  const isLocked = useRef(false);

  function showError(message: string): null {
    playHaptic(NotificationFeedbackType.Error);
    setErrorMessage(message);
    return null;
  }

  async function saveInConfirmedOrder(
    input: ReportInput,
    options: SaveOptions,
  ): Promise<PrepareResult | null> {
    const result = await saveReport(transportId, input, options);
    if (result.ok || result.reason !== "stop_order_unconfirmed") return result;
    const isConfirmed = await requestConfirmation({
      title: t("outOfOrder.title"),
      message: t("outOfOrder.message"),
      confirmLabel: t("outOfOrder.confirm"),
    });
    return isConfirmed ? saveReport(transportId, input, { ...options, isOutOfOrderConfirmed: true }) : null;
  }

  async function submitReport(input: ReportInput, options?: SaveOptions): Promise<Report | null> {
    if (isLocked.current) return null;
    isLocked.current = true;
    // An urgent update would render before the report's request starts.
    startTransition(() => {
      setIsSaving(true);
      setErrorMessage(null);
    });
    try {
      const isDetected = input.kind === "event" && input.is_detected;
      if (!isDetected && isFutureTime(options?.occurredAt)) return showError(t("errors.actualTimeInFuture"));
      const result = await saveInConfirmedOrder(input, options);
      if (result === null) return null;
      if (!result.ok) return showError(t(`common:failureReason.${result.reason}`));
      startDoubleTapGuard();
      playHaptic(NotificationFeedbackType.Success);
      showToast({ message: t("saved.title"), description: isOnline ? undefined : t("saved.offline") });
      return result.report;
    } catch {
      return showError(t("errors.storage"));
    } finally {
      isLocked.current = false;
      setIsSaving(false);
    }
  }

  return { submitReport, isSaving, errorMessage };
}
