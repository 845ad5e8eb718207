import type { createFirebaseConnection } from "./services/firebase/firebaseConnection";

interface Settings {
  firebase: Parameters<typeof createFirebaseConnection>[0];
  webAppUrl: string;
}

/** Reads the variables that Expo inlined at build time, and throws an error that names each missing one. */
export function readSettings(): Settings {
  // Expo inlines only static property accesses on process.env.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? "",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? "",
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? "",
    EXPO_PUBLIC_FUNCTIONS_BASE_URL: process.env.EXPO_PUBLIC_FUNCTIONS_BASE_URL ?? "",
    EXPO_PUBLIC_WEB_APP_URL: process.env.EXPO_PUBLIC_WEB_APP_URL ?? "",
  };
  const missingNames = Object.entries(variables).flatMap(([name, value]) => (value ? [] : name));
  if (missingNames.length > 0) {
    throw new Error(`The app was built without ${missingNames.join(", ")}. See mobile/.env.example.`);
  }
  return {
    firebase: {
      options: {
        apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
        projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
      },
      functionsBaseUrl: variables.EXPO_PUBLIC_FUNCTIONS_BASE_URL.replace(/\/$/, ""),
    },
    webAppUrl: variables.EXPO_PUBLIC_WEB_APP_URL.replace(/\/$/, ""),
  };
}
