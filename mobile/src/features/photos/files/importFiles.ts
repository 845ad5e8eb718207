import { LIMITS } from "@tallyway/domain/limits";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { filetypemime } from "magic-bytes.js";
import { storeLocalFile } from "../../../services/media/storeLocalFile";
import { compressPhoto } from "./compressPhoto";
import { readFileHeader, removeTemporaryFile } from "./deviceFiles";
import { FileError } from "./fileError";

/** The length of `%PDF`. The server accepts a PDF only when it starts with that signature. */
const PDF_SIGNATURE_BYTES = 4;

/** Compresses the temporary image at `sourceUri` into durable storage and removes the source. */
export async function importPhoto(sourceUri: string): Promise<ReportFile> {
  const jpegUri = await compressPhoto(sourceUri)
    .catch((cause: unknown) => Promise.reject(new FileError("unreadable_image", { cause })))
    .finally(() => removeTemporaryFile(sourceUri));
  return storeLocalFile(jpegUri, "image/jpeg").finally(() => removeTemporaryFile(jpegUri));
}

/** Checks the content and size of the temporary file at `sourceUri` and moves it into durable storage. */
export async function importPdf(sourceUri: string): Promise<ReportFile> {
  try {
    const { sizeBytes, header } = await readFileHeader(sourceUri, PDF_SIGNATURE_BYTES);
    if (!filetypemime(header).includes("application/pdf")) throw new FileError("not_pdf");
    if (sizeBytes > LIMITS.maxFileBytes) throw new FileError("pdf_too_large");
    return await storeLocalFile(sourceUri, "application/pdf");
  } finally {
    removeTemporaryFile(sourceUri);
  }
}
