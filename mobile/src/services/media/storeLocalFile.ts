import { LIMITS } from "@tallyway/domain/limits";
import type { MediaType } from "@tallyway/domain/model/reports";
import type { ReportFile } from "@tallyway/domain/reports/reportInput";
import { randomUUID } from "expo-crypto";
import { requireUserId } from "../auth/requireUserId";
import { createFileName } from "./fileNames";
import { localFiles } from "./localFiles";

/** Copies a `file:`, `blob:` or base64 `data:` URI to durable storage, where a draft or a report keeps it. */
export async function storeLocalFile(sourceUri: string, mime: MediaType): Promise<ReportFile> {
  const localUri = createFileName(requireUserId(), Date.now(), randomUUID(), mime);
  const sizeBytes = await localFiles.copyFile(sourceUri, localUri, mime);
  if (sizeBytes === 0 || sizeBytes > LIMITS.maxFileBytes) {
    await localFiles.removeFile(localUri);
    throw new RangeError(`File size ${sizeBytes} is outside 1 to maxFileBytes ${LIMITS.maxFileBytes}`);
  }
  return { local_uri: localUri, mime, size_bytes: sizeBytes };
}
