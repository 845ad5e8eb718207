import { selectPositionStamp } from "@tallyway/domain/reports/positionStamp";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { requestCurrentFix } from "../../../services/location/requestCurrentFix";
import { useSaveReport } from "../../reports/hooks/useSaveReport";

interface PositionSender {
  sendPosition: () => void;
  isSending: boolean;
  errorMessage: string | null;
}

/** The only report that waits for a fix, since it has no other content. */
export function useSendPosition(transportId: string): PositionSender {
  const { t } = useTranslation("transports");
  const { submitReport, errorMessage } = useSaveReport(transportId);
  const [status, setStatus] = useState<"idle" | "locating" | "no_fix">("idle");

  async function sendPosition(): Promise<void> {
    setStatus("locating");
    const fix = selectPositionStamp(await requestCurrentFix(), new Date().toISOString());
    if (fix) await submitReport({ kind: "event", type: "position" }, { fix });
    setStatus(fix ? "idle" : "no_fix");
  }

  return {
    sendPosition: () => void sendPosition(),
    isSending: status === "locating",
    errorMessage: status === "no_fix" ? t("detail.noFix") : errorMessage,
  };
}
