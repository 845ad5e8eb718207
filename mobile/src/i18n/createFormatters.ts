import { tzOffset } from "@date-fns/tz/tzOffset";
import type { Unit } from "@tallyway/domain/model/stops";
import { getLocales } from "expo-localization";
import { i18n } from "./i18n";

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;
const METERS_PER_KILOMETER = 1000;

const DATE_STYLES = {
  time: { hour: "2-digit", minute: "2-digit" },
  date: { weekday: "short", day: "numeric", month: "short" },
  dateWithYear: { day: "numeric", month: "short", year: "numeric" },
  timeWithZone: { hour: "2-digit", minute: "2-digit", timeZoneName: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type TimeZone = string | null | undefined;

/** Times are ISO strings. `timeZone` defaults to the device's; a time in another UTC offset is labelled. */
export interface Formatters {
  locale: string;
  formatTime: (time: string, timeZone?: TimeZone) => string;
  formatDate: (time: string, timeZone?: TimeZone) => string;
  formatDateTime: (time: string, timeZone?: TimeZone) => string;
  formatWindow: (from: string | null, to: string | null, timeZone?: TimeZone) => string;
  formatAge: (time: string, now: string) => string;
  formatDuration: (minutes: number) => string;
  formatNumber: (value: number) => string;
  formatQuantity: (quantity: number, unit: Unit) => string;
  /** `percent` is 87.5 for 87.5%. */
  formatPercent: (percent: number) => string;
  formatSignedPercent: (percent: number) => string;
  formatDistance: (meters: number) => string;
}

/** Prefers the device's regional variant of `language`, such as de-CH. */
function getLocale(language: string): string {
  const deviceLocale = getLocales().find((locale) => locale.languageCode === language);
  return deviceLocale?.languageTag ?? (language === "en" ? "en-GB" : language);
}

export function createFormatters(language: string): Formatters {
  const t = i18n.getFixedT(language, "common");
  const locale = getLocale(language);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent", maximumFractionDigits: 1 });
  // Constructing an Intl.DateTimeFormat per list row would dominate rendering.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatWithStyle(style: keyof typeof DATE_STYLES, time: string, timeZone: TimeZone): string {
    const key = `${style} ${timeZone}`;
    const dateFormat =
      dateFormats.get(key) ??
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: timeZone ?? undefined });
    dateFormats.set(key, dateFormat);
    return dateFormat.format(new Date(time));
  }

  function formatTime(time: string, timeZone?: TimeZone): string {
    const date = new Date(time);
    const isDeviceOffset = !timeZone || tzOffset(timeZone, date) === -date.getTimezoneOffset();
    return formatWithStyle(isDeviceOffset ? "time" : "timeWithZone", time, timeZone);
  }

  function formatDate(time: string, timeZone?: TimeZone): string {
    const isCurrentYear = new Date(time).getFullYear() === new Date().getFullYear();
    return formatWithStyle(isCurrentYear ? "date" : "dateWithYear", time, timeZone);
  }

  function formatDateTime(time: string, timeZone?: TimeZone): string {
    return t("format.dateTime", { date: formatDate(time, timeZone), time: formatTime(time, timeZone) });
  }

  function formatWindow(from: string | null, to: string | null, timeZone?: TimeZone): string {
    if (!from)
      return to ? t("format.windowUntil", { time: formatDateTime(to, timeZone) }) : t("format.noWindow");
    if (!to) return t("format.windowFrom", { time: formatDateTime(from, timeZone) });
    if (from === to) return formatDateTime(from, timeZone);
    const date = formatDate(from, timeZone);
    const isSameDay = date === formatDate(to, timeZone);
    return t("format.window", {
      from: t("format.dateTime", { date, time: formatWithStyle("time", from, timeZone) }),
      to: isSameDay ? formatTime(to, timeZone) : formatDateTime(to, timeZone),
    });
  }

  function formatAge(time: string, now: string): string {
    const minutes = Math.floor((Date.parse(now) - Date.parse(time)) / MINUTE_MS);
    if (minutes < 1) return t("format.justNow");
    if (minutes < MINUTES_PER_HOUR) return t("format.minutesAgo", { minutes });
    if (minutes < MINUTES_PER_DAY)
      return t("format.hoursAgo", { hours: Math.floor(minutes / MINUTES_PER_HOUR) });
    return t("format.daysAgo", { count: Math.floor(minutes / MINUTES_PER_DAY) });
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / MINUTES_PER_HOUR);
    const minutes = Math.round(totalMinutes) % MINUTES_PER_HOUR;
    if (hours === 0) return t("format.minutes", { minutes });
    return minutes === 0 ? t("format.hours", { hours }) : t("format.hoursAndMinutes", { hours, minutes });
  }

  function formatDistance(meters: number): string {
    if (Math.round(meters) < METERS_PER_KILOMETER) return t("format.meters", { value: Math.round(meters) });
    const kilometers = meters / METERS_PER_KILOMETER;
    return t("format.kilometers", {
      value: numberFormat.format(Number(kilometers.toFixed(kilometers < 10 ? 1 : 0))),
    });
  }

  const formatNumber = (value: number): string => numberFormat.format(value).replace("-", "−");
  const formatPercent = (percent: number): string => percentFormat.format(percent / 100).replace("-", "−");

  return {
    locale,
    formatTime,
    formatDate,
    formatDateTime,
    formatWindow,
    formatAge,
    formatDuration,
    formatDistance,
    formatNumber,
    formatPercent,
    formatSignedPercent: (percent) => `${percent > 0 ? "+" : ""}${formatPercent(percent)}`,
    formatQuantity: (quantity, unit) =>
      t(`quantity.${unit}`, { count: quantity, value: formatNumber(quantity) }),
  };
}
