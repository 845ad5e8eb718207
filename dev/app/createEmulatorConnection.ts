import type { FirebaseConnection } from "@tallyway/mobile/src/services/firebase/firebaseConnection";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import { getFunctionsBaseUrl, PROJECT_ID } from "../ports";
import { getDevAddress } from "./devAddress";
import { getLoginStorage } from "./loginStorage";

export function createEmulatorConnection(): FirebaseConnection {
  const { host, ports } = getDevAddress();
  const { persistence, accountStorage } = getLoginStorage();
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: "emulator" });
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });

  let firestore: Firestore | undefined;
  const loadFirestore = async (): Promise<Firestore> => {
    const { connectFirestoreEmulator, getFirestore } = await import("firebase/firestore");
    if (!firestore) {
      firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, host, ports.firestore);
    }
    return firestore;
  };
  return {
    app,
    auth,
    loadFirestore,
    accountStorage,
    firestoreBaseUrl: `http://${host}:${ports.firestore}`,
    functionsBaseUrl: getFunctionsBaseUrl(host, ports),
  };
}
