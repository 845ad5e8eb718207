import type { LocationPermission } from "./locationSource";

export const LOCATION_TASK_NAME = "tallyway-location";

export interface BackgroundSharing {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Android allows this only while the app is in the foreground. */
  startUpdates: () => Promise<void>;
  stopUpdates: () => Promise<void>;
}
