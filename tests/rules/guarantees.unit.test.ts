import { existsSync } from "node:fs";
import { LIMITS } from "@tallyway/domain/limits";
import { expect, test } from "vitest";
import { resolveFromRoot } from "../../scripts/paths";
import { CLIENT_COLLECTION_NAMES, SERVER_COLLECTION_NAMES } from "./matrix/collectionRows";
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

test("the privacy table lists every collection, and exactly the TTL policies", () => {
  const rows = PAGE.split("## Privacy")[1].split("\n## ")[0].match(/^\|.*/gm);
  const listNames = (tableRows) => new Set(tableRows.join().match(/(?<=`)\w+(?=`)/g));
  const policies = JSON.parse(readRootFile("firestore.indexes.json")).fieldOverrides.filter(
    ({ ttl, fieldPath, indexes }) => ttl && fieldPath === "expires_at" && indexes.length === 0,
  );

  expect(listNames(rows)).toEqual(new Set([...CLIENT_COLLECTION_NAMES, ...SERVER_COLLECTION_NAMES]));
  expect(listNames(rows.filter((row) => row.includes("TTL")))).toEqual(
    new Set(policies.map(({ collectionGroup }) => collectionGroup)),
  );
});
