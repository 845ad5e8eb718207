import { LANGUAGES, type Language } from "@tallyway/domain/model/languages";
import { createInstance, type i18n } from "i18next";

/** Returns an initialized i18next instance for one area's texts. Its results are plain text, not HTML. */
export function createI18n(locales: Record<Language, object>): i18n {
  const instance = createInstance();
  void instance.init({
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: locales[language] }]),
    ),
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
