import { expect, test } from "vitest";
import { listMutants } from "./listMutants";

const RULES = `service cloud.firestore {
  match /databases/{database}/documents {
    function getOwner() { return resource.data.owner; }
    // Neither this comment && nor the string below holds a condition.
    function isTime(value) { let pattern = 'x'; return value.matches('(0|1):[0-5]') && value is string; }
    match /notes/{id} {
      allow read: if getOwner() == id || (isOpen() ? id in ['a', 'b'] : isTime(id));
    }
  }
}`;

test("lists one mutant per condition and per allow statement", () => {
  const mutants = listMutants(RULES);

  expect(mutants.map(({ collectionName, original }) => [collectionName, original])).toEqual([
    [null, "value.matches('(0|1):[0-5]')"],
    [null, "value is string"],
    ["notes", "read"],
    ["notes", "getOwner() == id"],
    ["notes", "isOpen()"],
    ["notes", "id in ['a', 'b']"],
    ["notes", "isTime(id)"],
  ]);
  expect(mutants[1].rules).toBe(RULES.replace("value is string", "true"));
  expect(mutants[2].rules).toBe(RULES.replace("allow read:", "allow read, write:"));
});
