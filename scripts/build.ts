import { bundleFunctions } from "./bundleFunctions";
import { copyRecognitionAssets } from "./copyRecognitionAssets";
import { exportApp } from "./exportApp";
import { resolveFromRoot } from "./paths";

const functionsBuild = await bundleFunctions("functions/src/index.ts", resolveFromRoot("dist/functions"));
await functionsBuild.dispose();
console.log("Wrote dist/functions");

await copyRecognitionAssets();
for (const platform of ["web", "android", "ios"] as const) {
  await exportApp({
    projectDirectory: resolveFromRoot("mobile"),
    outputDirectory: resolveFromRoot("dist", platform),
    platform,
  });
  console.log(`Wrote dist/${platform}`);
}
