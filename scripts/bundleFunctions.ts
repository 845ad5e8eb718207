import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { context, type BuildContext } from "esbuild";
import { pageBundlesPlugin } from "./bundlePages";
import { resolveFromRoot } from "./paths";

/** Installed at deployment instead of bundled. */
const EXTERNAL_PACKAGES = ["firebase-admin", "firebase-functions", "pdfmake", "sharp"];

/** Workspace dependencies do not survive `firebase deploy`, so the bundle gets a manifest of its own. */
async function writeManifest(outputDirectory: string): Promise<void> {
  const lockfile: { packages: Record<string, { version: string }> } = JSON.parse(
    await readFile(resolveFromRoot("package-lock.json"), "utf8"),
  );
  const getLockedVersion = (name: string): string | undefined =>
    (lockfile.packages[`functions/node_modules/${name}`] ?? lockfile.packages[`node_modules/${name}`])
      ?.version;
  const manifest = {
    name: "tallyway-functions",
    private: true,
    main: "index.js",
    engines: { node: "24" },
    dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, getLockedVersion(name)])),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}

/**
 * Bundles `entryFile`, whose default export maps names to functions, into a deployable `outputDirectory`.
 * The caller either watches or disposes the returned context.
 */
export async function bundleFunctions(entryFile: string, outputDirectory: string): Promise<BuildContext> {
  await writeManifest(outputDirectory);
  const buildContext = await context({
    stdin: { contents: `module.exports = require("./${entryFile}").default;`, resolveDir: resolveFromRoot() },
    absWorkingDir: resolveFromRoot(),
    outfile: path.join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    sourcemap: "external",
    plugins: [pageBundlesPlugin],
    external: EXTERNAL_PACKAGES,
  });
  await buildContext.rebuild();
  return buildContext;
}
