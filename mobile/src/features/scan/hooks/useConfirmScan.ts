import type { PrepareResult } from "@tallyway/domain/reports/prepareReport";
import type { ScanTarget } from "@tallyway/domain/scan/resolveScanTarget";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "../../../components/feedback/toast";
import { saveReport, saveScan } from "../../../services/sync/syncActions";
import { useIsOnline } from "../../../store/networkStore";
import { buildScannedTransport, type ScanDraft } from "../scanDraft";

interface ScanConfirmer {
  /** Resolves to the transport's id once the scan is stored on the device, or to null when it was not saved. */
  confirmScan: (draft: ScanDraft, target: ScanTarget) => Promise<string | null>;
  /** Remains true after a successful save, while the screen closes. */
  isSaving: boolean;
  errorMessage: string | null;
}

async function storeScan(draft: ScanDraft, target: ScanTarget): Promise<PrepareResult> {
  return target.matchingTransport
    ? saveReport(target.matchingTransport.id, { kind: "scan_pages", pages: draft.pages })
    : saveScan(buildScannedTransport(draft, target, randomUUID), draft.pages);
}

export function useConfirmScan(): ScanConfirmer {
  const { t } = useTranslation(["scan", "common"]);
  const isOnline = useIsOnline();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isLockedRef = useRef(false);

  async function confirmScan(draft: ScanDraft, target: ScanTarget): Promise<string | null> {
    if (isLockedRef.current) return null;
    isLockedRef.current = true;
    setIsSaving(true);
    if (target.matchingTransport && draft.pages.length === 0) return target.matchingTransport.id;

    const result = await storeScan(draft, target).catch(() => null);
    if (result?.ok) {
      showToast({
        message: target.matchingTransport
          ? t("saved.attached", { count: draft.pages.length })
          : t("saved.created"),
        description: isOnline ? undefined : t("saved.offline"),
      });
      return result.state.transport.id;
    }
    setErrorMessage(t(result ? `common:failureReason.${result.reason}` : "errors.storage"));
    setIsSaving(false);
    isLockedRef.current = false;
    return null;
  }

  return { confirmScan, isSaving, errorMessage };
}
