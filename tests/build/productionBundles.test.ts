import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { execa } from "execa";
import { beforeAll, expect, test } from "vitest";
import { listEntryScripts, measureGzipKilobytes } from "../../bench/support/bundleSize";
import { TARGETS } from "../../bench/support/Results";
import { PROJECT_ID } from "../../dev/ports";
import accounts from "../../dev/seed/accounts.json";
import { resolveFromRoot } from "../../scripts/paths";

const DEV_MARKERS = [
  PROJECT_ID,
  accounts.api_key,
  accounts.users[0].email,
  accounts.users[0].password,
  "leaflet",
];

async function listFiles(directory) {
  const entries = await readdir(resolveFromRoot("dist", directory), { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
}

beforeAll(() => execa("npm", ["run", "build"], { cwd: resolveFromRoot() }));

test.each(["android", "ios", "web", "functions"])("dist/%s holds nothing from dev/", async (target) => {
  const sourceMaps = await Promise.all(
    (await listFiles(`source-maps/${target}`)).map(async (file) => JSON.parse(await readFile(file, "utf8"))),
  );
  const sources = sourceMaps
    .flatMap((sourceMap) => sourceMap.sources)
    .filter((source) => !source.includes("node_modules/"));
  expect(sources).toContainEqual(expect.stringMatching(/domain\/src\/reports\/applyReport\.ts$/));
  expect(
    sources.filter((source) =>
      /(^|\/)(dev|tests|bench|__tests__)\//.test(source.replace(resolveFromRoot(), "")),
    ),
  ).toEqual([]);

  for (const file of await listFiles(target)) {
    const bytes = await readFile(file);
    expect(
      DEV_MARKERS.filter((marker) => bytes.includes(marker)),
      file,
    ).toEqual([]);
  }
});

test("the web sign-in stays within its size target", () => {
  const webDirectory = resolveFromRoot("dist/web");
  expect(measureGzipKilobytes(webDirectory, listEntryScripts(webDirectory))).toBeLessThanOrEqual(
    TARGETS.sign_in_bundle_kb.max,
  );
});
