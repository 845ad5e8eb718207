import { create } from "zustand";

const GUARD_DURATION_MS = 600;

const useGuardStore = create(() => ({ isActive: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** After a save, the next action's button can appear at the tapped position, also on the previous screen. */
export function startDoubleTapGuard(): void {
  clearTimeout(timer);
  useGuardStore.setState({ isActive: true });
  timer = setTimeout(() => useGuardStore.setState({ isActive: false }), GUARD_DURATION_MS);
}

export function useIsDoubleTapGuardActive(): boolean {
  return useGuardStore((state) => state.isActive);
}
