import { create } from "zustand";

export const useNetworkStore = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

/** True while the device has a network connection, which does not promise that the server is reachable. */
export function useIsOnline(): boolean {
  return useNetworkStore((state) => state.isOnline);
}
