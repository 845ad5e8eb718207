import { useState } from "preact/hooks";

/** State that survives a reload of this tab. Where the browser blocks storage, it lives in memory only. */
export function useStoredState<Value>(name: string, initialValue: Value): [Value, (value: Value) => void] {
  const key = `v1:${location.pathname}:${name}`;
  const [value, setValue] = useState<Value>(() => {
    try {
      return JSON.parse(sessionStorage.getItem(key) ?? "null") ?? initialValue;
    } catch {
      return initialValue;
    }
  });

  function storeValue(newValue: Value): void {
    setValue(newValue);
    try {
      sessionStorage.setItem(key, JSON.stringify(newValue));
    } catch {
      // The state above still holds the value.
    }
  }
  return [value, storeValue];
}
