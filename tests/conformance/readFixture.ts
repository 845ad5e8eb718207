import { readFileSync } from "node:fs";
import { resolveFromRoot } from "../../scripts/paths";

/** The public samples and code lists have their own licences, so they are kept beside the repository. */
export function readFixture(relativePath) {
  return readFileSync(resolveFromRoot("../shared/fixtures", relativePath));
}
