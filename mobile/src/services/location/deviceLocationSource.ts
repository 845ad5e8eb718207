import * as Location from "expo-location";
import { convertLocation } from "./convertLocation";
import { convertPermission } from "./convertPermission";
import type { LocationSource } from "./locationSource";

export const deviceLocationSource: LocationSource = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),
  watchFixes: async (onFix) => {
    const subscription = await Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: 5000,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      (location) => onFix(convertLocation(location)),
    );
    return () => subscription.remove();
  },
  getCurrentFix: async () =>
    convertLocation(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }),
    ),
};
