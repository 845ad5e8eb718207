import { isRunningInExpoGo } from "expo";
import * as Location from "expo-location";
import { i18n } from "../../i18n/i18n";
import { LOCATION_TASK_NAME, type BackgroundSharing } from "./backgroundSharingTypes";
import { convertPermission } from "./convertPermission";

const FIX_INTERVAL_MS = 10_000;
/** Batches the fixes, so that the task runs twice a minute however often the device reports. */
const BATCH_INTERVAL_MS = 30_000;

/** Null in Expo Go, which has no background location. */
export const backgroundSharing: BackgroundSharing | null = isRunningInExpoGo()
  ? null
  : {
      getPermission: async () => convertPermission(await Location.getBackgroundPermissionsAsync()),
      requestPermission: async () => convertPermission(await Location.requestBackgroundPermissionsAsync()),
      startUpdates: () =>
        Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
          accuracy: Location.Accuracy.High,
          timeInterval: FIX_INTERVAL_MS,
          // A standing vehicle must keep reporting, for the dwell and the 5-minute ping.
          distanceInterval: 0,
          pausesUpdatesAutomatically: false,
          deferredUpdatesInterval: BATCH_INTERVAL_MS,
          activityType: Location.ActivityType.AutomotiveNavigation,
          showsBackgroundLocationIndicator: true,
          foregroundService: {
            notificationTitle: i18n.t("location:sharing.serviceTitle"),
            notificationBody: i18n.t("location:sharing.serviceBody"),
          },
        }),
      stopUpdates: async () => {
        if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
          await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      },
    };
