import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Returns the current time as an ISO string, updated every `intervalMs` and when the app state changes. */
export function useNow(intervalMs: number): string {
  const [now, setNow] = useState(() => new Date().toISOString());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date().toISOString());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener("change", updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
