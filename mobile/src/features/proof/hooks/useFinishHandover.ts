import type { LicenceFlags } from "@tallyway/domain/model/companies";
import type { QuantityChange } from "@tallyway/domain/model/reports";
import type { TransportState } from "@tallyway/domain/model/transports";
import type { HandoverInput } from "@tallyway/domain/reports/reportInput";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import { useFormat } from "../../../i18n/useFormat";
import { getLatestFix } from "../../../services/sync/syncActions";
import { useProfile } from "../../../store/sessionStore";
import { useSaveReport } from "../../reports/hooks/useSaveReport";
import type { ProofDraft } from "../proofDraft";
import { signHandover } from "../signHandover";

interface HandoverFinisher {
  /** Resolves to true once the report is stored on the device. */
  finishHandover: (draft: ProofDraft, quantityChanges: QuantityChange[]) => Promise<boolean>;
  /** Remains true after a successful save, while the screen closes. */
  isFinishing: boolean;
  errorMessage: string | null;
}

export function useFinishHandover(
  state: TransportState,
  flags: LicenceFlags,
  stopId: string,
): HandoverFinisher {
  const { t } = useTranslation(["proof", "common"]);
  const format = useFormat();
  const { id: userId } = useProfile();
  const { submitReport, errorMessage } = useSaveReport(state.transport.id);
  const [status, setStatus] = useState<"idle" | "finishing" | "storage_failed">("idle");
  const isLockedRef = useRef(false);

  async function saveHandover(draft: ProofDraft, qty_changes: QuantityChange[]): Promise<boolean> {
    // Read once, so that the summary prints the time and position that the proof stores.
    const stamp = { occurredAt: draft.occurred_at ?? new Date().toISOString(), fix: getLatestFix() };
    const handover: HandoverInput = { kind: "handover", stop_id: stopId, qty_changes, signature: null };
    const input = flags.proof
      ? await signHandover(handover, draft, { state, flags, userId, ...stamp }, { t, format })
      : handover;
    const isSaved = (await submitReport(input, stamp)) !== null;
    if (isSaved && input.signature?.summary === null) {
      showToast({
        tone: "warning",
        message: t("summaryFailed.title"),
        description: t("summaryFailed.message"),
      });
    }
    return isSaved;
  }

  async function finishHandover(draft: ProofDraft, quantityChanges: QuantityChange[]): Promise<boolean> {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    setStatus("finishing");
    try {
      if (await saveHandover(draft, quantityChanges)) return true;
      setStatus("idle");
    } catch {
      setStatus("storage_failed");
    }
    isLockedRef.current = false;
    return false;
  }

  return {
    finishHandover,
    isFinishing: status === "finishing",
    errorMessage: status === "storage_failed" ? t("errors.storage") : errorMessage,
  };
}
