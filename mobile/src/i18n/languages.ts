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
];

export function findLanguage(code: string | null): AppLanguage | undefined {
  return APP_LANGUAGES.find((language) => language.code === code);
}

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  return getLocales().flatMap((locale) => findLanguage(locale.languageCode) ?? [])[0]?.code ?? "en";
}
