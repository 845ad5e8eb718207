import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { execa } from "execa";
import { generateSW } from "workbox-build";

const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;

// Registration waits for the load event, so that precaching does not compete with the first screen.
const REGISTRATION_SCRIPT = `<script>addEventListener("load",()=>navigator.serviceWorker?.register("/service-worker.js"))</script>`;

export interface ExportOptions {
  projectDirectory: string;
  outputDirectory: string;
  platform: "android" | "ios" | "web";
  environment?: Record<string, string>;
  hasSourceMaps?: boolean;
  isMinified?: boolean;
}

/** Files are precached one at a time. The chunk that follows sign-in goes first, while the user types. */
function getPrecacheRank(url: string): number {
  return url.includes("/accountModules-") ? 0 : 1;
}

async function addServiceWorker(webDirectory: string): Promise<void> {
  const indexFile = path.join(webDirectory, "index.html");
  await writeFile(
    indexFile,
    (await readFile(indexFile, "utf8")).replace("</body>", `${REGISTRATION_SCRIPT}</body>`),
  );
  const { warnings } = await generateSW({
    globDirectory: webDirectory,
    globPatterns: ["**/*"],
    // The default ignores node_modules, which is where Expo exports the icon font.
    globIgnores: ["metadata.json", "**/*.map", "recognition/**"],
    // Recognition assets are large and only the scanner needs them, so they are cached on first use.
    runtimeCaching: [{ urlPattern: /\/recognition\//, handler: "StaleWhileRevalidate" }],
    maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    manifestTransforms: [
      (entries) => ({
        manifest: entries.sort((left, right) => getPrecacheRank(left.url) - getPrecacheRank(right.url)),
      }),
    ],
    swDest: path.join(webDirectory, "service-worker.js"),
    navigateFallback: "/index.html",
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join("; ")}`);
}

export async function exportApp({
  projectDirectory,
  outputDirectory,
  platform,
  environment,
  hasSourceMaps,
  isMinified = true,
}: ExportOptions): Promise<void> {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeOptions = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await execa(
    "expo",
    [
      "export",
      "--platform",
      platform,
      "--output-dir",
      outputDirectory,
      ...bytecodeOptions,
      ...(isMinified ? [] : ["--no-minify"]),
      ...(hasSourceMaps ? ["--source-maps", "external"] : []),
    ],
    {
      cwd: projectDirectory,
      preferLocal: true,
      env: { NODE_ENV: "production", ...environment },
    },
  );
  if (platform === "web") await addServiceWorker(outputDirectory);
}
