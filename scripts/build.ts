import { mkdir, readdir, rename, rm } from "node:fs/promises";
import path from "node:path";
import { bundleFunctions } from "./bundleFunctions";
import { copyRecognitionAssets } from "./copyRecognitionAssets";
import { exportApp } from "./exportApp";
import { resolveFromRoot } from "./paths";

/** Keeps the source maps of `target` for reading stack traces, outside the directory that is deployed. */
async function moveSourceMaps(target: string): Promise<void> {
  const mapDirectory = resolveFromRoot("dist/source-maps", target);
  await rm(mapDirectory, { recursive: true, force: true });
  await mkdir(mapDirectory, { recursive: true });
  const files = await readdir(resolveFromRoot("dist", target), { recursive: true });
  for (const file of files.filter((name) => name.endsWith(".map"))) {
    await rename(resolveFromRoot("dist", target, file), path.join(mapDirectory, path.basename(file)));
  }
}

await copyRecognitionAssets();
for (const target of ["functions", "web", "android", "ios"] as const) {
  const outputDirectory = resolveFromRoot("dist", target);
  if (target === "functions")
    await (await bundleFunctions("functions/src/index.ts", outputDirectory)).dispose();
  else
    await exportApp({
      projectDirectory: resolveFromRoot("mobile"),
      outputDirectory,
      platform: target,
      hasSourceMaps: true,
    });
  await moveSourceMaps(target);
  console.log(`Wrote dist/${target}`);
}
