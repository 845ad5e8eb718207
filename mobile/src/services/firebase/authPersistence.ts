import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";

// The React Native build exports this function, but the package's types describe the browser build.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function getAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
