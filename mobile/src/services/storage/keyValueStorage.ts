/** The part of AsyncStorage that the queue, the cache and drafts use. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
}

export type StorageArea = "queue" | "pings" | "cache" | "drafts" | "session";

export function getStorageKey(userId: string, area: StorageArea, id = ""): string {
  return `tallyway/${userId}/${area}/${id}`;
}

export async function listStoredIds(
  storage: KeyValueStorage,
  userId: string,
  area: StorageArea,
): Promise<string[]> {
  const prefix = getStorageKey(userId, area);
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export async function clearStorageArea(
  storage: KeyValueStorage,
  userId: string,
  area: StorageArea,
): Promise<void> {
  const ids = await listStoredIds(storage, userId, area);
  await Promise.all(ids.map((id) => storage.removeItem(getStorageKey(userId, area, id))));
}

/** Returns null unless `text` is a JSON object with `schema_version` 1. The other fields are not validated. */
export function parseStoredValue<Value extends { schema_version: 1 }>(text: string | null): Value | null {
  try {
    const value: Value | null = JSON.parse(text ?? "null");
    return value?.schema_version === 1 ? value : null;
  } catch {
    return null;
  }
}
