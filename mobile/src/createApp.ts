import { preventAutoHideAsync } from "expo-splash-screen";
import type { ComponentType } from "react";
import App from "./App";
import { setDependencies, type AppDependencies } from "./dependencies";
import { watchSessionEnd } from "./features/auth/sessionEnd";
import { startSession } from "./services/auth/startSession";
import { registerFlushTask } from "./services/background/flushTask";
import { registerLocationTask } from "./services/location/locationTask";
import { loadPreferences } from "./store/preferencesStore";

/** Returns the root component. Call it at module scope: a background launch runs tasks without rendering. */
export function createApp(dependencies: AppDependencies): ComponentType {
  setDependencies(dependencies);
  void preventAutoHideAsync();
  void loadPreferences();
  watchSessionEnd();
  startSession();
  registerFlushTask();
  registerLocationTask(async () => (await import("./accountModules")).startUserServices());
  return App;
}
