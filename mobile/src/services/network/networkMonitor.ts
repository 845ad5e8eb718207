import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { useNetworkStore } from "../../store/networkStore";

/** An unknown state counts as online: a needless attempt costs less than a report that waits. */
function storeNetworkState({ isConnected }: NetworkState): boolean {
  const isOnline = isConnected !== false;
  useNetworkStore.setState({ isOnline });
  return isOnline;
}

/** Asks the platform, because a suspended app misses change events. */
async function refreshNetworkState(): Promise<boolean> {
  return storeNetworkState(await getNetworkStateAsync().catch(() => ({})));
}

/** Verifies only "offline": on iOS the query can block for seconds, which must not delay a report. */
export async function checkIsOnline(): Promise<boolean> {
  return useNetworkStore.getState().isOnline || refreshNetworkState();
}

export function startNetworkMonitor(): void {
  addNetworkStateListener(storeNetworkState);
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") void refreshNetworkState();
  });
  void refreshNetworkState();
}
