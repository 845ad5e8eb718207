/** Keeps exactly one subscription for each key of a changing set. */
export class SubscriptionMap {
  private readonly unsubscribeByKey = new Map<string, () => void>();

  constructor(private readonly subscribe: (key: string) => () => void) {}

  setKeys(keys: Iterable<string>): void {
    const keySet = new Set(keys);
    for (const key of this.unsubscribeByKey.keys()) {
      if (!keySet.has(key)) this.removeKey(key);
    }
    for (const key of keySet) {
      if (!this.unsubscribeByKey.has(key)) this.unsubscribeByKey.set(key, this.subscribe(key));
    }
  }

  removeKey(key: string): void {
    this.unsubscribeByKey.get(key)?.();
    this.unsubscribeByKey.delete(key);
  }
}
