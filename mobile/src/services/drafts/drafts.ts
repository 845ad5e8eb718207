import {
  getStorageKey,
  listStoredIds,
  parseStoredValue,
  type KeyValueStorage,
} from "../storage/keyValueStorage";

interface StoredDraft<Value> {
  schema_version: 1;
  updated_at: string;
  value: Value;
}

export async function readDraft<Value>(
  storage: KeyValueStorage,
  userId: string,
  key: string,
): Promise<StoredDraft<Value> | null> {
  return parseStoredValue<StoredDraft<Value>>(await storage.getItem(getStorageKey(userId, "drafts", key)));
}

export function writeDraft(
  storage: KeyValueStorage,
  userId: string,
  key: string,
  value: unknown,
): Promise<void> {
  const draft: StoredDraft<unknown> = { schema_version: 1, updated_at: new Date().toISOString(), value };
  return storage.setItem(getStorageKey(userId, "drafts", key), JSON.stringify(draft));
}

export function removeDraft(storage: KeyValueStorage, userId: string, key: string): Promise<void> {
  return storage.removeItem(getStorageKey(userId, "drafts", key));
}

export async function removeStaleDrafts(
  storage: KeyValueStorage,
  userId: string,
  updatedBefore: number,
): Promise<void> {
  for (const key of await listStoredIds(storage, userId, "drafts")) {
    const draft = await readDraft(storage, userId, key);
    if (!draft || Date.parse(draft.updated_at) < updatedBefore) await removeDraft(storage, userId, key);
  }
}
