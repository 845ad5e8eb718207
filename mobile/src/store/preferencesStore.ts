import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Language } from "@tallyway/domain/model/languages";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { activateLanguage } from "../i18n/i18n";
import { getDeviceLanguage } from "../i18n/languages";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

/** Preferences belong to the device, so they also apply while signed out. */
interface PreferencesState {
  isLoaded: boolean;
  theme: (typeof THEME_PREFERENCES)[number];
  /** Null follows the device's language. */
  language: Language | null;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ isLoaded: false, theme: "system", language: null }), {
    name: "tallyway/preferences",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ theme, language }) => ({ schema_version: 1, theme, language }),
    skipHydration: true,
  }),
);

/** The change applies until the app closes even when storage is full. */
function updatePreferences(change: Partial<PreferencesState>): void {
  Promise.resolve(usePreferencesStore.setState(change)).catch(console.warn);
}

export async function loadPreferences(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  // English stays active when the language's chunk cannot be fetched.
  await activateLanguage(usePreferencesStore.getState().language ?? getDeviceLanguage()).catch(console.warn);
  updatePreferences({ isLoaded: true });
}

export function selectTheme(theme: PreferencesState["theme"]): void {
  updatePreferences({ theme });
}

export async function selectLanguage(language: Language): Promise<void> {
  await activateLanguage(language);
  updatePreferences({ language });
}
