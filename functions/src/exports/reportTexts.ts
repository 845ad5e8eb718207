import type { Language } from "@tallyway/domain/model/languages";
import { createFormatters, type Formatters } from "../i18n/createFormatters";
import { createI18n } from "../i18n/createI18n";
import de from "./locales/de.json" with { type: "json" };
import en from "./locales/en.json" with { type: "json" };
import es from "./locales/es.json" with { type: "json" };
import fr from "./locales/fr.json" with { type: "json" };
import nl from "./locales/nl.json" with { type: "json" };
import pl from "./locales/pl.json" with { type: "json" };
import ro from "./locales/ro.json" with { type: "json" };
import uk from "./locales/uk.json" with { type: "json" };

const MINUTES_PER_HOUR = 60;

const i18n = createI18n({ en, de, nl, fr, pl, ro, es, uk } satisfies Record<Language, typeof en>);

type Locale = typeof en;
type TextKey = { [Group in keyof Locale]: `${Group}.${keyof Locale[Group] & string}` }[keyof Locale];

export interface ReportTexts extends Formatters {
  t: (key: TextKey, values?: Record<string, string | number>) => string;
  formatTimeWithZone: Formatters["formatTime"];
  formatDuration: (minutes: number) => string;
}

export function createReportTexts(language: Language): ReportTexts {
  const formatters = createFormatters(language, { year: "numeric" });

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    const hoursText = formatters.formatNumber(hours, { style: "unit", unit: "hour" });
    const minutesText = formatters.formatNumber(minutes, { style: "unit", unit: "minute" });
    if (hours === 0) return minutesText;
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  return {
    ...formatters,
    t: (key, values = {}) => i18n.t(key, { lng: language, replace: values, defaultValue: key }),
    formatTimeWithZone: createFormatters(language, { year: "numeric", timeZoneName: "short" }).formatTime,
    formatDuration,
  };
}
