import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp, type FirebaseApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { KeyValueStorage } from "../storage/keyValueStorage";
import { getAuthPersistence } from "./authPersistence";

export interface FirebaseConnection {
  app: FirebaseApp;
  auth: Auth;
  /** Loads the Firestore SDK on first use, which keeps it out of the sign-in bundle. */
  loadFirestore: () => Promise<Firestore>;
  /** Origin of Firestore's REST API. */
  firestoreBaseUrl: string;
  /** Address under which each HTTPS function is reachable by its name, without a trailing slash. */
  functionsBaseUrl: string;
  /** Has the same scope and lifetime as the persistence of `auth`. */
  accountStorage: Omit<KeyValueStorage, "getAllKeys">;
}

interface FirebaseSettings {
  options: FirebaseOptions;
  functionsBaseUrl: string;
}

export function createFirebaseConnection({
  options,
  functionsBaseUrl,
}: FirebaseSettings): FirebaseConnection {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, { persistence: getAuthPersistence() }),
    loadFirestore: async () => (await import("../../accountModules")).getFirestore(app),
    firestoreBaseUrl: "https://firestore.googleapis.com",
    functionsBaseUrl: functionsBaseUrl.replace(/\/$/, ""),
    accountStorage: AsyncStorage,
  };
}
