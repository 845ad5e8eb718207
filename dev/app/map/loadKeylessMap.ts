import type { GeoDependencies } from "@tallyway/mobile/src/features/map/geoDependencies";
import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

/** Apple Maps needs no key and Expo Go brings its own. An Android development build has no keyless map. */
export const loadKeylessMap: GeoDependencies["loadMapCanvas"] = () =>
  Platform.OS === "ios" || isRunningInExpoGo()
    ? import("@tallyway/mobile/src/features/map/canvas/NativeMapCanvas")
    : Promise.reject(new Error("An Android build needs GOOGLE_MAPS_ANDROID_API_KEY"));
