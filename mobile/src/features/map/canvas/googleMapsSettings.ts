import Constants from "expo-constants";
import { Platform } from "react-native";

export const GOOGLE_MAPS_WEB_API_KEY: string = process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY ?? "";

/** The web map's markers need a map ID. `DEMO_MAP_ID` is Google's, with the default style. */
export const GOOGLE_MAPS_MAP_ID: string = process.env.EXPO_PUBLIC_GOOGLE_MAPS_MAP_ID || "DEMO_MAP_ID";

/** A phone's key is compiled in by the react-native-maps config plugin, so its options tell whether there is one. */
export function hasGoogleMapsKey(): boolean {
  if (Platform.OS === "web") return GOOGLE_MAPS_WEB_API_KEY !== "";
  const pluginOptions = Constants.expoConfig?.plugins?.find(
    (plugin) => plugin[0] === "react-native-maps",
  )?.[1];
  return Boolean(pluginOptions?.[`${Platform.OS}GoogleMapsApiKey`]);
}
