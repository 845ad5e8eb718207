import { isRefusedItem, listPendingFiles, type QueueItem } from "./queueItem";

/** `sent`: the server has the report and its files; the item only waits for the cache to include it. */
export type ItemState = "queued" | "failed" | "sent";

export function getItemState(item: QueueItem): ItemState {
  if (item.stage === "unsent") return "queued";
  if (isRefusedItem(item) || Object.keys(item.file_errors).length > 0) return "failed";
  return listPendingFiles(item).length > 0 ? "queued" : "sent";
}

export function countItems(items: readonly QueueItem[], state: ItemState): number {
  return items.reduce((count, item) => count + Number(getItemState(item) === state), 0);
}
