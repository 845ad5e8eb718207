/** Keeps the Firebase CLI, the Admin SDK and Expo from contacting anything but the local machine. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
};

export const DEV_SIGNING_SECRET = "signing-secret-for-the-emulators-only";

/** Tests and benchmarks use shifted ports by default, so that they can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = Number(process.env.TALLYWAY_PORT_OFFSET ?? 5);
