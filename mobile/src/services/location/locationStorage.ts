import AsyncStorage from "@react-native-async-storage/async-storage";
import { useLocationStore, type LocationState } from "../../store/locationStore";
import { useSessionStore } from "../../store/sessionStore";
import { getStorageKey, parseStoredValue } from "../storage/keyValueStorage";

interface StoredPreferences {
  schema_version: 1;
  is_sharing_enabled: boolean;
  has_answered_disclosure: boolean;
}

interface StoredTrackers {
  schema_version: 1;
  trackers: LocationState["trackers"];
}

/** Outside every storage area, because "sharing off" must survive a sign-out. */
function getPreferencesKey(userId: string): string {
  return `tallyway/locationPreferences/${userId}`;
}

/** Trackers hold positions, so they are in the area that a sign-out clears. */
function getTrackersKey(userId: string): string {
  return getStorageKey(userId, "session", "locationTrackers");
}

/** Loads the user's sharing choice and trackers into the store, unless they are loaded already. */
export async function loadLocationState(userId: string): Promise<void> {
  if (useLocationStore.getState().userId === userId) return;
  const preferences = parseStoredValue<StoredPreferences>(
    await AsyncStorage.getItem(getPreferencesKey(userId)),
  );
  const storedTrackers = parseStoredValue<StoredTrackers>(await AsyncStorage.getItem(getTrackersKey(userId)));
  if (useLocationStore.getState().userId === userId) return;
  useLocationStore.setState({
    userId,
    isSharingEnabled: preferences?.is_sharing_enabled ?? true,
    hasAnsweredDisclosure: preferences?.has_answered_disclosure ?? false,
    trackers: storedTrackers?.trackers ?? {},
  });
}

export async function saveLocationPreferences(): Promise<void> {
  const { userId, isSharingEnabled, hasAnsweredDisclosure } = useLocationStore.getState();
  if (userId === null) return;
  const preferences: StoredPreferences = {
    schema_version: 1,
    is_sharing_enabled: isSharingEnabled,
    has_answered_disclosure: hasAnsweredDisclosure,
  };
  await AsyncStorage.setItem(getPreferencesKey(userId), JSON.stringify(preferences));
}

/** Never rejects: with full storage the trackers stay in memory. */
export async function saveTrackers(): Promise<void> {
  const { userId, trackers } = useLocationStore.getState();
  if (userId === null || userId !== useSessionStore.getState().profile?.id) return;
  const storedTrackers: StoredTrackers = { schema_version: 1, trackers };
  await AsyncStorage.setItem(getTrackersKey(userId), JSON.stringify(storedTrackers)).catch(() => undefined);
}
