import type { ComponentType } from "react";
import type { GeoDependencies } from "./features/map/geoDependencies";
import type { FirebaseConnection } from "./services/firebase/firebaseConnection";

export interface SignInAccessoryProps {
  submitCredentials: (credentials: { email: string; password: string }) => void;
}

/** Everything that an entry point hands to `createApp`. */
export interface AppDependencies {
  firebase: FirebaseConnection;
  geo: GeoDependencies;
  /** Origin of the web build, without a trailing slash. */
  webAppUrl: string;
  /** Rendered below the sign-in form. */
  SignInAccessory?: ComponentType<SignInAccessoryProps>;
}

let currentDependencies: AppDependencies | undefined;

export function setDependencies(dependencies: AppDependencies): void {
  currentDependencies = dependencies;
}

export function getDependencies(): AppDependencies {
  if (!currentDependencies) throw new Error("getDependencies was called before createApp");
  return currentDependencies;
}
