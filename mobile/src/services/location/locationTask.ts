import type { LocationObject } from "expo-location";
import { defineTask } from "expo-task-manager";
import { useLocationStore } from "../../store/locationStore";
import { flushQueue } from "../sync/syncActions";
import { backgroundSharing } from "./backgroundSharing";
import { LOCATION_TASK_NAME } from "./backgroundSharingTypes";
import { convertLocation } from "./convertLocation";
import { processFixes } from "./processFixes";

/**
 * Must run while the entry module loads, because the system can start the app for this task alone.
 * Such a process learns of a cancellation or reassignment only through `startListeners`, which must be idempotent.
 */
export function registerLocationTask(startListeners: () => Promise<void>): void {
  defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK_NAME, async ({ data }) => {
    const locations = [...(data?.locations ?? [])].sort((left, right) => left.timestamp - right.timestamp);
    // The pings are stored before the upload starts, since the system can suspend the task at any time.
    const isNeeded = await processFixes(locations.map(convertLocation));
    if (isNeeded) {
      await startListeners();
    } else {
      await backgroundSharing?.stopUpdates();
      useLocationStore.setState({ isBackgroundActive: false });
    }
    await flushQueue();
  });
}
