import { expect, test } from "vitest";
import { createQueryReader } from "../createQueryReader";

function buildSnapshot(...changes) {
  return {
    docChanges: () =>
      changes.map(([type, oldIndex, newIndex, id]) => ({
        type,
        oldIndex,
        newIndex,
        doc: { data: () => ({ id }) },
      })),
  };
}

test("only changed documents get new objects, and earlier results stay intact", () => {
  const readQuery = createQueryReader();
  const first = readQuery(buildSnapshot(["added", -1, 0, "a"], ["added", -1, 1, "b"], ["added", -1, 2, "c"]));

  const second = readQuery(buildSnapshot(["removed", 0, -1, "a"], ["modified", 1, 0, "c"]));

  expect(first).toEqual([{ id: "a" }, { id: "b" }, { id: "c" }]);
  expect(second).toEqual([{ id: "c" }, { id: "b" }]);
  expect(second.map((item) => first.includes(item))).toEqual([false, true]);
  expect(readQuery(buildSnapshot())).toBe(second);
});
