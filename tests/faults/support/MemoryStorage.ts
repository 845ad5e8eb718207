const MEGABYTE = 1024 * 1024;
const MAX_VALUE_BYTES = 2 * MEGABYTE;
export const STORAGE_CAPACITY_BYTES = 6 * MEGABYTE;

/** AsyncStorage with Android's limits: a write beyond the capacity fails, and so does a read of a large value. */
export class MemoryStorage {
  values = new Map();
  capacityBytes = STORAGE_CAPACITY_BYTES;
  usedBytes = 0;

  getItem = async (key) => {
    const value = this.values.get(key) ?? null;
    if (value?.length > MAX_VALUE_BYTES) throw new Error("Row too big to fit into CursorWindow");
    return value;
  };

  setItem = async (key, value) => {
    const addedBytes = value.length - (this.values.get(key)?.length ?? -key.length);
    if (addedBytes > 0 && this.usedBytes + addedBytes > this.capacityBytes)
      throw new Error("database or disk is full");
    this.usedBytes += addedBytes;
    this.values.set(key, value);
  };

  removeItem = async (key) => {
    if (this.values.has(key)) this.usedBytes -= key.length + this.values.get(key).length;
    this.values.delete(key);
  };

  getAllKeys = async () => [...this.values.keys()].sort();
}
