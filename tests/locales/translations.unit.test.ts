import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "vitest";
import { resolveFromRoot } from "../../scripts/paths";
import { findTranslationFaults } from "./findTranslationFaults";

/** Matches `locales/<language>.json` and `locales/<language>/<namespace>.json`. */
const LOCALE_FILE = /^(?<directory>.*\/locales\/)(?<language>[a-z]{2})(?<suffix>(\/.+)?\.json)$/;

const localeFiles = ["mobile/src", "functions/src", "domain/src"]
  .flatMap((root) =>
    readdirSync(resolveFromRoot(root), { recursive: true }).map((file) => path.join(root, file)),
  )
  .flatMap((file) => LOCALE_FILE.exec(file)?.groups ?? []);

const appLanguages = readdirSync(resolveFromRoot("mobile/src/i18n/locales"));

const cases = localeFiles
  .filter(({ language }) => language === "en")
  .flatMap(({ directory, suffix }) => {
    const ownLanguages = localeFiles
      .filter((file) => file.directory === directory)
      .map((file) => file.language);
    return [...new Set([...appLanguages, ...ownLanguages])].map((language) => [
      directory + language + suffix,
      `${directory}en${suffix}`,
      language,
    ]);
  });

const readJson = (file) => JSON.parse(readFileSync(resolveFromRoot(file), "utf8"));

test.each(cases)("%s has every key, plural form and placeholder", (file, englishFile, language) => {
  expect(findTranslationFaults(readJson(englishFile), readJson(file), language)).toEqual([]);
});

test("each kind of fault is reported", () => {
  const english = {
    title: "Stops",
    row: { author: "By {{name}}" },
    stops_one: "One",
    stops_other: "{{count}}",
  };
  const polish = {
    obsolete: "x",
    row: { author: "{{imie}}" },
    stops_one: "{{count}}",
    stops_other: "{{count}}",
  };
  expect(findTranslationFaults(english, polish, "pl").sort()).toEqual([
    "obsolete is unknown",
    "row.author must have the placeholders [name]",
    "stops_few is missing",
    "stops_many is missing",
    "title is missing",
  ]);
});
