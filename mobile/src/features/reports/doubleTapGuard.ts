import { create } from "zustand";

const GUARD_DURATION_MS = 600;

const useGuardStore = create(() => ({ isActive: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** A save puts the following action under the finger, on the same screen or the one below it. */
export function startDoubleTapGuard(): void {
  clearTimeout(timer);
  useGuardStore.setState({ isActive: true });
  timer = setTimeout(() => useGuardStore.setState({ isActive: false }), GUARD_DURATION_MS);
}

export function useIsDoubleTapGuardActive(): boolean {
  return useGuardStore((state) => state.isActive);
}
