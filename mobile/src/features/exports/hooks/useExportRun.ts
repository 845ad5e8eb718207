import type { Transport } from "@tallyway/domain/model/transports";
import { useEffect, useRef, useState } from "react";
import { i18n } from "../../../i18n/i18n";
import { MIME_TYPES } from "../../../services/files/mimeTypes";
import { shareFile } from "../../../services/files/shareFile";
import { countTransports, loadTransports } from "../../dispatch/api/transportQueries";
import type { TransportQuery } from "../../dispatch/boardQuery";
import { getDay } from "../../dispatch/days";
import { describeServerError } from "../../dispatch/describeServerError";
import type { ExportFormat } from "../exportFormats";
import { ExportLimitError, type Omission } from "../exportTypes";

export interface ExportResult {
  fileName: string;
  exportedCount: number;
  omissions: Omission[];
}

type ExportRun =
  | { status: "idle"; errorMessage?: string }
  /** `totalCount` is null while the list loads. */
  | { status: "running"; doneCount: number; totalCount: number | null }
  | { status: "finished"; result: ExportResult; saveFile: () => Promise<void> };

interface ExportControls {
  run: ExportRun;
  startExport: (format: ExportFormat) => Promise<void>;
  cancelExport: () => void;
}

async function loadAllTransports(transportQuery: TransportQuery, maxCount: number): Promise<Transport[]> {
  // Firestore refuses a query limit above 10,000, so a count detects the excess.
  const transports = await loadTransports(transportQuery, maxCount);
  if (transports.length === maxCount && (await countTransports(transportQuery)) > maxCount)
    throw new ExportLimitError("transports", maxCount);
  return transports;
}

function describeExportError(error: unknown): string {
  return error instanceof ExportLimitError
    ? i18n.t(`exports:tooMany.${error.subject}`, { maxCount: error.maxCount })
    : describeServerError(error);
}

/** Unmounting cancels a running export. */
export function useExportRun(transportQuery: TransportQuery): ExportControls {
  const [run, setRun] = useState<ExportRun>({ status: "idle" });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport({ extension, maxCount, exportTransports }: ExportFormat): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current?.abort();
    controllerRef.current = controller;
    const updateRun = (nextRun: ExportRun): void => {
      if (!signal.aborted) setRun(nextRun);
    };
    try {
      updateRun({ status: "running", doneCount: 0, totalCount: null });
      const transports = await loadAllTransports(transportQuery, maxCount);
      const onProgress = (doneCount: number): void =>
        updateRun({ status: "running", doneCount, totalCount: transports.length });
      onProgress(0);
      const { bytes, omissions } = await exportTransports(transports, { signal, onProgress });
      if (signal.aborted) return;
      const fileName = `tallyway-${getDay(new Date().toISOString())}.${extension}`;
      const saveFile = (): Promise<void> => shareFile(fileName, bytes, MIME_TYPES[extension]);
      await saveFile();
      const exportedCount = transports.length - omissions.length;
      updateRun({ status: "finished", result: { fileName, exportedCount, omissions }, saveFile });
    } catch (error) {
      updateRun({ status: "idle", errorMessage: describeExportError(error) });
    } finally {
      controller.abort();
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setRun({ status: "idle" });
  }

  return { run, startExport, cancelExport };
}
