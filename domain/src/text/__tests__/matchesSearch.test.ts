import { expect, test } from "vitest";
import { matchesSearch } from "../matchesSearch";

test.each([
  ["Verspätung melden", "MELDEN verspatung", true],
  ["Załadunek opóźniony", "zaladunek opozn", true],
  ["Łukasz Wójcik", "wojcik lukasz", true],
  ["Abschließen", "schliessen", true],
  ["Quantity (kg)", " (kg ", true],
  ["Report a delay", "delay damage", false],
])("matchesSearch(%j, %j) is %s", (text, searchText, expected) => {
  expect(matchesSearch(text, searchText)).toBe(expected);
});
