import type { Attachment } from "@tallyway/domain/model/reports";
import { getErrorCode, ServerError } from "../firebase/serverError";
import { MISSING_FILE_CODE, REFUSED_FILE_CODE } from "../media/mediaStore";
import type { UploadFields } from "./queueBackend";
import { isRefusedItem, listPendingFiles, type FileError, type QueueItem } from "./queueItem";
import { fileItem } from "./receiptTasks";
import { runRequest } from "./runRequest";
import { isPermitted, type TaskContext, type TaskSelector } from "./sendTask";

/** Permanent errors of `MediaStore.put`. */
const FILE_ERROR_BY_CODE: Record<string, FileError> = {
  [MISSING_FILE_CODE]: "file_missing",
  [REFUSED_FILE_CODE]: "file_refused",
};

/** Returns the stored document's `remote_key`, or undefined when the report was stored without this file. */
async function updateAttachment(
  context: TaskContext,
  { id }: Attachment,
  fields: UploadFields,
): Promise<string | null | undefined> {
  const { backend } = context;
  if (await isPermitted(runRequest(context, (signal) => backend.updateAttachment(id, fields, signal))))
    return fields.remote_key;
  // `remote_key` can be set once, so a denial can mean that an earlier attempt arrived.
  const stored = await runRequest(context, () => backend.readAttachment(id));
  if (!stored || stored.remote_key !== null || stored.upload_state === fields.upload_state)
    return stored?.remote_key;
  throw new ServerError("permission-denied", `The rules deny the update of attachment ${id}`);
}

async function recordResult(
  context: TaskContext,
  item: QueueItem,
  file: Attachment,
  result: { remoteKey: string | null; fileError: FileError },
): Promise<void> {
  const upload_state = result.remoteKey ? "uploaded" : "failed";
  const storedKey = isRefusedItem(item)
    ? null
    : await updateAttachment(context, file, { upload_state, remote_key: result.remoteKey });
  await context.queue.updateItems([item], (currentItem) => {
    const { report, remote_keys, file_errors } = currentItem;
    // The decision changed meanwhile, so the result must be recorded in the other place.
    if (isRefusedItem(currentItem) !== isRefusedItem(item)) return null;
    if (storedKey) return { remote_keys: { ...remote_keys, [file.id]: storedKey }, last_error: null };
    if (storedKey === null)
      return { file_errors: { ...file_errors, [file.id]: result.fileError }, last_error: null };
    return { report: { ...report, attachments: report.attachments.filter(({ id }) => id !== file.id) } };
  });
}

/** Uploads and records in one task, because the server removes media that no document refers to. */
async function sendFile(context: TaskContext, itemId: string, file: Attachment): Promise<void> {
  const result: Parameters<typeof recordResult>[3] = { remoteKey: null, fileError: "file_refused" };
  try {
    result.remoteKey = await runRequest({ ...context, byteCount: 2 * file.size_bytes }, (signal) =>
      context.mediaStore.put(file.local_uri, file.mime, signal),
    );
  } catch (error) {
    const fileError = FILE_ERROR_BY_CODE[getErrorCode(error)];
    if (!fileError) throw error;
    result.fileError = fileError;
  }
  const item = context.queue.getItem(itemId);
  if (!item) return;
  if (isRefusedItem(item) && result.remoteKey)
    return fileItem(context, item, { ...item.remote_keys, [file.id]: result.remoteKey });
  await recordResult(context, item, file, result);
}

/** Signatures go first: they are small, and they are what a proof cannot do without. */
export const selectMediaTask: TaskSelector = ({ queue }, isDue) => {
  const getBackoffKey = (file: Attachment): string => `media:${file.id}`;
  const uploads = queue
    .listItems()
    .filter(({ stage }) => stage !== "unsent" && stage !== "refused")
    .flatMap((item) => listPendingFiles(item).map((file) => ({ item, file })))
    .filter(({ file }) => isDue(getBackoffKey(file)));
  const upload = uploads.find(({ file }) => file.kind === "signature") ?? uploads[0];
  if (!upload) return null;
  return {
    backoffKeys: [getBackoffKey(upload.file)],
    items: [upload.item],
    sendRequests: (context) => sendFile(context, upload.item.report.id, upload.file),
  };
};
