import type { Language } from "@tallyway/domain/model/languages";

export interface Formatters {
  formatNumber: (value: number, options?: Intl.NumberFormatOptions) => string;
  /** Formats the ISO string `time`, or the range from it to `endTime`. */
  formatTime: (time: string, timeZone: string, endTime?: string) => string;
}

/** `dateOptions` extend the default of day, short month, hour and minute. */
export function createFormatters(language: Language, dateOptions?: Intl.DateTimeFormatOptions): Formatters {
  const locale = language === "en" ? "en-GB" : language;
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatTime(time: string, timeZone: string, endTime?: string): string {
    const format =
      dateFormats.get(timeZone) ??
      new Intl.DateTimeFormat(locale, {
        day: "numeric",
        month: "short",
        hour: "2-digit",
        minute: "2-digit",
        ...dateOptions,
        timeZone,
      });
    dateFormats.set(timeZone, format);
    return endTime ? format.formatRange(new Date(time), new Date(endTime)) : format.format(new Date(time));
  }

  return { formatNumber: (value, options) => value.toLocaleString(locale, options), formatTime };
}
