import { LIMITS } from "@tallyway/domain/limits";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { removeTemporaryFile } from "../files/deviceFiles";
import { FileError } from "../files/fileError";
import { importPdf, importPhoto } from "../files/importFiles";
import { pickImageUris, pickPdfUris } from "../files/pickFiles";

const MAX_FILE_MEGABYTES = LIMITS.maxFileBytes / 2 ** 20;

export interface FileImportOptions {
  remainingCount: number;
  /** Called for each file as soon as it is in durable storage. */
  onAdd: (file: ReportFile) => void;
}

export interface FileImport {
  importCapture: (uri: string) => Promise<void>;
  openGallery: () => void;
  openPdfPicker: () => void;
  isProcessing: boolean;
  errorMessage: string | null;
}

/** Imports captured and picked files. A refused file sets `errorMessage` and does not stop the others. */
export function useFileImport({ remainingCount, onAdd }: FileImportOptions): FileImport {
  const { t } = useTranslation("photos");
  const [runningImportCount, setRunningImportCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const onAddRef = useRef(onAdd);
  useLayoutEffect(() => {
    onAddRef.current = onAdd;
  });

  function showError(error: unknown): void {
    const code = error instanceof FileError ? error.code : "storage_failed";
    setErrorMessage(t(`errors.${code}`, { megabytes: MAX_FILE_MEGABYTES }));
  }

  async function importUris(uris: string[], importFile: typeof importPhoto): Promise<void> {
    const surplusUris = uris.slice(remainingCount);
    surplusUris.forEach(removeTemporaryFile);
    setErrorMessage(surplusUris.length > 0 ? t("errors.tooMany", { count: surplusUris.length }) : null);
    setRunningImportCount((count) => count + 1);
    // Sequential, because each decoded camera image takes tens of megabytes.
    for (const uri of uris.slice(0, remainingCount)) {
      await importFile(uri).then((file) => onAddRef.current(file), showError);
    }
    setRunningImportCount((count) => count - 1);
  }

  return {
    importCapture: (uri) => importUris([uri], importPhoto),
    openGallery: () =>
      void pickImageUris(remainingCount).then((uris) => importUris(uris, importPhoto), showError),
    openPdfPicker: () => void pickPdfUris().then((uris) => importUris(uris, importPdf), showError),
    isProcessing: runningImportCount > 0,
    errorMessage,
  };
}
