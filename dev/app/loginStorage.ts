import AsyncStorage from "@react-native-async-storage/async-storage";
import { getAuthPersistence } from "@tallyway/mobile/src/services/firebase/authPersistence";
import type { FirebaseConnection } from "@tallyway/mobile/src/services/firebase/firebaseConnection";
import type { Persistence } from "firebase/auth";

export function getLoginStorage(): Pick<FirebaseConnection, "accountStorage"> & { persistence: Persistence } {
  return { persistence: getAuthPersistence(), accountStorage: AsyncStorage };
}
