import { isExists } from "date-fns/isExists";
import { LANGUAGES } from "../model/languages";
import { ImportError } from "./importErrors";
import { foldText, getCellText, type Cell } from "./sheet";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateTimeParts {
  /** `YYYY-MM-DD`. */
  date: string | null;
  /** `HH:mm:ss`, followed by the offset if the cell has one. */
  time: string | null;
}

const TIME_PATTERN =
  /(?:^|[T ,]+)(\d{1,2})(?:(?:[:h]|\.(?=\d\d(?: ?uhr)?$))(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(?= ?(?:[ap]\.?m|uhr)))(?: ?([ap])\.?m\.?| ?uhr| ?h)? ?(?:(z|utc|gmt)|(?:utc|gmt)?([+-]\d\d):?(\d\d)?)?$/i;
const NUMERIC_DATE_PATTERN = /^(?:\p{L}+\.?,? )?(\d{1,4})([./-]) ?(\d{1,2})\2 ?(\d{1,4})\.?$/u;
const SERIAL_PATTERN = /^[3-7]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MINUTES_PER_DAY = 1440;

let monthNames: string[][] | undefined;

/** Returns the one-based month whose name, in any of the app's languages, starts with `word`. */
function findMonth(word: string): number | undefined {
  monthNames ??= Array.from({ length: 12 }, (_, monthIndex) =>
    LANGUAGES.flatMap((language) =>
      new Intl.DateTimeFormat(language, { month: "long", day: "numeric" })
        .format(new Date(2000, monthIndex, 15))
        .split(" ")
        .map(foldText),
    ),
  );
  const months = monthNames.flatMap((names, index) =>
    names.some((name) => name.startsWith(foldText(word))) ? index + 1 : [],
  );
  return months.length === 1 ? months[0] : undefined;
}

function padNumber(value: number | string): string {
  return String(value).padStart(2, "0");
}

function formatDate(yearText = "", month: number | string = 0, day: number | string = 0): string {
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  if (year < 1970 || year > 2998 || !isExists(year, Number(month) - 1, Number(day)))
    throw new ImportError("invalid_date");
  return `${year}-${padNumber(Number(month))}-${padNumber(Number(day))}`;
}

function readDate(text: string, order: DateOrder | undefined): string {
  if (/^\d{8}$/.test(text)) return formatDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  const [, first, separator, second, third] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (!first || !second) {
    const [dayOrYear, yearOrDay, ...otherNumbers] = text.match(/\d+/g) ?? [];
    const month = text
      .match(/\p{L}{3,}/gu)
      ?.map(findMonth)
      .filter(Boolean)
      .at(-1);
    if (otherNumbers.length > 0) throw new ImportError("invalid_date");
    return dayOrYear?.length === 4
      ? formatDate(dayOrYear, month, yearOrDay)
      : formatDate(yearOrDay, month, dayOrYear);
  }
  if (first.length === 4) return formatDate(first, second, third);
  const resolvedOrder =
    separator === "." || Number(first) === Number(second) ? "dmy" : (findProvenOrder(text) ?? order);
  if (!resolvedOrder) throw new ImportError("ambiguous_date");
  return resolvedOrder === "dmy" ? formatDate(third, second, first) : formatDate(third, first, second);
}

function readTime([
  ,
  hourText,
  minute = "00",
  second = "00",
  meridiem,
  utcName,
  offsetHours,
  offsetMinutes = "00",
]: RegExpExecArray): string {
  const offset = utcName ? "Z" : offsetHours ? `${offsetHours}:${offsetMinutes}` : "";
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0)
    : Number(hourText);
  if (hour === 24 && minute === "00") return `23:59:00${offset}`;
  if (Number(hourText) > (meridiem ? 12 : 23) || Number(minute) > 59 || Number(second) > 59)
    throw new ImportError("invalid_date");
  return `${padNumber(hour)}:${minute}:${second}${offset}`;
}

function readSerial(serial: number): DateTimeParts {
  const [date = null, time = null] = new Date(SERIAL_EPOCH_MS + Math.round(serial * MINUTES_PER_DAY) * 60_000)
    .toISOString()
    .slice(0, 19)
    .split("T");
  return { date, time: Number.isInteger(serial) ? null : time };
}

function findProvenOrder(dateText: string): DateOrder | undefined {
  const [, first = "", separator, second] = NUMERIC_DATE_PATTERN.exec(dateText) ?? [];
  if (first.length > 2 || separator === ".") return undefined;
  if (Number(first) > 12) return "dmy";
  return Number(second) > 12 ? "mdy" : undefined;
}

/** Returns the order that some of `cells` prove, as 25/03/2027 does, and that none contradicts. */
export function inferDateOrder(cells: readonly Cell[]): DateOrder | undefined {
  const orders = new Set(
    [...new Set(cells)].flatMap((cell) => findProvenOrder(getCellText(cell).replace(TIME_PATTERN, "")) ?? []),
  );
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Reads a date, a time or both. `order` only decides a date that has two readings, such as 03/04/2027. */
export function parseDateTime(cell: Cell, order: DateOrder | undefined): DateTimeParts {
  const text = getCellText(cell);
  if (SERIAL_PATTERN.test(text)) return readSerial(Number(text.replace(",", ".")));
  const timeMatch = TIME_PATTERN.exec(text);
  const dateText = text.slice(0, timeMatch?.index);
  return { date: dateText ? readDate(dateText, order) : null, time: timeMatch && readTime(timeMatch) };
}
