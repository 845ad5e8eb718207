import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

const DEVICE_ID_KEY = "tallyway/device_id";

let deviceId: Promise<string> | undefined;

async function loadDeviceId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(DEVICE_ID_KEY);
  if (storedId) return storedId;
  const newId = randomUUID();
  // Full storage must not prevent a registration; the id then lasts until the app closes.
  await AsyncStorage.setItem(DEVICE_ID_KEY, newId).catch(() => undefined);
  return newId;
}

/** Returns a random id of this installation. No hardware or advertising id is read. */
export function getDeviceId(): Promise<string> {
  return (deviceId ??= loadDeviceId());
}
