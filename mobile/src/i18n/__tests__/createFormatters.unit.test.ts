import { readdirSync } from "node:fs";
import { afterAll, expect, test, vi } from "vitest";
import { createFormatters } from "../createFormatters";
import { activateLanguage, getActiveLanguage, i18n } from "../i18n";
import { APP_LANGUAGES, getDeviceLanguage } from "../languages";

vi.mock("expo-localization", () => ({
  getLocales: () => [
    { languageCode: "ja", languageTag: "ja-JP" },
    { languageCode: "de", languageTag: "de-DE" },
  ],
}));
vi.stubEnv("TZ", "Europe/Brussels");
vi.setSystemTime("2027-03-01T12:00:00Z");
afterAll(() => vi.unstubAllEnvs());

const english = createFormatters("en");
const MORNING = "2027-03-01T07:00:00.000Z";
const NOON = "2027-03-01T11:00:00.000Z";

test.each([
  [MORNING, NOON, "Europe/Berlin", "Mon 1 Mar, 08:00 – 12:00"],
  [MORNING, NOON, "Europe/Bucharest", "Mon 1 Mar, 09:00 – 13:00 EET"],
  [MORNING, "2027-03-01T23:30:00.000Z", "Europe/Berlin", "Mon 1 Mar, 08:00 – Tue 2 Mar, 00:30"],
  [null, NOON, "Europe/Berlin", "By Mon 1 Mar, 12:00"],
  ["2026-03-01T07:00:00.000Z", null, null, "From 1 Mar 2026, 08:00"],
  [null, null, null, "No time window"],
])("formats the window %s to %s in %s", (from, to, timeZone, expected) => {
  expect(english.formatWindow(from, to, timeZone)).toBe(expected);
});

test("formats ages, durations, distances and percentages", () => {
  expect([english.formatAge(MORNING, NOON), english.formatAge(NOON, MORNING)]).toEqual([
    "4 h ago",
    "just now",
  ]);
  expect([0, 59.6, 135].map(english.formatDuration)).toEqual(["0 min", "1 h", "2 h 15 min"]);
  expect([420, 999.7, 2340, 48_600].map(english.formatDistance)).toEqual([
    "420 m",
    "1 km",
    "2.3 km",
    "49 km",
  ]);
  expect([-20, 0, 12.54].map(english.formatSignedPercent)).toEqual(["−20%", "0%", "+12.5%"]);
});

test("loads the device's first supported language on demand", async () => {
  await activateLanguage(getDeviceLanguage());
  const { formatQuantity } = createFormatters(getActiveLanguage());
  expect([formatQuantity(1, "pallets"), formatQuantity(1234.5, "pallets")]).toEqual([
    "1 Palette",
    "1.234,5 Paletten",
  ]);
});

test("the last requested language wins over one that loads more slowly", async () => {
  await Promise.all([activateLanguage("de"), activateLanguage("en")]);
  expect(getActiveLanguage()).toBe("en");
});

const listDirectory = (name) => readdirSync(new URL(`../locales/${name}`, import.meta.url)).sort();
const languageCodes = APP_LANGUAGES.map(({ code }) => code).sort();

test("every locale directory is a listed language", () => {
  expect(languageCodes).toEqual(listDirectory(""));
});

test.each(languageCodes)("%s loads all of its files", async (code) => {
  await activateLanguage(code);
  const loadedFiles = Object.keys(i18n.getDataByLanguage(code)).map((namespace) => `${namespace}.json`);
  expect([...loadedFiles, "resources.ts"].sort()).toEqual(listDirectory(code));
});
