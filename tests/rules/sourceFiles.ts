import { readdirSync, readFileSync } from "node:fs";
import { resolveFromRoot } from "../../scripts/paths";

export function readRootFile(relativePath) {
  return readFileSync(resolveFromRoot(relativePath), "utf8");
}

/** Returns the production TypeScript under `directory` by its path from the repository's root. */
export function readSourceFiles(directory) {
  const paths = readdirSync(resolveFromRoot(directory), { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !path.includes("__tests__"))
    .map((path) => `${directory}/${path}`);
  return Object.fromEntries(paths.map((path) => [path, readRootFile(path)]));
}
