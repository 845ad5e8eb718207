import type { Keywords } from "@tallyway/domain/conversation/parseText";
import type { TextValue } from "@tallyway/domain/conversation/texts";
import { LANGUAGES, type Language } from "@tallyway/domain/model/languages";
import { createInstance } from "i18next";
import de from "./locales/de.json" with { type: "json" };
import en from "./locales/en.json" with { type: "json" };
import es from "./locales/es.json" with { type: "json" };
import fr from "./locales/fr.json" with { type: "json" };
import nl from "./locales/nl.json" with { type: "json" };
import pl from "./locales/pl.json" with { type: "json" };
import ro from "./locales/ro.json" with { type: "json" };
import uk from "./locales/uk.json" with { type: "json" };

export type Locale = typeof en;

export const LOCALES: Record<Language, Locale> = { en, de, nl, fr, pl, ro, es, uk };

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: LOCALES[language] }])),
  initAsync: false,
  showSupportNotice: false,
  // The results are plain text; the pages insert them as text nodes.
  interpolation: { escapeValue: false },
});

export function getVocabulary(language: Language): Keywords[] {
  return [LOCALES[language].keywords, en.keywords];
}

export type Translate = (value: TextValue) => string;

export function createTranslator(language: Language): Translate {
  const locale = language === "en" ? "en-GB" : language;
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function getDateFormat(timeZone: string): Intl.DateTimeFormat {
    const format =
      dateFormats.get(timeZone) ??
      new Intl.DateTimeFormat(locale, {
        day: "numeric",
        month: "short",
        hour: "2-digit",
        minute: "2-digit",
        timeZone,
      });
    dateFormats.set(timeZone, format);
    return format;
  }

  function formatDuration(minutes: number): string {
    const [count, unit] = minutes % 60 === 0 ? [minutes / 60, "hour"] : [minutes, "minute"];
    return count.toLocaleString(locale, { style: "unit", unit, unitDisplay: "long" });
  }

  return function translateValue(value): string {
    if (typeof value === "string") return value;
    if (typeof value === "number") return value.toLocaleString(locale);
    if ("minutes" in value) return formatDuration(value.minutes);
    if ("time" in value) {
      const format = getDateFormat(value.time_zone);
      const start = new Date(value.time);
      return value.end_time ? format.formatRange(start, new Date(value.end_time)) : format.format(start);
    }
    const entries = Object.entries(value.values).map(([name, part]) => [name, translateValue(part)]);
    const { count } = value.values;
    return i18n.t(value.key, {
      lng: language,
      defaultValue: value.key,
      replace: Object.fromEntries(entries),
      ...(typeof count === "number" && { count }),
    });
  };
}
