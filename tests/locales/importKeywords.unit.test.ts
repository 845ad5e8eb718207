import { detectLayout, findStopKind, findUnit, IMPORT_FIELDS } from "@tallyway/domain/spreadsheets/columns";
import { readdirSync, readFileSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { resolveFromRoot } from "../../scripts/paths";

const LOCALES_DIRECTORY = resolveFromRoot("mobile/src/i18n/locales");
const STOP_KINDS = ["pickup", "delivery"];
const UNITS = ["pcs", "pallets", "kg", "m3"];

const readNamespace = (language, namespace) =>
  JSON.parse(readFileSync(`${LOCALES_DIRECTORY}/${language}/${namespace}.json`, "utf8"));
const listKeywords = (text, findKeyword) => text.split(/\s/).flatMap((word) => findKeyword(word) ?? []);

describe.each(readdirSync(LOCALES_DIRECTORY))("the import in %s", (language) => {
  const { fields, errors, start } = readNamespace(language, "imports");
  const common = readNamespace(language, "common");

  test("maps each field's label to that field", () => {
    const header = IMPORT_FIELDS.map((field) => fields[field]);
    expect(detectLayout({ rows: [header] }).fields).toEqual(IMPORT_FIELDS);
  });

  test("recognises the labels of stop kinds and units", () => {
    expect(STOP_KINDS.map((kind) => findStopKind(common.stopKind[kind]))).toEqual(STOP_KINDS);
    expect(UNITS.map((unit) => findUnit(common.unit[unit]))).toEqual(UNITS);
  });

  test("recognises the keywords that its messages name", () => {
    expect(listKeywords(errors.invalid_kind, findStopKind)).toEqual(STOP_KINDS);
    expect(listKeywords(errors.invalid_unit, findUnit)).toEqual(UNITS);
    expect(listKeywords(start.layout, findStopKind)).toEqual(STOP_KINDS);
    expect(listKeywords(start.layout, findUnit).slice(-UNITS.length)).toEqual(UNITS);
  });
});
