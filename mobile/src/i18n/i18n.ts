import "./polyfills";
import type { Language } from "@tallyway/domain/model/languages";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { findLanguage } from "./languages";
import englishResources from "./locales/en/resources";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  resources: { en: englishResources },
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

let requestedLanguage: Language = "en";

export async function activateLanguage(code: Language): Promise<void> {
  requestedLanguage = code;
  const resources = await findLanguage(code)?.loadResources();
  if (!resources || requestedLanguage !== code) return;
  for (const [namespace, bundle] of Object.entries(resources.default)) {
    i18n.addResourceBundle(code, namespace, bundle);
  }
  await i18n.changeLanguage(code);
}

export function getActiveLanguage(): Language {
  return findLanguage(i18n.language)?.code ?? "en";
}
