import type { ExpoConfig } from "expo/config";
import permissionTexts from "./src/i18n/permissions/locales/en.json";

const NAVY = "#0B1F3A";
const APPLICATION_ID = "app.tallyway.mobile";
const LANGUAGE_CODES = ["en", "de", "es", "fr", "nl", "pl", "ro", "uk"];

const NATIVE_BUILD_VARIABLES = [
  "EXPO_PUBLIC_FIREBASE_API_KEY",
  "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  "EXPO_PUBLIC_FIREBASE_APP_ID",
  "EXPO_PUBLIC_FUNCTIONS_BASE_URL",
  "EXPO_PUBLIC_WEB_APP_URL",
  "EXPO_PUBLIC_GOOGLE_MAPS_API_KEY",
];

const environment = process.env;
const missingNames = NATIVE_BUILD_VARIABLES.filter((name) => !environment[name]);
if (environment.EAS_BUILD && missingNames.length > 0) {
  throw new Error(`A native build requires ${missingNames.join(", ")}. See mobile/.env.example.`);
}

const defaultMapsKey = environment.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY;
const cameraPermission = permissionTexts.ios.NSCameraUsageDescription;

const config: ExpoConfig = {
  name: "Tallyway",
  slug: "tallyway",
  description: "Report pickups, deliveries and incidents from the road, and follow them live.",
  scheme: "tallyway",
  version: "1.0.0",
  orientation: "default",
  userInterfaceStyle: "automatic",
  // These paths also resolve from the sibling workspace that extends this configuration.
  icon: "../mobile/assets/icon.png",
  locales: Object.fromEntries(
    LANGUAGE_CODES.map((code) => [code, `../mobile/src/i18n/permissions/locales/${code}.json`]),
  ),
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // A restored backup would give two phones the same device id and queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "../mobile/assets/adaptive-icon.png",
      monochromeImage: "../mobile/assets/adaptive-icon.png",
      backgroundColor: NAVY,
    },
    blockedPermissions: [
      "android.permission.RECORD_AUDIO",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "../mobile/assets/favicon.png", themeColor: NAVY },
  experiments: { reactCompiler: true },
  plugins: [
    [
      "expo-splash-screen",
      { image: "../mobile/assets/adaptive-icon.png", imageWidth: 240, backgroundColor: NAVY },
    ],
    ["expo-camera", { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      "expo-image-picker",
      {
        cameraPermission,
        photosPermission: permissionTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: permissionTexts.ios.NSLocationAlwaysUsageDescription,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    "expo-background-task",
    ["expo-notifications", { icon: "../mobile/assets/notification-icon.png", color: NAVY }],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey: environment.GOOGLE_MAPS_ANDROID_API_KEY || defaultMapsKey,
        iosGoogleMapsApiKey: environment.GOOGLE_MAPS_IOS_API_KEY || defaultMapsKey,
      },
    ],
    "expo-localization",
  ],
};

export default config;
