import { LIMITS } from "@tallyway/domain/limits";
import type { Principal } from "@tallyway/domain/model/companies";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { requestConfirmation } from "../../../components/feedback/confirmation";
import { useAppNavigation } from "../../../navigation/useAppNavigation";
import { useHardwareBack } from "../../../navigation/useHardwareBack";
import { useFileImport } from "../../photos/hooks/useFileImport";
import { usePageRecognition } from "../hooks/usePageRecognition";
import { EMPTY_SCAN_DRAFT, isScanDraftEmpty, type ScanDraft } from "../scanDraft";
import ScanCamera from "./ScanCamera";
import ScanForm from "./ScanForm";
import ScanPages from "./ScanPages";

interface Props {
  /** Those with `scan_intake`. */
  principals: Principal[];
  draft: ScanDraft;
  setDraft: (getDraft: (draft: ScanDraft) => ScanDraft) => void;
  clearDraft: () => Promise<void>;
}

/** Switches between the camera and the form. Recognition keeps running under both. */
export default function ScanFlow({ principals, draft, setDraft, clearDraft }: Props): ReactElement {
  const { t } = useTranslation(["scan", "common"]);
  const { goBack } = useAppNavigation();
  // A restored draft opens on the form, so that pages of another paper are not appended unnoticed.
  const [isRestored, setIsRestored] = useState(!isScanDraftEmpty(draft));
  const [isCameraOpen, setIsCameraOpen] = useState(!isRestored);
  const [retakeIndex, setRetakeIndex] = useState<number | null>(null);
  const [liveBarcodes, setLiveBarcodes] = useState<string[]>([]);
  const recognition = usePageRecognition(draft.pages);

  const addBarcode = useCallback((barcode: string): void => {
    setLiveBarcodes((barcodes) => (barcodes.includes(barcode) ? barcodes : [barcode, ...barcodes]));
  }, []);

  function updateDraft(fields: Partial<ScanDraft>): void {
    setDraft((current) => ({ ...current, ...fields }));
  }

  function addPage(newPage: ReportFile): void {
    setDraft(({ pages, ...fields }) => ({
      ...fields,
      pages:
        retakeIndex === null
          ? [...pages, newPage]
          : pages.map((page, index) => (index === retakeIndex ? newPage : page)),
    }));
    if (retakeIndex !== null) setIsCameraOpen(false);
  }

  function openCamera(index: number | null): void {
    setRetakeIndex(index);
    setIsCameraOpen(true);
  }

  async function discardScan(): Promise<void> {
    const dialog = {
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("common:actions.discard"),
    };
    if (!isScanDraftEmpty(draft) && !(await requestConfirmation({ ...dialog, isDestructive: true }))) return;
    updateDraft(EMPTY_SCAN_DRAFT);
    setLiveBarcodes([]);
    setIsRestored(false);
    openCamera(null);
  }

  const fileImport = useFileImport({
    remainingCount: retakeIndex === null ? LIMITS.maxPhotosPerReport - draft.pages.length : 1,
    onAdd: addPage,
  });

  const closeCamera = isScanDraftEmpty(draft) ? goBack : (): void => setIsCameraOpen(false);
  useHardwareBack(isCameraOpen ? closeCamera : undefined);

  return isCameraOpen ? (
    <ScanCamera
      pages={draft.pages}
      retakeIndex={retakeIndex}
      latestBarcode={liveBarcodes[0]}
      fileImport={fileImport}
      onBarcode={addBarcode}
      onContinue={() => setIsCameraOpen(false)}
      onClose={closeCamera}
    />
  ) : (
    <ScanForm
      {...{ draft, isRestored, principals, recognition, liveBarcodes }}
      isImporting={fileImport.isProcessing}
      pagesField={
        <ScanPages
          pages={draft.pages}
          errorMessage={fileImport.errorMessage}
          onChange={(pages) => updateDraft({ pages })}
          onOpenCamera={openCamera}
        />
      }
      onChange={updateDraft}
      onDiscard={() => void discardScan()}
      onSaved={clearDraft}
    />
  );
}
