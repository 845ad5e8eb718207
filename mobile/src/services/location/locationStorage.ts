import AsyncStorage from "@react-native-async-storage/async-storage";
import { useLocationStore, type LocationState } from "../../store/locationStore";

interface StoredLocationState {
  schema_version: 1;
  is_sharing_enabled: boolean;
  has_answered_disclosure: boolean;
  trackers: LocationState["trackers"];
}

function getStorageKey(userId: string): string {
  return `location:${userId}`;
}

/** Loads the user's sharing choice and trackers into the store, unless they are loaded already. */
export async function loadLocationState(userId: string): Promise<void> {
  if (useLocationStore.getState().userId === userId) return;
  const stored: StoredLocationState | null = JSON.parse(
    (await AsyncStorage.getItem(getStorageKey(userId))) ?? "null",
  );
  if (useLocationStore.getState().userId === userId) return;
  useLocationStore.setState({
    userId,
    isSharingEnabled: stored?.is_sharing_enabled ?? true,
    hasAnsweredDisclosure: stored?.has_answered_disclosure ?? false,
    trackers: stored?.trackers ?? {},
  });
}

export async function saveLocationState(): Promise<void> {
  const { userId, isSharingEnabled, hasAnsweredDisclosure, trackers } = useLocationStore.getState();
  if (userId === null) return;
  const stored: StoredLocationState = {
    schema_version: 1,
    is_sharing_enabled: isSharingEnabled,
    has_answered_disclosure: hasAnsweredDisclosure,
    trackers,
  };
  await AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(stored));
}
