import AsyncStorage from "@react-native-async-storage/async-storage";
import { removeStaleDrafts } from "../drafts/drafts";
import { localFiles } from "../media/localFiles";
import { removeUnusedFiles } from "../media/removeUnusedFiles";
import { clearStorageArea, type StorageArea } from "../storage/keyValueStorage";
import { waitForStoppedEngine } from "./activeEngine";

const DAY_MS = 86_400_000;
/** Uploaded files stay this long, so that the driver's recent photos open without a network. */
const FILE_RETENTION_MS = 3 * DAY_MS;
const DRAFT_RETENTION_MS = 30 * DAY_MS;

async function clearAreas(userId: string, areas: readonly StorageArea[]): Promise<void> {
  await waitForStoppedEngine();
  for (const area of areas) await clearStorageArea(AsyncStorage, userId, area);
  await removeUnusedFiles(AsyncStorage, localFiles, userId, Infinity);
}

/** Removes what the server also has. Unsent reports, pings, drafts and their files stay. */
export function clearCachedData(userId: string): Promise<void> {
  return clearAreas(userId, ["session", "cache"]);
}

export function eraseUserData(userId: string): Promise<void> {
  return clearAreas(userId, ["session", "cache", "queue", "pings", "drafts"]);
}

export async function removeExpiredData(userId: string): Promise<void> {
  await removeStaleDrafts(AsyncStorage, userId, Date.now() - DRAFT_RETENTION_MS);
  await removeUnusedFiles(AsyncStorage, localFiles, userId, Date.now() - FILE_RETENTION_MS);
}
