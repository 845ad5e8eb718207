import type { KeyValueStorage } from "./keyValueStorage";

/** Frees some storage, or resolves with false when it has nothing left to free. */
type Evictor = () => Promise<boolean>;

/** Wraps `storage` so that a failed write is repeated after each eviction. `evictors` are exhausted in order. */
export function createEvictingStorage(
  storage: KeyValueStorage,
  evictors: readonly Evictor[],
): KeyValueStorage {
  const setItem = async (key: string, value: string): Promise<void> => {
    try {
      await storage.setItem(key, value);
    } catch (error) {
      for (const evictData of evictors) {
        if (await evictData()) return setItem(key, value);
      }
      throw error;
    }
  };
  return {
    setItem,
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
  };
}
