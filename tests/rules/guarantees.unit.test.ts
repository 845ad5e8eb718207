import { existsSync } from "node:fs";
import { LIMITS } from "@tallyway/domain/limits";
import { expect, test } from "vitest";
import { resolveFromRoot } from "../../scripts/paths";
import { readRootFile } from "./sourceFiles";

const PAGE = readRootFile("docs/guarantees.md");

test("the table of limits equals LIMITS", () => {
  const rows = [...PAGE.matchAll(/\| ([\d,]+)( MiB)?[^|]*\| `(\w+)` +\|$/gm)];
  const entries = rows.map(([, digits, mebibytes, name]) => [
    name,
    Number(digits.replaceAll(",", "")) * (mebibytes ? 2 ** 20 : 1),
  ]);

  expect(Object.fromEntries(entries)).toEqual(LIMITS);
});

test("each test file that the guarantees cite exists", () => {
  const paths = [...PAGE.matchAll(/`(tests\/[^`]+)`/g)].map(([, path]) => path);

  expect(paths).not.toHaveLength(0);
  expect(paths.filter((path) => !existsSync(resolveFromRoot(path)))).toEqual([]);
});
