import "./polyfills";
import type { Language } from "@tallyway/domain/model/languages";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { initialResources } from "./initialResources";
import { findLanguage } from "./languages";
import type englishResources from "./locales/en/resources";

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
  resources: { en: initialResources },
  initAsync: false,
  showSupportNotice: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export function addResources(code: Language, resources: Record<string, object>): void {
  for (const [namespace, bundle] of Object.entries(resources))
    i18n.addResourceBundle(code, namespace, bundle);
}

let requestedLanguage: Language = "en";

export async function activateLanguage(code: Language): Promise<void> {
  requestedLanguage = code;
  const resources = await findLanguage(code)?.loadResources();
  if (!resources || requestedLanguage !== code) return;
  addResources(code, resources.default);
  await i18n.changeLanguage(code);
}

export function getActiveLanguage(): Language {
  return findLanguage(i18n.language)?.code ?? "en";
}
