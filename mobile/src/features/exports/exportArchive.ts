import { createFileNameAllocator } from "@tallyway/domain/exports/reportFileNames";
import { LIMITS } from "@tallyway/domain/limits";
import type { Transport } from "@tallyway/domain/model/transports";
import pMap from "p-map";
import { i18n } from "../../i18n/i18n";
import { getErrorCode } from "../../services/firebase/serverError";
import { fetchReport } from "./api";
import { describeOmission } from "./describeOmission";
import type { ExportContent, ExportOptions, Omission } from "./exportTypes";

const REQUEST_CONCURRENCY = 4;

type Download = { reference: string; bytes: Uint8Array } | Omission;

/** A failure that concerns only this transport is an omission; any other failure ends the export. */
async function downloadReport({ id, reference }: Transport, signal: AbortSignal): Promise<Download> {
  try {
    return { reference, bytes: await fetchReport(id, signal) };
  } catch (error) {
    const code = getErrorCode(error);
    if (code === "not-found") return { reference, reason: "unavailable" };
    if (code === "internal") return { reference, reason: "failed" };
    throw error;
  }
}

export async function exportArchive(
  transports: Transport[],
  { signal, onProgress }: ExportOptions,
): Promise<ExportContent> {
  const { strToU8, zipSync } = await import("fflate");
  let doneCount = 0;
  let totalBytes = 0;
  const isOverLimit = (): boolean => totalBytes > LIMITS.maxArchiveBytes;
  const downloads = await pMap(
    transports,
    async (transport): Promise<Download> => {
      const overflow: Omission = { reference: transport.reference, reason: "archive_full" };
      const download = isOverLimit() ? overflow : await downloadReport(transport, signal);
      onProgress(++doneCount);
      if (!("bytes" in download)) return download;
      totalBytes += download.bytes.length;
      return isOverLimit() ? overflow : download;
    },
    { concurrency: REQUEST_CONCURRENCY },
  );

  const allocateFileName = createFileNameAllocator();
  const reports = downloads.filter((download) => "bytes" in download);
  const files = Object.fromEntries(
    reports.map(({ reference, bytes }) => [allocateFileName(reference), bytes]),
  );
  const omissions = downloads.filter((download) => "reason" in download);
  if (omissions.length > 0)
    files[`${i18n.t("exports:omissions.name")}.txt`] = strToU8(omissions.map(describeOmission).join("\r\n"));
  // The PDFs are already compressed.
  return { bytes: zipSync(files, { level: 0 }), omissions };
}
