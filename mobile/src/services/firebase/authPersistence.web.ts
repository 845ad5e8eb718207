import { browserLocalPersistence, type Persistence } from "firebase/auth";

export function getAuthPersistence(): Persistence {
  return browserLocalPersistence;
}
