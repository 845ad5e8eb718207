import type { Language } from "@tallyway/domain/model/languages";
import { getLocales } from "expo-localization";
import { initialResources } from "./initialResources";
import type englishResources from "./locales/en/resources";

interface AppLanguage {
  code: Language;
  nativeName: string;
  loadResources: () => Promise<{ default: Record<keyof typeof englishResources, object> }>;
}

/** The app's languages. English is the fallback and ships with the code; the others load on demand. */
export const APP_LANGUAGES: readonly AppLanguage[] = [
  { code: "en", nativeName: "English", loadResources: () => Promise.resolve({ default: initialResources }) },
  { code: "de", nativeName: "Deutsch", loadResources: () => import("./locales/de/resources") },
  { code: "es", nativeName: "Español", loadResources: () => import("./locales/es/resources") },
  { code: "fr", nativeName: "Français", loadResources: () => import("./locales/fr/resources") },
  { code: "nl", nativeName: "Nederlands", loadResources: () => import("./locales/nl/resources") },
  { code: "pl", nativeName: "Polski", loadResources: () => import("./locales/pl/resources") },
  { code: "ro", nativeName: "Română", loadResources: () => import("./locales/ro/resources") },
  { code: "uk", nativeName: "Українська", loadResources: () => import("./locales/uk/resources") },
];

export function findLanguage(code: string | null): AppLanguage | undefined {
  return APP_LANGUAGES.find((language) => language.code === code);
}

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  return getLocales().flatMap((locale) => findLanguage(locale.languageCode) ?? [])[0]?.code ?? "en";
}
