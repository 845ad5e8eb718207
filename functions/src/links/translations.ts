import type { Keywords } from "@tallyway/domain/conversation/parseText";
import type { TextValue } from "@tallyway/domain/conversation/texts";
import type { Language } from "@tallyway/domain/model/languages";
import { createFormatters } from "../i18n/createFormatters";
import { createI18n } from "../i18n/createI18n";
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

const i18n = createI18n(LOCALES);

export function getVocabulary(language: Language): Keywords[] {
  return [LOCALES[language].keywords, en.keywords];
}

export type Translate = (value: TextValue) => string;

export function createTranslator(language: Language): Translate {
  const { formatNumber, formatTime } = createFormatters(language);

  function formatDuration(minutes: number): string {
    const [count, unit] = minutes % 60 === 0 ? [minutes / 60, "hour"] : [minutes, "minute"];
    return formatNumber(count, { style: "unit", unit, unitDisplay: "long" });
  }

  return function translateValue(value): string {
    if (typeof value === "string") return value;
    if (typeof value === "number") return formatNumber(value);
    if ("minutes" in value) return formatDuration(value.minutes);
    if ("time" in value) return formatTime(value.time, value.time_zone, value.end_time);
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
