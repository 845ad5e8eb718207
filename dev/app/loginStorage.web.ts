import type { FirebaseConnection } from "@tallyway/mobile/src/services/firebase/firebaseConnection";
import { browserSessionPersistence, type Persistence } from "firebase/auth";

/** Each tab keeps its own login, so that several roles can be open side by side. */
export function getLoginStorage(): Pick<FirebaseConnection, "accountStorage"> & { persistence: Persistence } {
  return {
    persistence: browserSessionPersistence,
    accountStorage: {
      getItem: async (key) => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async (key) => sessionStorage.removeItem(key),
    },
  };
}
